import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AheadScreen } from '../screens/AheadScreen';
import { AppTabBar } from '../screens/AppTabBar';
import { FindScreen } from '../screens/FindScreen';
import { useFirstTab, type TabRoutes } from '../screens/routes';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <AppTabBar {...props} />;

export const Tabs = () => (
  <Tab.Navigator
    initialRouteName={useFirstTab()}
    backBehavior="initialRoute"
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    {/* Ready from the start, since "I'm here" has other screens to close as it opens this one. */}
    <Tab.Screen name="Ahead" component={AheadScreen} options={{ lazy: false }} />
    <Tab.Screen name="Find" component={FindScreen} />
    <Tab.Screen name="Saved" component={SavedScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AheadScreen } from '../screens/AheadScreen';
import { AppTabBar } from '../screens/AppTabBar';
import { withErrorBoundary } from '../screens/FailedScreen';
import { FindScreen } from '../screens/FindScreen';
import { useFirstTab, type TabRoutes } from '../screens/routes';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <AppTabBar {...props} />;

const AHEAD = <Tab.Screen name="Ahead" component={AheadScreen} />;

/** The first route is where the app opens and where Back leads. `initialRouteName` is read only once. */
export function Tabs() {
  const firstTab = useFirstTab();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={withErrorBoundary}
      screenOptions={{ headerShown: false }}
    >
      {firstTab === 'Ahead' && AHEAD}
      <Tab.Screen name="Find" component={FindScreen} />
      {firstTab === 'Find' && AHEAD}
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

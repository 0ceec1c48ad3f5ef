import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BottomNavigation } from 'react-native-paper';
import { AheadScreen } from '../screens/AheadScreen';
import { FindScreen } from '../screens/FindScreen';
import { useFirstTab, type TabRoutes } from '../screens/routes';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { key: 'Ahead', title: 'Ahead', focusedIcon: 'hiking' },
  { key: 'Find', title: 'Find', focusedIcon: 'magnify' },
  { key: 'Saved', title: 'Saved', focusedIcon: 'star', unfocusedIcon: 'star-outline' },
  { key: 'Settings', title: 'Settings', focusedIcon: 'cog', unfocusedIcon: 'cog-outline' },
];

const renderTabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <BottomNavigation.Bar
    navigationState={{ index: state.index, routes: TABS }}
    safeAreaInsets={insets}
    getAccessibilityLabel={({ route }) => route.title}
    onTabPress={({ route }) => {
      const target = state.routes.find(({ name }) => name === route.key)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(route.key);
    }}
  />
);

export const Tabs = () => (
  <Tab.Navigator
    initialRouteName={useFirstTab()}
    backBehavior="initialRoute"
    tabBar={renderTabBar}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Ahead" component={AheadScreen} />
    <Tab.Screen name="Find" component={FindScreen} />
    <Tab.Screen name="Saved" component={SavedScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

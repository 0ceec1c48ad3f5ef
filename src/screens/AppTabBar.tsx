import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { TabBar, type Tab } from '../components/TabBar';

const TABS: Tab[] = [
  { name: 'Ahead', icon: 'hiking' },
  { name: 'Find', icon: 'magnify' },
  { name: 'Saved', icon: 'star-outline', chosenIcon: 'star' },
  { name: 'Settings', icon: 'cog-outline', chosenIcon: 'cog' },
];

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const choose = useCallback(
    (name: string) => {
      const target = navigation.getState().routes.find(route => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );
  return <TabBar tabs={TABS} chosen={state.routes[state.index]?.name} onChoose={choose} />;
}

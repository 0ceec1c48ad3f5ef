import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useAppSelector } from '../store/hooks';
import type { StateCode } from '../store/trail/places';

export type TabRoutes = {
  Ahead: undefined;
  Find: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  State: { state: StateCode };
  ShelterDetail: { placeId: string };
  Hourly: { placeId: string; date: string };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export const useStack = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

export function useOpenPlace() {
  const stack = useStack();
  return useCallback((placeId: string) => stack.navigate('ShelterDetail', { placeId }), [stack]);
}

/** Once a start is set, the app opens on Ahead. */
export const useFirstTab = (): keyof TabRoutes =>
  useAppSelector(state => (state.plan.start ? 'Ahead' : 'Find'));

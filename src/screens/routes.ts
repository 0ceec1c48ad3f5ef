import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { StateCode } from '../store/trail/places';

export type TabRoutes = { Find: undefined; Saved: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: undefined;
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

import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { Place } from '../store/trail/places';

export type TabRoutes = { Find: undefined; Saved: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: undefined;
  ShelterDetail: { shelter: Place };
  Hourly: { shelter: Place; date: string };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useOpenShelter() {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  return useCallback(
    (shelter: Place) => navigation.navigate('ShelterDetail', { shelter }),
    [navigation],
  );
}

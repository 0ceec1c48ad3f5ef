import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { Shelter } from '../store/model/shelters';

export type TabRoutes = { Find: undefined; Saved: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: undefined;
  ShelterDetail: { shelter: Shelter };
  Hourly: { shelter: Shelter; date: string };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useOpenShelter() {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  return useCallback(
    (shelter: Shelter) => navigation.navigate('ShelterDetail', { shelter }),
    [navigation],
  );
}

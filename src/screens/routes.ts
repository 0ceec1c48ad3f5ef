import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useAppSelector } from '../store/hooks';
import type { StateCode } from '../store/trail/places';

export type TabRoutes = Record<'Ahead' | 'Find' | 'Saved' | 'Settings', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  State: { state: StateCode };
  ShelterDetail: { placeId: string };
  Day: { date: string };
  Hourly: { placeId: string; date: string };
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useStack = useNavigation<RouteProps<'Tabs'>['navigation']>;

/** Once a start is set, the app opens on Ahead. */
export const useFirstTab = () => useAppSelector(state => (state.plan.start ? 'Ahead' : 'Find'));

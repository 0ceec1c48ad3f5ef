import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { use } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectHasPlan } from '../store/plan/selectors';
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

/** Closes the screens over the tabs. `popTo` with a nested screen would draw the navigators twice. */
export function useReturnToTab() {
  const root = use(NavigationContainerRefContext);
  return (tab: keyof TabRoutes) => {
    root?.dispatch(StackActions.popToTop());
    root?.navigate(tab);
  };
}

/** Once a start is set, the app opens on Ahead. */
export const useFirstTab = () => (useAppSelector(selectHasPlan) ? 'Ahead' : 'Find');

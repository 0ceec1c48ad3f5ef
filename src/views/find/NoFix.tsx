import type { PropsWithChildren } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../store/hooks';
import type { SearchStatus } from '../../store/location/fix';

type Props = PropsWithChildren<{ status: SearchStatus; onRetry(): void }>;

const PROBLEMS = {
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location permission is off',
    detail:
      'Your position never leaves this phone. Allow it in settings, or go by mileage instead.',
  },
  unavailable: {
    icon: 'crosshairs-question',
    title: 'Location unavailable',
    detail: 'Check that location is on, and move under open sky.',
  },
} as const;

const IN_A_BROWSER =
  'Your position never leaves this phone. Allow location for this site from the address bar or ' +
  "the browser's settings, then try again.";

const useCanOpenSettings = () => useAppSelector(state => state.session.canOpenSettings);

export const OpenSettings = () =>
  useCanOpenSettings() && <Button label="Open settings" onPress={() => Linking.openSettings()} />;

/** Why there is no position yet. Its children are other ways forward. */
export function NoFix({ status, onRetry, children }: Props) {
  const canOpenSettings = useCanOpenSettings();
  if (status !== 'denied' && status !== 'unavailable') {
    const detail = 'GPS needs no signal, but it does need open sky.';
    return <EmptyState icon="spinner" title="Finding your position…" detail={detail} />;
  }
  const isDenied = status === 'denied';
  const detail = isDenied && !canOpenSettings ? IN_A_BROWSER : PROBLEMS[status].detail;
  return (
    <EmptyState isProblem {...PROBLEMS[status]} detail={detail}>
      {isDenied && canOpenSettings ? (
        <OpenSettings />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      {children}
    </EmptyState>
  );
}

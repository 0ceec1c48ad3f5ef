import type { PropsWithChildren } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import type { RootState } from '../../store/state';

type Props = PropsWithChildren<{ status: RootState['location']['status']; onRetry(): void }>;

export const OpenSettings = () => (
  <Button onPress={() => Linking.openSettings()}>Open settings</Button>
);

/** Why there is no position yet. Its children are other ways forward. */
export function NoFix({ status, onRetry, children }: Props) {
  if (status === 'denied') {
    return (
      <EmptyState
        isProblem
        icon="map-marker-off-outline"
        title="Location permission is off"
        detail="Your position never leaves this phone. Allow it in settings, or go by mileage instead."
      >
        <OpenSettings />
        {children}
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        isProblem
        icon="crosshairs-question"
        title="Location unavailable"
        detail="Check that location is on, and move under open sky."
      >
        <Button onPress={onRetry}>Try again</Button>
        {children}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="spinner"
      title="Finding your position…"
      detail="GPS needs no signal, but it does need open sky."
    />
  );
}

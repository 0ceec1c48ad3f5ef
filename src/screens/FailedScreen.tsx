import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Fault } from '../views/shell/Fault';
import { Screen } from './Screen';

function FailedScreen({ error, onRetry }: { error: Error; onRetry(): void }) {
  const navigation = useNavigation();
  const { name } = useRoute();
  const state = navigation.getState();
  const isOverTabs = state?.type === 'stack' && state.index > 0;
  // What went wrong may have been put right on another screen.
  useEffect(() => navigation.addListener('focus', onRetry), [navigation, onRetry]);
  return (
    <Screen title="Something went wrong" onBack={isOverTabs ? navigation.goBack : undefined}>
      <Fault error={error} screen={name} isOfPlan={name === 'Ahead'} onRetry={onRetry} />
    </Screen>
  );
}

const fallback = (error: Error, retry: () => void) => (
  <FailedScreen error={error} onRetry={retry} />
);

/** Around every route, so that one screen's fault is not the app's. */
export const withErrorBoundary = ({ children }: PropsWithChildren) => (
  <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>
);

import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { selectIsAwaitedAt } from '../../store/downloads/selectors';
import { useAppSelector } from '../../store/hooks';
import { useCause } from '../status/useRangeStatus';

export function NoForecast({ placeId, onRetry }: { placeId: string; onRetry(): void }) {
  const isAwaited = useAppSelector(state => selectIsAwaitedAt(state, placeId));
  const cause = useCause([placeId]);
  if (isAwaited) return <EmptyState icon="spinner" title="Getting the forecast…" />;
  return (
    <EmptyState
      isProblem
      icon="cloud-off-outline"
      title={cause ?? 'No saved forecast for this shelter. Open it once with signal.'}
    >
      <Button onPress={onRetry}>Try again</Button>
    </EmptyState>
  );
}

import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Label } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Range } from '../../store/trail/range';
import { selectPlaceStatus } from './selectors';
import { AGE_TONES, StatusLine } from './StatusLine';

/** Of one place's forecast, and of the 100 miles ahead of it. */
export const PlaceStatus = memo(({ range, onUpdate }: { range: Range; onUpdate(): void }) => {
  const { updated, freshness, ...status } = useAppSelector(
    state => selectPlaceStatus(state, range),
    shallowEqual,
  );
  return (
    <StatusLine {...status} onUpdate={onUpdate}>
      <Label tone={AGE_TONES[freshness]}>{updated}</Label>
    </StatusLine>
  );
});

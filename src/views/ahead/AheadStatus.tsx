import { memo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { placeWithId } from '../../store/trail/places';
import type { Range } from '../../store/trail/range';
import { formatClock } from '../formatTime';
import { StatusLine } from '../status/StatusLine';
import { useRangeStatus } from '../status/useRangeStatus';
import { describeCoverage } from '../status/words';

/** The plain result that tells a hiker to go back to airplane mode. */
function describeUpToDate({ siteIds, openedId, direction, fromMile, toMile }: Range, at: number) {
  const last = placeWithId(siteIds.at(-1) ?? openedId);
  const miles = Math.floor(Math.abs(last.mile - (direction === 'NOBO' ? fromMile : toMile)));
  return `Up to date to ${last.name.replace(/ (Shelter|Campsite)$/, '')}, ${miles} mi · ${formatClock(at)}`;
}

export const AheadStatus = memo(({ range, onUpdate }: { range: Range; onUpdate(): void }) => {
  const { coverage, cause } = useRangeStatus(range);
  const { now, alertCheck } = useAppSelector(state => state.session);
  const { isCurrent, isPending, isEmpty, oldestOfAll: age } = coverage;
  const isDone = isCurrent && !isPending && alertCheck !== 'pending';
  return (
    <StatusLine
      age={isEmpty ? undefined : age}
      coverage={coverage}
      summary={isDone ? describeUpToDate(range, now - age) : describeCoverage(coverage, range)}
      cause={cause}
      onUpdate={onUpdate}
    />
  );
});

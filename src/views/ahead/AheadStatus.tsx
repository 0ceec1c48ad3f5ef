import { memo } from 'react';
import { ageOf, isDue, isUsable } from '../../store/forecasts/forecast';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import { placeWithId } from '../../store/trail/places';
import { idsIn, type Range } from '../../store/trail/range';
import { formatClock } from '../formatTime';
import { StatusLine } from '../status/StatusLine';
import { useRangeStatus } from '../status/useRangeStatus';
import { describeCoverage } from '../status/words';

function selectOldestAge({ forecasts, session }: RootState, range: Range) {
  const saved = idsIn(range)
    .map(id => forecasts.stored[id])
    .filter(one => isUsable(one, session));
  const ages = saved.map(forecast => ageOf(forecast, session));
  return ages.length === 0 ? undefined : (ages.find(age => age < 0) ?? Math.max(...ages));
}

/** The plain result that tells a hiker to go back to airplane mode, if it is true. */
function selectUpToDate(state: RootState, range: Range) {
  const { forecasts, session } = state;
  const ids = idsIn(range);
  if (session.alertCheck === 'pending' || ids.some(id => isDue(forecasts.stored[id], session)))
    return undefined;
  const last = placeWithId(ids.at(-1) ?? range.openedId);
  const miles = Math.abs(last.mile - (range.direction === 'NOBO' ? range.fromMile : range.toMile));
  const at = formatClock(session.now - (selectOldestAge(state, range) ?? 0));
  return `Up to date to ${last.name.replace(/ (Shelter|Campsite)$/, '')}, ${Math.floor(miles)} mi · ${at}`;
}

export const AheadStatus = memo(({ range, onUpdate }: { range: Range; onUpdate(): void }) => {
  const { coverage, cause } = useRangeStatus(range);
  const upToDate = useAppSelector(state => selectUpToDate(state, range));
  return (
    <StatusLine
      age={useAppSelector(state => selectOldestAge(state, range))}
      coverage={coverage}
      summary={(!coverage.isPending && upToDate) || describeCoverage(coverage, range)}
      cause={cause}
      onUpdate={onUpdate}
    />
  );
});

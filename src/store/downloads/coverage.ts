import compact from 'lodash/compact';
import union from 'lodash/union';
import {
  isDue,
  isStale,
  isUsable,
  worstAgeOf,
  type Clock,
  type ForecastsById,
} from '../forecasts/forecast';
import type { Range } from '../trail/range';
import { isQueued, isUnderway, type Run } from './run';

export type Coverage = ReturnType<typeof coverageOf>;

/** Counted from the forecasts on disk, never stored, so it cannot overstate what is saved. */
export function coverageOf(ranges: Range[], stored: ForecastsById, run: Run, clock: Clock) {
  const isSaved = (id: string) => isUsable(stored[id], clock);
  const siteIds = union(...ranges.map(range => range.siteIds));
  const allIds = union(
    siteIds,
    ranges.map(range => range.openedId),
  );
  // An opened place is counted only when it alone is missing, so that "9 of 9" is always whole.
  const missingIds = allIds.filter(id => !isSaved(id));
  const countedIds = siteIds.every(isSaved) ? [...siteIds, ...missingIds] : siteIds;
  const saved = compact(countedIds.filter(isSaved).map(id => stored[id]));
  const onPhone = compact(allIds.filter(isSaved).map(id => stored[id]));
  return {
    total: countedIds.length,
    saved: saved.length,
    current: saved.filter(forecast => !isDue(forecast, clock)).length,
    oldestAge: worstAgeOf(saved, clock),
    /** The opened places included. */
    oldestOfAll: worstAgeOf(onPhone, clock),
    isCurrent: allIds.every(id => !isDue(stored[id], clock)),
    hasStale: onPhone.some(forecast => isStale(forecast, clock)),
    isEmpty: onPhone.length === 0,
    isPending: allIds.some(id => isUnderway(run.jobs[id]) || (!run.offline && isQueued(run, id))),
  };
}

export type Mark = 'pending' | 'partial' | 'stale' | 'tick';

/** The tick is only for a range that is whole, settled and not stale. */
export function markOf({ isPending, saved, total, hasStale }: Coverage): Mark {
  if (isPending) return 'pending';
  if (saved < total) return 'partial';
  return hasStale ? 'stale' : 'tick';
}

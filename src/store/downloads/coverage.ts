import compact from 'lodash/compact';
import {
  worstAgeOf,
  isDue,
  isStale,
  isUsable,
  type Clock,
  type ForecastsById,
} from '../forecasts/forecast';
import { isQueued, isUnderway, type Run } from './run';

/** Sites to count, and opened places that must be saved too for them to be complete. */
export interface Extent {
  siteIds: string[];
  openedIds: string[];
}

export type Coverage = ReturnType<typeof coverageOf>;

/** Counted from the forecasts on disk, never stored, so it cannot overstate what is saved. */
export function coverageOf(extent: Extent, forecasts: ForecastsById, run: Run, clock: Clock) {
  const isSaved = (id: string) => isUsable(forecasts[id], clock);
  const allIds = [...extent.openedIds, ...extent.siteIds];
  // An opened place is counted only when it alone is missing, so that "9 of 9" is always whole.
  const countedIds = extent.siteIds.every(isSaved)
    ? [...new Set([...extent.siteIds, ...extent.openedIds.filter(id => !isSaved(id))])]
    : extent.siteIds;
  const saved = compact(countedIds.filter(isSaved).map(id => forecasts[id]));
  const onPhone = compact(allIds.filter(isSaved).map(id => forecasts[id]));
  return {
    total: countedIds.length,
    saved: saved.length,
    current: saved.filter(forecast => !isDue(forecast, clock)).length,
    oldestAge: worstAgeOf(saved, clock),
    /** The opened places included. */
    oldestOfAll: worstAgeOf(onPhone, clock),
    isCurrent: allIds.every(id => !isDue(forecasts[id], clock)),
    hasStale: onPhone.some(forecast => isStale(forecast, clock)),
    isEmpty: onPhone.length === 0,
    isPending: allIds.some(id => isUnderway(run.jobs[id]) || (!run.offline && isQueued(run, id))),
  };
}

import compact from 'lodash/compact';
import union from 'lodash/union';
import { codesOf } from '../alerts/areas';
import type { HeldAlerts } from '../alerts/held';
import {
  DUE_AFTER_MS,
  isDue,
  isStale,
  isUsable,
  ONE_SAVE_MS,
  worstAgeOf,
  type Clock,
  type ForecastsById,
} from '../forecasts/forecast';
import { isThin } from '../forecasts/hours';
import { idsIn, isSameRange, type Range } from '../trail/range';
import { hasAlertsAsOf } from './errands';
import { isErrandPending, isPlacePending } from './progress';
import { dueBeforeOf, type Run } from './run';

interface Holdings {
  stored: ForecastsById;
  /** None in a build that has no alerts. */
  alerts?: HeldAlerts;
  run: Run;
  clock: Clock;
}

/** By the errands that ask for all of these places' codes. */
export function alertErrandState(run: Run, placeIds: string[]) {
  const codes = codesOf(placeIds);
  const errands = run.errands.filter(({ subjects }) =>
    codes.every(code => subjects.includes(code)),
  );
  if (errands.length === 0) return 'none';
  return errands.some(errand => isErrandPending(run, errand)) ? 'pending' : 'failed';
}

export interface Coverage {
  /** Of the places ahead: all, those on the phone, and those that are not due. */
  total: number;
  saved: number;
  current: number;
  oldestAge: number;
  /** With the opened places, as Saved counts. */
  placeCount: number;
  onPhoneCount: number;
  oldestOfAll: number;
  hasStale: boolean;
  hasThin: boolean;
  isPending: boolean;
  awaitsAlerts: boolean;
  hasAlerts: boolean;
}

/** Counted from the forecasts on disk, never stored, so it cannot overstate what is saved. */
export function coverageOf(
  ranges: (Range & { openedAt?: number })[],
  { stored, alerts, run, clock }: Holdings,
): Coverage {
  const isSaved = (id: string) => isUsable(stored[id], clock);
  const aheadIds = union(...ranges.map(range => range.aheadIds));
  const allIds = union(
    aheadIds,
    ranges.map(range => range.openedId),
  );
  // An opened place is counted only when it alone is missing, so that "9 of 9" is always whole.
  const missingIds = allIds.filter(id => !isSaved(id));
  const countedIds = aheadIds.every(isSaved) ? [...aheadIds, ...missingIds] : aheadIds;
  const saved = compact(countedIds.filter(isSaved).map(id => stored[id]));
  const onPhone = compact(allIds.filter(isSaved).map(id => stored[id]));
  const isPending = allIds.some(id => isPlacePending(run, id));
  const { latest, awaited } = run;
  // After an Update, a forecast in its range is current only if it is under 15 minutes old.
  const isAsked = latest && ranges.some(range => isSameRange(range, latest));
  const isAnswered = !awaited.some(open => latest && isSameRange(open, latest));
  const askedBefore = isAsked && (isPending || isAnswered) ? dueBeforeOf(latest, clock.now) : 0;
  // Time alone makes no finished save unfinished, so the rest are measured against the newest.
  const newestAt = Math.min(Math.max(0, ...onPhone.map(({ fetchedAt }) => fetchedAt)), clock.now);
  const dueBefore = Math.max(
    askedBefore,
    isPending ? clock.now - DUE_AFTER_MS : newestAt - ONE_SAVE_MS,
  );
  const alertStates = ranges.map(range => alertErrandState(run, idsIn(range)));
  // Alerts must be as new as the oldest forecast, and as the open that asked for them.
  const oldestAt = Math.min(clock.now, ...onPhone.map(({ fetchedAt }) => fetchedAt));
  function hasOwnAlerts(range: (typeof ranges)[number]) {
    const askedAt = range.openedAt ?? stored[range.openedId]?.fetchedAt ?? 0;
    const asOf = Math.min(Math.max(oldestAt, askedAt), clock.now);
    return !alerts || hasAlertsAsOf(asOf, alerts, idsIn(range));
  }
  return {
    total: countedIds.length,
    saved: saved.length,
    current: saved.filter(forecast => !isDue(forecast, clock, dueBefore)).length,
    oldestAge: worstAgeOf(saved, clock),
    placeCount: allIds.length,
    onPhoneCount: onPhone.length,
    oldestOfAll: worstAgeOf(onPhone, clock),
    hasStale: onPhone.some(forecast => isStale(forecast, clock)),
    hasThin: onPhone.some(isThin),
    isPending,
    awaitsAlerts: alertStates.includes('pending'),
    hasAlerts: ranges.every(hasOwnAlerts),
  };
}

export type Mark = 'pending' | 'partial' | 'stale' | 'tick';

/** The tick is only for a range that is whole, settled and not stale, with its alerts. */
export function markOf(coverage: Coverage): Mark {
  const { saved, current, total } = coverage;
  if (coverage.isPending || coverage.awaitsAlerts) return 'pending';
  if (saved < total) return 'partial';
  if (coverage.hasStale) return 'stale';
  const isHalfUpdated = current > 0 && current < total;
  return coverage.hasAlerts && !coverage.hasThin && !isHalfUpdated ? 'tick' : 'partial';
}

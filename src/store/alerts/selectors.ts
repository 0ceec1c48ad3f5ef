import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize';
import type { RootState } from '../state';
import type { Place } from '../trail/places';
import { alertsOver, codesOf, isCounty } from './alert';

// Once for all rows, rather than once a row on every action.
const selectWorstByPlace = createSelector(
  [({ alerts }: RootState) => alerts.items, ({ session }: RootState) => session.now],
  (alerts, now) => memoize((place: Place) => alertsOver(alerts, [place], now)[0]?.alert),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectWorstAlertAt = (state: RootState, place: Place) =>
  selectWorstByPlace(state)(place);

/** The oldest check among these places; undefined if one of them has never had any. */
export function selectAlertsCheckedAt({ alerts }: RootState, placeIds: string[]) {
  // Counties are in every request, even one that had to leave the zones out.
  const times = codesOf(placeIds)
    .filter(isCounty)
    .map(code => alerts.checkedAt[code] ?? NaN);
  return times.length === 0 || times.includes(NaN) ? undefined : Math.min(...times);
}

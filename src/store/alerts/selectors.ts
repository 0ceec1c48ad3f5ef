import type { RootState } from '../state';
import type { Place } from '../trail/places';
import { alertsOver, codesOf, isCounty } from './alert';

export const selectWorstAlertAt = ({ alerts, session }: RootState, place: Place) =>
  alertsOver(alerts.items, [place], session.now)[0]?.alert;

/** The oldest check among these places; undefined if one of them has never had any. */
export function selectAlertsCheckedAt({ alerts }: RootState, placeIds: string[]) {
  // Counties are in every request, even one that had to leave the zones out.
  const times = codesOf(placeIds)
    .filter(isCounty)
    .map(code => alerts.checkedAt[code] ?? NaN);
  return times.length === 0 || times.includes(NaN) ? undefined : Math.min(...times);
}

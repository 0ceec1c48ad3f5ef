import { codesToAsk } from '../alerts/areas';
import { lastCheckOf, type HeldAlerts } from '../alerts/held';
import type { RainfallByFord } from '../rainfall/rainfall';
import { MINUTE_MS } from '../trail/calendar';
import { fordsBetween } from '../trail/landmarks';
import { idsIn, type Range } from '../trail/range';
import { newErrand, type Errand } from './run';

/** A thunderstorm warning lasts under an hour. */
const ALERTS_DUE_AFTER_MS = 15 * MINUTE_MS;

export const alertsErrandFor = (range: Range) => newErrand('alerts', codesToAsk(range));

/** Whether these places' alerts were fetched at about this time, or since. */
export function hasAlertsAsOf(time: number, alerts: HeldAlerts, placeIds: string[]) {
  const checkedAt = lastCheckOf(alerts, placeIds);
  return checkedAt !== undefined && checkedAt >= time - ALERTS_DUE_AFTER_MS;
}

/** A check from the future is due too. */
export const areAlertsDue = (range: Range, alerts: HeldAlerts, now: number) =>
  !hasAlertsAsOf(now, alerts, idsIn(range)) || (lastCheckOf(alerts, idsIn(range)) ?? 0) > now;

/** None for a range with no ford. */
export function rainErrandsFor({ fromMile, toMile }: Range) {
  const names = fordsBetween(fromMile, toMile).map(({ name }) => name);
  return names.length > 0 ? [newErrand('rain', names)] : [];
}

export const isRainDue = (
  { subjects }: Errand,
  rainfall: RainfallByFord,
  dueBefore: number,
  now: number,
) =>
  subjects.some(name => {
    const fetchedAt = rainfall[name]?.fetchedAt;
    return fetchedAt === undefined || fetchedAt < dueBefore || fetchedAt > now;
  });

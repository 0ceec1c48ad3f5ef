import { codesToAsk } from '../alerts/areas';
import { lastCheckOf, type HeldAlerts } from '../alerts/held';
import type { Fallen } from '../rainfall/rainfall';
import { MINUTE_MS, monthOf } from '../trail/calendar';
import { fordsBetween } from '../trail/crossings';
import { findPlace } from '../trail/places';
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

const MONTHS_WITHOUT_SNOW = ['Jun', 'Jul', 'Aug', 'Sep'];

/** Where each errand's replies are kept. */
export const FALLEN_TABLES = { rain: 'byFord', snow: 'snowByPlace' } as const;

/** The rain at a range's fords, if it has any, and from October to May the snow at its places. */
export function fallenErrandsFor(range: Range, today: string) {
  const names = fordsBetween(range.fromMile, range.toMile).map(({ name }) => name);
  const ids = MONTHS_WITHOUT_SNOW.includes(monthOf(today)) ? [] : idsIn(range).filter(findPlace);
  return [newErrand('rain', names), newErrand('snow', ids)].filter(
    ({ subjects }) => subjects.length > 0,
  );
}

export const isFallenDue = (
  { serviceId, subjects }: Errand,
  fallen: Fallen,
  dueBefore: number,
  now: number,
) =>
  subjects.some(key => {
    const fetchedAt = fallen[FALLEN_TABLES[serviceId === 'snow' ? 'snow' : 'rain']][key]?.fetchedAt;
    return fetchedAt === undefined || fetchedAt < dueBefore || fetchedAt > now;
  });

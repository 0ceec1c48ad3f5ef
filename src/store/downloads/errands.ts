import { codesToAsk } from '../alerts/areas';
import { lastCheckOf, type HeldAlerts } from '../alerts/held';
import type { Clock } from '../forecasts/forecast';
import type { Fallen, Rainfall } from '../rainfall/rainfall';
import type { SourceId } from '../session/sourceIds';
import { RAIN_SOURCE } from '../sources/catalogue';
import { MINUTE_MS, monthOf } from '../trail/calendar';
import { fordsBetween } from '../trail/crossings';
import { findPlace } from '../trail/places';
import { idsIn, type Range } from '../trail/range';
import { newErrand } from './run';

/** A thunderstorm warning lasts under an hour. */
const ALERTS_DUE_AFTER_MS = 15 * MINUTE_MS;

/** Which services the build has, the time, and what is held of all that has fallen. */
type Holdings = {
  session: Clock & { hasAlerts: boolean; sourceIds: SourceId[] };
  rainfall: Fallen;
};

export const alertsErrandsFor = ({ session }: Holdings, range: Range) =>
  session.hasAlerts ? [newErrand('alerts', codesToAsk(range))] : [];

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

/** The rain at a range's fords, and from October to May the snow at its places, unless all of it is newer than `dueBefore`. */
export function fallenErrandsFor(
  { session, rainfall }: Holdings,
  range: Range,
  dueBefore = Infinity,
) {
  if (!session.sourceIds.includes(RAIN_SOURCE)) return [];
  const subjects = {
    rain: fordsBetween(range.fromMile, range.toMile).map(({ name }) => name),
    snow: MONTHS_WITHOUT_SNOW.includes(monthOf(session.today))
      ? []
      : idsIn(range).filter(findPlace),
  };
  const isDue = (held?: Rainfall) =>
    !held || held.fetchedAt < dueBefore || held.fetchedAt > session.now;
  return (['rain', 'snow'] as const)
    .filter(fall => subjects[fall].some(key => isDue(rainfall[FALLEN_TABLES[fall]][key])))
    .map(fall => newErrand(fall, subjects[fall]));
}

import { addDays, HOUR_MS, instantOf, startOfHour } from '../trail/calendar';
import { placeWithId } from '../trail/places';
import { lowest } from './figures';
import type { Clock, Forecast } from './forecast';
import { hoursBetween, withoutObserved } from './hours';
import type { Span } from '../trail/spans';
import { sunOn } from './sun';

const NIGHT_BEGINS = 18;
const NIGHT_ENDS = 9;
/** With more readings missing, the coldest may well be among them. */
const MOST_MISSING_HOURS = 2;

/** 6 PM to 9 AM. The calendar day's low is usually that of the night before. */
export const nightAfter = (date: string): Span => ({
  from: instantOf(date, NIGHT_BEGINS),
  to: instantOf(date, 24 + NIGHT_ENDS),
});

/** What is left of a night. */
export const leftOf = ({ from, to }: Span, now: number): Span => ({
  from: Math.max(from, startOfHour(now)),
  to,
});

/** Temperatures are for an instant, so the one at the end counts too. Null if too few are known. */
export function lowDuring(forecast: Forecast, { from, to }: Span) {
  const known = hoursBetween(forecast, from, to + HOUR_MS).filter(({ tempF }) => tempF !== null);
  const missing = (to - from) / HOUR_MS + 1 - known.length;
  return missing > MOST_MISSING_HOURS ? null : lowest(withoutObserved(known), 'tempF');
}

/** The hours still to come of the night that is ending, and from sunrise, of the next. */
export function tonightAt(forecast: Forecast, { now, today }: Clock) {
  const isBeforeSunrise = now < sunOn(placeWithId(forecast.placeId), today).rise;
  return leftOf(nightAfter(isBeforeSunrise ? addDays(today, -1) : today), now);
}

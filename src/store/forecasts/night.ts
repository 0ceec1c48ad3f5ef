import { addDays, HOUR_MS, instantOf } from '../trail/calendar';
import { leftOf, type Span } from '../trail/spans';
import { lowest } from './figures';
import type { Clock, Forecast } from './forecast';
import { hoursBetween, withoutObserved } from './hours';

/** Until then it is still last night. */
export const MORNING_BEGINS = 5;
const NIGHT_BEGINS = 18;
const NIGHT_ENDS = 9;
/** With more readings missing, the coldest may well be among them. */
const MOST_MISSING_HOURS = 2;

/** 6 PM to 9 AM. The calendar day's low is usually that of the night before. */
export const nightAfter = (date: string): Span => ({
  from: instantOf(date, NIGHT_BEGINS),
  to: instantOf(date, 24 + NIGHT_ENDS),
});

/** Temperatures are for an instant, so the one at the end counts too. Null if too few are known. */
export function lowDuring(forecast: Forecast, { from, to }: Span) {
  const known = hoursBetween(forecast, from, to + HOUR_MS).filter(({ tempF }) => tempF !== null);
  const missing = (to - from) / HOUR_MS + 1 - known.length;
  return missing > MOST_MISSING_HOURS ? null : lowest(withoutObserved(known), 'tempF');
}

/** The coming night, or before 5 AM, the hours left of the one that is ending. */
export function tonightAt({ now, today }: Clock) {
  const isEnding = now < instantOf(today, MORNING_BEGINS);
  return { ...leftOf(nightAfter(isEnding ? addDays(today, -1) : today), now), isEnding };
}

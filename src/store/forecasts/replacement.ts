import type { Outcome } from '../sources/source';
import { addDays, instantOf } from '../trail/calendar';
import type { Day, Forecast, Hour, Weather } from './forecast';
import { hoursBetween } from './hours';

const daysAhead = (days: Day[], today: string) =>
  days.filter(day => day.date >= today && day.highF !== null && day.lowF !== null).length;

const hoursAhead = (hours: Hour[], from: number) =>
  hours.filter(hour => hour.time >= from && hour.tempF !== null).length;

/** Whether a reply may replace the stored forecast, by the date when it was asked for. */
export function judge(today: string, reply?: Weather, stored?: Forecast): Outcome {
  const firstDay = reply?.days[0]?.date;
  if (!reply || !firstDay) return { kind: 'unusable' };
  if (firstDay < addDays(today, -1) || firstDay > addDays(today, 1)) {
    return { kind: 'wrongDate', firstDay };
  }
  const midnight = instantOf(today, 0);
  const heldHours = stored ? hoursBetween(stored, midnight) : [];
  const isEnough =
    daysAhead(reply.days, today) >= Math.max(daysAhead(stored?.days ?? [], today) / 2, 1) &&
    hoursAhead(reply.hours, midnight) >= hoursAhead(heldHours, midnight) / 2;
  return { kind: isEnough ? 'ok' : 'unusable' };
}

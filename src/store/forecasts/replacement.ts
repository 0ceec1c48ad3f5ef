import sumBy from 'lodash/sumBy';
import type { Outcome } from '../sources/source';
import { addDays } from '../trail/calendar';
import { daysFrom, type Clock, type Weather } from './forecast';
import { hoursOn } from './hours';

function amountAhead(weather: Weather | undefined, today: string) {
  const days = daysFrom(weather, today);
  const hoursWithFigures = (date: string) =>
    weather ? hoursOn(weather, date).filter(({ tempF }) => tempF !== null).length : 0;
  return {
    days: days.filter(day => day.highF !== null && day.lowF !== null).length,
    hours: sumBy(days, ({ date }) => hoursWithFigures(date)),
  };
}

/** Whether a reply may replace the stored forecast, by the clock when it was asked for. */
export function judge(reply: Weather | undefined, stored: Weather | undefined, { today }: Clock) {
  const firstDay = reply?.days[0]?.date;
  if (firstDay && (firstDay < addDays(today, -1) || firstDay > addDays(today, 1))) {
    return { kind: 'wrongDate', firstDay } satisfies Outcome;
  }
  const [offered, held] = [amountAhead(reply, today), amountAhead(stored, today)];
  const isEnough = offered.days >= Math.max(held.days / 2, 1) && offered.hours >= held.hours / 2;
  return { kind: isEnough ? 'ok' : 'unusable' } satisfies Outcome;
}

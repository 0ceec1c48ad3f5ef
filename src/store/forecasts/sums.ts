import { addDays, trailDate } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import { covers, overlap, spanOfDate, spanOfHour } from '../trail/spans';
import { fallsOf } from './falls';
import { highest } from './figures';
import type { Forecast, Hour } from './forecast';
import { hazardsOfHour, hazardsOfSum } from './hazards';
import { hoursDuring } from './hours';
import { nightAfter } from './night';

const sumsOfNight = onceEachKey((forecast: Forecast, date: string) => {
  const span = nightAfter(date);
  const hours = hoursDuring(forecast, span);
  return hazardsOfSum(hours).map(hazard => ({
    ...hazard,
    night: { ...span, chance: highest(hours, 'chance') },
  }));
});

/** A day's snow and heavy rain: its own sums, and those of a night that midnight cuts in two. */
export const sumsOn = onceEachKey((forecast: Forecast, date: string) => {
  const wholeDay = spanOfDate(date);
  const own = hazardsOfSum(hoursDuring(forecast, wholeDay));
  const overnight = [...sumsOfNight(forecast, addDays(date, -1)), ...sumsOfNight(forecast, date)]
    .filter(({ spans }) => spans.some(span => overlap(span, wholeDay)))
    .filter(({ kind }) => !own.some(hazard => hazard.kind === kind));
  return [...own, ...overnight];
});

/** An hour's own hazards, and the snow or heavy rain of which it is a part. */
export function hazardsAt(forecast: Forecast, hour: Hour) {
  if (hour.isObserved) return [];
  const own = hazardsOfHour(hour);
  if (!hour.amountIn && !hour.snowIn && fallsOf(hour).length === 0) return own;
  const sums = sumsOn(forecast, trailDate(hour.time))
    .filter(({ spans }) => covers(spans, hour.time))
    .map(hazard => ({ ...hazard, spans: [spanOfHour(hour)] }));
  return [...own, ...sums];
}

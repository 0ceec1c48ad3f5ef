import partition from 'lodash/partition';
import { HOUR_MS, instantOf, startOfHour } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import { hasSky } from './falls';
import type { Day, Forecast, Hour } from './forecast';
import {
  hazardsOfDay,
  hazardsOfHour,
  isOfSum,
  mergeHazards,
  worstFirst,
  type Hazard,
} from './hazards';
import { hoursBetween, withoutObserved } from './hours';
import { sumsOn } from './sums';

/** Where the hours are whole, they say better what falls; but a day may name thunder that none does. */
const addsToWholeHours = (hazard: Hazard, hours: Hour[]) =>
  isOfSum(hazard)
    ? hours.every(({ amountIn }) => amountIn === null)
    : hazard.kind !== 'ice' && hazard.kind !== 'coldRain';

/** The hours and daily figures that count for a day, and the hazards that they show. */
export const evidenceOf = onceEachKey((forecast: Forecast, day: Day) => {
  const wholeDay = { from: instantOf(day.date, 0), to: instantOf(day.date, 24) };
  const allHours = hoursBetween(forecast, wholeDay.from, wholeDay.to);
  const unobserved = withoutObserved(allHours);
  const hasObserved = unobserved.length < allHours.length;
  // Late at night every hour may have been observed: the next one stands for what is left.
  const isAllObserved = hasObserved && unobserved.length === 0;
  const hours = isAllObserved
    ? withoutObserved(hoursBetween(forecast, wholeDay.to, wholeDay.to + HOUR_MS))
    : unobserved;

  const firstToCome = Math.max(wholeDay.from, startOfHour(forecast.fetchedAt));
  const known = allHours.filter(
    hour => hour.time >= firstToCome && (hour.isObserved || hasSky(hour)),
  );
  const isWhole = known.length >= (wholeDay.to - firstToCome) / HOUR_MS && hours.length > 0;
  // The source's daily figures include its observations.
  const daily = hasObserved ? undefined : day;
  const dailyHazards = daily ? hazardsOfDay(daily) : [];
  const [ofNights, ofDay] = partition(sumsOn(forecast, day.date), 'night');
  const merged = mergeHazards([
    ...hours.flatMap(hazardsOfHour),
    ...ofDay,
    ...dailyHazards.filter(hazard => !isWhole || addsToWholeHours(hazard, hours)),
  ]);
  // Two nights are never merged.
  return { hours, daily, isWhole, hasObserved, hazards: worstFirst([...merged, ...ofNights]) };
});

import partition from 'lodash/partition';
import { HOUR_MS } from '../trail/calendar';
import { onceEachKey } from '../trail/remember';
import { leftOf, spanOfDate, spanOfHour } from '../trail/spans';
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
import { hoursDuring, hoursOn, withoutObserved } from './hours';
import { sumsOn } from './sums';

/** Where the hours are whole, they say better what falls; but a day may name thunder that none does. */
const addsToWholeHours = (hazard: Hazard, hours: Hour[]) =>
  isOfSum(hazard)
    ? hours.every(({ amountIn }) => amountIn === null)
    : hazard.kind !== 'ice' && hazard.kind !== 'coldRain';

/** The hours and daily figures that count for a day, and the hazards that they show. */
export const evidenceOf = onceEachKey((forecast: Forecast, day: Day) => {
  const wholeDay = spanOfDate(day.date);
  const allHours = hoursOn(forecast, day.date);
  const unobserved = withoutObserved(allHours);
  const hasObserved = unobserved.length < allHours.length;
  // Late at night every hour may have been observed: the next one stands for what is left.
  const isAllObserved = hasObserved && unobserved.length === 0;
  const hours = isAllObserved
    ? hoursDuring(forecast, spanOfHour({ time: wholeDay.to }))
    : unobserved;

  const firstToCome = leftOf(wholeDay, forecast.fetchedAt).from;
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

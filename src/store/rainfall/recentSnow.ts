import partition from 'lodash/partition';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { dayIn, type Forecast, type ForecastsById } from '../forecasts/forecast';
import { hasSnowyHour, hoursOn } from '../forecasts/hours';
import { addDays, HOUR_MS, instantOf, startOfHour, trailDate } from '../trail/calendar';
import { sumOfInches } from '../trail/inches';
import { onceEachKey } from '../trail/remember';
import { rainAt, type Fallen, type Series } from './rainfall';

// This threshold is the app's own.
const LEAST_RECENT_IN = 3;
const DAYS_BEFORE = 3;

/** A date's place in a series of days. Noon UTC lies in that date on the trail, all year. */
export const timeOfDate = (date: string) => Date.parse(`${date}T12:00Z`);

const snowyHoursOf = onceEachKey((forecast: Forecast, date: string) => {
  const dailyIn = dayIn(forecast, date)?.snowIn;
  const hours = dailyIn || hasSnowyHour(forecast) ? hoursOn(forecast, date) : [];
  // With only a daily figure, it is taken to have fallen by the morning.
  if (hours.every(({ snowIn }) => snowIn === null))
    return dailyIn ? [{ time: instantOf(date, 0), snowIn: dailyIn }] : [];
  return hours.filter(({ snowIn }) => snowIn);
});

/** A date's snow by the forecasts: for an hour gone by, the greater of the held one's and its forerunner's. */
function forecastSnowOn(date: string, forecast?: Forecast, past?: Series) {
  const inches = new Map<number, number>();
  const add = (time: number, snowIn: number | null) => {
    if (snowIn && trailDate(time) === date)
      inches.set(time, Math.max(snowIn, inches.get(time) ?? 0));
  };
  past?.inches.forEach((snowIn, at) => add(past.from + at * HOUR_MS, snowIn));
  if (forecast) snowyHoursOf(forecast, date).forEach(({ time, snowIn }) => add(time, snowIn));
  return [...inches].map(([time, snowIn]) => ({ time, snowIn }));
}

const datesUpTo = (date: string) => range(-DAYS_BEFORE, 1).map(days => addDays(date, days));

/** What to keep of a forecast that is being replaced, so that an update makes no fallen snow vanish. */
export function pastSnowOf(
  forecast: Forecast,
  past: Series | undefined,
  now: number,
): Series | undefined {
  const fallen = datesUpTo(trailDate(now))
    .flatMap(date => forecastSnowOn(date, forecast, past))
    .filter(({ time }) => time < startOfHour(now));
  if (fallen.length === 0) return undefined;
  const times = fallen.map(({ time }) => time);
  const from = Math.min(...times);
  const hours = range(from, Math.max(...times) + 1, HOUR_MS);
  const inches = hours.map(hour => fallen.find(({ time }) => time === hour)?.snowIn ?? 0);
  return { fetchedAt: forecast.fetchedAt, from, inches };
}

/** The inches of the three dates before an instant, and of its own until then. Null under 3 in, or if unknown. */
export function recentSnowAt(
  placeId: string,
  until: number,
  forecasts: ForecastsById,
  fallen: Fallen,
) {
  const estimates = fallen.snowByPlace[placeId];
  const inchesOn = (date: string) => {
    const estimate = estimates && rainAt(estimates, timeOfDate(date));
    // An estimate made after the day was over knows better than an old forecast of it.
    const isLookingBack = estimate && estimate.fetchedAt >= instantOf(date, 24);
    const past = isLookingBack ? undefined : fallen.pastSnowByPlace[placeId];
    const [before, after] = partition(
      forecastSnowOn(date, forecasts[placeId], past),
      ({ time }) => time < until,
    );
    const [beforeIn = 0, afterIn = 0] = [before, after].map(hours => sumBy(hours, 'snowIn'));
    return Math.max(beforeIn, (estimate?.inches ?? 0) - afterIn);
  };
  const inches = sumOfInches(datesUpTo(trailDate(until)).map(inchesOn));
  return inches >= LEAST_RECENT_IN ? inches : null;
}

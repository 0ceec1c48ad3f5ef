import compact from 'lodash/compact';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { HOUR_MS, startOfHour } from '../trail/calendar';
import { sumOfInches } from '../trail/inches';
import { RAIN_HOURS, rainAt, type Rainfall } from './rainfall';

// These thresholds are the app's own.
export const HIGH_WATER = [
  { hours: 24, inches: 1 },
  { hours: 72, inches: 2 },
];
const SHARE_THAT_ENDS_IT = 0.9;
/** With so many hours gone by that were only ever forecast, nobody knows what fell. */
const MOST_UNSEEN_HOURS = 12;

type RainHour = NonNullable<ReturnType<typeof rainAt>>;

export interface RainBefore {
  /** In the hours that were over when they were fetched, if there are any. */
  fellIn: number | null;
  /** In the others. */
  forecastIn: number | null;
  /** When the first hour began that was only forecast and is now over. */
  unseenSince: number | null;
  /** Too many such hours to say what fell. */
  isOutdated: boolean;
  /** When nine tenths of it will have fallen. Null if it goes on until the crossing. */
  endsAt: number | null;
  hasGaps: boolean;
  mayBeHigh: boolean;
  /** Of the oldest reply that it uses. */
  fetchedAt: number;
}

const sumOf = (hours: RainHour[]) => sumOfInches(hours.map(({ inches }) => inches));

function endOf(hours: RainHour[]) {
  const most = sumOf(hours) * SHARE_THAT_ENDS_IT;
  let soFar = 0;
  const last = hours.findIndex(({ inches }) => (soFar = sumOfInches([soFar, inches])) >= most);
  const goesOn = hours.slice(last).every(({ inches }) => inches > 0);
  return goesOn ? null : (hours[last]?.time ?? 0) + HOUR_MS;
}

/** The three days before a crossing, and its own hour. With gaps it is unknown, unless the rest are enough. */
export function rainBefore(
  rainfall: Rainfall | undefined,
  crossingAt: number,
  now: number,
): RainBefore | undefined {
  if (!rainfall) return undefined;
  const hoursBack = (count: number) => startOfHour(crossingAt) - count * HOUR_MS;
  const times = range(hoursBack(RAIN_HOURS), hoursBack(-1), HOUR_MS);
  const hours = compact(times.map(time => rainAt(rainfall, time)));
  const mayBeHigh = HIGH_WATER.some(
    limit => sumOf(hours.filter(({ time }) => time >= hoursBack(limit.hours))) >= limit.inches,
  );
  const hasGaps = hours.length < times.length;
  if (hasGaps && !mayBeHigh) return undefined;

  const [fell, forecast] = partition(hours, ({ time, fetchedAt }) => time + HOUR_MS <= fetchedAt);
  const unseen = forecast.filter(({ time }) => time + HOUR_MS <= now);
  return {
    fellIn: fell.length > 0 ? sumOf(fell) : null,
    forecastIn: forecast.length > 0 ? sumOf(forecast) : null,
    unseenSince: unseen[0]?.time ?? null,
    isOutdated: unseen.length > MOST_UNSEEN_HOURS,
    endsAt: endOf(hours),
    hasGaps,
    mayBeHigh,
    fetchedAt: Math.min(...hours.map(({ fetchedAt }) => fetchedAt)),
  };
}

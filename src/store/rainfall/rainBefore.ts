import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { HOUR_MS, startOfHour } from '../trail/calendar';
import { sumOfInches } from '../trail/inches';
import type { Span } from '../trail/spans';
import { RAIN_HOURS, rainAt, type Rainfall } from './rainfall';

// These thresholds are the app's own.
export const HIGH_WATER_IN = { lastDay: 1, threeDays: 2 };
const DAY_HOURS = 24;
/** With so many hours gone by that were only ever forecast, nobody knows what fell. */
const MOST_UNSEEN_HOURS = 12;

export interface RainBefore {
  /** In the three days before a crossing, and its own hour. */
  inches: number;
  lastDayIn: number;
  /** The part of `inches` that had not yet fallen when it was fetched. */
  forecastIn: number;
  /** Some hours were only ever forecast, and are now over. */
  hasUnseen: boolean;
  /** Too many such hours to say what fell. */
  isOutdated: boolean;
  hasGaps: boolean;
  mayBeHigh: boolean;
  /** Of the oldest reply that it uses. */
  fetchedAt: number;
}

type RainHour = { inches: number } | undefined;

const sumOf = (hours: RainHour[]) => sumOfInches(hours.map(hour => hour?.inches ?? 0));

/** How near these hours come to either threshold. From 1, the ford may be high. */
const levelOf = (hours: RainHour[]) =>
  Math.max(
    sumOf(hours) / HIGH_WATER_IN.threeDays,
    sumOf(hours.slice(-DAY_HOURS - 1)) / HIGH_WATER_IN.lastDay,
  );

/** For the worst of the hours in which it may be crossed. With gaps it is unknown, unless the rest are enough. */
export function rainBefore(
  rainfall: Rainfall | undefined,
  crossed: Span,
  now: number,
): RainBefore | undefined {
  if (!rainfall) return undefined;
  const times = range(startOfHour(crossed.from) - RAIN_HOURS * HOUR_MS, crossed.to, HOUR_MS);
  const all = times.map(time => rainAt(rainfall, time));
  const crossings = range(all.length - RAIN_HOURS).map(at => all.slice(at, at + RAIN_HOURS + 1));
  const worst = maxBy(crossings, levelOf) ?? [];
  const mayBeHigh = levelOf(worst) >= 1;
  if (all.includes(undefined) && !mayBeHigh) return undefined;

  const known = compact(worst);
  const forecast = known.filter(({ time, fetchedAt }) => time + HOUR_MS > fetchedAt);
  const unseen = forecast.filter(({ time }) => time + HOUR_MS <= now);
  return {
    inches: sumOf(known),
    lastDayIn: sumOf(worst.slice(-DAY_HOURS - 1)),
    forecastIn: sumOf(forecast),
    hasUnseen: unseen.length > 0,
    isOutdated: unseen.length > MOST_UNSEEN_HOURS,
    hasGaps: known.length < worst.length,
    mayBeHigh,
    fetchedAt: Math.min(...known.map(({ fetchedAt }) => fetchedAt)),
  };
}

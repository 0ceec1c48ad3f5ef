import sumBy from 'lodash/sumBy';
import * as v from 'valibot';
import { HOUR_MS, startOfHour } from '../trail/calendar';

// These thresholds are the app's own.
const HIGH_WATER = [
  { hours: 24, inches: 1 },
  { hours: 72, inches: 2 },
];
export const RAIN_HOURS = 72;
const WET_HOUR_IN = 0.01;

/** A model's estimate of the rain at one ford, from three days before it was asked for. */
export const RainfallSchema = v.object({
  fetchedAt: v.number(),
  /** When the first hour begins. */
  from: v.number(),
  /** One for each hour. */
  inches: v.array(v.nullable(v.number())),
});

export type Rainfall = v.InferOutput<typeof RainfallSchema>;
export type RainfallByFord = Partial<Record<string, Rainfall>>;

export interface RainBefore {
  inches: number;
  /** Null if it is still raining then. */
  endedAt: number | null;
  mayBeHigh: boolean;
  fetchedAt: number;
}

/** The three days before a crossing. With hours missing it is unknown, unless the rest are enough. */
export function rainBefore(
  rainfall: Rainfall | undefined,
  crossingAt: number,
): RainBefore | undefined {
  if (!rainfall) return undefined;
  const lastHour = startOfHour(crossingAt);
  const last = (lastHour - rainfall.from) / HOUR_MS;
  // Latest first. The hour of the crossing has only begun, so it is one over the count.
  const amounts = Array.from(
    { length: RAIN_HOURS + 1 },
    (_, back) => rainfall.inches[last - back] ?? null,
  );
  const sumOf = (hours: number) =>
    sumBy(amounts.slice(0, hours + 1), amount => Math.round((amount ?? 0) * 1000)) / 1000;
  const mayBeHigh = HIGH_WATER.some(({ hours, inches }) => sumOf(hours) >= inches);
  if (amounts.includes(null) && !mayBeHigh) return undefined;
  const dryHours = amounts.findIndex(amount => (amount ?? 0) >= WET_HOUR_IN);
  const endedAt = dryHours === 0 ? null : lastHour - (dryHours - 1) * HOUR_MS;
  return { inches: sumOf(RAIN_HOURS), endedAt, mayBeHigh, fetchedAt: rainfall.fetchedAt };
}

import * as v from 'valibot';
import { HOUR_MS } from '../trail/calendar';

export const RAIN_HOURS = 72;

/** One reply's estimate of the rain at a ford, from three days before it was asked for. */
const SeriesSchema = v.object({
  fetchedAt: v.number(),
  /** When the first hour begins. */
  from: v.number(),
  /** One for each hour. */
  inches: v.array(v.nullable(v.number())),
});

export const RainfallSchema = v.object({
  ...SeriesSchema.entries,
  /** Earlier replies that have hours which this one lacks, latest first. */
  earlier: v.optional(v.array(SeriesSchema)),
});

export type Series = v.InferOutput<typeof SeriesSchema>;
export type Rainfall = v.InferOutput<typeof RainfallSchema>;
export type RainfallByFord = Partial<Record<string, Rainfall>>;

const inchesAt = ({ from, inches }: Series, time: number) =>
  inches[(time - from) / HOUR_MS] ?? null;

/** The latest word on the hour that begins at `time`. */
export function rainAt(rainfall: Rainfall, time: number) {
  const series = [rainfall, ...(rainfall.earlier ?? [])].find(one => inchesAt(one, time) !== null);
  return series && { time, inches: inchesAt(series, time) ?? 0, fetchedAt: series.fetchedAt };
}

/** A reply never blanks an hour that is held, and that a crossing still to come could need. */
export function withReply(held: Rainfall | undefined, reply: Series): Rainfall {
  if (!held) return reply;
  const { earlier: before = [], ...last } = held;
  const neededFrom = reply.fetchedAt - (RAIN_HOURS + 1) * HOUR_MS;
  const earlier: Series[] = [];
  for (const series of [last, ...before]) {
    const fillsAGap = series.inches.some((inches, at) => {
      const time = series.from + at * HOUR_MS;
      return inches !== null && time >= neededFrom && !rainAt({ ...reply, earlier }, time);
    });
    if (fillsAGap) earlier.push(series);
  }
  return earlier.length > 0 ? { ...reply, earlier } : reply;
}

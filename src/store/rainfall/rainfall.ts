import * as v from 'valibot';
import { HOUR_MS } from '../trail/calendar';

export const RAIN_HOURS = 72;

/** One reply's estimate of a ford's rain or a place's snow, from three days before it was asked for. */
const SeriesSchema = v.object({
  fetchedAt: v.number(),
  /** When the first hour begins. */
  from: v.number(),
  /** How long each amount is for, if not an hour. */
  stepMs: v.optional(v.number()),
  inches: v.array(v.nullable(v.number())),
});

const RainfallSchema = v.object({
  ...SeriesSchema.entries,
  /** Earlier replies that have hours which this one lacks, latest first. */
  earlier: v.optional(v.array(SeriesSchema)),
});

export type Series = v.InferOutput<typeof SeriesSchema>;
export type Rainfall = v.InferOutput<typeof RainfallSchema>;
export type RainfallByKey = Partial<Record<string, Rainfall>>;

const ByKey = v.optional(v.record(v.string(), RainfallSchema), {});

/** What has fallen, or is thought to have. */
export const FallenSchema = v.object({
  /** Rain, by the ford's name. */
  byFord: ByKey,
  /** Each day's snow, by place. */
  snowByPlace: ByKey,
  /** The snow of hours gone by, from forecasts that have since been replaced. */
  pastSnowByPlace: ByKey,
});

export type Fallen = Record<keyof typeof FallenSchema.entries, RainfallByKey>;

const inchesAt = ({ from, stepMs = HOUR_MS, inches }: Series, time: number) =>
  inches[(time - from) / stepMs] ?? null;

/** The latest word on the hour or the day that begins at `time`. */
export function rainAt(rainfall: Rainfall, time: number) {
  const series = [rainfall, ...(rainfall.earlier ?? [])].find(one => inchesAt(one, time) !== null);
  return series && { time, inches: inchesAt(series, time) ?? 0, fetchedAt: series.fetchedAt };
}

/** A reply never blanks an hour that is held, and that a walk still to come could need. */
export function withReply(held: Rainfall | undefined, reply: Series): Rainfall {
  if (!held) return reply;
  const { earlier: before = [], ...last } = held;
  const { stepMs = HOUR_MS } = reply;
  const neededFrom = reply.fetchedAt - RAIN_HOURS * HOUR_MS - stepMs;
  const earlier: Series[] = [];
  for (const series of [last, ...before]) {
    const fillsAGap = series.inches.some((inches, at) => {
      const time = series.from + at * stepMs;
      return inches !== null && time >= neededFrom && !rainAt({ ...reply, earlier }, time);
    });
    if (fillsAGap) earlier.push(series);
  }
  return earlier.length > 0 ? { ...reply, earlier } : reply;
}

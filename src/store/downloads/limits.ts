import * as v from 'valibot';
import { HOUR_MS } from '../trail/calendar';

const StopSchema = v.object({
  at: v.number(),
  failure: v.variant('kind', [
    v.object({ kind: v.literal('limited'), isQuota: v.boolean() }),
    v.object({ kind: v.literal('unauthorized') }),
  ]),
});

/** What the sources have said of their limits, by source. It outlasts a restart. */
export const LimitsSchema = v.object({
  /** When it last said that it takes one request at a time. */
  narrowedAt: v.record(v.string(), v.number()),
  /** When it last refused every request. */
  stops: v.fallback(v.record(v.string(), StopSchema), {}),
});

export type Limits = v.InferOutput<typeof LimitsSchema>;

/** Long enough after a refusal that the app may ask again by itself. */
export const hasRested = (refusedAt: number, now: number) => Math.abs(now - refusedAt) >= HOUR_MS;

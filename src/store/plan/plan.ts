import * as v from 'valibot';
import { addDays, isCalendarDate } from '../trail/calendar';
import { TRAIL_LENGTH_MI } from '../trail/places';

export const PACES = { least: 4, usual: 12, most: 30 };
export const LONGEST_WAIT_DAYS = 7;
export const FURTHEST_OFF_TRAIL_MI = 10;
const TRUSTED_DAYS = 3;

const StartSchema = v.object({
  mile: v.pipe(v.number(), v.minValue(0), v.maxValue(TRAIL_LENGTH_MI)),
  setAt: v.number(),
  leaveOn: v.pipe(v.string(), v.check(isCalendarDate)),
});

/** What the hiker sets. */
export const PlanSchema = v.object({
  start: v.fallback(v.nullable(StartSchema), null),
  /** Miles a day. */
  pace: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(PACES.least), v.maxValue(PACES.most)),
    PACES.usual,
  ),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Start = v.InferOutput<typeof StartSchema>;

export const needsConfirming = (start: Start, today: string) =>
  today >= addDays(start.leaveOn, TRUSTED_DAYS);

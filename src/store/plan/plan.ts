import * as v from 'valibot';
import { isCalendarDate } from '../trail/calendar';
import { spotAtMile, SpotSchema } from './spot';

export const MILES_A_DAY = { least: 4, usual: 12, most: 30 };
export const SPEEDS_MPH = { least: 1, usual: 2, most: 4 };
export const LONGEST_WAIT_DAYS = 7;
export const FURTHEST_OFF_TRAIL_MI = 10;
const USUAL_LEAVING_HOUR = 8;
const USUAL_WALKING_HOURS = 8;

const date = v.pipe(v.string(), v.check(isCalendarDate));
const between = ({ least, most }: { least: number; most: number }) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const StartSchema = v.object({
  ...SpotSchema.entries,
  /** No walk begins before this. */
  setAt: v.number(),
  leaveOn: date,
  /** When the hiker last said where they are. An edit moves the start up, but not this. */
  toldAt: v.number(),
  /** After an edit part-way through a day, that day still aims from where it began. */
  aim: v.optional(v.object({ date, fromMile: v.number(), share: v.number() })),
  /** After an edit at the day's stop, the walk that led here. */
  walked: v.optional(
    v.object({ date, from: SpotSchema, departsAt: v.number(), mph: between(SPEEDS_MPH) }),
  ),
});

const ChoicesSchema = v.object({
  stop: v.optional(SpotSchema),
  leaveAt: v.optional(v.number()),
  isZero: v.optional(v.boolean()),
});

/** What the hiker sets. */
export const PlanSchema = v.object({
  start: v.fallback(v.nullable(StartSchema), null),
  finish: v.fallback(v.nullable(SpotSchema), null),
  /** Miles a day. */
  pace: v.fallback(v.pipe(between(MILES_A_DAY), v.integer()), MILES_A_DAY.usual),
  /** Null until it is set: it then follows the miles. */
  mph: v.fallback(v.nullable(between(SPEEDS_MPH)), null),
  /** By the trail's clock: 5.5 is 5:30 AM. */
  leavingHour: v.fallback(between({ least: 0, most: 23.5 }), USUAL_LEAVING_HOUR),
  /** By date. */
  choices: v.fallback(v.record(date, ChoicesSchema), {}),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Start = v.InferOutput<typeof StartSchema>;
export type Choices = v.InferOutput<typeof ChoicesSchema>;
export type UsualDay = Pick<Plan, 'pace' | 'mph' | 'leavingHour'>;

export const NO_PLAN: Plan = v.parse(PlanSchema, {});

export const speedOf = ({ mph, pace }: UsualDay) =>
  mph ?? Math.max(SPEEDS_MPH.usual, pace / USUAL_WALKING_HOURS);

const PlanV1 = v.looseObject({
  start: v.nullish(v.looseObject({ mile: v.number(), setAt: v.number() })),
});

/** Version 1's start was only a mile. */
export function upgradePlanV1(older: unknown) {
  const { start, ...rest } = v.parse(PlanV1, older);
  if (!start) return rest;
  return { ...rest, start: { ...start, ...spotAtMile(start.mile), toldAt: start.setAt } };
}

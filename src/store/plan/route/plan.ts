import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import { isCalendarDate } from '../../trail/calendar';
import { SpotSchema } from './spot';

export const MILES_A_DAY = { least: 4, usual: 12, most: 30 };
export const SPEEDS_MPH = { least: 1, usual: 2, most: 4 };
export const LONGEST_WAIT_DAYS = 7;
export const FURTHEST_OFF_TRAIL_MI = 10;
export const USUAL_LEAVING_HOUR = 8;
const USUAL_WALKING_HOURS = 8;

const date = v.pipe(v.string(), v.check(isCalendarDate));
const between = ({ least, most }: { least: number; most: number }) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const USUAL_DAY = {
  /** Miles a day. */
  pace: v.pipe(between(MILES_A_DAY), v.integer()),
  /** Null until it is set: it then follows the miles. */
  mph: v.nullable(between(SPEEDS_MPH)),
  /** By the trail's clock: 5.5 is 5:30 AM. */
  leavingHour: between({ least: 0, most: 23.5 }),
};

/** A spot, and when the hiker is there. */
const SightingSchema = v.object({ ...SpotSchema.entries, at: v.number() });

const StartSchema = v.object({
  ...SightingSchema.entries,
  /** When the hiker last said where they are. Null once they have turned round, until they say again. */
  toldAt: v.nullable(v.number()),
  /** It is where a hike is to begin, and not where the hiker has said that they are. */
  isTyped: v.optional(v.boolean()),
});

const ChoicesSchema = v.object({
  stop: v.optional(SpotSchema),
  leaveAt: v.optional(v.number()),
  isZero: v.optional(v.boolean()),
  /** Where the hiker said that they are during the day. The rest of it is timed from there. */
  seen: v.optional(SightingSchema),
  /** The last site reached by dark, after "I'm here" or "Now" came too late for the stop. */
  cutShortAt: v.optional(SpotSchema),
  /** What this day keeps of a usual day that has since been changed. */
  usual: v.optional(v.partial(v.object(USUAL_DAY))),
  /** Where the night before was settled, as assumed. No later edit reaches back past it. */
  morning: v.optional(SightingSchema),
});

/** What the hiker has said. The week is a function of it and the direction. */
export const PlanSchema = v.object({
  start: v.fallback(v.nullable(StartSchema), null),
  finish: v.fallback(v.nullable(SpotSchema), null),
  /** The days spent waiting for the first day. */
  wait: v.fallback(v.nullable(v.object({ from: date, firstDay: date })), null),
  pace: v.fallback(USUAL_DAY.pace, MILES_A_DAY.usual),
  mph: v.fallback(USUAL_DAY.mph, null),
  leavingHour: v.fallback(USUAL_DAY.leavingHour, USUAL_LEAVING_HOUR),
  /** By date. */
  choices: v.fallback(v.record(date, ChoicesSchema), {}),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Start = v.InferOutput<typeof StartSchema>;
export type StartedPlan = Plan & { start: Start };
export type Choices = v.InferOutput<typeof ChoicesSchema>;
export type UsualDay = Pick<Plan, 'pace' | 'mph' | 'leavingHour'>;

export const NO_PLAN: Plan = v.parse(PlanSchema, {});

export const speedOf = ({ mph, pace }: UsualDay) =>
  mph ?? Math.max(SPEEDS_MPH.usual, pace / USUAL_WALKING_HOURS);

export const isStarted = (plan: Plan): plan is StartedPlan => plan.start !== null;

export const usualDayOn = ({ pace, mph, leavingHour, choices }: Plan, day: string): UsualDay => ({
  pace,
  mph,
  leavingHour,
  ...choices[day]?.usual,
});

export const isWaitingOn = ({ wait }: Plan, day: string) =>
  wait !== null && day >= wait.from && day < wait.firstDay;

/** A choice that is undefined is taken back. */
export const withChoices = <Some extends Plan>(plan: Some, day: string, change: Choices): Some => ({
  ...plan,
  choices: { ...plan.choices, [day]: pickBy({ ...plan.choices[day], ...change }) },
});

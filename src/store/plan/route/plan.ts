import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import { instantOf, isCalendarDate } from '../../trail/calendar';
import { SpotSchema, type Spot } from './spot';

export const MILES_A_DAY = { least: 4, usual: 12, most: 30 };
export const SPEEDS_MPH = { least: 1, usual: 2, most: 4 };
export const LONGEST_WAIT_DAYS = 7;
export const FURTHEST_OFF_TRAIL_MI = 25;
export const USUAL_LEAVING_HOUR = 8;
const USUAL_WALKING_HOURS = 7;
/** No walk lasts longer, so a time that is further than this into its day is damage. */
const LONGEST_DAY_HOURS = 96;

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

/** Any other time was damaged, or taken from a clock that had been reset. */
export const KNOWN_TIMES = { least: Date.UTC(2001, 0), most: Date.UTC(2999, 0) };

/** A spot, and when the hiker is there. */
const sightingWithin = (times: typeof KNOWN_TIMES) =>
  v.object({ ...SpotSchema.entries, at: between(times) });

const GivenSchema = v.object({
  ...SpotSchema.entries,
  /** It is where a hike is to begin, and not where the hiker has said that they are. */
  isTyped: v.optional(v.boolean()),
});

/** The time is 0 if it is not known. */
const StartSchema = v.object({ ...GivenSchema.entries, at: v.fallback(between(KNOWN_TIMES), 0) });

/** The time is null if it is not known, or once the hiker has turned round. */
const ToldSchema = v.object({
  ...GivenSchema.entries,
  at: v.fallback(v.nullable(between(KNOWN_TIMES)), null),
});

/** A bad value costs only itself. */
const ifValid = <Value>(schema: v.GenericSchema<unknown, Value>) =>
  v.fallback(v.optional(schema), undefined);

export type Sighting = Spot & { at: number };

/** What the hiker has said of one day. */
export interface Choices {
  stop?: Spot;
  /** Where the day began when the stop was chosen. */
  stopFrom?: Spot;
  /** The stop was chosen although it is reached after dark. */
  isStopLate?: boolean;
  leaveAt?: number;
  /** Where the day began when the time was chosen. */
  leaveFrom?: Spot;
  isZero?: boolean;
  /** Where the hiker said that they are during the day. The rest of it is timed from there. */
  seen?: Sighting;
  /** What this day keeps of a usual day that has since been changed. */
  usual?: Partial<UsualDay>;
  /** Where the night before was settled, as assumed. No later edit reaches back past it. */
  morning?: Sighting;
}

function readChoices(stored: unknown, day: string): Choices {
  const times = { least: instantOf(day, 0), most: instantOf(day, LONGEST_DAY_HOURS) };
  const schema = v.object({
    stop: ifValid(SpotSchema),
    stopFrom: ifValid(SpotSchema),
    isStopLate: ifValid(v.boolean()),
    leaveAt: ifValid(between(times)),
    leaveFrom: ifValid(SpotSchema),
    isZero: ifValid(v.boolean()),
    seen: ifValid(sightingWithin(times)),
    usual: ifValid(v.partial(v.object(USUAL_DAY))),
    morning: ifValid(sightingWithin({ ...times, least: 0 })),
  });
  return v.parse(v.fallback(schema, {}), stored);
}

const ChoicesByDate = v.pipe(
  v.record(v.string(), v.unknown()),
  v.transform(all =>
    mapValues(
      pickBy(all, (_, day) => isCalendarDate(day)),
      readChoices,
    ),
  ),
);

/** What the hiker has said. The week is a function of it and the direction. */
export const PlanSchema = v.object({
  start: v.fallback(v.nullable(StartSchema), null),
  /** The last spot that the hiker gave, and when. */
  told: v.fallback(v.nullable(ToldSchema), null),
  finish: v.fallback(v.nullable(SpotSchema), null),
  /** The days spent waiting for the first day. */
  wait: v.fallback(v.nullable(v.object({ from: date, firstDay: date })), null),
  pace: v.fallback(USUAL_DAY.pace, MILES_A_DAY.usual),
  mph: v.fallback(USUAL_DAY.mph, null),
  leavingHour: v.fallback(USUAL_DAY.leavingHour, USUAL_LEAVING_HOUR),
  choices: v.fallback(ChoicesByDate, {}),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Given = v.InferOutput<typeof GivenSchema>;
export type Start = v.InferOutput<typeof StartSchema>;
export type Told = v.InferOutput<typeof ToldSchema>;
export type StartedPlan = Plan & { start: Start };
export type UsualDay = v.InferOutput<v.ObjectSchema<typeof USUAL_DAY, undefined>>;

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

/** The edit that follows notes where the day begins. */
export const withStop = <Some extends Plan>(plan: Some, day: string, stop?: Spot) =>
  withChoices(plan, day, { stop, stopFrom: undefined, isStopLate: false });

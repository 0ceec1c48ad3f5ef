import clamp from 'lodash/clamp';
import type { Span } from '../trail/spans';
import { addDays, earlierDate, HOUR_MS, instantOf, trailDate } from '../trail/calendar';
import { milesAhead } from '../trail/miles';
import { TRAIL_LENGTH_MI } from '../trail/places';
import type { Direction } from '../trail/range';
import { isOnKatahdin } from '../trail/way';
import { speedOf, type Plan, type Start } from './plan';
import { isSameSpot, type Spot } from './spot';
import {
  BEFORE_KATAHDIN,
  BEYOND_KATAHDIN,
  LONGEST_DAY_MI,
  endOf,
  usualStop,
  type Aim,
  type Course,
} from './stops';
import { mileAt, walkTo, type Walk } from './walk';

export const MOST_DAYS = 15;
const DAY_ENDS = 18;
const WALKING_HOURS = 10;

/** One day: its walk, which may be of no length, and the stay until the next day's departure. */
export interface Leg extends Walk {
  date: string;
  /** The next day's departure. */
  endsAt: number;
  aim: Aim;
  /** Why no walk begins on this day. */
  rest?: 'zero' | 'waiting' | 'stillWalking';
  isChosen: boolean;
}

/** The hiker is at the first leg's `from` until it departs. */
export type Timeline = Course & { legs: Leg[] };

export type StartedPlan = Plan & { start: Start };

const plannedDeparture = ({ choices, leavingHour, start }: StartedPlan, date: string) =>
  start.walked?.date === date
    ? start.walked.departsAt
    : Math.max(choices[date]?.leaveAt ?? instantOf(date, leavingHour), notBefore(start, date));

const notBefore = ({ setAt }: Start, date: string) => (trailDate(setAt) === date ? setAt : 0);

/** Nobody waits on Katahdin, and a southbound hike has to climb it first. */
function firstSpot(plan: StartedPlan, direction: Direction): Spot {
  const { mile, siteId, setAt, leaveOn } = plan.start;
  if (!isOnKatahdin(mile)) return { mile, siteId };
  const isFresh = !plan.start.aim;
  if (direction === 'SOBO' && mile === TRAIL_LENGTH_MI && isFresh) return BEYOND_KATAHDIN;
  const leavesAtOnce = plannedDeparture(plan, leaveOn) === setAt && !plan.choices[leaveOn]?.isZero;
  if (leavesAtOnce) return { mile };
  return mile > TRAIL_LENGTH_MI ? BEYOND_KATAHDIN : BEFORE_KATAHDIN;
}

function aimOn(date: string, from: Spot, { aim, setAt }: Start): Aim {
  if (aim?.date === date) return aim;
  const hoursLeft = (instantOf(date, DAY_ENDS) - setAt) / HOUR_MS;
  const share = trailDate(setAt) === date ? clamp(hoursLeft / WALKING_HOURS, 0, 1) : 1;
  return { date, fromMile: from.mile, share };
}

/** A stop that is further off than any day's walk was chosen for a start somewhere else. */
function liesAhead(stop: Spot, from: Spot, { direction, end }: Course) {
  const miles = milesAhead(from.mile, stop.mile, direction);
  return miles >= 0 && miles <= LONGEST_DAY_MI && milesAhead(stop.mile, end.mile, direction) >= 0;
}

function legOn(date: string, from: Spot, freeAt: number, plan: StartedPlan, course: Course): Leg {
  const { start, choices } = plan;
  const aim = aimOn(date, from, start);
  const day = { date, aim, endsAt: plannedDeparture(plan, addDays(date, 1)), isChosen: false };
  if (start.walked?.date === date) return { ...day, ...walkTo(start.walked, from) };

  const setout = { from, departsAt: plannedDeparture(plan, date), mph: speedOf(plan) };
  const resting = (rest: Leg['rest']) => ({ ...day, ...walkTo(setout, from), rest });
  if (freeAt > setout.departsAt) return resting('stillWalking');
  if (date < start.leaveOn) return resting('waiting');
  if (choices[date]?.isZero) return resting('zero');
  const chosen = choices[date]?.stop;
  if (chosen && liesAhead(chosen, from, course)) {
    return { ...day, ...walkTo(setout, chosen), isChosen: true };
  }
  const hasEnded = from.mile === course.end.mile;
  return { ...day, ...walkTo(setout, hasEnded ? from : usualStop(setout, aim, plan.pace, course)) };
}

/** Every day from the start, until the hike ends or 15 days from today. */
export function timelineOf(plan: StartedPlan, direction: Direction, today: string): Timeline {
  const legs: Leg[] = [];
  // A clock that has been set back leaves today before the start.
  const firstDate = earlierDate(trailDate(plan.start.setAt), today);
  let spot = firstSpot(plan, direction);
  const course = { direction, end: endOf(plan.finish, spot, direction) };
  let freeAt = 0;
  for (let date = firstDate; date < addDays(today, MOST_DAYS); date = addDays(date, 1)) {
    const leg = legOn(date, spot, freeAt, plan, course);
    legs.push(leg);
    spot = leg.to;
    freeAt = Math.max(freeAt, leg.arrivesAt);
    if (spot.mile === course.end.mile && freeAt <= leg.endsAt) break;
  }
  return { ...course, legs };
}

export const isWalk = ({ from, to }: Walk) => !isSameSpot(from, to);

/** The walk that is under way, or else the last to have begun. */
export const latestWalk = (legs: Leg[], time: number) =>
  legs.filter(leg => leg.departsAt <= time && isWalk(leg)).at(-1);

export function spotAt(legs: Leg[], time: number): Spot {
  const walk = latestWalk(legs, time);
  if (!walk) return legs[0]?.from ?? { mile: 0 };
  if (time === walk.departsAt) return walk.from;
  return time >= walk.arrivesAt ? walk.to : { mile: mileAt(walk, time) };
}

export const walksDuring = (legs: Leg[], span: Span) =>
  legs.some(leg => leg.departsAt < span.to && leg.arrivesAt > span.from && isWalk(leg));

import clamp from 'lodash/clamp';
import max from 'lodash/max';
import {
  addDays,
  earlierDate,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  trailDate,
} from '../../trail/calendar';
import { milesAhead } from '../../trail/miles';
import { TRAIL_LENGTH_MI } from '../../trail/places';
import type { Direction } from '../../trail/range';
import { isOnKatahdin } from '../../trail/way';
import { isWaitingOn, speedOf, usualDayOn, type StartedPlan } from './plan';
import { bareSpot, isSameSpot, roadOf, type Spot } from './spot';
import {
  BEFORE_KATAHDIN,
  BEYOND_KATAHDIN,
  LONGEST_DAY_MI,
  endOf,
  usualStop,
  type Aim,
  type Course,
} from './stops';
import { walkTo, type Walk } from './walk';

const PLANNED_DAYS = 15;
export const DAY_ENDS = 18;
export const WALKING_HOURS = 10;
/** For this long after the time of leaving, the hiker may well still be there. */
const SETTING_OUT_MS = 30 * MINUTE_MS;

/** One day: its walk, which may be of no length, and the stay until the next day's departure. */
export interface Leg extends Walk {
  date: string;
  /** Where the day began. The walk begins further on once the hiker has said where they are. */
  morning: Spot;
  nextDeparture: number;
  /** The same, unless the trip ends on arrival. */
  endsAt: number;
  /** Why no walk begins on this day. */
  rest?: 'zero' | 'waiting' | 'stillWalking';
  isChosen: boolean;
}

/** The hiker is at the first leg's `from` until it departs. */
export type Timeline = Course & { legs: Leg[] };

/** Where a day begins, and when the walk before it ends. */
type Morning = { date: string; spot: Spot; freeAt: number };

function departureOn(plan: StartedPlan, date: string) {
  const { at } = plan.start;
  const usual = instantOf(date, usualDayOn(plan, date).leavingHour);
  return plan.choices[date]?.leaveAt ?? (trailDate(at) === date ? Math.max(usual, at) : usual);
}

/** Nobody waits on Katahdin, and a southbound hike that is typed in has to climb it first. */
function spotOfStart(plan: StartedPlan, direction: Direction): Spot {
  const { mile, at, isTyped } = plan.start;
  if (!isOnKatahdin(mile) || !isTyped) return bareSpot(plan.start);
  if (direction === 'SOBO' && mile === TRAIL_LENGTH_MI) return BEYOND_KATAHDIN;
  const date = trailDate(at);
  const stays = isWaitingOn(plan, date) || plan.choices[date]?.isZero;
  return !stays && departureOn(plan, date) === at ? { mile } : BEFORE_KATAHDIN;
}

/** The last night that an edit has settled, or else the start. A clock that is set back can lie before both. */
function firstMorningOf(plan: StartedPlan, direction: Direction, today: string): Morning {
  const startDate = trailDate(plan.start.at);
  const isSettled = (date: string) =>
    date > startDate && date <= today && plan.choices[date]?.morning;
  const date = max(Object.keys(plan.choices).filter(isSettled));
  const morning = date && plan.choices[date]?.morning;
  if (morning) return { date, spot: bareSpot(morning), freeAt: morning.at };
  return { date: earlierDate(startDate, today), spot: spotOfStart(plan, direction), freeAt: 0 };
}

/** The day of a start aims only at what is left of it. */
function aimOf({ date, spot }: Morning, { start, choices }: StartedPlan): Aim {
  const beginsAt = Math.min(start.at, choices[date]?.leaveAt ?? Infinity);
  const hoursLeft = (instantOf(date, DAY_ENDS) - beginsAt) / HOUR_MS;
  const share = trailDate(start.at) === date ? clamp(hoursLeft / WALKING_HOURS, 0, 1) : 1;
  return { date, fromMile: spot.mile, share };
}

/** A stop that is further off than any day's walk was chosen for a start somewhere else. */
function liesAhead(stop: Spot, from: Spot, { direction, end }: Course) {
  const miles = milesAhead(from.mile, stop.mile, direction);
  return miles >= 0 && miles <= LONGEST_DAY_MI && milesAhead(stop.mile, end.mile, direction) >= 0;
}

function restOn(date: string, plan: StartedPlan): Leg['rest'] {
  if (date < trailDate(plan.start.at) || isWaitingOn(plan, date)) return 'waiting';
  return plan.choices[date]?.isZero ? 'zero' : undefined;
}

function legFrom(morning: Morning, isFirst: boolean, plan: StartedPlan, course: Course): Leg {
  const { date, spot, freeAt } = morning;
  const { stop, cutShortAt, ...choices } = plan.choices[date] ?? {};
  // Saying where you are settles the night before, so on a later day it is left from a wrong clock.
  const seen = isFirst ? choices.seen : undefined;
  const usual = usualDayOn(plan, date);
  const from = seen ? bareSpot(seen) : spot;
  const setout = { from, departsAt: seen?.at ?? departureOn(plan, date), mph: speedOf(usual) };
  const nextDeparture = departureOn(plan, addDays(date, 1));
  const day = { date, morning: spot, nextDeparture, endsAt: nextDeparture, isChosen: false };

  const rest = freeAt > setout.departsAt ? 'stillWalking' : restOn(date, plan);
  if (rest && !isOnKatahdin(from.mile)) return { ...day, ...walkTo(setout, from), rest };
  const given = [stop, cutShortAt].find(one => one && liesAhead(one, from, course));
  if (given) return { ...day, ...walkTo(setout, given), isChosen: given === stop };
  const hasEnded = from.mile === course.end.mile;
  const to = hasEnded ? from : usualStop(setout, aimOf(morning, plan), usual.pace, course);
  return { ...day, ...walkTo(setout, to) };
}

/** A trip that finishes at a road ends on arrival. */
export const endOfStay = (walk: Walk, nextDeparture: number, { end }: Course) =>
  roadOf(end) && isSameSpot(walk.to, end) ? walk.arrivesAt : nextDeparture;

/** Every day from the last that is settled, until the hike ends or 15 days from today. */
export function timelineOf(plan: StartedPlan, direction: Direction, today: string): Timeline {
  const legs: Leg[] = [];
  let morning = firstMorningOf(plan, direction, today);
  const course = { direction, end: endOf(plan.finish, morning.spot, direction) };
  while (morning.date < addDays(today, PLANNED_DAYS)) {
    const leg = legFrom(morning, legs.length === 0, plan, course);
    const freeAt = Math.max(morning.freeAt, leg.arrivesAt);
    const isLast = leg.to.mile === course.end.mile && freeAt <= leg.endsAt;
    legs.push(isLast ? { ...leg, endsAt: endOfStay(leg, leg.nextDeparture, course) } : leg);
    if (isLast) break;
    morning = { date: addDays(leg.date, 1), spot: leg.to, freeAt };
  }
  return { ...course, legs };
}

export const legOn = ({ legs }: Timeline, date: string) => legs.find(leg => leg.date === date);

/** The hiker has said that they are somewhere further on. */
export const hasLeft = ({ morning, from }: Leg) => !isSameSpot(morning, from);

/** From then on, where the hiker is can only be guessed. */
export const isUnderway = ({ rest, departsAt }: Leg, now: number) =>
  !rest && now >= departsAt + SETTING_OUT_MS;

/** A change to the usual day comes too late for it. Nobody sets out afresh on Katahdin. */
export const hasBegun = (leg: Leg, now: number) =>
  isUnderway(leg, now) || hasLeft(leg) || isOnKatahdin(leg.from.mile);

export const isOver = (leg: Leg, now: number) =>
  now >= leg.arrivesAt && !isSameSpot(leg.morning, leg.to);

/** Once a day's walk has ended, a stop beyond it is walked to from there, and from now. */
export function setoutFor(stop: Spot, leg: Leg, now: number, direction: Direction) {
  const goesOn = now >= leg.arrivesAt && milesAhead(leg.to.mile, stop.mile, direction) > 0;
  const { from, departsAt, mph } = leg;
  return goesOn ? { from: leg.to, departsAt: now, mph, goesOn } : { from, departsAt, mph, goesOn };
}

import clamp from 'lodash/clamp';
import max from 'lodash/max';
import { addDays, earlierDate, HOUR_MS, instantOf, trailDate } from '../../trail/calendar';
import { milesAhead } from '../../trail/miles';
import type { Direction } from '../../trail/range';
import { KATAHDIN_FOOT_MI } from '../../trail/way';
import {
  isWaitingOn,
  KNOWN_TIMES,
  speedOf,
  usualDayOn,
  type Choices,
  type Given,
  type Plan,
  type StartedPlan,
  type Told,
} from './plan';
import { bareSpot, isInTheOpen, isSameSpot, roadOf, type Spot } from './spot';
import {
  finishAhead,
  endsAfterDark,
  footOf,
  lastSiteByDark,
  LONGEST_DAY_MI,
  usualStop,
  type Aim,
  type Course,
} from './stops';
import { walkTo, type Setout, type Walk } from './walk';

const PLANNED_DAYS = 15;
export const DAY_ENDS = 18;
export const WALKING_HOURS = 10;
/** A day that now begins elsewhere keeps its chosen stop up to this many times the usual miles. */
const LONGEST_KEPT_DAY = 1.5;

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
  /** It sets out too late for its stop, and ends by dark instead. */
  isCutShort: boolean;
  /** What was chosen for this day, but does not hold as it now begins. */
  setAside: Pick<Choices, 'stop' | 'leaveAt'>;
}

export interface Timeline extends Course {
  legs: Leg[];
  told: Told;
}

/** Where a day begins, and when the walk before it ends. */
type Morning = { date: string; spot: Spot; freeAt: number };

/** Anywhere on Katahdin, a typed start is the foot with the climb to come. */
const spotGiven = (given: Given, direction: Direction) =>
  given.isTyped && given.mile >= KATAHDIN_FOOT_MI ? footOf(direction, false) : bareSpot(given);

/** A choice from before these were noted holds until the next edit notes it. */
const beginsAsChosen = (spot: Spot, chosenFrom = spot) => isSameSpot(spot, chosenFrom);

const usualTimeOn = (plan: Plan, date: string) =>
  instantOf(date, usualDayOn(plan, date).leavingHour);

/** The usual time, or on the day of a start that came later, the time of that. */
function usualDepartureOn(plan: StartedPlan, date: string) {
  const { at } = plan.start;
  return Math.max(usualTimeOn(plan, date), trailDate(at) === date ? at : 0);
}

function departureOf({ date, spot, freeAt }: Morning, plan: StartedPlan) {
  const { leaveAt, leaveFrom } = plan.choices[date] ?? {};
  const chosen = beginsAsChosen(spot, leaveFrom) ? leaveAt : undefined;
  return Math.max(chosen ?? usualDepartureOn(plan, date), freeAt);
}

/** The last night that an edit has settled, or else the start. A clock that is set back can lie before both. */
function firstMorningOf(plan: StartedPlan, direction: Direction, today: string): Morning {
  const startDate = plan.start.at < KNOWN_TIMES.least ? today : trailDate(plan.start.at);
  const isSettled = (date: string) =>
    date > startDate && date <= today && plan.choices[date]?.morning;
  const date = max(Object.keys(plan.choices).filter(isSettled));
  const morning = date && plan.choices[date]?.morning;
  if (morning) return { date, spot: bareSpot(morning), freeAt: morning.at };
  return { date: earlierDate(startDate, today), spot: spotGiven(plan.start, direction), freeAt: 0 };
}

/** A start that comes after the usual time of leaving aims only at what is left of its day. */
function shareOf(plan: StartedPlan, date: string) {
  const departsAt = usualDepartureOn(plan, date);
  const hoursLeft = (instantOf(date, DAY_ENDS) - departsAt) / HOUR_MS;
  return departsAt > usualTimeOn(plan, date) ? clamp(hoursLeft / WALKING_HOURS, 0, 1) : 1;
}

function liesAhead(stop: Spot, from: Spot, { direction, end }: Course) {
  const miles = milesAhead(from.mile, stop.mile, direction);
  return miles >= 0 && miles <= LONGEST_DAY_MI && milesAhead(stop.mile, end.mile, direction) >= 0;
}

/** No edit to one day makes a double day of another. */
function chosenStop({ date, spot }: Morning, setout: Setout, plan: Plan, course: Course) {
  const { stop, stopFrom } = plan.choices[date] ?? {};
  if (!stop || !liesAhead(stop, setout.from, course)) return undefined;
  const isWithinReach =
    walkTo(setout, stop).miles <= LONGEST_KEPT_DAY * usualDayOn(plan, date).pace;
  return beginsAsChosen(spot, stopFrom) || isWithinReach ? stop : undefined;
}

function restOf(morning: Morning, departsAt: number, plan: StartedPlan): Leg['rest'] {
  const { date, freeAt } = morning;
  if (freeAt === departsAt) return 'stillWalking';
  if (date < trailDate(plan.start.at) || isWaitingOn(plan, date)) return 'waiting';
  return plan.choices[date]?.isZero ? 'zero' : undefined;
}

/** It is worked out from the morning and the usual time, so no other time or sighting moves it. */
function usualStopOf(morning: Spot, setout: Setout, aim: Aim, plan: StartedPlan, course: Course) {
  const departsAt = usualDepartureOn(plan, aim.date);
  const stop = usualStop({ ...setout, from: morning, departsAt }, aim, course);
  if (liesAhead(stop, setout.from, course)) return stop;
  return usualStop(setout, { ...aim, share: 0 }, course);
}

function dayFrom(morning: Morning, isFirst: boolean, plan: StartedPlan, course: Course) {
  const { date, spot } = morning;
  const choices = plan.choices[date] ?? {};
  // Saying where you are settles the night before, so on a later day it is left from a wrong clock.
  const seen = isFirst ? choices.seen : undefined;
  const usual = usualDayOn(plan, date);
  const from = seen ? bareSpot(seen) : spot;
  const setout = { from, departsAt: seen?.at ?? departureOf(morning, plan), mph: speedOf(usual) };
  const day = { date, morning: spot, isCutShort: false, setAside: {} };

  // A hiker who has only typed a start on a ridge is not yet on it.
  const mustGoOn = isInTheOpen(from) && !(plan.start.isTyped && isSameSpot(from, plan.start));
  const rest = mustGoOn ? undefined : restOf(morning, setout.departsAt, plan);
  if (rest) return { ...day, ...walkTo(setout, from), rest };

  const chosen = chosenStop(morning, setout, plan, course);
  const aim = { date, pace: usual.pace, share: shareOf(plan, date), mustGoOn };
  const walk = walkTo(setout, chosen ?? usualStopOf(spot, setout, aim, plan, course));
  const isMeantLate = chosen && (choices.isStopLate || !choices.stopFrom);
  const isLater = !!seen || setout.departsAt > usualTimeOn(plan, date);
  const isTooLate = isLater && !isMeantLate && endsAfterDark(walk, date);
  const to = isTooLate ? lastSiteByDark(walk, date, course) : walk.to;
  return {
    ...day,
    ...walkTo(setout, to),
    isCutShort: !isSameSpot(to, walk.to),
    setAside: {
      stop: chosen ? undefined : choices.stop,
      leaveAt: seen || beginsAsChosen(spot, choices.leaveFrom) ? undefined : choices.leaveAt,
    },
  };
}

/** A trip that finishes at a road ends on arrival. */
export const endOfStay = (walk: Walk, nextDeparture: number, { end }: Course) =>
  roadOf(end) && isSameSpot(walk.to, end) ? walk.arrivesAt : nextDeparture;

/** Every day from the last that is settled, until the hike ends or 15 days from today. */
export function timelineOf(plan: StartedPlan, direction: Direction, today: string): Timeline {
  const legs: Leg[] = [];
  let morning = firstMorningOf(plan, direction, today);
  const course = { direction, end: finishAhead(plan.finish, morning.spot, direction) };
  while (morning.date < addDays(today, PLANNED_DAYS)) {
    const day = dayFrom(morning, legs.length === 0, plan, course);
    morning = { date: addDays(day.date, 1), spot: day.to, freeAt: day.arrivesAt };
    const nextDeparture = departureOf(morning, plan);
    legs.push({ ...day, nextDeparture, endsAt: endOfStay(day, nextDeparture, course) });
    if (day.to.mile === course.end.mile) break;
  }
  const told = plan.told ?? { ...plan.start, at: null };
  const { at, isTyped } = told;
  return { ...course, legs, told: { ...spotGiven(told, direction), at, isTyped } };
}

export const legOn = ({ legs }: Timeline, date: string) => legs.find(leg => leg.date === date);

/** The hiker has said that they are somewhere further on. */
export const hasLeft = ({ morning, from }: Leg) => !isSameSpot(morning, from);

/** Past a day's stop, times run from the planned arrival or from now, whichever is later. */
export function setoutFor(stop: Spot, leg: Leg, now: number, direction: Direction): Setout {
  const goesOn = now >= leg.arrivesAt && milesAhead(leg.to.mile, stop.mile, direction) > 0;
  return goesOn ? { from: leg.to, departsAt: now, mph: leg.mph } : leg;
}

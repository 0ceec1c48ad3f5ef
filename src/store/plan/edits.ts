import pickBy from 'lodash/pickBy';
import type { Clock } from '../forecasts/forecast';
import {
  addDays,
  earlierDate,
  laterDate,
  MINUTE_MS,
  startOfMinute,
  trailDate,
  trailHour,
} from '../trail/calendar';
import { milesAhead } from '../trail/miles';
import { TRAIL_LENGTH_MI } from '../trail/places';
import type { Direction } from '../trail/range';
import { isOnKatahdin, KATAHDIN_FOOT_MI, roundMile, trailMileOf } from '../trail/way';
import { isWalk, latestWalk, spotAt, timelineOf, type StartedPlan } from './legs';
import type { Choices, Plan, Start, UsualDay } from './plan';
import type { Spot } from './spot';

/** For this long after the time of leaving, a hiker who is editing the plan has not left. */
const SETTING_OUT_MS = 30 * MINUTE_MS;
const MORNING_BEGINS = 5;

/** What an edit must know beside the plan. */
export type Moment = Clock & { direction: Direction };

const withChoices = <Some extends Plan>(plan: Some, date: string, change: Choices): Some => ({
  ...plan,
  choices: { ...plan.choices, [date]: pickBy({ ...plan.choices[date], ...change }) },
});

const withStart = (plan: Plan, start: Start, today: string): StartedPlan => ({
  ...plan,
  start,
  choices: pickBy(plan.choices, (_, date) => date >= today),
});

/**
 * The same plan, begun afresh from where the hiker now is, so that no change to it can move them.
 * With `mayTurnBack`, a walk of today's that has not ended is taken not to have begun.
 */
function caughtUp(plan: StartedPlan, moment: Moment, mayTurnBack = false): StartedPlan {
  const { now, today, direction } = moment;
  const { legs } = timelineOf(plan, direction, today);
  const leg = legs.find(({ date }) => date === today);
  const walk = latestWalk(legs, now);
  const leaveOn = laterDate(plan.start.leaveOn, today);
  const base = { setAt: now, leaveOn, toldAt: plan.start.toldAt };
  const startingFrom = (spot: Spot, rest: Partial<Start> = {}) =>
    withStart(plan, { ...base, ...spot, ...rest }, today);

  if (walk && now < walk.arrivesAt) {
    const aim = { ...walk.aim, date: today };
    if (walk === leg && mayTurnBack) return startingFrom(walk.from, { aim });
    const hasJustLeft = walk === leg && now - walk.departsAt < SETTING_OUT_MS;
    // Nobody waits on Katahdin, so a hiker there has left.
    if (hasJustLeft && !isOnKatahdin(walk.from.mile))
      return startingFrom(walk.from, { aim, setAt: walk.departsAt });
    const here = startingFrom({ mile: roundMile(spotAt(legs, now).mile) }, { aim, leaveOn: today });
    const stop = walk.isChosen ? walk.to : undefined;
    return withChoices(here, today, { leaveAt: now, isZero: false, stop });
  }

  const spot = spotAt(legs, now);
  if (!leg || leg.rest) return startingFrom(spot);
  const isOver = isWalk(leg) ? now >= leg.arrivesAt : now - leg.departsAt >= SETTING_OUT_MS;
  if (!isOver && plan.start.walked?.date !== today) return startingFrom(spot, { aim: leg.aim });
  const walked = { date: today, from: leg.from, departsAt: leg.departsAt, mph: leg.mph };
  return startingFrom(spot, { walked, leaveOn: laterDate(leaveOn, addDays(today, 1)) });
}

/** "I'm here" means now, so the first day becomes today. A finish that has been reached is done with. */
export function startAt(plan: Plan, spot: Spot, { now, today, direction }: Moment) {
  const isAhead = plan.finish && milesAhead(spot.mile, plan.finish.mile, direction) > 0;
  // On the minute, like the week that has been worked out in advance.
  const start = { ...spot, setAt: startOfMinute(now), leaveOn: today, toldAt: now };
  return withStart({ ...plan, finish: isAhead ? plan.finish : null }, start, today);
}

export const changeFinish = (plan: StartedPlan, finish: Spot | null, moment: Moment) => ({
  ...caughtUp(plan, moment),
  finish,
});

export const changeUsualDay = (plan: StartedPlan, change: Partial<UsualDay>, moment: Moment) => ({
  ...caughtUp(plan, moment),
  ...change,
});

/** To be made just before the direction changes. What is left of today is a first day. */
export function turnRound(plan: StartedPlan, moment: Moment): StartedPlan {
  const { start, ...rest } = caughtUp(plan, moment);
  const isUnderway = start.aim && start.aim.fromMile !== start.mile;
  // A start on the summit that has not been left is, southbound, a climb still to come.
  const isUnclimbed =
    moment.direction === 'NOBO' &&
    plan.start.mile === TRAIL_LENGTH_MI &&
    start.mile === KATAHDIN_FOOT_MI;
  const mile = isUnclimbed ? TRAIL_LENGTH_MI : trailMileOf(start.mile);
  const aim =
    isUnderway || mile === TRAIL_LENGTH_MI
      ? undefined
      : start.aim && { ...start.aim, fromMile: mile };
  return {
    ...rest,
    finish: null,
    start: {
      ...start,
      mile,
      siteId: isUnclimbed ? undefined : start.siteId,
      aim,
      walked: undefined,
    },
  };
}

export function changeFirstDay(plan: StartedPlan, date: string, moment: Moment): StartedPlan {
  const caught = caughtUp(plan, moment, date > moment.today);
  const { start } = caught;
  const leaveOn = start.walked ? laterDate(date, addDays(moment.today, 1)) : date;
  return { ...caught, start: { ...start, leaveOn } };
}

/** A day on which the hiker chooses to walk is no longer spent waiting. */
function walkingOn(plan: StartedPlan, date: string, change: Choices): StartedPlan {
  const leaveOn = earlierDate(plan.start.leaveOn, date);
  const start = plan.start.walked?.date === date ? plan.start : { ...plan.start, leaveOn };
  return withChoices({ ...plan, start }, date, { ...change, isZero: false });
}

/** Today's stop may correct the past: the day is walked again, from where and when it began. */
export function chooseStop(plan: StartedPlan, date: string, stop: Spot, moment: Moment) {
  if (date !== moment.today) return walkingOn(plan, date, { stop });
  const leg = timelineOf(plan, moment.direction, date).legs.find(one => one.date === date);
  const hasSetOut = leg && isWalk(leg) && leg.departsAt <= moment.now;
  if (!hasSetOut) {
    const caught = caughtUp(plan, moment);
    const start = { ...caught.start, walked: undefined, toldAt: moment.now };
    return walkingOn({ ...caught, start }, date, { stop });
  }
  const start = {
    ...leg.from,
    setAt: leg.departsAt,
    leaveOn: date,
    toldAt: moment.now,
    aim: leg.aim,
  };
  return walkingOn(withStart(plan, start, date), date, { stop, leaveAt: leg.departsAt });
}

export const giveStopBack = (plan: StartedPlan, date: string, moment: Moment) =>
  withChoices(caughtUp(plan, moment), date, { stop: undefined });

export function chooseLeaving(plan: StartedPlan, date: string, leaveAt: number, moment: Moment) {
  if (date !== moment.today) return walkingOn(plan, date, { leaveAt });
  const caught = caughtUp(plan, moment, true);
  const { walked, mile } = caught.start;
  const hasWalked = walked && walked.from.mile !== mile;
  const start = hasWalked ? caught.start : { ...caught.start, walked: undefined };
  return walkingOn({ ...caught, start }, date, { leaveAt });
}

/** A shortened day's stop hangs on its time of leaving, so advice about its ridges fixes the stop too. */
export function followAdvice(plan: StartedPlan, date: string, leaveAt: number, moment: Moment) {
  const leg = timelineOf(plan, moment.direction, moment.today).legs.find(one => one.date === date);
  const edited = chooseLeaving(plan, date, leaveAt, moment);
  return leg && leg.aim.share < 1 ? withChoices(edited, date, { stop: leg.to }) : edited;
}

export function takeZero(plan: StartedPlan, date: string, isZero: boolean, moment: Moment) {
  const caught = date === moment.today ? caughtUp(plan, moment, true) : plan;
  return withChoices(caught, date, { isZero, stop: undefined });
}

/** A night has passed with no word from the hiker. */
export function isAssumed({ toldAt }: Start, { now, today }: Clock) {
  const lastMorning = trailHour(now) < MORNING_BEGINS ? addDays(today, -1) : today;
  return trailDate(toldAt) < lastMorning;
}

import { addDays, instantOf } from '../../trail/calendar';
import { hasBegun, hasLeft, isOver, legOn, setoutFor } from './legs';
import {
  isWaitingOn,
  usualDayOn,
  withChoices,
  type Choices,
  type StartedPlan,
  type UsualDay,
} from './plan';
import { endByDark, restarted, timelineAt, todayOf, type Edit } from './settling';
import type { Spot } from './spot';

/** A day that has begun keeps its stop, time and speed, and a time that is past never applies to today. */
export const changeUsualDay =
  (change: Partial<UsualDay>): Edit =>
  (plan, moment) => {
    const { now, today } = moment;
    const changed = { ...plan, ...change };
    const isPast = instantOf(today, changed.leavingHour) < now;
    const days = timelineAt(plan, moment).legs.filter(({ date }) => date <= today);
    return days.reduce((edited, leg) => {
      const usual = usualDayOn(plan, leg.date);
      if (leg.date < today || hasBegun(leg, now)) return withChoices(edited, leg.date, { usual });
      return withChoices(edited, today, {
        usual: isPast ? { leavingHour: usual.leavingHour } : undefined,
        cutShortAt: undefined,
      });
    }, changed);
  };

/** A later one means staying today too, unless today's walk is over. */
export const changeFirstDay =
  (firstDay: string): Edit =>
  (plan, moment) => {
    const leg = todayOf(plan, moment);
    const from = leg && isOver(leg, moment.now) ? addDays(moment.today, 1) : moment.today;
    return { ...plan, wait: firstDay > from ? { from, firstDay } : null };
  };

/** A hiker who has reached the old finish goes on from it, and not as if they had never stopped. */
export const changeFinish =
  (finish: Spot | null): Edit =>
  (plan, moment) => {
    const { now, today } = moment;
    const timeline = timelineAt(plan, moment);
    const leg = legOn(timeline, today);
    if (leg && isOver(leg, now)) return withChoices({ ...plan, finish }, today, { stop: leg.to });
    if (leg?.morning.mile !== timeline.end.mile) return { ...plan, finish };
    const start = { ...leg.morning, at: now, toldAt: plan.start.toldAt };
    return restarted({ ...plan, finish }, start, moment);
  };

/** A day on which the hiker chooses to walk is no zero, and ends any wait. */
function walkingOn(plan: StartedPlan, date: string, change: Choices) {
  const wait = plan.wait && isWaitingOn(plan, date) ? { ...plan.wait, firstDay: date } : plan.wait;
  return withChoices({ ...plan, wait }, date, { ...change, isZero: false });
}

/** A stop beyond a walk that has ended says "I am at today's stop, and going on". */
export const chooseStop =
  (date: string, stop: Spot): Edit =>
  (plan, moment) => {
    const leg = legOn(timelineAt(plan, moment), date);
    const setout = leg && setoutFor(stop, leg, moment.now, moment.direction);
    if (!setout?.goesOn) return walkingOn(plan, date, { stop });
    const told = { ...plan, start: { ...plan.start, toldAt: moment.now } };
    return walkingOn(told, date, { stop, seen: { ...setout.from, at: setout.departsAt } });
  };

export const takeUsualStop =
  (date: string): Edit =>
  plan =>
    withChoices(plan, date, { stop: undefined });

/** From where the hiker last said that they are. With no time, it is the usual one. */
export const chooseLeaving =
  (date: string, time?: number): Edit =>
  (plan, moment) => {
    const leg = legOn(timelineAt(plan, moment), date);
    const when: Choices =
      leg && hasLeft(leg)
        ? { seen: { ...leg.from, at: time ?? moment.now } }
        : { leaveAt: time, seen: undefined };
    return walkingOn(plan, date, { ...when, cutShortAt: undefined });
  };

export const leaveNow: Edit = (plan, moment) =>
  endByDark(chooseLeaving(moment.today, moment.now)(plan, moment), moment);

export const chooseWalk =
  (date: string, leaveAt: number, stop: Spot): Edit =>
  (plan, moment) =>
    withChoices(chooseLeaving(date, leaveAt)(plan, moment), date, { stop });

export const takeZero =
  (date: string, isZero: boolean): Edit =>
  plan =>
    withChoices(plan, date, { isZero });

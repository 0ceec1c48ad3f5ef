import pick from 'lodash/pick';
import { addDays, instantOf } from '../../trail/calendar';
import { hasLeft, legOn } from './legs';
import {
  isWaitingOn,
  usualDayOn,
  withChoices,
  withStop,
  type StartedPlan,
  type UsualDay,
} from './plan';
import { leavingAt, timelineAt, whereaboutsOf, type Edit } from './settling';
import { isSameSpot, type Spot } from './spot';
import { hasSetOut } from './whereabouts';

/** A day that has begun keeps its stop, time and speed, and a time that is past never applies to today. */
export const changeUsualDay =
  (change: Partial<UsualDay>): Edit =>
  (plan, moment) => {
    const { now, today } = moment;
    const changed = { ...plan, ...change };
    const whereabouts = whereaboutsOf(plan, moment);
    const date = whereabouts.leg?.date ?? today;
    const usual = usualDayOn(plan, date);
    if (hasSetOut(whereabouts)) return withChoices(changed, date, { usual });
    const isPast = instantOf(date, changed.leavingHour) < now;
    return withChoices(changed, date, { usual: isPast ? pick(usual, 'leavingHour') : undefined });
  };

/** A hiker who has left finishes today's walk, and waits at its stop. */
export const changeFirstDay =
  (firstDay: string): Edit =>
  (plan, moment) => {
    const { leg } = whereaboutsOf(plan, moment);
    const from = leg && hasLeft(leg) ? addDays(leg.date, 1) : moment.today;
    return { ...plan, wait: firstDay > moment.today ? { from, firstDay } : null };
  };

export const changeFinish =
  (finish: Spot | null): Edit =>
  plan => ({ ...plan, finish });

/** A day on which the hiker chooses to walk is no zero, and ends any wait. */
function walkingOn(plan: StartedPlan, date: string) {
  const wait = plan.wait && isWaitingOn(plan, date) ? { ...plan.wait, firstDay: date } : plan.wait;
  return withChoices({ ...plan, wait }, date, { isZero: false });
}

/** To choose the usual stop takes the choice back. */
export const chooseStop =
  (date: string, stop: Spot): Edit =>
  (plan, moment) => {
    const unchosen = withStop(walkingOn(plan, date), date);
    const usual = legOn(timelineAt(unchosen, moment), date);
    const isUsual =
      usual && isSameSpot(usual.to, stop) && !usual.isCutShort && usual.departsAt >= moment.now;
    return isUsual ? unchosen : withStop(unchosen, date, stop);
  };

/** With no time, it is the usual one. */
export const chooseLeaving =
  (date: string, time?: number): Edit =>
  (plan, moment) => {
    const leg = legOn(timelineAt(plan, moment), date);
    const walking = walkingOn(plan, date);
    return leg && time
      ? leavingAt(walking, leg, Math.max(time, moment.now))
      : withChoices(walking, date, { leaveAt: undefined, leaveFrom: undefined });
  };

export const takeZero =
  (date: string, isZero: boolean): Edit =>
  plan =>
    withChoices(plan, date, { isZero });

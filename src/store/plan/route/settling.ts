// What every edit shares: the nights behind it are settled first, and no walk begins in the past.
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import type { Clock } from '../../forecasts/forecast';
import { instantOf } from '../../trail/calendar';
import type { Direction } from '../../trail/range';
import { onceEachKey, onceEachValue } from '../../trail/remember';
import { hasLeft, timelineOf, type Leg } from './legs';
import { KNOWN_TIMES, withChoices, type StartedPlan } from './plan';
import { isSameSpot } from './spot';
import { endsAfterDark } from './stops';
import { isWalk } from './walk';
import { whereaboutsAt } from './whereabouts';

/** Counted rather than dated, so that a wrong clock erases none. */
const MOST_DATES_KEPT = 60;

/** What an edit must know beside the plan. */
export type Moment = Clock & { direction: Direction };

export type Edit = (plan: StartedPlan, moment: Moment) => StartedPlan;

// An edit asks for the same plan's timeline several times.
const timelines = onceEachKey((plan: StartedPlan, direction: Direction) =>
  onceEachValue((today: string) => timelineOf(plan, direction, today)),
);

export const timelineAt = (plan: StartedPlan, { direction, today }: Omit<Moment, 'now'>) =>
  timelines(plan, direction)(today);

export const whereaboutsOf = (plan: StartedPlan, moment: Moment) =>
  whereaboutsAt(timelineAt(plan, moment), moment);

/** Notes where its day begins, for each stop and time that has just been chosen. */
function withBeginnings(plan: StartedPlan, moment: Moment) {
  let noted = plan;
  for (const leg of timelineAt(plan, moment).legs) {
    const { date, morning } = leg;
    const { stop, stopFrom, leaveAt, leaveFrom } = plan.choices[date] ?? {};
    if (stop && !stopFrom) {
      noted = withChoices(noted, date, { stopFrom: morning, isStopLate: endsAfterDark(leg, date) });
    }
    if (leaveAt && !leaveFrom) noted = withChoices(noted, date, { leaveFrom: morning });
  }
  return noted;
}

/** The same week, with its last night fixed: at midnight, or when its walk ends if that is later. */
export function settled(plan: StartedPlan, moment: Moment): StartedPlan {
  const { today } = moment;
  const { choices: all } = withBeginnings(plan, moment);
  const kept = pick(all, Object.keys(all).sort().slice(-MOST_DATES_KEPT));
  const choices = mapValues(kept, (day, date) =>
    date > today ? omit(day, 'morning', 'seen') : day,
  );
  const isDated = plan.start.at >= KNOWN_TIMES.least;
  const start = isDated ? plan.start : { ...plan.start, at: instantOf(today, 0) };
  const openDate = whereaboutsOf(plan, moment).leg?.date ?? today;
  const last = timelineAt(plan, moment)
    .legs.filter(({ date }) => date < openDate)
    .at(-1);
  const tidied = { ...plan, start, choices };
  return last
    ? withChoices(tidied, openDate, { morning: { ...last.to, at: last.arrivesAt } })
    : tidied;
}

/** From where the hiker last said that they are. */
export const leavingAt = (plan: StartedPlan, leg: Leg, time: number) =>
  withChoices(
    plan,
    leg.date,
    hasLeft(leg) ? { seen: { ...leg.from, at: time } } : { leaveAt: time, leaveFrom: undefined },
  );

/** A walk that an edit has just begun, or has timed afresh, leaves now at the earliest. */
function fromNow(plan: StartedPlan, before: Leg | undefined, moment: Moment) {
  const { leg } = whereaboutsOf(plan, moment);
  if (!leg || !isWalk(leg) || leg.departsAt >= moment.now) return plan;
  const isAsBefore =
    before &&
    isWalk(before) &&
    before.departsAt === leg.departsAt &&
    isSameSpot(before.from, leg.from);
  return isAsBefore ? plan : leavingAt(plan, leg, moment.now);
}

export function applyEdit(edit: Edit, plan: StartedPlan, moment: Moment) {
  const edited = edit(settled(plan, moment), moment);
  return withBeginnings(fromNow(edited, whereaboutsOf(plan, moment).leg, moment), moment);
}

/** Two edits as one, such as an answer and the choice that asked for it. */
export const inTurn =
  (first: Edit, second: Edit): Edit =>
  (plan, moment) =>
    applyEdit(second, applyEdit(first, plan, moment), moment);

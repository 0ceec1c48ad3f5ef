// What every edit shares: the nights behind it are settled first, and only today and later can change.
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import type { Clock } from '../../forecasts/forecast';
import { milesAhead } from '../../trail/miles';
import type { Direction } from '../../trail/range';
import { legOn, timelineOf } from './legs';
import { withChoices, type Plan, type Start, type StartedPlan } from './plan';
import { isSameSpot } from './spot';
import { endsAfterDark, lastSiteByDark } from './stops';

/** Counted rather than dated, so that a wrong clock erases none. */
const MOST_DATES_KEPT = 60;

/** What an edit must know beside the plan. */
export type Moment = Clock & { direction: Direction };

export type Edit = (plan: StartedPlan, moment: Moment) => StartedPlan;

export const timelineAt = (plan: StartedPlan, { direction, today }: Moment) =>
  timelineOf(plan, direction, today);

export const todayOf = (plan: StartedPlan, moment: Moment) =>
  legOn(timelineAt(plan, moment), moment.today);

/** The same week, with its last night fixed: at midnight, or when its walk ends if that is later. */
export function settled(plan: StartedPlan, moment: Moment): StartedPlan {
  const { now, today } = moment;
  const { legs } = timelineAt(plan, moment);
  const open = legs.find(({ date, arrivesAt }) => date >= today || arrivesAt > now);
  const past = legs.filter(({ date }) => date < (open?.date ?? today));
  const kept = pick(plan.choices, Object.keys(plan.choices).sort().slice(-MOST_DATES_KEPT));
  const choices = mapValues(kept, (day, date) =>
    date > today ? omit(day, 'morning', 'seen') : day,
  );
  const last = past.at(-1);
  if (!last) return { ...plan, choices };
  const morning = { ...last.to, at: Math.max(...past.map(({ arrivesAt }) => arrivesAt)) };
  return withChoices({ ...plan, choices }, open?.date ?? today, { morning });
}

export const applyEdit = (edit: Edit, plan: StartedPlan, moment: Moment) =>
  edit(settled(plan, moment), moment);

/** Today begins afresh from a start. A finish that has been reached is done with. */
export function restarted(plan: Plan, start: Start, moment: Moment): StartedPlan {
  const { now, today, direction } = moment;
  const { finish, choices } = plan;
  const { leaveAt = 0, isZero, stop } = choices[today] ?? {};
  const others = mapValues(omit(choices, today), day => omit(day, 'morning', 'seen'));
  const isAhead = finish && milesAhead(start.mile, finish.mile, direction) > 0;
  const fresh = { ...plan, start, finish: isAhead ? finish : null, choices: others };
  return withChoices(fresh, today, { stop, isZero, leaveAt: leaveAt > now ? leaveAt : undefined });
}

/** If today would end after dark, it ends at the last site before, and a chosen stop lapses. */
export const endByDark: Edit = (plan, moment) => {
  const timeline = timelineAt(plan, moment);
  const leg = legOn(timeline, moment.today);
  if (!leg || !endsAfterDark(leg, leg.date)) return plan;
  const cutShortAt = lastSiteByDark(leg, leg.date, timeline);
  return isSameSpot(cutShortAt, leg.to)
    ? plan
    : withChoices(plan, leg.date, { stop: undefined, cutShortAt });
};

// The edits that say where the hiker is, or that leave it in doubt.
import type { Clock } from '../../forecasts/forecast';
import { MORNING_BEGINS } from '../../forecasts/night';
import { addDays, HOUR_MS, trailDate, trailHour } from '../../trail/calendar';
import { milesAhead, milesBetween } from '../../trail/miles';
import { TRAIL_LENGTH_MI } from '../../trail/places';
import { acrossSummit, crossesSummit, isOnKatahdin, roundMile, trailMileOf } from '../../trail/way';
import { hasBegun, isOver, type Leg } from './legs';
import { isStarted, withChoices, type Plan, type Start, type StartedPlan } from './plan';
import {
  endByDark,
  restarted,
  settled,
  timelineAt,
  todayOf,
  type Edit,
  type Moment,
} from './settling';
import { isExposed, isSameSpot, SNAP_MI, type Spot } from './spot';
import { BEFORE_KATAHDIN, BEYOND_KATAHDIN, sunAt } from './stops';
import { spotAt, walkTo } from './walk';

const NOT_LEFT_MI = 1;
/** Nobody who has set out early walks faster than this, against their usual speed. */
const BRISKEST = 1.5;

/** It keeps the first day. */
export function typeStart(plan: Plan, spot: Spot, moment: Moment) {
  const { now, today } = moment;
  const firstDay = plan.wait?.firstDay ?? today;
  const wait = firstDay > today ? { from: today, firstDay } : null;
  const started = restarted(
    { ...plan, wait },
    { ...spot, at: now, toldAt: now, isTyped: true },
    moment,
  );
  return withChoices(started, today, { isZero: false });
}

/** Katahdin and its foot are each passed twice. The plan says which time this is; without one, the first. */
function onTheWay(spot: Spot, leg: Leg | undefined, { now, direction }: Moment): Spot {
  const climbs = leg && (crossesSummit(leg.from.mile, leg.to.mile) || isOnKatahdin(leg.from.mile));
  const hasReached = (mile: number) =>
    !!climbs && milesAhead(mile, spotAt([leg], now).mile, direction) >= 0;
  if (isOnKatahdin(spot.mile)) {
    const isBeyond = hasReached(TRAIL_LENGTH_MI) === (direction === 'NOBO');
    return isBeyond ? { mile: roundMile(acrossSummit(spot.mile)) } : spot;
  }
  if (!leg || !isSameSpot(spot, BEFORE_KATAHDIN)) return spot;
  const afterwards = direction === 'NOBO' ? BEYOND_KATAHDIN : BEFORE_KATAHDIN;
  if (isOnKatahdin(leg.from.mile) || hasReached(afterwards.mile)) return afterwards;
  return leg.from.siteId === spot.siteId ? leg.from : spot;
}

/** Too early in the day to have walked there, the hiker has slept there. */
function couldHaveWalked(spot: Spot, leg: Leg, now: number) {
  const departsAt = sunAt(leg.from, leg.date).firstLight - HOUR_MS;
  const brisk = walkTo({ from: leg.from, departsAt, mph: leg.mph * BRISKEST }, spot);
  return now >= Math.min(leg.departsAt, brisk.arrivesAt);
}

function meaningOf(spot: Spot, leg: Leg, { now, direction }: Moment) {
  const { morning, to } = leg;
  const milesOn = milesAhead(morning.mile, spot.mile, direction);
  const milesLeft = milesAhead(spot.mile, to.mile, direction);
  const isAtStop = to.siteId ? isSameSpot(spot, to) : Math.abs(milesLeft) <= SNAP_MI;
  const hasWalked = !isSameSpot(morning, to) && couldHaveWalked(spot, leg, now);
  const isOutInTheOpen = isOnKatahdin(spot.mile) || (!spot.siteId && isExposed(spot));
  if (isAtStop && hasWalked && !isSameSpot(spot, morning)) return 'atStop';
  if (milesBetween(morning.mile, spot.mile) <= NOT_LEFT_MI && !isOutInTheOpen) return 'notLeft';
  return hasWalked && milesOn >= 0 && milesLeft >= 0 ? 'onTheWay' : 'elsewhere';
}

/** Today's stop is kept, and timed from now. */
function seenAt(spot: Spot, stop: Spot, plan: StartedPlan, moment: Moment) {
  const { now, today } = moment;
  const told = { ...plan, start: { ...plan.start, toldAt: now } };
  const timed = withChoices(told, today, { seen: { ...spot, at: now } });
  const isKept = isSameSpot(todayOf(timed, moment)?.to ?? stop, stop);
  return isKept ? timed : withChoices(timed, today, { stop });
}

function reportedAt(given: Spot, before: Plan, moment: Moment): StartedPlan {
  const { now, today } = moment;
  const plan = isStarted(before) ? settled(before, moment) : before;
  // A walk that has run on past midnight has no today to be timed from.
  const [first] = isStarted(plan) ? timelineAt(plan, moment).legs : [];
  const spot = onTheWay(given, first, moment);
  const meaning = first?.date === today ? meaningOf(spot, first, moment) : 'elsewhere';
  if (first && isStarted(plan) && (meaning === 'atStop' || meaning === 'onTheWay')) {
    return seenAt(meaning === 'atStop' ? first.to : spot, first.to, plan, moment);
  }
  const started = restarted(plan, { ...spot, at: now, toldAt: now }, moment);
  if (meaning === 'notLeft') return started;
  const fresh = withChoices({ ...started, wait: null }, today, { isZero: false });
  return isOnKatahdin(spot.mile) ? withChoices(fresh, today, { leaveAt: now }) : fresh;
}

/** "I'm here", or a fix. */
export const reportHere = (plan: Plan, spot: Spot, moment: Moment) =>
  endByDark(reportedAt(spot, plan, moment), moment);

/** To be made just before the direction changes. It starts from the last spot that is known or settled. */
export const turnRound: Edit = (plan, moment) => {
  const { now, today } = moment;
  const [leg] = timelineAt(plan, moment).legs;
  const isAsTyped = !leg || (leg.date === trailDate(plan.start.at) && !hasBegun(leg, now));
  const spot = isAsTyped ? plan.start : isOver(leg, now) ? leg.to : leg.from;
  const start = { ...spot, mile: trailMileOf(spot.mile), at: now, toldAt: null };
  const turned = restarted({ ...plan, finish: null }, start, moment);
  const leavesAtOnce = !isAsTyped && isOnKatahdin(start.mile);
  return leavesAtOnce ? withChoices(turned, today, { leaveAt: now }) : turned;
};

/** A night has passed with no word from the hiker, or they have turned round. */
export function isAssumed({ toldAt }: Start, { now, today }: Clock) {
  const lastMorning = trailHour(now) < MORNING_BEGINS ? addDays(today, -1) : today;
  return toldAt === null || trailDate(toldAt) < lastMorning;
}

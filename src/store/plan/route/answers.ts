// The edits that say where the hiker is, or that leave it in doubt.
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { HOUR_MS } from '../../trail/calendar';
import { milesAhead } from '../../trail/miles';
import { TRAIL_LENGTH_MI } from '../../trail/places';
import type { Direction } from '../../trail/range';
import { acrossSummit, KATAHDIN_FOOT_MI, roundMile, trailMileOf } from '../../trail/way';
import { hasLeft, type Leg, type Timeline } from './legs';
import { withChoices, withStop, type Given, type Plan, type StartedPlan } from './plan';
import { timelineAt, whereaboutsOf, type Edit, type Moment } from './settling';
import { isClearBetween, isInTheOpen, isSameSpot, SNAP_MI, type Spot } from './spot';
import { footOf, sunAt } from './stops';
import { walkTo } from './walk';

const NOT_LEFT_MI = 1;
/** Nobody who has set out early walks faster than this, against their usual speed. */
const BRISKEST = 1.5;

/** Today begins afresh from a spot. It keeps its stop, its zero and a time that is still to come. */
function restarted(plan: Plan, given: Given, { now, today }: Moment): StartedPlan {
  const chosen = omit(plan.choices[today], 'usual');
  const choices = mapValues({ ...plan.choices, [today]: chosen }, day =>
    omit(day, 'morning', 'seen'),
  );
  const fresh = { ...plan, start: { ...given, at: now }, told: { ...given, at: now }, choices };
  const isToCome = (chosen.leaveAt ?? 0) > now;
  return isToCome ? fresh : withChoices(fresh, today, { leaveAt: undefined, leaveFrom: undefined });
}

/** It keeps the first day. */
export function typeStart(plan: Plan, spot: Spot, moment: Moment) {
  const { today } = moment;
  const firstDay = plan.wait?.firstDay ?? today;
  const wait = firstDay > today ? { from: today, firstDay } : null;
  const finish = plan.finish?.mile === spot.mile ? null : plan.finish;
  const started = restarted({ ...plan, wait, finish }, { ...spot, isTyped: true }, moment);
  return withChoices(started, today, { isZero: false });
}

/** Katahdin's foot and slopes are passed twice: on the way up, and then on the way down. */
export function bothTimesAt({ mile }: Spot, direction: Direction): [Spot, Spot] | undefined {
  const trailMile = trailMileOf(mile);
  if (trailMile < KATAHDIN_FOOT_MI || trailMile === TRAIL_LENGTH_MI) return undefined;
  if (trailMile === KATAHDIN_FOOT_MI) return [footOf(direction, false), footOf(direction, true)];
  const [near, far] = [{ mile: trailMile }, { mile: roundMile(acrossSummit(trailMile)) }];
  return direction === 'NOBO' ? [near, far] : [far, near];
}

/** Too early in the day to have walked there, the hiker has slept there. */
function couldHaveWalked(spot: Spot, leg: Leg, now: number) {
  const departsAt = sunAt(leg.from, leg.date).firstLight - HOUR_MS;
  const brisk = walkTo({ from: leg.from, departsAt, mph: leg.mph * BRISKEST }, spot);
  return hasLeft(leg) || now >= Math.min(leg.departsAt, brisk.arrivesAt);
}

function meaningOf(spot: Spot, leg: Leg, { now, direction }: Moment) {
  const { morning, to } = leg;
  const isWithin = (miles: number, other: Spot) =>
    walkTo({ ...leg, from: other }, spot).miles <= miles &&
    (isSameSpot(other, spot) || (isClearBetween(other.mile, spot.mile) && !isInTheOpen(spot)));
  const hasWalked = !isSameSpot(morning, to) && couldHaveWalked(spot, leg, now);
  const isAtStop = to.siteId ? isSameSpot(spot, to) : isWithin(SNAP_MI, to);
  if (isAtStop && hasWalked && !isSameSpot(spot, morning)) return 'atStop';
  if (isWithin(NOT_LEFT_MI, morning)) return 'notLeft';
  const isBetween =
    milesAhead(morning.mile, spot.mile, direction) >= 0 &&
    milesAhead(spot.mile, to.mile, direction) >= 0;
  return hasWalked && isBetween ? 'onTheWay' : 'elsewhere';
}

/** A hiker who is still at the start that they typed has not begun. */
const givenAs = (spot: Spot, { told }: Timeline): Given =>
  told.isTyped && isSameSpot(told, spot) ? { ...spot, isTyped: true } : spot;

/** A new start, which ends a zero and a wait. Nobody waits in the open for the time of leaving. */
export function startHere(plan: Plan, given: Given, moment: Moment) {
  const fresh = restarted({ ...plan, wait: null }, given, moment);
  const atOnce = isInTheOpen(given) &&
    !given.isTyped && { leaveAt: moment.now, leaveFrom: undefined };
  return withChoices(fresh, moment.today, { isZero: false, ...atOnce });
}

/** "I'm here", a fix, or an answer to "Where are you now?" */
export const reportHere =
  (spot: Spot): Edit =>
  (plan, moment) => {
    const { now } = moment;
    const timeline = timelineAt(plan, moment);
    const { leg } = whereaboutsOf(plan, moment);
    const meaning = leg && meaningOf(spot, leg, moment);
    if (!leg || meaning === 'elsewhere') return startHere(plan, givenAs(spot, timeline), moment);
    if (meaning === 'notLeft') {
      const given = givenAs(leg.morning, timeline);
      const isEarly = now <= leg.departsAt && !hasLeft(leg) && !isInTheOpen(leg.morning);
      return isEarly ? { ...plan, told: { ...given, at: now } } : restarted(plan, given, moment);
    }
    const seen = { ...(meaning === 'atStop' ? leg.to : spot), at: now };
    const told = withChoices({ ...plan, told: seen }, leg.date, { seen });
    return meaning === 'atStop' ? withStop(told, leg.date, leg.to) : told;
  };

/** From off the trail, the hiker names the spot that they left it at. Their rest goes on. */
export const reportOffTrail =
  (spot: Spot): Edit =>
  (plan, moment) => {
    const { isZero } = plan.choices[moment.today] ?? {};
    const reported = reportHere(spot)(plan, moment);
    return withChoices({ ...reported, wait: plan.wait }, moment.today, { isZero });
  };

/** To be made just before the direction changes. It starts from this morning's spot. */
export const turnRound: Edit = (plan, moment) => {
  const timeline = timelineAt(plan, moment);
  const { leg, spot: last } = whereaboutsOf(plan, moment);
  const morning = givenAs(leg?.morning ?? last, timeline);
  const turned = <Some extends Spot>(spot: Some) => ({ ...spot, mile: trailMileOf(spot.mile) });
  const finish = plan.finish?.mile === morning.mile ? null : plan.finish;
  const told = { ...turned(timeline.told), at: null };
  return { ...restarted({ ...plan, finish }, turned(morning), moment), told };
};

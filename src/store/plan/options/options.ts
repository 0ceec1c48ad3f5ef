import compact from 'lodash/compact';
import max from 'lodash/max';
import { milesAhead } from '../../trail/miles';
import type { Ridge } from '../../trail/ridges';
import { isOnKatahdin } from '../../trail/way';
import { crossingsOf } from '../route/crossings';
import { chooseLeaving, chooseStop, takeZero } from '../route/edits';
import { hasLeft, legOn } from '../route/legs';
import type { StartedPlan } from '../route/plan';
import { applyEdit, inTurn, timelineAt, type Edit, type Moment } from '../route/settling';
import { isExposed, ridgeAt } from '../route/spot';
import { isBesideTrail } from '../route/stops';
import { outcomeOf, type Held, type Outcome } from '../weather/outcome';
import { risksOf, type RidgeRisk } from '../weather/ridgeRisks';
import { bestTrials, isWorse, wayOffRidge, type Situation } from './trials';

/** A ridge that an option leaves for a later day. Without `risk`, that day is past the plan's end. */
export type PutOff = { ridge: Ridge; date?: string; risk?: RidgeRisk };

/** One tap, and what the plan says after it. */
export interface Option extends Outcome {
  kind: 'time' | 'shorter' | 'zero';
  edit: Edit;
  risks: RidgeRisk[];
  putOff: PutOff[];
  /** Of the ridge on which it stops. */
  milesOfRidgeLeft?: number;
}

/** It is read from the plan as edited, so it cannot differ from what the tap gives. */
function optionOf(
  kind: Option['kind'],
  edit: Edit,
  plan: StartedPlan,
  moment: Moment,
  { leg: planned, held, now }: Situation,
): Option {
  const { date } = planned;
  const edited = timelineAt(applyEdit(edit, plan, moment), moment);
  const leg = legOn(edited, date) ?? planned;
  const later = edited.legs.filter(one => one.date > date);
  const isBeyond = (mile: number) => milesAhead(leg.to.mile, mile, moment.direction) > 0;
  const putOff = crossingsOf(planned)
    .filter(({ offMile }) => isBeyond(offMile))
    .map(({ ridge }): PutOff => {
      const next = later.find(one => crossingsOf(one).some(crossing => crossing.ridge === ridge));
      const risks = next ? risksOf(next, next.date, held.forecasts, now) : [];
      return { ridge, date: next?.date, risk: risks.find(risk => risk.crossing.ridge === ridge) };
    });
  const risks = risksOf(leg, date, held.forecasts, now);
  const ridge = leg.miles > 0 && isBesideTrail(leg.to) ? ridgeAt(leg.to) : undefined;
  const farEnd = moment.direction === 'NOBO' ? ridge?.toMile : ridge?.fromMile;
  return {
    ...outcomeOf(leg, date, held, now),
    kind,
    edit,
    risks,
    putOff,
    milesOfRidgeLeft: farEnd && milesAhead(leg.to.mile, farEnd, moment.direction),
  };
}

export type Options = NonNullable<ReturnType<typeof optionsOn>>;

/** Up to three, if the planned times meet thunder, ice or strong gusts on a ridge, or their margins. */
export function optionsOn(date: string, plan: StartedPlan, held: Held, moment: Moment) {
  const { now } = moment;
  const course = timelineAt(plan, moment);
  const leg = legOn(course, date);
  const planned = leg ? risksOf(leg, date, held.forecasts, now) : [];
  if (!leg || planned.every(({ near }) => near.length === 0)) return undefined;

  const freeAt = max(course.legs.filter(one => one.date < date).map(one => one.arrivesAt)) ?? 0;
  const situation = { leg, planned, course, held, now, freeAt };
  const trials = bestTrials(situation);
  const walks = (['time', 'shorter'] as const).map(kind => {
    const walk = trials[kind]?.walk;
    if (!walk) return undefined;
    const time = chooseLeaving(date, walk.departsAt);
    const stop = chooseStop(date, walk.to);
    const shorter = walk.departsAt === leg.departsAt ? stop : inTurn(time, stop);
    return optionOf(kind, kind === 'time' ? time : shorter, plan, moment, situation);
  });
  const mayStay = !hasLeft(leg) && !isExposed(leg.from) && !isOnKatahdin(leg.from.mile);
  const zero = mayStay
    ? optionOf('zero', takeZero(date, true), plan, moment, situation)
    : undefined;
  const isZeroWorse = !!zero && isWorse(compact(zero.putOff.map(({ risk }) => risk)), planned);
  return {
    offered: compact([...walks, !isZeroWorse && zero]),
    /** Not offered, but what it would meet is worth knowing. */
    worseZero: isZeroWorse ? zero : undefined,
    wayOff: wayOffRidge(situation),
  };
}

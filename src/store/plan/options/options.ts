import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import { milesAhead } from '../../trail/miles';
import type { Ridge } from '../../trail/ridges';
import { isOnKatahdin } from '../../trail/way';
import { crossingsOf } from '../route/crossings';
import { chooseWalk, takeZero } from '../route/edits';
import { hasLeft, isUnderway, legOn } from '../route/legs';
import { outcomeOf, type Held, type Outcome } from '../weather/outcome';
import type { StartedPlan } from '../route/plan';
import {
  MARGIN_MS,
  risksOf,
  withWholeDay,
  type RidgeDay,
  type RidgeRisk,
} from '../weather/ridgeRisks';
import { applyEdit, timelineAt, type Edit, type Moment } from '../route/settling';
import { isExposed, ridgeAt } from '../route/spot';
import { isOnTheWay } from '../route/stops';
import { bestTrials, isWorse, wayOffRidge, type Situation } from './trials';

/** A ridge that an option leaves for a later day. Without `risk`, that day is past the plan's end. */
export type PutOff = { ridge: Ridge; date?: string; risk?: RidgeRisk };

/** A hiker in mid-walk misses a ridge's hazards only by crossing it within these times. */
export type Proviso = { ridge: Ridge; after?: number; before?: number };

/** One tap, and what the plan says after it. */
export interface Option extends Outcome {
  kind: 'time' | 'shorter' | 'zero';
  edit: Edit;
  risks: RidgeRisk[];
  putOff: PutOff[];
  provisos: Proviso[];
  /** Of the ridge on which it stops. */
  milesOfRidgeLeft?: number;
}

function provisosOf({ crossing, allDay }: RidgeDay, now: number): Proviso[] {
  const anyTime = { from: now, to: Infinity };
  const spans = allDay.flatMap(hazard => (hazard.spans.length > 0 ? hazard.spans : anyTime));
  const endsAt = max(spans.filter(({ to }) => to <= crossing.onAt).map(({ to }) => to));
  const beginsAt = min(spans.filter(({ to }) => to > crossing.onAt).map(({ from }) => from));
  const after = endsAt && Math.min(endsAt + MARGIN_MS, crossing.onAt);
  const before = beginsAt && Math.min(Math.max(beginsAt - MARGIN_MS, crossing.offAt), beginsAt);
  return spans.length > 0 ? [{ ridge: crossing.ridge, after, before }] : [];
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
  const ridge = leg.miles > 0 && isOnTheWay(leg.to) ? ridgeAt(leg.to) : undefined;
  const farEnd = moment.direction === 'NOBO' ? ridge?.toMile : ridge?.fromMile;
  return {
    ...outcomeOf(leg, date, held, now),
    kind,
    edit,
    risks,
    putOff,
    provisos: isUnderway(planned, now)
      ? risks.flatMap(risk => provisosOf(withWholeDay(risk, date, held.forecasts, now), now))
      : [],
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
    return (
      walk && optionOf(kind, chooseWalk(date, walk.departsAt, walk.to), plan, moment, situation)
    );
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

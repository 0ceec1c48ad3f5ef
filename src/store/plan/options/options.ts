import compact from 'lodash/compact';
import difference from 'lodash/difference';
import { milesBetween } from '../../trail/miles';
import { REACH_MI } from '../../trail/range';
import type { Ridge } from '../../trail/ridges';
import { ridgeOf } from '../route/crossings';
import { chooseLeaving, chooseStop, takeZero } from '../route/edits';
import { legOn, type Leg, type Timeline } from '../route/legs';
import type { StartedPlan } from '../route/plan';
import { applyEdit, inTurn, timelineAt, type Edit, type Moment } from '../route/settling';
import { isInTheOpen, isSameSpot, isSiteOrRoad } from '../route/spot';
import type { Walk } from '../route/walk';
import { whereaboutsAt, type Whereabouts } from '../route/whereabouts';
import { weatherOfWalk, type Held } from '../weather/camp';
import { fordingsOf, type Fording } from '../weather/fordings';
import { risksOf, type RidgeRisk } from '../weather/ridgeRisks';
import type { WeatherMet } from '../weather/weatherSum';
import { bestWalks, type Situation } from './trials';

/** A crossing on a later day, as an option leaves it. */
export type LaterRidge = RidgeRisk & { date: string };

/** One tap, and what the plan says after it. */
export interface Option {
  kind: 'time' | 'shorter' | 'zero';
  edit: Edit;
  leg: Leg;
  leavesNow: boolean;
  onTheWay: WeatherMet;
  fordings: Fording[];
  /** The week's later ridges that it newly makes concerned, and each one that a zero puts off. */
  later: LaterRidge[];
  /** Those that a zero puts off past the last day that is planned. */
  unplanned: Ridge[];
}

const ridgesAfter = ({ legs }: Timeline, { leg, held, now }: Situation): LaterRidge[] =>
  legs
    .filter(({ date, to }) => date > leg.date && milesBetween(leg.from.mile, to.mile) <= REACH_MI)
    .flatMap(one => risksOf(one, held.forecasts, now).map(risk => ({ ...risk, date: one.date })));

/** Later days always have options. Today's are for a hiker at a site or a road. */
const mayChoose = (leg: Leg, { leg: open, isOnTheWay }: Whereabouts) =>
  leg !== open || (!isOnTheWay && isSiteOrRoad(leg.from));

function editFor(walk: Walk, { date, departsAt, to, isCutShort }: Leg) {
  const time = chooseLeaving(date, walk.departsAt);
  const stop = chooseStop(date, walk.to);
  if (walk.departsAt === departsAt) return stop;
  // A day that dark has cut short would grow again with an earlier time.
  return isSameSpot(walk.to, to) && !isCutShort ? time : inTurn(time, stop);
}

/** Up to three, if the timetable meets thunder, ice or strong gusts on a ridge, or their margins. */
export function optionsOn(date: string, plan: StartedPlan, held: Held, moment: Moment): Option[] {
  const { now } = moment;
  const timeline = timelineAt(plan, moment);
  const leg = legOn(timeline, date);
  if (!leg || !mayChoose(leg, whereaboutsAt(timeline, moment))) return [];
  const planned = risksOf(leg, held.forecasts, now);
  if (planned.every(({ near }) => near.length === 0)) return [];

  const situation = { leg, planned, timeline, held, now };
  const keysOf = (risk: RidgeRisk) => risk.near.map(({ kind }) => ridgeOf(risk).name + kind);
  const concerns = ridgesAfter(timeline, situation).flatMap(keysOf);

  /** It is read from the plan as edited, so it cannot differ from what the tap gives. */
  function optionOf(kind: Option['kind'], edit: Edit): Option | undefined {
    const edited = timelineAt(applyEdit(edit, plan, moment), moment);
    const after = legOn(edited, date);
    if (!after) return undefined;
    const putOff = kind === 'zero' ? planned.map(ridgeOf) : [];
    const later = ridgesAfter(edited, situation).filter(
      risk => putOff.includes(ridgeOf(risk)) || difference(keysOf(risk), concerns).length > 0,
    );
    return {
      kind,
      edit,
      leg: after,
      leavesNow: after.departsAt === now,
      onTheWay: weatherOfWalk(after, held.forecasts, now),
      fordings: fordingsOf(after, held.byFord, now),
      later,
      unplanned: difference(putOff, later.map(ridgeOf)),
    };
  }
  const { time, shorter } = bestWalks(situation);
  return compact([
    time && optionOf('time', editFor(time, leg)),
    shorter && optionOf('shorter', editFor(shorter, leg)),
    !isInTheOpen(leg.from) && optionOf('zero', takeZero(date, true)),
  ]);
}

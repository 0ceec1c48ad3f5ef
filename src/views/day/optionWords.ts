import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';
import { mergeHazards } from '../../store/forecasts/hazards';
import type { Option } from '../../store/plan/options/options';
import { crossingsOf, ridgeOf } from '../../store/plan/route/crossings';
import { mayBeClosed, ridgeAt } from '../../store/plan/route/spot';
import { isWalk } from '../../store/plan/route/walk';
import type { PlanDay } from '../../store/plan/weather/days';
import { warningsOfFords } from '../../store/plan/weather/fordings';
import type { RidgeRisk } from '../../store/plan/weather/ridgeRisks';
import type { Units } from '../../store/settings/settings';
import type { Ridge } from '../../store/trail/ridges';
import { listBriefly } from '../ahead/pillWords';
import { callRidge, callSpot, MAY_BE_CLOSED, nameZero } from '../ahead/words';
import { formatDistance, joined, listOf } from '../format';
import { formatClockOn, formatShortClock, formatWeekday } from '../formatTime';

function titleOf({ kind, leg, leavesNow }: Option, { leg: planned, open }: PlanDay, units: Units) {
  if (kind === 'zero') return nameZero(planned, !!open, units);
  const leaving = leavesNow ? 'Leave now' : `Leave at ${formatShortClock(leg.departsAt)}`;
  const stop = callSpot(leg.to, units);
  if (kind === 'time') return leaving;
  return leg.departsAt === planned.departsAt
    ? `Stop at ${stop}`
    : `${leaving}, and stop at ${stop}`;
}

function describeWeatherOn({ inIt, near, isSnowing, isKnown }: RidgeRisk, units: Units) {
  const hazards = listBriefly(mergeHazards([...inIt, ...near]), units);
  const names = isSnowing ? union(hazards, ['snow']) : hazards;
  if (names.length > 0) return listOf(names);
  return isKnown ? 'no hazard forecast' : 'weather not known';
}

/** Its title, and what the plan says after the tap: the walk, and then the later ridges. */
export function optionWordsOf(option: Option, day: PlanDay, units: Units) {
  const { kind, leg, onTheWay, fordings, later, unplanned } = option;
  const [only, other] = day.ridges.map(ridgeOf);
  const call = (ridge: Ridge) => (ridge === only && !other ? 'it' : callRidge(ridge));
  // A walk that ends on a ridge does not get off it.
  const last = crossingsOf(leg)
    .filter(({ ridge }) => ridge !== ridgeAt(leg.to))
    .at(-1);
  const met = listBriefly(onTheWay.hazards, units);
  const fords = warningsOfFords(fordings, true).map(({ text }) => text);
  const walk = joined(
    last && `off ${call(last.ridge)} by ${formatClockOn(leg.date, last.offAt)}`,
    kind === 'shorter' && formatDistance(leg.miles),
    `arrive\u00A0${formatClockOn(leg.date, leg.arrivesAt)}`,
    met.length > 0 && `${listOf(met)} on the way`,
    ...fords,
  );
  const byDay = groupBy(
    later,
    risk => `${formatWeekday(risk.date)}: ${describeWeatherOn(risk, units)}`,
  );
  const lines = [
    isWalk(leg) && upperFirst(walk),
    mayBeClosed(leg.to, leg.date) && `The hut ${MAY_BE_CLOSED}`,
    ...Object.entries(byDay).map(
      ([words, risks]) =>
        `${words} on ${listOf(risks.map(({ crossing }) => call(crossing.ridge)))}`,
    ),
    unplanned.length > 0 && `Weather not known on ${listOf(unplanned.map(call))}`,
  ];
  return { title: titleOf(option, day, units), lines: compact(lines) };
}

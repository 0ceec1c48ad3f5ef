import upperFirst from 'lodash/upperFirst';
import { mergeHazards } from '../../store/forecasts/hazards';
import type { Option, Options, PutOff } from '../../store/plan/options/options';
import type { Leg } from '../../store/plan/route/legs';
import type { Units } from '../../store/settings/settings';
import { listBriefly } from '../ahead/pillWords';
import { callRidge, callSpot, describeWalk } from '../ahead/words';
import { formatDistance, joined, listOf } from '../format';
import { formatClockOn, formatLength, formatShortClock, formatWeekday } from '../formatTime';
import { describeNearness } from './ridgeWords';

export function titleOf({ kind, walk }: Option, planned: Leg, units: Units) {
  if (kind === 'zero') return 'Take a zero';
  const stop = callSpot(walk.to, units);
  const leaving = `Leave ${callSpot(planned.from, units)} at ${formatShortClock(walk.departsAt)}`;
  if (kind === 'time') return leaving;
  return walk.departsAt === planned.departsAt
    ? `Stop at ${stop}`
    : `${leaving}, and stop at ${stop}`;
}

export function describePutOff({ ridge, date, risk }: PutOff, units: Units) {
  const name = upperFirst(callRidge(ridge));
  if (!date || !risk)
    return `${name} moves past the days that are planned: its weather is not known.`;
  const hazards = listBriefly(mergeHazards([...risk.inIt, ...risk.near]), units);
  if (risk.isSnowing && !hazards.includes('snow')) hazards.push('snow');
  const known = hazards.length > 0 ? `${listOf(hazards)} then` : 'no hazard forecast then';
  const unsure =
    hazards.length > 0 ? `${known}, and the rest is not known` : 'its weather then is not known';
  return `${name} moves to ${formatWeekday(date)}: ${risk.isSure ? known : unsure}.`;
}

/** Its miles and times, how near it still comes, and what it puts off. */
export function linesOf(option: Option, date: string, units: Units) {
  const { walk, risks, milesOfRidgeLeft } = option;
  const last = risks.at(-1)?.crossing;
  const isStillOn = last && milesOfRidgeLeft !== undefined;
  return [
    walk.miles > 0 &&
      joined(
        describeWalk(walk, date) + (option.isAfterDark ? ', after\u00A0dark' : ''),
        last && !isStillOn && `off ${callRidge(last.ridge)} by ${formatClockOn(date, last.offAt)}`,
      ),
    isStillOn &&
      `Still on ${callRidge(last.ridge)}, with ${formatDistance(milesOfRidgeLeft)} of it left.`,
    ...risks.map(
      risk =>
        risk.near.length > 0 && `On ${callRidge(risk.crossing.ridge)} ${describeNearness(risk)}.`,
    ),
    ...option.putOff.map(one => describePutOff(one, units)),
  ].filter(line => typeof line === 'string');
}

export function describeWayOff({ ridge, walk }: NonNullable<Options['wayOff']>, isAhead: boolean) {
  const way = `${formatDistance(walk.miles)} ${isAhead ? 'ahead' : 'back'}`;
  return `The nearer end of ${callRidge(ridge)} is ${way}, about ${formatLength(walk.arrivesAt - walk.departsAt)}.`;
}

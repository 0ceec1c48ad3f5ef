import upperFirst from 'lodash/upperFirst';
import { mergeHazards } from '../../store/forecasts/hazards';
import { isUnderway, type Leg } from '../../store/plan/route/legs';
import type { Option, Options, Proviso, PutOff } from '../../store/plan/options/options';
import { ridgeAt } from '../../store/plan/route/spot';
import type { Units } from '../../store/settings/settings';
import { listBriefly } from '../ahead/pillWords';
import { callRidge, callSpot, describeWalk } from '../ahead/words';
import { formatDistance, joined, listOf } from '../format';
import { formatClockOn, formatLength, formatShortClock, formatWeekday } from '../formatTime';
import { describeNearness } from './ridgeWords';

function describeProviso(
  { ridge, after, before }: Proviso,
  { walk }: Option,
  now: number,
  units: Units,
) {
  const name = callRidge(ridge);
  const stopsOnIt = ridgeAt(walk.to) === ridge;
  const done = stopsOnIt ? `at ${callSpot(walk.to, units)}` : `off ${name}`;
  const doneAlready = stopsOnIt ? `already ${done}` : `already past ${name}`;
  return [
    after && after > now && `not on ${name} before ${formatShortClock(after)}`,
    before && (before > now ? `${done} by ${formatShortClock(before)}` : doneAlready),
  ].filter(words => typeof words === 'string');
}

/** In mid-walk nobody knows where the hiker is, so each says for whom it holds. */
export function titleOf(option: Option, planned: Leg, now: number, units: Units) {
  const { kind, walk, provisos } = option;
  const from = callSpot(planned.from, units);
  const stop = callSpot(walk.to, units);
  const isGuessing = isUnderway(planned, now);
  if (kind === 'zero') return isGuessing ? `If you have not left, stay at ${from}` : 'Take a zero';
  const leaving = `Leave ${from} at ${formatShortClock(walk.departsAt)}`;
  if (kind === 'time') return leaving;
  if (walk.departsAt !== planned.departsAt) return `${leaving}, and stop at ${stop}`;

  const isPassed = isGuessing && walk.arrivesAt <= now;
  const ifs = provisos.flatMap(proviso => describeProviso(proviso, option, now, units));
  if (isPassed) return `If you are ${listOf([...ifs, `not past ${stop}`])}, stop there`;
  return ifs.length > 0 ? `If you are ${listOf(ifs)}, stop at ${stop}` : `Stop at ${stop}`;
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

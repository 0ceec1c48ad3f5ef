// Other ways to walk a day, and which of them may be offered.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { HOUR_MS } from '../../trail/calendar';
import { onceEachValue } from '../../trail/remember';
import { hasLeft, type Leg } from '../route/legs';
import { isExposed, isSameSpot, roadOf, type Spot } from '../route/spot';
import {
  endsAfterDark,
  isBesideTrail,
  roadsAhead,
  sitesAhead,
  sunAt,
  type Course,
} from '../route/stops';
import { walkTo, type Walk } from '../route/walk';
import { outcomeOf, type Held } from '../weather/outcome';
import {
  isRidgeHazard,
  isThunderOrIce,
  missOf,
  risksOf,
  type RidgeRisk,
} from '../weather/ridgeRisks';

const STEP_MS = HOUR_MS / 2;
const MORE_GUSTS_MPH = 10;

/** A day as planned, and all that trying it otherwise needs. */
export interface Situation {
  leg: Leg;
  planned: RidgeRisk[];
  course: Course;
  held: Held;
  now: number;
  /** When the walk before it ends. */
  freeAt: number;
}

export type Trial = { walk: Walk; risks: RidgeRisk[] };

const gustsOf = (risks: RidgeRisk[]) =>
  Math.max(
    0,
    ...risks.flatMap(({ inIt }) => inIt.find(({ kind }) => kind === 'gusts')?.figure ?? 0),
  );

/** It adds thunder, ice, snow or strong gusts on a ridge, or 10 mph to such gusts. */
export function isWorse(risks: RidgeRisk[], planned: RidgeRisk[]) {
  const kindsOf = (some: RidgeRisk[]) =>
    some.flatMap(({ inIt, isSnowing }) => [
      ...inIt.filter(one => isRidgeHazard(one) || one.kind === 'snow').map(({ kind }) => kind),
      ...(isSnowing ? ['falling snow'] : []),
    ]);
  const addsKind = kindsOf(risks).some(kind => !kindsOf(planned).includes(kind));
  return addsKind || gustsOf(risks) >= gustsOf(planned) + MORE_GUSTS_MPH;
}

/** By how much the thunder and ice are missed: without limit if their margins are clear. */
const missOfStorms = (risks: RidgeRisk[]) =>
  Math.min(...risks.map(({ crossing, near }) => missOf(crossing, near.filter(isThunderOrIce)).ms));

/** The planned time, and then the other half hours, nearest first. */
function timesToTry({ leg, now, freeAt }: Situation) {
  const { firstLight, dark } = sunAt(leg.from, leg.date);
  const earliest = Math.max(firstLight - HOUR_MS, now, freeAt);
  const latest = isExposed(leg.from) ? leg.departsAt : dark;
  const times = range(Math.ceil(earliest / STEP_MS), Math.floor(latest / STEP_MS) + 1, 1)
    .map(step => step * STEP_MS)
    .filter(time => time !== leg.departsAt);
  return [leg.departsAt, ...sortBy(times, time => Math.abs(time - leg.departsAt))];
}

/** The sites before the planned stop, furthest first, and then the roads. */
function stopsToTry({ leg, course }: Situation) {
  const upToStop = { ...course, end: leg.to };
  const here = hasLeft(leg) ? [leg.from] : [];
  const onTheWay = sitesAhead(leg.from, upToStop).filter(isBesideTrail);
  const sites = [...here.filter(({ siteId }) => siteId), ...onTheWay];
  const roads = [...here.filter(roadOf), ...roadsAhead(leg.from, upToStop)];
  return [...sites.reverse(), ...roads.reverse()].filter(
    stop => !isSameSpot(stop, leg.to) && !isExposed(stop),
  );
}

/** The best time at which to walk to a stop: one that clears the margins, or else that misses the storms. */
function createSearch(situation: Situation) {
  const { leg, planned, held, now } = situation;
  const times = timesToTry(situation);
  const latestArrival = endsAfterDark(leg, leg.date) ? leg.arrivesAt : 0;

  function trialOf(stop: Spot, departsAt: number): Trial | undefined {
    const walk = walkTo({ ...leg, departsAt }, stop);
    if (endsAfterDark(walk, leg.date) && walk.arrivesAt > latestArrival) return undefined;
    const risks = risksOf(walk, leg.date, held.forecasts, now);
    return risks.every(({ isSure }) => isSure) && !isWorse(risks, planned)
      ? { walk, risks }
      : undefined;
  }
  const trialsTo = onceEachValue((stop: Spot) =>
    onceEachValue((departsAt: number) => trialOf(stop, departsAt)),
  );
  function isKnownThroughout({ walk }: Trial) {
    const { gaps, unknown } = outcomeOf(walk, leg.date, held, now).onTheWay;
    return gaps.length + unknown.length === 0;
  }

  function clearing(stop: Spot) {
    for (const time of times) {
      const trial = trialsTo(stop)(time);
      if (trial?.risks.every(({ near }) => near.length === 0) && isKnownThroughout(trial))
        return trial;
    }
  }
  function missingStorms(stop: Spot) {
    // With no margin, a time that has already gone by is no use to a hiker who has not left.
    const usable = times.filter(time => time >= now);
    const better = usable
      .flatMap(time => trialsTo(stop)(time) ?? [])
      .filter(({ risks }) => missOfStorms(risks) > missOfStorms(planned));
    return sortBy(better, ({ risks }) => -missOfStorms(risks)).find(isKnownThroughout);
  }
  return [clearing, missingStorms];
}

/** Another time for the planned stop, and a shorter day, unless that needs the same time. */
export function bestTrials(situation: Situation): { time?: Trial; shorter?: Trial } {
  const stops = stopsToTry(situation);
  for (const bestFor of createSearch(situation)) {
    const time = bestFor(situation.leg.to);
    let shorter: Trial | undefined;
    for (const stop of stops) shorter ??= bestFor(stop);
    if (time && time.walk.departsAt === shorter?.walk.departsAt) return { time };
    if (time || shorter) return { time, shorter };
  }
  return {};
}

/** From a spot on a ridge, the quicker way off it. */
export function wayOffRidge({ leg, planned }: Situation) {
  const ridge = isExposed(leg.from) && planned[0]?.crossing.ridge;
  if (!ridge) return undefined;
  const ways = [ridge.fromMile, ridge.toMile].map(mile => walkTo(leg, { mile }));
  const walk = minBy(ways, 'arrivesAt');
  return walk && { ridge, walk };
}

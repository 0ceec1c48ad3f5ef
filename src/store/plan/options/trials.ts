// Other ways to walk a day that clear every ridge's margins.
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { addDays, HOUR_MS } from '../../trail/calendar';
import { legOn, type Leg, type Timeline } from '../route/legs';
import { isHutOnRidge, isSameSpot, mayBeClosed, ridgeAt, spurOf, type Spot } from '../route/spot';
import { endsAfterDark, roadsAhead, sitesAhead, sunAt } from '../route/stops';
import { walkTo, type Walk } from '../route/walk';
import { weatherOfWalk, type Held } from '../weather/camp';
import { risksOf, type RidgeRisk } from '../weather/ridgeRisks';

const STEP_MS = HOUR_MS / 2;

/** A day as planned, and all that trying it otherwise needs. */
export interface Situation {
  leg: Leg;
  planned: RidgeRisk[];
  timeline: Timeline;
  held: Held;
  now: number;
}

/** The planned time, or now if that has gone, and then the half hours, nearest first. */
function timesToTry({ leg, timeline, now }: Situation) {
  const { firstLight, dark } = sunAt(leg.from, leg.date);
  const freeAt = legOn(timeline, addDays(leg.date, -1))?.arrivesAt ?? 0;
  const earliest = Math.max(firstLight - HOUR_MS, now, freeAt);
  const halfHours = range(Math.ceil(earliest / STEP_MS) * STEP_MS, dark, STEP_MS);
  const others = earliest === now ? [now, ...halfHours] : halfHours;
  const nearestFirst = sortBy(others, time => Math.abs(time - leg.departsAt));
  return uniq([Math.max(leg.departsAt, now), ...nearestFirst]);
}

/** The sites before the planned stop, furthest first, and then the roads. */
function stopsToTry({ leg, timeline }: Situation) {
  const upToStop = { ...timeline, end: leg.to };
  const isSheltered = (stop: Spot) =>
    !ridgeAt(stop) || (isHutOnRidge(stop) ? !mayBeClosed(stop, leg.date) : spurOf(stop) > 0);
  return [sitesAhead, roadsAhead]
    .flatMap(ahead => ahead(leg.from, upToStop).reverse())
    .filter(stop => !isSameSpot(stop, leg.to) && isSheltered(stop));
}

/** It ends by dark, clears every margin, adds no snow on a ridge and rests on no missing hour. */
function qualifies(walk: Walk, { leg, planned, held, now }: Situation) {
  if (endsAfterDark(walk, leg.date)) return false;
  const hadSnow = ({ crossing }: RidgeRisk) =>
    planned.some(one => one.isSnowing && one.crossing.ridge === crossing.ridge);
  const isClear = (risk: RidgeRisk) =>
    risk.near.length === 0 && risk.isKnown && (!risk.isSnowing || hadSnow(risk));
  if (!risksOf(walk, held.forecasts, now).every(isClear)) return false;
  const { gaps, unknown } = weatherOfWalk(walk, held.forecasts, now);
  return gaps.length + unknown.length === 0;
}

/** Another time for the planned stop, and a shorter day, unless that needs the same time. */
export function bestWalks(situation: Situation): { time?: Walk; shorter?: Walk } {
  const { leg } = situation;
  const times = timesToTry(situation);
  function bestTo(stop: Spot) {
    // Only the times differ, so the terrain is read once.
    const walk = walkTo(leg, stop);
    const walks = times.map(departsAt => ({
      ...walk,
      departsAt,
      arrivesAt: walk.arrivesAt + departsAt - leg.departsAt,
    }));
    return walks.find(one => qualifies(one, situation));
  }
  const time = bestTo(leg.to);
  let shorter: Walk | undefined;
  for (const stop of stopsToTry(situation)) shorter ??= bestTo(stop);
  return time && time.departsAt === shorter?.departsAt ? { time } : { time, shorter };
}

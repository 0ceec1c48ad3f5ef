import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { sunOn } from '../../forecasts/sun';
import { ROADS } from '../../trail/crossings';
import { milesAhead, milesBetween, signOf } from '../../trail/miles';
import { SITES } from '../../trail/places';
import type { Direction } from '../../trail/range';
import { ridgesBetween } from '../../trail/ridges';
import { placeNearestMile } from '../../trail/search';
import {
  isOnKatahdin,
  KATAHDIN_FOOT_MI,
  roundMile,
  trailMileOf,
  WAY_END_MI,
} from '../../trail/way';
import { isOutOfTheWay, isSiteOrRoad, roadOf, siteAt, spotAtMile, spotOf, type Spot } from './spot';
import { walkTo, type Setout, type Walk } from './walk';

export const LONGEST_DAY_MI = 60;
const LEAST_WALK_MI = 1;
const ALWAYS_NEAR_ENOUGH_MI = 3;
const CLEAR_OF_RIDGE_MI = 0.1;

const BEFORE_KATAHDIN = spotAtMile(KATAHDIN_FOOT_MI);
const BEYOND_KATAHDIN = { ...BEFORE_KATAHDIN, mile: WAY_END_MI };

export const SITE_SPOTS = [...SITES.map(spotOf), BEYOND_KATAHDIN];

/** The foot of Katahdin for a hiker who has yet to climb it, and for one who has. */
export const footOf = (direction: Direction, hasClimbed: boolean) =>
  (direction === 'NOBO') === hasClimbed ? BEYOND_KATAHDIN : BEFORE_KATAHDIN;

/** Which way the hike goes, and where it ends. */
export type Course = { direction: Direction; end: Spot };

/** The finish if it lies ahead, or else the trail's end. Nobody finishes on Katahdin itself. */
export function finishAhead(finish: Spot | null, from: Spot, direction: Direction): Spot {
  const trailEnd = direction === 'NOBO' ? BEYOND_KATAHDIN : { mile: 0 };
  if (!finish || milesAhead(from.mile, finish.mile, direction) < 0) return trailEnd;
  return isOnKatahdin(finish.mile) ? footOf(direction, true) : finish;
}

/** Gives those of these spots that a day from somewhere could reach, nearest first. */
function reachableOf(spots: Spot[]) {
  const miles = spots.map(({ mile }) => mile);
  return (from: Spot, { direction, end }: Course) => {
    const last = roundMile(clamp(end.mile, from.mile - LONGEST_DAY_MI, from.mile + LONGEST_DAY_MI));
    return direction === 'NOBO'
      ? spots.slice(sortedLastIndex(miles, from.mile), sortedLastIndex(miles, last))
      : spots.slice(sortedIndex(miles, last), sortedIndex(miles, from.mile)).reverse();
  };
}

export const sitesAhead = reachableOf(SITE_SPOTS);
export const roadsAhead = reachableOf(ROADS.map(({ mile }) => ({ mile })));

export const sunAt = ({ mile }: Spot, date: string) =>
  sunOn(placeNearestMile(trailMileOf(mile)), date);

export const endsAfterDark = ({ to, miles, arrivesAt }: Walk, date: string) =>
  miles > 0 && arrivesAt > sunAt(to, date).dark;

function isBesideTrail(spot: Spot) {
  const site = siteAt(spot);
  return !site || !isOutOfTheWay(site);
}

/** With none, the night is spent where the hiker is, or from between sites, at the next one. */
export function lastSiteByDark(walk: Walk, date: string, course: Course): Spot {
  const { from, to } = walk;
  const sites = sitesAhead(from, { ...course, end: to }).filter(isBesideTrail);
  const reached = sites.filter(site => !endsAfterDark(walkTo(walk, site), date));
  return reached.at(-1) ?? (isSiteOrRoad(from) ? from : (sites[0] ?? to));
}

/** A night at no site: at the aim, or at the nearer end of the ridge or the mountain that it is on. */
function campAt(aimMile: number, from: Spot, { direction, end }: Course): Spot {
  const [ridge] = ridgesBetween(aimMile, aimMile);
  const offRidge = ridge && [ridge.fromMile - CLEAR_OF_RIDGE_MI, ridge.toMile + CLEAR_OF_RIDGE_MI];
  const spots = isOnKatahdin(aimMile)
    ? [BEFORE_KATAHDIN, BEYOND_KATAHDIN]
    : (offRidge ?? [aimMile]).map(mile => ({ mile: roundMile(mile) }));
  const ahead = spots.filter(({ mile }) => milesAhead(from.mile, mile, direction) > 0);
  const camp = minBy(ahead, ({ mile }) => milesBetween(mile, aimMile)) ?? from;
  return milesAhead(camp.mile, end.mile, direction) > 0 ? camp : end;
}

/** A day aims at `share` of the usual miles. */
export type Aim = { date: string; pace: number; share: number; mustGoOn: boolean };

/** Where a day ends when the hiker has not chosen. */
export function usualStop(setout: Setout, aim: Aim, course: Course): Spot {
  const { from } = setout;
  const { date, pace, share, mustGoOn } = aim;
  const { direction, end } = course;
  if (from.mile === end.mile || (pace * share < LEAST_WALK_MI && !mustGoOn)) return from;

  const aimMiles = Math.min(pace * share, milesAhead(from.mile, end.mile, direction));
  // In whole thousandths of a mile, so that a tie is one: the first, the shorter day, wins it.
  const miss = ({ mile }: Spot) =>
    Math.round(Math.abs(milesAhead(from.mile, mile, direction) - aimMiles) * 1000);
  const isNear = (spot: Spot) => miss(spot) <= Math.max(pace / 2, ALWAYS_NEAR_ENOUGH_MI) * 1000;
  const nearestFirst = (spots: Spot[]) => sortBy(spots.filter(isNear), miss);
  const isByDark = (spot: Spot) => !endsAfterDark(walkTo(setout, spot), date);

  const mayStay = from.siteId !== undefined && share < 1;
  const ahead = sitesAhead(from, course).filter(isBesideTrail);
  const sites = nearestFirst([...(mayStay ? [from] : []), ...ahead, end]);
  const towns = () => nearestFirst(roadsAhead(from, course).filter(road => roadOf(road)?.town));
  const stop = sites.find(isByDark) ?? towns().find(isByDark) ?? sites[0];
  if (stop) return stop.mile === end.mile ? end : stop;
  return campAt(roundMile(from.mile + signOf(direction) * aimMiles), from, course);
}

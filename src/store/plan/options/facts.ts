// What is true of today's ridges wherever the hiker is. It stands in place of options.
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { inWalkingOrder, milesAhead } from '../../trail/miles';
import type { Direction } from '../../trail/range';
import type { Ridge } from '../../trail/ridges';
import { ridgeOf } from '../route/crossings';
import type { Leg } from '../route/legs';
import { isSiteOrRoad, ridgeAt, type Spot } from '../route/spot';
import { SITE_SPOTS } from '../route/stops';
import { walkTo, type Walk } from '../route/walk';
import type { PlanDay } from '../weather/days';

/** So many on each side, since the nearest by its mile can lie down a long spur. */
const SITES_COMPARED = 3;

/** A site's miles before a ridge's near end, along it from there, or beyond its far end. */
export type SiteByRidge = { site: Spot; side: 'before' | 'along' | 'beyond'; miles: number };

/** From where the hiker has just said that they are, to a site or to an end of the ridge. */
export type WayOut = { walk: Walk; isAhead: boolean };

export interface RidgeFacts {
  /** On the way, for each ridge concerned. */
  sitesByRidge: Map<Ridge, SiteByRidge[]>;
  /** Just after "I'm here" between sites, quickest first. */
  ways: WayOut[];
}

function sitesBy({ fromMile, toMile }: Ridge, direction: Direction): SiteByRidge[] {
  const [near, far] = direction === 'NOBO' ? [fromMile, toMile] : [toMile, fromMile];
  const sites = inWalkingOrder(direction, SITE_SPOTS).map((site): SiteByRidge => {
    const along = milesAhead(near, site.mile, direction);
    const beyond = milesAhead(far, site.mile, direction);
    if (along <= 0) return { site, side: 'before', miles: Math.abs(along) };
    return beyond < 0
      ? { site, side: 'along', miles: along }
      : { site, side: 'beyond', miles: beyond };
  });
  const on = (side: SiteByRidge['side']) => sites.filter(one => one.side === side);
  return [...on('before').slice(-1), ...on('along'), ...on('beyond').slice(0, 1)];
}

function waysFrom(leg: Leg, direction: Direction): WayOut[] {
  const isAhead = ({ mile }: Spot) => milesAhead(leg.from.mile, mile, direction) >= 0;
  const [ahead, back] = partition(inWalkingOrder(direction, SITE_SPOTS), isAhead);
  const quickest = [back.slice(-SITES_COMPARED), ahead.slice(0, SITES_COMPARED)]
    .map(sites => sites.map(site => walkTo(leg, site)))
    .flatMap(walks => minBy(walks, 'arrivesAt') ?? []);
  const ridge = ridgeAt(leg.from);
  const ends = ridge ? [ridge.fromMile, ridge.toMile].map(mile => walkTo(leg, { mile })) : [];
  return sortBy([...quickest, ...ends], 'arrivesAt').map(walk => ({
    walk,
    isAhead: isAhead(walk.to),
  }));
}

export function ridgeFactsOf({ leg, open, ridges }: PlanDay, direction: Direction): RidgeFacts {
  const onTheWay = open?.isOnTheWay ? ridges.map(ridgeOf) : [];
  const isBetweenSites = open && !open.isOnTheWay && !isSiteOrRoad(leg.from);
  return {
    sitesByRidge: new Map(onTheWay.map(ridge => [ridge, sitesBy(ridge, direction)])),
    ways: isBetweenSites ? waysFrom(leg, direction) : [],
  };
}

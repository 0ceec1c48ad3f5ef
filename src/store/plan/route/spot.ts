import minBy from 'lodash/minBy';
import * as v from 'valibot';
import { fordsBetween, roadAt, ROADS } from '../../trail/crossings';
import { milesBetween } from '../../trail/miles';
import { entranceOf, type Named } from '../../trail/named';
import { findPlace, isSite, SITES, type Place, type Position } from '../../trail/places';
import { sitesNear, type OnTrail } from '../../trail/position';
import type { Direction } from '../../trail/range';
import { ridgesBetween, type Ridge } from '../../trail/ridges';
import { isOnKatahdin, WAY_END_MI } from '../../trail/way';

/** A mile or a fix this near to a site or a stop is at it. */
export const SNAP_MI = 0.3;
const LONG_SPUR_MI = 0.9;
const HUT_SEASON = { first: '06-01', last: '09-15' };
/** A fix that is further than this from the trail, and from every site, names no mile. */
const ON_TRAIL_MI = 0.5;

/** Where a hiker can be: a way mile, and the site there if they are at one. */
export const SpotSchema = v.object({
  mile: v.pipe(v.number(), v.minValue(0), v.maxValue(WAY_END_MI)),
  siteId: v.optional(v.string()),
});

export type Spot = v.InferOutput<typeof SpotSchema>;

export const siteAt = ({ siteId }: Spot) => (siteId ? findPlace(siteId) : undefined);

export const roadOf = ({ mile, siteId }: Spot) => (siteId ? undefined : roadAt(mile));

export const spurOf = (spot: Spot) => siteAt(spot)?.spurMi ?? 0;

/** Only its mile and site, without the time of a start or a sighting. */
export const bareSpot = ({ mile, siteId }: Spot): Spot => (siteId ? { mile, siteId } : { mile });

export const ridgeAt = ({ mile }: Spot): Ridge | undefined => ridgesBetween(mile, mile)[0];

/** The White Mountains' huts have crews and stone walls. Elsewhere "Hut" is a word for a shelter. */
export function isHutOnRidge(spot: Spot) {
  const site = siteAt(spot);
  return site?.state === 'NH' && site.name.endsWith(' Hut') && !!ridgeAt(spot);
}

export function mayBeClosed(spot: Spot, date: string) {
  const day = date.slice('YYYY-'.length);
  return isHutOnRidge(spot) && (day < HUT_SEASON.first || day > HUT_SEASON.last);
}

/** On a ridge or on Katahdin, and at no site. Nobody stays there. */
export const isInTheOpen = (spot: Spot) =>
  !spot.siteId && (!!ridgeAt(spot) || isOnKatahdin(spot.mile));

export const isSiteOrRoad = (spot: Spot) => !!spot.siteId || !!roadOf(spot);

/** No ford or ridge lies between two miles, so that one may stand for the other. */
export const isClearBetween = (a: number, b: number) =>
  a === b || fordsBetween(a, b).length + ridgesBetween(a, b).length === 0;

export const isSameSpot = (a: Spot, b: Spot) => a.mile === b.mile && a.siteId === b.siteId;

/** Nobody is at such a site, or sleeps there, unless they say so. */
export const isOutOfTheWay = ({ spurMi = 0 }: Place) => spurMi >= LONG_SPUR_MI;

export function spotAtMile(mile: number, withinMi = SNAP_MI): Spot {
  const near = SITES.filter(
    site =>
      milesBetween(site.mile, mile) <= withinMi &&
      !isOutOfTheWay(site) &&
      isClearBetween(site.mile, mile),
  );
  const site = minBy(near, one => milesBetween(one.mile, mile));
  return site ? { mile: site.mile, siteId: site.id } : { mile };
}

export const spotOf = (place: Place): Spot =>
  isSite(place) ? { mile: place.mile, siteId: place.id } : spotAtMile(place.mile);

/** A road is itself, even with a site close by. */
export function spotOfNamed(named: Named, direction: Direction): Spot {
  if (named.place) return spotOf(named.place);
  const mile = entranceOf(named, direction);
  return named.kind === 'road' ? { mile } : spotAtMile(mile);
}

/** A site at the end of a spur is far from its mile, so the position itself is tried first. */
export function spotAtFix(fix: Position & OnTrail): Spot | undefined {
  const [nearest] = sitesNear(fix);
  const isOffTrail = fix.offTrailMi > ON_TRAIL_MI && !fix.spurId;
  if (nearest && nearest.distanceMi <= (isOffTrail ? ON_TRAIL_MI : SNAP_MI)) {
    if (isOffTrail || isClearBetween(nearest.place.mile, fix.mile)) return spotOf(nearest.place);
  }
  if (isOffTrail) return undefined;
  const spot = spotAtMile(fix.mile);
  const road = ROADS.find(
    ({ mile }) => milesBetween(mile, fix.mile) <= SNAP_MI && isClearBetween(mile, fix.mile),
  );
  return road && !spot.siteId ? { mile: road.mile } : spot;
}

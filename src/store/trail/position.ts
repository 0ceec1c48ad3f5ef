import minBy from 'lodash/minBy';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { ROADS } from './crossings';
import landmarks from './landmarks.json';
import { PLACES, SITES, toTenths, type Place, type Position } from './places';
import line from './trailLine.json';

/** Nearer than this to a site is at it. */
const AT_SITE_MI = 0.03;
/** How far a side trail may stray from the straight line to its site. */
const SPUR_WIDTH_MI = 0.3;
const NEARBY_RESULTS = 10;
const ROAD_RESULTS = 4;
const ROADS_WITHIN_MI = 60;
const EARTH_RADIUS_MI = 3958.8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

function straightLineMiles(from: Position, to: Position) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const h = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function sitesNear(here: Position) {
  const measured = SITES.map(place => ({ place, distanceMi: straightLineMiles(here, place) }));
  return sortBy(measured, 'distanceMi').slice(0, NEARBY_RESULTS);
}

type Point = Position & { mile: number };

export const LINE_STEP_MI = line.stepMi;

export const linePoints = once((): Point[] => [
  ...landmarks.flatMap(({ mile, lat, lon }) =>
    lat && lon && mile === 0 ? { mile, lat, lon } : [],
  ),
  ...line.points.map(([lat = 0, lon = 0], at) => ({
    lat,
    lon,
    mile: line.firstMile + at * line.stepMi,
  })),
  ...PLACES.slice(-1),
]);

function pointAt(mile: number): Point | undefined {
  const next = Math.max(sortedIndexBy<{ mile: number }>(linePoints(), { mile }, 'mile'), 1);
  const [a, b] = linePoints().slice(next - 1, next + 1);
  if (!a || !b) return a;
  const along = (mile - a.mile) / (b.mile - a.mile);
  return { mile, lat: a.lat + along * (b.lat - a.lat), lon: a.lon + along * (b.lon - a.lon) };
}

/** In a straight line, nearest first. */
export function roadsNear(here: Position & OnTrail) {
  const measured = ROADS.filter(({ mile }) => Math.abs(mile - here.mile) <= ROADS_WITHIN_MI).map(
    road => ({ road, distanceMi: straightLineMiles(here, pointAt(road.mile) ?? here) }),
  );
  return sortBy(measured, 'distanceMi').slice(0, ROAD_RESULTS);
}

/** Flat geometry is exact enough over half a mile. */
function nearestBetween(a: Point, b: Point, here: Position) {
  const lonScale = Math.cos(radians(here.lat));
  const dx = (b.lon - a.lon) * lonScale;
  const dy = b.lat - a.lat;
  const px = (here.lon - a.lon) * lonScale;
  const py = here.lat - a.lat;
  const along = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
  return {
    lat: a.lat + along * dy,
    lon: a.lon + along * (b.lon - a.lon),
    mile: a.mile + along * (b.mile - a.mile),
    along,
    gap: (px - along * dx) ** 2 + (py - along * dy) ** 2,
  };
}

/** `spurId` is the site on whose side trail it lies. `offTrailMi` is then walked, and otherwise straight. */
export type OnTrail = { mile: number; offTrailMi: number; spurId?: string };

/** A side trail is taken to run straight from its junction. */
function nearestOnSpur(site: Place, here: Position) {
  const junction = pointAt(site.mile) ?? site;
  const point = nearestBetween(junction, site, here);
  const onTrail = {
    mile: site.mile,
    offTrailMi: (site.spurMi ?? 0) * point.along,
    spurId: site.id,
  };
  return { onTrail, gapMi: straightLineMiles(here, point) };
}

/** The trail mile to which a position leads, and how far off the trail it is. */
export function projectOntoTrail(here: Position): OnTrail {
  const sites = sitesNear(here);
  const [first] = sites;
  if (first && first.distanceMi <= AT_SITE_MI && !first.place.spurMi) {
    return { mile: first.place.mile, offTrailMi: 0 };
  }
  const nearest = linePoints()
    .map((point, at, all) => nearestBetween(point, all[at + 1] ?? point, here))
    .reduce((best, next) => (next.gap < best.gap ? next : best));
  const offTrailMi = straightLineMiles(here, nearest);
  const spurs = sites
    .filter(({ place }) => place.spurMi)
    .map(({ place }) => nearestOnSpur(place, here));
  const spur = minBy(spurs, 'gapMi');
  return spur && spur.gapMi < Math.min(offTrailMi, SPUR_WIDTH_MI)
    ? spur.onTrail
    : { mile: toTenths(nearest.mile) / 10, offTrailMi };
}

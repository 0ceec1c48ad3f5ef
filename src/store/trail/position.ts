import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { PLACES, SITES, toTenths, type Position } from './places';
import line from './trailLine.json';

/** Nearer than this to a site is at it, though the site may lie off the trail. */
export const AT_SITE_MI = 0.1;
const NEARBY_RESULTS = 10;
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
  ...PLACES.slice(0, 1),
  ...line.points.map(([lat = 0, lon = 0], at) => ({
    lat,
    lon,
    mile: line.firstMile + at * line.stepMi,
  })),
  ...PLACES.slice(-1),
]);

/** Flat geometry is exact enough over half a mile. */
function nearestBetween(a: Point, b: Point, here: Position, lonScale: number) {
  const dx = (b.lon - a.lon) * lonScale;
  const dy = b.lat - a.lat;
  const px = (here.lon - a.lon) * lonScale;
  const py = here.lat - a.lat;
  const along = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
  return {
    lat: a.lat + along * dy,
    lon: a.lon + along * (b.lon - a.lon),
    mile: a.mile + along * (b.mile - a.mile),
    gap: (px - along * dx) ** 2 + (py - along * dy) ** 2,
  };
}

/** The nearest trail mile, and how far away that is in a straight line. */
export function projectOntoTrail(here: Position) {
  const [site] = sitesNear(here);
  if (site && site.distanceMi <= AT_SITE_MI) return { mile: site.place.mile, offTrailMi: 0 };

  const lonScale = Math.cos(radians(here.lat));
  const nearest = linePoints()
    .map((point, at, all) => nearestBetween(point, all[at + 1] ?? point, here, lonScale))
    .reduce((best, next) => (next.gap < best.gap ? next : best));
  return { mile: toTenths(nearest.mile) / 10, offTrailMi: straightLineMiles(here, nearest) };
}

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { joinSpans } from '../trail/spans';
import { PLACES, TRAIL_LENGTH_MI, type Position } from '../trail/places';
import { LINE_STEP_MI, linePoints } from '../trail/position';
import type { Footprint } from './alert';

const MARGIN_MI = 3;

/** Longitude first. */
export type Corner = [number, number];
/** Its outline, and then any holes. */
export type Polygon = Corner[][];

function isNearTo(rings: Polygon) {
  const corners = rings.flat();
  const lons = corners.map(([lon]) => lon);
  const lats = corners.map(([, lat]) => lat);
  const least = (values: number[]) => values.reduce((a, b) => Math.min(a, b));
  const most = (values: number[]) => values.reduce((a, b) => Math.max(a, b));
  const ruler = new CheapRuler((least(lats) + most(lats)) / 2, 'miles');
  const box = ruler.bufferBBox([least(lons), least(lats), most(lons), most(lats)], MARGIN_MI);
  const closed = rings.map(ring => [...ring, ...ring.slice(0, 1)]);
  return ({ lon, lat }: Position) => {
    const point: Corner = [lon, lat];
    return (
      ruler.insideBBox(point, box) &&
      (booleanPointInPolygon(point, { type: 'Polygon', coordinates: closed }) ||
        closed.some(
          ring => ruler.distance(point, ruler.pointOnLine(ring, point).point) <= MARGIN_MI,
        ))
    );
  };
}

/** The places and the trail miles that lie inside these polygons or within 3 miles of one. */
export function footprintOfPolygons(polygons: Polygon[]): Footprint {
  const tests = polygons.map(isNearTo);
  const isNear = (position: Position) => tests.some(test => test(position));
  const miles = linePoints()
    .filter(isNear)
    .map(({ mile }) => ({
      from: Math.max(mile - LINE_STEP_MI / 2, 0),
      to: Math.min(mile + LINE_STEP_MI / 2, TRAIL_LENGTH_MI),
    }));
  return { placeIds: PLACES.filter(isNear).map(({ id }) => id), miles: joinSpans(miles) };
}

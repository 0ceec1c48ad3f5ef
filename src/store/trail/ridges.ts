import { placeWithId, TRAIL_LENGTH_MI } from './places';
import table from './ridgeMiles.json';
import { acrossSummit, roundMile } from './way';

/** An open or high part of the trail, in way miles. */
export interface Ridge {
  name: string;
  fromMile: number;
  toMile: number;
  highPointIds: string[];
}

/** Katahdin's is crossed on the way up and again on the way down. */
export const RIDGES: Ridge[] = table.map(ridge =>
  ridge.toMile === TRAIL_LENGTH_MI
    ? { ...ridge, toMile: roundMile(acrossSummit(ridge.fromMile)) }
    : ridge,
);

/** South first. The two miles may be in either order, or the same. */
export const ridgesBetween = (a: number, b: number) =>
  RIDGES.filter(({ fromMile, toMile }) => fromMile < Math.max(a, b) && toMile > Math.min(a, b));

export const highPointNear = ({ highPointIds }: Ridge, mile: number) =>
  highPointIds
    .map(placeWithId)
    .reduce((best, one) => (Math.abs(one.mile - mile) < Math.abs(best.mile - mile) ? one : best));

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
export function ridgesBetween(a: number, b: number) {
  const south = Math.min(a, b);
  const north = Math.max(a, b);
  return RIDGES.filter(ridge => ridge.fromMile < north && ridge.toMile > south);
}

export const highPointNear = ({ highPointIds }: Ridge, mile: number) =>
  highPointIds
    .map(placeWithId)
    .reduce((best, one) => (Math.abs(one.mile - mile) < Math.abs(best.mile - mile) ? one : best));

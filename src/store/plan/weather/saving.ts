import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import { milesBetween, signOf } from '../../trail/miles';
import { placeWithId, TRAIL_LENGTH_MI } from '../../trail/places';
import { rangeAhead, type Direction, type Range } from '../../trail/range';
import { ridgesBetween } from '../../trail/ridges';
import { placeNearestMile } from '../../trail/search';
import { KATAHDIN_FOOT_MI, roundMile } from '../../trail/way';
import { nearestPlaces } from './nearestPlaces';

/** Every place that stands for some point between two trail miles, or for a ridge there. */
export const idsServing = (south: number, north: number) => [
  ...nearestPlaces(south, north, () => true).places.map(({ id }) => id),
  ...ridgesBetween(south, north).flatMap(ridge => ridge.highPointIds),
];

/** The 100 miles ahead with every place that a day on them can use, and then the miles behind. */
export function rangeToSave(wayMile: number, milesBack: number, direction: Direction): Range {
  // From anywhere on Katahdin, a northbound plan ends back at its foot.
  const mile = Math.min(wayMile, direction === 'SOBO' ? TRAIL_LENGTH_MI : KATAHDIN_FOOT_MI);
  const ahead = rangeAhead(placeNearestMile(mile), direction, mile);
  const back = clamp(roundMile(mile - signOf(direction) * milesBack), 0, TRAIL_LENGTH_MI);
  const fromMile = Math.min(ahead.fromMile, back);
  const toMile = Math.max(ahead.toMile, back);
  const nearestFirst = (ids: string[]) =>
    sortBy(ids, id => milesBetween(placeWithId(id).mile, mile));
  const ids = uniq([
    ...nearestFirst([...ahead.aheadIds, ...idsServing(ahead.fromMile, ahead.toMile)]),
    ...nearestFirst(idsServing(fromMile, toMile)),
  ]);
  return { ...ahead, fromMile, toMile, aheadIds: without(ids, ahead.openedId) };
}

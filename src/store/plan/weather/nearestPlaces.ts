import sortedIndex from 'lodash/sortedIndex';
import { PLACE_MILES, PLACES, type Place } from '../../trail/places';

/** So that a sum of decimals cannot undo a tie. */
const HAIR_MI = 1e-6;
const FURTHEST_BORROWED_MI = 10 + HAIR_MI;

/**
 * Each saved place that is the nearest, within 10 miles, to some point between two trail miles;
 * and whether every such point has one.
 */
export function nearestPlaces(south: number, north: number, isSaved: (place: Place) => boolean) {
  const first = sortedIndex(PLACE_MILES, south - FURTHEST_BORROWED_MI);
  const beyond = sortedIndex(PLACE_MILES, north + FURTHEST_BORROWED_MI);
  const saved = PLACES.slice(first, beyond).filter(isSaved);
  const southGap = Math.min(...saved.map(({ mile }) => Math.abs(mile - south)));
  const northGap = Math.min(...saved.map(({ mile }) => Math.abs(mile - north)));
  const places = saved.filter(
    ({ mile }) => south - mile <= southGap + HAIR_MI && mile - north <= northGap + HAIR_MI,
  );
  const halfGaps = places.map(({ mile }, at) => ((places[at + 1]?.mile ?? mile) - mile) / 2);
  return { places, isCovered: Math.max(southGap, northGap, ...halfGaps) <= FURTHEST_BORROWED_MI };
}

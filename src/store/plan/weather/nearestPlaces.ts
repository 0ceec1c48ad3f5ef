import sortedIndex from 'lodash/sortedIndex';
import { PLACE_MILES, PLACES, type Place } from '../../trail/places';

const FURTHEST_BORROWED_MI = 10;
/** So that a sum of decimals cannot undo a tie. */
const HAIR_MI = 1e-6;

/**
 * Each saved place that is the nearest, within 10 miles, to some point between two trail miles;
 * and whether every such point has one.
 */
export function nearestPlaces(south: number, north: number, isSaved: (place: Place) => boolean) {
  const first = sortedIndex(PLACE_MILES, south - HAIR_MI);
  const beyond = sortedIndex(PLACE_MILES, north + HAIR_MI);
  /** The first saved one going out from an end, with any that shares its mile. */
  function outward(from: number, step: number, endMile: number) {
    const found: Place[] = [];
    for (let at = from; ; at += step) {
      const place = PLACES[at];
      if (!place || Math.abs(place.mile - endMile) > FURTHEST_BORROWED_MI + HAIR_MI) return found;
      if (found[0] && found[0].mile !== place.mile) return found;
      if (isSaved(place)) found.push(place);
    }
  }
  const inside = PLACES.slice(first, beyond).filter(isSaved);
  const saved = [...outward(first - 1, -1, south), ...inside, ...outward(beyond, 1, north)];

  const gapTo = (mile: number) => Math.min(...saved.map(place => Math.abs(place.mile - mile)));
  const isNearestTo = (mile: number, place: Place) =>
    Math.abs(place.mile - mile) <= gapTo(mile) + HAIR_MI;
  const places = saved.filter(
    place => inside.includes(place) || isNearestTo(place.mile < south ? south : north, place),
  );
  const midpoints = saved
    .map((place, at) => (place.mile + (saved[at + 1] ?? place).mile) / 2)
    .filter(mile => mile > south && mile < north);
  const isCovered = [south, north, ...midpoints].every(
    mile => gapTo(mile) <= FURTHEST_BORROWED_MI + HAIR_MI,
  );
  return { places, isCovered };
}

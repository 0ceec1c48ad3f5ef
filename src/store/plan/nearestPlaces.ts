import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { PLACES, type Place } from '../trail/places';

const FURTHEST_BORROWED_MI = 10;
/** So that a sum of decimals cannot undo a tie. */
const HAIR_MI = 1e-6;

const placesWithin = (south: number, north: number) =>
  PLACES.slice(
    sortedIndexBy<{ mile: number }>(PLACES, { mile: south - HAIR_MI }, 'mile'),
    sortedLastIndexBy<{ mile: number }>(PLACES, { mile: north + HAIR_MI }, 'mile'),
  );

/**
 * Each saved place that is the nearest, within 10 miles, to some point between two trail miles;
 * and whether every such point has one.
 */
export function nearestPlaces(south: number, north: number, isSaved: (place: Place) => boolean) {
  const inside = placesWithin(south, north).filter(isSaved);
  const before = placesWithin(south - FURTHEST_BORROWED_MI, south - 2 * HAIR_MI).reverse();
  const after = placesWithin(north + 2 * HAIR_MI, north + FURTHEST_BORROWED_MI);
  /** The first that is saved, with any that shares its mile. */
  function firstOf(places: Place[]) {
    const first = places.find(isSaved);
    return places.filter(place => place.mile === first?.mile && isSaved(place));
  }
  const saved = [...firstOf(before), ...inside, ...firstOf(after)];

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

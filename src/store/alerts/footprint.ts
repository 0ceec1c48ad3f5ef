import { PLACES } from '../trail/places';
import { onceEach, onceEachValue } from '../trail/remember';
import { joinSpans, type Span } from '../trail/spans';
import type { Alert, Footprint } from './alert';
import { isInArea } from './areas';

/** Its places, and the trail as far as the next place on each side. */
const footprintOfCode = onceEachValue((code: string): Footprint => {
  const named = PLACES.flatMap((place, at) => (isInArea(place.id, code) ? { place, at } : []));
  const miles = named.map(({ place, at }) => ({
    from: PLACES[at - 1]?.mile ?? 0,
    to: (PLACES[at + 1] ?? place).mile,
  }));
  return { placeIds: named.map(({ place }) => place.id), miles: joinSpans(miles) };
});

const sharedMiles = (some: Span[], others: Span[]) =>
  some
    .flatMap(a => others.map(b => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) })))
    .filter(({ from, to }) => from < to);

export const shared = (a: Footprint, b: Footprint): Footprint => ({
  placeIds: a.placeIds.filter(id => b.placeIds.includes(id)),
  miles: sharedMiles(a.miles, b.miles),
});

export const isEmpty = ({ placeIds, miles }: Footprint) => placeIds.length + miles.length === 0;

export const footprintOf = onceEach(({ codes, polygon }: Alert): Footprint => {
  const parts = codes.map(footprintOfCode);
  const named = {
    placeIds: [...new Set(parts.flatMap(({ placeIds }) => placeIds))],
    miles: joinSpans(parts.flatMap(({ miles }) => miles)),
  };
  return polygon ? shared(named, polygon) : named;
});

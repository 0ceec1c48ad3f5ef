import { PLACES, TRAIL_LENGTH_MI, toTenths, type Place } from './places';

export const DIRECTIONS = ['NOBO', 'SOBO'] as const;
export const REACH_MI = 100;

export type Direction = (typeof DIRECTIONS)[number];

export const oppositeOf = (direction: Direction) => (direction === 'NOBO' ? 'SOBO' : 'NOBO');

/** The miles ahead of an opened place. */
export interface Range {
  openedId: string;
  direction: Direction;
  fromMile: number;
  toMile: number;
  /** Its other places, nearest first. */
  aheadIds: string[];
}

/** The 100 miles ahead of `mile`, clipped at the ends of the trail. */
export function rangeAhead(opened: Place, direction: Direction, mile = opened.mile): Range {
  const here = toTenths(mile);
  const reach = toTenths(REACH_MI);
  const northbound = direction === 'NOBO';
  const from = northbound ? here : Math.max(here - reach, 0);
  const to = northbound ? Math.min(here + reach, toTenths(TRAIL_LENGTH_MI)) : here;
  const fromMile = from / 10;
  const toMile = to / 10;
  const places = PLACES.filter(one => one !== opened && one.mile >= fromMile && one.mile <= toMile);
  const aheadIds = (northbound ? places : places.reverse()).map(({ id }) => id);
  return { openedId: opened.id, direction, fromMile, toMile, aheadIds };
}

export const idsIn = (range: Range) => [range.openedId, ...range.aheadIds];

export const isSameRange = (a: Range, b: Range) =>
  a.direction === b.direction && a.fromMile === b.fromMile && a.toMile === b.toMile;

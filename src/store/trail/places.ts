import sortBy from 'lodash/sortBy';
import highPoints from './highPoints.json';
import table from './shelters.json';

/** The trail's states, south to north. */
export const STATE_NAMES = {
  GA: 'Georgia',
  NC: 'North Carolina',
  TN: 'Tennessee',
  VA: 'Virginia',
  WV: 'West Virginia',
  MD: 'Maryland',
  PA: 'Pennsylvania',
  NJ: 'New Jersey',
  NY: 'New York',
  CT: 'Connecticut',
  MA: 'Massachusetts',
  VT: 'Vermont',
  NH: 'New Hampshire',
  ME: 'Maine',
} as const;

export type StateCode = keyof typeof STATE_NAMES;

export type Position = { lat: number; lon: number };

export interface Place extends Position {
  id: string;
  name: string;
  kind: 'shelter' | 'campsite' | 'highPoint';
  mile: number;
  state: StateCode;
  elevationFt: number;
  /** The side trail to a site that lies off the trail, whose `mile` is then the junction's. */
  spurMi?: number;
}

export const STATES = Object.keys(STATE_NAMES) as StateCode[];
export const TRAIL_LENGTH_MI = table.trailLengthMi;

/** The shelters and campsites, in mile order. */
export const SITES = table.shelters as readonly Place[];

/** Those and the high points, in mile order. */
export const PLACES: readonly Place[] = sortBy([...SITES, ...(highPoints as Place[])], 'mile');

export const isSite = ({ kind }: Place) => kind !== 'highPoint';

const placesById = new Map(PLACES.map(place => [place.id, place]));

export const findPlace = (id: string) => placesById.get(id);

/** For an id that came from the tables. A stored one may be unknown: use `findPlace`. */
export function placeWithId(id: string) {
  const place = findPlace(id);
  if (!place) throw new Error(`No place has the id ${id}`);
  return place;
}

/** Miles are compared as whole tenths, since sums of decimals are inexact in floats. */
export const toTenths = (mile: number) => Math.round(mile * 10);

/** For a binary search of `PLACES`. */
export const PLACE_MILES = PLACES.map(({ mile }) => mile);

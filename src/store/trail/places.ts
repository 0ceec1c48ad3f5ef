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

export interface Position {
  lat: number;
  lon: number;
}

/** A shelter or a campsite. */
export interface Place extends Position {
  id: string;
  name: string;
  kind: 'shelter' | 'campsite';
  mile: number;
  state: StateCode;
  elevationFt: number;
}

export const STATES = Object.keys(STATE_NAMES) as StateCode[];
export const TRAIL_LENGTH_MI = table.trailLengthMi;

/** In mile order. */
export const SHELTERS = table.shelters as readonly Place[];

export const PLACES = SHELTERS;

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

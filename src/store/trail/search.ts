import sortBy from 'lodash/sortBy';
import { SHELTERS, STATES, toTenths, type Position, type Place, type StateCode } from './places';

const MILEAGE_RESULTS = 20;
const NEARBY_RESULTS = 10;
const EARTH_RADIUS_MI = 3958.8;

/** The result of asking the phone where it is. */
export type Fix = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

export const sheltersInState = (state: StateCode) =>
  SHELTERS.filter(shelter => shelter.state === state);

/** The last site before a state and the first after it, for one that has none. */
export function sheltersBesideState(state: StateCode): Place[] {
  const firstBeyond = SHELTERS.findIndex(
    shelter => STATES.indexOf(shelter.state) > STATES.indexOf(state),
  );
  return SHELTERS.slice(firstBeyond - 1, firstBeyond + 1);
}

export function sheltersAroundMile(mile: number) {
  const closestFirst = sortBy(SHELTERS, shelter =>
    Math.abs(toTenths(shelter.mile) - toTenths(mile)),
  ).slice(0, MILEAGE_RESULTS);
  return { shelters: sortBy(closestFirst, 'mile'), closest: closestFirst[0] };
}

function haversineMiles(from: Position, to: Position) {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const h =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function sheltersNear(position: Position) {
  const measured = SHELTERS.map(shelter => ({
    shelter,
    distanceMi: haversineMiles(position, shelter),
  }));
  return sortBy(measured, 'distanceMi').slice(0, NEARBY_RESULTS);
}

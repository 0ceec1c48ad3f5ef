import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import { milesBetween } from './miles';
import {
  isSite,
  PLACE_MILES,
  PLACES,
  placeWithId,
  SITES,
  STATES,
  type Place,
  type StateCode,
} from './places';

const MILEAGE_RESULTS = 20;

export const sitesInState = (state: StateCode) => SITES.filter(site => site.state === state);

/** The last site before a state and the first after it, for one that has none. */
export function sitesBesideState(state: StateCode): Place[] {
  const firstBeyond = SITES.findIndex(one => STATES.indexOf(one.state) > STATES.indexOf(state));
  return SITES.slice(firstBeyond - 1, firstBeyond + 1);
}

export function sitesAroundMile(mile: number) {
  const byGap = sortBy(SITES, site => milesBetween(site.mile, mile));
  return { sites: sortBy(byGap.slice(0, MILEAGE_RESULTS), 'mile'), closest: byGap[0] };
}

export function placeNearestMile(mile: number) {
  const next = sortedIndex(PLACE_MILES, mile);
  return PLACES.slice(Math.max(next - 1, 0), next + 1).reduce((south, north) =>
    north.mile - mile < mile - south.mile ? north : south,
  );
}

/** The sites to either side, south first. */
export function neighboursOf(place: Place) {
  const at = PLACES.indexOf(place);
  return [PLACES.slice(0, at).filter(isSite).at(-1), PLACES.slice(at + 1).find(isSite)];
}

/** From Mount Moosilauke to the Maine line, where forecasts like ours understate the wind. */
export const isInWhites = ({ state, mile }: Place) =>
  state === 'NH' && mile >= placeWithId('hp-mount-moosilauke').mile;

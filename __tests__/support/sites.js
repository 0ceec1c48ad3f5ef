import { PLACES } from '../../src/store/trail/places';

export function site(name) {
  const found = PLACES.find(shelter => shelter.name === name);
  if (!found) throw new Error(`No site is named ${name}`);
  return found;
}

/** The site that a request to the stand-in asked for. */
export const siteOf = ({ places }) => siteAt(places[0]);

export const siteAt = ({ lat, lon }) =>
  PLACES.find(place => place.lat === lat && place.lon === lon);

/** Mile 404.3, with nine sites and two high points in the next 100 miles. */
export const MOUNTAINEER = site('Mountaineer Falls Shelter');
export const AHEAD = 11;
export const SAVED = `Saved next 100 mi northbound · ${AHEAD} of ${AHEAD} places`;
export const SPRINGER = site('Springer Mountain Shelter');
/** Mile 480.5. */
export const SAUNDERS = site('Saunders Shelter');
/** Mile 698.8. */
export const PICKLE_BRANCH = site('Pickle Branch Shelter');

export const namesFrom = (place, count) =>
  PLACES.slice(PLACES.indexOf(place))
    .slice(0, count)
    .map(({ name }) => name);

/** A stand-in fault for each of the first requests. */
export const script =
  (...faults) =>
  () =>
    faults.shift();

/** A stand-in fault that spares the first `count` requests. */
export function after(count, fault, until) {
  let seen = 0;
  return () => (++seen > count ? fault : until);
}

/** A stand-in fault that holds each request until the test answers it. */
export function holdRequests({ except = 0 } = {}) {
  const held = [];
  let seen = 0;
  return {
    held,
    fault: () => (++seen > except ? new Promise(answer => held.push(answer)) : undefined),
    answerAll: fault => held.splice(0).forEach(answer => answer(fault)),
  };
}

// A hiker who is walked along the profile a minute at a time, without the app's arithmetic.
import { PLACES } from '../../src/store/trail/places';
import { heights } from '../../src/store/trail/heights.json';
import { MINUTE } from '../support/world';

export const FOOT = 2192.5;
export const SUMMIT = 2197.9;
const STRIDE_MI = 0.005;

const eastern = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/New_York' });

export const dateAt = time => eastern.format(time);

/** Past the summit, miles count on down Katahdin. */
export const trailMile = mile => SUMMIT - Math.abs(SUMMIT - mile);

function feetAt(mile) {
  const step = Math.min(trailMile(mile) * 5, heights.length - 1);
  const low = Math.floor(step);
  return 10 * (heights[low] + (heights[Math.ceil(step)] - heights[low]) * (step - low));
}

const spurAt = ({ siteId }) => PLACES.find(({ id }) => id === siteId)?.spurMi ?? 0;

/** Where the hiker is at the end of each minute of a walk. */
export function minutesOf({ from, to, mph }) {
  if (from.mile === to.mile && from.siteId === to.siteId) return [];
  const miles = [];
  let hours = 0;
  const pass = (mile, levelMiles) => {
    hours += levelMiles / mph;
    while (miles.length + 1 <= hours * 60) miles.push(mile);
  };
  pass(from.mile, spurAt(from));
  const strides = Math.round(Math.abs(to.mile - from.mile) / STRIDE_MI);
  const stride = Math.sign(to.mile - from.mile) * STRIDE_MI;
  for (let taken = 0; taken < strides; taken += 1) {
    const mile = from.mile + taken * stride;
    const climb = feetAt(mile + stride) - feetAt(mile);
    pass(mile + stride, STRIDE_MI + (climb > 0 ? climb / 1000 : -climb / 2000));
  }
  pass(to.mile, spurAt(to));
  return miles;
}

/** It takes from the app only each day's two ends, speed and time of leaving. */
export function stepThrough(legs) {
  const walks = legs.map(leg => ({ ...leg, minutes: minutesOf(leg) }));
  const moving = walks.filter(({ minutes }) => minutes.length > 0);
  const arrivalOf = ({ departsAt, minutes }) => departsAt + minutes.length * MINUTE;
  moving.forEach((walk, index) => {
    if (index > 0 && walk.departsAt < arrivalOf(moving[index - 1]) - 2 * MINUTE) {
      throw new Error('The hiker is on two walks at once');
    }
  });
  return {
    arrivals: walks.map(arrivalOf),
    spotAt(time) {
      const walk = moving.findLast(({ departsAt }) => departsAt <= time);
      if (!walk) return legs[0].from;
      const minute = Math.floor((time - walk.departsAt) / MINUTE);
      if (minute >= walk.minutes.length)
        return { ...walk.to, siteId: time >= walk.arrivesAt ? walk.to.siteId : undefined };
      return { mile: walk.minutes[minute - 1] ?? walk.from.mile };
    },
  };
}

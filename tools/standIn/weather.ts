// Invented weather: smooth in time and along the trail, and the same for the same place and hour.
import memoize from 'lodash/memoize';
import { PLACES } from '../../src/store/trail/places';
import { onceEachValue } from '../../src/store/trail/remember';

export const HOUR_MS = 3_600_000;
export const TIME_ZONE = 'America/New_York';

// Swedish writes dates as Visual Crossing does: 2027-03-14 01:00:00.
export const localTime = onceEachValue((time: number) => {
  const [date = '', clock = ''] = new Date(time)
    .toLocaleString('sv-SE', { timeZone: TIME_ZONE })
    .split(' ');
  return { time, date, clock, hour: parseInt(clock, 10) };
});

function hash(step: number, channel: number) {
  const wave = Math.sin(step * 12.9898 + channel * 78.233) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Between 0 and 1, with one new value for each whole step of `position`. */
export function noise(position: number, channel: number) {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return hash(step, channel) * (1 - blend) + hash(step + 1, channel) * blend;
}

export const tenth = (value: number) => Math.round(value * 10) / 10;

const thousandsOfFeet = memoize(
  (lat: number) => (PLACES.find(place => place.lat === lat)?.elevationFt ?? 2000) / 1000,
);

export type Air = ReturnType<typeof airAt>;

export function airAt(lat: number, lon: number, time: number) {
  // Fronts travel up the trail from the south-west.
  const hours = time / HOUR_MS - (lat + lon) * 2;
  const height = thousandsOfFeet(lat);
  const own = (channel: number) => noise(hours, lat * 100 + channel);
  const yearAngle = ((time / HOUR_MS / 24 - 18) / 365.25) * 2 * Math.PI;
  const seasonal = 64 - (lat - 35) * 1.5 - 3 * height - 17 * Math.cos(yearAngle);
  const cloud = noise(hours / 22, 1) * 0.85 + noise(hours / 3, 2) * 0.15;
  const sun = Math.cos(((localTime(time).hour - 15) / 12) * Math.PI) * (11 - 7 * cloud);
  const temp = tenth(seasonal + sun + 34 * (noise(hours / 55, 5) - 0.5) + own(6));
  const windspeed = tenth(1 + (14 + 3 * height) * noise(hours / 17, 3) ** 2 + 2 * own(4));

  const chance = Math.round(Math.min(Math.max((cloud - 0.5) * 330 * noise(hours / 9, 10), 0), 100));
  const amount = chance < 30 ? 0 : Math.round((chance / 100) ** 3 * 220) / 1000;
  const kind = temp <= 30 ? 'snow' : temp <= 32.5 ? 'freezingrain' : 'rain';
  return {
    temp,
    windspeed,
    windgust: tenth(windspeed * (1.4 + 0.5 * noise(hours / 4, 7))),
    winddir: Math.round((140 + 260 * noise(hours / 26, 8) + 14 * own(9)) % 360),
    /** From 0 to 1. */
    cloud,
    humidity: 40 + 58 * cloud,
    chance,
    amount,
    snow: kind === 'snow' ? Math.round(amount * 1000) / 100 : 0,
    /** What would fall. */
    kind,
    /** As in the recordings, the words stay dry at a chance of 45%. */
    falling: chance >= 48 ? kind : undefined,
    hasThunder: chance >= 60 && temp > 55,
    isFoggy: cloud > 0.62 && windspeed < 3,
  };
}

/** A reply asks for each of a place's hours many times over. */
export const airsAt = (lat: number, lon: number) =>
  onceEachValue((time: number) => airAt(lat, lon, time));

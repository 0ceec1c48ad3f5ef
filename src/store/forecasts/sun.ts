import { getTimes } from 'suncalc';
import { HOUR_MS, instantOf } from '../trail/calendar';
import type { Position } from '../trail/places';
import { onceEachKey } from '../trail/remember';

/** `firstLight` and `dark` are the ends of civil twilight. */
export type Sun = { firstLight: number; rise: number; set: number; dark: number };

/** The trail is too far south for any of these to be missing. */
export const sunOn = onceEachKey(({ lat, lon }: Position, date: string): Sun => {
  const { dawn, sunrise, sunset, dusk } = getTimes(new Date(instantOf(date, 12)), lat, lon);
  return {
    firstLight: Number(dawn),
    rise: Number(sunrise),
    set: Number(sunset),
    dark: Number(dusk),
  };
});

/** By the middle of the hour that begins at `time`. */
export const isDaylight = (time: number, sun: Sun) =>
  time + HOUR_MS / 2 >= sun.rise && time + HOUR_MS / 2 <= sun.set;

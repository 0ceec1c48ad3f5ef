import { TRAIL_LENGTH_MI, toTenths } from './places';

// The trail ends on Katahdin's summit, but a hike goes on to the foot of it. A "way mile" is a
// trail mile up to the summit, and then counts on down the same path.

export const KATAHDIN_FOOT_MI = 2192.5;

export const roundMile = (mile: number) => toTenths(mile) / 10;

/** The same point, on the other side of the summit. */
export const acrossSummit = (mile: number) => 2 * TRAIL_LENGTH_MI - mile;

export const WAY_END_MI = roundMile(acrossSummit(KATAHDIN_FOOT_MI));

export const trailMileOf = (wayMile: number) =>
  wayMile <= TRAIL_LENGTH_MI ? wayMile : Math.round(acrossSummit(wayMile) * 1000) / 1000;

export const isOnKatahdin = (wayMile: number) => wayMile > KATAHDIN_FOOT_MI && wayMile < WAY_END_MI;

export const crossesSummit = (a: number, b: number) =>
  Math.min(a, b) < TRAIL_LENGTH_MI && Math.max(a, b) > TRAIL_LENGTH_MI;

/** The south and north ends of the trail that lies between two way miles. */
export function trailMilesOf(a: number, b: number): [number, number] {
  const ends = [trailMileOf(a), trailMileOf(b)];
  return [Math.min(...ends), crossesSummit(a, b) ? TRAIL_LENGTH_MI : Math.max(...ends)];
}

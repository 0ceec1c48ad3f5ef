import clamp from 'lodash/clamp';
import once from 'lodash/once';
import profile from './profile.json';
import { trailMileOf, WAY_END_MI } from './way';

const FEET_UP_PER_MILE = 1000;
const FEET_DOWN_PER_MILE = 2000;

const { stepMi, unitFt, heights } = profile;

function readBetween(values: ArrayLike<number>, mile: number) {
  const steps = clamp(mile / stepMi, 0, values.length - 1);
  const before = values[Math.floor(steps)] ?? 0;
  const after = values[Math.ceil(steps)] ?? 0;
  return before + (after - before) * (steps % 1);
}

export const heightAt = (wayMile: number) => readBetween(heights, trailMileOf(wayMile)) * unitFt;

/** All the feet up and down from Springer to each step. */
const feetSoFar = once(() => {
  const totals = new Float64Array(Math.ceil(WAY_END_MI / stepMi) + 1);
  // The way down Katahdin retraces the last steps.
  const heightOf = (step: number) => heights[step] ?? heights[2 * heights.length - 1 - step] ?? 0;
  for (let step = 1; step < totals.length; step += 1) {
    totals[step] = (totals[step - 1] ?? 0) + Math.abs(heightOf(step) - heightOf(step - 1)) * unitFt;
  }
  return totals;
});

/** The miles on the level that would take as long as this part of the way. */
export function levelMiles(from: number, to: number) {
  const upAndDown = Math.abs(readBetween(feetSoFar(), to) - readBetween(feetSoFar(), from));
  const gain = heightAt(to) - heightAt(from);
  const up = (upAndDown + gain) / 2;
  const down = (upAndDown - gain) / 2;
  return Math.abs(to - from) + up / FEET_UP_PER_MILE + down / FEET_DOWN_PER_MILE;
}

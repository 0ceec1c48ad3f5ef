import once from 'lodash/once';
import range from 'lodash/range';
import profile from './heights.json';
import { KATAHDIN_FOOT_MI, trailMileOf } from './way';

const FEET_UP_PER_MILE = 1000;
const FEET_DOWN_PER_MILE = 2000;

const { stepMi, unitFt, heights } = profile;

function readBetween(values: number[], mile: number) {
  const steps = Math.min(Math.max(mile / stepMi, 0), values.length - 1);
  const before = values[Math.floor(steps)] ?? 0;
  const after = values[Math.ceil(steps)] ?? 0;
  return before + (after - before) * (steps % 1);
}

export const heightAt = (wayMile: number) => readBetween(heights, trailMileOf(wayMile)) * unitFt;

/** The miles between two others at which the height was measured, in walking order. */
export function measuredMiles(from: number, to: number) {
  const steps = range(Math.floor(Math.min(from, to) / stepMi) + 1, Math.max(from, to) / stepMi, 1);
  return (from < to ? steps : steps.reverse()).map(step => step * stepMi);
}

/** The height gained and lost from Springer to each step. */
const climbing = once(() => {
  // The way down Katahdin retraces the last steps.
  const down = heights.slice(Math.floor(KATAHDIN_FOOT_MI / stepMi) - 1).reverse();
  let total = 0;
  return heights
    .concat(down)
    .map((height, at, all) => (total += Math.abs(height - (all[at - 1] ?? height))));
});

/** The miles on the level that would take as long as this part of the way. */
export function levelMiles(from: number, to: number) {
  const upAndDown = Math.abs(readBetween(climbing(), to) - readBetween(climbing(), from)) * unitFt;
  const gain = heightAt(to) - heightAt(from);
  const up = (upAndDown + gain) / 2;
  const down = (upAndDown - gain) / 2;
  return Math.abs(to - from) + up / FEET_UP_PER_MILE + down / FEET_DOWN_PER_MILE;
}

import range from 'lodash/range';
import profile from './heights.json';
import { onceEachValue } from './remember';
import { trailMileOf } from './way';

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

const STEPS_A_BLOCK = 100;

// The way down Katahdin retraces the last steps.
const heightOf = (step: number) => heights[step] ?? heights[2 * heights.length - 1 - step] ?? 0;

/** The feet up and down from the start of a block to each of its steps. A plan needs only a few blocks. */
const feetInBlock = onceEachValue((block: number) => {
  const first = block * STEPS_A_BLOCK;
  const totals = [0];
  for (let step = first; step < first + STEPS_A_BLOCK; step += 1) {
    totals.push(
      (totals[step - first] ?? 0) + Math.abs(heightOf(step + 1) - heightOf(step)) * unitFt,
    );
  }
  return totals;
});

function feetUpAndDown(south: number, north: number) {
  const blockMi = STEPS_A_BLOCK * stepMi;
  let feet = 0;
  for (let block = Math.floor(south / blockMi); block * blockMi < north; block += 1) {
    const totals = feetInBlock(block);
    feet +=
      readBetween(totals, north - block * blockMi) - readBetween(totals, south - block * blockMi);
  }
  return feet;
}

/** The miles on the level that would take as long as this part of the way. */
export function levelMiles(from: number, to: number) {
  const upAndDown = feetUpAndDown(Math.min(from, to), Math.max(from, to));
  const gain = heightAt(to) - heightAt(from);
  const up = (upAndDown + gain) / 2;
  const down = (upAndDown - gain) / 2;
  return Math.abs(to - from) + up / FEET_UP_PER_MILE + down / FEET_DOWN_PER_MILE;
}

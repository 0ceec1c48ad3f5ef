import range from 'lodash/range';
import type { Day, Hour, Weather } from '../../forecasts/forecast';
import { HOUR_MS, instantOf } from '../../trail/calendar';

const HOURLY_DAYS = 3;
const LONGEST_BLOCK_HOURS = 6;

/**
 * From the fourth day, a value that stands alone is for the empty hours before it too, six at most.
 * Gives each such block's positions, with the value's own last.
 */
function blocksOf<Row extends { time: number }>(
  days: Day[],
  rows: Row[],
  isEmpty: (row: Row) => boolean,
) {
  const blocksFrom = days[0] ? instantOf(days[0].date, 24 * HOURLY_DAYS) : Infinity;
  return rows.flatMap((row, last) => {
    const next = rows[last + 1];
    if (row.time < blocksFrom || isEmpty(row) || (next && !isEmpty(next))) return [];
    const isPart = (other?: Row) =>
      other && isEmpty(other) && row.time - other.time < LONGEST_BLOCK_HOURS * HOUR_MS;
    let first = last;
    while (isPart(rows[first - 1])) first -= 1;
    return [{ lone: row, positions: range(first, last + 1) }];
  });
}

export function spreadChances<Row extends { time: number; chance: number | null }>(
  days: Day[],
  rows: Row[],
) {
  const chances = new Map(
    blocksOf(days, rows, ({ chance }) => !chance).flatMap(({ lone, positions }) =>
      positions.map(at => [at, lone.chance]),
    ),
  );
  return rows.map((row, at) =>
    chances.has(at) ? { ...row, chance: chances.get(at) ?? null } : row,
  );
}

/** In thousandths, with what is left over in the last hour, so that the parts add up. */
function partOf(inches: number | null, parts: number, isLast: boolean) {
  if (inches === null) return null;
  const thousandths = Math.round(inches * 1000);
  return (Math.floor(thousandths / parts) + (isLast ? thousandths % parts : 0)) / 1000;
}

const hasNoAmount = ({ amountIn, snowIn }: Hour) => !amountIn && !snowIn;

/** Shares each total, and its kinds, among its hours. */
export function spreadTotals({ days, hours }: Weather) {
  const spread = [...hours];
  for (const { lone, positions } of blocksOf(days, hours, hasNoAmount)) {
    for (const at of positions) {
      const hour = hours[at] ?? lone;
      spread[at] = {
        ...hour,
        amountIn: partOf(lone.amountIn, positions.length, hour === lone),
        snowIn: partOf(lone.snowIn, positions.length, hour === lone),
        saysRain: hour.saysRain || lone.saysRain,
        saysSnow: hour.saysSnow || lone.saysSnow,
        saysIce: lone.saysIce || hour.saysIce,
      };
    }
  }
  return spread;
}

import type { Hour, Weather } from '../../forecasts/forecast';
import { HOUR_MS, instantOf } from '../../trail/calendar';

const HOURLY_DAYS = 3;
const LONGEST_TOTAL_HOURS = 6;

const isEmpty = ({ amountIn, snowIn }: Hour) => !amountIn && !snowIn;

/** In thousandths, with what is left over in the last hour, so that the parts add up. */
function partOf(inches: number | null, parts: number, isLast: boolean) {
  if (inches === null) return null;
  const thousandths = Math.round(inches * 1000);
  return (Math.floor(thousandths / parts) + (isLast ? thousandths % parts : 0)) / 1000;
}

/**
 * From the fourth day, an hour's amount is the total of up to six hours that end with it.
 * This shares it, and its kinds, with the empty hours before it.
 */
export function spreadTotals({ days, hours }: Weather) {
  const totalsFrom = days[0] ? instantOf(days[0].date, 24 * HOURLY_DAYS) : Infinity;
  const spread = [...hours];
  hours.forEach((lump, last) => {
    if (lump.time < totalsFrom || isEmpty(lump)) return;
    const isPart = (hour?: Hour) =>
      hour && isEmpty(hour) && lump.time - hour.time < LONGEST_TOTAL_HOURS * HOUR_MS;
    let first = last;
    while (isPart(hours[first - 1])) first -= 1;
    const parts = hours.slice(first, last + 1);
    parts.forEach((hour, at) => {
      spread[first + at] = {
        ...hour,
        amountIn: partOf(lump.amountIn, parts.length, hour === lump),
        snowIn: partOf(lump.snowIn, parts.length, hour === lump),
        saysRain: hour.saysRain || lump.saysRain,
        saysSnow: hour.saysSnow || lump.saysSnow,
        saysIce: hour.saysIce || lump.saysIce,
      };
    });
  });
  return spread;
}

import { toHour } from '../../forecasts/figures';
import type { Hour } from '../../forecasts/forecast';
import { HOUR_MS } from '../../trail/calendar';

const NOTHING_KNOWN = toHour(0, {});

/**
 * A stamp's chance, amount and what falls are for the hour that ends with it, so each hour takes
 * those from the next stamp. A reply with no chance and no amount keeps its words where they stand.
 */
export function toHoursThatBegin(stamped: Hour[], askedAt: number) {
  if (stamped.every(({ chance, amountIn }) => chance === null && amountIn === null)) return stamped;
  return stamped.map((own, at): Hour => {
    const following = stamped[at + 1];
    const end = following?.time === own.time + HOUR_MS ? following : NOTHING_KNOWN;
    // An hour under way is still a forecast, though it began with an observation from elsewhere.
    const isThisHour = own.time + HOUR_MS > askedAt && end !== NOTHING_KNOWN && !end.isObserved;
    const start = own.isObserved && isThisHour ? end : own;
    return {
      ...start,
      time: own.time,
      // Words for what fell in the hour before can leave the cover out.
      cover: start.cover ?? (start.saysWet ? (end.cover ?? 'cloudy') : null),
      chance: end.chance,
      amountIn: end.amountIn,
      snowIn: end.snowIn,
      saysWet: end.saysWet,
      saysRain: end.saysRain,
      saysSnow: end.saysSnow,
      saysIce: end.saysIce,
      saysThunder: end.saysThunder,
    };
  });
}

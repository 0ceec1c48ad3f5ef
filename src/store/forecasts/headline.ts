import { DAY_MS, HOUR_MS, startOfHour } from '../trail/calendar';
import { FALLS, fallsOf, hasSky, type Fall } from './falls';
import type { Clock, Forecast, Hour } from './forecast';
import { FALL_DURING } from './hazards';
import { hoursBetween, withoutObserved } from './hours';
import { hazardsAt } from './sums';
import { lowDuring, tonightAt } from './night';

/** A shorter break is a lull, not an end. */
const DRY_HOURS_THAT_END = 3;

type Moment = { time: number; falls: Fall[]; isKnown: boolean };

function momentOf(forecast: Forecast, hour: Hour): Moment {
  const inHazards = hazardsAt(forecast, hour).map(({ kind }) => FALL_DURING[kind]);
  const falling = [...fallsOf(hour), ...inHazards];
  const falls = FALLS.filter(fall => falling.includes(fall));
  return { time: hour.time, falls, isKnown: hasSky(hour) };
}

function firstDrySpell(moments: Moment[]) {
  const dry = moments.filter(({ falls, isKnown }) => isKnown && falls.length === 0);
  const later = DRY_HOURS_THAT_END - 1;
  return dry.find(({ time }, at) => dry[at + later]?.time === time + later * HOUR_MS)?.time;
}

/** What is falling or falls next, and the worst of the next 24 hours if that is something else. */
function wetWeatherOf(forecast: Forecast, thisHour: number) {
  const horizon = thisHour + DAY_MS;
  const hours = hoursBetween(forecast, thisHour, horizon + DRY_HOURS_THAT_END * HOUR_MS);
  const moments = withoutObserved(hours).map(hour => momentOf(forecast, hour));
  const wet = moments.filter(({ time, falls }) => time < horizon && falls.length > 0);
  const first = wet[0];
  const worstKind = FALLS.find(fall => wet.some(({ falls }) => falls.includes(fall)));
  const worst = wet.find(({ falls }) => falls[0] === worstKind);
  if (!first || !worst || !worstKind) return undefined;

  const lesser = first.falls.filter(fall => fall !== worstKind);
  const hasBegun = first.time === thisHour;
  return {
    kinds: lesser.length > 0 ? lesser : first.falls,
    /** Null is now. */
    from: hasBegun ? null : first.time,
    until: hasBegun ? firstDrySpell(moments) : undefined,
    worst: lesser.length > 0 && {
      kind: worstKind,
      from: worst.time === thisHour ? null : worst.time,
    },
  };
}

export type Headline = ReturnType<typeof headlineOf>;

export function headlineOf(forecast: Forecast, clock: Clock) {
  const thisHour = startOfHour(clock.now);
  // If this hour has been observed, that was somewhere else: the next one stands for it.
  const [current] = withoutObserved(hoursBetween(forecast, thisHour, thisHour + 2 * HOUR_MS));
  return {
    nowF: current?.tempF ?? null,
    tonightF: lowDuring(forecast, tonightAt(forecast, clock)),
    wet: wetWeatherOf(forecast, thisHour),
  };
}

import sortBy from 'lodash/sortBy';
import { DAY_MS, HOUR_MS, startOfHour } from '../trail/calendar';
import { FALLS, hasSky, type Fall } from './falls';
import type { Clock, Forecast, Hour } from './forecast';
import { FALL_DURING } from './hazards';
import { hoursDuring } from './hours';
import { lowDuring, tonightAt } from './night';
import { hazardsAt } from './sums';
import { factsAt, unknownsAmong, type HourFacts, type Unknown } from './unknowns';

/** A shorter break is a lull, not an end. */
const HOURS_THAT_END = 3;

type HourAhead = HourFacts & { isKnown: boolean };

function hourAhead(forecast: Forecast, hour: Hour): HourAhead {
  const facts = factsAt(forecast, hour);
  const inHazards = hazardsAt(forecast, hour).flatMap(({ kind }) => FALL_DURING[kind] ?? []);
  const isKnown = hasSky(hour) && !facts.unknown.includes('chance');
  return { ...facts, falls: [...facts.falls, ...inHazards], isKnown };
}

/** When a kind begins, when it has been gone for three hours, and when it comes back. */
function courseOf(kind: Fall, hours: HourAhead[], horizon: number) {
  const wet = hours.filter(({ time, falls }) => time < horizon && falls.includes(kind));
  const from = wet[0]?.time;
  if (from === undefined) return [];
  const without = hours.filter(
    ({ time, falls, isKnown, unknown }) =>
      time > from && isKnown && !falls.includes(kind) && !unknown.some(one => one === kind),
  );
  const later = HOURS_THAT_END - 1;
  const until = without.find(
    ({ time }, at) => without[at + later]?.time === time + later * HOUR_MS,
  )?.time;
  const again = wet.find(({ time }) => time > (until ?? Infinity))?.time;
  const goesWithThunder = kind === 'rain' && wet.every(({ falls }) => falls.includes('thunder'));
  return goesWithThunder ? [] : [{ kind, from, until, again }];
}

export interface Headline {
  thisHour: number;
  nowF: number | null;
  tonightF: number | null;
  isNightEnding: boolean;
  /** Each kind that falls in the next 24 hours, in order. */
  falls: { kind: Fall; from: number; until?: number; again?: number }[];
  unknown: Unknown[];
}

export function headlineOf(forecast: Forecast, clock: Clock): Headline {
  const thisHour = startOfHour(clock.now);
  const horizon = thisHour + DAY_MS;
  // If this hour has been observed, that was somewhere else: the next one stands for it.
  const hours = hoursDuring(forecast, { from: thisHour, to: horizon + HOURS_THAT_END * HOUR_MS });
  const ahead = hours.map(hour => hourAhead(forecast, hour));
  const night = tonightAt(clock);
  return {
    thisHour,
    nowF: hours.find(({ time }) => time <= thisHour + HOUR_MS)?.tempF ?? null,
    tonightF: lowDuring(forecast, night),
    isNightEnding: night.isEnding,
    falls: sortBy(
      FALLS.flatMap(kind => courseOf(kind, ahead, horizon)),
      'from',
    ),
    unknown: unknownsAmong(ahead.filter(({ time }) => time < horizon)).filter(
      kind => kind === 'thunder' || kind === 'chance',
    ),
  };
}

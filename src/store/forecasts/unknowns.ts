import type { SourceId } from '../session/sourceIds';
import { HOUR_MS } from '../trail/calendar';
import { fallsOf, ICE_CHANCE, type Fall } from './falls';
import type { Cover, Forecast, Hour } from './forecast';

// Missing is not zero: a figure that could have shown a hazard, and that a source left out, is named.

const UNKNOWNS = [
  'thunder',
  'ice',
  'chance',
  'amount',
  'temperature',
  'wind',
  'gusts',
  'humidity',
  /** Thunder, further ahead than its source ever forecasts it. */
  'farThunder',
] as const;

export type Unknown = (typeof UNKNOWNS)[number];

type Origin = Pick<Forecast, 'sourceId' | 'fetchedAt'>;

/** NOAA's thunder ends near hour 190 of a run that is some hours old when it is fetched. */
const THUNDER_REACH_MS: Record<SourceId, number> = {
  noaa: 178 * HOUR_MS,
  visualcrossing: Infinity,
};
/** Whose words for the sky also say whether anything falls. */
const SAYS_WHAT_FALLS: SourceId = 'visualcrossing';
const MAY_FREEZE_F = 45;
const MAY_SWELTER_F = 80;

export const isPastThunderReach = ({ sourceId, fetchedAt }: Origin, time: number) =>
  time - fetchedAt >= THUNDER_REACH_MS[sourceId];

export function unknownsAt(origin: Origin, hour: Hour) {
  const { tempF, chance } = hour;
  const mayFreeze = tempF === null || tempF <= MAY_FREEZE_F;
  const unknown: Unknown[] = [];
  if (hour.saysThunder === null) {
    unknown.push(isPastThunderReach(origin, hour.time) ? 'farThunder' : 'thunder');
  }
  if (hour.saysIce === null && mayFreeze && (chance ?? 100) >= ICE_CHANCE) unknown.push('ice');
  if (chance === null) unknown.push('chance');
  if (hour.amountIn === null || (hour.snowIn === null && mayFreeze)) unknown.push('amount');
  if (tempF === null) unknown.push('temperature');
  if (hour.windMph === null) unknown.push('wind');
  if (hour.gustMph === null) unknown.push('gusts');
  if (hour.humidity === null && (tempF ?? 0) >= MAY_SWELTER_F) unknown.push('humidity');
  return unknown;
}

export type HourFacts = { time: number; falls: Fall[]; unknown: Unknown[]; cover: Cover | null };

/** What falls in an hour, what is unknown, and the cover, unless "Clear" would claim too much. */
export function factsAt(origin: Origin, hour: Hour): HourFacts {
  const unknown = unknownsAt(origin, hour);
  const isWordsOnly =
    origin.sourceId === SAYS_WHAT_FALLS && hour.chance === null && hour.amountIn === null;
  const mayBeStormy = unknown.includes('thunder') || unknown.includes('chance');
  const cover = mayBeStormy && !isWordsOnly ? null : hour.cover;
  return { time: hour.time, falls: fallsOf(hour), unknown, cover };
}

export const unknownsAmong = (parts: { unknown: Unknown[] }[]) =>
  UNKNOWNS.filter(kind => parts.some(({ unknown }) => unknown.includes(kind)));

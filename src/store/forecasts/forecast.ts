import sortBy from 'lodash/sortBy';
import { DAY_MS, HOUR_MS, trailDate } from '../trail/calendar';

export const MAX_DAYS = 15;
export const CACHE_CAP = 400;

const REFETCH_AFTER_MS = 3 * HOUR_MS;
const AGING_AFTER_MS = 6 * HOUR_MS;
const STALE_AFTER_MS = DAY_MS;

/** Null is a value that the provider did not give. */
export interface Air {
  conditions: string | null;
  icon: string | null;
  windMph: number | null;
  windDirDeg: number | null;
}

export interface DayForecast extends Air {
  date: string;
  highF: number | null;
  lowF: number | null;
  gustMph: number | null;
}

export interface HourForecast extends Air {
  hour: number;
  tempF: number | null;
}

/** What a source says of one place. */
export interface Weather {
  days: DayForecast[];
  /** Every day's hours; see hours.ts. */
  packedHours: string;
}

export interface Forecast extends Weather {
  placeId: string;
  /** When the request was sent. */
  fetchedAt: number;
  sourceId: string;
}

export type ForecastsById = Partial<Record<string, Forecast>>;

export interface Clock {
  now: number;
  today: string;
}

export const clockAt = (now: number): Clock => ({ now, today: trailDate(now) });

export const ageOf = (forecast: Forecast, { now }: Clock) => now - forecast.fetchedAt;

/** An age that cannot be known is trusted no more than an old one. */
export function freshnessOf(age: number) {
  if (age < 0 || age > STALE_AFTER_MS) return 'stale';
  return age > AGING_AFTER_MS ? 'aging' : 'fresh';
}

export const isStale = (forecast: Forecast, clock: Clock) =>
  freshnessOf(ageOf(forecast, clock)) === 'stale';

export const daysFrom = (weather: Weather | undefined, today: string) =>
  weather?.days.filter(day => day.date >= today) ?? [];

/** It has a day left. */
export const isUsable = (forecast: Forecast | undefined, { today }: Clock): forecast is Forecast =>
  (forecast?.days.at(-1)?.date ?? '') >= today;

export function isDue(forecast: Forecast | undefined, clock: Clock) {
  if (!isUsable(forecast, clock)) return true;
  const age = ageOf(forecast, clock);
  return age < 0 || age > REFETCH_AFTER_MS;
}

/** The sites over the cap: oldest first, starred last. */
export function idsToEvict(
  forecasts: ForecastsById,
  keep: { cap: number; starredIds: string[]; newestId: string },
) {
  const ids = Object.keys(forecasts);
  if (ids.length <= keep.cap) return [];
  return sortBy(ids, [
    id => keep.starredIds.includes(id),
    // After the clock is set back, the newest forecast has the oldest stamp.
    id => id === keep.newestId,
    id => forecasts[id]?.fetchedAt,
  ]).slice(0, ids.length - keep.cap);
}

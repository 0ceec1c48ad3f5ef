import sortBy from 'lodash/sortBy';
import { DAY_MS, HOUR_MS } from '../trail/calendar';

export const MAX_DAYS = 15;
export const CACHE_CAP = 400;

const REFETCH_AFTER_MS = 3 * HOUR_MS;
const AGING_AFTER_MS = 6 * HOUR_MS;
const STALE_AFTER_MS = DAY_MS;

/** Null is a value that the provider did not give. */
export interface Weather {
  conditions: string | null;
  icon: string | null;
  windMph: number | null;
  windDirDeg: number | null;
}

export interface DayForecast extends Weather {
  date: string;
  highF: number | null;
  lowF: number | null;
  gustMph: number | null;
}

export interface HourForecast extends Weather {
  hour: number;
  tempF: number | null;
}

export interface Forecast {
  shelterId: string;
  fetchedAt: string;
  source: string;
  days: DayForecast[];
  /** Every day's hours; see hours.ts. */
  packedHours: string;
}

export type ForecastsById = Partial<Record<string, Forecast>>;

export const ageMs = (forecast: Forecast, now: number) => now - Date.parse(forecast.fetchedAt);

export function freshnessOf(age: number) {
  if (isStale(age)) return 'stale';
  return age > AGING_AFTER_MS ? 'aging' : 'fresh';
}

/** An age that cannot be known is trusted no more than an old one. */
export const isStale = (age: number) => age < 0 || age > STALE_AFTER_MS;

export function isDueForRefetch(forecast: Forecast, now: number) {
  const age = ageMs(forecast, now);
  return age < 0 || age >= REFETCH_AFTER_MS;
}

export const daysFrom = (forecast: Forecast | undefined, today: string) =>
  forecast?.days.filter(day => day.date >= today) ?? [];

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

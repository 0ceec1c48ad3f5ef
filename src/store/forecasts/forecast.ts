import sortBy from 'lodash/sortBy';
import type { SourceId } from '../session/sourceIds';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, trailDate } from '../trail/calendar';

export const MAX_DAYS = 15;
export const CACHE_CAP = 400;
export const FREEZING_F = 32;

export const DUE_AFTER_MS = 3 * HOUR_MS;
/** A save skips what is not yet due, and takes some minutes, so its forecasts can be this far apart. */
export const ONE_SAVE_MS = DUE_AFTER_MS + 10 * MINUTE_MS;
const CERTAIN_DAYS = 7;
const AGING_AFTER_MS = 6 * HOUR_MS;
const STALE_AFTER_MS = DAY_MS;

/** A tie for a day's usual cover goes to the earlier. */
export const COVERS = ['cloudy', 'partlyCloudy', 'clear', 'fog'] as const;

export type Cover = (typeof COVERS)[number];

/** What a source says in words. `falls.ts` decides from these and the figures what falls. */
export interface Sayings {
  saysWet: boolean;
  saysRain: boolean;
  saysSnow: boolean;
  /** Freezing rain or sleet. For this and thunder, null is unknown. */
  saysIce: boolean | null;
  saysThunder: boolean | null;
}

/** Null is a value that the source did not give. */
export interface Figures {
  /** Of rain or snow, in percent. */
  chance: number | null;
  /** All that falls, as water. */
  amountIn: number | null;
  snowIn: number | null;
  windMph: number | null;
  windDirDeg: number | null;
  gustMph: number | null;
}

export interface Report extends Figures, Sayings {
  cover: Cover | null;
}

/** A source's own figures, midnight to midnight. What the app shows is a `DaySummary`. */
export interface Day extends Report {
  date: string;
  highF: number | null;
  lowF: number | null;
}

export interface Hour extends Report {
  /** When it begins. */
  time: number;
  tempF: number | null;
  /** Relative, in percent. It is kept only where it is warm enough to matter. */
  humidity: number | null;
  /** In percent, of the whole spell of thunder that the hour is part of. */
  thunderChance: number | null;
  isObserved: boolean;
}

/** What a source says of one place. */
export type Weather = { days: Day[]; hours: Hour[] };

export interface Forecast {
  placeId: string;
  /** When the request was sent. */
  fetchedAt: number;
  sourceId: SourceId;
  days: Day[];
  /** See hours.ts. */
  packedHours: string;
}

export type ForecastsById = Partial<Record<string, Forecast>>;

export type Clock = { now: number; today: string };

export const ageOf = (forecast: Forecast, { now }: Clock) => now - forecast.fetchedAt;

/** Of the least trustworthy forecast; negative if one is from the future. */
export function worstAgeOf(forecasts: Forecast[], clock: Clock) {
  const ages = forecasts.map(forecast => ageOf(forecast, clock));
  return ages.find(age => age < 0) ?? Math.max(0, ...ages);
}

export type Freshness = 'fresh' | 'aging' | 'stale';

/** An age that cannot be known is trusted no more than an old one. */
export function freshnessOf(age: number): Freshness {
  if (age < 0 || age > STALE_AFTER_MS) return 'stale';
  return age > AGING_AFTER_MS ? 'aging' : 'fresh';
}

/** For a week or a stretch. Days without signal are normal, so it ages more slowly than one place. */
export function lenientFreshnessOf(age: number): Freshness {
  if (age < 0 || age > 3 * DAY_MS) return 'stale';
  return age > STALE_AFTER_MS ? 'aging' : 'fresh';
}

export const isStale = (forecast: Forecast, clock: Clock) =>
  freshnessOf(ageOf(forecast, clock)) === 'stale';

/** Counted from when the forecast was made: its second week gets no surer by being read later. */
export const isLessCertain = (forecast: Forecast, date: string) =>
  date >= addDays(trailDate(forecast.fetchedAt), CERTAIN_DAYS);

export const dayIn = (forecast: Forecast | undefined, date: string) =>
  forecast?.days.find(day => day.date === date);

export const daysFrom = (forecast: Forecast | undefined, today: string) =>
  forecast?.days.filter(day => day.date >= today) ?? [];

/** It has a day left. */
export const isUsable = (forecast: Forecast | undefined, { today }: Clock): forecast is Forecast =>
  (forecast?.days.at(-1)?.date ?? '') >= today;

/** By default, a forecast falls due after 3 hours. One from the future is always due. */
export function isDue(
  forecast: Forecast | undefined,
  clock: Clock,
  dueBefore = clock.now - DUE_AFTER_MS,
) {
  if (!isUsable(forecast, clock)) return true;
  return forecast.fetchedAt > clock.now || forecast.fetchedAt < dueBefore;
}

/** Those that end before this one begins. Unlike "no day left", that does not hang on the phone's clock. */
export const idsOutlivedBy = (newer: Forecast, forecasts: ForecastsById) =>
  Object.keys(forecasts).filter(
    id => (forecasts[id]?.days.at(-1)?.date ?? '') < (newer.days[0]?.date ?? ''),
  );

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

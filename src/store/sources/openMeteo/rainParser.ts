import * as v from 'valibot';
import { within } from '../../forecasts/figures';
import type { Series } from '../../rainfall/rainfall';
import { timeOfDate } from '../../rainfall/recentSnow';
import { readJson } from '../../storage/schema';
import { addDays, DAY_MS, HOUR_MS, isCalendarDate, trailDate } from '../../trail/calendar';

const MOST_HOURS = 15 * 24;

const Times = v.pipe(
  v.array(v.number()),
  v.maxLength(MOST_HOURS),
  v.everyItem((time, at, all) => time % 3600 === 0 && time === (all[0] ?? 0) + at * 3600),
);
const Place = v.object({ hourly: v.object({ time: Times, precipitation: v.array(v.unknown()) }) });

export function readRain(place: unknown, askedAt: number): Series | undefined {
  if (!v.is(Place, place)) return undefined;
  const { time, precipitation } = place.hourly;
  // An entry is the amount of the hour before it.
  const from = (time[0] ?? 0) * 1000 - HOUR_MS;
  const inches = time.map((_, at) => within(precipitation[at], 0, 60));
  const isOfNow = from < askedAt && askedAt < from + inches.length * HOUR_MS;
  return isOfNow && inches.some(amount => amount !== null)
    ? { fetchedAt: askedAt, from, inches }
    : undefined;
}

const Dates = v.pipe(
  v.array(v.pipe(v.string(), v.check(isCalendarDate))),
  v.maxLength(MOST_HOURS / 24),
  v.everyItem((date, at, [first = date]) => date === addDays(first, at)),
);
const SnowyPlace = v.object({
  daily: v.object({ time: Dates, snowfall_sum: v.array(v.unknown()) }),
});

export function readSnow(place: unknown, askedAt: number): Series | undefined {
  if (!v.is(SnowyPlace, place)) return undefined;
  const { time: dates, snowfall_sum: sums } = place.daily;
  const [first] = dates;
  const inches = dates.map((_, at) => within(sums[at], 0, 120));
  // The phone's date and the server's can differ around midnight.
  const isOfNow = dates.includes(addDays(trailDate(askedAt), -1));
  return first && isOfNow && inches.some(amount => amount !== null)
    ? { fetchedAt: askedAt, from: timeOfDate(first), stepMs: DAY_MS, inches }
    : undefined;
}

/** One entry for each place, undefined where it has nothing. Undefined unless some place has. */
export function parseRainfall(body: string, count: number, askedAt: number, read = readRain) {
  const rainfall = [readJson(v.unknown(), body) ?? []].flat().map(one => read(one, askedAt));
  return rainfall.length === count && rainfall.some(Boolean) ? rainfall : undefined;
}

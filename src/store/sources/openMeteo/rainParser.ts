import * as v from 'valibot';
import { within } from '../../forecasts/figures';
import type { Series } from '../../rainfall/rainfall';
import { readJson } from '../../storage/schema';
import { HOUR_MS } from '../../trail/calendar';

const MOST_HOURS = 15 * 24;

const Times = v.pipe(
  v.array(v.number()),
  v.maxLength(MOST_HOURS),
  v.everyItem((time, at, all) => time % 3600 === 0 && time === (all[0] ?? 0) + at * 3600),
);
const Place = v.object({ hourly: v.object({ time: Times, precipitation: v.array(v.unknown()) }) });

function readPlace(place: unknown, askedAt: number): Series | undefined {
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

/** One entry for each ford, undefined where it has nothing. Undefined unless some ford has. */
export function parseRainfall(body: string, fordCount: number, askedAt: number) {
  const rainfall = [readJson(v.unknown(), body) ?? []].flat().map(one => readPlace(one, askedAt));
  return rainfall.length === fordCount && rainfall.some(Boolean) ? rainfall : undefined;
}

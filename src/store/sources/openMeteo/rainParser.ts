import * as v from 'valibot';
import { within } from '../../forecasts/figures';
import { RAIN_HOURS, type Rainfall } from '../../rainfall/rainfall';
import { readJson } from '../../storage/schema';
import { HOUR_MS, startOfHour } from '../../trail/calendar';

const MOST_HOURS = 15 * 24;

const Times = v.pipe(
  v.array(v.number()),
  v.maxLength(MOST_HOURS),
  v.everyItem((time, at, all) => time % 3600 === 0 && time === (all[0] ?? 0) + at * 3600),
);
const Place = v.object({ hourly: v.object({ time: Times, precipitation: v.array(v.unknown()) }) });

function readPlace({ hourly }: v.InferOutput<typeof Place>, askedAt: number): Rainfall | undefined {
  // An entry is the amount of the hour before it.
  const from = (hourly.time[0] ?? 0) * 1000 - HOUR_MS;
  const inches = hourly.time.map((_, at) => within(hourly.precipitation[at], 0, 60));
  const present = (startOfHour(askedAt) - from) / HOUR_MS;
  const recent = inches.slice(Math.max(present - RAIN_HOURS, 0), present + 1);
  const isWhole = recent.length > RAIN_HOURS && !recent.includes(null);
  return isWhole ? { fetchedAt: askedAt, from, inches } : undefined;
}

/** One entry for each ford; undefined unless every one has the three days up to now. */
export function parseRainfall(body: string, fordCount: number, askedAt: number) {
  const places = [readJson(v.union([Place, v.array(Place)]), body) ?? []].flat();
  const rainfall = places.flatMap(place => readPlace(place, askedAt) ?? []);
  return places.length === fordCount && rainfall.length === fordCount ? rainfall : undefined;
}

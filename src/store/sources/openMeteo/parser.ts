import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sum from 'lodash/sum';
import * as v from 'valibot';
import { highest, lowest, toDay, toHour, within } from '../../forecasts/figures';
import { MAX_DAYS, type Cover, type Hour, type Weather } from '../../forecasts/forecast';
import { readJson } from '../../storage/schema';
import { HOUR_MS, instantOf, trailDate } from '../../trail/calendar';
import { readThunder } from './thunder';

export const VARIABLES = [
  'temperature_2m',
  'precipitation_probability',
  'precipitation',
  'snowfall',
  'cloud_cover',
  'weather_code',
  'wind_speed_10m',
  'wind_direction_10m',
  'wind_gusts_10m',
  'thunderstorm_probability',
  'freezing_rain_probability',
  'ice_pellets_probability',
  'relative_humidity_2m',
] as const;

const ICE_SHARE = 20;
const FOG_CODES: unknown[] = [45, 48];
const YEAR_2000 = 946_684_800;
const YEAR_2100 = 4_102_444_800;

const Times = v.pipe(
  v.array(v.pipe(v.number(), v.minValue(YEAR_2000), v.maxValue(YEAR_2100))),
  v.maxLength((MAX_DAYS + 1) * 24),
  v.everyItem((time, at, all) => time % 3600 === 0 && time > (all[at - 1] ?? 0)),
);
const Place = v.object({ hourly: v.looseObject({ time: Times }) });

type EntryReader = (variable: (typeof VARIABLES)[number]) => unknown;

const percent = (value: unknown) => within(value, 0, 100);

/** Null if a missing share could have made it ice. */
function saysIce(ends: EntryReader[]) {
  const shares = ends.map(entry =>
    [entry('freezing_rain_probability'), entry('ice_pellets_probability')].map(percent),
  );
  if (shares.some(both => sum(both) >= ICE_SHARE)) return true;
  return shares.flat().includes(null) ? null : false;
}

/** `weather_code` gives only fog: for this model it misses thunder and ice, and is often wet when dry. */
function coverOf(atStart: EntryReader): Cover | null {
  if (FOG_CODES.includes(atStart('weather_code'))) return 'fog';
  const cloud = within(atStart('cloud_cover'), 0, 100);
  if (cloud === null) return null;
  return cloud < 20 ? 'clear' : cloud < 80 ? 'partlyCloudy' : 'cloudy';
}

function readHours({ hourly }: v.InferOutput<typeof Place>, askedAt: number) {
  const cell = (column: unknown, at: number) => (Array.isArray(column) ? column[at] : null);
  const entries = hourly.time.map((time, at) => ({
    time: time * 1000,
    percent: percent(cell(hourly.thunderstorm_probability, at)),
  }));
  const thunder = readThunder(entries, askedAt);
  return hourly.time.map((time, at) => {
    const next = hourly.time[at + 1] === time + 3600 ? at + 1 : -1;
    const atStart: EntryReader = variable => cell(hourly[variable], at);
    const atEnd: EntryReader = variable => cell(hourly[variable], next);
    const bothEnds = [atStart, atEnd];
    return toHour(time * 1000, {
      cover: coverOf(atStart),
      tempF: atStart('temperature_2m'),
      humidity: atStart('relative_humidity_2m'),
      windMph: atStart('wind_speed_10m'),
      windDirDeg: atStart('wind_direction_10m'),
      // These are given for the hour before, so the next entry has this hour's.
      chance: atEnd('precipitation_probability'),
      amountIn: atEnd('precipitation'),
      snowIn: atEnd('snowfall'),
      ...thunder[next],
      // These are given for an instant.
      gustMph: max(bothEnds.map(entry => within(entry('wind_gusts_10m'), 0, 250))),
      saysIce: saysIce(bothEnds),
    });
  });
}

/**
 * The model ends in nulls, part-way through a day. One other hour may be missing: the reply
 * keeps one offset, so on the day when the clocks go back it can begin an hour after midnight.
 */
function isWhole(date: string, hours: Hour[]) {
  const end = instantOf(date, 24);
  const known = hours.filter(({ tempF }) => tempF !== null);
  const length = (end - instantOf(date, 0)) / HOUR_MS;
  return known.at(-1)?.time === end - HOUR_MS && known.length >= length - 1;
}

function readPlace(place: unknown, askedAt: number): Weather | undefined {
  const parsed = v.safeParse(Place, place);
  if (!parsed.success) return undefined;
  const byDate = groupBy(readHours(parsed.output, askedAt), ({ time }) => trailDate(time));
  const whole = Object.entries(byDate)
    .filter(day => isWhole(...day))
    .slice(0, MAX_DAYS);
  const days = whole.map(([date, hours]) =>
    toDay(date, { highF: highest(hours, 'tempF'), lowF: lowest(hours, 'tempF') }),
  );
  return days.length > 0 ? { days, hours: whole.flatMap(([, hours]) => hours) } : undefined;
}

/** One entry for each place in the reply. An error part-way keeps status 200, but is not JSON. */
export function parseForecasts(body: string, askedAt: number) {
  const reply = readJson(v.unknown(), body) ?? [];
  return (Array.isArray(reply) ? reply : [reply]).map(place => readPlace(place, askedAt));
}

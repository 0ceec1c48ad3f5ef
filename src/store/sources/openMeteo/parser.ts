import groupBy from 'lodash/groupBy';
import * as v from 'valibot';
import { highest, lowest, toDay, toHour, within } from '../../forecasts/figures';
import { FREEZING_F, MAX_DAYS, type Hour, type Sky, type Weather } from '../../forecasts/forecast';
import { readJson } from '../../storage/schema';
import { HOUR_MS, instantOf, trailDate } from '../../trail/calendar';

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
] as const;

const FOG_CODES: unknown[] = [45, 48];
const YEAR_2000 = 946_684_800;
const YEAR_2100 = 4_102_444_800;

const Times = v.pipe(
  v.array(v.pipe(v.number(), v.minValue(YEAR_2000), v.maxValue(YEAR_2100))),
  v.maxLength((MAX_DAYS + 1) * 24),
  v.everyItem((time, at, all) => time % 3600 === 0 && time > (all[at - 1] ?? 0)),
);
const Place = v.object({ hourly: v.looseObject({ time: Times }) });

type Reading = (variable: (typeof VARIABLES)[number]) => unknown;

const percent = (value: unknown) => within(value, 0, 100) ?? 0;

/** Not `weather_code`, which for this model misses thunder and ice, and is often wet when dry. */
function skyOf(hour: Hour, atStart: Reading, during: Reading): Sky | null {
  const chance = hour.chance ?? 0;
  if (percent(during('thunderstorm_probability')) >= 15) return 'thunder';
  if (chance >= 20 && percent(during('freezing_rain_probability')) >= 20) return 'ice';
  if (chance >= 30) return hour.snowIn || (hour.tempF ?? Infinity) <= FREEZING_F ? 'snow' : 'rain';
  if (FOG_CODES.includes(atStart('weather_code'))) return 'fog';
  const cloud = within(atStart('cloud_cover'), 0, 100);
  if (cloud === null) return null;
  return cloud < 20 ? 'clear' : cloud < 80 ? 'partlyCloudy' : 'cloudy';
}

function readHours({ hourly }: v.InferOutput<typeof Place>) {
  const cell = (column: unknown, at: number) => (Array.isArray(column) ? column[at] : null);
  return hourly.time.map((time, at) => {
    // What falls, and the gust, are given for the hour before: the next entry has this hour's.
    const next = hourly.time[at + 1] === time + 3600 ? at + 1 : -1;
    const during: Reading = variable => cell(hourly[variable], next);
    const atStart: Reading = variable => cell(hourly[variable], at);
    const hour = toHour(time * 1000, {
      tempF: atStart('temperature_2m'),
      windMph: atStart('wind_speed_10m'),
      windDirDeg: atStart('wind_direction_10m'),
      chance: during('precipitation_probability'),
      amountIn: during('precipitation'),
      snowIn: during('snowfall'),
      gustMph: during('wind_gusts_10m'),
    });
    return Object.assign(hour, { sky: skyOf(hour, atStart, during) });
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

function readPlace(place: unknown): Weather | undefined {
  const parsed = v.safeParse(Place, place);
  if (!parsed.success) return undefined;
  const byDate = groupBy(readHours(parsed.output), ({ time }) => trailDate(time));
  const whole = Object.entries(byDate)
    .filter(day => isWhole(...day))
    .slice(0, MAX_DAYS);
  const days = whole.map(([date, hours]) =>
    toDay(date, { highF: highest(hours, 'tempF'), lowF: lowest(hours, 'tempF') }),
  );
  return days.length > 0 ? { days, hours: whole.flatMap(([, hours]) => hours) } : undefined;
}

/** One entry for each place in the reply. An error part-way keeps status 200, but is not JSON. */
export function parseForecasts(body: string) {
  const reply = readJson(v.unknown(), body) ?? [];
  return (Array.isArray(reply) ? reply : [reply]).map(readPlace);
}

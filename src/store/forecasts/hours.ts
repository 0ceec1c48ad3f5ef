import { readJson } from '../storage/schema';
import { addDays, HOUR_MS, instantOf } from '../trail/calendar';
import { ColumnsSchema, toColumns, toRows } from './columns';
import { toHour } from './figures';
import type { Forecast, Hour } from './forecast';

// Hours are most of a forecast, so they stay in one string, which launch need not parse.

/** `step` is the hours since the row before, or since 1970 in the first. */
export const packHours = (hours: Hour[]) =>
  JSON.stringify(
    toColumns(
      hours.map(({ time, ...rest }, at) => ({
        step: (time - (hours[at - 1]?.time ?? 0)) / HOUR_MS,
        ...rest,
      })),
    ),
  );

function unpackHours(packed: string) {
  let time = 0;
  return toRows(readJson(ColumnsSchema, packed) ?? {}).map(row => {
    time += Number(row.step) * HOUR_MS;
    return toHour(time, row);
  });
}

const unpacked = new WeakMap<Forecast, Hour[]>();

/** From `from` up to, but not including, `to`. */
export function hoursBetween(forecast: Forecast, from: number, to = Infinity) {
  const hours = unpacked.get(forecast) ?? unpackHours(forecast.packedHours);
  unpacked.set(forecast, hours);
  return hours.filter(({ time }) => time >= from && time < to);
}

export const hoursOn = (forecast: Forecast, date: string) =>
  hoursBetween(forecast, instantOf(date, 0), instantOf(addDays(date, 1), 0));

/** Observed hours come from stations up to 50 miles away, at any height. */
export const withoutObserved = (hours: Hour[]) => hours.filter(hour => !hour.isObserved);

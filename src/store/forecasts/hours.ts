import { readJson } from '../storage/schema';
import { HOUR_MS, instantOf } from '../trail/calendar';
import { ColumnsSchema, rowsOf, toColumns } from './columns';
import { toHour } from './figures';
import type { Forecast, Hour } from './forecast';

// Hours are most of a forecast, so they stay in one string, which launch need not parse.

/** `step` is the hours since the row before, or since 1970 in the first. */
export function packHours(hours: Hour[]) {
  const stepTo = (time: number, at: number) => (time - (hours[at - 1]?.time ?? 0)) / HOUR_MS;
  const rows = hours.map(({ time, ...rest }, at) => ({ step: stepTo(time, at), ...rest }));
  return JSON.stringify(toColumns(rows));
}

const unpacked = new WeakMap<Forecast, { hours: Hour[]; rest: ReturnType<typeof rowsOf> }>();

/** From `from` up to, but not including, `to`. A list's row needs only the first day or two. */
export function hoursBetween(forecast: Forecast, from: number, to = Infinity) {
  const columns = () => readJson(ColumnsSchema, forecast.packedHours) ?? {};
  const { hours, rest } = unpacked.get(forecast) ?? { hours: [], rest: rowsOf(columns()) };
  unpacked.set(forecast, { hours, rest });
  for (let last = hours.at(-1)?.time ?? 0; last < to;) {
    const { value: row } = rest.next();
    if (!row) break;
    last += Number(row.step) * HOUR_MS;
    hours.push(toHour(last, row));
  }
  return hours.filter(({ time }) => time >= from && time < to);
}

export const hoursOn = (forecast: Forecast, date: string) =>
  hoursBetween(forecast, instantOf(date, 0), instantOf(date, 24));

/** Observed hours come from stations up to 50 miles away, at any height. */
export const withoutObserved = (hours: Hour[]) => hours.filter(hour => !hour.isObserved);

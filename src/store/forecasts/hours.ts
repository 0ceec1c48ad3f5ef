import sortedIndex from 'lodash/sortedIndex';
import { readJson } from '../storage/schema';
import { HOUR_MS, instantOf } from '../trail/calendar';
import { onceEach } from '../trail/remember';
import type { Span } from '../trail/spans';
import { ColumnsSchema, rowAt, tableOf, toColumns } from './columns';
import { toHour } from './figures';
import type { Forecast, Hour } from './forecast';

type Packed = Pick<Forecast, 'packedHours'>;

// Hours are most of a forecast, so they stay in one string, which launch need not parse.

/** `step` is the hours since the row before, or since 1970 in the first. */
export function packHours(hours: Hour[]) {
  const stepTo = (time: number, at: number) => (time - (hours[at - 1]?.time ?? 0)) / HOUR_MS;
  const rows = hours.map(({ time, ...rest }, at) => ({ step: stepTo(time, at), ...rest }));
  return JSON.stringify(toColumns(rows));
}

const unpack = onceEach(({ packedHours }: Packed) => {
  const table = tableOf(readJson(ColumnsSchema, packedHours) ?? {});
  let time = 0;
  const times = (table.step ?? []).map(step => (time += Number(step) * HOUR_MS));
  // A list's row needs only the first day or two, so an hour is made when it is first asked for.
  const made: Hour[] = [];
  const hourAt = (at: number) => (made[at] ??= toHour(times[at] ?? 0, rowAt(table, at)));
  return { times, hourAt, hasSnow: table.snowIn?.some(Boolean) };
});

/** From `from` up to, but not including, `to`. */
export function hoursBetween(forecast: Packed, from: number, to = Infinity) {
  const { times, hourAt } = unpack(forecast);
  const hours: Hour[] = [];
  for (let at = sortedIndex(times, from); (times[at] ?? Infinity) < to; at += 1) {
    hours.push(hourAt(at));
  }
  return hours;
}

/** Most forecasts have none, and their hours need not be made to find that out. */
export const hasSnowyHour = (forecast: Packed) => !!unpack(forecast).hasSnow;

export const hoursOn = (forecast: Forecast, date: string) =>
  hoursBetween(forecast, instantOf(date, 0), instantOf(date, 24));

/** Observed hours come from stations up to 50 miles away, at any height. */
export const withoutObserved = (hours: Hour[]) => hours.filter(hour => !hour.isObserved);

export const hoursDuring = (forecast: Forecast, { from, to }: Span) =>
  withoutObserved(hoursBetween(forecast, from, to));

const NO_HOURS = packHours([]);
const FEWEST_DAYS = 3;

/** It is better than nothing, but a stretch is not saved by it. */
export const isThin = ({ days, packedHours }: Forecast) =>
  days.length < FEWEST_DAYS || packedHours === NO_HOURS;

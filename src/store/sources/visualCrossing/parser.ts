import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { toDay, toHour } from '../../forecasts/figures';
import { MAX_DAYS, type Hour, type Weather } from '../../forecasts/forecast';
import { listOfValid, readJson } from '../../storage/schema';
import { HOUR_MS, instantOf, isCalendarDate, trailHour } from '../../trail/calendar';
import { skyOf } from './sky';

const MAX_HOURS_IN_A_DAY = 25;

const Hours = listOfValid(v.looseObject({ datetime: v.pipe(v.string(), v.isoTimeSecond()) }));
const Days = listOfValid(v.looseObject({ datetime: v.pipe(v.string(), v.check(isCalendarDate)) }));
const Timeline = v.object({ days: v.array(v.unknown()) });

const figuresOf = (period: Record<string, unknown>) => ({
  sky: skyOf(period),
  chance: period.precipprob,
  amountIn: period.precip,
  snowIn: period.snow,
  windMph: period.windspeed,
  windDirDeg: period.winddir,
  gustMph: period.windgust,
  tempF: period.temp,
  highF: period.tempmax,
  lowF: period.tempmin,
  isObserved: period.source === 'obs',
});

function readHours(date: string, listed: unknown) {
  const periods = Array.isArray(listed) ? v.parse(Hours, listed.slice(0, MAX_HOURS_IN_A_DAY)) : [];
  const hours: Hour[] = [];
  for (const period of sortBy(periods, 'datetime')) {
    const clockHour = Number(period.datetime.slice(0, 2));
    const first = instantOf(date, clockHour);
    // When the clocks go back, 1 AM comes twice.
    const time = Math.max(first, (hours.at(-1)?.time ?? 0) + HOUR_MS);
    if (trailHour(time) === clockHour) hours.push(toHour(time, figuresOf(period)));
  }
  return hours;
}

export function readDays(listed: unknown[]): Weather {
  const days = sortBy(uniqBy(v.parse(Days, listed), 'datetime'), 'datetime').slice(0, MAX_DAYS);
  return {
    days: days.map(day => toDay(day.datetime, figuresOf(day))),
    hours: days.flatMap(day => readHours(day.datetime, day.hours)),
  };
}

/** Undefined unless the body is whole and has a dated day with a high and a low. */
export function parseTimeline(body: string) {
  const weather = readDays(readJson(Timeline, body)?.days ?? []);
  return weather.days.some(day => day.highF !== null && day.lowF !== null) ? weather : undefined;
}

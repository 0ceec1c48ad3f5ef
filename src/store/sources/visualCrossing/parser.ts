import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { toDay, toHour, within } from '../../forecasts/figures';
import { MAX_DAYS, type Hour, type Weather } from '../../forecasts/forecast';
import { listOfValid, readJson } from '../../storage/schema';
import { HOUR_MS, instantOf, isCalendarDate, trailHour } from '../../trail/calendar';
import { spreadTotals } from './totals';
import { readWords } from './words';

const MAX_HOURS_IN_A_DAY = 25;
/** No real reply has been seen to say "thunder", so it is read from the risk and the chance. */
const THUNDER_FROM = { risk: 30, chance: 30 };

const Hours = listOfValid(v.looseObject({ datetime: v.pipe(v.string(), v.isoTimeSecond()) }));
const Days = listOfValid(v.looseObject({ datetime: v.pipe(v.string(), v.check(isCalendarDate)) }));
const Timeline = v.object({ days: v.array(v.unknown()) });

type Period = Record<string, unknown>;

/** A day's risk and chance are its highest, and may be of different hours, so its hours decide. */
function risksThunder({ severerisk, precipprob, hours }: Period) {
  const hasHourlyRisk =
    Array.isArray(hours) && hours.some(hour => typeof hour?.severerisk === 'number');
  return (
    !hasHourlyRisk &&
    (within(severerisk, 0, 100) ?? 0) >= THUNDER_FROM.risk &&
    (within(precipprob, 0, 100) ?? 0) >= THUNDER_FROM.chance
  );
}

const figuresOf = (period: Period) => ({
  ...readWords(period),
  ...(risksThunder(period) && { saysThunder: true }),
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
  const weather = {
    days: days.map(day => toDay(day.datetime, figuresOf(day))),
    hours: days.flatMap(day => readHours(day.datetime, day.hours)),
  };
  return { days: weather.days, hours: spreadTotals(weather) };
}

/** Undefined unless the body is whole and has a dated day with a high and a low. */
export function parseTimeline(body: string) {
  const weather = readDays(readJson(Timeline, body)?.days ?? []);
  return weather.days.some(day => day.highF !== null && day.lowF !== null) ? weather : undefined;
}

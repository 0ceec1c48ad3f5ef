import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { highest, lowest, toDay, toHour, within } from '../../forecasts/figures';
import { MAX_DAYS, type Day, type Hour, type Weather } from '../../forecasts/forecast';
import { listOfValid, readJson } from '../../storage/schema';
import { HOUR_MS, instantOf, isCalendarDate, trailDate, trailHour } from '../../trail/calendar';
import { toHoursThatBegin } from './stamps';
import { spreadChances, spreadTotals } from './totals';
import { readWords } from './words';

const MAX_HOURS_IN_A_DAY = 25;
/** No real reply has been seen to say "thunder", so it is read from the risk and the chance. */
const THUNDER_FROM = { risk: 30, hourlyChance: 15, laterChance: 30 };
const HOURLY_CHANCES_FOR_MS = 36 * HOUR_MS;

const ClockStamp = v.object({ datetime: v.pipe(v.string(), v.isoTimeSecond()) });
const Days = listOfValid(v.looseObject({ datetime: v.pipe(v.string(), v.check(isCalendarDate)) }));
const Timeline = v.object({ days: v.array(v.unknown()) });

type Period = Record<string, unknown>;
type Stamp = { time: number; chance: number | null; period: Period };

function risksThunder(severerisk: unknown, chance: number | null, leastChance: number) {
  const risk = within(severerisk, 0, 100);
  if (risk === null) return null;
  return risk >= THUNDER_FROM.risk && (chance === null ? null : chance >= leastChance);
}

/** By the Magnus formula. */
function humidityOf({ temp, dew }: Period) {
  if (typeof temp !== 'number' || within(dew, -100, 130) === null) return null;
  const pressureAt = (tempF: number) => Math.exp((17.625 * (tempF - 32)) / (tempF + 405.472));
  return Math.min(Math.round((100 * pressureAt(Number(dew))) / pressureAt(temp)), 100);
}

function figuresOf(period: Period, chance: number | null, hasRisk: boolean | null) {
  const words = readWords(period);
  const signs = [words.saysThunder, hasRisk];
  return {
    ...words,
    saysThunder: signs.includes(true) || (signs.includes(null) ? null : false),
    chance,
    amountIn: period.precip,
    snowIn: period.snow,
    windMph: period.windspeed,
    windDirDeg: period.winddir,
    gustMph: period.windgust,
  };
}

/** A day's risk and chance are its highest, and may be of different hours, so its hours decide. */
function readDay(day: Period & { datetime: string }) {
  const { hours, severerisk, tempmax, tempmin } = day;
  const chance = within(day.precipprob, 0, 100);
  const hasHourlyRisk =
    Array.isArray(hours) && hours.some(hour => typeof hour?.severerisk === 'number');
  const hasRisk = !hasHourlyRisk && risksThunder(severerisk, chance, THUNDER_FROM.laterChance);
  return toDay(day.datetime, { ...figuresOf(day, chance, hasRisk), highF: tempmax, lowF: tempmin });
}

function stampsOn(date: string, listed: unknown) {
  const hours: unknown[] = Array.isArray(listed) ? listed.slice(0, MAX_HOURS_IN_A_DAY) : [];
  // Checked and not copied, since a reply has 360 of them.
  const periods = hours.filter((hour): hour is Period & { datetime: string } =>
    v.is(ClockStamp, hour),
  );
  const stamps: Stamp[] = [];
  for (const period of sortBy(periods, 'datetime')) {
    const clockHour = Number(period.datetime.slice(0, 2));
    const first = instantOf(date, clockHour);
    // When the clocks go back, 1 AM comes twice.
    const time = Math.max(first, (stamps.at(-1)?.time ?? 0) + HOUR_MS);
    const chance = within(period.precipprob, 0, 100);
    if (trailHour(time) === clockHour) stamps.push({ time, chance, period });
  }
  return stamps;
}

function readStamp({ time, chance, period }: Stamp, askedAt: number) {
  const scale = time - askedAt <= HOURLY_CHANCES_FOR_MS ? 'hourlyChance' : 'laterChance';
  return toHour(time, {
    ...figuresOf(period, chance, risksThunder(period.severerisk, chance, THUNDER_FROM[scale])),
    tempF: period.temp,
    humidity: humidityOf(period),
    isObserved: period.source === 'obs',
  });
}

/** Just after midnight, a day's figures include an observation that none of its hours shows. */
function withoutObservation(day: Day, stamped: Hour[], hours: Hour[]) {
  const onDay = (some: Hour[]) => some.filter(({ time }) => trailDate(time) === day.date);
  const hasObserved = (some: Hour[]) => onDay(some).some(({ isObserved }) => isObserved);
  if (!hasObserved(stamped) || hasObserved(hours)) return day;
  const own = onDay(hours);
  return toDay(day.date, { highF: highest(own, 'tempF'), lowF: lowest(own, 'tempF') });
}

export function readDays(listed: unknown[], askedAt: number): Weather {
  const periods = sortBy(uniqBy(v.parse(Days, listed), 'datetime'), 'datetime').slice(0, MAX_DAYS);
  const days = periods.map(readDay);
  const stamps = periods.flatMap(day => stampsOn(day.datetime, day.hours));
  const stamped = spreadChances(days, stamps).map(stamp => readStamp(stamp, askedAt));
  const hours = toHoursThatBegin(spreadTotals({ days, hours: stamped }), askedAt);
  const [first, ...later] = days;
  return { days: first ? [withoutObservation(first, stamped, hours), ...later] : [], hours };
}

/** Undefined unless the body is whole and has a dated day with a high and a low. */
export function parseTimeline(body: string, askedAt: number) {
  const weather = readDays(readJson(Timeline, body)?.days ?? [], askedAt);
  return weather.days.some(day => day.highF !== null && day.lowF !== null) ? weather : undefined;
}

// The words of a satellite message, which its reader must understand with no key.
import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';
import { FALL_DURING, mergeHazards, type Hazard } from '../../forecasts/hazards';
import type { Units } from '../../settings/settings';
import { degreesIn, rainAmountIn, snowDepthIn, speedIn } from '../../settings/units';
import { dayOfMonth, monthOf, trailDate, trailHour, weekdayOf } from '../../trail/calendar';
import type { PlanDay } from '../weather/days';
import { isRainUnknown } from '../weather/fordings';
import { nameSpot, shortName } from '../route/spotName';
import { hasForecast } from '../weather/weatherSum';

const LONGEST_STOP = 14;
const LONGEST_EVENT = 40;
/** Any less rounds to nothing. */
const LEAST_INCHES = 0.05;

/** Well inside the GSM basic set, outside which a message holds only 70. */
const plain = (text: string) =>
  deburr(text)
    .replace(/[^A-Za-z0-9.'/-]+/g, ' ')
    .trim();

export const weekday = (date: string) => weekdayOf(date).slice(0, 2);
export const monthAndDay = (date: string) => `${monthOf(date)}${dayOfMonth(date)}`;
export const hour = (time: number) =>
  `${trailHour(time) % 12 || 12}${trailHour(time) < 12 ? 'a' : 'p'}`;

const degrees = (tempF: number, units: Units) => `${degreesIn(units, tempF)}${units.temp}`;

export const nameLow = (lowF: number, units: Units) => `lo${degrees(lowF, units)}`;

export const nameEvent = (event: string) =>
  plain(event).replace('Advisory', 'Adv').slice(0, LONGEST_EVENT).trim() || 'Alert';

export function nameStop({ leg }: PlanDay, units: Units) {
  const words = plain(shortName(nameSpot(leg.to, units)))
    .replace('Mountain', 'Mtn')
    .split(' ');
  while (words.length > 2 && words.join(' ').length > LONGEST_STOP) words.pop();
  return words.join(' ');
}

function when({ spans }: Hazard, date: string) {
  const first = spans[0];
  const last = spans.at(-1);
  if (!first || !last) return '';
  const dayOf = (time: number) => (trailDate(time) === date ? '' : `${weekday(trailDate(time))} `);
  // An end on the next day needs no name if it is earlier on the clock.
  const endDay =
    trailHour(last.to) < trailHour(first.from) || dayOf(first.from) ? '' : dayOf(last.to);
  return ` ${dayOf(first.from)}${hour(first.from)}-${endDay}${hour(last.to)}`;
}

/** Every hazard, worst first; then the fords, whatever else falls, and what is not known. */
export function namesOn(day: PlanDay, units: Units) {
  const parts = day.before ? [day.before, day.weather] : [day.weather];
  function nameSum(name: string, field: 'snowIn' | 'rainIn', convert: typeof rainAmountIn) {
    const inches = day.weather[field] + (day.before?.[field] ?? 0);
    const { figure, unit } = convert(units, Math.round(inches * 10) / 10);
    return inches >= LEAST_INCHES ? `${name} ${figure}${unit}` : name;
  }
  function nameHazard(hazard: Hazard) {
    const { kind } = hazard;
    const figure = hazard.figure ?? 0;
    if (kind === 'thunder' || kind === 'ice') return `${kind}${when(hazard, day.leg.date)}`;
    if (kind === 'snow') return nameSum('snow', 'snowIn', snowDepthIn);
    if (kind === 'heavyRain') return nameSum('heavy rain', 'rainIn', rainAmountIn);
    if (kind === 'coldRain') return 'cold rain';
    if (kind === 'gusts') return `gusts ${speedIn(units, figure)}${units.wind}`;
    return `${kind === 'heat' ? 'heat' : 'feels'} ${degrees(figure, units)}`;
  }

  const hazards = mergeHazards(parts.flatMap(part => part.hazards));
  const said = hazards.flatMap(({ kind }) =>
    kind === 'thunder' ? [kind, 'rain'] : FALL_DURING[kind],
  );
  const falls = uniq(parts.flatMap(({ spells }) => spells.map(({ kind }) => kind)));
  const isBlank = !parts.some(hasForecast);
  return [
    ...hazards.map(nameHazard),
    day.fordings.some(({ rain }) => rain?.mayBeHigh) && 'ford may be high',
    day.fordings.some(isRainUnknown) && 'ford unknown',
    day.fordings.some(({ ford }) => ford.ferry) && 'Kennebec by ferry',
    parts.some(({ gaps }) => gaps.length > 0) && (isBlank ? 'no fcst' : 'part no fcst'),
    parts.some(({ unknown }) => unknown.length > 0) && 'part unknown',
    ...falls.filter(fall => !said.includes(fall)),
  ].filter(name => name !== false);
}

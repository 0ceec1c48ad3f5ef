import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';
import { isSevere } from '../alerts/alert';
import type { Notice } from '../alerts/notices';
import { FALL_DURING, mergeHazards, type Hazard } from '../forecasts/hazards';
import type { Units } from '../settings/settings';
import { degreesIn, rainAmountIn, snowDepthIn, speedIn } from '../settings/units';
import { dayOfMonth, monthOf, trailDate, trailHour, weekdayOf } from '../trail/calendar';
import type { PlanDay } from './days';
import { forecastsOf } from './reach';
import { nameSpot, shortName } from './spotName';

// One message of a satellite messenger, which its reader must understand with no key.

const MOST_CHARACTERS = 160;
/** A weekday's two letters would come round again. */
const MOST_DAYS = 7;
const LONGEST_STOP = 14;
const MOST_WARNING_CHARACTERS = 75;

/** Well inside the GSM basic set, outside which a message holds only 70. */
const plain = (text: string) =>
  deburr(text)
    .replace(/[^A-Za-z0-9.'/-]+/g, ' ')
    .trim();

const weekday = (date: string) => weekdayOf(date).slice(0, 2);
const hour = (time: number) => `${trailHour(time) % 12 || 12}${trailHour(time) < 12 ? 'a' : 'p'}`;
const amount = ({ figure, unit }: { figure: number; unit: string }) => `${figure}${unit}`;
const degrees = (tempF: number, units: Units) => `${degreesIn(units, tempF)}${units.temp}`;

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

function nameHazard(hazard: Hazard, date: string, units: Units) {
  const { kind, figure } = hazard;
  if (kind === 'thunder' || kind === 'ice') return `${kind}${when(hazard, date)}`;
  if (kind === 'coldRain') return 'cold rain';
  if (kind === 'snow')
    return figure === null ? 'snow' : `snow ${amount(snowDepthIn(units, figure))}`;
  if (kind === 'heavyRain') return `rain ${amount(rainAmountIn(units, figure ?? 0))}`;
  if (kind === 'gusts') return `gusts ${speedIn(units, figure ?? 0)}${units.wind}`;
  return `${kind === 'heat' ? 'heat' : 'feels'} ${degrees(figure ?? 0, units)}`;
}

function nameStop({ leg }: PlanDay, units: Units) {
  const words = plain(shortName(nameSpot(leg.to, units)))
    .replace('Mountain', 'Mtn')
    .split(' ');
  while (words.length > 2 && words.join(' ').length > LONGEST_STOP) words.pop();
  return words.join(' ');
}

function describeDay(day: PlanDay, units: Units) {
  const { date } = day.leg;
  const parts = day.before ? [day.before, day.weather] : [day.weather];
  const hazards = mergeHazards(parts.flatMap(part => part.hazards));
  const falls = uniq(parts.flatMap(({ spells }) => spells.map(({ kind }) => kind)));
  const isBlank = parts.every(({ forecasts }) => forecasts.length === 0);
  const weather = [
    ...hazards.map(hazard => nameHazard(hazard, date, units)),
    ...falls.filter(fall => !hazards.some(({ kind }) => FALL_DURING[kind] === fall)),
    ...(day.fordings.some(({ rain }) => rain?.mayBeHigh) ? ['ford may be high'] : []),
    ...(parts.some(({ unknown }) => unknown.length > 0) ? ['part unknown'] : []),
    ...(parts.some(({ gaps }) => gaps.length > 0) ? [isBlank ? 'no fcst' : 'part no fcst'] : []),
  ];
  const low = day.lowF === null ? '' : ` lo${degrees(day.lowF, units)}`;
  return `${weekday(date)} ${weather.length > 0 ? `${weather.join(' ')}, ` : ''}${nameStop(day, units)}${low}.`;
}

/** Worst first. If there are too many to name, the rest are counted. */
function describeWarnings(notices: Notice[]) {
  const warnings = notices.filter(notice => isSevere(notice) || /warning/i.test(notice.event));
  const all = uniq(warnings.map(({ event }) => `${plain(event)}.`));
  const named = [...all];
  while (named.join(' ').length > MOST_WARNING_CHARACTERS) named.pop();
  const unnamed = all.length - named.length;
  return unnamed > 0 ? [...named, `+${unnamed} warnings.`] : named;
}

/** Whole days drop from the end until it fits, so that no day is listed without its hazards. */
export function messageOf(days: PlanDay[], notices: Notice[], units: Units, isSample: boolean) {
  function textOf(listed: PlanDay[]) {
    const times = forecastsOf(listed.length > 0 ? listed : days).map(({ fetchedAt }) => fetchedAt);
    const oldest = Math.min(...times);
    const made = times.length > 0 && trailDate(oldest);
    const isCutShort = listed.length === 0 && days.length > 0;
    return [
      ...(isSample ? ['SAMPLE, not a forecast.'] : []),
      made ? `${monthOf(made)}${dayOfMonth(made)} ${hour(oldest)} fcst.` : 'No fcst.',
      ...describeWarnings(notices),
      ...listed.map(day => describeDay(day, units)),
      ...(isCutShort ? ['Too many hazards to list.'] : []),
    ].join(' ');
  }
  const listed = days.slice(0, MOST_DAYS);
  while (listed.length > 0 && textOf(listed).length > MOST_CHARACTERS) listed.pop();
  return textOf(listed);
}

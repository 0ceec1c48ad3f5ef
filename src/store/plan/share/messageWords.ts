// The words of a satellite message, which its reader must understand with no key.
import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { HAZARD_KINDS, mergeHazards, type Hazard, type HazardKind } from '../../forecasts/hazards';
import { wordHazard, type FigureWriters } from '../../forecasts/hazardWords';
import { says } from '../../forecasts/outlook';
import type { Units } from '../../settings/settings';
import { degreesIn, fallenSnowIn, rainAmountIn, snowDepthIn, speedIn } from '../../settings/units';
import {
  dayOfMonth,
  HOUR_MS,
  monthOf,
  trailDate,
  trailHour,
  weekdayOf,
} from '../../trail/calendar';
import type { Span } from '../../trail/spans';
import type { Spot } from '../route/spot';
import { nameSpot, shortName } from '../route/spotName';
import type { PlanDay } from '../weather/days';
import { warningsOfFords } from '../weather/fordings';
import { hasForecast } from '../weather/weatherSum';

const LONGEST_STOP = 14;
const LONGEST_EVENT = 40;
const LEAST_TOTAL_IN = 0.5;
const HALF_A_DAY_MS = 12 * HOUR_MS;
/** "Lakes of the", "Carl A." and "Smarts Mtn Fire" name nothing. */
const CANNOT_END_A_NAME = /^(of|the|and|Mt\.?|Mount|Fire|[A-Z]\.)$/;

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

/** It is cut only after a word that can end a name. */
export function nameStop(spot: Spot, units: Units) {
  const words = plain(shortName(nameSpot(spot, units)))
    .replace('Mountain', 'Mtn')
    .split(' ');
  const isCutAfter = (count: number) =>
    count >= 2 && !CANNOT_END_A_NAME.test(words[count - 1] ?? '');
  const cuts = range(1, words.length).filter(isCutAfter);
  const names = [...cuts, words.length].map(count => words.slice(0, count).join(' '));
  return names.filter(name => name.length <= LONGEST_STOP).at(-1) ?? names[0] ?? '';
}

/** Up to two spells each have their hours. */
function when({ spans }: Hazard, date: string) {
  const dayOf = (time: number) => (trailDate(time) === date ? '' : `${weekday(trailDate(time))} `);
  // A short spell's end needs no day.
  const write = ({ from, to }: Span) =>
    `${dayOf(from)}${hour(from)}-${to - from > HALF_A_DAY_MS && !dayOf(from) ? dayOf(to) : ''}${hour(to)}`;
  const [first, , third] = spans;
  const last = spans.at(-1);
  if (first && last && third) return `at times ${write({ from: first.from, to: last.to })}`;
  return spans.map(write).join(' & ');
}

const amount = ({ figure, unit }: { figure: number; unit: string }) => `${figure}${unit}`;

const writersIn = (units: Units): FigureWriters => ({
  snow: inches => amount(snowDepthIn(units, inches)),
  rain: inches => amount(rainAmountIn(units, Math.round(inches * 10) / 10)),
  speed: mph => `${speedIn(units, mph)}${units.wind}`,
  temp: tempF => degrees(tempF, units),
});

/** One thing that a day has. */
export interface Item {
  /** The same for any two that differ only in figure or hours. */
  kind: string;
  words: string;
  hours?: string;
  /** Among those of its kind, more is worse. One with none is no hazard, and goes with its day. */
  severity?: number;
}

/** Worst first. */
export const ITEM_KINDS = [...HAZARD_KINDS, 'recentSnow', 'high', 'ferry', 'unknown'];

function hazardItemsOn({ before, weather, ridges, leg }: PlanDay, units: Units): Item[] {
  const met = mergeHazards([...(before?.hazards ?? []), ...weather.hazards]);
  const sums: Partial<Record<HazardKind, number>> = {
    snow: weather.snowIn + (before?.snowIn ?? 0),
    heavyRain: weather.rainIn + (before?.rainIn ?? 0),
  };
  return mergeHazards([...met, ...ridges.flatMap(({ hazards }) => hazards)]).map(worst => {
    const { kind } = worst;
    const own = met.find(hazard => hazard.kind === kind);
    const isOfRidge = !own || (kind === 'gusts' && own.figure !== worst.figure);
    // A day's total is given only if it is the hazard's, and not a trace beside it.
    const total = (sums[kind] ?? 0) >= LEAST_TOTAL_IN ? sums[kind] : undefined;
    const figure = total ?? worst.figure;
    const words = wordHazard({ ...worst, figure }, { writers: writersIn(units), isBrief: true });
    const isTimed = kind === 'thunder' || kind === 'ice';
    return {
      kind,
      words: (isOfRidge ? 'ridge ' : '') + words.replace(',', ''),
      hours: isTimed ? when(own ?? worst, leg.date) : undefined,
      severity: isTimed ? 0 : (figure ?? 0) * (kind === 'bitterCold' ? -1 : 1),
    };
  });
}

const noteOf = (words: string): Item => ({ kind: `note ${words}`, words });

/** Every hazard, worst first; then recent snow, whatever else falls, the fords, and what is not known. */
export function itemsOn(day: PlanDay, units: Units): Item[] {
  const parts = compact([day.before, day.weather]);
  const { recentSnowIn: snowIn } = day;
  const hazards = parts.flatMap(part => part.hazards);
  const falls = uniq(parts.flatMap(({ spells }) => spells.map(({ kind }) => kind)));
  const unsaid = falls.filter(fall => !hazards.some(hazard => says(hazard, fall)));
  const notes = compact([
    parts.some(({ gaps }) => gaps.length > 0) &&
      (parts.some(hasForecast) ? 'part no fcst' : 'no fcst'),
    parts.some(({ unknown }) => unknown.length > 0) && 'part unknown',
  ]);
  return compact([
    ...hazardItemsOn(day, units),
    snowIn !== null && {
      kind: 'recentSnow',
      words: `${amount(fallenSnowIn(units, snowIn))} recent snow`,
      severity: snowIn,
    },
    ...unsaid.map(noteOf),
    ...warningsOfFords(day.fordings).map(({ kind, text }) => ({ kind, words: text, severity: 0 })),
    ...notes.map(noteOf),
  ]);
}

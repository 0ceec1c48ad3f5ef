import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { instantOf } from '../trail/calendar';
import { covers, joinSpans, spanOfHour, spansOf, type Span } from '../trail/spans';
import { fallsOf, iceInchesOf, likelySnowInchesOf, rainInchesOf, type Fall } from './falls';
import { heatIndexF, windChillF } from './feelsLike';
import { total } from './figures';
import type { Day, Hour } from './forecast';

// These thresholds are the app's own.
export const HEAVY_IN = 1;
export const LEAST_AMOUNT_IN = 0.01;
export const LEAST_SNOW_IN = 0.1;
const COLD_RAIN_F = 45;
const COLD_RAIN_CHANCE = 50;
const STRONG_GUST_MPH = 40;
const BITTER_F = 10;
const HEAT_F = 90;
const HEAT_INDEX_F = 95;

/** Worst first. */
export const HAZARD_KINDS = [
  'thunder',
  'ice',
  'snow',
  'heavyRain',
  'coldRain',
  'gusts',
  'bitterCold',
  'heat',
] as const;

export type HazardKind = (typeof HAZARD_KINDS)[number];

/** What is falling during a hazard, whatever the chance. */
export const FALL_DURING: Partial<Record<HazardKind, Fall>> = {
  thunder: 'thunder',
  ice: 'ice',
  snow: 'snow',
  heavyRain: 'rain',
  coldRain: 'rain',
};

export interface Hazard {
  kind: HazardKind;
  /** Empty if only a daily figure shows it. */
  spans: Span[];
  /** Inches, mph or °F, as the kind has it; for thunder, its chance. */
  figure: number | null;
  /** Its heat is the index, not the temperature. */
  isFelt?: boolean;
  /** Its total is of a night that midnight cuts in two, and not of the day. */
  night?: Span & { chance: number | null };
  /** Some of its total has fallen, and the figure is of the rest. */
  isPartGone?: boolean;
}

/** Those that one hour shows by itself. */
export function hazardsOfHour(hour: Hour) {
  const { tempF, chance } = hour;
  const falls = fallsOf(hour);
  const gustMph = Math.max(hour.gustMph ?? 0, hour.windMph ?? 0);
  const feelsF = windChillF(hour);
  const indexF = heatIndexF(hour) ?? -Infinity;
  const isCold = tempF !== null && tempF <= COLD_RAIN_F;
  // A source that gives no chance calls an hour wet only when rain is likely.
  const isLikely = (chance ?? 100) >= COLD_RAIN_CHANCE;

  const hazards: Hazard[] = [];
  const add = (kind: HazardKind, figure: number | null = null, isFelt?: boolean) =>
    hazards.push({ kind, figure, isFelt, spans: [spanOfHour(hour)] });
  if (falls.includes('thunder')) add('thunder', hour.thunderChance);
  if (falls.includes('ice')) add('ice');
  if (falls.includes('rain') && isCold && isLikely) add('coldRain');
  if (gustMph >= STRONG_GUST_MPH) add('gusts', gustMph);
  if (feelsF !== null && feelsF <= BITTER_F) add('bitterCold', feelsF);
  if (tempF !== null && (tempF >= HEAT_F || indexF >= HEAT_INDEX_F)) {
    add('heat', Math.max(tempF, indexF), indexF > tempF);
  }
  return hazards;
}

export type InchesOf = (hour: Hour) => number | null;

const sumOf = (hours: Hour[], inchesOf: InchesOf) => total(hours.map(inchesOf)) ?? 0;

const spansWith = (hours: Hour[], fall: Fall, inchesOf: (hour: Hour) => number) =>
  spansOf(hours.filter(hour => inchesOf(hour) > 0 || fallsOf(hour).includes(fall)));

const SUMS = [
  { kind: 'snow', fall: 'snow', inchesOf: likelySnowInchesOf },
  { kind: 'heavyRain', fall: 'rain', inchesOf: rainInchesOf },
] as const;

/** Snow and heavy rain are hazards from an inch in all, however the hours are added up. */
export const heavySums = (totalOf: (inchesOf: InchesOf) => number) =>
  SUMS.filter(({ inchesOf }) => totalOf(inchesOf) >= HEAVY_IN);

/** Those of a day or a night at one place. */
export function hazardsOfSum(hours: Hour[]): Hazard[] {
  if (!hours.some(({ amountIn, snowIn }) => amountIn || snowIn)) return [];
  return heavySums(inchesOf => sumOf(hours, inchesOf)).map(({ kind, fall, inchesOf }) => {
    // Only a depth that the source gave is shown.
    const inches = sumOf(hours, kind === 'snow' ? ({ snowIn }) => snowIn : inchesOf);
    const figure = inches >= HEAVY_IN ? inches : null;
    return { kind, spans: spansWith(hours, fall, inchesOf), figure };
  });
}

export const isOfSum = ({ kind }: Hazard) => kind === 'snow' || kind === 'heavyRain';

const INCHES: Partial<Record<HazardKind, InchesOf>> = {
  ice: iceInchesOf,
  snow: ({ snowIn }) => snowIn,
  heavyRain: rainInchesOf,
};

/** The part of a hazard that lies in these hours, if any. Its amount is what they add up to. */
export function partIn(hazard: Hazard, hours: Hour[]): Hazard[] {
  const inchesOf = INCHES[hazard.kind];
  const own = hours.filter(({ time }) => covers(hazard.spans, time));
  if (hazard.spans.length === 0) return [hazard];
  if (own.length === 0) return [];
  const inches = inchesOf && sumOf(own, inchesOf);
  const isPartGone = isOfSum(hazard) && (own[0]?.time ?? 0) > (hazard.spans[0]?.from ?? 0);
  // An amount too small to show has no figure.
  const least = hazard.kind === 'snow' ? LEAST_SNOW_IN : LEAST_AMOUNT_IN;
  const figure = inches === undefined ? hazard.figure : inches >= least ? inches : null;
  return [{ ...hazard, spans: spansOf(own), figure, isPartGone }];
}

/** A day's figures as one hour, at its high. */
export const asOneHour = (day: Day): Hour => ({
  ...day,
  time: instantOf(day.date, 12),
  tempF: day.highF,
  humidity: null,
  thunderChance: null,
  isObserved: false,
});

/** Those that a source's daily figures show. Its strongest wind may not come with its low. */
export function hazardsOfDay(day: Day) {
  const atHigh = asOneHour(day);
  const atLow = { ...atHigh, tempF: day.lowF, windMph: null };
  const hazards = [
    ...hazardsOfHour(atHigh),
    ...hazardsOfHour(atLow).filter(({ kind }) => kind === 'bitterCold'),
    ...hazardsOfSum([atHigh]),
  ];
  return hazards.map((hazard): Hazard => ({ ...hazard, spans: [] }));
}

/** One of each kind, worst first, with all its hours and its worst figure. */
export function mergeHazards(hazards: Hazard[]) {
  if (hazards.length < 2) return hazards;
  return HAZARD_KINDS.flatMap((kind): Hazard[] => {
    const alike = hazards.filter(hazard => hazard.kind === kind);
    if (alike.length === 0) return [];
    const worst = (kind === 'bitterCold' ? minBy : maxBy)(alike, ({ figure }) => figure);
    const spans = joinSpans(alike.flatMap(hazard => hazard.spans));
    return [{ kind, figure: null, ...worst, spans }];
  });
}

export const worstFirst = (hazards: Hazard[]) =>
  sortBy(hazards, ({ kind }) => HAZARD_KINDS.indexOf(kind));

import upperFirst from 'lodash/upperFirst';
import type { DaySummary } from '../../store/forecasts/daySummary';
import type { Sky } from '../../store/forecasts/falls';
import type { Figures } from '../../store/forecasts/forecast';
import {
  FALL_DURING,
  LEAST_AMOUNT_IN,
  LEAST_SNOW_IN,
  type Hazard,
  type HazardKind,
} from '../../store/forecasts/hazards';
import { wordHazard, type FigureWriters } from '../../store/forecasts/hazardWords';
import { isWet, spellsBeside, type Outlook } from '../../store/forecasts/outlook';
import type { Unknown } from '../../store/forecasts/unknowns';
import type { Units } from '../../store/settings/settings';
import {
  formatFallenSnow,
  formatRain,
  formatSnow,
  formatSpeed,
  formatTemp,
  joined,
  listOf,
  spoken,
  withUnit,
} from '../format';
import { formatSpans } from '../formatTime';

const LEAST_CHANCE = 15;

export const SKY_NAMES: Record<Sky, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  snow: 'Snow',
  rainAndSnow: 'Rain and snow',
  ice: 'Ice',
  thunder: 'Thunderstorms',
};

export type HazardTone = 'error' | 'warning' | 'rain' | 'cold';

export const HAZARD_TONES: Record<HazardKind, HazardTone> = {
  thunder: 'error',
  ice: 'error',
  snow: 'rain',
  heavyRain: 'rain',
  coldRain: 'rain',
  gusts: 'warning',
  bitterCold: 'cold',
  heat: 'warning',
};

/** With no figure. */
export const nameHazard = (kind: HazardKind) => upperFirst(wordHazard({ kind }));

export const writersFor = (units: Units): FigureWriters => ({
  snow: inches => formatSnow(inches, units),
  rain: inches => formatRain(inches, units),
  speed: mph => formatSpeed(mph, units),
  temp: tempF => formatTemp(tempF, units),
});

/** What one of its hazards says is not said again beside it. */
export const isTagged = ({ hazards }: Outlook, kind: HazardKind) =>
  hazards.some(one => one.kind === kind);

/** With its figure, and whether that is a night's or only what is left. */
export function describeHazard(hazard: Hazard, units: Units) {
  const words = upperFirst(wordHazard(hazard, { writers: writersFor(units) }));
  const hasFigure = words !== nameHazard(hazard.kind);
  return hasFigure && hazard.isPartGone ? `${words} to come` : words;
}

/** Its hours are as read on `date`. */
function describeWithHours(hazard: Hazard, date: string, units: Units) {
  const { kind, spans, night } = hazard;
  const words = describeHazard(hazard, units);
  const when = formatSpans(spans, date);
  if (night) return joined(`${words} overnight`, formatChance(night), when);
  return words === nameHazard(kind) ? `${words} ${when}`.trim() : joined(words, when);
}

export type PillWords = { text: string; tone: HazardTone; isNew?: boolean; isOfficial?: boolean };

export const pillOf = ({ kind }: Hazard, text: string): PillWords => ({
  text,
  tone: HAZARD_TONES[kind],
});

export const hazardPillsOf = (hazards: Hazard[], date: string, units: Units) =>
  hazards.map(hazard => pillOf(hazard, describeWithHours(hazard, date, units)));

type Chance = Pick<Figures, 'chance'>;

export const formatChance = ({ chance }: Chance) =>
  chance !== null && chance >= LEAST_CHANCE ? `${Math.round(chance)}%` : '';

export const describeChance = (figures: Chance) =>
  formatChance(figures) && withUnit(formatChance(figures), 'chance');

type Amounts = Pick<Figures, 'amountIn' | 'snowIn'> & { rainIn: number; iceIn: number };

/** The parts of an amount that are enough to show. Snow with no depth is known only by its water. */
export function partsOf({ amountIn, snowIn, rainIn, iceIn }: Amounts, leastIn = LEAST_AMOUNT_IN) {
  const depthIn = snowIn ?? 0;
  const parts = [
    depthIn >= LEAST_SNOW_IN
      ? { noun: 'snow', inches: depthIn }
      : { noun: 'melted', inches: (amountIn ?? 0) - rainIn - iceIn },
    { noun: 'ice', inches: iceIn },
    { noun: 'rain', inches: rainIn },
  ];
  return parts.filter(({ inches }) => inches >= leastIn);
}

/** Chance and amount can disagree, so each is given as it came. A total that a pill gives is left to it. */
export function describeWet(figures: Amounts & Chance, hazards: Hazard[], units: Units) {
  const inPills = hazards.flatMap(({ kind, figure, night }) =>
    figure === null || night ? [] : (FALL_DURING[kind] ?? []),
  );
  const amounts = partsOf(figures).map(({ noun, inches }, _, all) => {
    const amount = (noun === 'snow' ? formatSnow : formatRain)(inches, units);
    const isRainAlone = noun === 'rain' && all.length === 1;
    return !inPills.some(fall => fall === noun) && (isRainAlone ? amount : `${amount} ${noun}`);
  });
  return joined(describeChance(figures), ...amounts);
}

export const describeSpells = (outlook: Outlook, date: string) =>
  spellsBeside(outlook).map(({ kind, spans }) =>
    `${SKY_NAMES[kind]} ${formatSpans(spans, date)}`.trim(),
  );

/** "Rain 1–4 AM · Snow 4–8 AM", or if nothing falls, the cover. */
export function describeSky(outlook: Outlook, date: string) {
  if (!isWet(outlook)) return outlook.sky ? SKY_NAMES[outlook.sky] : '';
  return joined(...describeSpells(outlook, date));
}

const UNKNOWN_NAMES: Record<Exclude<Unknown, 'farThunder'>, string> = {
  thunder: 'thunder',
  ice: 'ice',
  chance: 'rain chance',
  amount: 'amounts',
  temperature: 'temperature',
  wind: 'wind',
  gusts: 'gusts',
  humidity: 'heat index',
};

export function describeUnknown({ unknown }: Pick<Outlook, 'unknown'>) {
  const names = unknown.flatMap(kind => (kind === 'farThunder' ? [] : UNKNOWN_NAMES[kind]));
  const isFar = unknown.includes('farThunder') && !unknown.includes('thunder');
  return joined(
    names.length > 0 && `${upperFirst(listOf(names))} unknown`,
    isFar && 'Thunder not forecast this far ahead',
  );
}

export const describeGusts = ({ gustMph }: Figures, units: Units) =>
  gustMph === null ? '' : `Gusts ${formatSpeed(gustMph, units)}`;

export const HIGH_NAMES = { day: 'high', evening: 'evening' };

export const speakHighLow = ({ highF, highOf, lowF, lowOf }: DaySummary, units: Units) =>
  `${HIGH_NAMES[highOf]} ${spoken(formatTemp(highF, units))}, ${lowOf}'s low ${spoken(formatTemp(lowF, units))}`;

export const recentSnowPillsOf = (inches: number | null, units: Units): PillWords[] =>
  inches === null
    ? []
    : [{ text: `${formatFallenSnow(inches, units)} of recent snow`, tone: 'rain' }];

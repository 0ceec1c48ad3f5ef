import upperFirst from 'lodash/upperFirst';
import type { DaySummary } from '../../store/forecasts/daySummary';
import type { Sky } from '../../store/forecasts/falls';
import type { Figures } from '../../store/forecasts/forecast';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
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
} from '../format';
import { formatSpans } from '../formatTime';

export const LEAST_CHANCE = 15;
const LEAST_AMOUNT_IN = 0.01;
export const LEAST_SNOW_IN = 0.1;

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

/** Its hours are as read on `date`. */
function describeHazard(hazard: Hazard, date: string, units: Units) {
  const words = upperFirst(wordHazard(hazard, { writers: writersFor(units) }));
  const when = formatSpans(hazard.spans, date);
  if (words === nameHazard(hazard.kind)) return `${words} ${when}`.trim();
  return joined(hazard.isOfNight ? `${words} overnight` : words, when);
}

export type PillWords = { text: string; tone: HazardTone; isNew?: boolean; isOfficial?: boolean };

export const hazardPillsOf = (hazards: Hazard[], date: string, units: Units) =>
  hazards.map((hazard): PillWords => ({
    text: describeHazard(hazard, date, units),
    tone: HAZARD_TONES[hazard.kind],
  }));

export const describeChance = ({ chance }: Pick<Figures, 'chance'>) =>
  chance !== null && chance >= LEAST_CHANCE ? `${Math.round(chance)}%\u00A0chance` : '';

/** Chance and amount can disagree, so each is given as it came. A total that a pill gives is left to it. */
export function describeWet(figures: Figures & { rainIn: number }, outlook: Outlook, units: Units) {
  const { rainIn } = figures;
  const amountIn = figures.amountIn ?? 0;
  const snowIn = figures.snowIn ?? 0;
  const hasDepth = snowIn >= LEAST_SNOW_IN;
  const snows = isTagged(outlook, 'snow') || outlook.spells.some(({ kind }) => kind === 'snow');
  const hasFigure = (kind: HazardKind) =>
    outlook.hazards.some(one => one.kind === kind && one.figure !== null && !one.isOfNight);
  const water = hasDepth
    ? rainIn >= LEAST_AMOUNT_IN && `${formatRain(rainIn, units)} rain`
    : amountIn >= LEAST_AMOUNT_IN && `${formatRain(amountIn, units)}${snows ? ' melted' : ''}`;
  return joined(
    describeChance(figures),
    hasDepth && !hasFigure('snow') && `${formatSnow(snowIn, units)} snow`,
    !hasFigure('heavyRain') && water,
  );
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

export const speakHighLow = ({ highF, lowF, lowOf }: DaySummary, units: Units) =>
  `high ${spoken(formatTemp(highF, units))}, ${lowOf}'s low ${spoken(formatTemp(lowF, units))}`;

export const recentSnowPillsOf = (inches: number | null, units: Units): PillWords[] =>
  inches === null
    ? []
    : [{ text: `${formatFallenSnow(inches, units)} of recent snow`, tone: 'rain' }];

import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import type { DaySummary } from '../../store/forecasts/daySummary';
import type { Fall, Sky } from '../../store/forecasts/falls';
import type { Figures } from '../../store/forecasts/forecast';
import { FALL_DURING, type Hazard, type HazardKind } from '../../store/forecasts/hazards';
import type { Headline } from '../../store/forecasts/headline';
import type { Outlook, Spell } from '../../store/forecasts/outlook';
import type { Unknown } from '../../store/forecasts/unknowns';
import type { Units } from '../../store/settings/settings';
import { formatRain, formatSnow, formatSpeed, formatTemp, joined, listOf, spoken } from '../format';
import { formatHourOn, formatSpans } from '../formatTime';

const LEAST_CHANCE = 15;
const LEAST_AMOUNT_IN = 0.01;
const LEAST_SNOW_IN = 0.1;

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
type HazardLook = { name: string; tone: HazardTone; format?(figure: number, units: Units): string };

export const HAZARDS: Record<HazardKind, HazardLook> = {
  thunder: { name: 'Thunderstorms', tone: 'error' },
  ice: { name: 'Ice', tone: 'error' },
  snow: { name: 'Snow', tone: 'rain', format: formatSnow },
  heavyRain: { name: 'Heavy rain', tone: 'rain', format: formatRain },
  coldRain: { name: 'Cold rain', tone: 'rain' },
  gusts: { name: 'Strong gusts', tone: 'warning', format: formatSpeed },
  bitterCold: { name: 'Bitter cold', tone: 'cold', format: formatTemp },
  heat: { name: 'Heat', tone: 'warning', format: formatTemp },
};

/** What one of its hazards says is not said again beside it. */
export const isTagged = ({ hazards }: Outlook, kind: HazardKind) =>
  hazards.some(one => one.kind === kind);

/** Its hours are as read on `date`. */
export function describeHazard(
  { kind, spans, figure, isFelt }: Hazard,
  date: string,
  units: Units,
) {
  const { name, format } = HAZARDS[kind];
  const when = formatSpans(spans, date);
  if (figure === null || !format) return `${name} ${when}`.trim();
  const lead = kind === 'bitterCold' || isFelt ? `${name}, feels` : name;
  return joined(`${lead} ${format(figure, units)}`, when);
}

export const describeHazards = (hazards: Hazard[], date: string, units: Units) =>
  hazards.map(hazard => describeHazard(hazard, date, units));

export const describeChance = ({ chance }: Pick<Figures, 'chance'>) =>
  chance !== null && chance >= LEAST_CHANCE ? `${Math.round(chance)}%\u00A0chance` : '';

/** Chance and amount can disagree, so each is given as it came. */
export function describeWet(figures: Figures, outlook: Outlook, units: Units) {
  const amountIn = figures.amountIn ?? 0;
  const snowIn = figures.snowIn ?? 0;
  const hasDepth = snowIn >= LEAST_SNOW_IN;
  const snows = isTagged(outlook, 'snow') || outlook.spells.some(({ kind }) => kind === 'snow');
  const amount = `${formatRain(amountIn, units)}${hasDepth || snows ? ' as water' : ''}`;
  const hasFigure = (kind: HazardKind) =>
    outlook.hazards.some(hazard => hazard.kind === kind && hazard.figure !== null);
  return joined(
    describeChance(figures),
    hasDepth && !hasFigure('snow') && `${formatSnow(snowIn, units)} snow`,
    amountIn >= LEAST_AMOUNT_IN && !hasFigure('heavyRain') && amount,
  );
}

const says = (hazard: Hazard, { kind, spans }: Spell) =>
  FALL_DURING[hazard.kind] === kind &&
  spans.every(({ from, to }) => hazard.spans.some(span => span.from <= from && span.to >= to));

/** The kinds that fall in hours that no hazard of theirs names, earliest first. */
export const untaggedSpells = ({ spells, hazards }: Outlook) =>
  sortBy(
    spells.filter(spell => !hazards.some(hazard => says(hazard, spell))),
    ({ spans }) => spans[0]?.from,
  );

export const describeSpells = (outlook: Outlook, date: string) =>
  untaggedSpells(outlook).map(({ kind, spans }) =>
    `${SKY_NAMES[kind]} ${formatSpans(spans, date)}`.trim(),
  );

export const isWet = ({ spells, hazards }: Outlook) =>
  spells.length > 0 || hazards.some(({ kind }) => FALL_DURING[kind]);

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

const nameFalls = (kinds: Fall[]) => upperFirst([...kinds].reverse().join(' and '));

export function describeHeadline({ nowF, tonightF, wet }: Headline, today: string, units: Units) {
  const at = (time: number) => formatHourOn(today, time);
  const ending = wet?.until ? `until ${at(wet.until)}` : 'now';
  return joined(
    nowF !== null && `Now\u00A0${formatTemp(nowF, units)}`,
    tonightF !== null && `Tonight\u00A0${formatTemp(tonightF, units)}`,
    wet && `${nameFalls(wet.kinds)} ${wet.from ? `from ${at(wet.from)}` : ending}`,
    wet?.worst && `${nameFalls([wet.worst.kind])} ${wet.worst.from ? at(wet.worst.from) : 'now'}`,
  );
}

export const speakHighLow = ({ highF, lowF, lowOf }: DaySummary, units: Units) =>
  `high ${spoken(formatTemp(highF, units))}, ${lowOf}'s low ${spoken(formatTemp(lowF, units))}`;

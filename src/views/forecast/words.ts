import type { DaySummary } from '../../store/forecasts/daySummary';
import type { Figures, Sky } from '../../store/forecasts/forecast';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
import type { headlineOf } from '../../store/forecasts/headline';
import type { Outlook } from '../../store/forecasts/outlook';
import type { Units } from '../../store/settings/settings';
import { formatRain, formatSnow, formatSpeed, formatTemp, joined, spoken } from '../format';
import { formatHour, formatSpans } from '../formatTime';

const LEAST_CHANCE = 15;
const LEAST_AMOUNT_IN = 0.01;
const LEAST_SNOW_IN = 0.1;

export const NO_FORECAST = 'No forecast for this day';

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

export type HazardTone = 'error' | 'warning' | 'rain';
type HazardLook = { name: string; tone: HazardTone; format?(figure: number, units: Units): string };

export const HAZARDS: Record<HazardKind, HazardLook> = {
  thunder: { name: 'Thunderstorms', tone: 'error' },
  ice: { name: 'Ice', tone: 'error' },
  snow: { name: 'Snow', tone: 'rain', format: formatSnow },
  heavyRain: { name: 'Heavy rain', tone: 'rain', format: formatRain },
  coldRain: { name: 'Cold rain', tone: 'rain' },
  gusts: { name: 'Strong gusts', tone: 'warning', format: formatSpeed },
  bitterCold: { name: 'Bitter cold', tone: 'rain', format: formatTemp },
  heat: { name: 'Heat', tone: 'warning', format: formatTemp },
};

/** What one of these hazards says is not said again beside it. */
type Beside = { hazards?: Hazard[] };

const isTagged = ({ hazards }: Beside, kind: HazardKind) => hazards?.some(one => one.kind === kind);

export function describeHazard({ kind, spans, figure }: Hazard, units: Units) {
  const { name, format } = HAZARDS[kind];
  if (figure === null || !format) return `${name} ${formatSpans(spans)}`.trim();
  const lead = kind === 'bitterCold' ? `${name}, feels` : name;
  return joined(`${lead} ${format(figure, units)}`, formatSpans(spans));
}

export const describeHazards = (hazards: Hazard[], units: Units) =>
  hazards.map(hazard => describeHazard(hazard, units));

export const describeChance = ({ chance }: Figures) =>
  chance !== null && chance >= LEAST_CHANCE ? `${Math.round(chance)}% chance` : '';

/** Chance and amount can disagree, so each is given as it came. */
export function describeWet(figures: Figures & Beside, units: Units) {
  const [amountIn, snowIn] = [figures.amountIn ?? 0, figures.snowIn ?? 0];
  const hasSnow = snowIn >= LEAST_SNOW_IN;
  const amount = `${formatRain(amountIn, units)}${hasSnow ? ' as water' : ''}`;
  return joined(
    describeChance(figures),
    hasSnow && !isTagged(figures, 'snow') && `${formatSnow(snowIn, units)} snow`,
    amountIn >= LEAST_AMOUNT_IN && !isTagged(figures, 'heavyRain') && amount,
  );
}

/** "Snow 4–8 AM". */
export function describeSky({ sky, spans, hazards = [] }: Outlook & Beside) {
  const when = formatSpans(spans);
  const isAlike = ({ kind }: Hazard) => kind === sky || (sky === 'rain' && kind.endsWith('Rain'));
  const isSaid = hazards.some(hazard => isAlike(hazard) && formatSpans(hazard.spans) === when);
  return sky && !isSaid && `${SKY_NAMES[sky]} ${when}`.trim();
}

export const describeGusts = ({ gustMph, ...beside }: Figures & Beside, units: Units) =>
  gustMph === null || isTagged(beside, 'gusts') ? '' : `Gusts ${formatSpeed(gustMph, units)}`;

export function describeHeadline(headline: ReturnType<typeof headlineOf>, units: Units) {
  const { nowF, tonightF, wet } = headline;
  const end = wet?.to ? `until ${formatHour(wet.to)}` : 'all day';
  return joined(
    nowF !== null && `Now ${formatTemp(nowF, units)}`,
    tonightF !== null && `Tonight ${formatTemp(tonightF, units)}`,
    wet && `${SKY_NAMES[wet.sky]} ${wet.from ? `from ${formatHour(wet.from)}` : end}`,
  );
}

export const speakHighLow = ({ highF, lowF, lowOf }: DaySummary, units: Units) =>
  `high ${spoken(formatTemp(highF, units))}, ${lowOf}'s low ${spoken(formatTemp(lowF, units))}`;

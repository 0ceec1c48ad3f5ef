import type { Figures, Sky } from '../../store/forecasts/forecast';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
import type { Span } from '../../store/forecasts/outlook';
import type { Units } from '../../store/settings/settings';
import { formatRain, formatSnow, formatSpeed, formatTemp, joined } from '../format';
import { formatSpans } from '../formatTime';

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

export const HAZARD_NAMES: Record<HazardKind, string> = {
  thunder: 'Thunderstorms',
  ice: 'Ice',
  snow: 'Snow',
  heavyRain: 'Heavy rain',
  coldRain: 'Cold rain',
  gusts: 'Strong gusts',
  bitterCold: 'Bitter cold',
  heat: 'Heat',
};

const FIGURES: Partial<Record<HazardKind, (figure: number, units: Units) => string>> = {
  snow: formatSnow,
  heavyRain: formatRain,
  gusts: formatSpeed,
  bitterCold: (feelsF, units) => `feels ${formatTemp(feelsF, units)}`,
  heat: formatTemp,
};

export const hasHazard = (hazards: Hazard[], ...kinds: string[]) =>
  hazards.some(({ kind }) => kinds.includes(kind));

export function describeHazard({ kind, spans, figure }: Hazard, units: Units) {
  const amount = figure !== null && FIGURES[kind]?.(figure, units);
  const name = `${HAZARD_NAMES[kind]}${kind === 'bitterCold' ? ',' : ''}`;
  return amount
    ? joined(`${name} ${amount}`, formatSpans(spans))
    : `${name} ${formatSpans(spans)}`.trim();
}

export const describeChance = ({ chance }: Figures) =>
  chance !== null && chance >= LEAST_CHANCE && `${Math.round(chance)}% chance`;

/** Chance and amount can disagree, so each is given as it came. A hazard's figure is not repeated. */
export function describeWetness(figures: Figures, units: Units, hazards: Hazard[] = []) {
  const [amountIn, snowIn] = [figures.amountIn ?? 0, figures.snowIn ?? 0];
  const hasSnow = snowIn >= LEAST_SNOW_IN;
  return joined(
    describeChance(figures),
    hasSnow && !hasHazard(hazards, 'snow') && `${formatSnow(snowIn, units)} snow`,
    amountIn >= LEAST_AMOUNT_IN &&
      !hasHazard(hazards, 'heavyRain') &&
      `${formatRain(amountIn, units)}${hasSnow ? ' as water' : ''}`,
  );
}

/** "Snow 4–8 AM", unless a hazard beside it says so already. */
export function describeSky(
  { sky, spans }: { sky: Sky | null; spans: Span[] },
  hazards: Hazard[] = [],
) {
  const when = formatSpans(spans);
  const isSaid = hazards.some(
    hazard =>
      (hazard.kind === sky || (sky === 'rain' && hazard.kind.endsWith('Rain'))) &&
      formatSpans(hazard.spans) === when,
  );
  return sky && !isSaid && `${SKY_NAMES[sky]} ${when}`.trim();
}

export const describeGusts = ({ gustMph }: Figures, units: Units) =>
  gustMph !== null && `Gusts ${formatSpeed(gustMph, units)}`;

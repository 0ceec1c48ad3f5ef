import type { DaySummary } from '../store/forecasts/daySummary';
import type { Figures } from '../store/forecasts/forecast';
import type { Units } from '../store/settings/settings';
import { DASH, formatCompass, formatSpeed, formatTemp, formatWind, type Phrase } from './format';

const POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** Joins phrases into what a screen reader says for a row. */
export const sentence = (...phrases: Phrase[]) =>
  `${phrases.filter(Boolean).join(', ')}.`
    .replace(/ · |\n/g, ', ')
    .replace(/([\dM°])–/g, '$1 to ')
    .replace(/(\.\d+|snow \d+|rain \d+) in\b(?! [A-Z])/gi, '$1 inches');

export const spoken = (value: string) => (value === DASH ? 'unknown' : value);

export const speakHighLow = ({ highF, lowF, lowOf }: DaySummary, units: Units) =>
  `high ${spoken(formatTemp(highF, units))}, ${lowOf}'s low ${spoken(formatTemp(lowF, units))}`;

export function speakWind(figures: Figures, units: Units) {
  const { windMph, windDirDeg } = figures;
  if (formatWind(figures, units) === 'Calm') return 'calm';
  const wind = `wind ${spoken(formatSpeed(windMph, units))}`;
  if (windMph === null || windDirDeg === null) return wind;
  const points = [...formatCompass(windDirDeg)].map(letter => POINTS[letter]);
  return `${wind} from the ${points.join('-')}`;
}

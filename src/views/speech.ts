import type { DayForecast, Air } from '../store/forecasts/forecast';
import type { Units } from '../store/settings/settings';
import { DASH, formatCompass, formatSpeed, formatTemp, formatWind } from './format';

const POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** Joins phrases into what a screen reader says for a row. */
export const sentence = (...phrases: (string | false | undefined)[]) =>
  `${phrases.filter(Boolean).join(', ')}.`;

export const spoken = (value: string) => (value === DASH ? 'unknown' : value);

/** Thunder is reported only in the icon, which a screen reader cannot see. */
export const speakSky = ({ conditions, icon }: Air) =>
  `${conditions ?? 'conditions unknown'}${icon?.includes('thunder') ? ', thunder' : ''}`;

export const speakHighLow = (day: DayForecast, units: Units) =>
  `high ${spoken(formatTemp(day.highF, units))}, low ${spoken(formatTemp(day.lowF, units))}`;

export function speakWind({ windMph, windDirDeg }: Air, units: Units) {
  if (formatWind({ windMph, windDirDeg } as Air, units) === 'Calm') return 'calm';
  const wind = `wind ${spoken(formatSpeed(windMph, units))}`;
  if (windDirDeg === null) return wind;
  const points = [...formatCompass(windDirDeg)].map(letter => POINTS[letter]);
  return `${wind} from the ${points.join('-')}`;
}

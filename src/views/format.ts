import type { Figures } from '../store/forecasts/forecast';
import type { Units } from '../store/settings/settings';
import {
  degreesIn,
  fallenSnowIn,
  rainAmountIn,
  snowDepthIn,
  speedIn,
} from '../store/settings/units';
import { recount } from '../store/trail/miles';
import { isSite, type Place } from '../store/trail/places';

export const DASH = '—';

/** Joined by a space at which a line cannot break. */
export const withUnit = (figure: string | number, unit: string) => `${figure}\u00A0${unit}`;

const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

export const DIRECTION_NAMES = { NOBO: 'northbound', SOBO: 'southbound' };
export const DIRECTION_CHOICES = { NOBO: 'Northbound', SOBO: 'Southbound' };
export const WIND_UNIT_NAMES = { mph: 'mph', kmh: 'km/h' };
export const KIND_NAMES = { shelter: 'Shelter', campsite: 'Campsite', highPoint: 'High point' };

export type Phrase = string | false | null | undefined;

/** It keeps to the word before it, so that no line begins with a dot. */
export const DOT = '\u00A0· ';

export const joined = (...phrases: Phrase[]) => phrases.filter(Boolean).join(DOT);

export const listOf = (names: string[]) =>
  names.length > 2 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join(' and ');

/** Joins phrases into what a screen reader says for a row. */
export const sentence = (...phrases: (Phrase | Phrase[])[]) =>
  `${phrases.flat().filter(Boolean).join(', ')}.`
    .replace(/\u00A0/g, ' ')
    .replace(/\u2060/g, '')
    .replace(/ · |\n/g, ', ')
    .replace(/([\dMT°])–/g, '$1 to ')
    .replace(/(\d) in\b(?! [A-Z]| camp| the| this)/g, '$1 inches');

export const spoken = (value: string) => (value === DASH ? 'unknown' : value);

export function formatTemp(tempF: number | null, units: Units) {
  if (tempF === null) return DASH;
  const degrees = degreesIn(units, tempF);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

export const formatSpeed = (mph: number | null, units: Units) =>
  mph === null ? DASH : withUnit(speedIn(units, mph), WIND_UNIT_NAMES[units.wind]);

export const formatCompass = (degrees: number | null) =>
  degrees === null ? DASH : (COMPASS.at(Math.round(degrees / 22.5) % 16) ?? DASH);

type Wind = Pick<Figures, 'windMph' | 'windDirDeg'>;

export function formatWind({ windMph, windDirDeg }: Wind, units: Units) {
  if (windMph === null) return DASH;
  if (speedIn(units, windMph) === 0) return 'Calm';
  return `${formatCompass(windDirDeg)} ${formatSpeed(windMph, units)}`;
}

export function speakWind({ windMph, windDirDeg }: Wind, units: Units) {
  if (windMph === null) return 'wind unknown';
  if (speedIn(units, windMph) === 0) return 'calm';
  const points = [...formatCompass(windDirDeg)].map(letter => POINTS[letter]).join('-');
  return `wind ${formatSpeed(windMph, units)}${points && ` from the ${points}`}`;
}

const formatAmount = ({ figure, unit }: { figure: number; unit: string }) => withUnit(figure, unit);

export const formatRain = (inches: number, units: Units) =>
  formatAmount(rainAmountIn(units, inches));
export const formatSnow = (inches: number, units: Units) =>
  formatAmount(snowDepthIn(units, inches));

export const formatFallenSnow = (inches: number, units: Units) =>
  formatAmount(fallenSnowIn(units, inches));

/** A stored mile, counted from the end that the user chose. */
export const formatMile = (mile: number, units: Units) => recount(mile, units.origin).toFixed(1);

export function formatMiles(miles: number[], units: Units) {
  const shown = miles.map(mile => recount(mile, units.origin));
  const first = Math.min(...shown).toFixed(1);
  const last = Math.max(...shown).toFixed(1);
  return first === last ? `Mile ${first}` : `Mile ${first}–${last}`;
}

export const formatDistance = (miles: number) => withUnit(miles.toFixed(1), 'mi');

export const formatFeet = (feet: number) =>
  withUnit(String(feet).replace(/\B(?=\d{3}$)/, ','), 'ft');

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** `walked` is the whole walk, if spurs make it longer than the miles between. */
export function formatTrailMiles(ahead: number, walked = Math.abs(ahead)) {
  const side = ahead < 0 ? 'behind' : 'ahead';
  return `${formatDistance(walked)} ${ahead === 0 ? 'away' : side}`;
}

/** Hikers call any site a shelter, but never a summit. */
export const nounOf = (place: Place) => (isSite(place) ? 'shelter' : 'high point');

import type { Air } from '../store/forecasts/forecast';
import { asUtcDate, DAY_MS, HOUR_MS, MINUTE_MS } from '../store/trail/calendar';
import type { Units } from '../store/settings/settings';
import type { Direction } from '../store/trail/range';

export const DASH = '—';

const KMH_PER_MPH = 1.609;
const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const DIRECTION_NAMES: Record<Direction, string> = {
  NOBO: 'northbound',
  SOBO: 'southbound',
};
export const WIND_UNIT_NAMES = { mph: 'mph', kmh: 'km/h' };
export const KIND_NAMES = { shelter: 'Shelter', campsite: 'Campsite' };

export function formatTemp(tempF: number | null, units: Units) {
  if (tempF === null) return DASH;
  const degrees = Math.round(units.temp === 'F' ? tempF : ((tempF - 32) * 5) / 9);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

export function formatSpeed(mph: number | null, units: Units) {
  if (mph === null) return DASH;
  const speed = Math.round(units.wind === 'mph' ? mph : mph * KMH_PER_MPH);
  return `${speed} ${WIND_UNIT_NAMES[units.wind]}`;
}

export const formatCompass = (degrees: number | null) =>
  degrees === null ? DASH : (COMPASS.at(Math.round(degrees / 22.5) % 16) ?? DASH);

export function formatWind({ windMph, windDirDeg }: Air, units: Units) {
  if (windMph === null) return DASH;
  const speed = formatSpeed(windMph, units);
  return speed.startsWith('0 ') ? 'Calm' : `${formatCompass(windDirDeg)} ${speed}`;
}

export const weekdayOf = (date: string) => WEEKDAYS[asUtcDate(date).getUTCDay()] ?? DASH;

export function formatDate(date: string) {
  const day = asUtcDate(date);
  return `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
}

export const formatDay = (date: string) => `${weekdayOf(date).slice(0, 3)}, ${formatDate(date)}`;

export const formatHour = (hour: number) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

function formatSpan(ms: number) {
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min`;
  return ms < 2 * DAY_MS ? `${Math.floor(ms / HOUR_MS)} h` : `${Math.floor(ms / DAY_MS)} d`;
}

export function formatAge(age: number) {
  if (age < 0) return 'at an unknown time';
  return age < MINUTE_MS ? 'just now' : `${formatSpan(age)} ago`;
}

export const formatOldness = (age: number) =>
  age < 0 ? 'of unknown age' : `${formatSpan(age)} old`;

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const formatMile = (mile: number) => mile.toFixed(1);

export const formatDistance = (miles: number) => `${miles.toFixed(1)} mi`;

export const formatFeet = (feet: number) => `${String(feet).replace(/\B(?=\d{3}$)/, ',')} ft`;

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

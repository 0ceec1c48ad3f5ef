import { asUtcDate, DAY_MS, HOUR_MS, MINUTE_MS } from '../store/trail/calendar';
import type { Direction, Units } from '../store/settings/settings';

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

export const weekdayOf = (date: string) => WEEKDAYS[asUtcDate(date).getUTCDay()] ?? DASH;

export function formatDate(date: string) {
  const day = asUtcDate(date);
  return `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
}

export const formatDay = (date: string) => `${weekdayOf(date).slice(0, 3)}, ${formatDate(date)}`;

export const formatHour = (hour: number) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

export function formatAge(age: number) {
  if (age < 0) return 'at an unknown time';
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < 2 * DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return `${Math.floor(age / DAY_MS)} d ago`;
}

export const formatMile = (mile: number) => mile.toFixed(1);

export const formatFeet = (feet: number) => `${String(feet).replace(/\B(?=\d{3}$)/, ',')} ft`;

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

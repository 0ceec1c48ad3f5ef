import type { Span } from '../store/forecasts/outlook';
import {
  asUtcDate,
  DAY_MS,
  HOUR_MS,
  isDaylightTime,
  MINUTE_MS,
  trailDate,
  trailHour,
} from '../store/trail/calendar';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const ALL_DAY_MS = 20 * HOUR_MS;

export const weekdayOf = (date: string) => WEEKDAYS[asUtcDate(date).getUTCDay()] ?? '';
export const formatWeekday = (date: string) => weekdayOf(date).slice(0, 3);

export function formatDate(date: string) {
  const day = asUtcDate(date);
  return `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
}

export const formatDay = (date: string) => `${formatWeekday(date)}, ${formatDate(date)}`;

const onDial = (time: number) => trailHour(time) % 12 || 12;
const halfOf = (time: number) => (trailHour(time) < 12 ? 'AM' : 'PM');

export const formatHour = (time: number) => `${onDial(time)} ${halfOf(time)}`;

/** Tells apart the two 1 AMs of the day when the clocks go back. */
export function formatRowHour(time: number) {
  const isRepeated = [-HOUR_MS, HOUR_MS].some(step => trailHour(time + step) === trailHour(time));
  return isRepeated
    ? `${formatHour(time)} ${isDaylightTime(time) ? 'EDT' : 'EST'}`
    : formatHour(time);
}

export const formatClock = (time: number) =>
  `${onDial(time)}:${String(new Date(time).getUTCMinutes()).padStart(2, '0')} ${halfOf(time)}`;

/** "Tue 6 PM"; a weekday alone would mislead beyond a week. */
export function formatMoment(time: number, now: number) {
  const day = Math.abs(time - now) < 6 * DAY_MS ? formatWeekday : formatDate;
  return `${day(trailDate(time))} ${formatClock(time).replace(':00', '')}`;
}

function formatSpan({ from, to }: Span) {
  if (trailHour(to) === 0) return `${formatHour(from)}–midnight`;
  const sharesHalf = halfOf(from) === halfOf(to) && to - from < 12 * HOUR_MS;
  return `${sharesHalf ? onDial(from) : formatHour(from)}–${formatHour(to)}`;
}

/** "4–8 AM", "4–8 AM, 1–5 PM", "on and off 4 AM–5 PM" or "all day". */
export function formatSpans(spans: Span[]) {
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return '';
  if (spans.length === 1 && first.to - first.from >= ALL_DAY_MS) return 'all day';
  if (spans.length <= 2) return spans.map(formatSpan).join(', ');
  return `on and off ${formatSpan({ from: first.from, to: last.to })}`;
}

function formatDuration(ms: number) {
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min`;
  return ms < 2 * DAY_MS ? `${Math.floor(ms / HOUR_MS)} h` : `${Math.floor(ms / DAY_MS)} d`;
}

export function formatAge(age: number) {
  if (age < 0) return 'at an unknown time';
  return age < MINUTE_MS ? 'just now' : `${formatDuration(age)} ago`;
}

export const formatOldness = (age: number) =>
  age < 0 ? 'of unknown age' : `${formatDuration(age)} old`;

import type { Span } from '../store/trail/spans';
import {
  dayOfMonth,
  monthOf,
  weekdayOf,
  DAY_MS,
  HOUR_MS,
  instantOf,
  isDaylightTime,
  MINUTE_MS,
  trailDate,
  trailHour,
} from '../store/trail/calendar';
import { withUnit } from './format';

const ALL_DAY_MS = 20 * HOUR_MS;
const FAR_APART_MS = 6 * HOUR_MS;
const MOST_AGE_IN_HOURS = 71;

export const formatWeekday = (date: string) => weekdayOf(date).slice(0, 3);

export const formatDate = (date: string) => `${monthOf(date)} ${dayOfMonth(date)}`;

export const formatDay = (date: string) => `${formatWeekday(date)}, ${formatDate(date)}`;

const onDial = (time: number) => trailHour(time) % 12 || 12;
const halfOf = (time: number) => (trailHour(time) < 12 ? 'AM' : 'PM');

export const formatHour = (time: number) => withUnit(onDial(time), halfOf(time));

const isRepeated = (time: number) =>
  [-HOUR_MS, HOUR_MS].some(step => trailHour(time + step) === trailHour(time));

/** Tells apart the two 1 AMs of the day when the clocks go back. */
export const formatRowHour = (time: number) =>
  isRepeated(time)
    ? `${formatHour(time)} ${isDaylightTime(time) ? 'EDT' : 'EST'}`
    : formatHour(time);

export const formatClock = (time: number) =>
  withUnit(
    `${onDial(time)}:${String(new Date(time).getUTCMinutes()).padStart(2, '0')}`,
    halfOf(time),
  );

/** "8 AM" or "5:30 AM". */
export const formatShortClock = (time: number) => formatClock(time).replace(':00', '');

/** "Tue 6 PM"; a weekday alone would mislead beyond a week. */
export function formatMoment(time: number, now: number) {
  const day = Math.abs(time - now) < 6 * DAY_MS ? formatWeekday : formatDate;
  return `${day(trailDate(time))} ${formatShortClock(time)}`;
}

const dayUnless = (date: string, time: number) =>
  trailDate(time) === date ? '' : `${formatWeekday(trailDate(time))} `;

/** An hour as read on `date`: one on another day says which. */
export const formatHourOn = (date: string, time: number) =>
  time === instantOf(date, 24) ? 'midnight' : dayUnless(date, time) + formatRowHour(time);

/** A time on another day says which. */
export const formatClockOn = (date: string, time: number) =>
  dayUnless(date, time) + formatClock(time);

/** A clock time with no date, such as the usual time of leaving. Any day of 24 hours serves. */
export const formatTimeOfDay = (hour: number) =>
  formatShortClock(instantOf('2027-01-01', 0) + hour * HOUR_MS);

/** A dash after which a line cannot break. */
const TO = '–\u2060';

const sharesHalf = ({ from, to }: Span) => halfOf(from) === halfOf(to) && to - from < 12 * HOUR_MS;

/** "9:29–11:10 AM". */
export function formatClockSpan(span: Span, date: string) {
  const start = formatClockOn(date, span.from);
  return (sharesHalf(span) ? start.slice(0, -' AM'.length) : start) + TO + formatClock(span.to);
}

function formatSpan({ from, to }: Span, date: string) {
  const day = dayUnless(date, from);
  const isLong = to - from >= ALL_DAY_MS;
  if (trailHour(to) === 0 && to - from <= DAY_MS)
    return `${day}${formatRowHour(from)}${TO}midnight`;
  const start = sharesHalf({ from, to }) && !isRepeated(from) ? onDial(from) : formatRowHour(from);
  // "8 PM–4 AM" needs no day, but "8 AM–7 AM" would puzzle.
  const endDay = isLong ? dayUnless(trailDate(from), to) : '';
  return `${day}${start}${TO}${endDay}${formatRowHour(to)}`;
}

/** One range, as read on `date`: "4–8 AM", "on and off 4 AM–5 PM" or "all day". Two far apart each have their own. */
export function formatSpans(spans: Span[], date: string) {
  const first = spans[0];
  const last = spans.at(-1);
  if (!first || !last) return '';
  const isTwoApart = spans.length === 2 && last.from - first.to >= FAR_APART_MS;
  if (isTwoApart) return spans.map(span => formatSpan(span, date)).join(' and ');
  const whole = { from: first.from, to: last.to };
  const isWithinDate = whole.from >= instantOf(date, 0) && whole.to <= instantOf(date, 24);
  const isAllDay = isWithinDate && whole.to - whole.from >= ALL_DAY_MS;
  const when = isAllDay ? 'all day' : formatSpan(whole, date);
  return spans.length === 1 ? when : `on and off ${when}`;
}

/** How long something takes: "50 min" or "1 h 41 min". */
export function formatLength(ms: number) {
  const minutes = Math.max(Math.round(ms / MINUTE_MS), 1);
  if (minutes < 60) return withUnit(minutes, 'min');
  const hours = withUnit(Math.floor(minutes / 60), 'h');
  return minutes % 60 === 0 ? hours : `${hours}\u00A0${withUnit(minutes % 60, 'min')}`;
}

/** An age is never understated: past the minute it is rounded up, and no line breaks within it. */
function formatDuration(ms: number) {
  const minutes = Math.floor(ms / MINUTE_MS);
  const hours = Math.ceil(minutes / 60);
  if (minutes < 60) return withUnit(minutes, 'min');
  if (minutes > 60 && minutes < 120)
    return `${withUnit(1, 'h')}\u00A0${withUnit(minutes - 60, 'min')}`;
  if (hours <= MOST_AGE_IN_HOURS) return withUnit(hours, 'h');
  const days = withUnit(Math.floor(hours / 24), 'd');
  return hours % 24 === 0 ? days : `${days}\u00A0${withUnit(hours % 24, 'h')}`;
}

export function formatAge(age: number) {
  if (age < 0) return 'at an unknown time';
  return age < MINUTE_MS ? 'just now' : `${formatDuration(age)} ago`;
}

export const formatOldness = (age: number) =>
  age < 0 ? 'of unknown age' : `${formatDuration(age)} old`;

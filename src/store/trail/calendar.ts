import { onceEachValue } from './remember';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The whole trail is on US Eastern time, whatever the phone is set to.
const easternHour = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  hour: '2-digit',
  hour12: false,
});

// Not formatToParts, which is unreliable in Hermes on iOS. Modulo 12, so that a 12-hour clock does no harm.
const measureHoursBehind = (hourIndex: number) =>
  (hourIndex - Number(easternHour.format(hourIndex * HOUR_MS).match(/\d+/)?.[0]) + 48) % 12;

const hoursBehindAtStartOf = onceEachValue((dayIndex: number) => measureHoursBehind(dayIndex * 24));

/** Intl is slow, so it is asked hour by hour only on the days when the clocks change. */
function hoursBehindUtc(time: number) {
  const dayIndex = Math.floor(time / DAY_MS);
  const atStart = hoursBehindAtStartOf(dayIndex);
  const isSteady = atStart === hoursBehindAtStartOf(dayIndex + 1);
  return isSteady ? atStart : measureHoursBehind(Math.floor(time / HOUR_MS));
}

/** Hours since 1970 by the trail's wall clock. */
const wallHours = (time: number) => Math.floor(time / HOUR_MS) - hoursBehindUtc(time);

// Reading and writing dates is slow, and few are ever met.
const dateOfDay = onceEachValue((day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10));
const dayOfDate = onceEachValue((date: string) => asUtcDate(date).getTime() / DAY_MS);

export const isDaylightTime = (time: number) => hoursBehindUtc(time) === 4;

/** The trail's date at an instant, as YYYY-MM-DD. */
export const trailDate = (time: number) => dateOfDay(Math.floor(wallHours(time) / 24));

export const trailHour = (time: number) => wallHours(time) % 24;

export const startOfMinute = (time: number) => Math.floor(time / MINUTE_MS) * MINUTE_MS;
export const startOfHour = (time: number) => Math.floor(time / HOUR_MS) * HOUR_MS;

/** A YYYY-MM-DD date as a Date, to be read with the UTC getters alone. */
const asUtcDate = (date: string) => new Date(`${date}T00:00:00Z`);

/** When the trail's clocks first show this hour on this date. 5.5 is 5:30, and 24 the next midnight. */
export function instantOf(date: string, hour: number) {
  const inSummer = dayOfDate(date) * DAY_MS + (hour + 4) * HOUR_MS;
  return isDaylightTime(inSummer) ? inSummer : inSummer + HOUR_MS;
}

/** False for 31 February, which engines either refuse or roll into March. */
export const isCalendarDate = (date: string) =>
  /^2\d{3}-/.test(date) && asUtcDate(date).toJSON()?.slice(0, 10) === date;

export const addDays = (date: string, days: number) => dateOfDay(dayOfDate(date) + days);

export const earlierDate = (a: string, b: string) => (a < b ? a : b);
export const laterDate = (a: string, b: string) => (a < b ? b : a);

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const weekdayOf = (date: string) => WEEKDAYS[asUtcDate(date).getUTCDay()] ?? '';
export const monthOf = (date: string) => MONTHS[asUtcDate(date).getUTCMonth()] ?? '';
export const dayOfMonth = (date: string) => asUtcDate(date).getUTCDate();

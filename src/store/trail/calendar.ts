export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The whole trail is on US Eastern time, whatever the phone is set to.
const easternDate = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The trail's date at an instant, as YYYY-MM-DD. */
export function trailDate(now: number) {
  // Not formatToParts, which is unreliable in Hermes on iOS.
  const [month, day, year] = easternDate.format(now).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

/** A YYYY-MM-DD date as a Date, to be read with the UTC getters alone. */
export const asUtcDate = (date: string) => new Date(`${date}T00:00:00Z`);

/** False for 31 February, which engines either refuse or roll into March. */
export const isCalendarDate = (date: string) => asUtcDate(date).toJSON()?.slice(0, 10) === date;

export const addDays = (date: string, days: number) =>
  new Date(asUtcDate(date).getTime() + days * DAY_MS).toISOString().slice(0, 10);

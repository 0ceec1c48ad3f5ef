import keyBy from 'lodash/keyBy';
import { addDays, instantOf, trailDate } from '../trail/calendar';
import { covers, leftOf, spanOfDate } from '../trail/spans';
import { fallsOf, hasSky } from './falls';
import type { Day, Forecast, Hour, Weather } from './forecast';
import { asOneHour } from './hazards';
import { hoursBetween, hoursDuring, packHours } from './hours';
import { GUARDED_DAYS, unlessSilent, type Hearing } from './silence';
import { hazardsAt } from './sums';

/** A stray gap in a day's fine weather is no reason to keep an old forecast. */
const HARMLESS_BLANK_HOURS = 2;

type Verdict = Hearing | { kind: 'wrongDate'; firstDay: string };

/** Which place was asked of which source, and when. */
type Asked = Pick<Forecast, 'placeId' | 'sourceId' | 'fetchedAt'>;

const daysAhead = (days: Day[], today: string) =>
  days.filter(day => day.date >= today && day.highF !== null && day.lowF !== null).length;

const hoursAhead = (hours: Hour[], from: number) =>
  hours.filter(hour => hour.time >= from && hour.tempF !== null).length;

const READINGS = [
  ({ tempF }: Hour) => tempF !== null,
  ({ windMph }: Hour) => windMph !== null,
  hasSky,
];

const loses = (held: Hour, offered: Hour[]) =>
  READINGS.some(has => has(held) && !offered.some(has));

/** Whether the reply lacks a temperature, a wind or a sky that the held forecast has this week. */
function blanksTheWeek(reply: Weather, held: Forecast, now: number) {
  const today = trailDate(now);
  const offeredAt = keyBy(reply.hours, 'time');
  const week = held.days.filter(({ date }) => date >= today && date < addDays(today, GUARDED_DAYS));
  return week.some(day => {
    const span = leftOf(spanOfDate(day.date), now);
    const hours = hoursDuring(held, span);
    if (hours.length === 0) {
      const offeredDays = reply.days.filter(({ date }) => date === day.date).map(asOneHour);
      const offeredHours = reply.hours.filter(({ time }) => covers([span], time));
      return loses(asOneHour(day), [...offeredDays, ...offeredHours]);
    }
    const blanked = hours.filter(hour => loses(hour, [offeredAt[hour.time] ?? []].flat()));
    const matters = (hour: Hour) => fallsOf(hour).length + hazardsAt(held, hour).length > 0;
    return blanked.length > HARMLESS_BLANK_HOURS || blanked.some(matters);
  });
}

/** The forecast that a reply makes, if it may replace the held one. */
export function checkReplacement(asked: Asked, reply?: Weather, held?: Forecast): Verdict {
  const askedAt = asked.fetchedAt;
  const today = trailDate(askedAt);
  const firstDay = reply?.days[0]?.date;
  if (!reply || !firstDay) return { kind: 'unusable' };
  if (firstDay < addDays(today, -1) || firstDay > addDays(today, 1)) {
    return { kind: 'wrongDate', firstDay };
  }
  const midnight = instantOf(today, 0);
  const heldHours = held ? hoursBetween(held, midnight) : [];
  const isEnough =
    daysAhead(reply.days, today) >= Math.max(daysAhead(held?.days ?? [], today) / 2, 1) &&
    hoursAhead(reply.hours, midnight) >= hoursAhead(heldHours, midnight) / 2;
  if (!isEnough || (held && blanksTheWeek(reply, held, askedAt))) return { kind: 'unusable' };
  const offered = { ...asked, days: reply.days, packedHours: packHours(reply.hours) };
  return held ? unlessSilent(offered, held) : { kind: 'ok', forecast: offered };
}

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { levelOf, LEVELS } from '../../alerts/notices';
import type { Units } from '../../settings/settings';
import { addDays, trailDate } from '../../trail/calendar';
import { meetsOn, type AlertMet } from '../weather/alertsMet';
import type { PlanDay } from '../weather/days';
import { hour, monthAndDay, nameEvent, nameLow, namesOn, nameStop, weekday } from './messageWords';
import { forecastsOf } from '../weather/reach';

/** An inReach counts a typed number against its 160. */
const MOST_CHARACTERS = 148;
/** A weekday's two letters would come round again. */
const DAYS_IN_A_MESSAGE = 7;

const fits = (text: string) => text.length <= MOST_CHARACTERS;
const sentences = (parts: string[]) => parts.flatMap(part => (part ? `${part}.` : [])).join(' ');

function headOf(days: PlanDay[], isSample: boolean) {
  const times = forecastsOf(days).map(({ fetchedAt }) => fetchedAt);
  const oldest = times.length > 0 ? Math.min(...times) : undefined;
  const last = days.at(-1)?.leg.date;
  const made = oldest ? `${monthAndDay(trailDate(oldest))} ${hour(oldest)} fcst` : 'No fcst';
  const isFarOff = oldest && last && last >= addDays(trailDate(oldest), DAYS_IN_A_MESSAGE);
  const reach = last ? ` thru ${weekday(last)}${isFarOff ? ` ${monthAndDay(last)}` : ''}` : '';
  return `${isSample ? 'SAMPLE ' : ''}${made}${reach}`;
}

/** Each event once, with the first and last of its days; warnings first. */
function alertsOn(days: PlanDay[], alerts: AlertMet[]) {
  const ranked = sortBy(alerts, alert => LEVELS.indexOf(levelOf(alert)));
  const byEvent = groupBy(ranked, ({ event }) => ` ${nameEvent(event)}`);
  return Object.entries(byEvent).flatMap(([event, alike]) => {
    const met = days.filter(({ leg }) => alike.some(alert => meetsOn(leg.date, alert)));
    const ends = [...new Set([met[0], met.at(-1)])].flatMap(day =>
      day ? weekday(day.leg.date) : [],
    );
    return met.length > 0 ? `${event.trim()} ${ends.join('-')}` : [];
  });
}

function lineOf({ leg }: PlanDay, names: string[], night = '') {
  const said = [names.join(' '), night].filter(Boolean).join(', ');
  return said && `${weekday(leg.date)} ${said}`;
}

/** If even the first day does not fit, its alerts and its worst kinds stay. */
function worstOf(day: PlanDay, alerts: AlertMet[], units: Units, isSample: boolean) {
  const events = alertsOn([day], alerts);
  const names = namesOn(day, units);
  const text = () => sentences([headOf([day], isSample), ...events, lineOf(day, names), '+more']);
  while (!fits(text())) (names.length > 0 ? names : events).pop();
  return text();
}

/** Stops and lows go first, from the far end, and only then whole days. */
export function messageOf(all: PlanDay[], alerts: AlertMet[], units: Units, isSample: boolean) {
  const week = all.slice(0, DAYS_IN_A_MESSAGE);
  const names = week.map(day => namesOn(day, units));
  const textOf = (days: PlanDay[], nights: string[] = [], lastNight = '') =>
    sentences([
      headOf(days, isSample),
      ...alertsOn(days, alerts),
      lastNight,
      ...days.map((day, at) => lineOf(day, names[at] ?? [], nights[at])),
    ]);

  const [first] = week;
  if (first && !fits(textOf(week))) {
    const shorter = week.map((_, at) => textOf(week.slice(0, at + 1)));
    return shorter.filter(fits).at(-1) ?? worstOf(first, alerts, units, isSample);
  }

  const earlyF = first?.before?.isStillNight ? first.before.lowestF : null;
  const early =
    first && earlyF !== null
      ? `${nameLow(earlyF, units)} by ${weekday(first.leg.date)} morning`
      : '';
  if (!fits(textOf(week, [], early))) return textOf(week);
  const nights: string[] = [];
  for (const day of week) {
    const low = day.camp.lowF === null ? '' : nameLow(day.camp.lowF, units);
    const wordings = [`${nameStop(day, units)} ${low}`.trim(), low];
    const night = wordings.find(wording => fits(textOf(week, [...nights, wording], early)));
    if (night === undefined) break;
    nights.push(night);
  }
  return textOf(week, nights, early);
}

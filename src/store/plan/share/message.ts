// The week in 148 characters. Nothing that is dropped is worse than what is kept without a word of it.
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { levelOf, LEVELS } from '../../alerts/notices';
import type { Units } from '../../settings/settings';
import { addDays, trailDate } from '../../trail/calendar';
import type { Spot } from '../route/spot';
import type { AlertMet } from '../weather/alertsMet';
import type { PlanDay } from '../weather/days';
import { forecastsOf } from '../weather/reach';
import {
  hour,
  ITEM_KINDS,
  itemsOn,
  monthAndDay,
  nameEvent,
  nameLow,
  nameStop,
  weekday,
  type Item,
} from './messageWords';

/** An inReach counts a typed number against its 160. */
const MOST_CHARACTERS = 148;
/** A weekday's two letters would come round again. */
const DAYS_IN_A_MESSAGE = 7;

/** One day, or several in a row that have the same. */
type Line = { first: string; last: string; items: Item[] };

type DatedItem = Item & { day: string };

const fits = (text: string) => text.length <= MOST_CHARACTERS;
const sentences = (parts: string[]) =>
  compact(parts)
    .map(part => `${part}.`)
    .join(' ');
const write = (items: Item[]) =>
  items.map(({ words, hours }) => compact([words, hours]).join(' ')).join(' ');
const spanOf = (first: string, last: string) => (first === last ? first : `${first}-${last}`);

/** Of the same kinds, a joined line has the worse figure, and hours only if they are the same. */
function joinDays(days: Line[], keyOf: (items: Item[]) => string) {
  const lines: Line[] = [];
  for (const day of days) {
    const line = lines.at(-1);
    if (!line || keyOf(line.items) !== keyOf(day.items)) {
      lines.push(day);
      continue;
    }
    const items = line.items.map((item, at) => {
      const other = day.items[at] ?? item;
      const worse = (other.severity ?? 0) > (item.severity ?? 0) ? other : item;
      return { ...worse, hours: item.hours === other.hours ? item.hours : undefined };
    });
    lines[lines.length - 1] = { ...line, last: day.last, items };
  }
  return lines.filter(({ items }) => items.length > 0);
}

/** Gusts and temperatures a little apart are the same. */
const writeRoughly = (items: Item[]) =>
  write(items).replace(/-?\d+(?=mph|kmh|[FC]\b)/g, figure =>
    String(Math.floor(Number(figure) / 5)),
  );

const byKinds = (items: Item[]) => items.map(({ kind }) => kind).join();

/** Of the days that must go: their worst hazard, and any other that the days kept have not as bad. Worst first. */
function worstOf(dropped: Line[], kept: Line[]): DatedItem[] {
  const dated = dropped.flatMap(({ first, items }) =>
    items.map(item => ({ ...item, hours: undefined, day: first })),
  );
  const byKind = groupBy(dated, 'kind');
  const worst = ITEM_KINDS.flatMap(kind => maxBy(byKind[kind], 'severity') ?? []);
  const isSaid = ({ kind, severity = 0 }: Item) =>
    kept.some(({ items }) =>
      items.some(item => item.kind === kind && (item.severity ?? 0) >= severity),
    );
  return worst.filter((item, at) => at === 0 || !isSaid(item));
}

function writeByDay(items: DatedItem[], days: Line[]) {
  const byDay = groupBy(items, 'day');
  return days.flatMap(({ first }) => (byDay[first] ? `${first} ${write(byDay[first])}` : []));
}

/** Each event once, with the first and last of its days; warnings first. */
function alertsOn(alerts: AlertMet[], nameDay: (date: string) => string) {
  const ranked = sortBy(alerts, alert => LEVELS.indexOf(levelOf(alert)));
  const byEvent = groupBy(ranked, ({ event }) => ` ${nameEvent(event)}`);
  return Object.entries(byEvent).flatMap(([event, alike]) => {
    const dates = alike.flatMap(({ days }) => days.map(({ date }) => date)).sort();
    const [first] = dates;
    return first ? `${event.trim()} ${spanOf(nameDay(first), nameDay(dates.at(-1) ?? first))}` : [];
  });
}

/** The stops and lows that fit, nearest first. Each joins its day's line, if that is of no other day. */
function withNights(lead: string[], lines: Line[], week: PlanDay[], units: Units, tail: string) {
  const nights = new Map<string, string>();
  const text = (early = '') =>
    sentences([
      ...lead,
      early,
      ...week.flatMap(({ leg }) => {
        const day = weekday(leg.date);
        const line = lines.find(one => one.first === day);
        const night = nights.get(day);
        const said = line ? `${spanOf(day, line.last)} ${write(line.items)}` : '';
        if (line?.last === day) return compact([said, night]).join(', ');
        return [said, night ? `${day} ${night}` : ''];
      }),
    ]) + tail;

  const [first] = week;
  const earlyF = first?.before?.lowF ?? null;
  const early =
    first && earlyF !== null
      ? `${nameLow(earlyF, units)} by ${weekday(first.leg.date)} morning`
      : '';
  if (!fits(text(early))) return text();
  for (const { camp, leg } of week) {
    const { date, to } = leg;
    const low = camp.lowF === null ? '' : nameLow(camp.lowF, units);
    const wordings = [`${nameStop(to, units)} ${low}`.trim(), low, ''];
    const night = wordings.find(wording => nights.set(weekday(date), wording) && fits(text(early)));
    if (!night && low) break;
  }
  return text(early);
}

export function messageOf(
  start: Spot,
  days: PlanDay[],
  alerts: AlertMet[],
  units: Units,
  isSample: boolean,
) {
  const sample = isSample ? 'SAMPLE ' : '';
  const place = nameStop(start, units);
  const [today] = days;
  if (!today || days.every(({ weather }) => weather.hours.length === 0)) {
    return `${sample}At ${place}, the end of the hike.`;
  }
  const oldest = min(forecastsOf(days).map(({ fetchedAt }) => fetchedAt));
  const made = oldest ? `${monthAndDay(trailDate(oldest))} ${hour(oldest)} fcst` : 'No fcst';
  const isFarOn = (date: string, from = today.leg.date) => date >= addDays(from, DAYS_IN_A_MESSAGE);
  const nameDay = (date: string) => (isFarOn(date) ? monthAndDay(date) : weekday(date));
  function headTo(last?: PlanDay) {
    const date = last?.leg.date;
    const isFarOff = date && oldest && isFarOn(date, trailDate(oldest));
    const reach = date ? ` thru ${weekday(date)}${isFarOff ? ` ${monthAndDay(date)}` : ''}` : '';
    return `${sample}${made} from ${place}${reach}`;
  }
  const events = alertsOn(alerts, nameDay);
  const each = days.map(day => {
    const name = nameDay(day.leg.date);
    return { first: name, last: name, items: itemsOn(day, units) };
  });

  // Days are joined only if their words are the same, until room runs short. Then days go, from the end.
  for (let count = Math.min(days.length, DAYS_IN_A_MESSAGE); count > 0; count -= 1) {
    const [kept, dropped] = [each.slice(0, count), each.slice(count)];
    const later = writeByDay(worstOf(dropped, kept), dropped);
    const lead = [headTo(days[count - 1]), ...events];
    for (const keyOf of [writeRoughly, byKinds]) {
      const lines = joinDays(kept, keyOf);
      const tail = later.length > 0 ? ` Later ${sentences(later)}` : '';
      const text = withNights(lead, lines, days.slice(0, count), units, tail);
      if (fits(text)) return text;
    }
  }

  const worst = worstOf(each, []);
  const text = () => sentences([headTo(), ...events, ...writeByDay(worst, each), '+more']);
  while (!fits(text())) (worst.length > 0 ? worst : events).pop();
  return text();
}

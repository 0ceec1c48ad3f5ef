import uniqBy from 'lodash/uniqBy';
import { isSevere } from '../../store/alerts/alert';
import { levelOf, type Notice } from '../../store/alerts/notices';
import type { AlertMet } from '../../store/plan/weather/alertsMet';
import type { PillWords } from '../forecast/words';
import { formatMoment, formatWeekday } from '../formatTime';

export const alertTone = (notice: Notice) => (isSevere(notice) ? 'error' : 'warning');

export const nameNotice = ({ event, isByCounty }: Notice) =>
  isByCounty ? `${event} in this county` : event;

export const officialPillOf = (notice: Notice): PillWords => ({
  text: nameNotice(notice),
  tone: alertTone(notice),
  isOfficial: true,
});

/** One for each level of alert, in the tone of its worst. */
export const officialPillsOf = (notices: Notice[]) =>
  uniqBy(notices, levelOf).map(notice => ({ ...officialPillOf(notice), text: levelOf(notice) }));

export function describeNotice(notice: Notice, now: number) {
  const { onset, ends, mayHaveEnded } = notice;
  const event = nameNotice(notice);
  if (mayHaveEnded) return `${event} may have ended`;
  const from = onset > now ? ` from ${formatMoment(onset, now)}` : '';
  return `${event}${from} until ${ends === null ? 'further notice' : formatMoment(ends, now)}`;
}

/** "your Tue night to Wed", or "tonight". */
export function describeDaysMet({ days }: AlertMet, today: string) {
  const [first] = days;
  const last = days.at(-1);
  if (!first || !last) return '';
  const isToday = first.date === today;
  const day = isToday ? 'today' : `your ${formatWeekday(first.date)}`;
  const night = isToday ? 'tonight' : `${day} night`;
  return (
    (first.isOnlyInCamp ? night : day) + (last === first ? '' : ` to ${formatWeekday(last.date)}`)
  );
}

import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { placeWithId } from '../trail/places';
import { joinSpans, overlap, type Span } from '../trail/spans';
import {
  endOf,
  isSevere,
  mayHaveEnded,
  SEVERITIES,
  shownUntil,
  type Alert,
  type Footprint,
} from './alert';
import { footprintOf, isEmpty, shared } from './footprint';

const MOST_ROWS = 3;

/** The alerts of one event whose times overlap, which read as one row. */
export interface Notice extends Pick<Alert, 'id' | 'event' | 'severity' | 'isByCounty'> {
  onset: number;
  /** Null is until further notice. */
  ends: number | null;
  /** One with no end goes some days after its message has expired. */
  shownUntil: number;
  mayHaveEnded: boolean;
  miles: Span[];
  alerts: Alert[];
  /** Each wording once. */
  messages: Alert[];
}

const rankOf = ({ severity }: Pick<Alert, 'severity'>) => SEVERITIES.indexOf(severity);

/** Real feeds call a Flood Watch and a Flash Flood Warning both Severe. */
export const LEVELS = ['Warning', 'Watch', 'Advisory', 'Alert'] as const;

export const levelOf = ({ event }: Pick<Alert, 'event'>) =>
  LEVELS.find(level => event.toLowerCase().includes(level.toLowerCase())) ?? 'Alert';

function splitByTime(alerts: Alert[]) {
  const groups: { alerts: Alert[]; until: number }[] = [];
  for (const alert of sortBy(alerts, ({ onset }) => onset ?? 0)) {
    const last = groups.at(-1);
    if (last && (alert.onset ?? 0) <= last.until) {
      last.alerts.push(alert);
      last.until = Math.max(last.until, shownUntil(alert));
    } else {
      groups.push({ alerts: [alert], until: shownUntil(alert) });
    }
  }
  return groups.map(group => group.alerts);
}

function noticeOf(alerts: Alert[], area: Footprint, now: number): Notice {
  const { id, event, severity, isByCounty } = alerts.reduce((a, b) =>
    rankOf(b) < rankOf(a) ? b : a,
  );
  const sure = alerts.filter(alert => !mayHaveEnded(alert, now));
  const ends = sure.map(endOf).filter(end => end !== null);
  const covered = alerts.map(alert => shared(footprintOf(alert), area));
  const atPlaces = covered
    .flatMap(({ placeIds }) => placeIds.map(placeWithId))
    .map(({ mile }) => ({ from: mile, to: mile }));
  return {
    id,
    event,
    severity,
    isByCounty,
    onset: Math.min(...alerts.map(({ onset }) => onset ?? 0)),
    ends: ends.length > 0 && ends.length === sure.length ? Math.max(...ends) : null,
    shownUntil: Math.max(...alerts.map(shownUntil)),
    mayHaveEnded: sure.length === 0,
    miles: joinSpans([...covered.flatMap(({ miles }) => miles), ...atPlaces]),
    alerts,
    messages: uniqBy(alerts, ({ paragraphs }) => paragraphs.join()),
  };
}

/** Those in force or to come anywhere in the area, worst first. */
export function noticesOver(alerts: Alert[], area: Footprint, now: number) {
  const standing = alerts.filter(
    alert => now < shownUntil(alert) && !isEmpty(shared(area, footprintOf(alert))),
  );
  const notices = Object.values(
    groupBy(standing, ({ event, isByCounty }) => `${isByCounty} ${event}`),
  )
    .flatMap(splitByTime)
    .map(group => noticeOf(group, area, now));
  return sortBy(notices, [
    rankOf,
    notice => LEVELS.indexOf(levelOf(notice)),
    'isByCounty',
    'onset',
  ]);
}

/** Past three rows the rest are folded, but never the first of a severe kind. */
export function fold<Some extends Notice>(notices: Some[]) {
  const isFirstOfKind = (notice: Notice) =>
    notices.find(({ event }) => event === notice.event) === notice;
  const [shown, folded] = partition(
    notices,
    notice => notices.indexOf(notice) < MOST_ROWS || (isSevere(notice) && isFirstOfKind(notice)),
  );
  return { shown, folded };
}

export const isInForceDuring = (notice: Notice, span: Span) =>
  overlap(span, { from: notice.onset, to: notice.ends ?? notice.shownUntil });

import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { fold, isInForceDuring, type Notice } from '../../store/alerts/notices';
import { selectNoticesAt } from '../../store/alerts/selectors';
import { useAppSelector } from '../../store/hooks';
import { meetsOn } from '../../store/plan/weather/alertsMet';
import { selectAlertsMet } from '../../store/plan/selectors';
import { selectMinute } from '../../store/session/selectors';
import type { Place } from '../../store/trail/places';
import type { Span } from '../../store/trail/spans';
import { countOf } from '../format';
import { AlertBar, AlertRow } from './AlertRow';
import { describeDaysMet } from './words';

interface Props<Some extends Notice> {
  notices: Some[];
  /** Those that miss the hiker, which are always folded. */
  elsewhere?: Some[];
  showsMiles?: boolean;
  daysMetBy?(notice: Some): string;
}

function AlertList<Some extends Notice>({
  notices,
  elsewhere = [],
  showsMiles,
  daysMetBy,
}: Props<Some>) {
  const now = useAppSelector(selectMinute);
  const [isUnfolded, setUnfolded] = useState(false);
  const { shown, folded: overflow } = fold(notices);
  const folded = [...overflow, ...elsewhere];
  const rowOf = (notice: Some) => (
    <AlertRow
      key={notice.id}
      notice={notice}
      now={now}
      showsMiles={showsMiles}
      daysMet={daysMetBy?.(notice)}
    />
  );
  const names = uniq(folded.map(({ event }) => event)).join(', ');
  const words =
    overflow.length > 0
      ? { title: countOf(folded.length, 'more alert'), detail: names }
      : { title: `Away from your days: ${names}` };
  return (
    <>
      {shown.map(rowOf)}
      {folded.length > 0 && (
        <AlertBar
          testID="alert-fold"
          tone="warning"
          {...words}
          isOpen={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
      {isUnfolded && folded.map(rowOf)}
    </>
  );
}

export function PlaceAlerts({ place, during }: { place: Place; during?: Span }) {
  const notices = useAppSelector(state => selectNoticesAt(state, place));
  return (
    <AlertList notices={notices.filter(notice => !during || isInForceDuring(notice, during))} />
  );
}

export function WeekAlerts() {
  const today = useAppSelector(state => state.session.today);
  const [met, elsewhere] = partition(
    useAppSelector(selectAlertsMet),
    ({ days }) => days.length > 0,
  );
  return (
    <AlertList
      notices={met}
      elsewhere={elsewhere}
      showsMiles
      daysMetBy={alert => describeDaysMet(alert, today)}
    />
  );
}

export function DayAlerts({ date }: { date: string }) {
  const notices = useAppSelector(selectAlertsMet).filter(alert => meetsOn(date, alert));
  return <AlertList notices={notices} showsMiles />;
}

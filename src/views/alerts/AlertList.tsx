import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { fold, isInForceDuring } from '../../store/alerts/notices';
import { selectNoticesAt } from '../../store/alerts/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectAlertsMet } from '../../store/plan/selectors';
import { meetsOn } from '../../store/plan/weather/alertsMet';
import type { Place } from '../../store/trail/places';
import type { Span } from '../../store/trail/spans';
import { countOf } from '../format';
import { AlertBar, AlertRow, type Listed } from './AlertRow';
import { describeDaysMet } from './words';

interface Props {
  notices: Listed[];
  /** Those that miss the hiker, which are always folded. */
  elsewhere?: Listed[];
  showsMiles?: boolean;
}

function AlertList({ notices, elsewhere = [], showsMiles }: Props) {
  const [isUnfolded, setUnfolded] = useState(false);
  const { shown, folded: overflow } = fold(notices);
  const folded = [...overflow, ...elsewhere];
  const rowOf = (one: Listed) => <AlertRow key={one.id} notice={one} showsMiles={showsMiles} />;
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
  const alerts = useAppSelector(selectAlertsMet);
  const listed = alerts.map(alert => ({ ...alert, daysMet: describeDaysMet(alert, today) }));
  const [met, elsewhere] = partition(listed, 'daysMet');
  return <AlertList notices={met} elsewhere={elsewhere} showsMiles />;
}

export function DayAlerts({ date }: { date: string }) {
  const notices = useAppSelector(selectAlertsMet).filter(alert => meetsOn(date, alert));
  return <AlertList notices={notices} showsMiles />;
}

import uniq from 'lodash/uniq';
import { useState } from 'react';
import type { Footprint } from '../../store/alerts/alert';
import { fold, noticesOver, type Notice } from '../../store/alerts/notices';
import { useAppSelector } from '../../store/hooks';
import { selectMinute } from '../../store/session/selectors';
import { overlap, type Span } from '../../store/trail/spans';
import { countOf } from '../format';
import { AlertBar, AlertRow } from './AlertRow';

/** For an area with miles, each row gives those that it covers. */
export function AlertList({ area, during }: { area: Footprint; during?: Span }) {
  const alerts = useAppSelector(state => state.alerts.items);
  const now = useAppSelector(selectMinute);
  const [isUnfolded, setUnfolded] = useState(false);
  const isDuring = ({ onset, ends }: Notice) =>
    !during || overlap(during, { from: onset, to: ends ?? Infinity });
  const { shown, folded } = fold(noticesOver(alerts, area, now).filter(isDuring));
  const rowOf = (notice: Notice) => (
    <AlertRow key={notice.id} notice={notice} now={now} showsMiles={area.miles.length > 0} />
  );
  return (
    <>
      {shown.map(rowOf)}
      {folded.length > 0 && (
        <AlertBar
          testID="alert-fold"
          tone="warning"
          title={countOf(folded.length, 'more alert')}
          detail={uniq(folded.map(({ event }) => event)).join(', ')}
          isOpen={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
      {isUnfolded && folded.map(rowOf)}
    </>
  );
}

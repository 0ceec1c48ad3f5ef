import { Inset } from '../../components/layout';
import { Caption } from '../../components/Text';
import { alertsOver } from '../../store/alerts/alert';
import { selectAlertsCheckedAt } from '../../store/alerts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import type { Place } from '../../store/trail/places';
import { space } from '../../styles/theme';
import { formatAge } from '../formatTime';
import { AlertRow } from './AlertRow';

const SNUG = { paddingVertical: space.xs };

/** Never just "No alerts": a thunderstorm warning lasts under an hour, and the app does not watch. */
export function describeCheck(state: RootState, placeIds: string[]) {
  const { now, alertCheck } = state.session;
  const at = selectAlertsCheckedAt(state, placeIds);
  const last = at === undefined ? '' : `checked ${formatAge(now - at)}`;
  if (alertCheck === 'pending') return `Checking official alerts…${last && ` Last ${last}.`}`;
  if (alertCheck === 'failed') return `Couldn't check official alerts.${last && ` Last ${last}.`}`;
  return last ? `Official alerts ${last}.` : 'Official alerts not checked yet.';
}

/** For several places, each alert gives the miles that it covers. */
export function AlertList({ places }: { places: Place[] }) {
  const alerts = useAppSelector(state => state.alerts.items);
  const now = useAppSelector(state => state.session.now);
  return alertsOver(alerts, places, now).map(({ alert, miles }) => (
    <AlertRow key={alert.id} alert={alert} now={now} miles={places.length > 1 && miles} />
  ));
}

export function AlertCheck({ placeId }: { placeId: string }) {
  const check = useAppSelector(state => state.session.hasAlerts && describeCheck(state, [placeId]));
  return (
    check && (
      <Inset style={SNUG}>
        <Caption>{check}</Caption>
      </Inset>
    )
  );
}

import { StyleSheet } from 'react-native';
import { Inset } from '../../components/layout';
import { Caption } from '../../components/Text';
import { lastCheckOf } from '../../store/alerts/held';
import { alertErrandState } from '../../store/downloads/coverage';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import { space } from '../../styles/theme';
import { formatAge } from '../formatTime';

/** Never just "No alerts": a thunderstorm warning lasts under an hour, and the app does not watch. */
export function describeCheck({ alerts, run, session }: RootState, placeIds: string[]) {
  if (!session.hasAlerts) return '';
  const at = lastCheckOf(alerts, placeIds);
  const last = at === undefined ? '' : `checked ${formatAge(session.now - at)}`;
  const errand = alertErrandState(run, placeIds);
  if (errand === 'pending') return `Checking official alerts…${last && ` Last ${last}.`}`;
  if (errand === 'failed') return `Couldn't check official alerts.${last && ` Last ${last}.`}`;
  return last ? `Official alerts ${last}.` : 'Official alerts not checked yet.';
}

export function AlertCheckLine({ placeId }: { placeId: string }) {
  const check = useAppSelector(state => describeCheck(state, [placeId]));
  if (!check) return null;
  return (
    <Inset style={styles.snug}>
      <Caption>{check}</Caption>
    </Inset>
  );
}

const styles = StyleSheet.create({
  snug: { paddingVertical: space.xs },
});

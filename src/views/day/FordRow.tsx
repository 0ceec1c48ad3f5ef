import compact from 'lodash/compact';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Block } from '../../components/layout';
import { Caption, Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { warningsOfFords } from '../../store/plan/weather/fordings';
import type { FordWaypoint } from '../../store/plan/weather/waypoints';
import type { Units } from '../../store/settings/settings';
import { describeRain } from '../ahead/fordWords';
import type { PillWords } from '../forecast/words';
import { formatDistance, sentence } from '../format';
import { formatAge, formatClockOn } from '../formatTime';
import { useUnits } from '../useUnits';
import { Columns, ListLine } from './ListLine';

/** The words for the rain at these fords, if they are several and all have the same. */
export function sharedRainOf(fords: FordWaypoint[], units: Units) {
  const waded = fords.filter(({ ford }) => !ford.ferry);
  const words = uniq(waded.map(({ rain }) => rain && describeRain(rain, units)));
  return waded.length > 1 && words.length === 1 ? words[0] : undefined;
}

type Props = { waypoint: FordWaypoint; date: string; isRainShared: boolean };

export function FordRow({ waypoint, date, isRainShared }: Props) {
  const units = useUnits();
  const { ford, at, rain } = waypoint;
  const miles = formatDistance(waypoint.miles);
  const time = formatClockOn(date, at);
  const fallen = ford.ferry
    ? 'Never wade: dams raise it without rain'
    : rain && !isRainShared && `Rain: ${describeRain(rain, units)}`;
  const [warning] = warningsOfFords([waypoint]);
  const high = warning?.kind === 'high' && upperFirst(warning.predicate);
  const pills = compact<PillWords>([
    warning &&
      !high && { text: upperFirst(warning.predicate), tone: ford.ferry ? 'error' : 'warning' },
    ford.lostBridge && { text: 'Its bridge was reported out', tone: 'warning' },
  ]);
  return (
    <ListLine
      testID="plan-ford"
      label={sentence(
        [ford.name, ford.ferry ? 'ferry' : 'ford', miles, time, high],
        pills.map(({ text }) => text),
        fallen,
      )}
      lead={<Glyph name="waves" size={20} tone="rain" />}
      figures={
        <Columns miles={miles} time={time}>
          <Caption tone="error" heavy style={styles.high}>
            {high}
          </Caption>
        </Columns>
      }
      detail={fallen}
      pills={pills}
    >
      <Text>{ford.name}</Text>
    </ListLine>
  );
}

/** What the day's fords have in common. */
export function FordsNote({ fords, sharedRain }: { fords: FordWaypoint[]; sharedRain?: string }) {
  const fetchedAt = min(fords.map(({ rain }) => rain?.fetchedAt));
  const age = useAppSelector(({ session }) => fetchedAt && formatAge(session.now - fetchedAt));
  if (!age) return null;
  return (
    <Block style={styles.note}>
      <Text>{sharedRain && `Rain at each ford: ${sharedRain}.`}</Text>
      <Caption>{`A model's estimate of rain, without snowmelt, updated ${age}.`}</Caption>
    </Block>
  );
}

const styles = StyleSheet.create({
  high: { letterSpacing: -0.3 },
  note: { gap: 0, paddingBottom: 0 },
});

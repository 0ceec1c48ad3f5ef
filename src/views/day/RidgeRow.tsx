import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Line } from '../../components/layout';
import { Caption, Text } from '../../components/Text';
import type { RidgeWaypoint } from '../../store/plan/weather/waypoints';
import { highPointNear } from '../../store/trail/ridges';
import { describeAir } from '../ahead/words';
import { joined, sentence } from '../format';
import { formatClockSpan } from '../formatTime';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';
import { ListLine } from './ListLine';

export function RidgeRow({ waypoint, date }: { waypoint: RidgeWaypoint; date: string }) {
  const units = useUnits();
  const open = use(OpenPlace);
  const { ridge, onAt, offAt, onMile, offMile } = waypoint.crossing;
  const times = formatClockSpan({ from: onAt, to: offAt }, date);
  const lead = waypoint.isRest ? `If you go on: ${times}` : times;
  const words = joined(lead, ...describeAir(waypoint, units));
  return (
    <ListLine
      testID="plan-ridge"
      label={sentence(ridge.name, words)}
      lead={<Glyph name="image-filter-hdr" size={20} tone="accent" />}
      onPress={() => open(highPointNear(ridge, (onMile + offMile) / 2).id)}
    >
      <Line style={styles.name}>
        <Text>{ridge.name}</Text>
        <Glyph name="chevron-right" size={16} />
      </Line>
      <Caption>{words}</Caption>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  name: { gap: 0 },
});

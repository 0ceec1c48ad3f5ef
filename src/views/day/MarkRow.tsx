import upperFirst from 'lodash/upperFirst';
import { StyleSheet } from 'react-native';
import { Box } from '../../components/layout';
import { wordHazard } from '../../store/forecasts/hazardWords';
import type { MarkWaypoint } from '../../store/plan/weather/waypoints';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { Pills } from '../forecast/Pills';
import { HAZARD_TONES } from '../forecast/words';
import { listOf } from '../format';

/** "Thunder from here". It gives no figure, since a worse one may lie further on. */
export function MarkRow({ mark: { hazards, falls, hasGap } }: { mark: MarkWaypoint }) {
  const names = [
    ...hazards.map(({ kind }) => wordHazard({ kind }, { isBrief: true })),
    ...falls,
    ...(hasGap ? ['hours with no forecast'] : []),
  ];
  const [worst] = hazards;
  const tone = worst ? HAZARD_TONES[worst.kind] : falls.length > 0 ? 'rain' : 'warning';
  return (
    <Box testID="plan-mark" style={styles.mark}>
      <Pills pills={[{ text: `${upperFirst(listOf(names))} from here`, tone }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  mark: { paddingLeft: TOUCH_TARGET, paddingRight: space.lg },
});

import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Block, Box, Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Strong, Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PlanDay } from '../../store/plan/weather/days';
import type { Leg } from '../../store/plan/route/legs';
import type { Option } from '../../store/plan/options/options';
import { selectMoment, selectOptionsOn } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';
import { milesAhead } from '../../store/trail/miles';
import { Pills } from '../forecast/Pills';
import { sentence } from '../format';
import { useUnits } from '../useUnits';
import { describePutOff, describeWayOff, linesOf, titleOf } from './optionWords';
import { describeCrossing, describeHazardHours } from './ridgeWords';
import { wayPillOf } from './StopRow';

function OptionRow({ option, planned }: { option: Option; planned: Leg }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const { backdrop } = useTheme().colors;
  const title = titleOf(option, planned, units);
  const lines = linesOf(option, planned.date, units);
  const pills = wayPillOf(option, units);
  return (
    <Row
      testID="ridge-option"
      aria-label={sentence(
        title,
        lines.map(line => line.replace(/\.$/, '')),
        pills[0]?.text,
      )}
      style={[styles.option, { borderTopColor: backdrop }]}
      onPress={() => dispatch(editPlan(option.edit))}
    >
      <Grow style={styles.words}>
        <Label>{title}</Label>
        {lines.map(line => (
          <Caption key={line} style={styles.tight}>
            {line}
          </Caption>
        ))}
        <Pills pills={pills} />
      </Grow>
      <Strong tone="accent">Choose</Strong>
    </Row>
  );
}

/** The hazards' hours on the day's ridges, then the hiker's, and then what can be done about it. */
export function RidgeAdvice({ day }: { day: PlanDay }) {
  const units = useUnits();
  const { leg, ridges } = day;
  const { now, direction } = useAppSelector(selectMoment);
  const options = useAppSelector(state => selectOptionsOn(state, leg.date));
  const { offered = [], wayOff, worseZero } = options ?? {};
  const hasNoWalk = options && offered.every(({ kind }) => kind === 'zero');
  const isWayOffAhead = !!wayOff && milesAhead(leg.from.mile, wayOff.walk.to.mile, direction) > 0;
  return (
    <Box testID="ridge-advice" ground="warningGround">
      <Block style={styles.words}>
        {describeHazardHours(ridges, leg.date, units).map(line => (
          <Strong key={line}>{line}</Strong>
        ))}
        {ridges.map(risk => (
          <Text key={risk.crossing.ridge.name}>{describeCrossing(risk, day, now)}</Text>
        ))}
        <Strong>{wayOff && describeWayOff(wayOff, isWayOffAhead)}</Strong>
        <Caption>{hasNoWalk && 'No other time or stop is known to be better.'}</Caption>
        <Caption>
          {worseZero &&
            `A zero is no better. ${worseZero.putOff.map(one => describePutOff(one, units)).join(' ')}`}
        </Caption>
      </Block>
      {offered.map(option => (
        <OptionRow key={option.kind} option={option} planned={leg} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4 },
  option: { borderBottomWidth: 0, borderTopWidth: StyleSheet.hairlineWidth },
  tight: { letterSpacing: 0 },
});

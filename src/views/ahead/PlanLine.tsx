import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Box, Fill } from '../../components/layout';
import { Strong, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { selectIsAssumed, selectLastStay } from '../../store/plan/selectors';
import { nameSpot } from '../../store/plan/spotName';
import { space } from '../../styles/theme';
import { DIRECTION_NAMES, sentence, withUnit } from '../format';
import { useUnits } from '../useUnits';
import { PlanDialog } from './PlanDialog';
import { formatTimeOfDay } from './words';

/** Where the plan has the hiker, and the usual day. A tap changes either. */
export const PlanLine = memo(({ isVisible }: { isVisible: boolean }) => {
  const units = useUnits();
  const [isEditing, setEditing] = useState(false);
  const { pace, leavingHour, finish } = useAppSelector(state => state.plan);
  const direction = useAppSelector(state => state.settings.direction);
  const isAssumed = useAppSelector(selectIsAssumed);
  const here = useAppSelector(selectLastStay);
  if (!here) return null;
  const from = `From ${nameSpot(here, units).replace(/^Mile/, 'mile')}`;
  const to = finish ? ` to ${nameSpot(finish, units).replace(/^Mile/, 'mile')}` : '';
  const usualDay = `${withUnit(pace, 'mi')} a day ${DIRECTION_NAMES[direction]}, from ${formatTimeOfDay(leavingHour)}`;
  return (
    <Box ground="band">
      <Touchable
        testID="plan-line"
        aria-label={sentence('Change plan', from + to, isAssumed && 'assumed', usualDay)}
        style={styles.line}
        onPress={() => setEditing(true)}
      >
        <Fill>
          <Strong tone="onBand">
            {from}
            <Strong tone="blaze">{isAssumed && ' (assumed)'}</Strong>
            {to}
          </Strong>
          <Text tone="mutedOnBand">{usualDay}</Text>
        </Fill>
        <Glyph name="pencil-outline" tone="blaze" />
      </Touchable>
      {isEditing && isVisible && <PlanDialog here={here} onClose={() => setEditing(false)} />}
    </Box>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});

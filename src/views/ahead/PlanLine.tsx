import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Box } from '../../components/layout';
import { BarWords, Strong, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import type { Spot } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import {
  selectFinish,
  selectHasFinished,
  selectSpot,
  selectWhereabouts,
} from '../../store/plan/selectors';
import { space } from '../../styles/theme';
import { DIRECTION_NAMES, sentence, withUnit } from '../format';
import { formatDay, formatTimeOfDay } from '../formatTime';
import { PlanDialog } from '../plan/PlanDialog';
import { useUnits } from '../useUnits';

/** Where the plan has the hiker, and the usual day. A tap changes either. */
export const PlanLine = memo(({ isVisible }: { isVisible: boolean }) => {
  const units = useUnits();
  const [isEditing, setEditing] = useState(false);
  const { pace, leavingHour, wait } = useAppSelector(state => state.plan);
  const finish = useAppSelector(selectFinish);
  const direction = useAppSelector(state => state.settings.direction);
  const today = useAppSelector(state => state.session.today);
  const isAssumed = useAppSelector(state => selectWhereabouts(state)?.isAssumed);
  const hasFinished = useAppSelector(selectHasFinished);
  const here = useAppSelector(selectSpot);
  if (!here) return null;
  const name = (spot: Spot) => nameSpot(spot, units).replace(/^Mile/, 'mile');
  const from = `${hasFinished ? 'At' : 'From'} ${name(here)}`;
  const to = finish && !hasFinished ? ` to ${name(finish)}` : '';
  const firstDay = wait && wait.firstDay > today ? ` on ${formatDay(wait.firstDay)}` : '';
  const usualDay = `${withUnit(pace, 'mi')} a day ${DIRECTION_NAMES[direction]}, from ${formatTimeOfDay(leavingHour)}`;
  return (
    <Box ground="band">
      <Touchable
        testID="plan-line"
        aria-label={sentence('Change plan', from + to + firstDay, isAssumed && 'assumed', usualDay)}
        style={styles.line}
        onPress={() => setEditing(true)}
      >
        <BarWords>
          <Strong tone="onBand">
            {from}
            <Strong tone="blaze">{isAssumed && ' (assumed)'}</Strong>
            {to + firstDay}
          </Strong>
          <Text tone="mutedOnBand">{usualDay}</Text>
        </BarWords>
        <Glyph name="pencil-outline" tone="blaze" />
      </Touchable>
      {isEditing && isVisible && <PlanDialog onClose={() => setEditing(false)} />}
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

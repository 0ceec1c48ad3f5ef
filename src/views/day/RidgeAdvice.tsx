import { StyleSheet } from 'react-native';
import { Block, Box } from '../../components/layout';
import { Muted, Strong, Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOptionsOn, selectRidgeFacts } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { space } from '../../styles/theme';
import { useUnits } from '../useUnits';
import { ActionRow } from './ActionRow';
import { optionWordsOf } from './optionWords';
import { ridgeWordsOf } from './ridgeWords';

/** The hazards' hours on the day's ridges, then the hiker's, and then the options or the facts. */
export function RidgeAdvice({ day }: { day: PlanDay }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const options = useAppSelector(state => selectOptionsOn(state, day.leg.date));
  const facts = useAppSelector(state => selectRidgeFacts(state, day.leg.date));
  if (!facts || day.ridges.length === 0) return null;
  return (
    <Box testID="ridge-advice" ground="warningGround">
      {ridgeWordsOf(day, facts, units).map(({ title, timing, notes }) => (
        <Block key={title} style={styles.words}>
          <Strong>{title}</Strong>
          <Text>{timing}</Text>
          {notes.map(note => (
            <Muted key={note}>{note}</Muted>
          ))}
        </Block>
      ))}
      {options.map(option => (
        <ActionRow
          key={option.kind}
          testID="ridge-option"
          {...optionWordsOf(option, day, units)}
          action="Choose"
          onPress={() => dispatch(editPlan(option.edit))}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2, paddingVertical: space.sm },
});

import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldNote, FieldWithAction } from '../../components/Field';
import { Box } from '../../components/layout';
import { spotAtMile, spotOfNamed, type Spot } from '../../store/plan/spot';
import { parseMile } from '../../store/trail/mileInput';
import { recount } from '../../store/trail/miles';
import { LONGEST_NAME, thingsNamed } from '../../store/trail/names';
import { space } from '../../styles/theme';
import { COUNTING, MILE_PROBLEMS } from '../find/mileWords';
import { describeMatch } from '../find/NameMatches';
import { useUnits } from '../useUnits';
import { SpotRow } from './SpotRow';

const MOST_MATCHES = 6;

type Props = { action: string; problemWith?(spot: Spot): string | false; onPick(spot: Spot): void };

/** One field for a name or a mile. */
export function SpotField({ action, problemWith, onPick }: Props) {
  const units = useUnits();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState('');
  const matches = thingsNamed(typed).slice(0, MOST_MATCHES);

  function edit(text: string) {
    setTyped(text);
    setProblem('');
  }
  function pick(spot: Spot) {
    const objection = problemWith?.(spot);
    if (objection) return setProblem(objection);
    Keyboard.dismiss();
    onPick(spot);
  }
  function submit() {
    const parsed = parseMile(typed);
    const [first, second] = matches;
    if ('mile' in parsed) pick(spotAtMile(recount(parsed.mile, units.origin)));
    else if (parsed.problem === 'empty') setProblem('Enter a name, or a mile such as 1000.5.');
    else if (parsed.problem !== 'notANumber') setProblem(MILE_PROBLEMS[parsed.problem]);
    else if (!first) setProblem('No place has that name, and it is not a mile.');
    else if (second?.closeness === first.closeness) setProblem('Several places match. Pick one.');
    else pick(spotOfNamed(first));
  }

  return (
    <Box style={styles.apart}>
      <FieldWithAction
        label="Name or mile"
        action={action}
        autoCorrect={false}
        maxLength={LONGEST_NAME}
        value={typed}
        error={problem !== ''}
        onChangeText={edit}
        onSubmit={submit}
      />
      <FieldNote problem={problem} hint={COUNTING[units.origin]} />
      {matches.map(match => (
        <SpotRow
          key={`${match.name} ${match.mile}`}
          name={match.name}
          detail={describeMatch(match, units)}
          onPress={() => pick(spotOfNamed(match))}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  apart: { gap: space.xs },
});

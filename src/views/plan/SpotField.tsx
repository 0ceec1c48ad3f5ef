import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Field } from '../../components/Field';
import { Box } from '../../components/layout';
import { useAppSelector } from '../../store/hooks';
import { spotAtMile, spotOfNamed, type Spot } from '../../store/plan/route/spot';
import { parseMile } from '../../store/trail/mileInput';
import { recount } from '../../store/trail/miles';
import { keyOf, LONGEST_NAME, stateNamed, thingsNamed } from '../../store/trail/names';
import { COUNTING, MILE_PROBLEMS } from '../find/mileWords';
import { describeMatch } from '../find/NameMatches';
import { InnerRow } from '../NamedRow';
import { useUnits } from '../useUnits';

const MOST_MATCHES = 6;

interface Props {
  action: string;
  onType?(text: string): void;
  onPick(spot: Spot): void;
}

/** One field for a name or a mile. */
export function SpotField({ action, onType, onPick }: Props) {
  const units = useUnits();
  const direction = useAppSelector(state => state.settings.direction);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState('');
  const matches = thingsNamed(typed, units.origin).slice(0, MOST_MATCHES);
  const [first, second] = matches;
  const parsed = parseMile(typed);

  function edit(text: string) {
    setTyped(text);
    setProblem('');
    onType?.(text);
  }
  function pick(spot: Spot) {
    Keyboard.dismiss();
    onPick(spot);
  }
  function submit() {
    if ('mile' in parsed) pick(spotAtMile(recount(parsed.mile, units.origin)));
    else if (parsed.problem === 'empty') setProblem('Enter a name, or a mile such as 1000.5.');
    else if (parsed.problem !== 'notANumber') setProblem(MILE_PROBLEMS[parsed.problem]);
    else if (stateNamed(typed)) setProblem('That is a whole state. Enter a place in it.');
    else if (!first) setProblem('No place has that name, and it is not a mile.');
    else if (second?.closeness === first.closeness) setProblem('Several places match. Pick one.');
    else pick(spotOfNamed(first, direction));
  }

  return (
    <Box>
      <Field
        label="Name or mile"
        action={action}
        autoCorrect={false}
        maxLength={LONGEST_NAME}
        value={typed}
        problem={problem}
        hint={COUNTING[units.origin]}
        onChangeText={edit}
        onSubmit={submit}
      />
      {matches.map(match => (
        <InnerRow
          testID="spot-row"
          key={keyOf(match)}
          name={match.name}
          aside={describeMatch(match, units)}
          onPress={() => pick(spotOfNamed(match, direction))}
        />
      ))}
    </Box>
  );
}

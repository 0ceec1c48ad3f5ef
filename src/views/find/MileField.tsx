import { useState } from 'react';
import { Keyboard } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/buttons';
import { Block, Caption, Fill, Line } from '../../components/layout';
import { parseMile, type MileProblem } from '../../store/trail/mileInput';
import { recount } from '../../store/trail/miles';
import { TRAIL_LENGTH_MI } from '../../store/trail/places';
import { useUnits } from '../useUnits';

const LEVEL_WITH_FIELD = { marginTop: 6 };

const COUNTING = {
  springer: 'Miles count north from Springer Mountain.',
  katahdin: 'Miles count south from Katahdin.',
};

const PROBLEMS: Record<MileProblem, string> = {
  empty: 'Enter a mile, such as 1000.5.',
  notANumber: 'That is not a number. Use digits, such as 1000.5.',
  negative: 'A mile cannot be negative. The trail starts at 0.',
  tooPrecise: 'Use at most one decimal place.',
  pastEnd: `That is past the end. The trail ends at mile ${TRAIL_LENGTH_MI}.`,
};

interface Props {
  action: string;
  /** This and the submitted mile count from Springer, whatever the user types. */
  mile?: number;
  onSubmit(mile: number): void;
}

/** What was typed means another place once the origin changes, so the field starts afresh. */
export const MileField = (props: Props) => <Field key={useUnits().origin} {...props} />;

function Field({ action, mile, onSubmit }: Props) {
  const { origin } = useUnits();
  const [typed, setTyped] = useState(mile === undefined ? '' : String(recount(mile, origin)));
  const [problem, setProblem] = useState<MileProblem>();

  function edit(text: string) {
    setTyped(text);
    setProblem(undefined);
  }

  function submit() {
    const parsed = parseMile(typed);
    if ('problem' in parsed) return setProblem(parsed.problem);
    Keyboard.dismiss();
    onSubmit(recount(parsed.mile, origin));
  }

  return (
    <Block>
      <Line>
        <Fill>
          <TextInput
            mode="outlined"
            label="Trail mile"
            aria-label="Trail mile"
            inputMode="decimal"
            value={typed}
            error={problem !== undefined}
            onChangeText={edit}
            onSubmitEditing={submit}
          />
        </Fill>
        {/* iOS's decimal pad has no return key. */}
        <Button style={LEVEL_WITH_FIELD} onPress={submit}>
          {action}
        </Button>
      </Line>
      {problem ? (
        <Announced tone="error">{PROBLEMS[problem]}</Announced>
      ) : (
        <Caption>{COUNTING[origin]}</Caption>
      )}
    </Block>
  );
}

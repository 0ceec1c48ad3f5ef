import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/buttons';
import { Field, FieldNote } from '../../components/Field';
import { Block, Fill, Line } from '../../components/layout';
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

/** Both miles count from Springer, whatever the user types. */
type Props = { action: string; mile?: number; onSubmit(mile: number): void };

/** What was typed means another place once the origin changes, so the field starts afresh. */
export const MileField = (props: Props) => <Form key={useUnits().origin} {...props} />;

function Form({ action, mile, onSubmit }: Props) {
  const { origin } = useUnits();
  const typed = mile === undefined ? '' : String(recount(mile, origin));
  const [{ text, problem }, setDraft] = useState({ text: typed, problem: '' });

  function submit() {
    const parsed = parseMile(text);
    if ('problem' in parsed) return setDraft({ text, problem: PROBLEMS[parsed.problem] });
    Keyboard.dismiss();
    onSubmit(recount(parsed.mile, origin));
  }

  return (
    <Block>
      <Line>
        <Fill>
          <Field
            label="Trail mile"
            inputMode="decimal"
            value={text}
            error={problem !== ''}
            onChangeText={edited => setDraft({ text: edited, problem: '' })}
            onSubmitEditing={submit}
          />
        </Fill>
        {/* iOS's decimal pad has no return key. */}
        <Button label={action} style={LEVEL_WITH_FIELD} onPress={submit} />
      </Line>
      <FieldNote problem={problem} hint={COUNTING[origin]} />
    </Block>
  );
}

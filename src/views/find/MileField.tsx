import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Field } from '../../components/Field';
import { Block } from '../../components/layout';
import { parseMile } from '../../store/trail/mileInput';
import { recount } from '../../store/trail/miles';
import { useUnits } from '../useUnits';
import { COUNTING, MILE_PROBLEMS } from './mileWords';

/** Both miles count from Springer, whatever the user types. */
type Props = { mile?: number; onSubmit(mile: number): void };

/** What was typed means another place once the origin changes, so the field starts afresh. */
export const MileField = (props: Props) => <Form key={useUnits().origin} {...props} />;

function Form({ mile, onSubmit }: Props) {
  const { origin } = useUnits();
  const typed = mile === undefined ? '' : String(recount(mile, origin));
  const [{ text, problem }, setDraft] = useState({ text: typed, problem: '' });

  function submit() {
    const parsed = parseMile(text);
    if ('problem' in parsed) return setDraft({ text, problem: MILE_PROBLEMS[parsed.problem] });
    Keyboard.dismiss();
    onSubmit(recount(parsed.mile, origin));
  }

  return (
    <Block>
      <Field
        label="Trail mile"
        action="Search"
        inputMode="decimal"
        value={text}
        problem={problem}
        hint={COUNTING[origin]}
        onChangeText={edited => setDraft({ text: edited, problem: '' })}
        onSubmit={submit}
      />
    </Block>
  );
}

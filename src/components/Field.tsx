import { TextInput, type TextInputProps } from 'react-native-paper';
import { Button } from './buttons';
import { Fill, Line } from './layout';
import { Announced, Caption } from './Text';

type Props = Omit<TextInputProps, 'label'> & { label: string; onClear?(): void };

export function Field({ onClear, ...props }: Props) {
  const clear = onClear && props.value && (
    <TextInput.Icon icon="close" accessibilityLabel="Clear" onPress={onClear} />
  );
  return (
    <TextInput mode="outlined" aria-label={props.label} right={clear || undefined} {...props} />
  );
}

const LEVEL_WITH_FIELD = { marginTop: 6, flexShrink: 0 };

/** With a button beside it, since iOS's decimal pad has no return key. */
export const FieldWithAction = ({
  action,
  onSubmit,
  ...field
}: Props & { action: string; onSubmit(): void }) => (
  <Line>
    <Fill>
      <Field {...field} onSubmitEditing={onSubmit} />
    </Fill>
    <Button label={action} style={LEVEL_WITH_FIELD} onPress={onSubmit} />
  </Line>
);

/** What stands under a field: its problem if it has one, or else its hint. */
export const FieldNote = ({ problem, hint }: { problem?: string | false; hint: string }) =>
  problem ? <Announced tone="error">{problem}</Announced> : <Caption>{hint}</Caption>;

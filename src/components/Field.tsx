import { TextInput, type TextInputProps } from 'react-native-paper';
import { Announced, Caption } from './Text';

type Props = Omit<TextInputProps, 'label'> & { label: string };

export const Field = (props: Props) => (
  <TextInput mode="outlined" aria-label={props.label} {...props} />
);

/** What stands under a field: its problem if it has one, or else its hint. */
export const FieldNote = ({ problem, hint }: { problem?: string | false; hint: string }) =>
  problem ? <Announced tone="error">{problem}</Announced> : <Caption>{hint}</Caption>;

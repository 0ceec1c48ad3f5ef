import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { Announced } from './Announced';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  subject: string;
  note: string;
  limit: number;
  lengthOf(note: string): number;
  onSave(note: string): void;
  onCancel(): void;
}

/** A note that is too long is refused rather than cut, so no emoji is ever split. */
export function NoteDialog({ subject, note, limit, lengthOf, onSave, onCancel }: Props) {
  const [draft, setDraft] = useState(note);
  const length = lengthOf(draft);
  const tooLong = length > limit;
  const save = () => {
    if (!tooLong) onSave(draft);
  };
  return (
    <Dialog
      title="Edit note"
      confirmLabel="Save"
      hasChanges={draft !== note}
      onConfirm={save}
      onCancel={onCancel}
    >
      <Text tone="mutedText">{subject}</Text>
      <TextInput
        mode="outlined"
        numberOfLines={4}
        label="Note"
        aria-label="Note"
        autoFocus
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        value={draft}
        error={tooLong}
        onChangeText={setDraft}
        onSubmitEditing={save}
      />
      {tooLong ? (
        <Announced tone="error">{`A note holds ${limit} characters. Remove ${length - limit}.`}</Announced>
      ) : (
        <Text tone="mutedText">{`${length}/${limit}`}</Text>
      )}
    </Dialog>
  );
}

import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { Announced } from '../../components/Announced';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { NOTE_LIMIT, noteLength } from '../../store/stars/star';

interface Props {
  subject: string;
  note: string;
  onSave(note: string): void;
  onCancel(): void;
}

/** A note that is too long is refused rather than cut, so no emoji is ever split. */
export function NoteDialog({ subject, note, onSave, onCancel }: Props) {
  const [draft, setDraft] = useState(note);
  const length = noteLength(draft);
  const tooLong = length > NOTE_LIMIT;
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
        <Announced tone="error">{`A note holds ${NOTE_LIMIT} characters. Remove ${length - NOTE_LIMIT}.`}</Announced>
      ) : (
        <Text tone="mutedText">{`${length}/${NOTE_LIMIT}`}</Text>
      )}
    </Dialog>
  );
}

import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { Field, FieldNote } from '../../components/Field';
import { Muted } from '../../components/Text';
import { NOTE_LIMIT, noteLength } from '../../store/stars/star';

type Props = { subject: string; note: string; onSave(note: string): void; onCancel(): void };

/** A note that is too long is refused rather than cut, so no emoji is ever split. */
export function NoteDialog({ subject, note, onSave, onCancel }: Props) {
  const [draft, setDraft] = useState(note);
  const length = noteLength(draft);
  const excess = length - NOTE_LIMIT;
  const problem = excess > 0 && `A note holds ${NOTE_LIMIT} characters. Remove ${excess}.`;
  const save = () => problem || onSave(draft);
  return (
    <Dialog
      title="Edit note"
      hasChanges={draft !== note}
      confirm={{ label: 'Save', onPress: save }}
      onCancel={onCancel}
    >
      <Muted>{subject}</Muted>
      <Field
        label="Note"
        autoFocus
        multiline
        numberOfLines={4}
        submitBehavior="submit"
        returnKeyType="done"
        value={draft}
        error={excess > 0}
        onChangeText={setDraft}
        onSubmitEditing={save}
      />
      <FieldNote problem={problem} hint={`${length}/${NOTE_LIMIT}`} />
    </Dialog>
  );
}

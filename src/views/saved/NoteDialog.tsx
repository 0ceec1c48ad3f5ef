import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Muted } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { starFor } from '../../store/stars/slice';
import { NOTE_LIMIT, noteLength } from '../../store/stars/star';
import { saveNote } from '../../store/stars/thunks';
import type { Place } from '../../store/trail/places';

/** A note that is too long is refused rather than cut, so no emoji is ever split. */
export function NoteDialog({ place, onClose }: { place: Place; onClose(): void }) {
  const dispatch = useAppDispatch();
  const note = useAppSelector(state => starFor(state.stars, place.id)?.note ?? '');
  const [typed, setDraft] = useState<string>();
  const draft = typed ?? note;
  const length = noteLength(draft);
  const excess = length - NOTE_LIMIT;
  const problem = excess > 0 && `A note holds ${NOTE_LIMIT} characters. Remove ${excess}.`;
  function save() {
    if (problem) return;
    if (typed !== undefined) dispatch(saveNote(place.id, typed));
    onClose();
  }
  return (
    <Dialog
      title="Edit note"
      onBack={save}
      confirm={{ label: 'Save', onPress: save }}
      onCancel={onClose}
    >
      <Muted>{place.name}</Muted>
      <Field
        label="Note"
        autoFocus
        multiline
        numberOfLines={4}
        submitBehavior="submit"
        returnKeyType="done"
        value={draft}
        problem={problem}
        hint={`${length}/${NOTE_LIMIT}`}
        onChangeText={setDraft}
        onSubmit={save}
      />
    </Dialog>
  );
}

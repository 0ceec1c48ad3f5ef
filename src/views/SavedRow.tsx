import { memo, useState } from 'react';
import { NoteDialog } from '../components/NoteDialog';
import { SwipeToDelete } from '../components/SwipeToDelete';
import { useAppDispatch } from '../store/hooks';
import { NOTE_LIMIT, noteLength } from '../store/model/savedShelter';
import type { Shelter } from '../store/model/shelters';
import { noteEdited, shelterUnstarred } from '../store/slices/saved';
import { ShelterRow, type OpensShelter } from './ShelterRow';

const ACTIONS = [
  { name: 'edit', label: 'Edit note' },
  { name: 'delete', label: 'Delete' },
];

interface Props extends OpensShelter {
  shelter: Shelter;
  note: string;
}

export const SavedRow = memo(({ shelter, note, onOpen }: Props) => {
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  const remove = () => dispatch(shelterUnstarred(shelter.id));
  return (
    <>
      <SwipeToDelete onDelete={remove}>
        {swiped => (
          <ShelterRow
            disabled={swiped}
            shelter={shelter}
            remark={note}
            onOpen={onOpen}
            onLongPress={edit}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'edit') edit();
              if (actionName === 'delete') remove();
            }}
          />
        )}
      </SwipeToDelete>
      {editing && (
        <NoteDialog
          subject={shelter.name}
          note={note}
          limit={NOTE_LIMIT}
          lengthOf={noteLength}
          onCancel={() => setEditing(false)}
          onSave={text => {
            dispatch(noteEdited({ shelterId: shelter.id, note: text }));
            setEditing(false);
          }}
        />
      )}
    </>
  );
});

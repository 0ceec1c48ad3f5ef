import { memo, useState } from 'react';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useAppDispatch } from '../../store/hooks';
import { noteEdited, shelterUnstarred } from '../../store/stars/slice';
import { PlaceRow, type Listing } from '../find/PlaceRow';
import { NoteDialog } from './NoteDialog';

const ACTIONS = [
  { name: 'edit', label: 'Edit note' },
  { name: 'delete', label: 'Delete' },
];

export const StarredRow = memo(({ place, remark: note = '' }: Listing) => {
  const dispatch = useAppDispatch();
  const [isEditing, setEditing] = useState(false);
  const [edit, close] = [() => setEditing(true), () => setEditing(false)];
  const remove = () => dispatch(shelterUnstarred(place.id));
  function save(edited: string) {
    dispatch(noteEdited({ shelterId: place.id, note: edited }));
    close();
  }
  return (
    <>
      <SwipeToDelete onDelete={remove}>
        {swiped => (
          <PlaceRow
            disabled={swiped}
            place={place}
            remark={note}
            onLongPress={edit}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'edit') edit();
              if (actionName === 'delete') remove();
            }}
          />
        )}
      </SwipeToDelete>
      {isEditing && <NoteDialog subject={place.name} note={note} onSave={save} onCancel={close} />}
    </>
  );
});

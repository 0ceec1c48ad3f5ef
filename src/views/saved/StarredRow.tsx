import { memo, useState } from 'react';
import { NoteDialog } from './NoteDialog';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useAppDispatch } from '../../store/hooks';
import type { Place } from '../../store/trail/places';
import { noteEdited, shelterUnstarred } from '../../store/stars/slice';
import { PlaceRow, type OpensPlace } from '../find/PlaceRow';

const ACTIONS = [
  { name: 'edit', label: 'Edit note' },
  { name: 'delete', label: 'Delete' },
];

interface Props extends OpensPlace {
  shelter: Place;
  note: string;
}

export const StarredRow = memo(({ shelter, note, onOpen }: Props) => {
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  const remove = () => dispatch(shelterUnstarred(shelter.id));
  return (
    <>
      <SwipeToDelete onDelete={remove}>
        {swiped => (
          <PlaceRow
            disabled={swiped}
            place={shelter}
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

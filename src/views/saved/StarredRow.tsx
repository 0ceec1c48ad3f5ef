import { createContext, memo, use } from 'react';
import { SwipeRow, type SwipeAction } from '../../components/SwipeRow';
import { useAppDispatch } from '../../store/hooks';
import { deleteStar } from '../../store/stars/thunks';
import type { Place } from '../../store/trail/places';
import { PlaceRow, type Listing } from '../find/PlaceRow';

const SPOKEN_ACTIONS = [
  { name: 'edit', label: 'Edit note' },
  { name: 'delete', label: 'Delete' },
];

/** The note's dialog stands above the list, so that it outlasts its row. */
export const EditNote = createContext((_place: Place) => {});

export const StarredRow = memo(({ place, remark }: Listing) => {
  const dispatch = useAppDispatch();
  const editNote = use(EditNote);
  const edit = () => editNote(place);
  const remove = () => dispatch(deleteStar(place.id));
  const actions: SwipeAction[] = [
    { label: 'Edit note', tone: 'accent', ground: 'raised', onPress: edit },
    { label: 'Delete', tone: 'error', ground: 'errorGround', onPress: remove },
  ];
  return (
    <SwipeRow actions={actions}>
      {isSwiped => (
        <PlaceRow
          disabled={isSwiped}
          place={place}
          remark={remark}
          onLongPress={edit}
          accessibilityActions={SPOKEN_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            if (actionName === 'edit') edit();
            if (actionName === 'delete') remove();
          }}
        />
      )}
    </SwipeRow>
  );
});

import { undoOffered } from '../session/slice';
import type { Thunk } from '../thunk';
import { placeWithId } from '../trail/places';
import { noteEdited, shelterStarred, shelterUnstarred, starFor } from './slice';

export const starShelter =
  (shelterId: string): Thunk =>
  (dispatch, _, { services }) => {
    const savedAt = new Date(services.now()).toISOString();
    dispatch(shelterStarred({ shelterId, savedAt, note: '' }));
  };

export const deleteStar =
  (shelterId: string): Thunk =>
  (dispatch, getState) => {
    const star = starFor(getState().stars, shelterId);
    dispatch(shelterUnstarred(shelterId));
    if (star)
      dispatch(undoOffered({ name: placeWithId(shelterId).name, undo: shelterStarred(star) }));
  };

/** Another tab may have removed the star while its note was being typed. */
export const saveNote =
  (shelterId: string, note: string): Thunk =>
  dispatch => {
    dispatch(starShelter(shelterId));
    dispatch(noteEdited({ shelterId, note }));
  };

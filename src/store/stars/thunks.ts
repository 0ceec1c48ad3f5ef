import type { Thunk } from '../thunk';
import { shelterStarred } from './slice';

export const starShelter =
  (shelterId: string): Thunk =>
  (dispatch, _, { services }) => {
    const savedAt = new Date(services.now()).toISOString();
    dispatch(shelterStarred({ shelterId, savedAt }));
  };

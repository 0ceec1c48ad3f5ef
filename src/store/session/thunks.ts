import type { Thunk } from '../thunk';
import { clockTicked } from './slice';

export const tick =
  (): Thunk =>
  (dispatch, _, { services }) => {
    dispatch(clockTicked(services.now()));
  };

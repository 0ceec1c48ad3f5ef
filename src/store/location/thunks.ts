import { tick } from '../session/thunks';
import type { Thunk } from '../thunk';
import { LISTEN_MS } from './gps';
import { searchReported, searchBegan, searchStopped } from './slice';

export const locate =
  (): Thunk =>
  (dispatch, _, { services }) => {
    dispatch(searchBegan(services.now()));
    services.locator.seek(finding => {
      dispatch(tick());
      dispatch(searchReported(finding));
    });
  };

/** Not after a permission prompt, where asking again on each return would never end. */
export const locateOnReturn =
  (): Thunk =>
  (dispatch, getState, { services }) => {
    const { wasLeftWaiting, soughtAt } = getState().location;
    if (!wasLeftWaiting || services.now() - soughtAt > LISTEN_MS) dispatch(locate());
  };

export const stopLocating =
  (): Thunk =>
  (dispatch, _, { services }) => {
    services.locator.stop();
    dispatch(searchStopped());
  };

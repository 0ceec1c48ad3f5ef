import type { Middleware } from '@reduxjs/toolkit';
import { toastRaised } from '../session/slice';
import type { RootState } from '../state';
import { failureAt } from './progress';
import type { Run } from './run';
import { runEvents } from './slice';

const shownHasFailed = (run: Run) =>
  run.wasAskedFor && run.shown !== null && !!failureAt(run, run.shown.placeId);

/** Says once that an update which the hiker asked for has failed, unless Offline was already up. */
export const toastOnFailure: Middleware<object, RootState> = store => next => action => {
  if (!runEvents.requestEnded.match(action) && !runEvents.writeEnded.match(action))
    return next(action);
  const before = store.getState().run;
  const result = next(action);
  const { run } = store.getState();
  if (shownHasFailed(run)) {
    store.dispatch(runEvents.failureTold());
    if (!(before.offline && run.offline)) store.dispatch(toastRaised('updateFailed'));
  }
  return result;
};

import type { Middleware } from '@reduxjs/toolkit';
import { isUsable } from '../forecasts/forecast';
import { selectForecastAt } from '../forecasts/selectors';
import { toastRaised } from '../session/slice';
import { wasAnswered } from '../sources/source';
import type { RootState } from '../state';
import { failureAt } from './progress';
import { runEvents } from './slice';

/** Opening a saved place with no signal is what the app is for, and no failure. */
function shownHasFailed(state: RootState) {
  const { run, session } = state;
  const failure = run.untold && run.shown && failureAt(run, run.shown.placeId);
  if (!failure || !run.shown) return false;
  const isSaved = isUsable(selectForecastAt(state, run.shown.placeId), session);
  return run.untold === 'update' || wasAnswered(failure) || !isSaved;
}

/** Says once that an update which the hiker asked for has failed, unless Offline was already up. */
export const toastOnFailure: Middleware<object, RootState> = store => next => action => {
  if (!runEvents.requestEnded.match(action) && !runEvents.writeEnded.match(action))
    return next(action);
  const before = store.getState().run;
  const result = next(action);
  const { run } = store.getState();
  if (shownHasFailed(store.getState())) {
    store.dispatch(runEvents.failureTold());
    if (!(before.offline && run.offline)) store.dispatch(toastRaised('updateFailed'));
  }
  return result;
};

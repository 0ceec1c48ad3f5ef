import { tick } from '../session/thunks';
import type { Thunk } from '../thunk';
import { instantOf } from '../trail/calendar';
import { selectItinerary } from './selectors';
import { startSet } from './slice';

/** "I'm here" means now, so the day of leaving becomes today. */
export const startAt =
  (mile: number): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    const { now, today } = getState().session;
    dispatch(startSet({ mile, setAt: now, leaveOn: today }));
  };

/** Moves the start up to where today begins, as if it had been set there before dawn. */
export const confirmStart =
  (date?: string): Thunk =>
  (dispatch, getState) => {
    const { today } = getState().session;
    const mile = selectItinerary(getState())?.todayMile;
    if (mile === undefined) return;
    dispatch(startSet({ mile, setAt: instantOf(today, 0), leaveOn: date ?? today }));
  };

export const leaveOn =
  (date: string): Thunk =>
  (dispatch, getState) => {
    const { plan, session } = getState();
    if (!plan.start) return;
    if (plan.start.leaveOn >= session.today) dispatch(startSet({ ...plan.start, leaveOn: date }));
    // A hiker who is days into the plan waits where today begins, not back at the start.
    else if (date > session.today) dispatch(confirmStart(date));
  };

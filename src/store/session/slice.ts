import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { trailDate } from '../trail/calendar';
import { wasAnswered, type Outcome } from '../sources/source';

export type Problem = 'updateFailed' | 'clearFailed' | 'unreadable' | 'damaged' | 'unwritten';

/** What lasts only until the app quits. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    ready: false,
    isSample: false,
    now: 0,
    today: '',
    offline: false,
    toast: null as Problem | null,
  },
  reducers: {
    launched(state, { payload }: PayloadAction<{ isSample: boolean }>) {
      state.ready = true;
      state.isSample = payload.isSample;
    },
    clockTicked(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
      state.today = trailDate(now);
    },
    // Phones' connectivity flags are wrong in both directions, so only requests count.
    requestEnded(state, { payload: outcome }: PayloadAction<Outcome>) {
      if (outcome === 'offline') state.offline = true;
      else if (wasAnswered(outcome)) state.offline = false;
    },
    problemOccurred(state, { payload: problem }: PayloadAction<Problem>) {
      state.toast = problem;
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
});

export const { launched, clockTicked, requestEnded, problemOccurred, toastDismissed } =
  sessionSlice.actions;

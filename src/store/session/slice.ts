import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Segment } from '../downloads/segment';
import type { SourceId } from '../sources/catalogue';
import type { StorageProblem } from '../storage/documentStorage';
import { trailDate } from '../trail/calendar';

export type Problem = StorageProblem | 'updateFailed' | 'nothingToUpdate' | 'clearFailed';

type Offerings = { isSample: boolean; sourceIds: SourceId[]; hasAlerts: boolean };
type Toast = { kind: Problem } | { kind: 'segmentsDeleted'; segments: Segment[] };

/** What lasts only until the app quits. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    ready: false,
    isSample: false,
    /** The sources that this build can reach. */
    sourceIds: [] as SourceId[],
    hasAlerts: false,
    now: 0,
    today: '',
    inFront: true,
    /** How often the user has come back to the app. */
    returns: 0,
    toast: null as Toast | null,
  },
  reducers: {
    launched(state, { payload }: PayloadAction<Offerings>) {
      Object.assign(state, payload, { ready: true });
    },
    clockTicked(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
      state.today = trailDate(now);
    },
    appLeft(state) {
      state.inFront = false;
    },
    appReturned(state) {
      state.inFront = true;
      state.returns += 1;
    },
    problemOccurred(state, { payload: kind }: PayloadAction<Problem>) {
      state.toast = { kind };
    },
    undoOffered(state, { payload: segments }: PayloadAction<Segment[]>) {
      state.toast = { kind: 'segmentsDeleted', segments };
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
});

export const {
  launched,
  clockTicked,
  appLeft,
  appReturned,
  problemOccurred,
  undoOffered,
  toastDismissed,
} = sessionSlice.actions;

import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { SourceId } from './sourceIds';
import { trailDate } from '../trail/calendar';

export type ToastKind =
  | 'unreadable'
  | 'damaged'
  | 'newer'
  | 'unwritten'
  | 'updateFailed'
  | 'nothingToUpdate'
  | 'clearFailed'
  | 'brokenLink'
  | 'shareFailed'
  | 'copied'
  | 'planEdited';

type Offerings = {
  isSample: boolean;
  sourceIds: SourceId[];
  hasAlerts: boolean;
  canOpenSettings: boolean;
};
export type Deletion = { name: string; undo: UnknownAction };
export type Toast = { kind: ToastKind } | { kind: 'deleted'; deletions: Deletion[] };

/** What lasts only until the app quits. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    ready: false,
    isSample: false,
    /** The sources that this build can reach. */
    sourceIds: [] as SourceId[],
    hasAlerts: false,
    /** A browser has no way to its own settings. */
    canOpenSettings: true,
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
    toastRaised(state, { payload: kind }: PayloadAction<ToastKind>) {
      state.toast = { kind };
    },
    undoOffered(state, { payload: deletion }: PayloadAction<Deletion>) {
      const earlier = state.toast?.kind === 'deleted' ? state.toast.deletions : [];
      state.toast = { kind: 'deleted', deletions: [...earlier, deletion] };
    },
    screenChanged(state) {
      if (state.toast?.kind !== 'planEdited') state.toast = null;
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
  toastRaised,
  undoOffered,
  screenChanged,
  toastDismissed,
} = sessionSlice.actions;

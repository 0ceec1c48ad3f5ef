import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appLeft } from '../session/slice';
import type { Fix, Finding, SearchStatus } from './fix';

/** In memory only: the position is never stored or sent. */
export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    status: 'idle' as SearchStatus,
    /** The latest fix, kept while another is sought. */
    fix: null as Fix | null,
    soughtAt: 0,
    /** Android's permission prompt also sends the app to the background. */
    wasLeftWaiting: false,
  },
  reducers: {
    searchBegan(state, { payload: now }: PayloadAction<number>) {
      Object.assign(state, { status: 'seeking', soughtAt: now });
    },
    searchStopped(state) {
      Object.assign(state, { status: 'idle', wasLeftWaiting: false });
    },
    searchReported(state, { payload }: PayloadAction<Finding>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(appLeft, state => {
      state.wasLeftWaiting = state.status === 'seeking' || state.status === 'unavailable';
    }),
});

export const { searchBegan, searchStopped, searchReported } = locationSlice.actions;

import { createSlice } from '@reduxjs/toolkit';
import { wasCrowdedOut } from './run';
import { runEvents } from './slice';

/** When each source last said that it takes one request at a time. */
export const limitsSlice = createSlice({
  name: 'limits',
  initialState: { narrowedAt: {} as Record<string, number> },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(runEvents.requestEnded, (state, { payload: { request, outcomes, at } }) => {
      if (Object.values(outcomes).some(outcome => wasCrowdedOut(request, outcome))) {
        state.narrowedAt[request.sourceId] = at;
      }
    }),
});

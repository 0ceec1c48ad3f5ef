import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { offlineDataCleared } from '../session/events';
import { withReply, type RainfallByFord, type Series } from './rainfall';

const initialState = { byFord: {} as RainfallByFord };

export const rainfallSlice = createSlice({
  name: 'rainfall',
  initialState,
  reducers: {
    rainfallFetched(state, { payload }: PayloadAction<Partial<Record<string, Series>>>) {
      for (const [name, reply] of Object.entries(payload)) {
        if (reply) state.byFord[name] = withReply(state.byFord[name], reply);
      }
    },
  },
  extraReducers: builder => builder.addCase(offlineDataCleared, () => initialState),
});

export const { rainfallFetched } = rainfallSlice.actions;

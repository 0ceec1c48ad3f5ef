import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { offlineDataCleared } from '../session/events';
import type { Rainfall, RainfallByFord } from './rainfall';

const initialState = { byFord: {} as RainfallByFord };

export const rainfallSlice = createSlice({
  name: 'rainfall',
  initialState,
  reducers: {
    rainfallFetched(state, { payload }: PayloadAction<Record<string, Rainfall>>) {
      Object.assign(state.byFord, payload);
    },
  },
  extraReducers: builder => builder.addCase(offlineDataCleared, () => initialState),
});

export const { rainfallFetched } = rainfallSlice.actions;

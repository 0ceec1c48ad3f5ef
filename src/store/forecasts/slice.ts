import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import type { Forecast, ForecastsById } from './forecast';

const initialState = {
  /** A mirror of the disk: each change follows a read or write that succeeded. */
  stored: {} as ForecastsById,
  /** Newer forecasts that the disk refused. They are shown, but never count as saved. */
  unsaved: {} as ForecastsById,
};

export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    forecastsLoaded(state, { payload }: PayloadAction<Forecast[]>) {
      state.stored = keyBy(payload, 'placeId');
    },
    forecastSaved(state, { payload }: PayloadAction<Forecast>) {
      state.stored[payload.placeId] = payload;
      delete state.unsaved[payload.placeId];
    },
    forecastUnwritten(state, { payload }: PayloadAction<Forecast>) {
      state.unsaved[payload.placeId] = payload;
    },
    forecastsEvicted(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state.stored[id]);
    },
    forecastsCleared: () => initialState,
  },
});

export const {
  forecastsLoaded,
  forecastSaved,
  forecastUnwritten,
  forecastsEvicted,
  forecastsCleared,
} = forecastsSlice.actions;

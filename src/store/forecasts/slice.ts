import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import type { Forecast, ForecastsById } from './forecast';

/** A mirror of the disk: each action follows a read or write that succeeded. */
export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState: {} as ForecastsById,
  reducers: {
    forecastsLoaded: (_, { payload }: PayloadAction<Forecast[]>) => keyBy(payload, 'shelterId'),
    forecastSaved(state, { payload }: PayloadAction<Forecast>) {
      state[payload.shelterId] = payload;
    },
    forecastsEvicted(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state[id]);
    },
    forecastsCleared: () => ({}),
  },
});

export const { forecastsLoaded, forecastSaved, forecastsEvicted, forecastsCleared } =
  forecastsSlice.actions;

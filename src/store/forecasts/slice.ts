import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import type { Forecast, ForecastsById } from './forecast';

const initialState = {
  /** A mirror of the disk: each change follows a read or write that succeeded. */
  stored: {} as ForecastsById,
  /** Newer forecasts that the disk refused. They are shown, but never count as saved. */
  unsaved: {} as ForecastsById,
  /** What was held before each place's latest update, until that has been compared with it. */
  replaced: {} as ForecastsById,
};

function noteReplaced({ stored, unsaved, replaced }: typeof initialState, { placeId }: Forecast) {
  const held = unsaved[placeId] ?? stored[placeId];
  if (held) replaced[placeId] = held;
}

export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    loaded(state, { payload }: PayloadAction<Forecast[]>) {
      state.stored = keyBy(payload, 'placeId');
    },
    saved(state, { payload }: PayloadAction<Forecast>) {
      noteReplaced(state, payload);
      state.stored[payload.placeId] = payload;
      delete state.unsaved[payload.placeId];
    },
    unwritten(state, { payload }: PayloadAction<Forecast>) {
      noteReplaced(state, payload);
      state.unsaved[payload.placeId] = payload;
    },
    evicted(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state.stored[id]);
    },
    compared(state) {
      state.replaced = {};
    },
    cleared: () => initialState,
  },
});

export const forecastEvents = forecastsSlice.actions;

import type { Dispatch, StateFromReducersMapObject } from '@reduxjs/toolkit';
import { forecastsSlice } from './forecasts/slice';
import { starsSlice } from './stars/slice';
import { segmentsSlice } from './downloads/segmentsSlice';
import { sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';

export const reducers = {
  settings: settingsSlice.reducer,
  stars: starsSlice.reducer,
  segments: segmentsSlice.reducer,
  forecasts: forecastsSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export interface StoreAccess {
  dispatch: Dispatch;
  getState(): RootState;
}

import type { Dispatch, StateFromReducersMapObject } from '@reduxjs/toolkit';
import { forecastsSlice } from './slices/forecasts';
import { savedSlice } from './slices/saved';
import { segmentsSlice } from './slices/segments';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';

export const reducers = {
  settings: settingsSlice.reducer,
  saved: savedSlice.reducer,
  segments: segmentsSlice.reducer,
  forecasts: forecastsSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export interface StoreAccess {
  dispatch: Dispatch;
  getState(): RootState;
}

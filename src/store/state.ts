import type { Dispatch, StateFromReducersMapObject } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/slice';
import { limitsSlice } from './downloads/limitsSlice';
import { segmentsSlice } from './downloads/segments/slice';
import { runSlice } from './downloads/slice';
import { forecastsSlice } from './forecasts/slice';
import { locationSlice } from './location/slice';
import { plansAsideSlice } from './plan/asideSlice';
import { lastEditSlice } from './plan/lastEditSlice';
import { newsSlice } from './plan/newsSlice';
import { planSlice } from './plan/slice';
import { rainfallSlice } from './rainfall/slice';
import { sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';
import { starsSlice } from './stars/slice';

export const reducers = {
  settings: settingsSlice.reducer,
  stars: starsSlice.reducer,
  segments: segmentsSlice.reducer,
  limits: limitsSlice.reducer,
  forecasts: forecastsSlice.reducer,
  alerts: alertsSlice.reducer,
  rainfall: rainfallSlice.reducer,
  plan: planSlice.reducer,
  plansAside: plansAsideSlice.reducer,
  lastEdit: lastEditSlice.reducer,
  news: newsSlice.reducer,
  run: runSlice.reducer,
  location: locationSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export type StoreAccess = { dispatch: Dispatch; getState(): RootState };

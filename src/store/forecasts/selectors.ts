import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import type { ForecastsById } from './forecast';

/** The newest forecast for each place, even if the disk refused it. Every view reads these. */
export const selectForecasts = createSelector(
  [({ forecasts }: RootState) => forecasts.stored, ({ forecasts }: RootState) => forecasts.unsaved],
  (stored, unsaved): ForecastsById => ({ ...stored, ...unsaved }),
);

export const selectForecastAt = (state: RootState, placeId: string) =>
  selectForecasts(state)[placeId];

export const selectIsUnsavedAt = ({ forecasts }: RootState, placeId: string) =>
  placeId in forecasts.unsaved;

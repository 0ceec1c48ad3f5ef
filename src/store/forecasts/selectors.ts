import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { ageOf, freshnessOf, type ForecastsById } from './forecast';

/** The newest forecast for each place, even if the disk refused it. Every view reads these. */
export const selectForecasts = createSelector(
  [({ forecasts }: RootState) => forecasts],
  ({ stored, unsaved }): ForecastsById => ({ ...stored, ...unsaved }),
);

export const selectForecastAt = (state: RootState, placeId: string) =>
  selectForecasts(state)[placeId];

export const selectIsUnsavedAt = ({ forecasts }: RootState, placeId: string) =>
  placeId in forecasts.unsaved;

/** The forecast's age, once it is old enough to mention. */
export function selectOldAgeAt(state: RootState, placeId: string) {
  const forecast = selectForecastAt(state, placeId);
  const age = forecast ? ageOf(forecast, state.session) : 0;
  return freshnessOf(age) === 'fresh' ? undefined : age;
}

import type { RootState } from '../state';
import { summaryOn } from './daySummary';
import { ageOf, freshnessOf } from './forecast';

// Each returns a lasting object or a primitive, so a row redraws only when its own weather changes.

/** The newest forecast for a place, even if the disk refused it. */
export const selectForecastAt = ({ forecasts }: RootState, placeId: string) =>
  forecasts.unsaved[placeId] ?? forecasts.stored[placeId];

export const selectTodayAt = ({ forecasts, session }: RootState, placeId: string) =>
  summaryOn(forecasts.stored[placeId], session.today);

/** The saved forecast's age, once it is old enough to mention. */
export function selectOldAgeAt({ forecasts, session }: RootState, placeId: string) {
  const forecast = forecasts.stored[placeId];
  const age = forecast ? ageOf(forecast, session) : 0;
  return freshnessOf(age) === 'fresh' ? undefined : age;
}

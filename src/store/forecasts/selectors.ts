import type { RootState } from '../state';
import { ageOf, freshnessOf } from './forecast';

/** The newest forecast for a place, even if the disk refused it. */
export const selectForecastAt = ({ forecasts }: RootState, placeId: string) =>
  forecasts.unsaved[placeId] ?? forecasts.stored[placeId];

/** The saved forecast's age, once it is old enough to mention. */
export function selectOldAgeAt({ forecasts, session }: RootState, placeId: string) {
  const forecast = forecasts.stored[placeId];
  const age = forecast ? ageOf(forecast, session) : 0;
  return freshnessOf(age) === 'fresh' ? undefined : age;
}

import { ageMs, isStale } from './forecast';
import type { RootState } from '../state';

// Each returns a stored object or a primitive, so a row redraws only when its own weather changes.

export const selectTodayAt = ({ forecasts, session }: RootState, shelterId: string) =>
  forecasts[shelterId]?.days.find(day => day.date === session.today);

export function selectIsStaleAt({ forecasts, session }: RootState, shelterId: string) {
  const forecast = forecasts[shelterId];
  return forecast !== undefined && isStale(ageMs(forecast, session.now));
}

export const selectSegmentOpenedAt = ({ segments, settings }: RootState, shelterId: string) =>
  segments.items.find(
    ({ openedId, direction }) => openedId === shelterId && direction === settings.direction,
  );

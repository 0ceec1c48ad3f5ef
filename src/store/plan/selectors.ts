import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { legsFrom } from './legs';

export const selectItinerary = createSelector(
  [
    ({ plan }: RootState) => plan.start,
    ({ plan }: RootState) => plan.pace,
    ({ settings }: RootState) => settings.direction,
    ({ session }: RootState) => session.today,
  ],
  (start, pace, direction, today) => start && legsFrom(start, pace, direction, today),
);

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectMinute } from '../session/selectors';
import type { RootState } from '../state';
import type { Place } from '../trail/places';
import { onceEachValue } from '../trail/remember';
import { noticesOver } from './notices';

// Once for all rows, rather than once a row on every action.
const selectNoticesByPlace = createSelector(
  [({ alerts }: RootState) => alerts.items, selectMinute],
  (alerts, now) =>
    onceEachValue((id: string) => noticesOver(alerts, { placeIds: [id], miles: [] }, now)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** Worst first. */
export const selectNoticesAt = (state: RootState, place: Place) =>
  selectNoticesByPlace(state)(place.id);

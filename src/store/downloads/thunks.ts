import difference from 'lodash/difference';
import { isDue, isUsable } from '../forecasts/forecast';
import { appReturned, toastDismissed, undoOffered } from '../session/slice';
import { tick } from '../session/thunks';
import type { RootState } from '../state';
import type { Thunk } from '../thunk';
import { findPlace } from '../trail/places';
import type { Range } from '../trail/range';
import { placeIdsOf, type Segment } from './segment';
import { segmentsRestored } from './segmentsSlice';
import { downloadsCleared, rangeOpened, resumed, screenLeft, segmentsDeleted } from './slice';
import { recentSegments, wantedIds } from './wanted';

const sourceIdsOf = ({ session }: RootState) => session.sourceIds;

/** Fetches the opened place, and then what is due in its range. */
export const updateRange =
  (range: Range): Thunk =>
  (dispatch, getState, { downloader }) => {
    if (getState().session.toast?.kind === 'updateFailed') dispatch(toastDismissed());
    dispatch(rangeOpened({ range, sourceIds: sourceIdsOf(getState()) }));
    downloader.advance();
  };

export const updateIfDue =
  (range: Range, placeIds: string[]): Thunk =>
  (dispatch, getState) => {
    const { forecasts, session } = getState();
    if (placeIds.some(id => isDue(forecasts.stored[id], session))) dispatch(updateRange(range));
  };

/** Goes on with an unfinished run, and fills the holes that an earlier launch left. */
export const resumeSaving =
  (): Thunk =>
  (dispatch, getState, { downloader }) => {
    const { segments, forecasts, session } = getState();
    const newest = recentSegments(segments.items, session).at(-1);
    const others = { segments: segments.items, awaited: [] };
    const wanted = newest
      ? [newest.openedId, ...wantedIds(newest, others, forecasts.stored, session)]
      : [];
    const placeIds = wanted.filter(id => findPlace(id) && !isUsable(forecasts.stored[id], session));
    dispatch(resumed({ placeIds, sourceIds: sourceIdsOf(getState()) }));
    downloader.advance();
  };

export const returnToApp = (): Thunk => (dispatch, getState) => {
  dispatch(tick());
  dispatch(appReturned());
  if (getState().session.ready) dispatch(resumeSaving());
};

export const leaveScreen =
  (screen: string): Thunk =>
  (dispatch, getState, { downloader }) => {
    dispatch(screenLeft(screen));
    // Whatever the opened place was holding back may go now.
    if (getState().run.inFlight.length > 0) downloader.advance();
  };

export const deleteSegments =
  (segments: Segment[]): Thunk =>
  (dispatch, getState) => {
    const others = difference(getState().segments.items, segments);
    const ownIds = difference(placeIdsOf(segments), placeIdsOf(others));
    dispatch(segmentsDeleted({ segments, ownIds }));
    dispatch(undoOffered(segments));
  };

export const restoreSegments =
  (segments: Segment[]): Thunk =>
  dispatch => {
    dispatch(toastDismissed());
    dispatch(segmentsRestored(segments));
    dispatch(resumeSaving());
  };

export const clearOfflineData =
  (): Thunk<Promise<unknown>> =>
  (dispatch, _, { downloader, cache }) => {
    downloader.cancelAll();
    dispatch(downloadsCleared());
    return cache.clear();
  };

import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { selectAlertsCheckedAt } from '../alerts/selectors';
import { isDue, isUsable } from '../forecasts/forecast';
import { appReturned, toastDismissed, undoOffered } from '../session/slice';
import { tick } from '../session/thunks';
import type { RootState } from '../state';
import type { Thunk } from '../thunk';
import { MINUTE_MS } from '../trail/calendar';
import { findPlace } from '../trail/places';
import { idsIn, type Range } from '../trail/range';
import { placeIdsOf, type Segment } from './segment';
import { segmentsRestored } from './segmentsSlice';
import { runEvents } from './slice';
import { recentSegments, wantedIds } from './wanted';

const ALERTS_DUE_AFTER_MS = 15 * MINUTE_MS;

/** The chosen source, and then its backup. */
const sourceIdsOf = ({ session, settings }: RootState) =>
  sortBy(session.sourceIds, id => id !== settings.source);

/** Fetches the opened place, and then what is due in its range. */
export const updateRange =
  (range: Range, wasAskedFor = true): Thunk =>
  (dispatch, getState, { downloader, alertChecker }) => {
    if (getState().session.toast?.kind === 'updateFailed') dispatch(toastDismissed());
    dispatch(runEvents.rangeOpened({ range, sourceIds: sourceIdsOf(getState()), wasAskedFor }));
    downloader.advance();
    alertChecker.check(idsIn(range));
  };

/** With no forecast due, alerts are still checked unless they just were. */
export const updateIfDue =
  (range: Range, placeIds: string[]): Thunk =>
  (dispatch, getState, { alertChecker }) => {
    const { forecasts, session } = getState();
    const checkedAt = selectAlertsCheckedAt(getState(), idsIn(range)) ?? 0;
    if (placeIds.some(id => isDue(forecasts.stored[id], session)))
      dispatch(updateRange(range, false));
    else if (Math.abs(session.now - checkedAt) > ALERTS_DUE_AFTER_MS)
      alertChecker.check(idsIn(range));
  };

/** Goes on with an unfinished run, and fills the holes that an earlier launch left. */
export const resumeSaving =
  (): Thunk =>
  (dispatch, getState, { downloader }) => {
    const { segments, forecasts, session } = getState();
    const newest = recentSegments(segments.items, session).at(-1);
    const others = { segments: segments.items, awaited: [] };
    const wanted = newest ? wantedIds(newest, others, forecasts.stored, session) : [];
    const placeIds = wanted.filter(id => findPlace(id) && !isUsable(forecasts.stored[id], session));
    dispatch(runEvents.resumed({ placeIds, sourceIds: sourceIdsOf(getState()) }));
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
    dispatch(runEvents.screenLeft(screen));
    // Whatever the opened place was holding back may go now.
    if (getState().run.inFlight.length > 0) downloader.advance();
  };

export const deleteSegments =
  (segments: Segment[]): Thunk =>
  (dispatch, getState) => {
    const others = difference(getState().segments.items, segments);
    const ownIds = difference(placeIdsOf(segments), placeIdsOf(others));
    dispatch(runEvents.segmentsDeleted({ segments, ownIds }));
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
  (dispatch, _, { downloader, alertChecker, cache }) => {
    alertChecker.cancel();
    downloader.cancelAll();
    dispatch(runEvents.downloadsCleared());
    return cache.clear();
  };

import difference from 'lodash/difference';
import forEachRight from 'lodash/forEachRight';
import sortBy from 'lodash/sortBy';
import { DUE_AFTER_MS, isDue } from '../forecasts/forecast';
import { selectForecastAt } from '../forecasts/selectors';
import { offlineDataCleared } from '../session/events';
import { appReturned, toastDismissed, toastRaised, undoOffered } from '../session/slice';
import { tick } from '../session/thunks';
import type { RootState } from '../state';
import type { Thunk } from '../thunk';
import { MINUTE_MS } from '../trail/calendar';
import { findPlace } from '../trail/places';
import { idsIn, isSameRange, type Range } from '../trail/range';
import { alertsErrandsFor, areAlertsDue, fallenErrandsFor } from './errands';
import { errandsLeftOver, planQueue } from './planning';
import { isPlacePending } from './progress';
import { isSecondBest } from './routing';
import { dueBeforeOf, type OpenCause } from './run';
import { partsOutside, type SavedRow } from './segments/savedRows';
import { placeIdsOf } from './segments/segment';
import { segmentsReplaced } from './segments/slice';
import { runEvents, type Waking } from './slice';
import { recentSegments, wantedIds } from './wanted';

const UPDATE_AFTER_MS = 15 * MINUTE_MS;

const wakingOf = ({ session, settings, limits }: RootState, wasAskedFor: boolean): Waking => ({
  at: session.now,
  wasAskedFor,
  // The chosen source, and then its backup.
  sourceIds: sortBy(session.sourceIds, id => id !== settings.source),
  stops: limits.stops,
});

/** Fetches the opened place, and then whatever in its range is due. */
const fetchRange =
  (range: Range, cause: OpenCause): Thunk =>
  (dispatch, getState, { downloader }) => {
    const state = getState();
    const { alerts, session } = state;
    const wasAskedFor = cause !== 'unasked';
    const oldestMs = cause === 'update' ? UPDATE_AFTER_MS : DUE_AFTER_MS;
    if (session.toast?.kind === 'updateFailed') dispatch(toastDismissed());
    const open = { ...range, openedAt: session.now, dueBefore: session.now - oldestMs };
    dispatch(runEvents.rangeOpened({ ...wakingOf(state, wasAskedFor), open, cause }));
    if (wasAskedFor || areAlertsDue(range, alerts, session.now)) {
      dispatch(runEvents.errandsPlanned(alertsErrandsFor(state, range)));
    }
    planQueue({ dispatch, getState });
    downloader.advance();
  };

const fetchErrands =
  (range: Range, wasAskedFor: boolean): Thunk =>
  (dispatch, getState, { downloader }) => {
    dispatch(runEvents.woken(wakingOf(getState(), wasAskedFor)));
    const state = getState();
    const dueBefore = state.session.now - (wasAskedFor ? UPDATE_AFTER_MS : DUE_AFTER_MS);
    const errands = [
      ...alertsErrandsFor(state, range),
      ...fallenErrandsFor(state, range, dueBefore),
    ];
    dispatch(runEvents.errandsPlanned(errands));
    downloader.advance();
  };

export const openRange =
  (range: Range): Thunk =>
  dispatch => {
    dispatch(tick());
    dispatch(fetchRange(range, 'opening'));
  };

/** Update: everything over 15 minutes old. Alerts can be new at any minute. */
export const updateRange =
  (range: Range): Thunk =>
  (dispatch, getState) => {
    dispatch(tick());
    const { forecasts, session } = getState();
    const { sourceIds } = wakingOf(getState(), true);
    const isOld = (id: string) =>
      id in forecasts.unsaved ||
      isSecondBest(forecasts.stored[id], sourceIds) ||
      isDue(forecasts.stored[id], session, session.now - UPDATE_AFTER_MS);
    if (idsIn(range).some(isOld)) return dispatch(fetchRange(range, 'update'));
    dispatch(toastRaised('nothingToUpdate'));
    dispatch(fetchErrands(range, true));
  };

/** What the app does by itself. With no forecast due, alerts are still checked unless they just were. */
export const updateIfDue =
  (range: Range, placeIds = idsIn(range)): Thunk =>
  (dispatch, getState) => {
    const { alerts, run, session } = getState();
    const due = placeIds.filter(id => isDue(selectForecastAt(getState(), id), session));
    // The plan's range can have more places than a shelter's over the same miles.
    const askedIds = run.latest && isSameRange(run.latest, range) ? idsIn(run.latest) : [];
    const isBeingSaved =
      difference(due, askedIds).length === 0 && due.some(id => isPlacePending(run, id));
    if (due.length > 0 && !isBeingSaved) dispatch(fetchRange(range, 'unasked'));
    else if (placeIds.length > 0 && areAlertsDue(range, alerts, session.now))
      dispatch(fetchErrands(range, false));
  };

/** Goes on with an unfinished run, and with whatever an earlier launch left unfinished. */
export const resumeSaving =
  (): Thunk =>
  (dispatch, getState, { downloader }) => {
    const { segments, forecasts, session } = getState();
    const newest = recentSegments(segments.items, session).at(-1);
    const others = { segments: segments.items, awaited: [] };
    const wanted = newest ? wantedIds(newest, others, forecasts.stored, session) : [];
    const isWanting = (id: string) =>
      findPlace(id) &&
      isDue(forecasts.stored[id], session, newest && dueBeforeOf(newest, session.now));
    dispatch(runEvents.woken(wakingOf(getState(), false)));
    dispatch(runEvents.saveResumed(wanted.filter(isWanting)));
    dispatch(runEvents.errandsPlanned(errandsLeftOver(getState())));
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

/** Its miles are cut out of every other segment too, or they would come back as one of those. */
export const deleteSavedRow =
  (row: SavedRow, name: string): Thunk =>
  (dispatch, getState) => {
    const before = getState().segments.items;
    const after = difference(before, row.segments).flatMap(other => partsOutside(other, row));
    const [gone, cut] = [difference(before, after), difference(after, before)];
    const ownIds = difference(placeIdsOf(gone), placeIdsOf(after));
    const ownErrands = row.segments.flatMap(segment => [
      ...alertsErrandsFor(getState(), segment),
      ...fallenErrandsFor(getState(), segment),
    ]);
    dispatch(runEvents.segmentsDeleted({ segments: row.segments, ownIds, ownErrands }));
    dispatch(segmentsReplaced({ old: gone, by: cut }));
    dispatch(undoOffered({ name, undo: segmentsReplaced({ old: cut, by: gone }) }));
  };

/** Everything that the toast offers to bring back. A segment's save then goes on. */
export const undoDeletions = (): Thunk => (dispatch, getState) => {
  const { toast } = getState().session;
  dispatch(toastDismissed());
  if (toast?.kind === 'deleted') forEachRight(toast.deletions, ({ undo }) => dispatch(undo));
  dispatch(resumeSaving());
};

export const clearOfflineData =
  (): Thunk<Promise<unknown>> =>
  (dispatch, _, { downloader, cache }) => {
    downloader.cancelAll();
    dispatch(offlineDataCleared());
    downloader.advance();
    return cache.clear();
  };

/** For good: another store has taken over the disk. */
export const stopSaving =
  (): Thunk =>
  (_dispatch, _getState, { downloader }) =>
    downloader.stop();

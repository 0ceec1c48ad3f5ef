import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Fix } from '../trail/search';
import type { Segment } from './segment';
import type { Place } from '../trail/places';
import type { Prefetcher } from './downloader';
import type { Services } from '../services';
import { shelterStarred } from '../stars/slice';
import { clockTicked, problemOccurred, toastDismissed } from '../session/slice';
import type { RootState } from '../state';

type Context = { services: Services; prefetcher: Prefetcher };
type Thunk<Result = void> = ThunkAction<Result, RootState, Context, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;

export const tick =
  (): Thunk =>
  (dispatch, _, { services }) => {
    dispatch(clockTicked(services.now()));
  };

/** The toast is only ever about the shelter that `isShown`. */
export const openShelter =
  (shelter: Place, isShown = () => true): Thunk<Promise<void>> =>
  async (dispatch, getState, { prefetcher }) => {
    const { offline: bannerWasUp, toast } = getState().session;
    if (toast === 'updateFailed') dispatch(toastDismissed());
    const outcome = await prefetcher.open(shelter);
    const needsNoToast =
      outcome === 'ok' || outcome === 'cancelled' || (outcome === 'offline' && bannerWasUp);
    if (!needsNoToast && isShown()) dispatch(problemOccurred('updateFailed'));
  };

export const starShelter =
  (shelterId: string): Thunk =>
  (dispatch, _, { services }) => {
    const savedAt = new Date(services.now()).toISOString();
    dispatch(shelterStarred({ shelterId, savedAt }));
  };

export const deleteSegment =
  (segment: Segment): Thunk =>
  (_dispatch, _getState, { prefetcher }) =>
    prefetcher.deleteSegment(segment);

export const clearOfflineData =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, { prefetcher }) =>
    prefetcher.clear();

/** The position goes to the caller alone: it is never stored or sent. */
export const findPosition =
  (): Thunk<Promise<Fix>> =>
  (_dispatch, _getState, { services }) =>
    services.locate();

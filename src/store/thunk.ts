import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Downloader } from './downloads/downloader';
import type { ForecastCache } from './downloads/cache/cache';
import type { Services } from './services';
import type { RootState } from './state';

interface Context {
  services: Services;
  cache: ForecastCache;
  downloader: Downloader;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Context, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;

import pLimit from 'p-limit';
import { idsToEvict, type Forecast } from './forecast';
import type { Services } from '../services';
import { createForecastStorage } from '../storage/forecastStorage';
import { forecastSaved, forecastsCleared, forecastsEvicted, forecastsLoaded } from './slice';
import { clockTicked, problemOccurred } from '../session/slice';
import type { StoreAccess } from '../state';

export type ForecastCache = ReturnType<typeof createForecastCache>;

/** Keeps the forecasts in the store equal to those on disk. */
export function createForecastCache(
  { disk, cacheCap, now }: Services,
  { dispatch, getState }: StoreAccess,
) {
  const storage = createForecastStorage(disk);
  // In turn, so that no earlier write lands after a clear.
  const inTurn = pLimit(1);

  async function evict(newestId: string) {
    const { forecasts, stars } = getState();
    const starredIds = stars.items.map(item => item.shelterId);
    const ids = idsToEvict(forecasts, { cap: cacheCap, starredIds, newestId });
    if (ids.length === 0) return;
    await storage.remove(ids).then(
      () => dispatch(forecastsEvicted(ids)),
      () => {}, // the next save tries again
    );
  }

  async function save(forecast: Forecast) {
    try {
      await storage.write(forecast);
    } catch {
      return false;
    }
    // Against the last minute tick, the new forecast would be from the future.
    dispatch(clockTicked(now()));
    dispatch(forecastSaved(forecast));
    await evict(forecast.shelterId);
    return true;
  }

  return {
    load: () =>
      storage.readAll().then(
        forecasts => dispatch(forecastsLoaded(forecasts)),
        () => dispatch(problemOccurred('unreadable')),
      ),
    /** False if the disk refused, which leaves the earlier forecast. */
    save: (forecast: Forecast) => inTurn(save, forecast),
    clear: () =>
      inTurn(() =>
        storage.clear().then(
          () => dispatch(forecastsCleared()),
          () => dispatch(problemOccurred('clearFailed')),
        ),
      ),
  };
}

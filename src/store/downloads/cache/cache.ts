import compact from 'lodash/compact';
import pLimit from 'p-limit';
import type { Services } from '../../services';
import { toastRaised } from '../../session/slice';
import type { StoreAccess } from '../../state';
import { idsOutlivedBy, idsToEvict, type Forecast } from '../../forecasts/forecast';
import { forecastEvents } from '../../forecasts/slice';
import { readForecast, writeForecast } from './storedForecast';

// One key a forecast: Android cannot read a row over about 2 MB.
const PREFIX = 'forecast:';
const keyOf = (placeId: string) => PREFIX + placeId;

const succeeds = (change: Promise<void>) => change.then(() => true).catch(() => false);

export interface ForecastCache {
  load(): Promise<unknown>;
  /** So that the next launch need not upgrade them again. */
  rewriteUpgraded(): void;
  /** False if the disk refused, which leaves the earlier forecast on it. */
  save(forecast: Forecast): Promise<boolean>;
  /** Writes the place's forecast that the disk refused, if there is one. */
  retry(placeId: string): Promise<void>;
  clear(): Promise<unknown>;
}

/** Keeps the forecasts in the store equal to those on disk. */
export function createForecastCache(
  { disk, cacheCap }: Services,
  { dispatch, getState }: StoreAccess,
): ForecastCache {
  // In turn, so that no earlier write lands after a clear.
  const inTurn = pLimit(1);
  const keysOfNewerVersions = new Set<string>();
  const upgraded: Forecast[] = [];

  /** Key by key, so that an unreadable entry costs only itself. */
  async function readOne(key: string) {
    const opened = readForecast((await disk.read(key).catch(() => null)) ?? '');
    if (opened === 'newer') keysOfNewerVersions.add(key);
    else if (opened?.wasUpgraded) upgraded.push(opened.value);
    return opened === 'newer' ? undefined : opened?.value;
  }

  async function load() {
    const keys = await disk.keysStartingWith(PREFIX);
    dispatch(forecastEvents.loaded(compact(await Promise.all(keys.map(readOne)))));
  }

  /** False if nothing went. The next save then tries again. */
  async function evict(ids: string[]) {
    const hasRemoved = ids.length > 0 && (await succeeds(disk.remove(ids.map(keyOf))));
    if (hasRemoved) dispatch(forecastEvents.evicted(ids));
    return hasRemoved;
  }

  function evictOverCap(newestId: string) {
    const { forecasts, stars } = getState();
    const starredIds = stars.items.map(item => item.shelterId);
    return evict(idsToEvict(forecasts.stored, { cap: cacheCap, starredIds, newestId }));
  }

  async function write(forecast: Forecast) {
    const key = keyOf(forecast.placeId);
    return !keysOfNewerVersions.has(key) && succeeds(disk.write(key, writeForecast(forecast)));
  }

  async function save(forecast: Forecast) {
    const makeRoom = () => evict(idsOutlivedBy(forecast, getState().forecasts.stored));
    const isSaved = (await write(forecast)) || ((await makeRoom()) && (await write(forecast)));
    dispatch(isSaved ? forecastEvents.saved(forecast) : forecastEvents.unwritten(forecast));
    if (isSaved) await evictOverCap(forecast.placeId);
    return isSaved;
  }

  async function retry(placeId: string) {
    const forecast = getState().forecasts.unsaved[placeId];
    if (forecast) await save(forecast);
  }

  async function clear() {
    await disk.remove(await disk.keysStartingWith(PREFIX));
    keysOfNewerVersions.clear();
    dispatch(forecastEvents.cleared());
  }

  return {
    load: () => load().catch(() => dispatch(toastRaised('unreadable'))),
    rewriteUpgraded: () => upgraded.splice(0).forEach(forecast => inTurn(write, forecast)),
    save: forecast => inTurn(save, forecast),
    retry: placeId => inTurn(retry, placeId),
    clear: () => inTurn(clear).catch(() => dispatch(toastRaised('clearFailed'))),
  };
}

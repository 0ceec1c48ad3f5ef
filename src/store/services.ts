import { CACHE_CAP } from './forecasts/forecast';
import { createLocator, type Gps } from './location/gps';
import { createHttp } from './sources/http';
import { createVisualCrossing, VISUAL_CROSSING_URL } from './sources/visualCrossing/client';
import { createDisk, type KeyValueStorage } from './storage/disk';

interface Device {
  os: string;
  storage: KeyValueStorage;
  gps: Gps;
  XMLHttpRequest: typeof XMLHttpRequest;
  now(): number;
}

/** The build-time variables. */
interface Build {
  forecastUrl?: string;
  apiKey?: string;
}

export type Services = ReturnType<typeof createServices>;

/** The store's only way to the outside world. */
export function createServices(device: Device, { forecastUrl, apiKey }: Build) {
  // The real provider is only reached over TLS, so plain HTTP is a test server.
  const isSample = /^http:/i.test(forecastUrl ?? '');
  const http = createHttp(device.XMLHttpRequest);
  const baseUrl = (forecastUrl || VISUAL_CROSSING_URL).replace(/\/$/, '');
  return {
    isSample,
    sources: [createVisualCrossing(http, baseUrl, apiKey)],
    disk: createDisk(device.storage, isSample ? 'sample' : 'trail'),
    cacheCap: CACHE_CAP,
    locator: createLocator(device.gps, device.os, device.now),
    now: device.now,
  };
}

import compact from 'lodash/compact';
import { ALERTS_URL, createAlertService } from './alerts/client';
import { CACHE_CAP } from './forecasts/forecast';
import { createLocator, type Gps } from './location/gps';
import { createHttp } from './sources/http';
import { createOpenMeteo, OPEN_METEO_URL } from './sources/openMeteo/client';
import { createVisualCrossing, VISUAL_CROSSING_URL } from './sources/visualCrossing/client';
import { createDisk, type KeyValueStorage } from './storage/disk';

interface Device {
  os: string;
  storage: KeyValueStorage;
  gps: Gps;
  XMLHttpRequest: typeof XMLHttpRequest;
  now(): number;
}

/** The build-time variables. An address replaces the service's own, and `off` removes it. */
interface Build {
  forecastUrl?: string;
  openMeteoUrl?: string;
  alertsUrl?: string;
  apiKey?: string;
}

export type Services = ReturnType<typeof createServices>;

export function createClients(device: Pick<Device, 'os' | 'XMLHttpRequest'>, build: Build) {
  const given = [build.forecastUrl, build.openMeteoUrl, build.alertsUrl].map(url => url?.trim());
  // The real services are only reached over TLS, so plain HTTP is a test server.
  const isSample = given.some(url => /^http:/i.test(url ?? ''));
  const [timeline, openMeteo, alerts] = [VISUAL_CROSSING_URL, OPEN_METEO_URL, ALERTS_URL].map(
    (real, at) => {
      // Sample and real weather never mix.
      const url = given[at] || (isSample ? 'off' : real);
      return url.toLowerCase() === 'off' ? undefined : url.replace(/\/$/, '');
    },
  );
  const http = createHttp(device.XMLHttpRequest);
  return {
    isSample,
    sources: compact([
      timeline && createVisualCrossing(http, timeline, build.apiKey),
      openMeteo && createOpenMeteo(http, openMeteo),
    ]),
    fetchAlerts: alerts ? createAlertService(http, alerts, device.os) : undefined,
  };
}

/** The store's only way to the outside world. */
export function createServices(device: Device, build: Build) {
  const clients = createClients(device, build);
  return {
    ...clients,
    disk: createDisk(device.storage, clients.isSample ? 'sample' : 'trail'),
    cacheCap: CACHE_CAP,
    locator: createLocator(device.gps, device.os, device.now),
    now: device.now,
  };
}

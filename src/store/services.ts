import { CACHE_CAP } from './forecasts/forecast';
import { createLocator, type Gps } from './location/gps';
import { createClients, type Build } from './sources/clients';
import { createHttp } from './sources/http';
import { createDisk } from './storage/disk';

interface Device {
  os: string;
  storage: Parameters<typeof createDisk>[0];
  gps: Gps;
  XMLHttpRequest: typeof XMLHttpRequest;
  now(): number;
  keepAwake(isNeeded: boolean): void;
}

export type Services = ReturnType<typeof createServices>;

/** The store's only way to the outside world. */
export function createServices(device: Device, build: Build) {
  const clients = createClients(createHttp(device.XMLHttpRequest), device.os, build);
  return {
    ...clients,
    disk: createDisk(device.storage, clients.isSample ? 'sample' : 'trail'),
    cacheCap: CACHE_CAP,
    locator: createLocator(device.gps, device.os, device.now),
    canOpenSettings: device.os !== 'web',
    now: device.now,
    keepAwake: device.keepAwake,
  };
}

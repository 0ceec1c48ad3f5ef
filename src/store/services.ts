import { CACHE_CAP } from './forecasts/forecast';
import { createLocator, type Gps, type GpsSearcher } from './location/gps';
import { createClients, type Build, type Clients } from './sources/clients';
import { createHttp } from './sources/http';
import { createDisk, type Disk } from './storage/disk';

interface Device {
  os: string;
  storage: Parameters<typeof createDisk>[0];
  gps: Gps;
  XMLHttpRequest: typeof XMLHttpRequest;
  now(): number;
  keepAwake(isNeeded: boolean): void;
}

/** The store's only way to the outside world. */
export interface Services extends Clients, Pick<Device, 'now' | 'keepAwake'> {
  disk: Disk;
  cacheCap: number;
  locator: GpsSearcher;
  canOpenSettings: boolean;
}

export function createServices(device: Device, build: Build): Services {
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

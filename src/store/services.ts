import { CACHE_CAP } from './forecasts/forecast';
import { createDisk, type KeyValueStorage } from './storage/disk';
import { locate, type Gps } from './location/gps';
import { createProvider, type ProviderConfig } from './sources/visualCrossing/client';

interface Device {
  storage: KeyValueStorage;
  gps: Gps;
  now(): number;
}

export type Services = ReturnType<typeof createServices>;

/** The store's only way to the outside world. */
export function createServices(device: Device, config: ProviderConfig) {
  // The real provider is only reached over TLS, so plain HTTP is a test server.
  const isSample = /^http:/i.test(config.baseUrl ?? '');
  return {
    isSample,
    provider: createProvider(config, device.now),
    disk: createDisk(device.storage, isSample ? 'sample' : 'trail'),
    cacheCap: CACHE_CAP,
    locate: () => locate(device.gps),
    now: device.now,
  };
}

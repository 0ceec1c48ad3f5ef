import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import { projectOntoTrail } from '../trail/position';
import type { Finding } from './fix';

const PATIENCE_MS = 20_000;
export const LISTEN_MS = 90_000;
const MAX_FIX_AGE_MS = 60_000;
const GOOD_ENOUGH_M = 50;
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

export type Gps = typeof Geolocation;

/**
 * `getCurrentPosition` comes first because it asks for permission itself and always reports a
 * denial; on iOS, neither `requestAuthorization` nor a watch does so a second time.
 */
function seek(gps: Gps, os: string, now: () => number, tell: (finding: Finding) => void) {
  const isAndroid = os === 'android';
  let bestAccuracyM = Infinity;
  let isWanted = true;
  let isListening = true;
  let watchId: number | undefined;
  const patience = setTimeout(() => tell({ status: 'unavailable' }), PATIENCE_MS);
  const deadline = setTimeout(stopListening, LISTEN_MS);

  function stopListening() {
    isListening = false;
    [patience, deadline].forEach(timer => clearTimeout(timer));
    if (watchId !== undefined) gps.clearWatch(watchId);
    watchId = undefined;
  }

  function take({ coords, timestamp }: GeolocationResponse) {
    // iOS begins with the last place where it was asked, which can be hours old. Elsewhere a
    // timestamp can be on another clock: the satellites' on Android, and from 2001 in Safari.
    const at = os === 'ios' ? Math.min(timestamp, now()) : now();
    if (!isWanted || now() - at > MAX_FIX_AGE_MS || coords.accuracy > bestAccuracyM) return;
    bestAccuracyM = coords.accuracy;
    const here = { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    const fix = { ...here, ...projectOntoTrail(here), at };
    clearTimeout(patience);
    if (fix.accuracyM <= GOOD_ENOUGH_M) stopListening();
    tell({ status: 'found', fix });
  }

  function fail({ code }: GeolocationError) {
    if (!isWanted || code !== PERMISSION_DENIED) return;
    stopListening();
    tell({ status: 'denied' });
  }

  function watch(enableHighAccuracy: boolean) {
    if (!isListening) return;
    // With "Approximate" chosen, Android would ask for permission again.
    if (isAndroid) gps.setRNConfiguration({ skipPermissionRequests: true });
    watchId = gps.watchPosition(take, fail, { enableHighAccuracy, distanceFilter: 0 });
  }

  if (isAndroid) gps.setRNConfiguration({ skipPermissionRequests: false });
  gps.getCurrentPosition(
    position => {
      take(position);
      watch(true);
    },
    error => {
      fail(error);
      // On Android this code means that GPS is not allowed; on iOS, only "not yet".
      watch(!(isAndroid && error.code === POSITION_UNAVAILABLE));
    },
    // A fix whose own time cannot be trusted must be new.
    { enableHighAccuracy: true, timeout: LISTEN_MS, maximumAge: os === 'ios' ? MAX_FIX_AGE_MS : 0 },
  );

  return () => {
    isWanted = false;
    stopListening();
  };
}

/** One search at a time. */
export type GpsSearcher = { seek(tell: (finding: Finding) => void): void; stop(): void };

export function createLocator(gps: Gps, os: string, now: () => number): GpsSearcher {
  let stop = () => {};
  return {
    seek(tell) {
      stop();
      stop = seek(gps, os, now, tell);
    },
    stop: () => stop(),
  };
}

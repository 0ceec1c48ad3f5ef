import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import { projectOntoTrail } from '../trail/position';
import { isApproximate, type News } from './fix';

const PATIENCE_MS = 20_000;
export const LISTEN_MS = 90_000;
const MAX_FIX_AGE_MS = 60_000;
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

export type Gps = typeof Geolocation;

/**
 * `getCurrentPosition` comes first because it asks for permission itself and always reports a
 * denial; on iOS, neither `requestAuthorization` nor a watch does so a second time.
 */
function seek(gps: Gps, isAndroid: boolean, now: () => number, tell: (news: News) => void) {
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
    // iOS begins with the last place where it was asked, which can be hours old.
    if (!isWanted || now() - timestamp > MAX_FIX_AGE_MS) return;
    const here = { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    const fix = { ...here, ...projectOntoTrail(here), at: Math.min(timestamp, now()) };
    clearTimeout(patience);
    if (!isApproximate(fix)) stopListening();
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
    { enableHighAccuracy: true, timeout: LISTEN_MS, maximumAge: MAX_FIX_AGE_MS },
  );

  return () => {
    isWanted = false;
    stopListening();
  };
}

/** One search at a time. */
export function createLocator(gps: Gps, os: string, now: () => number) {
  let stop = () => {};
  return {
    seek(tell: (news: News) => void) {
      stop();
      stop = seek(gps, os === 'android', now, tell);
    },
    stop: () => stop(),
  };
}

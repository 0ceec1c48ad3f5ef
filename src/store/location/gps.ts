import type Geolocation from '@react-native-community/geolocation';
import type { Fix } from '../trail/search';

const TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 60_000;
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

export type Gps = Pick<typeof Geolocation, 'getCurrentPosition'>;

/**
 * `getCurrentPosition` asks for permission itself; `requestAuthorization` never
 * answers a second call on iOS. High accuracy comes first because Android's low
 * accuracy needs a network.
 */
export const locate = (gps: Gps) =>
  new Promise<Fix>(resolve => {
    // The library's own timeout does not cover the wait for permission.
    const timer = setTimeout(resolve, TIMEOUT_MS, { status: 'unavailable' });
    const finish = (fix: Fix) => {
      clearTimeout(timer);
      resolve(fix);
    };
    const ask = (enableHighAccuracy: boolean) =>
      gps.getCurrentPosition(
        ({ coords }) =>
          finish({ status: 'found', position: { lat: coords.latitude, lon: coords.longitude } }),
        ({ code }) => {
          if (code === POSITION_UNAVAILABLE && enableHighAccuracy) ask(false);
          else if (code === PERMISSION_DENIED) finish({ status: 'denied' });
          else finish({ status: 'unavailable' });
        },
        { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS },
      );
    ask(true);
  });

import { Platform } from 'react-native';

const DENIED = { code: 1 };
const UNAVAILABLE = { code: 2 };

/** The geolocation library, as RNCGeolocation.mm and AndroidLocationManager.java behave. */
export function createGps() {
  const isAndroid = Platform.OS === 'android';
  const watches = new Map();
  let requests = [];
  let skipsPrompt = false;
  let lastWatchId = 0;

  const isAllowed = () => ['precise', 'approximate'].includes(gps.permission);
  const hasNoProvider = options =>
    isAndroid && gps.permission === 'approximate' && options.enableHighAccuracy;

  function prompt() {
    const asksAgain = isAndroid && gps.permission === 'approximate';
    if (!skipsPrompt && (gps.permission === 'unasked' || asksAgain)) gps.prompts += 1;
  }

  function fail(error) {
    const listeners = [...requests.splice(0), ...watches.values()];
    listeners.forEach(({ failed }) => failed(error));
  }

  const gps = {
    /** unasked, denied, approximate or precise. */
    permission: 'denied',
    /** Where the phone is, if it can tell at once. */
    position: undefined,
    prompts: 0,
    searches: [],
    isOn: () => watches.size > 0,

    answerPrompt(permission) {
      gps.permission = permission;
      if (permission === 'denied') fail(DENIED);
    },
    /** iOS's passing "location unknown". */
    falter: () => fail(UNAVAILABLE),
    deliver({ lat, lon, accuracy = 10, ageMs = 0 }) {
      const coords = { latitude: lat, longitude: lon, accuracy };
      const listeners = [...requests.splice(0), ...watches.values()];
      listeners
        .filter(({ options }) => !hasNoProvider(options))
        .forEach(({ found }) => found({ coords, timestamp: Date.now() - ageMs }));
    },

    library: {
      setRNConfiguration: config => (skipsPrompt = config.skipPermissionRequests),
      getCurrentPosition(found, failed, options) {
        gps.searches.push(options);
        prompt();
        const request = { found, failed, options };
        requests.push(request);
        setTimeout(() => {
          if (!requests.includes(request)) return;
          requests = requests.filter(other => other !== request);
          failed({ code: 3 });
        }, options.timeout);
        Promise.resolve().then(() => {
          if (gps.permission === 'denied') fail(DENIED);
          else if (hasNoProvider(options)) fail(UNAVAILABLE);
          else if (isAllowed() && gps.position) gps.deliver(gps.position);
        });
      },
      watchPosition(found, failed, options) {
        prompt();
        watches.set(++lastWatchId, { found, failed, options });
        return lastWatchId;
      },
      clearWatch: id => watches.delete(id),
    },
  };
  return gps;
}

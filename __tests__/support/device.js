import { Platform } from 'react-native';
import { createGps } from './gps';
import { createNetwork } from './network';

// On iOS a longer value has a file of its own, listed in a manifest.
const IOS_INLINE_LENGTH = 1024;

/** The phone: its storage, network, GPS and clock. This is all that the tests fake. */
export function createDevice() {
  const disk = new Map();
  const device = {
    disk,
    /** Called before each disk operation; it may wait or throw. */
    beforeRead: () => {},
    beforeWrite: () => {},
    network: createNetwork(),
    gps: createGps(),
    isScreenHeld: false,

    /** What one launch of the app sees. After `quit` nothing more reaches the disk or the network. */
    boot() {
      let running = true;
      const forgotten = new Set();
      const guarded = (before, operation) => async (key, value) => {
        if (running) await before(key);
        return running ? operation(key, value) : new Promise(() => {});
      };
      // RNCAsyncStorage.mm: a file that fails to read is dropped from the manifest in memory...
      async function beforeRead(key) {
        try {
          if (!forgotten.has(key)) await device.beforeRead(key);
        } catch (error) {
          if (Platform.OS === 'ios' && disk.get(key)?.length > IOS_INLINE_LENGTH)
            forgotten.add(key);
          throw error;
        }
      }
      // ...which the next change stores.
      const change = operation =>
        guarded(
          key => device.beforeWrite(key),
          (key, value) => {
            forgotten.forEach(lost => disk.delete(lost));
            forgotten.clear();
            operation(key, value);
          },
        );
      const connection = device.network.connect();
      return {
        os: Platform.OS,
        now: () => Date.now(),
        gps: device.gps.library,
        keepAwake: isNeeded => (device.isScreenHeld = isNeeded),
        XMLHttpRequest: connection.XMLHttpRequest,
        storage: {
          getItem: guarded(beforeRead, key =>
            forgotten.has(key) ? null : (disk.get(key) ?? null),
          ),
          getAllKeys: guarded(beforeRead, () =>
            [...disk.keys()].filter(key => !forgotten.has(key)),
          ),
          setItem: change((key, value) => disk.set(key, value)),
          multiRemove: change(keys => keys.forEach(key => disk.delete(key))),
        },
        quit() {
          running = false;
          connection.close();
        },
      };
    },
    forecastIds: () =>
      [...disk.keys()].filter(key => key.includes(':forecast:')).map(key => key.split(':')[2]),
  };
  return device;
}

export const diskFailure = () => Promise.reject(new Error('disk failure'));

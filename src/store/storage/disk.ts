import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export const FORMAT_VERSION = 1;

const READ_RETRY_DELAYS_MS = [100, 500];

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'
>;

export type Disk = ReturnType<typeof createDisk>;

async function withRetries<Value>(read: () => Promise<Value>) {
  for (const delay of READ_RETRY_DELAYS_MS) {
    try {
      return await read();
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, delay));
    }
  }
  return read();
}

/** One namespace of the phone's storage, whose reads outlast a passing failure. */
export function createDisk(storage: KeyValueStorage, namespace: string) {
  const stored = (key: string) => `${namespace}:${key}`;
  return {
    read: (key: string) => withRetries(() => storage.getItem(stored(key))),
    write: (key: string, text: string) => storage.setItem(stored(key), text),
    async remove(keys: string[]) {
      // AsyncStorage refuses an empty list.
      if (keys.length > 0) await storage.multiRemove(keys.map(stored));
    },
    async keysStartingWith(prefix: string) {
      const keys = await withRetries(() => storage.getAllKeys());
      return keys
        .filter(key => key.startsWith(stored(prefix)))
        .map(key => key.slice(stored('').length));
    },
  };
}

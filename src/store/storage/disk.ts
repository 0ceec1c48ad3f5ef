import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

const READ_RETRY_DELAYS_MS = [100, 500];

export interface Disk {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keysStartingWith(prefix: string): Promise<string[]>;
  /** Any change would make iOS store its list of keys, and so lose a forgotten one for good. */
  freeze(): void;
}

/** After a failed read, iOS forgets the key in memory and reports it as empty. */
export class ForgottenKey extends Error {}

async function withRetries<Value>(read: () => Promise<Value>, delays = READ_RETRY_DELAYS_MS) {
  const [delay, ...later] = delays;
  return read().catch(async (error): Promise<Value> => {
    if (delay === undefined) throw error;
    await new Promise<void>(resolve => setTimeout(resolve, delay));
    const value = await withRetries(read, later);
    if (value === null) throw new ForgottenKey();
    return value;
  });
}

/** One namespace of the phone's storage, whose reads outlast a passing failure. */
export function createDisk(storage: AsyncStorageStatic, namespace: string): Disk {
  const stored = (key: string) => `${namespace}:${key}`;
  let frozen = false;
  const unlessFrozen = (change: () => Promise<void>) =>
    frozen ? Promise.reject(new Error('The disk is read-only until the next launch')) : change();
  return {
    read: key => withRetries(() => storage.getItem(stored(key))),
    write: (key, text) => unlessFrozen(() => storage.setItem(stored(key), text)),
    async remove(keys) {
      // AsyncStorage refuses an empty list.
      if (keys.length > 0) await unlessFrozen(() => storage.multiRemove(keys.map(stored)));
    },
    async keysStartingWith(prefix) {
      const keys = await withRetries(() => storage.getAllKeys());
      return keys
        .filter(key => key.startsWith(stored(prefix)))
        .map(key => key.slice(stored('').length));
    },
    freeze() {
      frozen = true;
    },
  };
}

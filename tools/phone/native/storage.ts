import type { Host } from '../host';

const DISK_MS = 2;

type Done = (error: null, result?: unknown) => void;

/** AsyncStorage's native side. */
export function createStorage({ loop, world: { disk } }: Host) {
  const soon = (done: Done, work: () => unknown) => loop.later(() => done(null, work()), DISK_MS);
  return {
    getAllKeys: (done: Done) => soon(done, () => [...disk.keys()]),
    multiGet: (keys: string[], done: Done) =>
      soon(done, () => keys.map(key => [key, disk.get(key) ?? null])),
    multiSet: (pairs: [string, string][], done: Done) =>
      soon(done, () => pairs.forEach(pair => disk.set(...pair))),
    multiRemove: (keys: string[], done: Done) =>
      soon(done, () => keys.forEach(key => disk.delete(key))),
  };
}

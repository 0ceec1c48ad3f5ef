/** The phone: its storage, GPS and clock. This is all that the tests fake. */
export function createDevice() {
  const disk = new Map();
  const device = {
    disk,
    /** Called before each disk operation; it may wait or throw. */
    beforeRead: () => {},
    beforeWrite: () => {},
    answerGps: (_found, failed) => failed({ code: 1 }),
    gpsRequests: [],

    /** What one launch of the app sees. After `quit` nothing more reaches the disk. */
    boot() {
      let running = true;
      const guarded = (hook, operation) => async (key, value) => {
        if (running) await device[hook](key);
        return running ? operation(key, value) : new Promise(() => {});
      };
      return {
        quit: () => (running = false),
        now: () => Date.now(),
        storage: {
          getItem: guarded('beforeRead', key => disk.get(key) ?? null),
          getAllKeys: guarded('beforeRead', () => [...disk.keys()]),
          setItem: guarded('beforeWrite', (key, value) => disk.set(key, value)),
          multiRemove: guarded('beforeWrite', keys => keys.forEach(key => disk.delete(key))),
        },
        gps: {
          getCurrentPosition(found, failed, options) {
            device.gpsRequests.push(options);
            device.answerGps(found, failed, options);
          },
        },
      };
    },
    forecastIds: () =>
      [...disk.keys()].filter(key => key.includes(':forecast:')).map(key => key.split(':')[2]),
  };
  return device;
}

export const diskFailure = () => Promise.reject(new Error('disk failure'));

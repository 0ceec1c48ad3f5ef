import { setImmediate as nextTurn } from 'node:timers/promises';
import { createStore } from '../../src/store/createStore';
import { createServices } from '../../src/store/services';
import { startStandIn } from '../../tools/standIn/server';
import { createDevice } from './device';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Monday 10 May 2027, 10 AM on the trail. */
export const START = Date.parse('2027-05-10T14:00:00Z');

const realNow = performance.now.bind(performance);

/**
 * A phone and a stand-in provider. The app's timers run on the phone's fake clock,
 * while its requests are real HTTP.
 */
export async function createWorld({ step = work => work() } = {}) {
  jest.useFakeTimers({
    now: START,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'performance'],
  });
  const standIn = await startStandIn({ now: () => Date.now() });
  const device = createDevice();
  let quit = () => {};

  const world = {
    standIn,
    device,
    store: undefined,
    quit: () => quit(),

    /** Kills the running app, if any, and starts it on the same disk. */
    start({ baseUrl = standIn.url, apiKey, cacheCap, watch } = {}) {
      quit();
      const phone = device.boot();
      const services = createServices(phone, { baseUrl, apiKey });
      const killed = new AbortController();
      const { fetchForecast } = services.provider;
      services.provider.fetchForecast = async (shelter, cancel) => {
        const request = fetchForecast(shelter, AbortSignal.any([cancel, killed.signal]));
        watch?.(shelter, request);
        const reply = await request;
        return killed.signal.aborted ? new Promise(() => {}) : reply;
      };
      quit = () => {
        phone.quit();
        killed.abort();
      };
      world.store = createStore({ ...services, cacheCap: cacheCap ?? services.cacheCap });
      return world.store;
    },

    /** Runs the app's timers forward. */
    pass: ms => step(() => jest.advanceTimersByTimeAsync(ms)),

    /** Lets the network run, but not the clock, until `check` stops throwing. */
    async until(check) {
      const deadline = realNow() + 20_000;
      for (;;) {
        await step(async () => {
          await nextTurn();
          jest.advanceTimersByTime(0);
        });
        try {
          return check();
        } catch (error) {
          if (realNow() > deadline) throw error;
        }
      }
    },

    async end() {
      quit();
      await standIn.stop();
      jest.clearAllTimers();
      jest.useRealTimers();
    },
  };
  return world;
}

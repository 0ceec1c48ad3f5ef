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

const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 20_000);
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
  const standIn = await startStandIn({ now: () => Date.now() - world.clockError });
  const device = createDevice();
  let phone;

  const world = {
    standIn,
    device,
    store: undefined,
    /** How far the phone's clock is ahead of the provider's. */
    clockError: 0,
    /** Android runs no timer while the screen is locked. */
    timersAreStopped: false,
    quit: () => phone?.quit(),

    /** Kills the running app, if any, and starts it on the same disk. */
    start({ cacheCap, ...build } = {}) {
      world.quit();
      phone = device.boot();
      const services = createServices(phone, { forecastUrl: standIn.url, ...build });
      world.store = createStore({ ...services, cacheCap: cacheCap ?? services.cacheCap });
      return world.store;
    },

    /** Runs the app's timers forward. */
    pass: ms => step(() => jest.advanceTimersByTimeAsync(ms)),

    /** The same for hours, without drawing each minute on the way. */
    skip(ms) {
      jest.setSystemTime(Date.now() + ms - MINUTE);
      return world.pass(MINUTE);
    },

    /** Lets the network run, but not the clock, until `check` stops throwing. */
    async until(check) {
      const deadline = realNow() + PATIENCE_MS;
      for (;;) {
        await step(async () => {
          await nextTurn();
          if (!world.timersAreStopped) jest.advanceTimersByTime(0);
        });
        try {
          return check();
        } catch (error) {
          if (realNow() > deadline) throw error;
        }
      }
    },

    /** Waits until no request is open. */
    quiet: () =>
      world.until(() => {
        if (device.network.open.size > 0) throw new Error('A request is still open');
      }),

    /** Runs the clock a second at a time, and lets each request end before the next second. */
    async live(ms) {
      for (let passed = 0; passed < ms; passed += 1000) {
        await world.quiet();
        await world.pass(1000);
      }
      await world.quiet();
    },

    /** The same where requests may hang: each has reached the stand-in before the clock moves. */
    async endure(ms) {
      for (let passed = 0; passed < ms; passed += 500) {
        await world.settled();
        await world.pass(500);
      }
      await world.settled();
    },

    /** Waits until every open request is one that the stand-in will never answer. */
    settled: () =>
      world.until(() => {
        const hung = [standIn, standIn.noaa, standIn.rain, standIn.snow, standIn.alerts]
          .flatMap(({ requests }) => requests.filter(({ fault }) => fault === 'hang'))
          .map(({ headers }) => headers['x-request']);
        if ([...device.network.open].some(({ id }) => !hung.includes(id)))
          throw new Error('A request is still open');
      }),

    async end() {
      world.quit();
      await standIn.stop();
      jest.clearAllTimers();
      jest.useRealTimers();
    },
  };
  return world;
}

import fc from 'fast-check';
import { openRange } from '../../src/store/downloads/thunks';
import { tick } from '../../src/store/session/thunks';
import { PLACES, SITES } from '../../src/store/trail/places';
import { rangeAhead } from '../../src/store/trail/range';
import { SPRINGER } from '../support/sites';
import { createWorld, DAY, START } from '../support/world';

let world;
beforeEach(async () => (world = await createWorld()));
afterEach(() => world.end());

function dropping(percent, seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 4000 });
  return () => (rolls.pop() < percent ? 'drop' : undefined);
}

async function launch() {
  jest.clearAllTimers();
  jest.setSystemTime(START);
  world.device.disk.clear();
  world.start();
  await world.until(() => expect(world.store.getState().session.ready).toBe(true));
}

/** One open, with the app kept in front until it has nothing more to try. */
async function open(shelter) {
  world.store.dispatch(openRange(rangeAhead(shelter, 'NOBO')));
  do {
    await world.quiet();
    await jest.advanceTimersToNextTimerAsync();
  } while (jest.getTimerCount() > 0 || world.device.network.open.size > 0);
}

test('with 30% of requests dropped, one open saves the whole stretch in 95 of 100 trials', async () => {
  const stretch = PLACES.filter(({ mile }) => mile <= 100.2).length;
  let whole = 0;
  for (let seed = 1; seed <= 100; seed += 1) {
    world.standIn.behaviour = { fault: dropping(30, seed), dayCount: 1 };
    await launch();
    await open(SPRINGER);
    if (world.device.forecastIds().length === stretch) whole += 1;
  }
  expect(whole).toBeGreaterThanOrEqual(95);
}, 300_000);

test('on a 160-day hike at that rate, every shelter reached has a forecast for that day', async () => {
  world.standIn.behaviour = { fault: dropping(30, 1) };
  await launch();
  const missing = [];
  let here = SPRINGER;
  for (let day = 0; day <= 160; day += 1) {
    jest.setSystemTime(START + day * DAY);
    world.store.dispatch(tick());
    const date = new Date().toISOString().slice(0, 10);
    const reached = SITES.filter(({ mile }) => mile > here.mile && mile <= (day * 2197.9) / 160);
    missing.push(
      ...reached.filter(
        ({ id }) => !world.device.disk.get(`sample:forecast:${id}`)?.includes(`"${date}"`),
      ),
    );
    here = reached.at(-1) ?? here;
    if (day % 2 === 0) await open(here);
  }
  expect(here).toBe(SITES.at(-1));
  expect(missing).toEqual([]);
}, 300_000);

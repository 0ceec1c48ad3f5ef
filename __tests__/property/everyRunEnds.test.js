import { markOf } from '../../src/store/downloads/coverage';
import { selectCoverage } from '../../src/store/downloads/selectors';
import { runEvents } from '../../src/store/downloads/slice';
import { openRange } from '../../src/store/downloads/thunks';
import { rangeAhead } from '../../src/store/trail/range';
import { FAULTS } from '../../tools/standIn/faults';
import { site } from '../support/sites';
import { createWorld, MINUTE, START } from '../support/world';

// Two sites and Katahdin, so that each source is the first choice for something.
const OPENED = site('Hurd Brook Lean-to');
const RANGE = rangeAhead(OPENED, 'NOBO');
const GOOD_ALERTS = [
  'healthy',
  'badLocation',
  'minutely',
  'nullFields',
  'nullTemperatures',
  'specFields',
  'streamError',
  'wrongLength',
  'onePlaceBad',
];

let world;
beforeEach(async () => (world = await createWorld()));
afterEach(() => world.end());

/** Runs one open until the app has nothing more to try, and gives the marks that it showed. */
async function runOpen(faults) {
  const { standIn, device } = world;
  jest.clearAllTimers();
  jest.setSystemTime(START);
  device.disk.clear();
  standIn.reset({ dayCount: 3 });
  [standIn, standIn.noaa, standIn.alerts].forEach(
    (service, at) => (service.behaviour.fault = faults[at]),
  );
  const store = world.start({ openMeteoUrl: standIn.noaa.url, alertsUrl: standIn.alerts.url });
  await world.until(() => expect(store.getState().session.ready).toBe(true));
  const marks = new Set();
  const look = () => marks.add(markOf(selectCoverage(store.getState(), [RANGE])));
  store.subscribe(look);
  store.dispatch(runEvents.placeShown({ placeId: OPENED.id, screen: 'Detail' }));
  store.dispatch(openRange(RANGE));
  await world.settled();
  while (jest.getTimerCount() > 0) {
    expect(Date.now() - START).toBeLessThan(7 * MINUTE);
    await jest.advanceTimersToNextTimerAsync();
    await world.settled();
  }
  marks.delete('pending');
  look();
  return marks;
}

// A Latin square: between any two of the three services, every pair of faults comes up once.
test.each(FAULTS)(
  'with %s from Visual Crossing, every run ends, and a tick has its alerts',
  async first => {
    for (const [at, second] of FAULTS.entries()) {
      const faults = [first, second, FAULTS[(FAULTS.indexOf(first) + at) % FAULTS.length]];
      const marks = await runOpen(faults);
      const hasAlerts = GOOD_ALERTS.includes(faults[2]);
      const isWhole = world.device.forecastIds().length === 3;
      expect([faults, marks.has('tick'), marks.has('pending')]).toEqual([
        faults,
        isWhole && hasAlerts,
        false,
      ]);
      if (first === 'healthy' || second === 'healthy')
        expect([faults, isWhole]).toEqual([faults, true]);
      expect(world.device.isScreenHeld).toBe(false);
    }
  },
);

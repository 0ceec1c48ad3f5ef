import { screen } from '@testing-library/react-native';
import {
  goToTab,
  hasTick,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  restart,
  rows,
  see,
  statusText,
  world,
} from '../support/app';
import { diskFailure } from '../support/device';
import { typeStart } from '../support/plan';
import {
  after,
  AHEAD,
  MOUNTAINEER,
  PICKLE_BRANCH,
  SAVED,
  script,
  site,
  siteOf,
} from '../support/sites';
import { DAY, HOUR, MINUTE } from '../support/world';

const LIBERTY = site('Liberty Springs Campsite');
const everyService = () => ({
  openMeteoUrl: world.standIn.noaa.url,
  alertsUrl: world.standIn.alerts.url,
});
const sent = () => world.device.network.urls.length;

describe('with every service', () => {
  beforeEach(() => launch(everyService()));

  test('a run ends when one source drops every request and the other answers 502', async () => {
    world.standIn.behaviour.fault = 'drop';
    world.standIn.noaa.behaviour.fault = 'serverError';
    await open(MOUNTAINEER);
    await world.live(20_000);
    expect(
      screen.getByText('Visual Crossing is not answering. NOAA answered with an error.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
    await world.live(6 * MINUTE);
    const asked = sent();
    await world.live(MINUTE);
    expect(sent()).toBe(asked);
    expect(asked).toBeLessThan(80);
    expect(world.device.isScreenHeld).toBe(false);
  });

  test('a source that hangs is named, and the backup is asked after one timeout', async () => {
    world.standIn.behaviour.fault = 'hang';
    await open(MOUNTAINEER);
    await world.endure(14_500);
    expect(screen.getByText('Getting the forecast…')).toBeOnTheScreen();
    await world.endure(500);
    await see(SAVED);
    expect(statusText()).toContain('Visual Crossing is not answering. Using NOAA instead.');
    expect(world.standIn.requests).toHaveLength(1);
    expect(screen.queryByText(/Offline|Couldn't update/)).toBeNull();
  });

  test('one refused place comes from the backup', async () => {
    world.standIn.behaviour.fault = script('badLocation');
    await openAndSave(MOUNTAINEER, SAVED);
    expect(rows('day-row')).toHaveLength(10);
    expect(statusText()).toContain('Visual Crossing answered with an error. Using NOAA instead.');
  });

  test('no backup is named when both fail', async () => {
    await openAndSave(MOUNTAINEER);
    await world.skip(HOUR);
    world.standIn.behaviour.fault = 'quota';
    world.standIn.noaa.behaviour.fault = 'serverError';
    await press('Update');
    await world.quiet();
    await see(
      'Visual Crossing has reached its request limit. NOAA answered with an error. Try again later.',
    );
  });

  test('with the quotas spent, no visit or launch sends a request, until an hour has passed', async () => {
    world.standIn.behaviour.fault = after(3, 'quota');
    world.standIn.noaa.behaviour.fault = 'quota';
    await typeStart(MOUNTAINEER.name);
    const asked = sent();
    for (const visit of [
      () => goToTab('Saved'),
      () => leaveAndReturn(MINUTE),
      () => restart(everyService()),
    ]) {
      await visit();
      await goToTab('Ahead');
      await world.quiet();
    }
    expect(sent()).toBe(asked);
    expect(statusText()).toContain('request limit');

    world.standIn.reset();
    await goToTab('Saved');
    await leaveAndReturn(DAY);
    await see('Complete · northbound');
  });

  test('a silent link is tried at least every 8 seconds for 5 minutes, under steady words', async () => {
    await openAndSave(LIBERTY);
    await world.skip(4 * HOUR);
    world.standIn.reset({ fault: 'hang' });
    world.standIn.behaviour.fault = after(9, 'hang');
    await press('Update');
    await world.endure(MINUTE);
    const words = new Set();
    let longestWait = 0;
    for (let second = 0, lastAt = 0; second < 230; second += 1) {
      const before = sent();
      await world.endure(1000);
      if (sent() > before) lastAt = second;
      longestWait = Math.max(longestWait, second - lastAt + 1);
      words.add(statusText().replace(/Updated (just now|\d min ago)|\d h old/g, ''));
      expect(hasTick()).toBe(false);
    }
    expect([...words]).toEqual([
      expect.stringMatching(/Offline.*Updated 8 of 30 places; the rest are/),
    ]);
    expect(longestWait).toBeLessThanOrEqual(8);
    await world.endure(40_000);
    expect(world.device.network.open.size).toBe(0);
  }, 120_000);
});

describe('with one source', () => {
  beforeEach(() => launch());

  test('Update fetches all that is over 15 minutes old, or says that nothing is', async () => {
    await openAndSave(LIBERTY);
    await world.skip(15 * MINUTE);
    await press('Update');
    await see('No forecast is over 15 minutes old');
    expect(sent()).toBe(31);
    await world.skip(2.5 * HOUR);
    await press('Update');
    await see('Updating 0 of 30 places · next 100 mi northbound');
    await see('Saved next 100 mi northbound · 30 of 30 places');
    expect(sent()).toBe(62);
  });

  test('an update that is cut short resumes at the next launch', async () => {
    await openAndSave(LIBERTY);
    await world.skip(HOUR);
    world.standIn.behaviour.fault = after(8, 'drop');
    await press('Update');
    await see(/^Updated 7 of 30 places/);
    expect(hasTick()).toBe(false);
    world.quit();
    world.standIn.reset();
    await restart();
    await world.quiet();
    expect(new Set(world.standIn.requests.map(siteOf)).size).toBe(23);
  });

  test('a full disk gives up the forecasts that have no day left, and no others', async () => {
    await openAndSave(MOUNTAINEER);
    await world.skip(16 * DAY);
    const { disk, forecastIds } = world.device;
    world.device.beforeWrite = key =>
      key.includes(':forecast:') && !disk.has(key) && forecastIds().length > AHEAD && diskFailure();
    await openAndSave(PICKLE_BRANCH, /next 100 mi/);
    expect(forecastIds()).toHaveLength(AHEAD + 1);
    expect(forecastIds()).toContain(PICKLE_BRANCH.id);
    expect(forecastIds()).not.toContain(MOUNTAINEER.id);
  });

  test('the screen stays awake while replies arrive, and through a short gap in the signal', async () => {
    world.standIn.behaviour.fault = after(3, 'drop');
    await open(MOUNTAINEER);
    expect(world.device.isScreenHeld).toBe(true);
    await world.live(MINUTE);
    expect(world.device.isScreenHeld).toBe(true);
    world.standIn.reset();
    await world.live(8000);
    await see(/^Saved next/);
    expect(world.device.isScreenHeld).toBe(false);

    await world.standIn.stop();
    await open(PICKLE_BRANCH);
    await see('Offline');
    expect(world.device.isScreenHeld).toBe(false);
  });
});

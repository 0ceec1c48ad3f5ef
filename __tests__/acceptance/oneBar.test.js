import { screen } from '@testing-library/react-native';
import {
  launch,
  open,
  openAndSave,
  press,
  requestedNames,
  requestsReach,
  rows,
  see,
  statusText,
  textOf,
  world,
} from '../support/app';
import { withNoaa } from '../support/plan';
import { AHEAD, holdRequests, MOUNTAINEER, SAUNDERS, SAVED } from '../support/sites';
import { HOUR, MINUTE } from '../support/world';

const withAll = () => ({ ...withNoaa(), alertsUrl: world.standIn.alerts.url });

/** Only the opened place's reply is slow. */
async function openWithReplyAfter(ms, place = MOUNTAINEER) {
  const provider = holdRequests();
  const asked = world.standIn.requests.length;
  world.standIn.behaviour.fault = provider.fault;
  await open(place);
  await requestsReach(asked + 1);
  await world.pass(ms);
  world.standIn.behaviour.fault = undefined;
  provider.answerAll();
  await world.quiet();
}

describe('when the opened place takes over 2 s', () => {
  test('the rest comes from NOAA, the status says so, and a quick open goes back', async () => {
    await launch(withNoaa());
    await openWithReplyAfter(2100);
    await see(SAVED);
    expect(requestedNames()).toEqual([MOUNTAINEER.name]);
    expect(statusText()).toContain('Weak signal, so the rest is from NOAA.');
    expect(rows('day-row')).toHaveLength(15);

    await openWithReplyAfter(1900, SAUNDERS);
    await see(/^Saved next/);
    expect(requestedNames().length).toBeGreaterThan(10);
    expect(statusText()).not.toContain('NOAA');
  });

  test('NOAA is not named if it refuses, and the rest comes from Visual Crossing', async () => {
    await launch(withNoaa());
    world.standIn.noaa.behaviour.fault = 'quota';
    await openWithReplyAfter(2100);
    await see(SAVED);
    expect(requestedNames()).toHaveLength(AHEAD + 1);
    expect(statusText()).not.toMatch(/Using NOAA|from NOAA/);
  });

  test('a build without NOAA is unchanged', async () => {
    await launch();
    await openWithReplyAfter(2100);
    await see(SAVED);
    expect(statusText()).not.toContain('NOAA');
  });
});

describe('once nothing has answered for 30 s of an Update, it is the signal', () => {
  async function expectOffline() {
    await world.endure(46_000);
    expect(statusText()).toContain('Offline');
    expect(statusText()).not.toContain('not answering');
  }

  beforeEach(async () => {
    await launch(withAll());
    await openAndSave(MOUNTAINEER);
    await world.skip(HOUR);
    world.standIn.noaa.behaviour.fault = 'hang';
  });

  test('though the alerts came first', async () => {
    world.standIn.behaviour.fault = 'hang';
    await press('Update');
    await world.endure(20_000);
    expect(statusText()).not.toContain('Offline');
    await expectOffline();
  });

  test('though all that is left is tried again before it can time out', async () => {
    world.standIn.noaa.behaviour.fault = undefined;
    let tries = 0;
    world.standIn.alerts.behaviour.fault = () => (++tries > 4 ? 'hang' : 'drop');
    await press('Update');
    await expectOffline();
  });
});

test.each(['drop', 'hang'])(
  'opening a saved place when requests %s says only Offline',
  async fault => {
    await launch();
    await openAndSave(MOUNTAINEER);
    await world.skip(HOUR);
    world.standIn.behaviour.fault = fault;
    const toasts = new Set();
    await open(MOUNTAINEER);
    for (let passed = 0; passed < MINUTE; passed += 3000) {
      await world.endure(3000);
      rows('toast').forEach(toast => toasts.add(textOf(toast)));
    }
    expect([screen.queryByText('Offline') !== null, [...toasts]]).toEqual([true, []]);
  },
);

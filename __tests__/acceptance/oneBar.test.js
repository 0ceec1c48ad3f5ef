import { screen } from '@testing-library/react-native';
import { launch, open, openAndSave, press, rows, statusText, textOf, world } from '../support/app';
import { withAll } from '../support/plan';
import { MOUNTAINEER } from '../support/sites';
import { HOUR, MINUTE } from '../support/world';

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

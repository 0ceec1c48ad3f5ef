import { screen } from '@testing-library/react-native';
import {
  goToTab,
  launch,
  open,
  openAndSave,
  press,
  rowOf,
  rows,
  textOf,
  world,
} from '../support/app';
import { everywhere, offlineAt } from '../support/plan';
import { MOUNTAINEER } from '../support/sites';
import { MINUTE } from '../support/world';

// Each request that ends sets the clock, and so changes every age by a few seconds.
describe('requests that change nothing on the screen do not redraw', () => {
  beforeEach(async () => {
    await launch();
    await openAndSave(MOUNTAINEER);
    await offlineAt(19.5);
    await open(MOUNTAINEER);
  });

  const status = () => screen.getByTestId('status-line');

  test.each([
    ["a place's status", () => {}, status],
    ["the plan's status", () => press("I'm here"), status],
    ["a list's row", () => press('Back'), () => rowOf(MOUNTAINEER)],
    ['a saved stretch', () => goToTab('Saved'), () => rows('segment-row')[0]],
  ])('%s', async (_, goThere, element) => {
    await goThere();
    await world.live(10_000);
    const { props } = element();
    expect(textOf(element())).toContain('10 h');
    await world.live(20_000);
    const wasRedrawn = element().props !== props;
    expect(wasRedrawn).toBe(false);
  });
});

describe('a minute that passes', () => {
  test("does not redraw the coldest night's row", async () => {
    await launch();
    everywhere([3, 2, 5, { temp: 20 }]);
    await openAndSave(MOUNTAINEER);
    await press("I'm here");
    await world.quiet();
    const { props } = rows('plan-day')[2];
    expect(props.accessibilityLabel).toContain('coldest night');
    await world.pass(MINUTE);
    const wasRedrawn = rows('plan-day')[2].props !== props;
    expect(wasRedrawn).toBe(false);
  });
});

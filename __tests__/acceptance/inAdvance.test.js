import { fireEvent, screen } from '@testing-library/react-native';
import { goToTab, launch, openAndSave, press, rows, setSetting, world } from '../support/app';
import { at, begin, dayText, everywhere, planLine } from '../support/plan';
import { site } from '../support/sites';
import { THUNDER } from '../support/weather';
import { MINUTE } from '../support/world';

const FONTANA = site('Fontana Dam Shelter');
const PAUSE_MS = 2000;

describe('a week that was worked out while the hiker read Detail', () => {
  beforeEach(async () => {
    jest.setSystemTime(at(6));
    await launch();
    everywhere([0, 7, 8, THUNDER]);
    await openAndSave(FONTANA);
    await world.live(PAUSE_MS);
  });

  test('has its hazards', async () => {
    await press("I'm here");
    expect(dayText(0)).toContain('Thunderstorms 7–8 AM');
  });

  test('gives way to a forecast that arrives just before the tap', async () => {
    await world.skip(20 * MINUTE);
    await world.live(PAUSE_MS);
    everywhere([2, 15, 17, THUNDER]);
    await press('Update');
    await world.until(() => expect(screen.getByText(/^Saved next/)).toBeOnTheScreen());
    await world.quiet();
    await press("I'm here");
    expect(dayText(0)).not.toContain('Thunderstorms');
    expect(dayText(2)).toContain('Thunderstorms 3–5 PM');
  });

  test('follows a change of units', async () => {
    await press("I'm here");
    expect(dayText(1)).toContain('60°');
    await setSetting('°C');
    await goToTab('Ahead');
    expect(dayText(1)).toContain('16°');
  });
});

test('a name that is typed but not picked leaves the plan as it was', async () => {
  await begin('Fontana Dam Shelter');
  const week = rows('plan-day').map((_, day) => dayText(day));
  await press(/^Change plan/);
  await press(/^Start:/);
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), 'icewater');
  await world.live(PAUSE_MS);
  await press('Cancel');
  await press('Done');
  await world.pass(MINUTE);
  expect(planLine()).toContain('From Fontana Dam Shelter');
  expect(rows('plan-day').map((_, day) => dayText(day))).toEqual(week);
});

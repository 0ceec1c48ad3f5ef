import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  choose,
  goToTab,
  labelsOf,
  launch,
  press,
  rows,
  see,
  setSetting,
  statusText,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  campOn,
  dayText,
  everywhere,
  offlineAt,
  openDay,
  pillsOn,
  planLine,
  setFinish,
  setPlan,
  stopNames,
  stops,
  typeStart,
} from '../support/plan';
import { SNOW, THUNDER } from '../support/weather';

const WEDNESDAY = 2 * 24;
const SUNDAY = 6 * 24;

test('sleep in Erwin and zero there, in four taps with no signal', async () => {
  everywhere([1, 5, 6, { temp: 40 }]);
  await begin('Bald Mountain Shelter');
  await offlineAt(7);
  await openDay(0);
  expect(textOf(rows('plan-road').at(-1))).toMatch(/to Erwin1[67]\.\d mi.+40°/);
  await fireEvent.press(within(rows('plan-road').at(-1)).getByRole('radio'));
  await press('Back');
  await openDay(1);
  await press(/^Take a zero/);
  await press('Back');
  expect(dayText(0)).toContain('Erwin');
  expect(stops()[1]).toBe(`${stopNames()[0]}, Zero`);
  expect(stopNames()[2]).toMatch(/Curley Maple Gap|Cherry Gap|Beauty Spot/);
  expect(statusText()).toMatch(/^Saved to May/);
});

test("roads stand in a day's list, in walking order", async () => {
  await begin('Double Spring Gap', { miles: 14 });
  await openDay(0);
  expect(labelsOf('plan-road')).toContainEqual(
    expect.stringMatching(/^Newfound Gap.+, road, 10\.\d mi, \d+:\d\d PM, to Gatlinburg/),
  );
  expect(textOf(screen.root)).toMatch(/Mt. Collins.+Newfound Gap.+Icewater Spring/);
});

describe('a weekend between two roads, planned on Wednesday', () => {
  beforeEach(async () => {
    // Thursday's night, spent at home, and Sunday's are the coldest of all.
    everywhere(
      [2, 5, 6, { temp: 10 }],
      [4, 5, 6, { temp: 30 }],
      [4, 9, 11, THUNDER],
      [5, 3, 6, { ...SNOW, temp: 12 }],
    );
    await begin('Woody Gap', { hour: WEDNESDAY + 19 });
    await setFinish('Unicoi Gap');
    await press('Done');
    await setPlan('First day', 'Fri, May 14');
  });

  test('lists only its own days, and ends on arrival', async () => {
    expect(planLine()).toMatch(/^From Woody Gap.* to Unicoi Gap.* on Fri/);
    expect(labelsOf('plan-day').map(label => label.split(' ')[0])).toEqual([
      'Friday',
      'Saturday',
      'Sunday',
    ]);
    expect(campOn(1)).toBe('moon|30°|coldest');
    expect([pillsOn(2), campOn(2)]).toEqual([['Thunder 9–11 AM'], undefined]);
    expect(textOf(screen.root)).not.toContain('camping may not');
  });

  test('at the car, the next 100 miles are saved, and one tap goes on', async () => {
    jest.setSystemTime(at(SUNDAY + 24 + 7) - 60_000);
    await world.pass(60_000);
    await goToTab('Saved');
    await goToTab('Ahead');
    await world.quiet();
    expect(planLine()).toMatch(/^At Unicoi Gap(?!.*Unicoi)/);
    expect(statusText()).toMatch(/^Saved next 100 mi northbound/);
    await offlineAt(SUNDAY + 24 + 7.5);
    await press('Go on from here');
    expect(planLine()).toMatch(/^From Unicoi Gap/);
    expect(stops()[0]).toMatch(/^Deep Gap, 1\d\.\d mi/);
  });
});

test('First day compares its dates, with no signal', async () => {
  everywhere(
    [1, 5, 6, { temp: 9 }],
    [2, 5, 6, { temp: 6 }],
    [6, 5, 6, { temp: 18 }],
    [3, 13, 15, THUNDER],
  );
  await begin('Fontana Dam Shelter');
  await offlineAt(7);
  await press(/^Change plan/);
  await press(/^First day:/);
  expect(labelsOf('first-day')[0]).toBe('Today, Working it out….');
  await world.until(() => expect(labelsOf('first-day').join()).not.toContain('Working'));
  expect(labelsOf('first-day').slice(0, 5)).toEqual([
    'Today, Thunder, Feels 6°, 1 wet walk, coldest 6°.',
    'Tomorrow, Thunder, Feels 6°, 1 wet walk, coldest 6°.',
    'Wed, May 12, Thunder, 1 wet walk, coldest 18°.',
    'Thu, May 13, Thunder, 1 wet walk, coldest 18°, Less certain.',
    'Fri, May 14, coldest 18°, Less certain.',
  ]);
  await choose(/^Fri, May 14/);
  await press('Done');
  expect(planLine()).toContain('on Fri');
});

test('a finish that lies behind offers to turn round, and a finish can be removed', async () => {
  await begin('Newfound Gap');
  await setFinish('Double Spring Gap Shelter');
  expect(screen.getByRole('alert')).toHaveTextContent(/northbound, Double Spring Gap is behind/);
  await press('Hike southbound to it');
  expect(stopNames()).toEqual(['Double Spring Gap']);
  expect(screen.getByRole('radio', { name: 'Southbound' })).toBeChecked();
  await press(/^Finish:/);
  await press('No finish');
  expect(stopNames().length).toBeGreaterThan(5);
});

test('counting from Katahdin offers southbound, and Nearby names its direction', async () => {
  await launch();
  await setSetting('Katahdin');
  await press('Hike southbound');
  expect(screen.getByRole('radio', { name: 'Southbound' })).toBeChecked();
  Object.assign(world.device.gps, {
    permission: 'precise',
    position: { lat: 35.6111, lon: -83.425 },
  });
  await goToTab('Find');
  await choose('Nearby');
  await see('Ahead is southbound.');
});

test('a southbound start at a ford keeps the ford ahead', async () => {
  jest.setSystemTime(at(6));
  await launch();
  await setSetting('Southbound');
  await typeStart('Black Brook');
  await openDay(0);
  expect(labelsOf('plan-ford')[0]).toMatch(/^Black Brook/);
});

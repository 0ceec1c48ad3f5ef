import { fireEvent, screen } from '@testing-library/react-native';
import {
  goToTab,
  hasTick,
  launch,
  leaveAndReturn,
  openAndSave,
  press,
  restart,
  rows,
  textOf,
  world,
} from '../support/app';
import {
  at,
  begin,
  dayText,
  everywhere,
  expectNoAllClear,
  offlineAt,
  openDay,
  setPlan,
  withNoaa,
} from '../support/plan';
import { MOUNTAINEER, script, site } from '../support/sites';
import { noaaWeather } from '../support/weather';
import { HOUR } from '../support/world';

function fordText(name) {
  expectNoAllClear();
  return rows('plan-ford')
    .map(textOf)
    .find(text => text.startsWith(name));
}

// Entry 72 is midnight today, and each is the amount of the hour before.
const rainOf = (...spells) => (world.standIn.rain.behaviour.edit = noaaWeather(...spells));

async function leaveMonson() {
  everywhere();
  world.standIn.noaa.behaviour.edit = noaaWeather();
  await begin('Leeman Brook', { miles: 8, build: withNoaa() });
}

test('Big Wilson after 4 inches, with no signal and after a restart', async () => {
  rainOf([64, 78, { precipitation: 0.3 }]);
  await leaveMonson();
  await offlineAt(7);
  await restart(withNoaa());
  expect(dayText(0)).toContain('2 fords may be high');
  await openDay(0);
  expect(fordText('Big Wilson')).toMatch(/6.8 mi1[12]:\d\d .MMay be high$/);
  expect(textOf(screen.root)).toMatch(
    /each ford: 4.2 in over 3 days, all in the last 24 h\..+updated 1 h ago/,
  );
  expect(screen.getByRole('link', { name: /Open-Meteo/ })).toBeOnTheScreen();
  expect(Object.fromEntries(world.standIn.rain.requests[0].query)).toMatchObject({
    hourly: 'precipitation',
    past_days: '3',
    precipitation_unit: 'inch',
  });

  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  await goToTab('Ahead');
  expect(dayText(0)).toContain('Ford: recent rain unknown');
});

test('days after a dry forecast, what fell is unknown', async () => {
  rainOf();
  await leaveMonson();
  await setPlan('First day', 'Thu, May 13');
  await openDay(3);
  expect(textOf(screen.root)).toContain('little or none in 3 days');
  await press('Back');
  expect(dayText(3)).not.toContain('unknown');
  await offlineAt(3 * 24 + 6);
  expect(dayText(0)).toContain('Ford: recent rain unknown');
  await openDay(0);
  expect(textOf(screen.root)).toContain('little was forecast, and what fell is unknown');
});

test.each([
  ['in the past', 50],
  ['between leaving and crossing', 82],
])('a missing hour %s costs only its own ford, and is not dry', async (_, entry) => {
  world.standIn.rain.behaviour.edit = places => {
    noaaWeather()(places);
    places[1].hourly.precipitation[entry] = null;
  };
  await leaveMonson();
  await openDay(0);
  expect(fordText('Little Wilson')).toContain('little or none');
  expect(fordText('Big Wilson')).toMatch(/PMRecent rain unknown$/);
});

test('a later reply with null hours keeps those that are held, as the forecast that they were', async () => {
  rainOf([79, 82, { precipitation: 1 }]);
  await leaveMonson();
  rainOf([79, 82, { precipitation: null }]);
  await leaveAndReturn(4 * HOUR);
  await world.quiet();
  await offlineAt(10.5);
  await restart(withNoaa());
  expect(dayText(0)).toContain('may be high');
  await openDay(0);
  expect(textOf(screen.root)).toContain('3 in over 3 days, all in the last 24 h, forecast');
});

test('with no rain data it says so, nothing else is held up, and the next launch asks again', async () => {
  world.standIn.rain.behaviour.fault = 'hang';
  everywhere();
  jest.setSystemTime(at(6));
  await launch(withNoaa());
  await goToTab('Ahead');
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), 'Leeman Brook');
  await press('Start');
  await world.until(() => expect(hasTick()).toBe(true));
  await openDay(0);
  expect(fordText('Big Wilson')).toMatch(/PMRecent rain unknown$/);

  world.standIn.rain.behaviour = {
    fault: script('drop', 'serverError'),
    edit: noaaWeather([70, 80, { precipitation: 0.3 }]),
  };
  await restart(withNoaa());
  await world.live(3000);
  expect(dayText(0)).toContain('may be high');
});

test("two stretches that lack the same ford's rain ask for it once", async () => {
  world.standIn.rain.behaviour.fault = 'wrongLength';
  await launch(withNoaa());
  for (const name of ['Saunders Shelter', 'Lost Mountain Shelter']) await openAndSave(site(name));
  world.standIn.reset();
  await restart(withNoaa());
  await world.live(1000);
  expect(world.standIn.rain.requests).toHaveLength(1);
});

test.each(['cutOff', 'nullFields', 'wrongLength', 'streamError', 'quota'])(
  'a reply with %s changes nothing',
  async fault => {
    rainOf([70, 80, { precipitation: 0.3 }]);
    await leaveMonson();
    const stored = () => JSON.parse(world.device.disk.get('sample:rainfall')).data.byFord;
    const held = stored();
    world.standIn.rain.behaviour = { fault };
    await leaveAndReturn(4 * HOUR);
    await world.quiet();
    expect(world.standIn.rain.requests).toHaveLength(2);
    expect(stored()).toEqual(held);
    expect(dayText(0)).toContain('may be high');
  },
);

test('the Kennebec is never waded, and a lost bridge is named', async () => {
  rainOf();
  await begin('Pierce Pond', { build: withNoaa() });
  await offlineAt(7);
  expect(dayText(0)).toContain('Kennebec River: take the ferry');
  await openDay(0);
  expect(fordText('Kennebec')).toMatch(/[AP]MNever wade.+Take the ferry$/);
  await press('Back');
  await press(/^Change plan/);
  await press(/^Start:/);
  await fireEvent.changeText(screen.getByLabelText('Name or mile'), 'Lonesome Lake');
  await press('Start');
  await openDay(0);
  expect(fordText('Cascade Brook')).toContain('Its bridge was reported out');
});

test('a stretch with no ford asks for no rain', async () => {
  await begin(MOUNTAINEER.name, { build: withNoaa() });
  expect(world.standIn.rain.requests).toEqual([]);
});

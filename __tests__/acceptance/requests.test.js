import { screen } from '@testing-library/react-native';
import { PLACES, SITES } from '../../src/store/trail/places';
import {
  goToTab,
  labelsOf,
  launch,
  open,
  openAndSave,
  press,
  requestedNames,
  requestsReach,
  restart,
  rows,
  see,
  textOf,
  world,
} from '../support/app';
import {
  after,
  AHEAD,
  holdRequests,
  MOUNTAINEER,
  namesFrom,
  PICKLE_BRANCH,
  SAUNDERS,
  SAVED,
  script,
  siteAt,
  SPRINGER,
} from '../support/sites';
import { DAY, HOUR } from '../support/world';

const KEY = { apiKey: 'made-up/key' };
const NEXT = PLACES[PLACES.indexOf(MOUNTAINEER) + 1];
const sentNames = () =>
  world.device.network.urls.map(url => {
    const [lat, lon] = /([\d.-]+),([\d.-]+)\?/.exec(url).slice(1).map(Number);
    return siteAt({ lat, lon }).name;
  });

/** Opens Mountaineer Falls, with the four requests that follow its own held. */
async function openAndHold(options) {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await launch(options);
  await open(MOUNTAINEER);
  await requestsReach(5);
  return provider;
}

test('with no key, sites are asked for nearest first, for the needed fields', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  expect(sentNames()).toEqual(namesFrom(MOUNTAINEER, AHEAD + 1));
  expect(Object.fromEntries(world.standIn.requests[0].query)).toEqual({
    unitGroup: 'us',
    include: 'days,hours',
    iconSet: 'icons2',
    elements:
      'datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust,precipprob,precip,preciptype,snow,severerisk,dew,source',
  });
});

test.each([{}, KEY])('with %j, four run at once and a free place is filled at once', async key => {
  const provider = await openAndHold(key);
  await see(`Saving next 100 mi northbound… 0 of ${AHEAD} places`);
  expect(screen.getByText('Keep the app open')).toBeOnTheScreen();

  provider.held.shift()();
  await requestsReach(6);
  await see(`Saving next 100 mi northbound… 1 of ${AHEAD} places`);
  expect(world.device.network.open.size).toBe(4);
  expect(world.standIn.requests[0].query.get('key')).toBe(key.apiKey ?? null);
});

test('a refused key stops the queue and is neither shown nor stored', async () => {
  world.standIn.behaviour.fault = 'badKey';
  await launch(KEY);
  await open(MOUNTAINEER);
  await see("Visual Crossing refused this app's access.");
  await world.live(5000);
  expect(world.standIn.requests).toHaveLength(1);
  expect(textOf(screen.root) + [...world.device.disk.values()]).not.toContain('made-up');
});

test('an opened shelter does not wait behind hanging requests; its range comes before the older one', async () => {
  const provider = await openAndHold();
  await open(PICKLE_BRANCH);
  await requestsReach(6);
  expect(world.device.network.open.size).toBe(4);
  world.standIn.behaviour = {};
  provider.held.pop()();
  await see(/^Saved next/);
  provider.answerAll();
  await world.quiet();

  const range = PLACES.filter(({ mile }) => mile >= 698.8 && mile <= 798.8).map(({ name }) => name);
  const older = namesFrom(MOUNTAINEER, AHEAD + 1)
    .slice(4)
    .reverse();
  expect(sentNames().slice(5)).toEqual([...range, ...older]);
});

test('opening a site that is in flight does not ask for it again', async () => {
  const provider = await openAndHold();
  await open(NEXT);
  world.standIn.behaviour = {};
  provider.answerAll();
  await see(/^Saved next/);
  expect(new Set(sentNames()).size).toBe(sentNames().length);
});

test('five shelters opened and left on a hanging link cost one timeout, not five', async () => {
  world.standIn.behaviour.fault = 'hang';
  await launch();
  const five = [0, 30, 60, 90, 120].map(index => SITES[index]);
  for (const shelter of five) await open(shelter);
  expect(sentNames()).toEqual(five.map(({ name }) => name));
  expect(world.device.network.open.size).toBe(4);
  await world.pass(15_000);
  await see("Couldn't update forecast");
  expect(world.device.network.open.size).toBeLessThanOrEqual(4);
});

test('thirty quick opens fetch the last range and 25 other sites, not the whole trail', async () => {
  const provider = holdRequests();
  world.standIn.behaviour = { fault: provider.fault, dayCount: 1 };
  await launch();
  for (let index = 0; index < 300; index += 10) await open(SITES[index]);
  const lastRange = PLACES.filter(
    ({ mile }) => mile >= SITES[290].mile && mile <= SITES[290].mile + 100,
  );
  await requestsReach(30);
  world.standIn.behaviour = { dayCount: 1 };
  provider.answerAll();
  await see(/^Saved next/);
  await world.quiet();
  // Each older open that is answered late lets the backlog be chosen again.
  expect(world.device.forecastIds().length).toBeLessThanOrEqual(lastRange.length + 25 + 25);
}, 120_000);

test('a provider that allows one at a time gets one for 30 days, across launches', async () => {
  world.standIn.behaviour.oneAtATime = true;
  const provider = await openAndHold();
  world.standIn.behaviour = { oneAtATime: true };
  provider.answerAll();
  await see(SAVED);
  expect(world.standIn.requests).toHaveLength(1 + AHEAD + 3);

  world.standIn.behaviour = { oneAtATime: true, delayMs: 10 };
  world.standIn.requests.length = 0;
  await restart();
  await openAndSave(PICKLE_BRANCH);
  expect(new Set(requestedNames()).size).toBe(requestedNames().length);

  world.standIn.behaviour = { fault: holdRequests({ except: 1 }).fault };
  jest.setSystemTime(Date.now() + 30 * DAY);
  await restart();
  await open(SPRINGER);
  await world.until(() => expect(world.device.network.open.size).toBe(4));
});

test.each([
  ['quota', 0],
  ['badKey', 0],
  ['busy', 1],
])(
  '%s stops the queue after %i more tries, and replies in flight are kept',
  async (fault, more) => {
    const provider = await openAndHold();
    world.standIn.behaviour.fault = fault;
    provider.held.shift()(fault);
    await world.until(() => expect(world.device.network.open.size).toBe(3));
    provider.answerAll();
    await see(`Partly saved next 100 mi northbound · 3 of ${AHEAD} places`);
    await world.live(5000);
    expect(world.standIn.requests).toHaveLength(5 + more);
  },
);

test.each(['serverError', 'badLocation', 'cutOff'])('%s fails only its own site', async fault => {
  world.standIn.behaviour.fault = script(undefined, fault);
  await launch();
  await openAndSave(
    MOUNTAINEER,
    `Partly saved next 100 mi northbound · ${AHEAD - 1} of ${AHEAD} places`,
  );
  expect(world.standIn.requests).toHaveLength(AHEAD + 1);
});

describe('a bad reply shows the toast and leaves the stored forecast as it was', () => {
  const everyFigure = (days, value) =>
    days.forEach(day => Object.assign(day, { tempmax: value, tempmin: value }));
  test.each([
    ...[
      'loginPage',
      'cutOff',
      'noDays',
      'nullTemperatures',
      'oversized',
      'serverError',
      'quota',
      'dropMidBody',
    ].map(fault => [fault, { fault }]),
    [
      'days that are all past',
      {
        edit: ({ days }) =>
          days.forEach(day => (day.datetime = day.datetime.replace('-05-', '-04-'))),
      },
    ],
    ['one day', { dayCount: 1 }],
    ['seven of fifteen days', { dayCount: 7 }],
    ['no hours', { edit: ({ days }) => days.forEach(day => delete day.hours) }],
    ['−9999°', { edit: ({ days }) => everyFigure(days, -9999) }],
    [
      'highs below their lows',
      { edit: ({ days }) => days.forEach(day => (day.tempmax = day.tempmin - 1)) },
    ],
  ])('%s', async (_, behaviour) => {
    await launch();
    await openAndSave(MOUNTAINEER);
    const stored = new Map(world.device.disk);

    await world.skip(4 * HOUR);
    const days = labelsOf('day-row');
    world.standIn.behaviour = behaviour;
    await press('Update');
    await see("Couldn't update forecast");
    await see(`${SAVED}, 4 h old`);
    expect(screen.getByText('Updated 4 h ago')).toBeOnTheScreen();
    expect(labelsOf('day-row')).toEqual(days);
    for (const id of world.device.forecastIds()) {
      expect(world.device.disk.get(`sample:forecast:${id}`)).toBe(
        stored.get(`sample:forecast:${id}`),
      );
    }
  });
});

test('eight of fifteen days are enough to replace a forecast', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  world.standIn.behaviour.dayCount = 8;
  await open(MOUNTAINEER);
  await world.until(() => expect(rows('day-row')).toHaveLength(8));
});

test('an endless reply is abandoned as it passes 2 MB', async () => {
  world.standIn.behaviour.fault = script('endless');
  await launch();
  await open(MOUNTAINEER);
  await see("Visual Crossing sent a forecast that can't be used.");
  expect(world.device.network.longestBody).toBeLessThan(2_100_000);
});

test('the opened shelter is always fetched, and its range only after 3 hours', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  await world.skip(3 * HOUR);
  await openAndSave(MOUNTAINEER);
  expect(world.standIn.requests).toHaveLength(AHEAD + 2);

  await world.pass(60_000);
  await open(MOUNTAINEER);
  await requestsReach(2 * AHEAD + 3);
  expect(requestedNames().slice(AHEAD + 3)).toContain(SAUNDERS.name);
});

test('four short spells of signal, 4 hours apart, each save new sites', async () => {
  await launch();
  for (const savedInAll of [6, 11, 16, 21]) {
    world.standIn.behaviour.fault = after(6, 'quota');
    await openAndSave(SPRINGER, /^Partly saved/);
    expect(world.device.forecastIds()).toHaveLength(savedInAll);
    await goToTab('Find');
    await world.skip(4 * HOUR);
  }
});

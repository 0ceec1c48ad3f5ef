import { screen } from '@testing-library/react-native';
import { SHELTERS } from '../../src/store/trail/places';
import {
  labelsOf,
  launch,
  open,
  openAndSave,
  requestedNames,
  requestsReach,
  restart,
  see,
  textOf,
  world,
} from '../support/app';
import { after, holdRequests, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { HOUR } from '../support/world';

const KEY = { apiKey: 'made-up/key' };
const namesFrom = (shelter, count) =>
  SHELTERS.slice(SHELTERS.indexOf(shelter))
    .slice(0, count)
    .map(({ name }) => name);

test('with no key, sites are asked for one at a time, nearest first, for the needed fields', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  expect(requestedNames()).toEqual(namesFrom(MOUNTAINEER, 10));
  expect(world.standIn.mostAtOnce).toBe(1);
  expect(Object.fromEntries(world.standIn.requests[0].query)).toEqual({
    unitGroup: 'us',
    include: 'days,hours',
    iconSet: 'icons2',
    elements: 'datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust',
  });
});

test('with a key, four run at once and a free place is filled without waiting for the rest', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await launch(KEY);
  await open(MOUNTAINEER);
  await requestsReach(5);
  await see('Saving next 100 mi northbound… 0/9');

  provider.held.shift()();
  await requestsReach(6);
  await see('Saving next 100 mi northbound… 1/9');
  expect(world.standIn.mostAtOnce).toBe(4);
  expect(world.standIn.requests[0].query.get('key')).toBe(KEY.apiKey);
});

test('a refused key stops the queue and is neither shown nor stored', async () => {
  world.standIn.behaviour.fault = 'badKey';
  await launch(KEY);
  await open(MOUNTAINEER);
  await see("Couldn't save next 100 mi northbound · 0/9");
  await world.pass(100);
  expect(world.standIn.requests).toHaveLength(1);
  expect(textOf(screen.root) + [...world.device.disk.values()]).not.toContain('made-up');
});

test('a newly opened shelter goes first, then its range, then the older range', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await launch();
  await open(MOUNTAINEER);
  await requestsReach(2);
  await open(PICKLE_BRANCH);
  world.standIn.behaviour = {};
  provider.answerAll();
  await see(/^Saved next/);
  await world.until(() => expect(requestedNames().at(-1)).toBe(namesFrom(MOUNTAINEER, 10)[9]));

  // The link stays busy with one older site while the opened shelter is written to disk.
  const [first, second, third, ...rest] = namesFrom(MOUNTAINEER, 10);
  const [opened, ...ahead] = namesFrom(PICKLE_BRANCH, requestedNames().length - 10);
  expect(requestedNames()).toEqual([first, second, opened, third, ...ahead, ...rest]);
});

test('opening a site that is in flight does not ask for it again', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await launch(KEY);
  await open(MOUNTAINEER);
  await requestsReach(5);
  await open(SHELTERS[SHELTERS.indexOf(MOUNTAINEER) + 1]);
  world.standIn.behaviour = {};
  provider.answerAll();
  await see(/^Saved next/);
  expect(new Set(requestedNames()).size).toBe(requestedNames().length);
});

test('a provider that allows one at a time narrows the queue until the next launch', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour = { oneAtATime: true, fault: provider.fault };
  await launch(KEY);
  await open(MOUNTAINEER);
  await requestsReach(5);
  world.standIn.behaviour = { oneAtATime: true };
  provider.answerAll();
  await see('Saved next 100 mi northbound · 9/9');
  expect(world.standIn.requests).toHaveLength(10 + 3);

  world.standIn.behaviour = { delayMs: 20 };
  await openAndSave(PICKLE_BRANCH);
  expect(world.standIn.mostAtOnce).toBe(1);

  world.standIn.behaviour = { fault: holdRequests({ except: 1 }).fault };
  await restart(KEY);
  await open(SHELTERS[0]);
  await world.until(() => expect(world.standIn.mostAtOnce).toBe(4));
});

test.each(['busy', 'quota', 'badKey', 'drop', 'dropMidBody'])(
  '%s stops a queue one wide',
  async fault => {
    world.standIn.behaviour.fault = after(3, fault);
    await launch();
    await openAndSave(MOUNTAINEER, 'Partly saved next 100 mi northbound · 2/9');
    expect(world.standIn.requests).toHaveLength(4);
  },
);

test('replies in flight when the queue stops are kept', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await launch(KEY);
  await open(MOUNTAINEER);
  await requestsReach(5);
  provider.held.shift()('drop');
  await see('Offline');
  provider.answerAll();
  await see('Partly saved next 100 mi northbound · 3/9');
  expect(world.standIn.requests).toHaveLength(5);
});

test('one timeout costs one site, and a second in a row stops the queue', async () => {
  const script = [undefined, 'hang', undefined, 'hang', 'hang'];
  world.standIn.behaviour.fault = () => script.shift();
  await launch();
  await open(MOUNTAINEER);
  for (const sent of [2, 4, 5]) {
    await requestsReach(sent);
    await world.pass(14_999);
    expect(screen.getByText(/^Saving next/)).toBeOnTheScreen();
    await world.pass(1);
  }
  await see('Partly saved next 100 mi northbound · 1/9');
  expect(world.standIn.requests).toHaveLength(5);
});

test.each(['serverError', 'badLocation', 'cutOff'])('%s fails only its own site', async fault => {
  const script = [undefined, fault];
  world.standIn.behaviour.fault = () => script.shift();
  await launch();
  await openAndSave(MOUNTAINEER, 'Partly saved next 100 mi northbound · 8/9');
  expect(world.device.forecastIds()).toHaveLength(9);
});

test.each([
  'loginPage',
  'cutOff',
  'noDays',
  'nullTemperatures',
  'oversized',
  'serverError',
  'quota',
  'dropMidBody',
])('%s shows the toast and leaves the stored forecast as it was', async fault => {
  await launch();
  await openAndSave(MOUNTAINEER);
  const days = labelsOf('day-row');
  const key = `sample:forecast:${MOUNTAINEER.id}`;
  const stored = world.device.disk.get(key);

  await world.pass(2 * HOUR);
  world.standIn.behaviour.fault = fault;
  await open(MOUNTAINEER);
  await see("Couldn't update forecast");
  expect(screen.getByText('Updated 2 h ago')).toBeOnTheScreen();
  expect(labelsOf('day-row')).toEqual(days);
  expect(world.device.disk.get(key)).toBe(stored);
});

test('the opened shelter is always fetched, and its range only after 3 hours', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  await world.pass(3 * HOUR - 60_000);
  await openAndSave(MOUNTAINEER);
  expect(world.standIn.requests).toHaveLength(11);

  await world.pass(60_000);
  await open(MOUNTAINEER);
  await requestsReach(21);
  expect(requestedNames().slice(11)).toContain(SAUNDERS.name);
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  goToTab,
  hasTick,
  launch,
  leave,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  pullDown,
  requestsReach,
  returnToApp,
  rows,
  see,
  segmentTexts,
  statusText,
  world,
} from '../support/app';
import { after, AHEAD, holdRequests, MOUNTAINEER, SAVED, script, SPRINGER } from '../support/sites';
import { DAY, HOUR, MINUTE } from '../support/world';

beforeEach(() => launch());

test.each([
  ['the opened shelter', ['drop']],
  ['the third request', [undefined, undefined, 'drop']],
  ['three in a row', [undefined, 'drop', 'dropMidBody', 'loginPage']],
])('dropping %s costs nothing, and is not "Offline"', async (_, faults) => {
  world.standIn.behaviour.fault = script(...faults);
  let wasOffline = false;
  world.store.subscribe(() => (wasOffline ||= world.store.getState().run.offline));
  await openAndSave(SPRINGER, /^Saved next 100 mi northbound · (\d+) of \1 places$/);
  expect(wasOffline).toBe(false);
  expect(screen.queryByText("Couldn't update forecast")).toBeNull();
  expect(hasTick()).toBe(true);
});

test('a dead link is tried with pauses that grow to under 8 seconds, for five minutes', async () => {
  const times = [];
  world.standIn.behaviour.fault = () => times.push(Date.now()) && 'drop';
  await open(MOUNTAINEER);
  await see('Offline');
  await world.endure(6 * MINUTE);
  const pauses = times.slice(4).map((time, at) => time - times[at + 3]);
  expect(pauses.slice(0, 4)).toEqual([1000, 2000, 4000, 7500]);
  expect(Math.max(...pauses)).toBe(7500);
  expect(times.at(-1) - times[0]).toBeGreaterThan(5 * MINUTE - 8000);
  expect(times.at(-1) - times[0]).toBeLessThanOrEqual(5 * MINUTE);
});

test('signal that comes back within five minutes finishes the save with no tap', async () => {
  world.standIn.behaviour.fault = after(4, 'drop');
  await openAndSave(MOUNTAINEER, `Partly saved next 100 mi northbound · 3 of ${AHEAD} places`);
  await world.live(30_000);
  world.standIn.behaviour = {};
  await world.live(30_000);
  await see(new RegExp(`^${SAVED}`));
  expect(screen.queryByText('Offline')).toBeNull();
});

test.each([
  ['coming back to the app', () => leaveAndReturn(MINUTE)],
  ['Update', () => press('Update')],
])('after the app has given up, %s resumes the save', async (_, resume) => {
  world.standIn.behaviour.fault = after(4, 'drop');
  await openAndSave(MOUNTAINEER, /^Partly saved/);
  await world.live(6 * MINUTE);
  world.standIn.behaviour = {};
  await resume();
  await see(/^Saved next/);
});

test('Detail and Hourly can be pulled down, and Hourly has the control too', async () => {
  await openAndSave(MOUNTAINEER);
  let requests = AHEAD + 1;
  const onHourly = () => fireEvent.press(rows('day-row')[1]).then(pullDown);
  for (const update of [pullDown, onHourly, () => press('Update')]) {
    await world.skip(HOUR);
    await update();
    await requestsReach((requests += AHEAD + 1));
    await world.quiet();
  }
});

test('coming back updates the open shelter only if it is due', async () => {
  await openAndSave(MOUNTAINEER);
  await leaveAndReturn(2 * HOUR);
  await world.quiet();
  expect(world.standIn.requests).toHaveLength(AHEAD + 1);
  await leaveAndReturn(2 * HOUR);
  await see('Updated just now');
});

test('with the screen locked and no timers, the save goes on through dropped requests', async () => {
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(1);
  await leave({ stopTimers: true });
  world.standIn.behaviour.fault = script('drop', undefined, 'drop');
  provider.answerAll();
  await world.until(() => expect(world.device.forecastIds()).toHaveLength(AHEAD + 1));
  expect(world.device.disk.get('sample:segments')).toContain(MOUNTAINEER.id);

  await world.standIn.stop();
  await returnToApp(30 * HOUR);
  await see('Offline');
  expect(screen.getByText('Stale · Updated 30 h ago')).toBeOnTheScreen();
  expect(screen.getByText(`${SAVED}, 30 h old`)).toBeOnTheScreen();
  expect(hasTick()).toBe(false);
});

test('a reply handled 30 hours after its request has the age of the request', async () => {
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(1);
  await leave({ stopTimers: true });
  jest.setSystemTime(Date.now() + 30 * HOUR);
  world.clockError = 30 * HOUR;
  provider.answerAll();
  await see('Stale · Updated 30 h ago');
});

describe('a body that trickles', () => {
  async function trickle(packets, gapMs) {
    let release;
    const link = {
      roundTrip() {},
      carry: () => new Promise(done => (release = done)),
      packetBytes: 500,
    };
    world.standIn.behaviour = { link };
    await open(MOUNTAINEER);
    await world.until(() => expect(release).toBeDefined());
    const [request] = world.device.network.open;
    release();
    await world.until(() => {});
    for (let sent = 0; sent < packets; sent += 1) {
      const { length } = request.responseText;
      await world.pass(gapMs);
      if (!world.device.network.open.has(request)) break;
      release();
      await world.until(() => expect(request.responseText.length).toBeGreaterThan(length));
    }
    link.carry = () => {};
    release();
  }

  test('for 60 seconds is saved', async () => {
    await trickle(6, 10_000);
    await see(/^Saved next/);
    expect(world.standIn.requests).toHaveLength(AHEAD + 1);
  });

  test('for over 90 seconds is tried again', async () => {
    await trickle(7, 14_000);
    await see(/^Saved next/);
    expect(world.standIn.requests).toHaveLength(AHEAD + 2);
  });
});

test('after 15 seconds of silence the sites are tried again, still four at once', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(5);
  await world.pass(14_999);
  expect(world.device.network.urls).toHaveLength(5);
  await world.pass(1);
  await requestsReach(9);
  world.standIn.behaviour = {};
  provider.answerAll();
  await see(/^Saved next/);
});

test('replies that stall half way are asked for one at a time, until one is quick', async () => {
  const provider = holdRequests({ except: 1 });
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(5);
  let packets = 0;
  const stalling = {
    packetBytes: 500,
    roundTrip() {},
    carry: () => (++packets > 2 ? new Promise(() => {}) : undefined),
  };
  world.standIn.behaviour.link = stalling;
  provider.held.shift()();
  await requestsReach(6);
  provider.held.pop()();
  // A packet that came while the clock ran would begin its silence afresh.
  await world.until(() =>
    expect([...world.device.network.open].some(({ responseText }) => responseText)).toBe(true),
  );
  world.standIn.behaviour.link = undefined;
  await world.pass(15_000);
  await world.until(() => expect(world.device.network.open.size).toBe(1));
  await requestsReach(7);
  provider.held.pop()();
  await world.until(() => expect(world.device.network.open.size).toBe(4));
});

describe('the status line says what is on the phone', () => {
  beforeEach(() => openAndSave(MOUNTAINEER));

  test.each([
    [1, `${SAVED}, 10 h old`],
    [4, `Updated 3 of ${AHEAD} places; the rest are 10 h old · next 100 mi northbound`],
  ])('when the signal drops after %i replies of an update', async (replies, words) => {
    await world.skip(10 * HOUR);
    world.standIn.behaviour.fault = after(replies, 'drop');
    await openAndSave(MOUNTAINEER, words);
    expect((await segmentTexts())[0]).toContain(
      `Complete · northbound${AHEAD + 1} places, saved 10 h ago`,
    );
  });

  test('before any reply, two days later', async () => {
    world.standIn.behaviour.fault = 'hang';
    await leaveAndReturn(2 * DAY);
    await see(`Updating 0 of ${AHEAD} places · next 100 mi northbound`);
    expect(hasTick()).toBe(false);
  });

  test('16 days later', async () => {
    await world.standIn.stop();
    await leaveAndReturn(16 * DAY);
    await see('The saved forecast ended on May 24. Update it with signal.');
    expect(statusText()).toContain('Nothing saved for the next 100 mi northbound');
    expect(hasTick()).toBe(false);
    expect(await segmentTexts()).toEqual([]);
  });

  test('for a shelter whose own 100 miles were never asked for', async () => {
    await world.standIn.stop();
    await goToTab('Find');
    await press(/^Moreland Gap Shelter/);
    await see('Offline');
    expect(statusText()).toMatch(
      new RegExp(`Partly saved next 100 mi northbound · ${AHEAD - 1} of \\d+`),
    );
  });
});

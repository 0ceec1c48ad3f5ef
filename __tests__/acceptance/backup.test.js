import { setTimeout as sleep } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { appLeft, appReturned } from '../../src/store/session/slice';
import { featureFor } from '../../tools/standIn/weatherService';
import {
  hasTick,
  launch,
  open,
  openAndSave,
  press,
  requestedNames,
  restart,
  rows,
  see,
  statusText,
  textOf,
  world,
} from '../support/app';
import { everywhere, withAll, withNoaa } from '../support/plan';
import { after, MOUNTAINEER, SAVED, script, site } from '../support/sites';
import { noaaWeather } from '../support/weather';
import { HOUR, MINUTE } from '../support/world';

const ROAN = site('Roan High Knob Shelter');
const isHeard = flight => flight.isHeard;
const sourcesHeld = () =>
  Object.values(world.store.getState().forecasts.stored)
    .filter(({ placeId }) => !placeId.startsWith('hp-'))
    .map(({ sourceId }) => sourceId);

/** A link on which the second half of each reply comes this long after the first, by the phone's clock. */
function linkTaking(takeMs, packetBytes = 4000) {
  let sent = 0;
  let inLine = Promise.resolve();
  const isArriving = () => world.store.getState().run.inFlight.some(isHeard);
  return {
    packetBytes,
    roundTrip: () => undefined,
    carry(bytes) {
      if (bytes === packetBytes || bytes < 300) return undefined;
      return (inLine = inLine.then(async () => {
        for (let tries = 0; tries < 50 && !isArriving(); tries += 1) await sleep(2);
        jest.setSystemTime(Date.now() + (await takeMs(sent++)));
      }));
    },
  };
}

async function openOver(takeMs) {
  world.standIn.behaviour.link = linkTaking(takeMs);
  await open(MOUNTAINEER);
  await world.quiet();
  await see(/^Saved next/);
}

describe('the weak link', () => {
  beforeEach(() => launch(withNoaa()));

  test('shown by two slow replies, takes the rest from NOAA, which a good link then replaces', async () => {
    await openOver(() => 1000);
    expect(requestedNames()).toHaveLength(2);
    expect(statusText()).toContain('Weak signal, so 8 places are from NOAA.');
    expect(rows('day-row')).toHaveLength(15);

    world.standIn.behaviour.link = undefined;
    await press('Update');
    await world.quiet();
    expect(uniq(sourcesHeld())).toEqual(['visualcrossing']);
    expect(statusText()).not.toContain('NOAA');
  });

  test('is not shown by one slow reply', async () => {
    await openOver(sent => (sent === 0 ? 5000 : 0));
    expect(uniq(sourcesHeld())).toEqual(['visualcrossing']);
  });

  test('nor by replies that are late to begin', async () => {
    const isAlone = () => world.store.getState().run.inFlight.filter(isHeard).length === 0;
    world.standIn.behaviour.fault = () => {
      if (isAlone()) jest.setSystemTime(Date.now() + 2500);
    };
    await openOver(() => 0);
    expect(uniq(sourcesHeld())).toEqual(['visualcrossing']);
  });

  test('nor by time away from the app', async () => {
    await openOver(sent => {
      if (sent > 1) return 0;
      world.store.dispatch(appLeft());
      world.store.dispatch(appReturned());
      return 5000;
    });
    expect(uniq(sourcesHeld())).toEqual(['visualcrossing']);
  });

  test('nor by NOAA being the slow one', async () => {
    const isAlone = () => world.store.getState().run.inFlight.filter(isHeard).length === 1;
    world.standIn.noaa.behaviour.link = linkTaking(() => (isAlone() ? 3000 : 0), 1000);
    await open(ROAN);
    await world.quiet();
    await see(/^Saved next/);
    expect(uniq(sourcesHeld())).toEqual(['visualcrossing']);
  });

  test('NOAA is not named if it refuses', async () => {
    world.standIn.noaa.behaviour.fault = 'quota';
    await openOver(() => 1000);
    expect(statusText()).not.toMatch(/Using NOAA|from NOAA/);
  });

  test('nor for places that it has not delivered', async () => {
    world.standIn.noaa.behaviour.fault = after(3, 'drop');
    world.standIn.behaviour.fault = after(2, 'drop');
    world.standIn.behaviour.link = linkTaking(() => 1000);
    await open(site('Liberty Springs Campsite'));
    await see('Offline');
    const count = sourcesHeld().filter(id => id === 'noaa').length;
    expect([count > 1, count < 19]).toEqual([true, true]);
    expect(statusText()).toContain(`${count} places are from NOAA`);
  });
});

test('with NOAA down and its thunder held for a high point, Visual Crossing is not blamed', async () => {
  everywhere();
  world.standIn.noaa.behaviour.edit = noaaWeather([14, 18, { thunderstorm_probability: 30 }]);
  await launch(withNoaa());
  await openAndSave(ROAN);
  await world.skip(HOUR);
  world.standIn.noaa.behaviour.fault = 'serverError';
  await press('Update');
  await world.quiet();
  expect(statusText()).toContain('NOAA answered with an error.');
  expect(statusText()).not.toContain('Visual Crossing');
  const held = world.store.getState().forecasts.stored['hp-round-bald'];
  expect(held.sourceId).toBe('noaa');
});

describe("Open-Meteo's limit for the minute", () => {
  test('is waited out, once', async () => {
    await launch({ ...withNoaa(), forecastUrl: 'off' });
    world.standIn.noaa.behaviour.fault = script('minutely');
    await open(MOUNTAINEER);
    await world.live(59_000);
    expect(world.standIn.noaa.requests).toHaveLength(1);
    await world.live(2000);
    await see(SAVED);

    await world.skip(HOUR);
    world.standIn.reset({ fault: 'minutely' });
    await press('Update');
    await world.live(200_000);
    const minutes = uniq(world.standIn.noaa.requests.map(({ at }) => Math.floor(at / MINUTE)));
    expect(minutes).toHaveLength(2);
  });

  test.each([
    ['minutely', 61_000, 2],
    ['busy', 3000, 2],
    ['quota', 61_000, 1],
  ])("for the fords' rain, after %s", async (fault, ms, count) => {
    await launch(withNoaa());
    world.standIn.rain.behaviour.fault = script(fault);
    await open(site('Leeman Brook Lean-to'));
    await world.live(ms);
    expect(world.standIn.rain.requests).toHaveLength(count);
  });
});

test.each([
  ['the alerts', ['alerts'], /Couldn't check official alerts/],
  ['NOAA, with its snow', ['noaa', 'snow'], /NOAA is not answering/],
])('if only %s hangs, that is said, and never Offline', async (_, services, words) => {
  await launch(withAll());
  services.forEach(name => (world.standIn[name].behaviour.fault = 'hang'));
  await open(MOUNTAINEER);
  await world.endure(70_000);
  expect(statusText()).not.toContain('Offline');
  expect(textOf(screen.root)).toMatch(words);
});

test('two opens 160 minutes apart that both finish are no unfinished update', async () => {
  await launch();
  await openAndSave(MOUNTAINEER);
  await world.skip(160 * MINUTE);
  await openAndSave(site('Moreland Gap Shelter'));
  await world.standIn.stop();
  await world.skip(30 * MINUTE);
  await open(site('Moreland Gap Shelter'));
  await see('Offline');
  expect([statusText(), hasTick()]).toEqual([expect.stringContaining('Saved next 100 mi'), true]);
  await press("I'm here");
  await world.quiet();
  expect(statusText()).not.toContain('as far as');
});

describe.each([
  ['no hours', { edit: ({ days }) => days.forEach(day => delete day.hours) }],
  ['one day', { dayCount: 1 }],
])("a first save's reply with %s", (_, behaviour) => {
  test('is followed by NOAA', async () => {
    await launch(withNoaa());
    world.standIn.behaviour = behaviour;
    await openAndSave(MOUNTAINEER);
    await world.until(() => expect(uniq(sourcesHeld())).toEqual(['noaa']));
  });

  test('is kept if there is no other, with its cause and no tick', async () => {
    await launch();
    world.standIn.behaviour = behaviour;
    await openAndSave(MOUNTAINEER);
    expect([statusText(), hasTick()]).toEqual([
      expect.stringContaining('only part of a forecast'),
      false,
    ]);
    await restart();
    await world.standIn.stop();
    await open(MOUNTAINEER);
    await see('Offline');
    expect([rows('day-row').length > 0, hasTick()]).toEqual([true, false]);
  });
});

describe('an alert', () => {
  const serve = (...features) =>
    (world.standIn.alerts.behaviour.edit = reply => (reply.features = features));
  const warningFor = (code, county) =>
    featureFor([code], Date.now(), {
      event: 'High Wind Warning',
      geocode: { UGC: [code], SAME: [county] },
    });

  test("for one of the trail's zones shows only there, whichever stretch was asked", async () => {
    await launch({ alertsUrl: world.standIn.alerts.url });
    serve(warningFor('NHZ003', '033009'));
    for (const name of ['Velvet Rocks Shelter', 'Peru Peak Shelter']) await openAndSave(site(name));
    await world.standIn.stop();
    await open(site('Velvet Rocks Shelter'));
    expect(rows('alert-row')).toEqual([]);
    await open(site('Jeffers Brook Shelter'));
    expect(rows('alert-row')).toHaveLength(1);
  });

  test('that the retry by county no longer has is gone', async () => {
    await launch({ alertsUrl: world.standIn.alerts.url });
    serve(warningFor('TNZ074', '047155'));
    await openAndSave(site('Mt. Collins Shelter'));
    expect(rows('alert-row')).toHaveLength(1);
    serve();
    world.standIn.alerts.behaviour.fault = 'badLocation';
    await press('Update');
    await world.quiet();
    expect(rows('alert-row')).toEqual([]);
  });
});

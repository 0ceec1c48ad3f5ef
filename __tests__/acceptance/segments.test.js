import { fireEvent, screen } from '@testing-library/react-native';
import { dayPalette } from '../../src/styles/palettes';
import { PLACES, SITES } from '../../src/store/trail/places';
import {
  goToTab,
  launch,
  open,
  openAndSave,
  press,
  requestedNames,
  requestsReach,
  restart,
  see,
  segmentTexts,
  setSetting,
  world,
  writeNote,
} from '../support/app';
import { diskFailure } from '../support/device';
import {
  after,
  AHEAD,
  holdRequests,
  MOUNTAINEER,
  PICKLE_BRANCH,
  SAUNDERS,
  site,
} from '../support/sites';
import { DAY, HOUR } from '../support/world';

const queueIsQuiet = async () => {
  await world.standIn.stop();
  await world.pass(20_000);
};

beforeEach(() => launch());

test('the range includes another site at the opened mile', async () => {
  const [first, twin] = SITES.filter(({ mile }) => mile === 1520.5);
  await openAndSave(twin);
  expect(requestedNames().slice(0, 5)).toContain(first.name);
});

test('southbound reaches back 100 miles, nearest first, and says so', async () => {
  await setSetting('Southbound');
  await openAndSave(SAUNDERS, /^Saved next 100 mi southbound/);
  const behind = PLACES.filter(({ mile }) => mile >= 380.5 && mile <= 480.5).reverse();
  expect(requestedNames().sort()).toEqual(behind.map(({ name }) => name).sort());
  expect(world.device.network.urls[1]).toContain(String(behind[1].lat));
  expect((await segmentTexts())[0]).toContain('Mile 380.5–480.5Complete · southbound');
});

test('the range is clipped at the end of the trail', async () => {
  await setSetting('Southbound');
  await openAndSave(SITES[2], 'Saved next 8 mi southbound · 2 of 2 places');
  expect((await segmentTexts())[0]).toContain('Mile 0.0–7.8');
});

test('the last site makes no segment and says that none lie further', async () => {
  await setSetting('Southbound');
  await openAndSave(SITES[0], 'No sites lie further southbound.');
  expect(await segmentTexts()).toEqual([]);
});

test('a segment fails when the provider refuses every site, and the next open resumes it', async () => {
  world.standIn.behaviour.fault = 'serverError';
  await open(MOUNTAINEER);
  await world.quiet();
  expect((await segmentTexts())[0]).toContain(
    `Failed · northboundNo forecast for its ${AHEAD + 1} places`,
  );

  world.standIn.behaviour = {};
  await openAndSave(PICKLE_BRANCH);
  expect((await segmentTexts())[1]).toContain('Mile 404.3–504.3Complete');
});

test('a segment is not complete without its opened shelter', async () => {
  let isFirst = true;
  world.standIn.behaviour.fault = () => (isFirst && !(isFirst = false) ? 'serverError' : undefined);
  await open(MOUNTAINEER);
  await world.quiet();
  expect((await segmentTexts())[0]).toContain(
    `Partial · northbound${AHEAD} of ${AHEAD + 1} places`,
  );
});

test('a run cut short by quitting is partial at the next launch, and resumes with signal', async () => {
  world.standIn.behaviour.fault = after(3, 'hang');
  await open(MOUNTAINEER);
  await see(`Saving next 100 mi northbound… 2 of ${AHEAD} places`);
  await world.standIn.stop();
  await restart();
  await world.quiet();
  expect((await segmentTexts())[0]).toContain(`Partial · northbound3 of ${AHEAD + 1} places`);

  world.standIn.behaviour = {};
  await world.standIn.resume();
  await restart();
  await goToTab('Saved');
  await see('Complete · northbound');
});

test('looking ahead shows the hole in between, and then fills it', async () => {
  const lostMountain = site('Lost Mountain Shelter');
  world.standIn.behaviour.fault = after(4, 'quota');
  await openAndSave(MOUNTAINEER, /^Partly saved/);
  await open(lostMountain);
  await world.quiet();
  expect(await segmentTexts()).toEqual([
    expect.stringMatching(
      /Mile 487.0–587.0Nothing saved · northboundNo forecast for its \d+ places/,
    ),
    expect.stringContaining('Mile 404.3–487.0Partial · northbound4 of'),
  ]);

  world.standIn.behaviour = {};
  await openAndSave(lostMountain);
  const wanted = PLACES.filter(({ mile }) => mile >= 404.3 && mile <= 587).map(({ id }) => id);
  expect(world.device.forecastIds().sort()).toEqual(wanted.sort());
  expect(await segmentTexts()).toEqual([
    expect.stringContaining('Mile 487.0–587.0Complete'),
    expect.stringContaining('Mile 404.3–487.0Complete'),
  ]);
});

test('an open fills the 25 nearest holes of other segments, and none older than 7 days', async () => {
  const dennytown = site('Dennytown Road Group Campsite');
  world.standIn.behaviour.fault = 'quota';
  for (const shelter of [MOUNTAINEER, dennytown, site('Liberty Springs Campsite')]) {
    await open(shelter);
    await world.quiet();
  }
  world.standIn.behaviour = {};
  const own = PLACES.filter(({ mile }) => mile >= 698.8 && mile <= 798.8).length;
  await openAndSave(PICKLE_BRANCH);
  expect(world.device.forecastIds()).toHaveLength(own + 25);
  expect(world.device.forecastIds()).toEqual(
    expect.arrayContaining([MOUNTAINEER.id, dennytown.id]),
  );

  jest.setSystemTime(Date.now() + 8 * DAY);
  await restart();
  await openAndSave(PICKLE_BRANCH);
  expect(world.device.forecastIds()).toHaveLength(own + 25);
});

test('two quick opens are both saved, whichever is answered first', async () => {
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(1);
  world.standIn.behaviour = {};
  await open(SAUNDERS);
  await see(/^Saved next/);
  provider.answerAll();
  await world.quiet();
  expect(await segmentTexts()).toEqual([
    expect.stringContaining('Mile 480.5–580.5Complete'),
    expect.stringContaining('Mile 404.3–480.5Complete'),
  ]);
});

test('deleting an old segment does not drop a new open that awaits its reply', async () => {
  await openAndSave(MOUNTAINEER);
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(SAUNDERS);
  await requestsReach(AHEAD + 2);
  await goToTab('Saved');
  await press('Delete segment Mile 404.3–504.3');
  world.standIn.behaviour = {};
  provider.answerAll();
  await world.quiet();
  expect(await segmentTexts()).toEqual([expect.stringContaining('Mile 480.5–580.5Complete')]);
});

test('the latest stretch stands alone, and the counts agree with Settings', async () => {
  await openAndSave(SITES[0]);
  for (const [days, mile] of [
    [5, 58],
    [6, 136],
  ]) {
    await world.skip(days * DAY);
    await openAndSave(SITES.find(shelter => shelter.mile >= mile));
  }
  const texts = await segmentTexts();
  expect(texts).toEqual([
    expect.stringMatching(
      /Mile 13\d\.\d–23\d\.\dComplete · northbound\d+ places, saved just now(?!.*Stale)/,
    ),
    expect.stringMatching(/Mile 0\.2–13\d\.\dComplete.+Stale/),
  ]);
  const [latest, older] = texts.map(text => Number(/(\d+) places/.exec(text)[1]));
  await goToTab('Settings');
  expect(screen.getByText(`${latest + older} forecasts on this phone.`)).toBeOnTheScreen();
  await world.skip(16 * DAY);
  expect(screen.getByText('0 forecasts on this phone.')).toBeOnTheScreen();
});

test('two deleted segments are both brought back', async () => {
  await openAndSave(MOUNTAINEER);
  await world.skip(HOUR);
  await openAndSave(PICKLE_BRANCH);
  const before = await segmentTexts();
  await press('Delete segment Mile 698.8–798.8');
  await press('Delete segment Mile 404.3–504.3');
  expect(await segmentTexts()).toEqual([]);
  await press('Undo');
  await restart();
  expect(await segmentTexts()).toEqual(before);
});

test('a segment row gives the age of its oldest forecast, in amber after a day, and Stale after three', async () => {
  await openAndSave(MOUNTAINEER);
  await world.skip(2 * HOUR);
  await openAndSave(SAUNDERS);
  expect((await segmentTexts())[0]).toContain('saved 2 h ago');
  await world.skip(23 * HOUR);
  expect(screen.getAllByText(/saved 25 h ago$/)[0]).toHaveStyle({ color: dayPalette.warning });
  await world.skip(48 * HOUR);
  expect(screen.getAllByText(/Stale$/)[0]).toHaveStyle({ color: dayPalette.error });
});

test('deleting a segment stops its run and keeps its forecasts', async () => {
  const provider = holdRequests({ except: 3 });
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(7);
  await goToTab('Saved');
  await press('Delete segment Mile 404.3–504.3');
  provider.answerAll();
  await world.live(5000);
  expect(world.standIn.requests).toHaveLength(7);
  expect(world.device.forecastIds()).toHaveLength(7);
  await restart();
  expect(await segmentTexts()).toEqual([]);
});

test('a late reply does not bring a deleted segment back', async () => {
  await openAndSave(MOUNTAINEER);
  await world.skip(HOUR);
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await press('Save shelter');
  await requestsReach(AHEAD + 2);
  await goToTab('Saved');
  await press('Delete segment Mile 404.3–504.3');
  world.standIn.behaviour = {};
  const stored = () => world.device.disk.get(`sample:forecast:${MOUNTAINEER.id}`);
  const before = stored();
  provider.answerAll();
  await world.until(() => expect(stored()).not.toBe(before));
  await world.pass(100);
  expect(await segmentTexts()).toEqual([]);
});

test('Clear asks once, stops all requests, and keeps stars, notes and settings', async () => {
  await openAndSave(PICKLE_BRANCH);
  await press('Save shelter');
  await writeNote(PICKLE_BRANCH, 'Resupply');
  const provider = holdRequests({ except: 2 });
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await world.until(() => expect(provider.held).toHaveLength(4));
  const asked = world.standIn.requests.length;

  await setSetting('°C');
  await press('Clear offline data');
  await press('Cancel');
  expect(world.device.forecastIds()).not.toEqual([]);
  await press('Clear offline data');
  await press('Clear');
  provider.answerAll();
  await see('0 forecasts on this phone.');
  await queueIsQuiet();

  await restart();
  expect(world.standIn.requests).toHaveLength(asked);
  expect(world.device.forecastIds()).toEqual([]);
  expect(await segmentTexts()).toEqual([]);
  expect(screen.getByText('Resupply')).toBeOnTheScreen();
  await goToTab('Settings');
  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
});

test('a Clear that the disk refuses says so', async () => {
  await openAndSave(MOUNTAINEER);
  world.device.beforeWrite = key => Array.isArray(key) && diskFailure();
  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  await see("Couldn't clear offline data. Try again.");
  expect(screen.getByText(`${AHEAD + 1} forecasts on this phone.`)).toBeOnTheScreen();
});

test('a forecast still being written does not outlive a Clear', async () => {
  let finishWrite;
  world.device.beforeWrite = key =>
    key.includes(MOUNTAINEER.id) && new Promise(done => (finishWrite = done));
  await open(MOUNTAINEER);
  await world.until(() => expect(finishWrite).toBeDefined());
  await goToTab('Settings');
  await press('Clear offline data');
  await press('Clear');
  finishWrite();
  await world.pass(100);
  expect(world.device.forecastIds()).toEqual([]);
  expect(await segmentTexts()).toEqual([]);
});

test("deleting the top row takes its miles out of its neighbours' too, and Undo puts them back", async () => {
  const first = SITES.indexOf(MOUNTAINEER);
  const five = SITES.slice(first, first + 5);
  for (const shelter of five) await openAndSave(shelter);
  const before = await segmentTexts();
  await press(`Delete segment Mile ${five[4].mile}–${five[4].mile + 100}`);
  await see(/^Deleted Mile/);
  const ends = (await segmentTexts()).map(text => Number(/–([\d.]+)/.exec(text)[1]));
  expect(Math.max(...ends)).toBe(five[4].mile);
  await press('Undo');
  expect(await segmentTexts()).toEqual(before);
});

test('deleting the top row leaves the row below it whole', async () => {
  await openAndSave(SITES[0]);
  for (const next of SITES.slice(1, 5)) await openAndSave(next);
  const [, below] = await segmentTexts();
  await fireEvent.press(screen.getAllByRole('button', { name: /^Delete segment/ })[0]);
  expect(await segmentTexts()).toEqual([below]);
  await restart();
  expect(await segmentTexts()).toEqual([below]);
});

test('a row deleted offline stays gone, though one of its shelters was looked at', async () => {
  await openAndSave(MOUNTAINEER);
  await world.standIn.stop();
  await open(site('Moreland Gap Shelter'));
  await see('Offline');
  await goToTab('Saved');
  await press(/^Delete segment/);
  await world.standIn.resume();
  await world.live(20_000);
  expect(await segmentTexts()).toEqual([]);
});

test("Clear says that a plan's miles are saved again", async () => {
  await openAndSave(MOUNTAINEER);
  await press("I'm here");
  await goToTab('Settings');
  await press('Clear offline data');
  expect(screen.getByText(/With signal, your plan's next 100 miles are saved again/)).toBeTruthy();
});

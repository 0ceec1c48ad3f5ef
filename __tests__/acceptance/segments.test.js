import { screen } from '@testing-library/react-native';
import { SHELTERS } from '../../src/store/trail/places';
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
import { after, holdRequests, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { HOUR } from '../support/world';

const queueIsQuiet = async () => {
  await world.standIn.stop();
  await world.pass(20_000);
};

beforeEach(() => launch());

test('the range includes another site at the opened mile', async () => {
  const [first, twin] = SHELTERS.filter(({ mile }) => mile === 1520.5);
  await openAndSave(twin);
  expect(requestedNames().slice(0, 2)).toEqual([twin.name, first.name]);
});

test('southbound reaches back 100 miles, nearest first, and says so', async () => {
  await setSetting('Southbound');
  await openAndSave(SAUNDERS, /^Saved next 100 mi southbound/);
  const behind = SHELTERS.filter(({ mile }) => mile >= 380.5 && mile <= 480.5).reverse();
  expect(requestedNames()).toEqual(behind.map(({ name }) => name));
  expect((await segmentTexts())[0]).toContain('Mile 380.5–480.5Complete · southbound');
});

test('the range is clipped at the end of the trail', async () => {
  await setSetting('Southbound');
  await openAndSave(SHELTERS[2], 'Saved next 8 mi southbound · 2/2');
  expect((await segmentTexts())[0]).toContain('Mile 0.0–7.8');
});

test('the last site makes no segment and says that none lie further', async () => {
  await openAndSave(SHELTERS.at(-1), 'No sites lie further northbound.');
  expect(await segmentTexts()).toEqual([]);
});

test('a segment fails when the provider refuses every site, and the next open resumes it', async () => {
  world.standIn.behaviour.fault = after(1, 'serverError');
  await openAndSave(MOUNTAINEER, "Couldn't save next 100 mi northbound · 0/9");
  expect((await segmentTexts())[0]).toContain('Failed · northbound0 of 9 shelters');

  world.standIn.behaviour = {};
  await openAndSave(SHELTERS.at(-1), /^No sites/);
  await goToTab('Saved');
  await see('Complete · northbound');
});

test('a run cut short by quitting is partial at the next launch', async () => {
  world.standIn.behaviour.fault = after(3, 'hang');
  await open(MOUNTAINEER);
  await see('Saving next 100 mi northbound… 2/9');
  await restart();
  expect((await segmentTexts())[0]).toContain('Partial · northbound2 of 9 shelters');
});

test('a replaced segment is still finished, and loses no forecast', async () => {
  world.standIn.behaviour.fault = after(2, 'quota');
  await openAndSave(MOUNTAINEER, /^Partly saved/);
  world.standIn.behaviour = {};
  await openAndSave(SAUNDERS);
  const wanted = SHELTERS.filter(({ mile }) => mile >= 404.3 && mile <= 580.5).map(({ id }) => id);
  await world.until(() => expect(world.device.forecastIds().sort()).toEqual(wanted.sort()));
  expect(await segmentTexts()).toEqual([expect.stringContaining('Mile 480.5–580.5')]);
});

test('of two quick opens, the later one keeps its segment whichever is answered first', async () => {
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await launch({ apiKey: 'made-up' });
  await open(MOUNTAINEER);
  await requestsReach(1);
  world.standIn.behaviour = {};
  await openAndSave(SAUNDERS);
  provider.answerAll();
  const between = SHELTERS[SHELTERS.indexOf(SAUNDERS) - 1];
  await world.until(() => expect(world.device.forecastIds()).toContain(between.id));
  expect(await segmentTexts()).toEqual([expect.stringContaining('Mile 480.5–580.5')]);
});

test('a segment row gives the age of its oldest forecast, and marks it when stale', async () => {
  await openAndSave(MOUNTAINEER);
  await world.pass(2 * HOUR);
  await openAndSave(SAUNDERS);
  expect((await segmentTexts())[0]).toContain('saved 2 h ago');
  await world.pass(23 * HOUR);
  expect((await segmentTexts())[0]).toContain('saved 25 h ago · Stale');
});

test('deleting a segment stops its run and keeps its forecasts', async () => {
  const provider = holdRequests({ except: 3 });
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await requestsReach(4);
  await goToTab('Saved');
  await press('Delete segment Mile 404.3–504.3');
  provider.answerAll();
  await world.until(() => expect(world.device.forecastIds()).toHaveLength(4));
  await queueIsQuiet();
  expect(world.store.getState().session.offline).toBe(false);
  await restart();
  expect(await segmentTexts()).toEqual([]);
});

test('a late reply does not bring a deleted segment back', async () => {
  await openAndSave(MOUNTAINEER);
  await world.pass(HOUR);
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(MOUNTAINEER);
  await press('Save shelter');
  await requestsReach(11);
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
  await world.until(() => expect(provider.held).toHaveLength(1));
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
  expect(screen.getByText('10 forecasts on this phone.')).toBeOnTheScreen();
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

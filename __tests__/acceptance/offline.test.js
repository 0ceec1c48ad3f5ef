import { fireEvent, screen } from '@testing-library/react-native';
import {
  goToTab,
  labelsOf,
  launch,
  open,
  openAndSave,
  press,
  requestsReach,
  restart,
  rows,
  see,
  segmentTexts,
  world,
} from '../support/app';
import { diskFailure } from '../support/device';
import { holdRequests, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { DAY, HOUR } from '../support/world';

const TOAST = "Couldn't update forecast";
const NO_FORECAST = 'No saved forecast for this shelter. Open it once with signal.';

beforeEach(() => launch());

test('a stored forecast shows at once, and a timeout brings the toast but no banner', async () => {
  await openAndSave(MOUNTAINEER);
  world.standIn.behaviour.fault = 'hang';
  await open(SAUNDERS);
  expect(screen.getAllByTestId('day-row').length).toBeGreaterThan(0);

  await world.pass(15_000);
  await see(TOAST);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('the banner stays until a request is answered, and the toast is not repeated under it', async () => {
  await world.standIn.stop();
  await open(MOUNTAINEER);
  await see(TOAST);

  await open(SAUNDERS);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await see(NO_FORECAST);
  expect(screen.queryByText(TOAST)).toBeNull();

  await world.standIn.resume();
  await press('Try again');
  await see(/^Saved next/);
  expect(screen.queryByText('Offline')).toBeNull();
});

test("a failure is not announced over another shelter's forecast", async () => {
  const provider = holdRequests();
  world.standIn.behaviour.fault = provider.fault;
  await open(PICKLE_BRANCH);
  await requestsReach(1);
  await open(MOUNTAINEER);
  world.standIn.behaviour = {};
  provider.answerAll('loginPage');
  await see(/^Saved next/);
  expect(screen.queryByText(TOAST)).toBeNull();
});

test.each(['drop', 'loginPage', 'hang'])(
  'an open that ends in %s changes no segment',
  async fault => {
    await openAndSave(MOUNTAINEER);
    const before = await segmentTexts();
    world.standIn.behaviour.fault = fault;
    await open(SAUNDERS);
    await requestsReach(11);
    if (fault === 'hang') await world.pass(15_000);
    await see(TOAST);
    expect(await segmentTexts()).toEqual(before);
  },
);

test.each(['serverError', 'quota', 'loginPage'])(
  'with nothing stored, %s says that there is no forecast',
  async fault => {
    world.standIn.behaviour.fault = fault;
    await open(MOUNTAINEER);
    await see(NO_FORECAST);
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
  },
);

test('six days later, with no signal, the last day still has its hours', async () => {
  await openAndSave(MOUNTAINEER);
  await world.standIn.stop();
  jest.setSystemTime(Date.now() + 6 * DAY);
  await restart();
  await open(SAUNDERS);
  await see('Stale · Updated 6 d ago');
  const days = rows('day-row');
  expect(days).toHaveLength(9);
  await fireEvent.press(days[8]);
  expect(rows('hour-row')).toHaveLength(24);
  expect(screen.getByText('Stale · Updated 6 d ago')).toBeOnTheScreen();
});

test('a failed write fails that site and keeps its earlier forecast', async () => {
  await openAndSave(MOUNTAINEER);
  await world.pass(4 * HOUR);
  world.device.beforeWrite = key => key.endsWith(SAUNDERS.id) && diskFailure();
  await openAndSave(MOUNTAINEER, 'Partly saved next 100 mi northbound · 8/9');
  await open(SAUNDERS);
  await see(TOAST);
  expect(screen.getByText('Updated 4 h ago')).toBeOnTheScreen();
});

test.each([
  ['corrupt', key => world.device.disk.set(key, '{"version":1,"days":[')],
  ['unreadable', key => (world.device.beforeRead = read => read === key && diskFailure())],
])('one %s forecast costs only itself', async (_, damage) => {
  await openAndSave(MOUNTAINEER);
  damage(`sample:forecast:${SAUNDERS.id}`);
  await restart();
  expect((await segmentTexts())[0]).toContain('Partial · northbound8 of 9 shelters');
  await goToTab('Settings');
  expect(screen.getByText('9 forecasts on this phone.')).toBeOnTheScreen();
});

test('over the cap, the oldest forecasts go first and starred ones last', async () => {
  await launch({ cacheCap: 12 });
  await openAndSave(MOUNTAINEER);
  await press('Save shelter');
  await world.pass(HOUR);
  await openAndSave(PICKLE_BRANCH, /next 100 mi northbound ·/);

  expect(world.device.forecastIds()).toHaveLength(12);
  expect(world.device.forecastIds()).toContain(MOUNTAINEER.id);
  expect(world.device.forecastIds()).not.toContain(SAUNDERS.id);
  expect((await segmentTexts())[0]).toContain('Partial · northbound0 of 9 shelters');
  expect(labelsOf('shelter-row')[0]).toContain('today');
});

test('weather from a test server is labelled, and stored apart from real forecasts', async () => {
  await openAndSave(MOUNTAINEER);
  expect(screen.getByText('Sample weather, not a forecast')).toBeOnTheScreen();
  expect([...world.device.disk.keys()].filter(key => !key.startsWith('sample:'))).toEqual([]);
});

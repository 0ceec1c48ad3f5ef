import { fireEvent, screen } from '@testing-library/react-native';
import {
  announcements,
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
  statusText,
  world,
} from '../support/app';
import { diskFailure } from '../support/device';
import { AHEAD, holdRequests, MOUNTAINEER, PICKLE_BRANCH, SAUNDERS } from '../support/sites';
import { DAY, HOUR } from '../support/world';

const TOAST = "Couldn't update forecast";
const NO_FORECAST = 'No saved forecast for this shelter. Open it once with signal.';

beforeEach(() => launch());

test("a stored forecast shows at once, and an Update's timeout brings the toast but no banner", async () => {
  await openAndSave(MOUNTAINEER);
  world.standIn.behaviour.fault = 'hang';
  await world.skip(HOUR);
  await open(SAUNDERS);
  expect(screen.getAllByTestId('day-row').length).toBeGreaterThan(0);

  await press('Update');
  await world.pass(15_000);
  await see(TOAST);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('the banner stays until a request is answered, and the toast is not repeated under it', async () => {
  await world.standIn.stop();
  await open(MOUNTAINEER);
  await see(TOAST);
  expect(announcements()).toEqual(expect.arrayContaining([TOAST, 'Offline', NO_FORECAST]));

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
    const before = world.device.disk.get('sample:segments');
    world.standIn.behaviour.fault = fault;
    await open(SAUNDERS);
    await world.until(() => expect(world.standIn.requests.length).toBeGreaterThan(AHEAD + 1));
    await world.endure(fault === 'hang' ? 31_000 : 0);
    await see('Offline');
    expect(await segmentTexts()).toEqual([expect.stringContaining('Mile 404.3–504.3')]);
    expect(world.device.disk.get('sample:segments')).toBe(before);
  },
);

test.each([
  ['serverError', 'Visual Crossing answered with an error.'],
  ['quota', 'Visual Crossing has reached its request limit. Try again later.'],
  ['loginPage', NO_FORECAST],
])('with nothing stored, %s names its cause', async (fault, cause) => {
  world.standIn.behaviour.fault = fault;
  await open(MOUNTAINEER);
  await see(cause);
  expect(screen.getByText(TOAST)).toBeOnTheScreen();
});

test('a clock 20 days out is named, with both dates, and stops the downloads', async () => {
  world.clockError = 20 * DAY;
  await world.pass(0);
  jest.setSystemTime(Date.now() + 20 * DAY);
  await open(MOUNTAINEER);
  await see(
    "The forecast starts on May 10, 2027, but this phone says it is May 30, 2027. Check the phone's clock.",
  );
  await world.quiet();
  expect(world.device.forecastIds()).toEqual([]);
  expect(world.standIn.requests.length).toBeLessThan(AHEAD);
});

test('with a full disk the forecast is shown, marked as not saved', async () => {
  world.device.beforeWrite = diskFailure;
  await openAndSave(MOUNTAINEER, 'Nothing saved for the next 100 mi northbound');
  expect(rows('day-row')).toHaveLength(15);
  expect(statusText()).toMatch(/Not saved.+It may be full/);
});

test('a toast stays on the screen that raised it', async () => {
  world.standIn.behaviour.fault = 'serverError';
  await open(MOUNTAINEER);
  await see(TOAST);
  await goToTab('Settings');
  expect(screen.queryByText(TOAST, { includeHiddenElements: true })).toBeNull();
});

test('a forecast stored by a newer version is not written over', async () => {
  const key = `sample:forecast:${MOUNTAINEER.id}`;
  world.device.disk.set(key, '{"version":99}');
  await restart();
  await openAndSave(MOUNTAINEER, 'Not saved');
  expect(world.device.disk.get(key)).toBe('{"version":99}');
});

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
  await world.skip(4 * HOUR);
  world.device.beforeWrite = key => key.endsWith(SAUNDERS.id) && diskFailure();
  await openAndSave(
    MOUNTAINEER,
    new RegExp(`^Updated ${AHEAD - 1} of ${AHEAD} places; the rest are 4 h old`),
  );
  await world.standIn.stop();
  await restart();
  await open(SAUNDERS);
  await see('Offline');
  expect(screen.getByText('Updated 4 h ago')).toBeOnTheScreen();
});

test.each([
  ['corrupt', key => world.device.disk.set(key, '{"version":1,"days":[')],
  ['unreadable', key => (world.device.beforeRead = read => read === key && diskFailure())],
])('one %s forecast costs only itself', async (_, damage) => {
  await openAndSave(MOUNTAINEER);
  await world.standIn.stop();
  damage(`sample:forecast:${SAUNDERS.id}`);
  await restart();
  await world.quiet();
  expect((await segmentTexts())[0]).toContain(
    `Partial · northbound${AHEAD} of ${AHEAD + 1} places`,
  );
  await goToTab('Settings');
  expect(screen.getByText(`${AHEAD} forecasts on this phone.`)).toBeOnTheScreen();
});

test('over the cap, the oldest forecasts go first and starred ones last', async () => {
  await launch({ cacheCap: 12 });
  await openAndSave(MOUNTAINEER);
  await press('Save shelter');
  await world.skip(HOUR);
  await open(PICKLE_BRANCH);
  await world.quiet();

  expect(world.device.forecastIds()).toHaveLength(12);
  expect(world.device.forecastIds()).toContain(MOUNTAINEER.id);
  expect(world.device.forecastIds()).not.toContain(SAUNDERS.id);
  expect((await segmentTexts())[1]).toContain(`Partial · northbound1 of ${AHEAD + 1} places`);
  expect(labelsOf('shelter-row')[0]).toContain('today');
});

test('weather from a test server is labelled, and stored apart from real forecasts', async () => {
  await openAndSave(MOUNTAINEER);
  expect(screen.getByText('Sample weather, not a forecast')).toBeOnTheScreen();
  expect([...world.device.disk.keys()].filter(key => !key.startsWith('sample:'))).toEqual([]);
});

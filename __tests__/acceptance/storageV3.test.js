import stored from '../fixtures/storage-v3.json';
import { goToTab, labelsOf, launch, rows, see, segmentTexts, world } from '../support/app';
import { at, dayText, planLine, stops } from '../support/plan';

// Later releases must pass this with the fixture unchanged. Its weather is the stand-in's.
test('storage written by version 0.3.0 opens whole', async () => {
  Object.entries(stored).forEach(entry => world.device.disk.set(...entry));
  jest.setSystemTime(at(7));
  // With no address given, the app reads its real storage. The fake phone reaches no real service.
  await launch({ forecastUrl: undefined });
  await see('Offline');
  expect(rows('toast')).toEqual([]);

  expect(planLine()).toMatch(/^From Carl A. Newhall Lean-to to Abol Bridge12 mi a day northbound/);
  // Tuesday was to begin at 6:30, and Wednesday to be a zero.
  expect(stops().slice(1, 3)).toEqual([
    'Cooper Brook Falls Lean-to, 8.1 mi, 11:15 AM',
    'Cooper Brook Falls Lean-to, Zero',
  ]);
  expect(dayText(1)).toMatch(
    /−4°.+Thunderstorms 1–5 PMSnow 3 cm.+East Branch Pleasant River may be high/,
  );
  expect(labelsOf('alert-row')).toEqual([expect.stringContaining('Wind Advisory until Tue 2 AM')]);

  expect(await segmentTexts()).toEqual([
    expect.stringContaining('Mile 2119.3–2197.9Complete · northbound15 places'),
  ]);
  expect(labelsOf('shelter-row')).toEqual([expect.stringContaining('Resupply 🥾')]);
  await goToTab('Settings');
  await see('15 forecasts on this phone.');
});

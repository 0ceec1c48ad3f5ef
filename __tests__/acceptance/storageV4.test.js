import stored from '../fixtures/storage-v4.json';
import { labelsOf, launch, rows, see, segmentTexts, world } from '../support/app';
import { at, pillsOn, planLine, stops } from '../support/plan';

// Later releases must pass this with the fixture unchanged. Its weather is the stand-in's.
test('storage written by version 0.4.0 opens whole', async () => {
  Object.entries(stored).forEach(entry => world.device.disk.set(...entry));
  jest.setSystemTime(at(12.5));
  // With no address given, the app reads its real storage. The fake phone reaches no real service.
  await launch({ forecastUrl: undefined });
  await see('Offline');
  expect(rows('toast')).toEqual([]);

  // "I'm here" was said at noon. Tuesday was to begin at 6:30, and Wednesday to be a zero.
  expect(planLine()).toMatch(/^From Logan Brook Lean-to to Abol Bridge/);
  expect(stops().slice(0, 3)).toEqual([
    'East Branch (Pleasant River), 3.6 mi, 2:06 PM',
    'Cooper Brook Falls, 8.1 mi, 11:15 AM',
    'Cooper Brook Falls, Zero',
  ]);
  expect([1, 2, 3].map(pillsOn)).toEqual([
    ['East Branch Pleasant River may be high', 'Advisory'],
    ['Thunder 1–5 PM'],
    ['Heat, feels 101°'],
  ]);
  expect((await segmentTexts())[0]).toContain('Mile 2126.5–2197.9Complete · northbound');
  expect(labelsOf('shelter-row')).toEqual([expect.stringContaining('Resupply 🥾')]);
});

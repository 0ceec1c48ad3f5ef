import stored from '../fixtures/storage-v5.json';
import { labelsOf, launch, rows, see, segmentTexts, world } from '../support/app';
import { at, pillsOn, planLine, stops } from '../support/plan';

// Later releases must pass this with the fixture unchanged. Its weather is the stand-in's.
test('storage written by version 0.5.0 opens whole', async () => {
  Object.entries(stored).forEach(entry => world.device.disk.set(...entry));
  jest.setSystemTime(at(12.4));
  await launch({ forecastUrl: undefined });
  await see('Offline');
  expect(rows('toast')).toEqual([]);

  // "I'm here" was said at noon. Tuesday's stop was chosen, and Wednesday is a zero.
  expect(planLine()).toMatch(/^From Logan Brook Lean-to/);
  expect(stops().slice(0, 3)).toEqual([
    'East Branch (Pleasant River), 3.6 mi, 2:06 PM',
    'Antlers, 16.1 mi, 4:57 PM',
    'Antlers, Zero',
  ]);
  expect([0, 1, 2].map(pillsOn)).toEqual([
    ['6 in of recent snow', 'Advisory'],
    ['6 in of recent snow', 'East Branch Pleasant River may be high'],
    ['Thunder 1–5 PM'],
  ]);
  expect((await segmentTexts())[0]).toContain('Mile 2126.5–2197.9Complete · northbound');
  expect(labelsOf('shelter-row')).toEqual([expect.stringContaining('Resupply 🥾')]);
});

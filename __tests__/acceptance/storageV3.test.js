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
    'Cooper Brook Falls, 8.1 mi, 11:15 AM',
    'Cooper Brook Falls, Zero',
  ]);
  expect(dayText(1)).toMatch(
    /−4°.+3 cm.+Thunder 1–5 PM in campSnow in campEast Branch Pleasant River may be high/s,
  );
  expect(labelsOf('alert-row')).toEqual([expect.stringContaining('Wind Advisory until Tue 2 AM')]);

  expect(await segmentTexts()).toEqual([
    expect.stringContaining('Mile 2119.3–2197.9Complete · northbound15 places'),
  ]);
  expect(labelsOf('shelter-row')).toEqual([expect.stringContaining('Resupply 🥾')]);
  await goToTab('Settings');
  await see('15 forecasts on this phone.');
});

test('a plan that 0.3.0 stored in mid-walk keeps its spot, speed, zeros and times', async () => {
  // From Fontana at 6 AM, with a zero on Wednesday; the speed was changed at 1 PM.
  const data = {
    start: {
      mile: 172.9,
      setAt: at(13),
      toldAt: at(6),
      leaveOn: '2027-05-10',
      aim: { date: '2027-05-10', fromMile: 166.1, share: 1 },
    },
    finish: null,
    pace: 15,
    mph: 1.5,
    leavingHour: 8,
    choices: { '2027-05-10': { leaveAt: at(13) }, '2027-05-12': { isZero: true } },
  };
  world.device.disk.set('sample:plan', JSON.stringify({ version: 2, data }));
  jest.setSystemTime(at(14));
  await launch();
  expect(planLine()).toMatch(/^From mile 172.9/);
  // The stops that it assumed are worked out anew.
  expect(stops()[0]).toBe('Mollies Ridge, 5.1 mi, 5:29 PM');
  expect(stops()[2]).toMatch(/, Zero$/);
});

import { fireEvent } from '@testing-library/react-native';
import {
  detailDay,
  labelsOf,
  launch,
  openAndSave,
  rows,
  setSetting,
  textOf,
  world,
} from '../support/app';
import { at, begin, dayText, everywhere, fromNoaa, openDay, withNoaa } from '../support/plan';
import { MOUNTAINEER } from '../support/sites';
import { RAIN, weather } from '../support/weather';

/** One for each entry from `first`, which is for the hour before it. */
const thunderFrom = (first, percents) =>
  percents.map((percent, hour) => [
    first + hour,
    first + hour + 1,
    { thunderstorm_probability: percent },
  ]);

async function saveAt6(source) {
  jest.setSystemTime(at(6));
  await launch(withNoaa());
  await setSetting(source);
  await openAndSave(MOUNTAINEER);
}

describe("NOAA's thunder", () => {
  test('is named from 6 up to 35 hours after the request, and from 15 later', async () => {
    fromNoaa(
      ...thunderFrom(13, [5, 6, 11, 5]),
      ...thunderFrom(40, [6, 6, 14]),
      ...thunderFrom(62, [14, 15]),
    );
    await saveAt6('NOAA');
    expect([0, 1, 2].map(day => /Thunderstorms ([^A-Z]+.M)/.exec(detailDay(day))?.[1])).toEqual([
      '1–3 PM',
      '3–5 PM',
      '2–3 PM',
    ]);
  });

  test.each([
    // 1 − 0.92 × 0.90 × 0.89 × 0.89 × 0.91 × 0.93 is 0.445, and the ends are left out.
    ['hourly', 12, [6, 8, 10, 11, 11, 9, 7, 6, 6], 'about 40%'],
    ['six-hourly', 48 + 13, [46, 46, 46, 29, 29, 29], 'about 50%'],
  ])("gives a ridge its spell's chance, from %s figures", async (_, first, percents, words) => {
    everywhere();
    fromNoaa(...thunderFrom(first, percents));
    await begin(first < 24 ? 'Liberty Springs' : 'Fontana Dam Shelter', {
      miles: 15,
      build: withNoaa(),
    });
    await openDay(Math.floor(first / 24));
    expect(textOf(rows('ridge-advice')[0])).toContain(words);
  });

  test('past its reach is not forecast, on Detail and on Ahead', async () => {
    fromNoaa([190, 240, { thunderstorm_probability: null }]);
    await saveAt6('NOAA');
    expect(detailDay(6)).not.toContain('not forecast');
    expect(detailDay(8)).toContain('Thunder not forecast this far ahead');
    await begin('Fontana Dam Shelter', { miles: 8, build: withNoaa() });
    expect(dayText(5)).not.toMatch(/Less certain|not forecast/);
    for (const day of [8, 9]) {
      expect(dayText(day)).toContain('Less certain');
      expect(dayText(day)).toContain('Thunder not forecast');
    }
  });
});

describe("Visual Crossing's stamps", () => {
  function stamping(...entries) {
    world.standIn.behaviour.edit = reply => {
      weather()(reply);
      entries.forEach(([day, hour, fields]) => Object.assign(reply.days[day].hours[hour], fields));
    };
    return saveAt6('Visual Crossing');
  }

  test('are the end of the hour in which it falls, and the instant of its gusts', async () => {
    await stamping([1, 15, { ...RAIN, windgust: 50 }], [2, 0, RAIN]);
    expect(detailDay(1)).toContain('Strong gusts 50 mph · 3–4 PM');
    expect(detailDay(1)).toContain('Rain 2–3 PM and 11 PM–midnight');
    expect(detailDay(2)).not.toContain('Rain');
  });

  test('give the hour under way its storm, though it began with an observation', async () => {
    await stamping(
      [0, 5, { source: 'obs' }],
      [0, 6, { source: 'obs', temp: 95 }],
      [0, 7, { ...RAIN, severerisk: 60 }],
    );
    expect(detailDay(0)).toContain('Thunderstorms 6–7 AM');
    expect(detailDay(0)).not.toContain('95°');
  });

  test('have thunder from a 15% chance for 36 hours, and from 30% later', async () => {
    const risky = { severerisk: 30, precipprob: 15 };
    await stamping([1, 18, risky], [1, 19, risky], [2, 15, { ...risky, precipprob: 30 }]);
    expect(detailDay(1)).toContain('Thunderstorms 5–6 PM');
    expect(detailDay(2)).toContain('Thunderstorms 2–3 PM');
  });

  test('with a late chance that stands alone, give it to all six hours', async () => {
    await stamping([9, 19, { precipprob: 60 }]);
    expect(detailDay(9)).toContain('Rain 1–7 PM');
  });

  test('with amounts in two hours running, are not spread', async () => {
    const downpour = { ...RAIN, precip: 0.6 };
    await stamping([4, 16, downpour], [4, 17, downpour]);
    expect(detailDay(4)).toContain('Heavy rain 1.2 in · 3–5 PM');
  });
});

// 88 °F at 75% has a dew point of 79.1 °F.
test.each([
  [
    'Visual Crossing',
    () =>
      everywhere(
        [1, 13, 16, { temp: 88, dew: 79.1 }],
        [2, 13, 16, { temp: 92 }],
        [3, 13, 16, { temp: 88 }],
      ),
  ],
  [
    'NOAA',
    () =>
      fromNoaa(
        [37, 40, { temperature_2m: 88, relative_humidity_2m: 75 }],
        [61, 64, { temperature_2m: 92, relative_humidity_2m: 20 }],
        [85, 88, { temperature_2m: 88, relative_humidity_2m: 20 }],
      ),
  ],
])('humid heat from %s is a hazard, by the higher of its two figures', async (source, brew) => {
  brew();
  await saveAt6(source);
  expect(detailDay(1)).toContain('Heat, feels 103° · 1–4 PM');
  expect(detailDay(2)).toContain('Heat 92°');
  expect(detailDay(3)).not.toContain('Heat');
  await fireEvent.press(rows('day-row')[1]);
  expect(labelsOf('hour-row')[13]).toMatch(/88°.+Heat.+Feels 103°/);
});

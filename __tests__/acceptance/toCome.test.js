import { fireEvent, within } from '@testing-library/react-native';
import {
  detailDay,
  goToTab,
  labelsOf,
  launch,
  openAndSave,
  press,
  rowOf,
  rows,
  textsOf,
  world,
} from '../support/app';
import { at, everywhere, offlineAt, walkOn, withAlerts } from '../support/plan';
import { MOUNTAINEER } from '../support/sites';
import { RAIN, SNOW, THUNDER } from '../support/weather';

const ICE = {
  ...RAIN,
  conditions: 'Freezing Drizzle/Freezing Rain',
  preciptype: ['freezingrain'],
  temp: 30,
};

async function save(spells, { hour = 0, readAt = hour, build } = {}) {
  jest.setSystemTime(at(hour));
  await launch(build);
  everywhere(...spells);
  await openAndSave(MOUNTAINEER);
  if (readAt !== hour) await offlineAt(readAt);
}

async function listRow() {
  await goToTab('Find');
  return textsOf(rowOf(MOUNTAINEER));
}

test('at 3 PM, a storm that is under way has what is left of it', async () => {
  await save(
    [
      [0, 6, 12, { ...RAIN, precip: 0.3 }],
      [0, 12, 17, { ...RAIN, precip: 0.01 }],
    ],
    { readAt: 15 },
  );
  expect(detailDay(0)).toContain('Heavy rain 0.02 in to come · 3–5 PM');
  expect(await listRow()).toContain('|Heavy rain 0.02 in to come|');
});

test("two nights of snow are never merged, and each has its own night's chance", async () => {
  await save([
    [1, 20, 24, { ...SNOW, snow: 0.9 }],
    [2, 0, 2, { ...SNOW, snow: 0.4 }],
    [2, 23, 24, { ...SNOW, snow: 0.1, precipprob: 20 }],
    [3, 0, 2, { ...SNOW, snow: 0.55, precipprob: 95 }],
  ]);
  expect(detailDay(2)).toContain(
    'Snow 4.4 in overnight · 90% · Tue 8 PM–2 AMSnow 1.2 in overnight · 95% · 11 PM–2 AM',
  );
  expect(detailDay(2)).not.toContain('20%');
});

test('freezing rain has its amount, in Detail and in the week', async () => {
  await save([
    [1, 9, 10, { ...SNOW, snow: 0.2, precip: 0.02 }],
    [1, 10, 12, { ...ICE, precip: 0.3 }],
  ]);
  expect(detailDay(1)).toMatch(/Ice 0.6 in · 10 AM–12 PM.+0.2 in snow/);
  await press("I'm here");
  await world.quiet();
  expect(walkOn(1)).toMatch(/0.2 in snow\n0.6 in ice/);
});

test('rain that begins at 32° with a snowfall of 0 is no snow, and is not melted', async () => {
  await save([
    [1, 6, 8, { ...RAIN, temp: 32, precip: 0.1 }],
    [1, 8, 12, { ...RAIN, temp: 38, precip: 0.1 }],
  ]);
  expect(detailDay(1)).toMatch(/Cold rain 6 AM–12 PM.+0.6 in/);
  expect(detailDay(1)).not.toMatch(/snow|melted/i);
});

test('two showers far apart each have their hour', async () => {
  await save([
    [1, 1, 2, RAIN],
    [1, 21, 22, RAIN],
  ]);
  expect(detailDay(1)).toContain('Rain 1–2 AM and 9–10 PM');
});

test("an evening's save gives no high for the day", async () => {
  await save(
    [
      [0, 0, 19, { source: 'obs', temp: 62 }],
      [0, 19, 24, { temp: 57 }],
    ],
    { hour: 19.5 },
  );
  expect(labelsOf('day-row')[0]).toContain('evening 57°');
  expect(await listRow()).toContain('evening 57°');
});

describe('a list row', () => {
  test('at 8 PM has the rain that comes at midnight, and no sun', async () => {
    await save([[1, 0, 5, { ...RAIN, precipprob: 95 }]], { hour: 20 });
    expect(await listRow()).toContain('|Rain tonight · 95%|');
    const skies = within(rowOf(MOUNTAINEER)).getAllByTestId(/^sky-/, {
      includeHiddenElements: true,
    });
    expect(skies.map(({ props }) => props.testID)).toEqual(['sky-rain']);
  });

  test("has tonight's worst, even if the day has it too", async () => {
    await save(
      [
        [0, 13, 14, THUNDER],
        [0, 22, 23, { ...THUNDER, windgust: 50 }],
      ],
      { hour: 10 },
    );
    expect(await listRow()).toContain('|Thunderstorms|Thunderstorms tonight|');
  });

  const during = (from, to) => ({
    onset: new Date(at(from)).toISOString(),
    ends: new Date(at(to)).toISOString(),
  });
  const alert = (event, severity, times) => [
    MOUNTAINEER.name,
    { id: event, event, severity, ...times },
  ];

  test.each([
    [
      [
        alert('Freeze Warning', 'Moderate', during(5, 9)),
        alert('Flood Watch', 'Severe', during(54, 70)),
      ],
      '|Freeze Warning, and 1 more|',
    ],
    [
      [
        alert('Tornado Watch', 'Extreme', during(5, 12)),
        alert('Severe Thunderstorm Warning', 'Severe', during(5, 7)),
      ],
      '|Severe Thunderstorm Warning, and 1 more|',
    ],
    [[alert('Flood Watch', 'Severe', during(54, 70))], '|Flood Watch from Wed 6 AM|'],
  ])('has an alert that is in force, or says when it begins: %#', async (alerts, words) => {
    await save([], { hour: 6, build: withAlerts(...alerts) });
    expect(await listRow()).toContain(words);
  });

  test('and Hourly name a flood that may have ended, which marks no hour', async () => {
    const flood = {
      onset: new Date(at(5)).toISOString(),
      ends: null,
      expires: new Date(at(8)).toISOString(),
    };
    await save([], { hour: 6, build: withAlerts(alert('Flood Warning', 'Severe', flood)) });
    await fireEvent.press(rows('day-row')[0]);
    expect(textsOf(rows('hour-row')[7])).toContain('|Flood Warning');
    await press('Back');
    await fireEvent.press(rows('day-row')[8]);
    expect(labelsOf('hour-row').join()).not.toContain('Flood');
    await press('Back');
    await offlineAt(9);
    await fireEvent.press(rows('day-row')[1]);
    expect(labelsOf('hour-row').join()).not.toContain('Flood');
    expect(labelsOf('alert-row')).toEqual([expect.stringContaining('may have ended')]);
    expect(await listRow()).toContain('|Flood Warning may have ended|');
  });
});

import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { dayPalette } from '../../src/styles/palettes';
import {
  detailDay,
  goToTab,
  headline,
  labelsOf,
  launch,
  leaveAndReturn,
  open,
  openAndSave,
  press,
  requestedNames,
  rowOf,
  rows,
  see,
  setSetting,
  textOf,
  world,
} from '../support/app';
import { MOUNTAINEER, site } from '../support/sites';
import { RAIN, SNOW, THUNDER, weather } from '../support/weather';
import { DAY, HOUR } from '../support/world';

const HIDDEN = { includeHiddenElements: true };

async function saveWith(...spells) {
  world.standIn.behaviour.edit = weather(...spells);
  await openAndSave(MOUNTAINEER);
}

beforeEach(() => launch());

describe('a day', () => {
  test('has the low of the night that follows; the last, with no such night, says so', async () => {
    await saveWith(
      [1, 4, 5, { temp: 35 }],
      [2, 6, 7, { temp: 14 }],
      [2, 10, 11, { temp: 12 }],
      [14, 3, 4, { temp: 41 }],
    );
    expect(labelsOf('day-row')[0]).toContain("night's low 35°");
    expect(detailDay(1)).toContain('night 14°');
    expect(labelsOf('day-row')[14]).toContain("day's low 41°");
  });

  test("leaves out today's observed hours, which Hourly mutes", async () => {
    await saveWith([0, 0, 10, { ...RAIN, source: 'obs', temp: 82, windspeed: 30, windgust: 55 }]);
    expect(labelsOf('day-row')[0]).toBe(
      "Today, Monday May 10, Clear, high 60°, night's low 60°, wind 2 mph from the west, gusts 9 mph.",
    );
    await fireEvent.press(rows('day-row')[0]);
    expect(within(rows('hour-row')[9]).getByText('82°')).toHaveStyle({
      color: dayPalette.mutedText,
    });
    expect(labelsOf('hour-row')[9]).toContain('Observed nearby');
  });

  test.each([
    [
      'an hour of thunder in a gale',
      [[1, 14, 15, { ...THUNDER, windgust: 52 }]],
      ['Thunderstorms 2–3 PM', 'Strong gusts 52 mph · 2–3 PM'],
    ],
    [
      '2.5 inches',
      [
        [1, 0, 24, RAIN],
        [1, 0, 1, { precip: 1.35 }],
      ],
      ['Heavy rain 2.5 in · all day', '80% chance'],
    ],
    [
      'ten tenths of an inch',
      [[1, 2, 12, { ...RAIN, precip: 0.1 }]],
      ['Heavy rain 1 in · 2 AM–12 PM'],
    ],
    [
      'a little snow',
      [[1, 4, 8, { ...SNOW, snow: 0.12, precipprob: 57 }]],
      ['Snow 4–8 AM · 57% chance · 0.5 in snow'],
    ],
    [
      'freezing rain',
      [[1, 5, 7, { ...RAIN, preciptype: ['rain', 'freezingrain'] }]],
      ['Ice 5–7 AM'],
    ],
    ['rain at 45°', [[1, 11, 13, { ...RAIN, temp: 45, precipprob: 50 }]], ['Cold rain 11 AM–1 PM']],
    [
      '20° in a 15 mph wind',
      [[1, 6, 8, { temp: 20, windspeed: 15 }]],
      ['Bitter cold, feels 6° · 6–8 AM'],
    ],
    ['90°', [[1, 13, 16, { temp: 90 }]], ['Heat 90° · 1–4 PM']],
    [
      'two showers',
      [
        [1, 2, 4, RAIN],
        [1, 20, 24, RAIN],
      ],
      ['Rain 2–4 AM and 8 PM–midnight'],
    ],
    [
      'a windy icon over an overcast sky',
      [[1, 0, 24, { icon: 'wind', conditions: 'Overcast' }]],
      ['Cloudy'],
    ],
  ])('names %s', async (_, spells, phrases) => {
    await saveWith(...spells);
    phrases.forEach(phrase => expect(detailDay(1)).toContain(phrase));
  });

  test('names no hazard just short of its threshold, and does not call melted snow rain', async () => {
    await saveWith(
      [1, 0, 9, { ...RAIN, temp: 46, precip: 0.11, windgust: 39 }],
      [1, 10, 11, { ...RAIN, temp: 40, precip: 0, precipprob: 49 }],
      [1, 14, 15, { temp: 89 }],
      [1, 23, 24, { temp: 11 }],
      [2, 0, 12, { ...SNOW, snow: 1, precip: 0.1 }],
      [3, 0, 24, { precipprob: 14 }],
    );
    expect(detailDay(1)).not.toMatch(/Heavy|Cold rain|Strong|Bitter|Heat/);
    expect(detailDay(2)).toContain('Snow 12 in');
    expect(detailDay(2)).not.toContain('Heavy rain');
    expect(detailDay(3)).not.toContain('%');
  });

  test('gives amounts in mm and cm with °C', async () => {
    await setSetting('°C');
    await saveWith([1, 0, 10, RAIN], [2, 0, 10, SNOW]);
    expect(detailDay(1)).toContain('13 mm');
    expect(detailDay(2)).toContain('Snow 7.6 cm');
  });

  test("falls back on the source's daily figures if it has no hours", async () => {
    world.standIn.behaviour.edit = reply => {
      weather()(reply);
      Object.assign(reply.days[1], THUNDER, {
        hours: undefined,
        tempmin: 48,
        precip: 1.2,
        windgust: 44,
      });
    };
    await openAndSave(MOUNTAINEER);
    expect(labelsOf('day-row')[1]).toContain(
      "Thunderstorms, Heavy rain 1.2 inches, Strong gusts 44 mph, 80% chance, high 60°, day's low 48°",
    );
  });

  test('stands under "Less certain" from the eighth on, and its bar marks freezing', async () => {
    await saveWith([3, 0, 5, { temp: 20 }]);
    expect(textOf(screen.root)).toMatch(/May 16((?!May).)+Less certainMon May 17/);
    expect(screen.getAllByTestId('freezing-mark')).toHaveLength(15);
  });
});

test("a server with only the specification's fields shows no chance, amount or hourly gust", async () => {
  world.standIn.behaviour.fault = 'specFields';
  await openAndSave(MOUNTAINEER);
  expect(rows('day-row').map(textOf).join()).not.toMatch(/%|\d in\b/);
  expect(labelsOf('day-row')[1]).toMatch(/high \d+°.+gusts \d+ mph/);
  await fireEvent.press(rows('day-row')[1]);
  expect(rows('hour-row')).toHaveLength(24);
  expect(rows('hour-row').map(textOf).join()).not.toMatch(/%|Gusts/);
});

test('the header gives the answer, and before 5 AM it is of the night that is ending', async () => {
  await saveWith(
    [0, 10, 11, { temp: 28 }],
    [1, 4, 8, SNOW],
    [1, 6, 7, { temp: 8 }],
    [2, 5, 6, { temp: 40 }],
  );
  expect(headline()).toBe('Now 28° · Tonight 8° · Snow from Tue 4 AM');
  await world.standIn.stop();
  await leaveAndReturn(18 * HOUR);
  expect(headline()).toBe('Now 25° · By morning 8° · Snow until 8 AM');
  await leaveAndReturn(5 * HOUR);
  expect(headline()).toBe('Now 60° · Tonight 40°');
});

test("a list row gives the high, the night's low, the chance, the worst hazard and the credit", async () => {
  await saveWith([0, 14, 15, { ...THUNDER, windgust: 52 }], [1, 5, 6, { temp: 41 }]);
  await goToTab('Find');
  expect(textOf(rowOf(MOUNTAINEER))).toMatch(/TN.*Thunderstormshigh 60°tonight 41°80% chance$/);
  expect(screen.getByRole('link', { name: /Visual Crossing/ })).toBeOnTheScreen();
});

test('the next and previous site are a tap away, with their miles, and each is fetched', async () => {
  await saveWith();
  await press('Next: Moreland Gap Shelter, 9.8 mi ahead');
  expect(screen.getByRole('heading', { name: 'Moreland Gap Shelter' })).toBeOnTheScreen();
  await press('Previous: Mountaineer Falls Shelter, 9.8 mi behind');
  await press('Previous: Wildermine Group Campsite, 9.4 mi behind');
  await world.until(() => expect(requestedNames()).toContain('Wildermine Group Campsite'));
});

test.each([
  ['Jeffers Brook Shelter', false],
  ['Beaver Brook Shelter', true],
  ['Gentian Pond Shelter', true],
  ['Carlo Col Shelter', false],
])('%s links the Higher Summits forecast: %s', async (name, isLinked) => {
  await world.standIn.stop();
  await open(site(name));
  const link = screen.queryByRole('link', { name: /Observatory/ });
  expect(link !== null).toBe(isLinked);
  if (!link) return;
  await fireEvent.press(link);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://mountwashington.org/weather/higher-summits-forecast/',
  );
});

describe('Hourly', () => {
  beforeEach(async () => {
    await saveWith([0, 15, 16, { ...THUNDER, temp: 48, windspeed: 20, windgust: 52 }]);
    await fireEvent.press(rows('day-row')[0]);
  });

  test('has a chart, marks now, and says thunder, gusts and the chill in words', () => {
    expect(screen.getByTestId('hour-chart', HIDDEN)).toBeOnTheScreen();
    expect(labelsOf('hour-row').filter(label => label.startsWith('Now'))).toEqual([
      expect.stringContaining('Now, 10 AM'),
    ]);
    expect(labelsOf('hour-row')[15]).toBe(
      '3 PM, 48°, Thunderstorms, 80% chance, 0.05 inches, Feels 41°, wind 20 mph from the west, strong gusts 52 mph.',
    );
  });

  test('has sunrise and sunset between the rows', () => {
    expect(textOf(screen.root)).toMatch(
      /6 AM60°[^°]+Sunrise 6:2\d AM7 AM.+8 PM60°[^°]+Sunset 8:2\d PM · Dark 8:5\d PM9 PM/s,
    );
  });

  test('leads to the days on either side, and a day that has passed gives way to today', async () => {
    expect(screen.queryByRole('button', { name: /^Previous/ })).toBeNull();
    await press('Next: Tue, May 11');
    await see('Tue, May 11');
    expect(screen.getByRole('button', { name: 'Previous: Mon, May 10' })).toBeOnTheScreen();
    await world.standIn.stop();
    await leaveAndReturn(3 * DAY);
    expect(screen.getByRole('heading', { name: 'Thu, May 13' })).toBeOnTheScreen();
  });
});

import range from 'lodash/range';
import { changeFirstDay } from '../../src/store/plan/route/edits';
import { describeRain } from '../../src/views/ahead/fordWords';
import { hikerFrom, MAY_10, plain } from '../support/hiker';

const HOUR = 3_600_000;

/** Rain at Big Wilson, which is crossed at about noon. Spells are [first hour, hour after the last, inches]. */
function crossing(spells, { fetchedAt = 6, readAt = 6, firstDay = 0 } = {}) {
  const inchesAt = hour => (spells.find(([from, to]) => hour >= from && hour < to) ?? [0, 0, 0])[2];
  const series = {
    fetchedAt: MAY_10 + fetchedAt * HOUR,
    from: MAY_10 - 72 * HOUR,
    inches: range(-72, 200).map(inchesAt),
  };
  const hiker = hikerFrom('Leeman Brook', { pace: 8, rainfall: { 'Big Wilson Stream': series } });
  hiker.edits(changeFirstDay(hiker.dateOf(firstDay))).at(readAt);
  const index = hiker.walks().findIndex(walk => walk.includes('>'));
  const { rain } = hiker
    .days()
    [index].fordings.find(({ ford }) => ford.name === 'Big Wilson Stream');
  return {
    words: rain && plain(describeRain(rain, hiker.units())),
    mayBeHigh: hiker.pills(index).includes('Big Wilson Stream may be high'),
  };
}

test.each([
  ['none', [], 'little or none in 3 days', false],
  [
    'an inch overnight',
    [[-3, 7, 0.1]],
    '1 in over 3 days, all in the last 24 h, partly forecast',
    true,
  ],
  ['an inch two days ago', [[-42, -32, 0.1]], '1 in over 3 days', false],
  ['two inches two days ago', [[-42, -32, 0.2]], '2 in over 3 days', true],
  ['1.96 in', [[-42, -32, 0.196]], '1.9 in over 3 days', false],
  [
    'rain due after leaving',
    [[8, 11, 0.4]],
    '1.2 in over 3 days, all in the last 24 h, forecast',
    true,
  ],
  [
    '3 in on Saturday and a little today',
    [
      [-40, -37, 1],
      [2, 4, 0.1],
    ],
    '3.2 in over 3 days, 0.2 in over the last 24 h',
    true,
  ],
  [
    'an inch due this evening, while its mile is open',
    [[18, 20, 0.5]],
    expect.stringMatching(/^1 in/),
    true,
  ],
])('after %s', (_, spells, words, mayBeHigh) => {
  expect(crossing(spells)).toEqual({ words, mayBeHigh });
});

test("a later day's ford is of its own hour, and not of that evening", () => {
  expect(crossing([[42, 44, 0.5]], { firstDay: 1 }).mayBeHigh).toBe(false);
});

test('saved on Monday and read on Thursday, the rain that was forecast is still given', () => {
  expect(crossing([[30, 38, 0.3]], { firstDay: 3, readAt: 78 })).toEqual({
    words: '2.4 in over 3 days, forecast',
    mayBeHigh: true,
  });
});

test('once a dry hour that was only forecast has gone by, it no longer reads "little or none"', () => {
  expect(crossing([], { readAt: 7 }).words).toBe('little was forecast, and what fell is unknown');
});

test('a missing hour is not dry, unless the rest are enough to make it high', () => {
  expect(crossing([[-20, -19, null]]).words).toBeUndefined();
  expect(
    crossing([
      [-20, -19, null],
      [0, 2, 1],
    ]).words,
  ).toMatch(/^at least 2 in/);
});

test('a message says what falls before what is unknown, which would otherwise read as its name', () => {
  const weather = [[9, 11, { tempF: 25, windMph: 0, chance: 90, amountIn: 0.02, snowIn: 0.2 }]];
  const hiker = hikerFrom('Leeman Brook', { pace: 8, weather });
  expect(hiker.message()).toMatch(/ Mo snow ford: recent rain unknown[,.]/);
});

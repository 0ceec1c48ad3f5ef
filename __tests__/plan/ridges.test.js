import { chooseStop, chooseLeaving, takeZero } from '../../src/store/plan/route/edits';
import { selectOptionsOn, selectRidgeFacts } from '../../src/store/plan/selectors';
import { optionWordsOf } from '../../src/views/day/optionWords';
import { ridgeWordsOf } from '../../src/views/day/ridgeWords';
import { hikerFrom, JULY_13, onSummits, plain, spot, STORM } from '../support/hiker';

const AFTERNOON = [12, 18, STORM];
const GUSTS = { gustMph: 41 };

/** Planned at 2 AM on Tuesday 13 July, with this weather on every summit. */
const from = (start, spells, more) =>
  hikerFrom(start, { midnight: JULY_13, hour: 2, weather: onSummits(...spells), ...more });

const optionsOf = (hiker, index = 0) => hiker.select(selectOptionsOn, hiker.dateOf(index));

const optionWords = (hiker, index = 0) =>
  optionsOf(hiker, index).map(option => {
    const { title, lines } = optionWordsOf(option, hiker.days()[index], hiker.units());
    return plain([title, ...lines].join('|'));
  });

/** All that today says of its ridges, but for the options. */
function advice(hiker, index = 0) {
  const facts = hiker.select(selectRidgeFacts, hiker.dateOf(index));
  const groups = ridgeWordsOf(hiker.days()[index], facts, hiker.units());
  return plain(
    groups
      .flatMap(({ title, timing, notes }) => [title, timing, ...notes])
      .filter(Boolean)
      .join('|'),
  );
}

// Their times were worked out apart from the app, to within a minute or two.
test.each([
  ['Jeffers Brook', /^Leave at 6:30 AM\|Off it by 10:4[4-6] AM · arrive 6:1\d PM$/],
  [
    'Lonesome Lake',
    /^Stop at Liberty Springs\|5.7 mi · arrive 12:2[4-6] PM · ford: recent rain unknown/,
  ],
  [
    'Liberty Springs',
    /^Leave at 5:30 AM, and stop at Galehead Hut\|Off Mount Garfield by 10:4[0-2] AM/,
  ],
  [
    'Mizpah Spring',
    /^Leave at 7:30 AM, and stop at Lakes of the Clouds Hut\|4.9 mi · arrive 10:4[4-6] AM$/,
  ],
  ['The Birches', /^Leave at 4 AM\|Off it by 10:2[1-3] AM/],
])('the worked example from %s', (start, option) => {
  const words = optionWords(from(start, [AFTERNOON]));
  expect(words).toEqual([expect.stringMatching(option), expect.stringMatching(/^Take a zero/)]);
});

describe('a ridge is concerned', () => {
  // Franconia Ridge is crossed 9:29–11:10 AM from Liberty Springs, and 1:55–3:36 PM from Lonesome Lake.
  test.each([
    ['within an hour before', 'Liberty Springs', [8, 9], true],
    ['but no earlier', 'Liberty Springs', [7, 8], false],
    ['within an hour after', 'Liberty Springs', [12, 13], true],
    ['within a quarter of six hours before', 'Lonesome Lake', [12, 13], true],
    ['and no earlier', 'Lonesome Lake', [11, 12], false],
    ['within a quarter of seven and a half hours after', 'Lonesome Lake', [17, 18], true],
  ])('by thunder %s', (_, start, spell, expected) => {
    const weather = ({ name }) =>
      name === 'Mount Lafayette' ? [[spell[0] + 24, spell[1] + 24, STORM]] : [];
    const { ridges } = from(start, [], { hour: 19, pace: 10, weather }).days()[1];
    expect(ridges.some(({ crossing }) => crossing.ridge.name === 'Franconia Ridge')).toBe(expected);
  });

  test('today, by any of the open hours, and then has no options', () => {
    const hiker = from('Jeffers Brook', [[17, 18, STORM]]);
    expect([advice(hiker), optionsOf(hiker)]).toEqual([
      expect.stringMatching(/^Mount Moosilauke: thunder 5–6 PM\|You: 11:3\d AM–12:1\d PM$/),
      [],
    ]);
  });

  test('and ridges with the same hazard and hours share a line', () => {
    expect(advice(from('Liberty Springs', [AFTERNOON], { pace: 10 }))).toMatch(
      /^Franconia Ridge and Mount Garfield: thunder 12–6 PM\|You: 9:2\d AM–1:1\d PM, in it on Mount Garfield$/,
    );
  });
});

describe('options', () => {
  test('a zero is always offered, with what its ridges have then', () => {
    const hiker = from('Jeffers Brook', [
      [0, 24, STORM],
      [24, 48, GUSTS],
    ]);
    expect(optionWords(hiker)).toEqual([
      expect.stringMatching(/^Take a zero.*\|Wed: gusts 41 mph on it/),
    ]);
  });

  test('and that counts the margins', () => {
    const hiker = from('Jeffers Brook', [
      [0, 24, STORM],
      [24 + 13, 24 + 14, STORM],
    ]);
    expect(optionWords(hiker)[0]).toContain('Wed: thunder on it');
  });

  test('and never reads a missing forecast as calm', () => {
    const hiker = from('Jeffers Brook', [[0, 24, STORM]], { dayCount: 1 });
    expect(optionWords(hiker)[0]).toContain('Wed: weather not known on it');
  });

  test.each(['The Perch', 'Blood Mountain Shelter'])('a hiker may stay at %s', start => {
    const hiker = from(start, [[0, 24, STORM]]);
    expect(optionWords(hiker)).toEqual([expect.stringMatching(/^Take a zero/)]);
    expect(advice(hiker)).not.toMatch(/ahead|back/);
  });

  test('a shorter day names a later ridge that it moves into thunder', () => {
    const hiker = from(
      'Saunders',
      [
        [15, 18, STORM],
        [39, 42, STORM],
      ],
      { pace: 20, mph: 2 },
    );
    const shorter = optionWords(hiker).find(words => /[Ss]top at/.test(words));
    expect(shorter).toMatch(/Wed: thunder on .*(Wilburn Ridge|Stone Mountain)/);
  });

  test('at 8:20, the time is now', () => {
    const hiker = from('Jeffers Brook', [[10, 11, STORM]]).at(8 + 26 / 60);
    expect(optionWords(hiker)[0]).toMatch(/^Leave now/);
    expect(hiker.edits(optionsOf(hiker)[0].edit).leavesAt()).toBeCloseTo(8 + 26 / 60);
  });

  test("a later ridge's snow is named once, and without the whole day's depth", () => {
    const snowAllDay = [24, 48, { tempF: 25, windMph: 0, chance: 90, amountIn: 0.03, snowIn: 0.3 }];
    const zero = optionWords(from('Jeffers Brook', [AFTERNOON, snowAllDay])).at(-1);
    expect(zero).toBe('Take a zero at Jeffers Brook|Wed: snow on it');
  });

  test('none is a near miss, ends after dark, adds snow or rests on a missing hour', () => {
    const kinds = (...spells) => optionsOf(from('The Birches', spells)).map(({ kind }) => kind);
    expect(kinds(AFTERNOON)).toEqual(['time', 'zero']);
    expect(kinds([11, 18, STORM])).toEqual(['zero']);
    expect(kinds([0, 15, GUSTS])).toEqual(['zero']);
    expect(kinds(AFTERNOON, [0, 9, { tempF: 25, chance: 90, snowIn: 0.1 }])).toEqual(['zero']);
    expect(kinds(AFTERNOON, [6, 7, { saysThunder: null }])).toEqual(['zero']);
  });

  test('a day ends at a hut on a ridge only in season', () => {
    const inOctober = from('Mizpah Spring', [AFTERNOON], {
      midnight: Date.parse('2027-10-05T04:00Z'),
    });
    expect(optionWords(inOctober).join()).not.toContain('Lakes of the Clouds');
    inOctober.edits(chooseStop(inOctober.dateOf(0), spot('Lakes of the Clouds')));
    expect(inOctober.row().label).toContain('The hut may be closed');
  });

  test('a later day has its options while today is on the way', () => {
    const hiker = from('Ore Hill', [[36, 42, STORM]], { pace: 8 }).at(10);
    expect(optionWords(hiker, 1).length).toBeGreaterThan(1);
  });

  test('an earlier time for a day that dark has cut short keeps that stop', () => {
    const hiker = from('Jeffers Brook', [[15, 21, STORM]]);
    hiker.edits(chooseLeaving(hiker.dateOf(0), hiker.timeAt(12)));
    const [walk] = hiker.walks();
    expect(hiker.edits(optionsOf(hiker)[0].edit).walks()[0]).toBe(walk);
  });
});

describe('facts', () => {
  test('on the way: the crossing, and the sites before, on and beyond the ridge', () => {
    const hiker = from('Mizpah Spring', [AFTERNOON]).at(10.5);
    expect(optionsOf(hiker)).toEqual([]);
    expect(advice(hiker).split('|').slice(1)).toEqual([
      expect.stringMatching(/^Crossing takes \d h/),
      'Mizpah Spring Hut is 0.8 mi before it.',
      'Lakes of the Clouds Hut is 4.1 mi along it.',
      'The Perch Shelter is 9.7 mi along it, and 0.6 mi off the trail.',
      'Madison Spring Hut is 11.1 mi along it.',
      expect.stringMatching(/^Osgood Tentsite is 1\.\d mi beyond it\.$/),
    ]);
  });

  test.each([
    ['Mizpah Spring', 11.5, 1864, 'Lakes of the Clouds Hut: 0.5 mi back'],
    ['Mizpah Spring', 14.2, 1862.5, 'Lakes of the Clouds Hut: 1.0 mi ahead'],
    ['Liberty Springs', 10.5, 1829, 'Liberty Springs Campsite: 1.4 mi back'],
    ['Piazza Rock', 10.5, 1981.3, /^Piazza Rock Lean-to: \d\.\d mi back/],
  ])('from %s, at hour %d and mile %d, the quickest way comes first', (start, hour, mile, way) => {
    const hiker = from(start, [[12, 20, STORM]])
      .at(hour)
      .says(mile);
    const lines = advice(hiker).split('|');
    expect(lines.find(line => / mi (back|ahead)/.test(line))).toMatch(way);
    expect(lines.at(-1)).toBe('The app knows no side trails.');
    expect(optionsOf(hiker)).toEqual([]);
  });

  test('on a ridge, each of its ends is given too', () => {
    const hiker = from('Liberty Springs', [AFTERNOON]).at(11).says('Mount Lafayette');
    expect(advice(hiker)).toMatch(/End of the ridge: 0.8 mi ahead.+End of the ridge: 1.7 mi back/);
    expect(advice(hiker)).toContain('Greenleaf Hut: 1.1 mi');
  });

  test('no zero takes the warning off a hiker in the open', () => {
    const hiker = from('Mizpah Spring', [AFTERNOON]).at(11.5).says(1864);
    hiker.edits(takeZero(hiker.dateOf(0), true));
    expect(advice(hiker)).toMatch(/^Presidential Range: thunder/);
  });
});

import range from 'lodash/range';
import * as edits from '../../src/store/plan/route/edits';
import { selectFirstDayOutlooks } from '../../src/store/plan/selectors';
import { firstDayWordsOf } from '../../src/views/plan/words';
import { alertOver, hikerFrom, MAY_10, onSummits, plain, spot, STORM } from '../support/hiker';

const FONTANA = 'Fontana Dam Shelter';
const HOUR = 3_600_000;
const at = hours => MAY_10 + hours * HOUR;
const SOAKER = { saysRain: true, chance: 90, amountIn: 0.05 };
const SNOWING = { saysSnow: true, chance: 90, tempF: 25, amountIn: 0.1, snowIn: 1 };
const RAW = { ...SOAKER, amountIn: 0.01, tempF: 40, gustMph: 42 };
const lineOn = (hiker, index) =>
  plain([hiker.row(index).ridges, hiker.row(index).notes].filter(Boolean).join('|'));

describe("a row's quiet line", () => {
  const COLD_WIND = { tempF: 44, windMph: 28, gustMph: 38 };

  test('names a long ridge with its lowest feels-like and its gusts', () => {
    const hiker = hikerFrom('Mizpah Spring', { pace: 15, weather: onSummits([12, 13, COLD_WIND]) });
    // The Weather Service's chart has 35° for 45° at 30 mph, and 28° for 40°.
    expect(lineOn(hiker, 0)).toMatch(/^Presidential Range: feels 3[34]°, gusts 38 mph$/);
  });

  test('and the towns that the walk passes, but no short ridge', () => {
    expect(lineOn(hikerFrom('Double Spring Gap', { pace: 14 }), 0)).toBe('Road to Gatlinburg');
    expect(lineOn(hikerFrom(FONTANA, { pace: 15 }), 1)).toBe('');
  });

  test("gives way to a concerned ridge's", () => {
    const hiker = hikerFrom('Jeffers Brook', { weather: onSummits([11, 13, { gustMph: 69 }]) });
    expect(lineOn(hiker, 0)).toBe('Mount Moosilauke: gusts 69 mph|Road to North Woodstock');
  });

  test('is all that a night at a road adds', () => {
    const hiker = hikerFrom('Eliza Brook');
    hiker.edits(edits.chooseStop(hiker.dateOf(0), spot('Franconia Notch')));
    expect(lineOn(hiker, 0)).toBe('Road to Lincoln');
  });
});

describe('a row', () => {
  test('keeps each amount with its noun', () => {
    const weather = [
      [9, 10, { ...SNOWING, chance: 100, snowIn: 2.5, amountIn: 0.25 }],
      [11, 12, { ...SOAKER, amountIn: 1 }],
    ];
    const { wet } = hikerFrom(FONTANA, { weather }).row().walk;
    expect(wet.split('\n')).toEqual(['100%', '2.5\u00A0in\u00A0snow', '1\u00A0in\u00A0rain']);
  });

  test('at 5:05 AM still has the cold before leaving', () => {
    const hiker = hikerFrom(FONTANA, { hour: 2, weather: [[0, 8, { tempF: 20 }]] }).at(5.1);
    expect(plain(hiker.row().early.text)).toBe('Until 8 AM: low 20°, coldest');
    expect(hikerFrom(FONTANA, { hour: 5.1 }).row().early).toBeUndefined();
  });

  test.each([
    [0.5, true],
    [0.45, false],
  ])("with %d in of a place's heavy rain in its hours, has the pill: %s", (amountIn, hasPill) => {
    const weather = [
      [29, 30, { ...SOAKER, amountIn: 1 }],
      [33, 34, { ...SOAKER, amountIn }],
    ];
    expect(hikerFrom(FONTANA, { weather }).pills(1).includes('Heavy rain')).toBe(hasPill);
  });
});

describe('recent snow', () => {
  const withSnow = (...spells) => hikerFrom(FONTANA, { weather: spells });
  const snowOn = hiker =>
    range(6).map(index => hiker.pills(index).find(pill => /recent/.test(pill)));

  test('stands on the three walks after a fall', () => {
    const pill = '12 in of recent snow';
    expect(snowOn(withSnow([10, 22, SNOWING]))).toEqual([
      undefined,
      pill,
      pill,
      pill,
      undefined,
      undefined,
    ]);
  });

  test('counts what falls before leaving, and begins at 3 in', () => {
    expect(snowOn(withSnow([25, 28, SNOWING]))[1]).toBe('3 in of recent snow');
    expect(snowOn(withSnow([25, 27, { ...SNOWING, snowIn: 1.45 }]))[1]).toBeUndefined();
  });

  test('is of any place on the walk, and is in Share', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15, weather: onSummits([10, 17, SNOWING]) });
    expect(hiker.pills(1)).toEqual(['7 in of recent snow']);
    expect(hiker.message()).toMatch(/Tu(-..)? 7in recent snow/);
  });
});

describe('First day', () => {
  function datesFor(options) {
    const hiker = hikerFrom(FONTANA, { dayCount: 14, ...options });
    const outlookOn = hiker.select(selectFirstDayOutlooks);
    return day => {
      const { pills, facts, note } = firstDayWordsOf(outlookOn(hiker.dateOf(day)), hiker.units());
      return plain([...pills.map(({ text }) => text), facts, note].filter(Boolean).join('|'));
    };
  }

  test('has official alerts first, and then each hazard', () => {
    const alerts = [alertOver([160, 200], at(10), at(40), 'High Wind Warning')];
    const wordsOn = datesFor({
      alerts,
      weather: [
        [12, 13, STORM],
        [36, 37, { gustMph: 55 }],
      ],
    });
    expect(wordsOn(0)).toBe('High Wind Warning|Thunder|Gusts 55 mph|1 wet walk · coldest 60°');
    expect(wordsOn(2)).toBe('coldest 60°');
  });

  test('counts the wet walks, and has recent snow', () => {
    const wordsOn = datesFor({
      weather: [0, 1, 2].map(day => [24 * day + 9, 24 * day + 15, SOAKER]),
    });
    expect([0, 2].map(wordsOn)).toEqual(['3 wet walks · coldest 60°', '1 wet walk · coldest 60°']);
    expect(datesFor({ weather: [[10, 22, SNOWING]] })(2)).toMatch(/^12 in of recent snow/);
  });

  test("has thunder that only a ridge's margin meets", () => {
    expect(datesFor({ pace: 15, weather: onSummits([24 + 11, 24 + 12, STORM]) })(0)).toMatch(
      /^Thunder/,
    );
  });
});

describe('new', () => {
  const newOn = (hiker, index) =>
    hiker
      .row(index)
      .pills.filter(({ isNew }) => isNew)
      .map(({ text }) => plain(text));
  const stormAt = hour => [[hour, hour + 2, STORM]];

  test('marks a kind that an update adds, from whichever source', () => {
    expect(newOn(hikerFrom(FONTANA).updates(stormAt(36), 'noaa'), 1)).toEqual(['Thunder 12–2 PM']);
  });

  test('but not one whose hours it has moved', () => {
    expect(newOn(hikerFrom(FONTANA).updates(stormAt(36)).updates(stormAt(38)), 1)).toEqual([]);
    const hiker = hikerFrom(FONTANA, { weather: stormAt(7) })
      .at(10)
      .updates(stormAt(13));
    expect([hiker.pills(), newOn(hiker, 0)]).toEqual([['Thunder 1–3 PM'], []]);
  });

  test('and does not come of an edit', () => {
    const hiker = hikerFrom(FONTANA).updates(({ mile }) => (mile > 197 ? stormAt(46) : []));
    hiker.edits(edits.chooseStop(hiker.dateOf(1), spot('Double Spring Gap')));
    expect([hiker.pills(1).length, newOn(hiker, 1)]).toEqual([1, []]);
  });
});

describe('Share', () => {
  const RAW_DAYS = [0, 1, 2, 3].map(day => [
    24 * day + 9,
    24 * day + 15,
    { ...RAW, gustMph: 42 - (day % 2) },
  ]);

  test('joins days that have the same, and keeps a later watch and where it starts', () => {
    const alerts = [alertOver([160, 300], at(5 * 24 + 9), at(5 * 24 + 20), 'Winter Storm Watch')];
    const text = hikerFrom(FONTANA, { weather: RAW_DAYS, alerts }).message();
    expect(text).toMatch(
      /^May10 12a fcst from Fontana Dam thru ..\. Winter Storm Watch Sa\. Mo-Th cold rain gusts 42mph\./,
    );
  });

  test('if days must go, keeps what is worse in them, with its day', () => {
    const airs = [
      RAW,
      { tempF: 5 },
      { ...SOAKER, amountIn: 0.3 },
      SNOWING,
      { tempF: 99 },
      { ...STORM, gustMph: 65 },
    ];
    const text = hikerFrom(FONTANA, {
      weather: airs.map((air, day) => [24 * day + 9, 24 * day + 15, air]),
    }).message();
    expect(text).toMatch(/Sa thunder.* gusts 65mph/);
  });

  test("has thunder in a ridge's margin", () => {
    const weather = ({ name }) => (name === 'Mount Moosilauke' ? [[24 + 13, 24 + 14, STORM]] : []);
    expect(hikerFrom('Jeffers Brook', { hour: 19, weather }).message()).toContain(
      'Tu ridge thunder 1p-2p',
    );
  });

  test('cuts a name at a word that leaves a name', () => {
    expect(hikerFrom('Mizpah Spring', { pace: 5 }).message()).toContain(
      'Lakes of the Clouds lo60F',
    );
    expect(hikerFrom('Smarts Mountain Fire').message()).toContain('from Smarts Mtn thru');
  });

  test('says that heat is felt, and tells two short storms apart', () => {
    const weather = [
      [9, 10, STORM],
      [30, 31, STORM],
      [14, 15, { tempF: 88, humidity: 65 }],
    ];
    expect(hikerFrom(FONTANA, { weather }).message()).toMatch(
      /Mo thunder 9a-10a & Tu 6a-7a heat feels 9[78]F/,
    );
  });

  test('at the finish, says so', () => {
    const hiker = hikerFrom('Woody Gap')
      .edits(edits.changeFinish(spot('Neel Gap')))
      .at(48);
    expect(hiker.message()).toBe('At Neel Gap, the end of the hike.');
  });

  test('at half past midnight, has the cold that is still to come', () => {
    const hiker = hikerFrom(FONTANA, { weather: [[29, 30, { tempF: 18 }]] }).at(24.5);
    expect(hiker.message()).toContain('. lo18F by Tu morning. ');
  });

  test.each([
    ['Pierce Pond Lean-to', 'Mo Kennebec River: take the ferry'],
    ['Leeman Brook Lean-to', 'Mo ford: recent rain unknown'],
  ])('from %s, says "%s"', (start, words) => expect(hikerFrom(start).message()).toContain(words));

  test('has the alerts that cover the hiker, warnings first, and none that lie further on', () => {
    const alerts = [
      { ...alertOver([160, 170], at(6), at(20), 'Wind Advisory'), severity: 'Extreme' },
      alertOver([160, 170], at(6), at(20), 'Flood Warning'),
      alertOver([250, 260], at(6), at(20), 'Winter Storm Watch'),
    ];
    expect(hikerFrom(FONTANA, { alerts }).message()).toMatch(
      /thru ..\. Flood Warning Mo\. Wind Adv Mo\. Mo /,
    );
  });
});

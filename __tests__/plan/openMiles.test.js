import { forecastEvents } from '../../src/store/forecasts/slice';
import { chooseStop, takeZero } from '../../src/store/plan/route/edits';
import { selectPlanRange, selectReach } from '../../src/store/plan/selectors';
import { PLACES, SITES } from '../../src/store/trail/places';
import { idsIn } from '../../src/store/trail/range';
import { alertOver, hikerFrom, MAY_10, plain, spot, STORM } from '../support/hiker';
import { site } from '../support/sites';

const HOUR = 3_600_000;
const at = hours => MAY_10 + hours * HOUR;

describe('from Cold Spring, due at Wesser Bald or beyond at 2:51 PM', () => {
  function withWarning(milesFromStop, from, to) {
    const { mile } = hikerFrom('Cold Spring Shelter').days()[0].leg.to;
    const miles = milesFromStop.map(back => mile - back);
    return hikerFrom('Cold Spring Shelter', { alerts: [alertOver(miles, at(from), at(to))] });
  }

  test('a warning over the last miles outlasts the planned arrival', () => {
    const hiker = withWarning([5, 0.5], 13, 16).at(15);
    expect(hiker.row().label).toContain('Tornado Warning');
    expect(hiker.message()).toContain('Tornado Warning Mo');
    expect(hiker.at(16).row().label).not.toContain('Tornado');
  });

  test('in mid-walk, so does one over miles that the timetable has passed', () => {
    expect(withWarning([10, 9], 13, 14).at(12).row().label).toContain('Tornado Warning');
  });

  test('only the hiker puts it behind them', () => {
    const hiker = withWarning([10, 9], 13, 14).at(12).says('Wesser Bald Shelter');
    expect(hiker.row().label).not.toContain('Tornado');
  });

  test('one that ends before the time of leaving is named', () => {
    const { id } = site('Cold Spring Shelter');
    const alert = { ...alertOver([0, 0], at(6), at(7)), polygon: { placeIds: [id], miles: [] } };
    expect(hikerFrom('Cold Spring Shelter', { alerts: [alert] }).row().label).toContain('Tornado');
  });
});

test("an alert at the last site before a zero's morning is named", () => {
  const { id } = site('Cold Spring Shelter');
  const alert = { ...alertOver([0, 0], at(6), at(7)), polygon: { placeIds: [id], miles: [] } };
  const hiker = hikerFrom('Cold Spring Shelter', { alerts: [alert] });
  expect(hiker.edits(takeZero(hiker.dateOf(0), true)).row().label).toContain('Tornado');
});

test('a ford that the timetable has crossed takes the rain that has fallen since', () => {
  const inches = Array.from({ length: 200 }, (_, hour) => (hour >= 85 && hour < 88 ? 0.7 : 0));
  const rainfall = { 'Big Wilson Stream': { fetchedAt: at(16), from: at(-72), inches } };
  const hiker = hikerFrom('Leeman Brook', { pace: 8, rainfall }).at(16);
  expect(hiker.pills()).toContain('Big Wilson Stream may be high');
  expect(hiker.message()).toContain('ford may be high');
});

describe('the open hours', () => {
  const thunderAt = (hour, options) =>
    hikerFrom('Liberty Springs', {
      pace: 10,
      weather: ({ name }) => (name === 'Mount Lafayette' ? [[hour, hour + 1, STORM]] : []),
      ...options,
    });

  const slowly = hiker => hiker.edits(chooseStop(hiker.dateOf(0), spot('Galehead Hut')));

  // Dark is at about 8:30 PM, and Galehead is reached at 3:10.
  test.each([
    ['until dark', 20, 9, true],
    ['but no later in the morning', 21, 9, false],
    ['and three hours on', 22, 19.5, true],
    ['but not four', 23, 19, false],
    ['and are over once the night is assumed', 25, 24, false],
  ])('run %s', (_, stormHour, readAt, isNamed) => {
    expect(/Thunder/.test(thunderAt(stormHour).at(readAt).row().label)).toBe(isNamed);
  });

  test('run until a planned arrival after dark', () => {
    expect(
      slowly(thunderAt(21, { mph: 1 }))
        .at(9)
        .row().label,
    ).toContain('Thunder');
  });

  test('a walk that runs past midnight stays the first row until it ends', () => {
    const hiker = slowly(thunderAt(25, { mph: 1, leavingHour: 13 })).at(24.5);
    expect(hiker.walks()[0]).toMatch(/^Liberty Springs > /);
    expect(hiker.row().label).toContain('Thunder');
  });

  test('on the way, the Walk cell is of all the open miles until the planned arrival', () => {
    const hiker = thunderAt(13);
    expect(hiker.at(8.4).row().walk.sky).toBe('clear');
    expect(hiker.at(8.5).row().walk.sky).toBe('thunder');
  });
});

describe('saving', () => {
  const savedBy = hiker => idsIn(hiker.select(selectPlanRange));

  test('reaches back over an assumed walk, after the miles ahead', () => {
    const ids = savedBy(hikerFrom('Franconia Notch').at(24 + 7));
    const [behind, ahead] = ['Mount Lafayette', 'Mount Washington'].map(name => site(name).id);
    expect(ids.indexOf(behind)).toBeGreaterThan(ids.indexOf(ahead));
  });

  test('reaches back 50 miles at most', () => {
    const hiker = hikerFrom('Springer Mountain Shelter', { pace: 20 }).at(5 * 24 + 7);
    const { mile } = hiker.days()[0].leg.from;
    expect(mile - hiker.select(selectPlanRange).fromMile).toBeCloseTo(50);
  });

  test('has the high points behind the hiker that stand for their ridge', () => {
    expect(savedBy(hikerFrom('Lakes of the Clouds'))).toContain(site('Mount Pierce').id);
  });
});

test('an alert that is in force only on the way down Katahdin is named', () => {
  const alerts = [alertOver([2193, 2194], at(24 + 15), at(24 + 17))];
  const hiker = hikerFrom('The Birches', { alerts });
  expect(hiker.edits(takeZero(hiker.dateOf(0), true)).row(1).label).toContain('Tornado');
});

test("a night between two places that are as near has the colder one's low", () => {
  const [, twin] = SITES.filter(({ mile }) => mile === 1520.5);
  const weather = place => (place === twin ? [[32, 34, { tempF: 30 }]] : []);
  const hiker = hikerFrom({ mile: 1520.4 }, { weather });
  expect(hiker.edits(takeZero(hiker.dateOf(0), true)).days()[0].camp.lowF).toBe(30);
});

test('a forecast of only two days earns no tick, though those days are whole', () => {
  const hasUnknowns = dayCount =>
    hikerFrom('Cold Spring Shelter', { dayCount }).select(selectReach).hasUnknowns;
  expect([2, 9].map(hasUnknowns)).toEqual([true, false]);
});

test('a wind of 40 mph is strong gusts, whatever the gusts are said to be', () => {
  const weather = [[10, 12, { windMph: 40, gustMph: null }]];
  expect(hikerFrom('Cold Spring Shelter', { weather }).pills(0)).toContain('Gusts 40 mph');
});

describe('miles with no forecast', () => {
  const without = (hiker, isGone) =>
    hiker.does(forecastEvents.evicted(PLACES.filter(isGone).map(({ id }) => id)));

  test('a ridge is not known by its valleys', () => {
    const hiker = hikerFrom('Jeffers Brook');
    expect(hiker.row().missing).toBe('');
    without(hiker, ({ name }) => name === 'Mount Moosilauke');
    expect(plain(hiker.row().missing)).toBe('No forecast 11 AM–1 PM');
  });

  test('nor is the middle of a long day by its two ends', () => {
    const hiker = hikerFrom('Rausch Gap', { pace: 30, mph: 4 }).at(9);
    const { from, to } = hiker.days()[0].leg;
    expect(to.mile - from.mile).toBeGreaterThan(20);
    expect(hiker.row().missing).toBe('');
    without(hiker, ({ mile }) => mile > from.mile && mile < to.mile);
    expect(hiker.row().missing).toMatch(/^No forecast/);
  });
});

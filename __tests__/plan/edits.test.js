import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { getTimes } from 'suncalc';
import { typeStart } from '../../src/store/plan/route/answers';
import * as edits from '../../src/store/plan/route/edits';
import { NO_PLAN } from '../../src/store/plan/route/plan';
import { timelineAt } from '../../src/store/plan/route/settling';
import { spotOf } from '../../src/store/plan/route/spot';
import { selectOptionsOn } from '../../src/store/plan/selectors';
import { changeDirection, startAt } from '../../src/store/plan/thunks';
import { SITES } from '../../src/store/trail/places';
import { momentAt } from '../property/held';
import { hikerFrom, JULY_13, onSummits, spot, STORM } from '../support/hiker';

const FONTANA = 'Fontana Dam Shelter';
const OCTOBER_15 = Date.parse('2027-10-15T04:00Z');
const planOf = ({ plan }) => plan;
const milesOn = (hiker, index) => hiker.days()[index].leg.miles;

describe('no edit begins a walk in the past', () => {
  test('a zero that is taken back at 3 PM leaves now, with its thunder on the walk', () => {
    const hiker = hikerFrom(FONTANA, { pace: 8, weather: [[16, 17, STORM]] });
    const today = hiker.dateOf(0);
    hiker.edits(edits.takeZero(today, true)).at(15).edits(edits.takeZero(today, false));
    expect([hiker.leavesAt(), hiker.pills()]).toEqual([15, ['Thunder 4–5 PM']]);
  });

  test('nor does a first day of today, or a stop chosen on a zero', () => {
    const waiting = hikerFrom(FONTANA);
    waiting.edits(edits.changeFirstDay(waiting.dateOf(3))).at(11);
    expect(waiting.edits(edits.changeFirstDay(waiting.dateOf(0))).leavesAt()).toBe(11);
    const resting = hikerFrom(FONTANA);
    resting.edits(edits.takeZero(resting.dateOf(0), true)).at(14);
    resting.edits(edits.chooseStop(resting.dateOf(0), spot('Birch Spring')));
    expect([resting.leavesAt(), resting.walks()[0]]).toEqual([14, 'Fontana Dam > Birch Spring']);
  });

  test('a usual time that has gone does not apply to today', () => {
    const hiker = hikerFrom(FONTANA)
      .at(7)
      .edits(edits.changeUsualDay({ leavingHour: 6 }));
    expect([hiker.leavesAt(0), hiker.leavesAt(1)]).toEqual([8, 30]);
  });
});

describe('First day', () => {
  test("on the way to Fontana, keeps today's walk and waits there", () => {
    const hiker = hikerFrom('Cable Gap Shelter', { pace: 7 }).at(11).says(163);
    hiker.edits(edits.changeFirstDay(hiker.dateOf(3)));
    expect(hiker.walks().slice(0, 4)).toEqual([
      'mile 163.0 > Fontana Dam',
      'Fontana Dam',
      'Fontana Dam',
      expect.stringMatching(/^Fontana Dam > /),
    ]);
  });

  test.each([
    ['on the way', 'Liberty Springs'],
    ['as a new start', 'Galehead Hut'],
  ])('on Mount Lafayette, %s, spends no night on the summit', (_, start) => {
    const hiker = hikerFrom(start).at(11).says('Mount Lafayette');
    hiker.edits(edits.changeFirstDay(hiker.dateOf(1)));
    expect(hiker.walks()[0]).toMatch(/^Mount Lafayette > /);
  });

  test('is kept by a typed start', () => {
    const hiker = hikerFrom(FONTANA);
    hiker.edits(edits.changeFirstDay(hiker.dateOf(2))).does(startAt(spot('Cable Gap Shelter')));
    expect(hiker.walks().findIndex(walk => walk.includes('>'))).toBe(2);
  });
});

describe('a change of direction', () => {
  test("in the evening applies from this morning's spot", () => {
    const hiker = hikerFrom(FONTANA, { hour: 9 }).at(20).does(changeDirection('SOBO'));
    expect(hiker.walks().slice(0, 2)).toEqual(['Fontana Dam', expect.stringMatching(/^Fontana/)]);
  });

  test('and straight back keeps the finish and the chosen stops', () => {
    const hiker = hikerFrom(FONTANA).edits(edits.changeFinish(spot('Newfound Gap')));
    const week = hiker.edits(edits.chooseStop(hiker.dateOf(1), spot('Spence Field'))).walks();
    expect(hiker.does(changeDirection('SOBO')).walks().length).toBeGreaterThan(week.length);
    expect(hiker.does(changeDirection('NOBO')).walks()).toEqual(week);
  });
});

describe('Katahdin', () => {
  const CLIMB = /Katahdin, then to The Birches, 10.8 mi/;

  describe.each(['Katahdin', 'The Birches', 'Katahdin Stream Campground'])('%s, typed', typed => {
    test.each([
      ['northbound', 'NOBO', 'NOBO'],
      ['southbound', 'SOBO', 'SOBO'],
      ['and then southbound', 'NOBO', 'SOBO'],
      ['and then northbound', 'SOBO', 'NOBO'],
    ])('at 7 PM %s, is the foot with the climb to come', (_, direction, turnedTo) => {
      const hiker = hikerFrom(typed, { hour: 19, direction }).does(changeDirection(turnedTo));
      expect(hiker.walks()[0]).toBe('The Birches');
      expect(hiker.row(1).label).toMatch(CLIMB);
    });
  });

  test('a later usual time keeps the way down and its storm', () => {
    const hiker = hikerFrom('The Birches', { weather: [[12, 13, STORM]] })
      .at(12)
      .says(2197.9);
    hiker.edits(edits.changeUsualDay({ leavingHour: 15 }));
    expect([milesOn(hiker, 0), hiker.pills()]).toEqual([5.4, ['Thunder 12–1 PM']]);
  });

  test('turning north after the climb leaves the hiker at its foot', () => {
    const hiker = hikerFrom('Katahdin', { direction: 'SOBO' }).at(24 + 7);
    expect(hiker.does(changeDirection('NOBO')).walks()[0]).toMatch(/^The Birches/);
  });
});

describe('no edit to one day makes a double day of another', () => {
  test("tomorrow's earlier time, and then a zero today", () => {
    const hiker = hikerFrom('Clyde Smith', {
      midnight: JULY_13,
      weather: onSummits([36, 42, STORM]),
    });
    const [time] = hiker.select(selectOptionsOn, hiker.dateOf(1));
    const today = hiker.walks()[0];
    hiker.edits(time.edit).edits(edits.takeZero(hiker.dateOf(0), true));
    expect([hiker.walks()[1], hiker.leavesAt(1)]).toEqual([today, 32]);
    expect(hiker.edits(edits.takeZero(hiker.dateOf(0), false)).leavesAt(1)).toBeLessThan(32);
  });

  test('a chosen stop is set aside by a zero, and returns', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseStop(hiker.dateOf(1), spot('Double Spring Gap')));
    expect(milesOn(hiker.edits(edits.takeZero(hiker.dateOf(0), true)), 1)).toBe(15);
    hiker.edits(edits.takeZero(hiker.dateOf(0), false));
    expect(hiker.walks()[1]).toBe('Russell Field > Double Spring Gap');
  });

  test.each([
    // Fontana is 17.9 mi from Spence Field and 24.2 from Derrick Knob; the limit is 22.5.
    ['Spence Field', true],
    ['Derrick Knob', false],
  ])('after a zero, a stop at %s holds: %s', (stop, holds) => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseStop(hiker.dateOf(1), spot(stop)));
    hiker.edits(edits.takeZero(hiker.dateOf(0), true));
    expect(hiker.walks()[1].endsWith(stop)).toBe(holds);
  });

  test('a long day that was chosen holds while it begins where it did', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseStop(hiker.dateOf(0), spot('Silers Bald Shelter')));
    expect(milesOn(hiker.edits(edits.changeUsualDay({ pace: 8 })), 0)).toBe(29.7);
  });

  test('choosing a time chooses no stop', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseLeaving(hiker.dateOf(0), hiker.timeAt(7)));
    expect(hiker.edits(edits.changeUsualDay({ pace: 12 })).walks()[0]).toMatch(/Mollies Ridge$/);
  });
});

describe('the usual stop', () => {
  test("with no site near, is a town's road", () => {
    expect(hikerFrom('Hampton').walks().join()).toMatch(/> Damascus/);
    expect(hikerFrom('Hampton').walks().join()).not.toMatch(/mile \d/);
  });

  test('is one that is reached by dark, if there is one', () => {
    const hiker = hikerFrom('Partnership', { pace: 18, midnight: OCTOBER_15 });
    expect(
      hiker
        .days()
        .slice(0, 5)
        .filter(day => day.arrivesAfterDark),
    ).toEqual([]);
  });

  test('is cut short by dark after a later departure, on any day', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseLeaving(hiker.dateOf(1), hiker.timeAt(24 + 14)));
    expect(hiker.walks()[1]).toBe('Russell Field > Derrick Knob');
  });

  test('but one that is chosen in spite of the dark stands', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 });
    hiker.edits(edits.chooseLeaving(hiker.dateOf(0), hiker.timeAt(14)));
    hiker.edits(edits.chooseStop(hiker.dateOf(0), spot('Russell Field')));
    expect(hiker.row().label).toMatch(/to Russell Field, .+after dark/);
  });

  test.each([
    [12, 2],
    [21, 3],
  ])('at %i miles a day, is walked to at %i mph', (pace, mph) => {
    expect(hikerFrom(FONTANA, { pace }).days()[0].leg.mph).toBe(mph);
  });

  // The figures are those of docs/ahead.md.
  test.each([15, 18])('at %i miles a day, under 1 in 100 October days ends after dark', pace => {
    const moment = direction => momentAt(OCTOBER_15, direction);
    const legs = ['NOBO', 'SOBO'].flatMap(direction =>
      SITES.flatMap(start => {
        const plan = typeStart({ ...NO_PLAN, pace }, spotOf(start), moment(direction));
        return timelineAt(plan, moment(direction))
          .legs.slice(0, 5)
          .filter(({ to }) => to.mile > 0 && to.mile < 2192);
      }),
    );
    const isAfterDark = ({ to, date, arrivesAt }) => {
      const { lat, lon } = minBy(SITES, ({ mile }) => Math.abs(mile - to.mile));
      return arrivesAt > getTimes(new Date(`${date}T16:00Z`), lat, lon).dusk;
    };
    expect(legs.filter(isAfterDark).length / legs.length).toBeLessThan(0.01);
    expect(Math.abs(sumBy(legs, 'miles') / legs.length / pace - 1)).toBeLessThan(0.07);
  });
});

describe('"I\'m here"', () => {
  const walking = () => hikerFrom(FONTANA, { pace: 15 });

  test("at today's stop ends the day there, and leaves the rest", () => {
    const week = walking().walks();
    expect(walking().at(13.3).says('Russell Field').walks().slice(0, 3)).toEqual([
      'Russell Field',
      ...week.slice(1, 3),
    ]);
  });

  test("on today's way keeps the stop, and times it from now", () => {
    const hiker = walking().at(14).says('Mollies Ridge');
    expect([hiker.walks()[0], hiker.leavesAt()]).toEqual(['Mollies Ridge > Russell Field', 14]);
  });

  test('further on than anyone could have walked is a new start', () => {
    expect(walking().at(6.5).says('Russell Field').walks()[0]).toBe('Russell Field > Silers Bald');
  });

  test("within a mile of this morning's spot is that very spot, with its zero", () => {
    const hiker = walking();
    hiker
      .edits(edits.takeZero(hiker.dateOf(0), true))
      .at(12)
      .says(166.9);
    expect(hiker.row().label).toContain('Zero, at Fontana Dam');
  });

  test.each([
    ['a ford', 'Wilson Valley', 2092.9],
    ['a ridge', 'Lakes of the Clouds', 1863.7],
  ])('but not across %s', (_, start, mile) => {
    expect(hikerFrom(start).at(9).says(mile).days()[0].leg.from).toEqual({ mile });
  });

  test('before a later time of leaving changes nothing', () => {
    const hiker = walking();
    hiker.edits(edits.chooseLeaving(hiker.dateOf(0), hiker.timeAt(10)));
    const week = hiker.walks();
    expect([hiker.at(9.9).says(FONTANA).walks(), hiker.leavesAt()]).toEqual([week, 10]);
  });

  test('at dusk between sites goes on to the next one', () => {
    expect(walking().at(20.6).says(180).walks()[0]).toBe('mile 180.0 > Russell Field');
  });
});

describe('the usual day', () => {
  test('changes from tomorrow once the hiker is on the way', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15 })
      .at(9.5)
      .edits(edits.changeUsualDay({ pace: 4 }));
    expect(hiker.walks().slice(0, 2)).toEqual([
      'Fontana Dam > Russell Field',
      'Russell Field > Spence Field',
    ]);
  });

  test.each([{ pace: 30 }, { mph: 1 }])('%j on day 4 leaves the past alone', change => {
    const hiker = hikerFrom(FONTANA, { pace: 15 }).at(72 + 7);
    expect(hiker.edits(edits.changeUsualDay(change)).walks()[0]).toMatch(/^Icewater Spring > /);
  });

  test('a clock that was days ahead for a while takes nothing from the plan', () => {
    const hiker = hikerFrom(FONTANA, { pace: 15, mph: 2 });
    const week = hiker.edits(edits.takeZero(hiker.dateOf(1), true)).walks();
    hiker.at(20 * 24).edits(edits.changeUsualDay({ mph: 2 }));
    expect(hiker.at(7).walks()).toEqual(week);
    expect(hiker.select(planOf).pace).toBe(15);
  });
});

import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { getTimes } from 'suncalc';
import { selectOptionsOn, selectRidgeFacts } from '../../src/store/plan/selectors';
import { ROADS } from '../../src/store/trail/crossings';
import { SITES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { optionWordsOf } from '../../src/views/day/optionWords';
import { ridgeWordsOf } from '../../src/views/day/ridgeWords';
import { hikerFrom, JULY_13, onSummits, plain, STORM } from '../support/hiker';
import { MINUTE } from '../support/world';
import { airIn, settingsFor } from './held';
import { FOOT, minutesOf, SUMMIT, trailMile } from './stepper';

// The oracle walks each day a minute at a time, and reads the spells that the weather was made from.

const OCTOBER_18 = Date.parse('2027-10-18T04:00Z');
const AIRS = [
  { saysThunder: true },
  { saysThunder: true },
  { saysIce: true, chance: 25 },
  { gustMph: 41 },
  { tempF: 25, chance: 90, snowIn: 0.05 },
  { cover: null },
  { saysThunder: null },
];
const KINDS = {
  thunder: air => air.saysThunder,
  ice: air => air.saysIce && air.chance >= 20,
  gusts: air => air.gustMph >= 40,
};
const HUTS = ['Greenleaf Hut', 'Lakes of the Clouds Hut', 'Madison Spring Hut'];
/** The oracle's minutes are good to about two. */
const SLACK = 4;
/** A walk that ends at a ridge's edge is not on it, whatever its strides add up to. */
const HAIR_MI = 1e-6;

const CROSSINGS = ridges.flatMap(ridge =>
  ['NOBO', 'SOBO'].map(direction => ({ ridge, direction })),
);

const ridgeUnder = mile =>
  ridges.find(
    one =>
      trailMile(mile) > one.fromMile + 0.01 &&
      (trailMile(mile) < one.toMile - 0.01 || one.toMile === SUMMIT),
  );
const siteWith = ({ siteId }) => SITES.find(({ id }) => id === siteId);

function siteBefore({ ridge, direction }, count) {
  if (ridge.toMile === SUMMIT) return SITES.at(-1);
  return direction === 'NOBO'
    ? SITES.filter(({ mile }) => mile < ridge.fromMile).at(-count)
    : SITES.filter(({ mile }) => mile > ridge.toMile).at(count - 1);
}

const spell = fc
  .tuple(
    fc.nat(3),
    fc.integer({ min: 6, max: 17 }),
    fc.integer({ min: 1, max: 6 }),
    fc.constantFrom(...AIRS),
  )
  .map(([day, from, length, air]) => [24 * day + from, 24 * day + from + length, air]);

const conditions = fc.record({
  sitesBack: fc.integer({ min: 1, max: 2 }),
  midnight: fc.constantFrom(JULY_13, OCTOBER_18),
  minute: fc.integer({ min: 180, max: 8 * 60 + 25 }),
  pace: fc.integer({ min: 8, max: 20 }),
  firstStorm: fc.integer({ min: 8, max: 15 }),
  spells: fc.array(spell, { maxLength: 6 }),
  picks: fc.tuple(fc.nat(2), fc.nat(2)),
});

function setOut(crossing, { sitesBack, midnight, minute, pace, firstStorm, spells: more }) {
  const spells = [[firstStorm, firstStorm + 3, AIRS[0]], ...more];
  const { id, mile, lat, lon } = siteBefore(crossing, sitesBack);
  const { direction } = crossing;
  const given = { midnight, hour: 3, pace, direction, dayCount: 12, weather: onSummits(...spells) };
  const hiker = hikerFrom({ mile, siteId: id }, given).at(minute / 60);
  const minutesAt = time => (time - midnight) / MINUTE;

  /** Each ridge of a walk, with the air of its margins, which `slack` minutes widen. */
  function crossingsOn(leg, slack) {
    const miles = minutesOf(leg).map(trailMile);
    const leaves = minutesAt(leg.departsAt);
    return ridges.flatMap(({ name, fromMile, toMile }) => {
      const isOn = at => at > fromMile + HAIR_MI && (at < toMile - HAIR_MI || toMile === SUMMIT);
      const [on, off] = [miles.findIndex(isOn), miles.findLastIndex(isOn) + 1];
      const from = Math.max(leaves + on - Math.max(60, on / 4) - slack, minute);
      const to = leaves + off + Math.max(60, off / 4) + slack;
      const airs = range(Math.floor(from / 60), Math.ceil(to / 60)).map(hour =>
        airIn(spells, hour),
      );
      const kinds = Object.keys(KINDS).filter(kind => airs.some(KINDS[kind]));
      return on < 0 ? [] : [{ name, date: leg.date, off: leaves + off, airs, kinds }];
    });
  }
  const duskOn = date => minutesAt(getTimes(new Date(`${date}T16:00Z`), lat, lon).dusk);
  return { hiker, minutesAt, crossingsOn, duskOn };
}

function minuteOf(clock) {
  const [, hour, minute, half] = /(\d+):(\d\d) (.M)/.exec(clock);
  return ((hour % 12) + (half === 'PM' ? 12 : 0)) * 60 + Number(minute);
}

const weekdayOn = date => new Date(`${date}T12:00Z`).toUTCString().slice(0, 3);

/** Takes one option on the first day that has any, and holds its words to what the hiker then meets. */
function takeOption(pick, { hiker, minutesAt, crossingsOn, duskOn }, given, seen) {
  const legs = () =>
    hiker
      .days()
      .slice(0, 5)
      .map(({ leg }) => leg);
  const before = legs();
  const index = before.findIndex(leg =>
    crossingsOn(leg, -SLACK).some(({ kinds }) => kinds.length > 0),
  );
  if (index < 0 || index > 2) return;
  const { date } = before[index];
  const options = hiker.select(selectOptionsOn, date);
  expect(options.at(-1).kind).toBe('zero');
  const option = options[pick % options.length];
  const lines = optionWordsOf(option, hiker.days()[index], hiker.units()).lines.map(plain);
  const isOnlyRidge = name =>
    hiker.days()[index].ridges.every(one => one.crossing.ridge.name === name);
  const onlyRidge = ridges.find(({ name }) => isOnlyRidge(name))?.name;
  seen.add(option.kind);

  hiker.edits(option.edit);
  const leg = legs()[index];
  if (option.kind === 'zero') {
    expect(leg.miles).toBe(0);
  } else {
    const arrival = minutesAt(leg.departsAt) + minutesOf(leg).length;
    expect(Math.abs(minuteOf(/[Aa]rrive (.+)/.exec(lines[0])[1]) - (arrival % 1440))).toBeLessThan(
      SLACK,
    );
    expect(minutesAt(leg.departsAt)).toBeGreaterThanOrEqual(given.minute);
    expect(arrival).toBeLessThan(duskOn(date) + 2 * SLACK);
    for (const { kinds, airs } of crossingsOn(leg, -SLACK)) {
      expect(kinds).toEqual([]);
      expect(airs.filter(air => air.saysThunder === null)).toEqual([]);
    }
    if (option.kind === 'time') expect(leg.to).toEqual(before[index].to);
    if (option.kind === 'shorter' && ridgeUnder(leg.to.mile)) {
      const { name, spurMi } = siteWith(leg.to);
      expect(HUTS.includes(name) ? given.midnight === JULY_13 : spurMi > 0).toBe(true);
    }
  }

  const laterOf = (some, slack) => some.slice(index + 1).flatMap(one => crossingsOn(one, slack));
  const known = laterOf(before, SLACK).flatMap(({ name, kinds }) => kinds.map(kind => name + kind));
  const putOff =
    option.kind === 'zero' ? crossingsOn(before[index], 0).map(({ name }) => name) : [];
  for (const { name, kinds, ...crossing } of laterOf(legs(), -SLACK)) {
    const isNamed = line =>
      line.includes(name) || (name === onlyRidge && / on (.+ )?it\b/.test(line));
    const said = lines.filter(line => line.startsWith(weekdayOn(crossing.date)) && isNamed(line));
    for (const kind of kinds.filter(one => putOff.includes(name) || !known.includes(name + one))) {
      expect([name, lines, said.join()]).toEqual([name, lines, expect.stringContaining(kind)]);
      seen.add(putOff.includes(name) ? 'put off' : 'newly concerned');
    }
  }
}

const settings = settingsFor(3);

test("over every ridge, each way, an option's outcome is what the hiker then meets, also for two in a row", () => {
  const seen = new Set();
  CROSSINGS.forEach((crossing, at) => {
    const property = fc.property(conditions, given => {
      const hike = setOut(crossing, given);
      given.picks.forEach(pick => takeOption(pick, hike, given, seen));
    });
    fc.assert(property, { ...settings, seed: settings.seed + at });
  });
  expect([...seen].sort()).toEqual(['newly concerned', 'put off', 'shorter', 'time', 'zero']);
});

test('after "I\'m here" anywhere on or before a stormy ridge, the quickest site is named', () => {
  let named = 0;
  CROSSINGS.forEach((crossing, at) => {
    const { fromMile, toMile } = crossing.ridge;
    const tenths = fc.integer({ min: 10 * fromMile - 15, max: Math.min(10 * toMile + 15, 21979) });
    const property = fc.property(tenths, tenth => {
      const start = siteBefore(crossing, 1);
      const given = {
        midnight: JULY_13,
        direction: crossing.direction,
        weather: onSummits([0, 24, STORM]),
      };
      const hiker = hikerFrom({ mile: start.mile, siteId: start.id }, { ...given, dayCount: 2 });
      const [day] = hiker
        .at(11)
        .says(tenth / 10)
        .days();
      const { from, mph } = day.leg;
      if (from.siteId || ROADS.some(({ mile }) => mile === from.mile) || day.ridges.length === 0)
        return;
      const minutesTo = site =>
        minutesOf({ from, to: { mile: site.mile, siteId: site.id }, mph }).length;
      const [first, second] = sortBy(
        SITES.filter(({ mile }) => Math.abs(mile - from.mile) < 20),
        minutesTo,
      );
      if (second && minutesTo(second) - minutesTo(first) < SLACK) return;
      const facts = hiker.select(selectRidgeFacts, day.leg.date);
      const [{ notes }] = ridgeWordsOf(day, facts, hiker.units());
      expect(notes.find(line => !line.startsWith('End of'))).toContain(first.name);
      named += 1;
    });
    fc.assert(property, { ...settings, seed: settings.seed + at });
  });
  expect(named).toBeGreaterThan(CROSSINGS.length);
});

test('of the 88 days that meet a storm from noon to 6, another time clears 51, and a shorter day the rest', () => {
  const near = SITES.filter(site =>
    ridges.some(({ fromMile }) => Math.abs(fromMile - site.mile) < 25),
  );
  const offers = ['NOBO', 'SOBO'].flatMap(direction =>
    // Southbound from Katahdin's foot is the same climb as northbound.
    near
      .filter(({ mile }) => direction === 'NOBO' || mile < FOOT)
      .map(({ id, mile }) => {
        const given = {
          midnight: JULY_13,
          hour: 2,
          dayCount: 2,
          weather: onSummits([12, 18, STORM]),
        };
        const hiker = hikerFrom({ mile, siteId: id }, { ...given, direction });
        return hiker.select(selectOptionsOn, '2027-07-13').map(({ kind }) => kind);
      }),
  );
  const count = isCounted => offers.filter(isCounted).length;
  expect([
    count(kinds => kinds.length > 0),
    count(kinds => kinds.includes('time')),
    count(kinds => kinds.join() === 'zero'),
  ]).toEqual([88, 51, 0]);
});

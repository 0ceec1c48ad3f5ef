import fc from 'fast-check';
import { legsFrom } from '../../src/store/plan/legs';
import { passingWeather } from '../../src/store/plan/legWeather';
import { SHELTERS } from '../../src/store/trail/places';
import { DAY, HOUR } from '../support/world';

const eastern = time => new Date(time).toLocaleString('sv-SE', { timeZone: 'America/New_York' });
const dateOf = time => eastern(time).slice(0, 10);
const clockOf = time =>
  eastern(time)
    .slice(11)
    .split(':')
    .reduce((sum, part, at) => sum + part / 60 ** at, 0);
const later = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
const tenths = mile => Math.round(mile * 10);

const gaps = SHELTERS.slice(1).map((north, at) => [SHELTERS[at].mile, north.mile]);
const longestGap = gaps.reduce((a, b) => (b[1] - b[0] > a[1] - a[0] ? b : a));

const hike = fc.record({
  mile: fc.oneof(
    fc.nat(21979).map(at => at / 10),
    fc.constantFrom(...SHELTERS.map(({ mile }) => mile)),
    fc.constantFrom(0, 0.2, 2192.5, 2197.9, 1520.5, ...longestGap),
  ),
  pace: fc.oneof(fc.integer({ min: 4, max: 30 }), fc.constant(4)),
  direction: fc.constantFrom('NOBO', 'SOBO'),
  setAt: fc
    .tuple(fc.constantFrom('2027-03-12', '2027-11-05', '2027-07-01'), fc.nat(4 * 24 * 4))
    .map(([date, quarters]) => Date.parse(date) + (quarters * HOUR) / 4),
  wait: fc.oneof(fc.constant(0), fc.nat(7)),
  elapsed: fc.oneof(fc.constant(0), fc.nat(20)),
});

/** The plan's rules, by brute force in tenths of a mile walked. */
function expected({ mile, pace, direction, setAt, wait, elapsed }) {
  const walked = at => (direction === 'NOBO' ? tenths(at) : 21979 - tenths(at));
  const sites = SHELTERS.map(shelter => walked(shelter.mile));
  const today = later(dateOf(setAt), elapsed);
  const days = [];
  for (let at = walked(mile), day = wait; at < 21979; day += 1) {
    const hours = day === 0 ? Math.min(Math.max(18 - clockOf(setAt), 0), 10) : 10;
    const miss = stop => Math.round(Math.abs(stop - at - pace * hours) * 100);
    const choices = [...sites, 21979].filter(stop => stop > at || (stop === at && hours < 10));
    const to = hours === 0 ? at : choices.sort((a, b) => miss(a) - miss(b) || a - b)[0];
    days.push({
      date: later(dateOf(setAt), day),
      from: at,
      to,
      begins: hours === 0 ? clockOf(setAt) : 18 - hours,
    });
    at = to;
    if (day > 40) break;
  }
  const coming = days.filter(({ date }) => date >= today && date < later(today, 15));
  return { today, walked, days: coming.filter(({ to }) => to - coming[0].from <= 1000) };
}

test('any start, pace, direction and time follow the rules', () => {
  const property = fc.property(hike, input => {
    const { mile, pace, direction, setAt, wait } = input;
    const { today, walked, days } = expected(input);
    const { legs } = legsFrom(
      { mile, setAt, leaveOn: later(dateOf(setAt), wait) },
      pace,
      direction,
      today,
    );
    expect(
      legs.map(leg => ({
        date: leg.date,
        from: walked(leg.fromMile),
        to: walked(leg.toMile),
        begins: clockOf(leg.beginsAt),
      })),
    ).toEqual(days);
    for (const leg of legs) {
      expect(leg.stop?.kind).not.toBe('highPoint');
      expect(leg.stop !== undefined || leg.endsTrail || leg.miles === 0).toBe(true);
      // No crossing is given an hour of another day.
      const times = leg.passed.flatMap(place => passingWeather(leg, place).time ?? []);
      expect(times.map(dateOf).filter(date => date !== leg.date)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

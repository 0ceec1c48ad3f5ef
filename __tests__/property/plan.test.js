import fc from 'fast-check';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { toDay, toHour } from '../../src/store/forecasts/figures';
import { packHours } from '../../src/store/forecasts/hours';
import { daysOf } from '../../src/store/plan/days';
import * as edits from '../../src/store/plan/edits';
import { timelineOf } from '../../src/store/plan/legs';
import { NO_PLAN } from '../../src/store/plan/plan';
import { spotAtMile, spotOf } from '../../src/store/plan/spot';
import { PLACES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { dateAt, FOOT, stepThrough, SUMMIT, trailMile } from './stepper';
import { DAY, HOUR, MINUTE } from '../support/world';

const numRuns = Number(process.env.SEQUENCES ?? 200);
const SAVED_DAYS = 14;
// A plain week, and the weeks in which the clocks go forward and back.
const MIDNIGHTS = ['2027-05-10T04:00Z', '2027-03-12T05:00Z', '2027-11-05T04:00Z'].map(Date.parse);

const roll = (...numbers) =>
  Math.abs(Math.sin(numbers.reduce((sum, one) => sum * 1.37 + one, 1)) * 9973) % 1;
const hasThunder = (place, time) => roll(PLACES.indexOf(place), time / HOUR) < 0.08;
const isSaved = place => roll(PLACES.indexOf(place)) < 0.8;
const SAVED = PLACES.filter(isSaved);

const forecastsFrom = memoize(midnight => {
  const times = range(SAVED_DAYS * 24).map(hour => midnight + hour * HOUR);
  const days = [...new Set(times.map(dateAt))].map(date => toDay(date, { highF: 60, lowF: 60 }));
  const forecastOf = place => ({
    placeId: place.id,
    fetchedAt: midnight,
    days,
    packedHours: packHours(
      times.map(time =>
        toHour(time, { tempF: 60, cover: 'clear', saysThunder: hasThunder(place, time) }),
      ),
    ),
  });
  return Object.fromEntries(SAVED.map(place => [place.id, forecastOf(place)]));
});

/** The saved places whose weather the hiker has at this point. Near ties are left out. */
function placesFor({ mile, siteId }) {
  const own = SAVED.find(({ id }) => id === siteId);
  if (own) return [own];
  const here = trailMile(mile);
  const gap = place => Math.abs(place.mile - here);
  const near = SAVED.filter(place => gap(place) < 9.9).sort((a, b) => gap(a) - gap(b));
  const rival = near.find(({ mile: other }) => other !== near[0].mile);
  const nearest =
    rival && gap(rival) - gap(near[0]) < 0.1 ? [] : near.filter(one => one.mile === near[0].mile);
  const ridge =
    !siteId &&
    ridges.find(({ fromMile, toMile }) => here > fromMile + 0.05 && here < toMile - 0.05);
  return [...nearest, ...SAVED.filter(({ id }) => ridge && ridge.highPointIds.includes(id))];
}

const startSpot = fc.oneof(
  fc.constantFrom(...PLACES).map(spotOf),
  fc.constantFrom(...PLACES.slice(0, 4), ...PLACES.slice(-5)).map(spotOf),
  fc
    .oneof(fc.nat(21979), fc.integer({ min: 21850, max: 21979 }), fc.nat(200))
    .map(tenths => spotAtMile(tenths / 10)),
);
const usualDay = fc.record(
  {
    pace: fc.integer({ min: 4, max: 30 }),
    mph: fc.constantFrom(1, 2, 2.75, 4),
    leavingHour: fc.constantFrom(3, 5.5, 8, 13, 20),
  },
  { requiredKeys: [] },
);
const edit = fc.record({
  afterMinutes: fc.oneof(fc.nat(60), fc.nat(24 * 60)),
  name: fc.constantFrom(
    'usual',
    'usual',
    'turn',
    'firstDay',
    'stop',
    'giveBack',
    'leave',
    'zero',
    'unzero',
  ),
  usual: usualDay,
  day: fc.constantFrom(0, 0, 1, 2),
  pick: fc.nat(5),
});

function applyEdit(hike, { name, usual, day, pick }) {
  const { plan, now, direction } = hike;
  const moment = { now, today: dateAt(now), direction };
  const leg = legsOf(hike).filter(({ date }) => date >= moment.today)[day];
  if (name === 'usual') return { plan: edits.changeUsualDay(plan, usual, moment) };
  if (name === 'turn')
    return {
      plan: edits.turnRound(plan, moment),
      direction: direction === 'NOBO' ? 'SOBO' : 'NOBO',
    };
  if (!leg) return {};
  if (name === 'firstDay') return { plan: edits.changeFirstDay(plan, leg.date, moment) };
  if (name === 'giveBack') return { plan: edits.giveStopBack(plan, leg.date, moment) };
  if (name === 'leave') {
    const time = Math.max(now, leg.departsAt + (pick - 3) * HOUR);
    return dateAt(time) === leg.date
      ? { plan: edits.chooseLeaving(plan, leg.date, time, moment) }
      : {};
  }
  if (name !== 'stop') return { plan: edits.takeZero(plan, leg.date, name === 'zero', moment) };
  const sites = PLACES.filter(({ kind }) => kind !== 'highPoint');
  const ahead =
    direction === 'NOBO'
      ? sites.filter(({ mile }) => mile >= leg.from.mile)
      : sites.filter(({ mile }) => mile <= leg.from.mile).reverse();
  return ahead[pick]
    ? {
        plan: edits.chooseStop(plan, leg.date, spotOf(ahead[pick]), moment),
        correctsThePast: day === 0,
      }
    : {};
}

const timelineAt = ({ plan, direction, now }) => timelineOf(plan, direction, dateAt(now));
const legsOf = hike => timelineAt(hike).legs;

// One object for every hike and edit, so that a day that is wrongly remembered is caught.
const heldFrom = memoize(midnight => ({ forecasts: forecastsFrom(midnight), rainfall: {} }));

function checkHike(hike, midnight, tally) {
  const { now } = hike;
  const timeline = timelineAt(hike);
  const days = daysOf(timeline, heldFrom(midnight), { now, today: dateAt(now) });
  const { spotAt, arrivals } = stepThrough(timeline.legs);

  timeline.legs.forEach((leg, index) => {
    const next = timeline.legs[index + 1];
    if (next) expect([next.from, next.departsAt]).toEqual([leg.to, leg.endsAt]);
    expect(Math.abs(leg.arrivesAt - arrivals[index])).toBeLessThan(3 * MINUTE);
    expect(leg.to.mile > FOOT && leg.to.mile < 2 * SUMMIT - FOOT - 0.01).toBe(false);
  });

  const missed = [];
  const end = Math.min(days.at(-1)?.leg.endsAt ?? 0, now + 3 * DAY);
  for (let time = now + MINUTE / 2; time < end; time += MINUTE) {
    const owner = days.findLast(({ leg }) => leg.departsAt <= time)?.weather ?? days[0].before;
    const spans = owner.hazards.find(({ kind }) => kind === 'thunder')?.spans ?? [];
    const hour = Math.floor(time / HOUR) * HOUR;
    if (!placesFor(spotAt(time)).some(place => hasThunder(place, hour))) continue;
    tally.stormyMinutes += 1;
    if (!spans.some(({ from, to }) => from <= time && time < to)) missed.push(new Date(time));
  }
  expect(missed).toEqual([]);
}

test('the hiker is always in one spot, its hazards are on that day, and no edit moves the past', () => {
  const tally = { stormyMinutes: 0, endedWalks: 0 };
  const property = fc.property(
    fc.record({
      spot: startSpot,
      midnight: fc.constantFrom(...MIDNIGHTS),
      minute: fc.nat(24 * 60 - 1),
      direction: fc.constantFrom('NOBO', 'SOBO'),
      usual: usualDay,
    }),
    fc.array(edit, { maxLength: 6 }),
    ({ spot, midnight, minute, direction, usual }, changes) => {
      const now = midnight + minute * MINUTE;
      let hike = {
        now,
        direction,
        plan: edits.startAt({ ...NO_PLAN, ...usual }, spot, { now, today: dateAt(now) }),
      };
      checkHike(hike, midnight, tally);
      for (const change of changes) {
        hike = { ...hike, now: hike.now + change.afterMinutes * MINUTE };
        const before = legsOf(hike);
        const { correctsThePast, ...changed } = applyEdit(hike, change);
        hike = { ...hike, ...changed };
        checkHike(hike, midnight, tally);
        if (correctsThePast) continue;

        // A walk that is under way may be called off, or timed afresh, but only that one.
        const walking = before.find(leg => leg.departsAt <= hike.now && hike.now < leg.arrivesAt);
        const was = stepThrough(before).spotAt(hike.now);
        const is = stepThrough(legsOf(hike)).spotAt(hike.now);
        const moved = Math.abs(trailMile(is.mile) - trailMile(was.mile));
        if (!walking) {
          tally.endedWalks += before.some(leg => leg.miles > 0 && leg.arrivesAt <= hike.now);
          expect(moved).toBeLessThan(0.01);
        } else if (['usual', 'turn', 'giveBack'].includes(change.name)) {
          expect(moved).toBeLessThan(hike.now - walking.departsAt < 30 * MINUTE ? 4 : 0.15);
        }
      }
    },
  );
  fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns, includeErrorInReport: true });
  expect(tally.stormyMinutes).toBeGreaterThan(numRuns * 100);
  expect(tally.endedWalks).toBeGreaterThan(numRuns / 4);
});

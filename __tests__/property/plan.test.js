import fc from 'fast-check';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import * as v from 'valibot';
import { toDay, toHour } from '../../src/store/forecasts/figures';
import { packHours } from '../../src/store/forecasts/hours';
import { reportHere, turnRound, typeStart } from '../../src/store/plan/route/answers';
import * as edits from '../../src/store/plan/route/edits';
import { NO_PLAN, PlanSchema } from '../../src/store/plan/route/plan';
import { applyEdit, settled, timelineAt } from '../../src/store/plan/route/settling';
import { spotAtMile, spotOf } from '../../src/store/plan/route/spot';
import { planEdited } from '../../src/store/plan/slice';
import { changeDirection, editPlan, undoPlanEdit } from '../../src/store/plan/thunks';
import { daysOf } from '../../src/store/plan/weather/days';
import { settingsChanged } from '../../src/store/settings/slice';
import { PLACES, SITES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { createWorld, DAY, HOUR, MINUTE } from '../support/world';
import { momentAt } from './held';
import { dateAt, FOOT, stepThrough, SUMMIT, trailMile } from './stepper';

const numRuns = Number(process.env.SEQUENCES ?? 80);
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
    'leave',
    'zero',
    'unzero',
    'now',
    'here',
  ),
  usual: usualDay,
  day: fc.constantFrom(0, 0, 1, 2),
  pick: fc.nat(5),
});

const momentOf = ({ now, direction }) => momentAt(now, direction);
const timelineOf = hike => timelineAt(hike.plan, momentOf(hike));
const legsOf = hike => timelineOf(hike).legs;

function placesFrom({ mile }, direction, places) {
  if (direction === 'NOBO') return places.filter(place => place.mile >= mile);
  return places.filter(place => place.mile <= mile).reverse();
}

function editOf(hike, { name, usual, day, pick }) {
  const leg = legsOf(hike).filter(({ date }) => date >= dateAt(hike.now))[day];
  if (name === 'usual') return edits.changeUsualDay(usual);
  if (name === 'now') return edits.chooseLeaving(dateAt(hike.now), hike.now);
  if (!leg) return undefined;
  if (name === 'firstDay') return edits.changeFirstDay(leg.date);
  if (name === 'zero' || name === 'unzero') return edits.takeZero(leg.date, name === 'zero');
  if (name === 'leave') {
    const time = leg.departsAt + (pick - 3) * HOUR;
    return dateAt(time) === leg.date ? edits.chooseLeaving(leg.date, time) : undefined;
  }
  const place = placesFrom(leg.from, hike.direction, name === 'here' ? PLACES : SITES)[pick];
  if (!place) return undefined;
  if (name === 'here') return reportHere(spotOf(place));
  return edits.chooseStop(leg.date, spotOf(place));
}

function edited(hike, change) {
  const moment = momentOf(hike);
  if (change.name === 'turn') {
    const direction = hike.direction === 'NOBO' ? 'SOBO' : 'NOBO';
    return { ...hike, direction, plan: turnRound(settled(hike.plan, moment), moment) };
  }
  const chosen = editOf(hike, change);
  return { ...hike, plan: chosen ? applyEdit(chosen, hike.plan, moment) : hike.plan };
}

const beginning = fc.record({
  spot: startSpot,
  midnight: fc.constantFrom(...MIDNIGHTS),
  minute: fc.nat(24 * 60 - 1),
  direction: fc.constantFrom('NOBO', 'SOBO'),
  usual: usualDay,
});

function begin({ spot, midnight, minute, direction, usual }) {
  const now = midnight + minute * MINUTE;
  return {
    now,
    direction,
    plan: typeStart({ ...NO_PLAN, ...usual }, spot, momentAt(now, direction)),
  };
}

// One object for every hike and edit, so that a day that is wrongly remembered is caught.
const heldFrom = memoize(midnight => ({
  forecasts: forecastsFrom(midnight),
  byFord: {},
  snowByPlace: {},
  pastSnowByPlace: {},
}));

function checkHike(hike, midnight, tally) {
  const { now } = hike;
  const timeline = timelineOf(hike);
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
    // A wait at a road is spent off the trail.
    if (!owner && timeline.legs.some(({ rest, to }) => rest === 'waiting' && !to.siteId)) continue;
    const spans = owner.hazards.find(({ kind }) => kind === 'thunder')?.spans ?? [];
    const hour = Math.floor(time / HOUR) * HOUR;
    if (!placesFor(spotAt(time)).some(place => hasThunder(place, hour))) continue;
    tally.stormyMinutes += 1;
    if (!spans.some(({ from, to }) => from <= time && time < to)) missed.push(new Date(time));
  }
  expect(missed).toEqual([]);
}

const settings = { seed: Number(process.env.SEED ?? 1), numRuns, includeErrorInReport: true };

test("by the timetable the hiker is always in one spot, and that spot's hazards are on its day", () => {
  const tally = { stormyMinutes: 0 };
  const property = fc.property(beginning, fc.array(edit, { maxLength: 6 }), (given, changes) => {
    let hike = begin(given);
    checkHike(hike, given.midnight, tally);
    for (const change of changes) {
      hike = edited({ ...hike, now: hike.now + change.afterMinutes * MINUTE }, change);
      checkHike(hike, given.midnight, tally);
      expect(v.parse(PlanSchema, hike.plan)).toEqual(hike.plan);
    }
  });
  fc.assert(property, settings);
  expect(tally.stormyMinutes).toBeGreaterThan(numRuns * 100);
});

test('Undo restores the plan and the direction exactly, on the disk too', async () => {
  const world = await createWorld();
  const store = world.start();
  await world.until(() => expect(store.getState().session.ready).toBe(true));
  async function stored() {
    await world.pass(0);
    return ['plan', 'settings'].map(key => JSON.parse(world.device.disk.get(`sample:${key}`)));
  }
  const property = fc.asyncProperty(
    beginning,
    fc.array(edit, { maxLength: 4 }),
    async (given, changes) => {
      const begun = begin(given);
      jest.setSystemTime(begun.now);
      store.dispatch(settingsChanged({ direction: given.direction }));
      store.dispatch(planEdited(begun.plan));
      for (const change of changes) {
        jest.setSystemTime(Date.now() + change.afterMinutes * MINUTE);
        const {
          plan,
          settings: { direction },
        } = store.getState();
        const chosen = editOf({ plan, direction, now: Date.now() }, change) ?? (same => same);
        const action =
          change.name === 'turn'
            ? changeDirection(direction === 'NOBO' ? 'SOBO' : 'NOBO')
            : editPlan(chosen);
        const before = await stored();
        store.dispatch(action);
        store.dispatch(undoPlanEdit());
        expect(await stored()).toEqual(before);
        store.dispatch(action);
      }
    },
  );
  await fc.assert(property, settings).finally(world.end);
});

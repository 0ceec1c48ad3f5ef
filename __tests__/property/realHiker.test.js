import fc from 'fast-check';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { getTimes } from 'suncalc';
import * as v from 'valibot';
import * as edits from '../../src/store/plan/route/edits';
import { PlanSchema } from '../../src/store/plan/route/plan';
import { FORDS } from '../../src/store/trail/crossings';
import { PLACES, SITES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { alertOver, hikerFrom } from '../support/hiker';
import { HOUR } from '../support/world';
import { settingsFor } from './held';
import { dateAt, minutesOf } from './stepper';

// A hiker who keeps their own time and place, and tells the app only sometimes. The oracle reads
// what the screen would show, and works out the rest from the tables.

// A plain week, and the weeks in which the clocks go forward and back.
const MIDNIGHTS = ['2027-05-10T04:00Z', '2027-03-12T05:00Z', '2027-11-05T04:00Z'].map(Date.parse);
const HAZARDS = [
  [{ saysThunder: true }, /thunder/i],
  [{ gustMph: 60 }, /gusts/i],
  [{ tempF: 5 }, /feels/i],
];
const FAIR = [];
const HOURS = 60;

const event = fc.record({ miles: fc.nat(250), hour: fc.nat(HOURS), kind: fc.nat(2) });
const step = fc.record({
  minutes: fc.oneof(fc.nat(90), fc.nat(8 * 60)),
  // Of the usual speed: never gone, dawdling, on time or racing.
  effort: fc.constantFrom(0, 0, 0.3, 1, 2),
  deed: fc.constantFrom(
    ...['nothing', 'nothing', 'nothing', 'tell', 'tell', 'usual', 'firstDay'],
    ...['stop', 'leave', 'zero', 'unzero', 'finish'],
  ),
  day: fc.constantFrom(0, 0, 1, 2),
  pick: fc.nat(5),
});
const hike = fc.record({
  start: fc.oneof(
    fc.constantFrom(...SITES.filter(({ mile }) => mile > 150 && mile < 2050)),
    fc.constantFrom(...SITES.filter(({ mile }) => mile > 1790 && mile < 2050)),
    fc.constantFrom(...SITES.filter(({ mile }) => mile > 2040 && mile < 2100)),
  ),
  direction: fc.constantFrom('NOBO', 'SOBO'),
  midnight: fc.constantFrom(...MIDNIGHTS),
  hour: fc.nat(12),
  pace: fc.integer({ min: 6, max: 22 }),
  storms: fc.array(event, { minLength: 4, maxLength: 12 }),
  warning: event,
  downpourAt: fc.nat(30),
  steps: fc.array(step, { minLength: 5, maxLength: 10 }),
});

/** The places whose weather a point of the trail has: the nearest, and on a ridge its high points. */
function placesAt(mile) {
  const ridge = ridges.find(({ fromMile, toMile }) => mile > fromMile && mile < toMile);
  const nearest = minBy(PLACES, place => Math.abs(place.mile - mile));
  const summits = PLACES.filter(({ id }) => ridge?.highPointIds.includes(id));
  return Math.abs(nearest.mile - mile) < 10 ? [nearest, ...summits] : summits;
}

function setOut({ start, direction, midnight, hour, pace, storms, warning, downpourAt }) {
  const sign = direction === 'NOBO' ? 1 : -1;
  const mileOf = ({ miles }) => start.mile + (sign * miles) / 10;
  const spells = new Map();
  for (const one of storms) {
    const place = placesAt(mileOf(one)).at(-1);
    const others = (spells.get(place) ?? []).filter(([from]) => from !== one.hour);
    spells.set(place, [...others, [one.hour, one.hour + 1, HAZARDS[one.kind][0]]]);
  }
  const warned = { from: mileOf(warning) - 3, to: mileOf(warning) + 3, hour: warning.hour };
  const hoursOf = from => [from, from + 4].map(one => midnight + one * HOUR);
  const inches = range(300).map(at => (at === 96 + downpourAt ? 1.2 : 0));
  const series = { fetchedAt: midnight, from: midnight - 96 * HOUR, inches };
  const hiker = hikerFrom(
    { mile: start.mile, siteId: start.id },
    {
      midnight,
      hour,
      direction,
      pace,
      dayCount: 14,
      weather: place => spells.get(place) ?? FAIR,
      alerts: [alertOver([warned.from, warned.to], ...hoursOf(warned.hour))],
      rainfall: Object.fromEntries(FORDS.map(({ name }) => [name, series])),
    },
  );

  /** What a hiker anywhere on these miles, in these hours, could meet. */
  function dangersOn(a, b, from, to) {
    const [south, north] = [Math.min(a, b), Math.max(a, b)];
    const isOpen = (first, length) => first + length > from && first < to;
    const met = new Set(range(south + 0.03, north, 0.2).flatMap(placesAt));
    const hazards = [...met]
      .flatMap(place => spells.get(place) ?? [])
      .filter(([first]) => isOpen(first, 1))
      .map(([, , air]) => HAZARDS.find(([one]) => one === air)[1]);
    const isWarned = warned.from < north && warned.to > south && isOpen(warned.hour, 4);
    const isWaded = FORDS.some(({ mile, ferry }) => !ferry && mile > south && mile < north);
    return [
      ...hazards,
      ...(isWarned ? [/Tornado Warning/] : []),
      ...(isWaded && isOpen(downpourAt, 24) ? [/may be high/] : []),
    ];
  }
  return { hiker, sign, dangersOn };
}

const sameSpot = (a, b) => a.mile === b.mile && a.siteId === b.siteId;

function editOf({ deed, day, pick }, hiker, sign) {
  const leg = hiker.days()[day]?.leg;
  if (!leg) return undefined;
  const ahead = SITES.filter(({ mile }) => sign * (mile - leg.from.mile) > 0);
  const site = (sign > 0 ? ahead : ahead.reverse())[deed === 'finish' ? pick + 3 : pick];
  const stop = site && { mile: site.mile, siteId: site.id };
  const time = leg.departsAt + (pick - 2) * HOUR;
  return {
    usual: edits.changeUsualDay([{ mph: 1 + pick / 2 }, { leavingHour: 5 + pick }][day % 2]),
    firstDay: edits.changeFirstDay(leg.date),
    finish: edits.changeFinish(day === 0 ? null : (stop ?? null)),
    stop: stop && edits.chooseStop(leg.date, stop),
    leave: dateAt(time) === leg.date && edits.chooseLeaving(leg.date, time),
    zero: edits.takeZero(leg.date, true),
    unzero: edits.takeZero(leg.date, false),
  }[deed];
}

test('what a hiker could meet today is named, wherever they are, and no edit moves them', () => {
  const tally = { dangers: new Set(), offTheTimetable: 0, edits: 0 };
  const property = fc.property(hike, given => {
    const { hiker, sign, dangersOn } = setOut(given);
    const hoursOf = time => (time - given.midnight) / HOUR;
    const legs = () => hiker.days().map(({ leg }) => leg);
    const chosen = new Set();
    let now = given.hour;
    let trueMile = given.start.mile;

    function checkToday() {
      const [day] = hiker.days();
      if (!day || day.leg.miles === 0 || (day.endsHike && !day.open)) return;
      const { leg } = day;
      const arrival = hoursOf(leg.departsAt) + minutesOf(leg).length / 60;
      const { lat, lon } = placesAt(leg.to.mile)[0] ?? given.start;
      const dusk = hoursOf(getTimes(new Date(`${leg.date}T17:00Z`), lat, lon).dusk);
      const until = Math.max(dusk - 0.1, arrival - 0.1, now + 3);
      const from = sign * Math.max(sign * trueMile, sign * leg.from.mile);
      if (sign * (leg.to.mile - from) <= 0) return;
      if (now > arrival) tally.offTheTimetable += 1;
      for (const words of dangersOn(from, leg.to.mile, now, until)) {
        expect(hiker.row().label).toMatch(words);
        expect(hiker.message()).toMatch(words);
        tally.dangers.add(String(words));
      }
    }

    function tell() {
      hiker.says(Math.round(trueMile * 10) / 10);
      const [{ from } = { from: { mile: trueMile } }] = legs();
      expect(Math.abs(from.mile - trueMile)).toBeLessThanOrEqual(1.4);
    }

    function checkEdit({ deed, day }, before, plan) {
      const after = legs();
      const [was, is] = [before[0], after.find(({ date }) => date === before[0].date)];
      if (!is) return;
      tally.edits += 1;
      expect([is.morning, is.from]).toEqual([was.morning, was.from]);
      const isNewWalk = is.miles > 0 && (was.miles === 0 || is.departsAt !== was.departsAt);
      if (isNewWalk) expect(hoursOf(is.departsAt)).toBeGreaterThanOrEqual(now - 0.001);

      const keyOf = ({ date, morning, to }) => JSON.stringify([date, morning.mile, to.mile]);
      const edited = after.find(({ date }) => date === before[day].date);
      const stop = deed === 'stop' && plan.choices[edited?.date]?.stop;
      if (stop) chosen.add(keyOf({ ...edited, to: stop }));
      // Spurs and a night off a ridge can add to the usual day, and Katahdin is a day of its own.
      const longest = Math.max(1.5 * plan.pace, plan.pace + 3) + 2.5;
      const doubled = after.filter(
        leg => leg.miles > longest && leg.to.mile < 2190 && !chosen.has(keyOf(leg)),
      );
      expect(doubled).toEqual([]);
    }

    checkToday();
    for (const one of given.steps) {
      const [planned] = legs();
      if (!planned || now > HOURS) return;
      const room = Math.max(sign * (planned.to.mile - trueMile), 0);
      trueMile += sign * Math.min(room, (one.effort * 1.5 * one.minutes) / 60);
      now += one.minutes / 60;
      hiker.at(now);
      const [later] = legs();
      // Time alone moves nobody, until the night is assumed.
      if (dateAt(hiker.timeAt(now)) === planned.date) expect(later).toEqual(planned);
      else if (later?.date > planned.date && !sameSpot(later.from, planned.to)) return;
      checkToday();

      const isAsked = one.day === 0 && hiker.days()[0]?.open?.isOnTheWay;
      if (one.deed === 'tell' || one.deed === 'firstDay' || isAsked) tell();
      const edit = editOf(one, hiker, sign);
      if (edit) {
        const before = legs();
        const plan = hiker.edits(edit).select(state => state.plan);
        expect(v.parse(PlanSchema, plan)).toEqual(plan);
        checkEdit(one, before, plan);
      }
      checkToday();
    }
  });
  const settings = settingsFor(150);
  fc.assert(property, settings);
  expect(tally.dangers.size).toBe(HAZARDS.length + 2);
  expect(Math.min(tally.offTheTimetable, tally.edits)).toBeGreaterThan(settings.numRuns / 5);
});

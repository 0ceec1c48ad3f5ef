import fc from 'fast-check';
import range from 'lodash/range';
import { getTimes } from 'suncalc';
import { optionsOn } from '../../src/store/plan/options/options';
import { reportHere, typeStart } from '../../src/store/plan/route/answers';
import { chooseStop } from '../../src/store/plan/route/edits';
import { NO_PLAN } from '../../src/store/plan/route/plan';
import { applyEdit, timelineAt } from '../../src/store/plan/route/settling';
import { spotOf } from '../../src/store/plan/route/spot';
import { daysOf } from '../../src/store/plan/weather/days';
import { waypointsOf } from '../../src/store/plan/weather/waypoints';
import { PLACES, SITES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { HOUR, MINUTE } from '../support/world';
import { airIn, heldFor, momentAt, settingsFor } from './held';
import { minutesOf, trailMile } from './stepper';

const JULY_13 = Date.parse('2027-07-13T04:00Z');
const MIDNIGHTS = [JULY_13, Date.parse('2027-10-18T04:00Z')];
const FAIR = [];
const AIRS = [
  { saysThunder: true },
  { saysThunder: true },
  { saysIce: true, chance: 25 },
  { gustMph: 41 },
  { gustMph: 95 },
  { tempF: 25, chance: 90, snowIn: 0.5 },
  { cover: null },
  { saysThunder: null },
];
const HUTS = ['Greenleaf Hut', 'Lakes of the Clouds Hut', 'Madison Spring Hut'];
/** The oracle's minutes are good to about two. */
const SLACK = 3;

const isNearRidge = ({ mile }) =>
  ridges.some(one => mile > one.fromMile - 8 && mile < one.toMile + 8);
const isOnRidge = ({ mile }) =>
  ridges.some(
    one =>
      trailMile(mile) > one.fromMile + 0.001 &&
      (trailMile(mile) < one.toMile - 0.001 || one.name === 'Katahdin'),
  );
const isHut = ({ siteId }) => HUTS.includes(PLACES.find(({ id }) => id === siteId)?.name);

const scenario = fc.record({
  start: fc.constantFrom(...SITES.filter(isNearRidge)),
  direction: fc.constantFrom('NOBO', 'SOBO'),
  midnight: fc.constantFrom(...MIDNIGHTS),
  minute: fc.oneof(fc.nat(8 * 60), fc.integer({ min: 8 * 60, max: 17 * 60 })),
  pace: fc.integer({ min: 6, max: 20 }),
  spells: fc.array(
    fc
      .tuple(
        fc.oneof(fc.integer({ min: 6, max: 18 }), fc.nat(40)),
        fc.integer({ min: 1, max: 8 }),
        fc.constantFrom(...AIRS),
      )
      .map(([from, length, air]) => [from, from + length, air]),
    { minLength: 1, maxLength: 4 },
  ),
  hasUntimedThunder: fc.constantFrom(false, false, false, false, true),
  unsavedOneIn: fc.constantFrom(0, 0, 0, 7),
  saysHereAfter: fc.option(fc.nat(3), { freq: 2 }),
  dayIndex: fc.constantFrom(0, 0, 0, 1),
});

/** A plan made at 3 AM and read later, perhaps after saying "I'm here" at one of the next places. */
function setUp({ start, direction, midnight, minute, pace, spells, ...rest }) {
  const isSaved = place => PLACES.indexOf(place) % rest.unsavedOneIn !== 0;
  const hasTimedThunder = day => range(24).some(hour => airIn(spells, day * 24 + hour).saysThunder);
  const isUntimed = day => rest.hasUntimedThunder && day === 0 && !hasTimedThunder(day);
  const held = heldFor(
    start,
    midnight,
    4,
    place => isSaved(place) && (place.kind === 'highPoint' ? spells : FAIR),
    ({ kind }, day) => ({ saysThunder: kind === 'highPoint' && isUntimed(day) }),
  );
  const moment = momentAt(midnight + Math.max(minute, 180) * MINUTE, direction);
  let plan = typeStart(
    { ...NO_PLAN, pace },
    spotOf(start),
    momentAt(midnight + 3 * HOUR, direction),
  );
  const here = PLACES[PLACES.indexOf(start) + (direction === 'NOBO' ? 1 : -1) * rest.saysHereAfter];
  if (rest.saysHereAfter !== null && here) plan = applyEdit(reportHere(spotOf(here)), plan, moment);
  const daysBy = some => daysOf(timelineAt(some, moment), held, moment);
  const day = daysBy(plan)[rest.dayIndex];
  const nowMinute = (moment.now - midnight) / MINUTE;

  /** In minutes from midnight, for a hiker who is this many minutes late. */
  function crossingsOf(walk, late = 0) {
    const miles = minutesOf(walk).map(trailMile);
    const leaves = (walk.departsAt - midnight) / MINUTE + late;
    return ridges.flatMap(ridge => {
      const isOn = mile => mile > ridge.fromMile && mile <= ridge.toMile;
      const [on, off] = [miles.findIndex(isOn), miles.findLastIndex(isOn) + 1];
      const isKnown = PLACES.some(place => ridge.highPointIds.includes(place.id) && isSaved(place));
      return on < 0 ? [] : [{ ridge, on: leaves + on, off: leaves + off, isKnown }];
    });
  }
  /** The hours still to come on those ridges, with `slack` minutes added at each end. */
  const hoursOn = (crossings, slack, since = nowMinute) =>
    crossings.flatMap(({ on, off, isKnown }) => {
      const [from, to] = [Math.max(on - slack, since), off + slack];
      return (from < to ? range(Math.floor(from / 60), Math.ceil(to / 60)) : []).map(hour => {
        const air = isKnown ? airIn(spells, hour) : { ...airIn(FAIR, hour), cover: null };
        return {
          ...air,
          hour,
          saysThunder: air.saysThunder || (isKnown && hour < 24 && isUntimed(0)) || air.saysThunder,
        };
      });
    });
  const dusk = date => getTimes(new Date(`${date}T16:00Z`), start.lat, start.lon).dusk.getTime();
  return { plan, moment, held, day, daysBy, crossingsOf, hoursOn, dusk, nowMinute };
}

const isIcy = air => air.saysIce && air.chance >= 20;
const isStormy = air => air.saysThunder || isIcy(air);
const gustsIn = hours => Math.max(0, ...hours.map(({ gustMph }) => (gustMph >= 40 ? gustMph : 0)));
const kindsIn = hours =>
  Object.entries({
    thunder: air => air.saysThunder,
    ice: isIcy,
    snow: air => air.snowIn > 0 && air.chance >= 30,
    gusts: air => air.gustMph >= 40,
  }).flatMap(([kind, has]) => (hours.some(has) ? kind : []));

const outcomeShown = (walk, met) => ({
  to: walk.to,
  miles: walk.miles,
  arrivesAt: walk.miles > 0 && walk.arrivesAt,
  hazards: walk.miles > 0 && met.hazards.map(({ kind }) => kind),
  gaps: walk.miles > 0 && met.gaps,
});

test('what stands beside each option and each stop is what the plan says after the tap', () => {
  let compared = 0;
  const property = fc.property(scenario, given => {
    const { plan, moment, held, day, daysBy } = setUp(given);
    if (!day || day.open?.isOnTheWay) return;
    const { date } = day.leg;
    const options = optionsOn(date, plan, held, moment)?.offered ?? [];
    const stops = waypointsOf(day, timelineAt(plan, moment), held, moment.now)
      .filter(({ kind, role }) => kind === 'stop' && role !== 'planned')
      .map(stop => ({ ...stop, edit: chooseStop(date, stop.walk.to) }));
    for (const choice of [...options, ...stops]) {
      const after = daysBy(applyEdit(choice.edit, plan, moment)).find(
        ({ leg }) => leg.date === date,
      );
      // A walk that runs into the next day's shares its hazards with that day.
      if (after.leg.arrivesAt > after.leg.endsAt) continue;
      expect(outcomeShown(choice.walk, choice.onTheWay)).toEqual(
        outcomeShown(after.leg, after.walk),
      );
      if (choice.stay) expect(choice.lowF).toBe(after.camp.lowF);
      compared += 1;
    }
  });
  const settings = settingsFor(150);
  fc.assert(property, settings);
  expect(compared).toBeGreaterThan(3 * settings.numRuns);
});

test('no option adds a forbidden hazard, waits on a ridge, newly ends after dark or rests on a missing hour', () => {
  const seen = new Set();
  const property = fc.property(scenario, given => {
    const { plan, moment, held, day, daysBy, crossingsOf, hoursOn, dusk, nowMinute } = setUp(given);
    if (!day || day.open?.isOnTheWay) return;
    const { leg } = day;
    const planned = hoursOn(crossingsOf(leg), SLACK, Math.floor(nowMinute / 60) * 60);
    const options = optionsOn(leg.date, plan, held, moment);
    const isInIt = kindsIn(hoursOn(crossingsOf(leg), -SLACK)).some(kind => kind !== 'snow');
    if (isInIt) expect(options).toBeDefined();

    for (const { kind, edit } of options?.offered ?? []) {
      seen.add(kind);
      const days = daysBy(applyEdit(edit, plan, moment)).map(one => one.leg);
      const after = days.find(({ date }) => date === leg.date);
      const waitsAtStart = kind === 'zero' || after.departsAt > leg.departsAt;
      if (waitsAtStart && isOnRidge(leg.from)) expect(isHut(leg.from)).toBe(true);
      if (kind === 'shorter' && isOnRidge(after.to)) expect(isHut(after.to)).toBe(true);

      const ours = crossingsOf(leg).map(({ ridge }) => ridge);
      const walked = kind === 'zero' ? days.find(({ date }) => date > leg.date) : after;
      const met = hoursOn(
        crossingsOf(walked).filter(({ ridge }) => ours.includes(ridge)),
        -SLACK,
      );
      expect(kindsIn(planned)).toEqual(expect.arrayContaining(kindsIn(met)));
      expect(gustsIn(met)).toBeLessThan(gustsIn(planned) + 10);
      if (kind === 'zero') continue;

      expect(met.filter(isStormy)).toEqual([]);
      const withMargins = hoursOn(crossingsOf(walked), 60 - SLACK);
      expect(
        withMargins.filter(
          air => air.saysThunder === null || (air.cover === null && air.chance < 20),
        ),
      ).toEqual([]);
      if (after.departsAt !== leg.departsAt)
        expect(after.departsAt).toBeGreaterThanOrEqual(moment.now);
      if (after.miles > 0) {
        expect(after.arrivesAt).toBeLessThan(
          Math.max(dusk(leg.date), leg.arrivesAt) + SLACK * MINUTE,
        );
      }
    }
  });
  fc.assert(property, settingsFor(500));
  expect([...seen].sort()).toEqual(['shorter', 'time', 'zero']);
});

test('of the 80 days that meet a storm from noon to 6, another time clears 60, and a shorter day the rest', () => {
  const storm = [[12, 18, { saysThunder: true }]];
  const offers = ['NOBO', 'SOBO'].flatMap(direction =>
    SITES.filter(site =>
      ridges.some(({ fromMile }) => Math.abs(fromMile - site.mile) < 35),
    ).flatMap(site => {
      const moment = momentAt(JULY_13 + 2 * HOUR, direction);
      const held = heldFor(site, JULY_13, 2, ({ kind }) => (kind === 'highPoint' ? storm : FAIR));
      const options = optionsOn(
        moment.today,
        typeStart(NO_PLAN, spotOf(site), moment),
        held,
        moment,
      );
      const clearing = options?.offered.filter(({ risks }) =>
        risks.every(({ near }) => near.length === 0),
      );
      return clearing
        ? [{ name: `${site.name} ${direction}`, kinds: clearing.map(({ kind }) => kind) }]
        : [];
    }),
  );
  expect(offers).toHaveLength(80);
  expect(offers.filter(({ kinds }) => kinds.includes('time'))).toHaveLength(60);
  expect(offers.filter(({ kinds }) => kinds.every(kind => kind === 'zero'))).toEqual([]);
});

import fc from 'fast-check';
import range from 'lodash/range';
import { getTimes } from 'suncalc';
import { toDay, toHour } from '../../src/store/forecasts/figures';
import { packHours } from '../../src/store/forecasts/hours';
import { daysOf } from '../../src/store/plan/days';
import { followAdvice, startAt } from '../../src/store/plan/edits';
import { timelineOf } from '../../src/store/plan/legs';
import { messageOf } from '../../src/store/plan/message';
import { NO_PLAN } from '../../src/store/plan/plan';
import { spotOf } from '../../src/store/plan/spot';
import { PLACES, SITES } from '../../src/store/trail/places';
import ridges from '../../src/store/trail/ridgeMiles.json';
import { HOUR, MINUTE } from '../support/world';
import { FAIR_HOUR } from './held';
import { dateAt, minutesOf, trailMile } from './stepper';

const options = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.SEQUENCES ?? 300),
  includeErrorInReport: true,
};
const MIDNIGHTS = ['2027-06-14T04:00Z', '2027-10-18T04:00Z'].map(Date.parse);

/** Each place has the spells that `spellsAt` gives it: [first hour, hour after the last, fields]. */
function heldFor(start, midnight, dayCount, spellsAt) {
  const times = range(dayCount * 24).map(hour => midnight + hour * HOUR);
  const days = range(dayCount).map(day => toDay(dateAt(midnight + day * 24 * HOUR), {}));
  const packed = new Map();
  const forecasts = PLACES.filter(({ mile }) => Math.abs(mile - start.mile) < 115).map(place => {
    const spells = spellsAt(place);
    const fieldsAt = hour =>
      spells.filter(([from, to]) => hour >= from && hour < to).map(spell => spell[2]);
    const hourAt = (time, hour) => toHour(time, Object.assign({ ...FAIR_HOUR }, ...fieldsAt(hour)));
    if (!packed.has(spells)) packed.set(spells, packHours(times.map(hourAt)));
    return [
      place.id,
      { placeId: place.id, fetchedAt: midnight, days, packedHours: packed.get(spells) },
    ];
  });
  return { forecasts: Object.fromEntries(forecasts), rainfall: {} };
}

const spellOf = (lastHour, fields) =>
  fc
    .tuple(fc.nat(lastHour), fc.integer({ min: 1, max: 9 }), fields)
    .map(([from, length, air]) => [from, from + length, air]);

describe('ridge advice', () => {
  const FIELDS = {
    thunder: { saysThunder: true },
    ice: { saysIce: true, chance: 25 },
    gusts: { gustMph: 45 },
  };
  const NONE = [];
  const nearRidges = SITES.filter(({ mile }) =>
    ridges.some(({ fromMile, toMile }) => mile > fromMile - 8 && mile < toMile + 8),
  );

  /** In minutes from leaving: when the hiker is on each ridge. */
  function crossingsOf(leg) {
    const miles = minutesOf(leg).map(trailMile);
    return ridges.flatMap(({ fromMile, toMile }) => {
      const isOn = mile => mile > fromMile && mile <= toMile;
      return miles.some(isOn)
        ? [{ on: miles.findIndex(isOn), off: miles.findLastIndex(isOn) + 1 }]
        : [];
    });
  }

  test('that is followed avoids what it names, and "no start" is true of every half hour', () => {
    const seen = {};
    const property = fc.property(
      fc.record({
        start: fc.constantFrom(...nearRidges),
        direction: fc.constantFrom('NOBO', 'SOBO'),
        midnight: fc.constantFrom(...MIDNIGHTS),
        minute: fc.oneof(fc.nat(7 * 60), fc.nat(14 * 60)),
        pace: fc.integer({ min: 6, max: 20 }),
        spells: fc.array(spellOf(20, fc.constantFrom(...Object.values(FIELDS))), {
          minLength: 1,
          maxLength: 3,
        }),
      }),
      ({ start, direction, midnight, minute, pace, spells }) => {
        const now = midnight + minute * MINUTE;
        const moment = { now, today: dateAt(now), direction };
        const held = heldFor(start, midnight, 2, ({ kind }) =>
          kind === 'highPoint' ? spells : NONE,
        );
        const dayOf = plan => daysOf(timelineOf(plan, direction, moment.today), held, moment)[0];
        const plan = startAt({ ...NO_PLAN, pace }, spotOf(start), moment);
        const { leg, advice } = dayOf(plan);
        const crossings = crossingsOf(leg);
        // The oracle's minutes are good to about two, which `slack` gives away or takes.
        const meets = (kind, departsAt, slack) =>
          crossings.some(({ on, off }) => {
            const from = (departsAt - midnight) / MINUTE + on - 60 - slack;
            const to = (departsAt - midnight) / MINUTE + off + Math.max(60, off / 4) + slack;
            return spells.some(
              ([first, end, air]) => air === FIELDS[kind] && first * 60 < to && end * 60 > from,
            );
          });
        const isFromKatahdin = leg.from.mile > 2192.5 && leg.from.mile < 2203;
        if (!advice) {
          if (!isFromKatahdin)
            expect(Object.keys(FIELDS).filter(kind => meets(kind, leg.departsAt, -3))).toEqual([]);
          return;
        }
        seen[advice.kind] = (seen[advice.kind] ?? 0) + 1;
        expect(advice.kinds).not.toEqual([]);

        if (advice.leaveAt) {
          const followed = dayOf(followAdvice(plan, leg.date, advice.leaveAt, moment)).leg;
          expect([followed.to, followed.departsAt]).toEqual([leg.to, advice.leaveAt]);
          expect(advice.first).toBeGreaterThanOrEqual(now);
          for (const time of range(advice.first, advice.last + 1, HOUR / 2)) {
            expect(
              ['thunder', 'ice', ...advice.kinds].filter(kind => meets(kind, time, -3)),
            ).toEqual([]);
          }
          return;
        }
        const { dawn, dusk } = getTimes(new Date(midnight + 12 * HOUR), start.lat, start.lon);
        const lastOff = Math.max(0, ...crossings.map(({ off }) => off)) * MINUTE;
        const starts = range(midnight, midnight + 24 * HOUR, HOUR / 2).filter(
          time => time >= Math.max(now, dawn - 57 * MINUTE) && time + lastOff <= dusk - 5 * MINUTE,
        );
        if (advice.kind === 'noDaylight') expect(starts).toEqual([]);
        const avoids = time =>
          !advice.kinds[advice.isEither ? 'some' : 'every'](kind => meets(kind, time, 3));
        if (crossings.length > 0) expect(starts.filter(avoids)).toEqual([]);
      },
    );
    fc.assert(property, options);
    expect(Object.keys(seen)).toEqual(
      expect.arrayContaining(['by', 'after', 'between', 'noStart']),
    );
  });
});

test('any week fits one message of the GSM basic set, with every hazard of each day that it lists', () => {
  const GSM = /^[@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]*$/;
  const WORDS = new Map([
    [{ saysThunder: true }, /thunder/],
    [{ saysIce: true, chance: 25 }, /ice /],
    [{ snowIn: 1.25, saysSnow: true, chance: 90 }, /snow [\d.]+(in|cm)/],
    [{ amountIn: 1.5, chance: 40, tempF: 50, snowIn: 0 }, /rain [\d.]+(in|mm)/],
    [{ saysRain: true, chance: 90, tempF: 40 }, /cold rain/],
    [{ gustMph: 104 }, /gusts \d+(mph|kmh)/],
    [{ tempF: -22 }, /feels -\d+[FC]/],
    [{ tempF: 101 }, /heat \d+[FC]/],
  ]);
  const notice = fc.record({
    event: fc.oneof(
      fc.constantFrom('Winter Storm Warning', 'Severe Thunderstorm Warning', 'Flood Warning'),
      fc.string({ unit: 'grapheme', maxLength: 120 }),
    ),
    severity: fc.constant('Severe'),
  });
  let daysListed = 0;
  const property = fc.property(
    fc.constantFrom(...SITES),
    // One kind to an hour, so that none undoes another.
    fc.uniqueArray(
      fc.tuple(fc.oneof(fc.nat(40), fc.nat(7 * 24)), fc.constantFrom(...WORDS.keys())),
      { selector: ([hour]) => hour, maxLength: 30, size: 'max' },
    ),
    fc.array(notice, { maxLength: 4 }),
    fc.constantFrom(
      { temp: 'F', wind: 'mph', origin: 'springer' },
      { temp: 'C', wind: 'kmh', origin: 'katahdin' },
    ),
    fc.boolean(),
    (start, hours, notices, units, isSample) => {
      const [midnight] = MIDNIGHTS;
      const moment = { now: midnight, today: dateAt(midnight), direction: 'NOBO' };
      const spells = hours.map(([hour, air]) => [hour, hour + 1, air]);
      const held = heldFor(start, midnight, 9, () => spells);
      const days = daysOf(
        timelineOf(startAt(NO_PLAN, spotOf(start), moment), 'NOBO', moment.today),
        held,
        moment,
      );
      const text = messageOf(days, notices, units, isSample);
      expect(text).toMatch(GSM);
      expect(text.length).toBeLessThanOrEqual(160);
      expect(text).toContain('Jun14 12a fcst.');

      const listed = text.match(/(?<=\. )(Mo|Tu|We|Th|Fr|Sa|Su) .*? lo-?\d+[FC]\./g) ?? [];
      daysListed += listed.length;
      // A day runs from 8 AM to 8 AM, and the first has the hours before it too.
      for (const [hour, air] of hours) {
        const day = listed[Math.max(Math.floor((hour - 8) / 24), 0)];
        if (day) expect(day).toMatch(WORDS.get(air));
      }
    },
  );
  fc.assert(property, options);
  expect(daysListed).toBeGreaterThan(options.numRuns);
});

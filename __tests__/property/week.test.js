import fc from 'fast-check';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { typeStart } from '../../src/store/plan/route/answers';
import { NO_PLAN } from '../../src/store/plan/route/plan';
import { timelineAt } from '../../src/store/plan/route/settling';
import { spotOf } from '../../src/store/plan/route/spot';
import { daysOf } from '../../src/store/plan/weather/days';
import { PLACES, SITES } from '../../src/store/trail/places';
import { rowWordsOf } from '../../src/views/ahead/rowWords';
import { hikerFrom } from '../support/hiker';
import { HOUR, MINUTE } from '../support/world';
import { airIn, heldFor, momentAt, settingsFor } from './held';

const MIDNIGHT = Date.parse('2027-06-14T04:00Z');
const DAYS = 3;
const UNITS = { temp: 'F', wind: 'mph', origin: 'springer' };
const PILLS = new Map([
  [{ saysThunder: true }, /^Thunder/],
  [{ saysIce: true, chance: 25 }, /^Ice/],
  [{ saysRain: true, chance: 90, tempF: 40, amountIn: 0.02 }, /^Cold rain/],
  [{ gustMph: 64 }, /^Gusts 64/],
  [{ tempF: -5 }, /^Feels −5°/],
  [{ tempF: 96 }, /^Heat/],
  [{ saysRain: true, chance: 70, amountIn: 0.03 }, undefined],
  [{ saysRain: true, chance: 100, amountIn: 0.4 }, undefined],
  [{ cover: null }, undefined],
]);

// Spells do not overlap, so that none undoes another.
const anySpells = fc
  .uniqueArray(fc.tuple(fc.nat(DAYS * 8 + 2), fc.nat(2), fc.constantFrom(...PILLS.keys())), {
    selector: ([block]) => block,
    maxLength: 14,
    size: 'max',
  })
  .map(blocks => blocks.map(([block, late, air]) => [3 * block + late, 3 * block + 3, air]));

/** The rows of a plan made at midnight and read at this minute, with the same weather everywhere. */
function forEachRow(check) {
  const property = fc.property(
    fc.constantFrom(...SITES.filter(({ mile }) => mile < 2100)),
    fc.integer({ min: 5, max: 20 }),
    fc.nat(24 * 60 - 1),
    anySpells,
    (start, pace, minute, spells) => {
      const held = heldFor(start, MIDNIGHT, DAYS + 2, () => spells);
      const plan = typeStart({ ...NO_PLAN, pace }, spotOf(start), momentAt(MIDNIGHT));
      const moment = momentAt(MIDNIGHT + minute * MINUTE);
      const thisHour = Math.floor(minute / 60);
      for (const day of daysOf(timelineAt(plan, moment), held, moment).slice(0, DAYS)) {
        const [leaves, arrives, ends] = [day.leg.departsAt, day.leg.arrivesAt, day.leg.endsAt].map(
          time => Math.max((time - MIDNIGHT) / HOUR, thisHour),
        );
        if (day.leg.miles === 0 || arrives > ends) continue;
        const words = rowWordsOf(day, [], undefined, UNITS);
        check({ words, spells, leaves, arrives, ends, from: day.isToday ? thisHour : leaves });
      }
    },
  );
  fc.assert(property, settingsFor(150));
}

test('a row has a pill for every hazard of its hours, and says which have no forecast', () => {
  const seen = new Set();
  forEachRow(({ words, spells, from, leaves, ends }) => {
    const pills = [...words.pills, ...(words.early?.pills ?? [])].map(({ text }) => text);
    for (const [first, last, air] of spells) {
      if (air.cover === null && first < ends && last > leaves) {
        expect(words.missing).toContain('No forecast');
      }
      if (first >= ends || last <= from || !PILLS.get(air)) continue;
      expect(pills).toContainEqual(expect.stringMatching(PILLS.get(air)));
      seen.add(air);
    }
  });
  expect(seen.size).toBe(6);
});

test("a cell's chance is its highest hour's, and its amount adds up to its hours", () => {
  let wetCells = 0;
  forEachRow(({ words, spells, leaves, arrives, ends }) => {
    // An hour that is said to have no forecast gives no figure.
    if (words.missing) return;
    const totals = [
      [words.walk, leaves, arrives],
      [words.camp, arrives, ends],
    ].map(([cell, from, to]) => {
      const hours = from < to ? range(Math.floor(from), Math.ceil(to)) : [];
      const share = hour => Math.min(hour + 1, to) - Math.max(hour, from);
      const inches = sumBy(hours, hour => airIn(spells, hour).amountIn * share(hour));
      const chance = Math.max(0, ...hours.map(hour => airIn(spells, hour).chance));
      const [, shownChance = 0] = /^(\d+)%/.exec(cell.wet) ?? [];
      const [, shownInches = 0] = /([\d.]+).in/.exec(cell.wet) ?? [];
      expect(Number(shownChance)).toBe(chance);
      expect(Math.abs(shownInches - inches)).toBeLessThan(inches < 0.1 ? 0.006 : 0.051);
      if (inches > 0) wetCells += 1;
      return inches;
    });
    if (totals[0] + totals[1] > 1.001) {
      expect(words.pills.map(({ text }) => text).join()).toContain('Heavy rain');
    }
  });
  expect(wetCells).toBeGreaterThan(100);
});

test('a walk has the snow of the 3 days before it, by the greater of two accounts, whatever is missing', () => {
  const inches = fc.constantFrom(null, 0, 0, 0.5, 1.5, 4);
  let pills = 0;
  const property = fc.property(
    fc.constantFrom(...SITES.filter(({ mile }) => mile < 2100)),
    fc.option(fc.array(inches, { minLength: 3, maxLength: 3 }), { freq: 4 }),
    fc.array(inches, { minLength: 5, maxLength: 5 }),
    (start, estimates, forecast) => {
      // The estimates are of the three dates before today, and each forecast fall is at 3 PM.
      const series = estimates && {
        fetchedAt: MIDNIGHT,
        from: Date.parse('2027-06-11T12:00Z'),
        stepMs: 24 * HOUR,
        inches: estimates,
      };
      const hiker = hikerFrom(
        { mile: start.mile, siteId: start.id },
        {
          midnight: MIDNIGHT,
          weather: forecast.map((snowIn, day) => [24 * day + 15, 24 * day + 16, { snowIn }]),
          snow: Object.fromEntries(PLACES.map(({ id }) => [id, series ?? undefined])),
        },
      );
      const byDate = [...(estimates ?? [null, null, null]), ...forecast];
      hiker
        .days()
        .slice(0, 5)
        .forEach((_, index) => {
          const fallen = sum(byDate.slice(index, index + 3)) ?? 0;
          const expected = fallen >= 3 ? [`${Math.round(fallen)} in of recent snow`] : [];
          expect(hiker.pills(index).filter(pill => /recent snow/.test(pill))).toEqual(expected);
          pills += expected.length;
        });
    },
  );
  fc.assert(property, settingsFor(60));
  expect(pills).toBeGreaterThan(30);
});

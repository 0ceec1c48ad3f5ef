import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { summaryAsOf } from '../../src/store/forecasts/daySummary';
import { glanceAt } from '../../src/store/forecasts/glance';
import { SITES } from '../../src/store/trail/places';
import { glancePillsOf } from '../../src/views/find/glanceWords';
import { describeWet, hazardPillsOf } from '../../src/views/forecast/words';
import { MAY_10, plain } from '../support/hiker';
import { HOUR } from '../support/world';
import { airIn, heldFor, settingsFor } from './held';

const UNITS = { temp: 'F', wind: 'mph', origin: 'springer' };
const FALLS = [
  { saysRain: true, chance: 90, amountIn: 0.3 },
  { saysRain: true, chance: 60, amountIn: 0.02 },
  { saysSnow: true, chance: 90, tempF: 25, amountIn: 0.04, snowIn: 0.4 },
  { saysSnow: true, chance: 70, tempF: 25, amountIn: 0.01, snowIn: 0.1 },
  { saysIce: true, chance: 90, tempF: 28, amountIn: 0.1 },
];
const INCHES = {
  'Heavy rain': air => (air.saysRain ? air.amountIn : 0),
  Snow: air => air.snowIn,
  Ice: air => (air.saysIce ? air.amountIn : 0),
};

const anySpells = fc
  .uniqueArray(fc.tuple(fc.nat(23), fc.constantFrom(...FALLS)), {
    selector: ([block]) => block,
    size: 'max',
    maxLength: 16,
  })
  .map(blocks => blocks.map(([block, air]) => [3 * block, 3 * block + 3, air]));

test('at any hour of reading, every amount on Today and on a list row is of its hours still to come', () => {
  const seen = new Set();
  const property = fc.property(anySpells, fc.integer({ min: 24, max: 47 }), (spells, hour) => {
    const forecast = heldFor(SITES[0], MAY_10, 4, place => place === SITES[0] && spells).forecasts[
      SITES[0].id
    ];
    const clock = { now: MAY_10 + hour * HOUR + 60_000, today: '2027-05-11' };
    function check(where, text, name, [from, to]) {
      const hours = range(Math.max(from, hour), to, 1);
      const inches = sumBy(hours, one => INCHES[name](airIn(spells, one)));
      expect([text, Number(/[\d.]+/.exec(text)[0])]).toEqual([text, Number(inches.toFixed(2))]);
      seen.add(`${where} ${name}`);
    }
    const nameIn = text =>
      Object.keys(INCHES).find(name => new RegExp(`^${name} [\\d.]+ in`).test(text));

    const today = summaryAsOf(forecast, clock.today, clock.now);
    hazardPillsOf(today.hazards, clock.today, UNITS).forEach(({ text }, at) => {
      const name = nameIn(plain(text));
      const isLastNight = today.hazards[at].spans[0]?.from < MAY_10 + 33 * HOUR;
      const night = isLastNight ? [18, 33] : [42, 57];
      if (name) check('today', plain(text), name, text.includes('overnight') ? night : [24, 48]);
    });
    for (const part of plain(describeWet(today, today.hazards, UNITS)).split(' · ')) {
      if (/in snow$/.test(part)) check('beside', part, 'Snow', [24, 48]);
      if (/in( rain)?$/.test(part)) check('beside', part, 'Heavy rain', [24, 48]);
    }

    const hoursOf = text => {
      if (text.includes('morning')) return [24, 33];
      if (text.includes('tonight')) return [42, 57];
      return hour < 29 ? [33, 48] : [24, 42];
    };
    for (const { text } of glancePillsOf(glanceAt(forecast, clock), UNITS)) {
      const name = nameIn(plain(text));
      if (name) check('row', plain(text), name, hoursOf(text));
    }
  });
  fc.assert(property, settingsFor(600));
  expect([...seen].sort()).toHaveLength(8);
});

import fc from 'fast-check';
import set from 'lodash/set';
import { hoursOn } from '../../src/store/forecasts/hours';
import { parseMile } from '../../src/store/trail/mileInput';
import { parseTimeline } from '../../src/store/sources/visualCrossing/parser';
import { timelineFor } from '../../tools/standIn/timeline';
import { MOUNTAINEER } from '../support/sites';
import { START } from '../support/world';

const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 1000 });

describe('the reply parser', () => {
  const body = JSON.stringify(
    timelineFor({ ...MOUNTAINEER, query: new URLSearchParams() }, START, 2),
  );

  function expectRefusedOrSound(text) {
    const forecast = parseTimeline(text);
    if (!forecast) return;
    expect(forecast.days.some(day => day.highF !== null && day.lowF !== null)).toBe(true);
    const periods = forecast.days.flatMap(day => [day, ...hoursOn(forecast, day.date)]);
    const unsound = periods.flatMap(Object.entries).filter(([field, value]) => {
      if (field === 'date') return !/^\d{4}-\d\d-\d\d$/.test(value);
      if (field === 'hour') return !(value >= 0 && value <= 23);
      if (value === null) return false;
      return ['conditions', 'icon'].includes(field)
        ? typeof value !== 'string'
        : !Number.isFinite(value);
    });
    expect(unsound).toEqual([]);
  }

  test('takes any text', () => {
    check(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), expectRefusedOrSound);
  });

  test('takes any value in any field', () => {
    const field = fc.constantFrom(
      ...'datetime tempmax tempmin temp conditions icon windspeed winddir windgust hours'.split(
        ' ',
      ),
    );
    const place = fc.constantFrom('days.0', 'days.1', 'days.0.hours.0', 'days.1.hours.23');
    const path = fc.oneof(
      place,
      fc.tuple(place, field).map(parts => parts.join('.')),
    );
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('2027-02-31', '24:00:00', '2027-05-11'),
    );
    check(fc.array(fc.tuple(path, value), { maxLength: 6 }), edits => {
      const timeline = JSON.parse(body);
      edits.forEach(edit => set(timeline, ...edit));
      expectRefusedOrSound(JSON.stringify(timeline));
    });
  });

  test('refuses a body cut anywhere', () => {
    check(fc.nat(body.length - 1), end => {
      expect(parseTimeline(body.slice(0, end))).toBeUndefined();
    });
  });

  test('keeps every hour exactly', () => {
    const forecast = parseTimeline(body);
    for (const day of JSON.parse(body).days) {
      expect(hoursOn(forecast, day.datetime)).toEqual(
        day.hours.map(({ temp, windspeed, winddir, conditions, icon }, hour) => ({
          hour,
          conditions,
          icon,
          tempF: temp,
          windMph: windspeed,
          windDirDeg: winddir,
        })),
      );
    }
  });
});

describe('the mile parser', () => {
  test('gives a mile on the trail or a problem for any text', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
    check(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), text => {
      const { mile, problem } = parseMile(text);
      expect(problem ? mile === undefined : mile >= 0 && mile <= 2197.9).toBe(true);
    });
  });

  test('reads every mile the same however it is typed', () => {
    check(fc.nat(21979), tenths => {
      const mile = tenths / 10;
      const typings = [
        `${mile}`,
        ` ${mile.toFixed(1)} `,
        mile.toFixed(1).replace('.', ','),
        mile.toLocaleString('en-US'),
      ];
      expect(typings.map(parseMile)).toEqual(typings.map(() => ({ mile })));
    });
  });
});

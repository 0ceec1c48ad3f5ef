import fc from 'fast-check';
import { chartGeometry } from '../../src/views/hourly/chartGeometry';
import { HOUR, START } from '../support/world';

const MIDNIGHT = START - 10 * HOUR;

test('"Freezing" lies under neither the high nor the low', () => {
  const temps = fc.array(fc.integer({ min: 26, max: 42 }), { minLength: 24, maxLength: 24 });
  const eveningFall = Array.from({ length: 24 }, (_, at) => 55 - at);
  const property = fc.property(temps, fc.constantFrom(320, 390), (degrees, width) => {
    const hours = degrees.map((tempF, at) => ({ time: MIDNIGHT + at * HOUR, tempF, chance: 0 }));
    const sun = { rise: MIDNIGHT + 6 * HOUR, set: MIDNIGHT + 20 * HOUR };
    const { freezing, extremes } = chartGeometry(
      { date: '2027-05-10', hours, hazards: [], sun },
      width,
    );
    // In Roboto, "Freezing" is 47 points wide and "−12°" 30; both are under 14 high.
    const touching = extremes.filter(
      ({ at }) =>
        Math.abs(at.x - freezing.at.x) < (47 + 30) / 2 && Math.abs(at.y - freezing.at.y) < 14,
    );
    expect(touching).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500, examples: [[eveningFall, 390]] });
});

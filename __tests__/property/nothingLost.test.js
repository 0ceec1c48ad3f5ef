import fc from 'fast-check';
import { SITES } from '../../src/store/trail/places';
import { FAULTS } from '../../tools/standIn/faults';
import { MOUNTAINEER, site } from '../support/sites';
import { createWorld, DAY, HOUR } from '../support/world';
import { startHike } from './hike';

const numRuns = Number(process.env.SEQUENCES ?? 60);
const seed = Number(process.env.SEED ?? 1);

// Close together, so that ranges overlap; and both ends of the trail.
const first = SITES.indexOf(MOUNTAINEER);
const shelter = fc.constantFrom(...SITES.slice(first, first + 24), SITES[0], ...SITES.slice(-2));
// A timeout is a step of its own, and oversized replies are too slow to send by the thousand.
const reply = fc.oneof(
  { weight: 3, arbitrary: fc.constant('healthy') },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      ...FAULTS.filter(fault => !['hang', 'oversized', 'endless'].includes(fault)),
    ),
  },
  { weight: 1, arbitrary: fc.constantFrom('healthy', 'healthy', 'busy') },
);

// Line breaks become spaces, which has its own test.
const note = fc
  .string({ unit: 'grapheme', maxLength: 20 })
  .filter(text => !/[\u2028\u2029]/.test(text));

const step = (weight, name, argument = fc.constant(undefined)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const steps = fc.array(
  fc.oneof(
    step(8, 'open', shelter),
    step(10, 'answer', fc.tuple(fc.nat(3), fc.array(reply, { minLength: 1, maxLength: 6 }))),
    step(1, 'timeOut'),
    step(2, 'goBack'),
    step(1, 'leave'),
    step(2, 'comeBack'),
    step(1, 'change', fc.record({ direction: fc.constantFrom('NOBO', 'SOBO') })),
    step(
      1,
      'change',
      fc.record({ tempUnit: fc.constantFrom('F', 'C'), theme: fc.constantFrom('light', 'night') }),
    ),
    step(2, 'star', fc.tuple(shelter, note)),
    step(2, 'change', fc.record({ source: fc.constantFrom('noaa', 'noaa', 'visualcrossing') })),
    step(1, 'startHere', shelter),
    step(1, 'stepPace', fc.constantFrom(-1, 1)),
    step(1, 'unstar', shelter),
    step(2, 'deleteSegment', fc.nat(3)),
    step(1, 'clear'),
    step(2, 'restart'),
    step(
      2,
      'jumpClock',
      fc.constantFrom(-30 * DAY, -100, -4 * HOUR, HOUR, 4 * HOUR, 2 * DAY, 400 * DAY),
    ),
    step(3, 'setDisk', fc.constantFrom('healthy', 'healthy', 'failing', 'stalled')),
  ),
  { maxLength: 40, size: 'max' },
);

const build = fc.record({
  apiKey: fc.constantFrom(undefined, 'made-up'),
  services: fc.constantFrom('all', 'all', 'all', 'one'),
  cacheCap: fc.constantFrom(400, 400, 6),
});

// An open from before the clock was set back is answered after a later one.
const answeredLate = [
  { services: 'one', cacheCap: 400 },
  [
    ['open', site('Lost Mountain Shelter')],
    ['answer', [0, ['healthy']]],
    ['open', site('Vandeventer Shelter')],
    ['jumpClock', -30 * DAY],
    ['open', site('Trimpi Shelter')],
  ],
  MOUNTAINEER,
];

test(
  'no sequence of use, faults and restarts loses anything',
  async () => {
    const world = await createWorld();
    const property = fc.asyncProperty(build, steps, shelter, async (options, sequence, last) => {
      const hike = await startHike(world, options);
      try {
        for (const [name, argument] of sequence) await hike.take(name, argument);
        await hike.drain();
        if (options.cacheCap < 400) await hike.makeRoom();
        await hike.drain();

        // Each open saves its own range and 25 more sites, whatever was opened before it.
        do {
          const [missing, saved] = [hike.holes(last).length, hike.savedCount()];
          await hike.take('open', last);
          await hike.drain();
          expect(hike.savedCount() - saved).toBeGreaterThanOrEqual(Math.min(missing, 25));
        } while (hike.holes(last).length > 0);
      } finally {
        world.quit();
      }
    });
    const runs = { seed, numRuns, examples: [answeredLate], includeErrorInReport: true };
    await fc.assert(property, runs).finally(world.end);
  },
  60_000 + numRuns * 2000,
);

import { rangeAhead } from '../../src/store/trail/range';
import { SHELTERS, STATES } from '../../src/store/trail/places';

test('the table has 328 distinct sites in mile order, in known states', () => {
  expect(new Set(SHELTERS.map(({ id }) => id)).size).toBe(328);
  expect(SHELTERS).toEqual([...SHELTERS].sort((a, b) => a.mile - b.mile));
  expect(SHELTERS.filter(({ state }) => !STATES.includes(state))).toEqual([]);
});

test('a site exactly 100.0 miles away is in range, in both directions', () => {
  const pairs = SHELTERS.flatMap(south =>
    SHELTERS.filter(north => (north.mile - south.mile).toFixed(1) === '100.0').map(north => [
      south,
      north,
    ]),
  );
  expect(pairs.length).toBeGreaterThan(0);
  for (const [south, north] of pairs) {
    expect(rangeAhead(south, 'NOBO').siteIds).toContain(north.id);
    expect(rangeAhead(north, 'SOBO').siteIds).toContain(south.id);
  }
});

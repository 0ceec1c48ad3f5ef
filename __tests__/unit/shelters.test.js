import { rangeAhead } from '../../src/store/trail/range';
import { codesOf } from '../../src/store/alerts/areas';
import { PLACES, SITES, STATES } from '../../src/store/trail/places';

test('the table has 329 distinct sites in mile order, in known states', () => {
  expect(new Set(SITES.map(({ id }) => id)).size).toBe(329);
  expect(SITES).toEqual([...SITES].sort((a, b) => a.mile - b.mile));
  expect(SITES.filter(({ state }) => !STATES.includes(state))).toEqual([]);
});

test('a site exactly 100.0 miles away is in range, in both directions', () => {
  const pairs = SITES.flatMap(south =>
    SITES.filter(north => (north.mile - south.mile).toFixed(1) === '100.0').map(north => [
      south,
      north,
    ]),
  );
  expect(pairs.length).toBeGreaterThan(0);
  for (const [south, north] of pairs) {
    expect(rangeAhead(south, 'NOBO').aheadIds).toContain(north.id);
    expect(rangeAhead(north, 'SOBO').aheadIds).toContain(south.id);
  }
});

test('with the 36 high points, every place has a zone and a county for alerts', () => {
  expect(PLACES).toHaveLength(329 + 36);
  expect(
    PLACES.filter(({ id }) => !/..Z\d.+..C\d|..C\d.+..Z\d/.test(codesOf([id]).join())),
  ).toEqual([]);
});

import assert from 'node:assert/strict';
import { markOf } from '../../src/store/downloads/coverage';
import { stretchesOf } from '../../src/store/downloads/segment';
import { selectCoverage } from '../../src/store/downloads/selectors';
import { PLACES } from '../../src/store/trail/places';
import { rangeAhead } from '../../src/store/trail/range';
import { describeCoverage } from '../../src/views/status/words';
import { DAY, HOUR } from '../support/world';

const tenths = mile => Math.round(mile * 10);

export function placesAhead(opened, direction) {
  const sign = direction === 'NOBO' ? 1 : -1;
  return PLACES.filter(place => {
    const ahead = sign * (tenths(place.mile) - tenths(opened.mile));
    return place !== opened && ahead >= 0 && ahead <= 1000;
  });
}

/** The status line's words and tick, against the disk. */
export function checkStatusLine(state, opened, onDisk) {
  const { direction } = state.settings;
  const range = rangeAhead(opened, direction);
  const coverage = selectCoverage(state, [range]);
  const words = describeCoverage(coverage, range);

  const ahead = placesAhead(opened, direction).map(({ id }) => onDisk[id]);
  const usable = ahead.filter(forecast => forecast?.isUsable);
  const current = usable.filter(({ age }) => age >= 0 && age <= 3 * HOUR);
  const isWhole = usable.length === ahead.length && onDisk[opened.id]?.isUsable === true;
  const count = Number(/(\d+) of \d+/.exec(words)?.[1] ?? 0);
  assert.equal(count, (/^Updat/.test(words) ? current : usable).length, words);
  if (/^(Saved|Updat)/.test(words)) assert(isWhole, words);
  if (/^(Partly|Nothing|Saving)/.test(words)) assert(!isWhole, words);
  if (markOf(coverage) === 'tick') {
    const all = [onDisk[opened.id], ...ahead];
    assert(isWhole && all.every(({ age }) => age >= 0 && age <= DAY), 'a false tick');
  }
}

/** Saved's rows: apart from each other, and counting what is on the disk. */
export function checkSavedRows(state, onDisk) {
  let lastMile = -1;
  for (const { fromMile, toMile, segments } of stretchesOf(state.segments.items)) {
    assert(fromMile >= lastMile, 'rows overlap');
    lastMile = toMile;
    const siteIds = [...new Set(segments.flatMap(segment => segment.siteIds))];
    const { saved, total } = selectCoverage(state, segments);
    const within = PLACES.filter(({ mile }) => mile >= fromMile && mile <= toMile);
    assert.equal(saved, siteIds.filter(id => onDisk[id]?.isUsable).length);
    if (saved === total)
      assert(
        within.every(({ id }) => onDisk[id]?.isUsable),
        'a false Complete',
      );
  }
}

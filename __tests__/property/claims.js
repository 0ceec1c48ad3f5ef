import assert from 'node:assert/strict';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { markOf } from '../../src/store/downloads/coverage';
import { savedRowsOf } from '../../src/store/downloads/segments/savedRows';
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
  const { latest, older } = savedRowsOf(state.segments.items);
  let lastMile = -1;
  for (const { fromMile, toMile, parts } of sortBy(compact([latest, ...older]), 'fromMile')) {
    assert(fromMile >= lastMile, 'rows overlap');
    lastMile = toMile;
    const ids = [...new Set(parts.flatMap(({ openedId, aheadIds }) => [openedId, ...aheadIds]))];
    const { onPhoneCount, placeCount } = selectCoverage(state, parts);
    const within = PLACES.filter(({ mile }) => mile > fromMile && mile < toMile);
    assert.equal(onPhoneCount, ids.filter(id => onDisk[id]?.isUsable).length);
    if (onPhoneCount === placeCount) {
      assert(
        within.every(({ id }) => onDisk[id]?.isUsable),
        'a false Complete',
      );
    }
  }
}

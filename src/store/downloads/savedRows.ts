import sortBy from 'lodash/sortBy';
import { findPlace } from '../trail/places';
import { idsIn } from '../trail/range';
import type { Segment } from './segment';

/** Miles that Saved shows as one. `parts` are its segments, cut down to those miles. */
export type SavedRow = { segments: Segment[]; parts: Segment[]; fromMile: number; toMile: number };

const rowOf = (segment: Segment, part = segment): SavedRow => ({
  segments: [segment],
  parts: [part],
  fromMile: part.fromMile,
  toMile: part.toMile,
});

/** What is left of an older segment on each side of the latest. */
function partsOutside(segment: Segment, latest: Segment): Segment[] {
  const sides = [
    { fromMile: segment.fromMile, toMile: Math.min(segment.toMile, latest.fromMile) },
    { fromMile: Math.max(segment.fromMile, latest.toMile), toMile: segment.toMile },
  ];
  const ownIds = idsIn(segment).filter(id => !idsIn(latest).includes(id));
  return sides.flatMap(({ fromMile, toMile }) => {
    const [openedId, ...aheadIds] = ownIds.filter(id => {
      const mile = findPlace(id)?.mile ?? NaN;
      // The place opened for a plan can lie a little outside its miles.
      const isInside = mile >= fromMile && mile <= toMile;
      return (
        isInside ||
        (id === segment.openedId && mile < latest.fromMile === toMile <= latest.fromMile)
      );
    });
    return openedId && fromMile < toMile
      ? [{ ...segment, fromMile, toMile, openedId, aheadIds }]
      : [];
  });
}

/**
 * The latest segment stands alone. The older ones follow in mile order, for the miles that it does
 * not cover; those that overlap share a row, and those that only meet stay apart.
 */
export function savedRowsOf(segments: Segment[]) {
  const last = segments.at(-1);
  if (!last) return { latest: undefined, older: [] };
  const latest = rowOf(last);
  const pieces = segments.slice(0, -1).flatMap(segment => {
    const parts = partsOutside(segment, last);
    // One that the latest wholly covers is deleted with it.
    if (parts.length === 0) latest.segments.push(segment);
    return parts.map(part => rowOf(segment, part));
  });
  const older: SavedRow[] = [];
  for (const piece of sortBy(pieces, 'fromMile')) {
    const row = older.at(-1);
    if (row && piece.fromMile < row.toMile) {
      row.segments.push(...piece.segments);
      row.parts.push(...piece.parts);
      row.toMile = Math.max(row.toMile, piece.toMile);
    } else {
      older.push(piece);
    }
  }
  return { latest, older };
}

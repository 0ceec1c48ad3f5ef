import difference from 'lodash/difference';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { findPlace } from '../../trail/places';
import { idsIn } from '../../trail/range';
import { placeIdsOf, type Segment } from './segment';

/** Miles that Saved shows as one. `parts` are its segments, cut down to those miles. */
export type SavedRow = { segments: Segment[]; parts: Segment[]; fromMile: number; toMile: number };

const rowOf = (segment: Segment, part = segment): SavedRow => ({
  segments: [segment],
  parts: [part],
  fromMile: part.fromMile,
  toMile: part.toMile,
});

/** What is left of a segment on each side of a row's miles. */
export function partsOutside(segment: Segment, row: SavedRow): Segment[] {
  if (segment.toMile <= row.fromMile || segment.fromMile >= row.toMile) return [segment];
  const ownIds = difference(idsIn(segment), placeIdsOf(row.parts));
  const [southIds, northIds] = partition(ownIds, id => (findPlace(id)?.mile ?? 0) < row.fromMile);
  const sides = [
    { fromMile: segment.fromMile, toMile: row.fromMile, ids: southIds },
    { fromMile: row.toMile, toMile: segment.toMile, ids: northIds },
  ];
  return sides.flatMap(({ fromMile, toMile, ids: [openedId, ...aheadIds] }) =>
    openedId && fromMile < toMile
      ? [{ ...segment, fromMile, toMile, openedId, aheadIds, isCut: true }]
      : [],
  );
}

/**
 * The latest segment stands alone, unless it was cut. The older ones follow in mile order, for the miles that it does
 * not cover; those that overlap share a row, and those that only meet stay apart.
 */
export function savedRowsOf(segments: Segment[]) {
  const last = segments.at(-1);
  const latest = last && !last.isCut ? rowOf(last) : undefined;
  const pieces = segments.flatMap(segment => {
    if (!latest) return [rowOf(segment)];
    if (segment === last) return [];
    const parts = partsOutside(segment, latest);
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

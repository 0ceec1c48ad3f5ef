import uniq from 'lodash/uniq';
import * as v from 'valibot';
import { DAY_MS } from '../../trail/calendar';
import { DIRECTIONS, idsIn } from '../../trail/range';

const FORGOTTEN_AFTER_MS = 15 * DAY_MS;

/** A range whose open was answered. */
export const SegmentSchema = v.object({
  openedId: v.string(),
  direction: v.picklist(DIRECTIONS),
  fromMile: v.number(),
  toMile: v.number(),
  siteIds: v.array(v.string()),
  openedAt: v.number(),
  /** Its save is unfinished while any of its forecasts is from before this. */
  dueBefore: v.number(),
  /** Every attempt so far was answered with an error. */
  refused: v.boolean(),
  /** It is what was left of one when a row was deleted. */
  isCut: v.optional(v.boolean()),
});

type StoredSegment = v.InferOutput<typeof SegmentSchema>;

export type Segment = Omit<StoredSegment, 'siteIds'> & { aheadIds: string[] };

/** On the disk, the places ahead keep the key that they had when all of them were sites. */
export const SEGMENT_KEYS = {
  read: (data: { items: StoredSegment[] }) => ({
    items: data.items.map(({ siteIds, ...rest }) => ({ ...rest, aheadIds: siteIds })),
  }),
  write: (data: { items: Segment[] }) => ({
    items: data.items.map(({ aheadIds, ...rest }) => ({ ...rest, siteIds: aheadIds })),
  }),
};

const Listed = v.object({ items: v.array(v.looseObject({})) });

export const upgradeSegmentsV1 = (data: unknown) => ({
  items: v
    .parse(Listed, data)
    .items.map(({ openedId, direction, fromMile, toMile, siteIds, createdAt, run }) => ({
      openedId,
      direction,
      fromMile,
      toMile,
      siteIds,
      openedAt: Date.parse(String(createdAt)),
      refused: run === 'refused',
    })),
});

/** Version 2 did not know of unfinished updates. */
export const upgradeSegmentsV2 = (data: unknown) => ({
  items: v.parse(Listed, data).items.map(segment => ({ ...segment, dueBefore: 0 })),
});

export const openedWithin = (segments: Segment[], now: number, span = FORGOTTEN_AFTER_MS) =>
  segments.filter(({ openedAt }) => now - openedAt <= span);

export const placeIdsOf = (segments: Segment[]) => uniq(segments.flatMap(idsIn));

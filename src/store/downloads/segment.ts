import * as v from 'valibot';
import { ageMs, isDueForRefetch, type ForecastsById } from '../forecasts/forecast';
import { DIRECTIONS, type Direction } from '../settings/settings';
import { SHELTERS, TRAIL_LENGTH_MI, toTenths, type Place } from '../trail/places';

const REACH_TENTHS = 1000;

export const SegmentSchema = v.object({
  /** Rises with each open, so it orders segments whatever the clock does. */
  id: v.number(),
  openedId: v.string(),
  direction: v.picklist(DIRECTIONS),
  fromMile: v.number(),
  toMile: v.number(),
  /** Nearest first, in the hiking direction. */
  siteIds: v.array(v.string()),
  /** Sites whose forecast was too old to count as done, and has not been replaced yet. */
  outdatedIds: v.array(v.string()),
  /** `refused`: the provider answered every attempt with an error. */
  run: v.picklist(['pending', 'running', 'ended', 'refused']),
  createdAt: v.string(),
});

export type Segment = v.InferOutput<typeof SegmentSchema>;
export type Range = Omit<Segment, 'id' | 'outdatedIds' | 'run' | 'createdAt'>;
type SegmentStatus = 'pending' | 'running' | 'complete' | 'partial' | 'failed';

/** The 100 miles ahead of a site, clipped at the ends of the trail. */
export function rangeAhead(opened: Place, direction: Direction): Range {
  const here = toTenths(opened.mile);
  const northbound = direction === 'NOBO';
  const from = northbound ? here : Math.max(here - REACH_TENTHS, 0);
  const to = northbound ? Math.min(here + REACH_TENTHS, toTenths(TRAIL_LENGTH_MI)) : here;
  const siteIds = SHELTERS.filter(
    ({ id, mile }) => id !== opened.id && toTenths(mile) >= from && toTenths(mile) <= to,
  ).map(({ id }) => id);
  return {
    openedId: opened.id,
    direction,
    fromMile: from / 10,
    toMile: to / 10,
    siteIds: northbound ? siteIds : siteIds.reverse(),
  };
}

/** Ranges that only meet end to end do not overlap. */
export const overlaps = (a: Range, b: Range) => a.fromMile < b.toMile && b.fromMile < a.toMile;

export function planSegment(
  id: number,
  range: Range,
  forecasts: ForecastsById,
  now: number,
): Segment {
  const outdatedIds = range.siteIds.filter(
    siteId => forecasts[siteId] && isDueForRefetch(forecasts[siteId], now),
  );
  const createdAt = new Date(now).toISOString();
  return { ...range, id, outdatedIds, run: 'pending', createdAt };
}

export const missingSiteIds = (segment: Segment, forecasts: ForecastsById) =>
  segment.siteIds.filter(id => !forecasts[id] || segment.outdatedIds.includes(id));

function statusOf(segment: Segment, done: number): SegmentStatus {
  if (done === segment.siteIds.length) return 'complete';
  if (segment.run === 'ended') return 'partial';
  if (segment.run === 'refused') return done === 0 ? 'failed' : 'partial';
  return segment.run;
}

/** Counted from the forecasts, never stored, so it cannot overstate what is saved. */
export function segmentProgress(segment: Segment, forecasts: ForecastsById) {
  const total = segment.siteIds.length;
  const done = total - missingSiteIds(segment, forecasts).length;
  return { status: statusOf(segment, done), done, total };
}

/** The age of the segment's least trustworthy forecast; negative if one is from the future. */
export function oldestAgeMs(segment: Segment, forecasts: ForecastsById, now: number) {
  const ages = segment.siteIds.flatMap(id => (forecasts[id] ? [ageMs(forecasts[id], now)] : []));
  if (ages.length === 0) return undefined;
  return ages.find(age => age < 0) ?? Math.max(...ages);
}

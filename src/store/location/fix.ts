import { milesBetween } from '../trail/miles';
import type { Place, Position } from '../trail/places';
import type { OnTrail } from '../trail/position';

const APPROXIMATE_OVER_M = 500;
const NEAR_TRAIL_MI = 2;
/** The trail's line cuts its corners by about this much. */
const ON_TRAIL_MI = 0.15;

/** `mile` is the nearest trail mile, however far off the trail that is. */
export type Fix = Position & OnTrail & { accuracyM: number; at: number };

export type Finding = { status: 'found'; fix: Fix } | { status: 'denied' | 'unavailable' };
export type SearchStatus = 'idle' | 'seeking' | Finding['status'];

export const isApproximate = (fix: Fix) => fix.accuracyM > APPROXIMATE_OVER_M;
export const isOnTrail = (fix: Fix) => fix.offTrailMi <= ON_TRAIL_MI;
export const isNearTrail = (fix: Fix) => !!fix.spurId || fix.offTrailMi <= NEAR_TRAIL_MI;

type Measured = { place: Place; distanceMi: number };

/** Back to the trail, along it, and down the site's spur. No walk is shorter than its straight line. */
export function milesByTrail(fix: Fix, { place, distanceMi }: Measured) {
  const spurMi = place.spurMi ?? 0;
  if (fix.spurId === place.id) return Math.max(spurMi - fix.offTrailMi, distanceMi);
  const toTrail = isOnTrail(fix) ? 0 : fix.offTrailMi;
  return Math.max(toTrail + milesBetween(fix.mile, place.mile) + spurMi, distanceMi);
}

import type { Position } from '../trail/places';

const APPROXIMATE_OVER_M = 500;
const ON_TRAIL_MI = 2;

/** `mile` is the nearest trail mile, however far off the trail that is. */
export type Fix = Position & { mile: number; offTrailMi: number; accuracyM: number; at: number };

export type News = { status: 'found'; fix: Fix } | { status: 'denied' | 'unavailable' };
export type SearchStatus = 'idle' | 'seeking' | News['status'];

export const isApproximate = (fix: Fix) => fix.accuracyM > APPROXIMATE_OVER_M;
export const isOnTrail = (fix: Fix) => fix.offTrailMi <= ON_TRAIL_MI;

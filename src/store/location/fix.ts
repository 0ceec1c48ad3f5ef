import type { Position } from '../trail/places';

const APPROXIMATE_OVER_M = 500;

export interface Fix extends Position {
  accuracyM: number;
  at: number;
}

export type News = { status: 'found'; fix: Fix } | { status: 'denied' | 'unavailable' };

export const isApproximate = (fix: Fix) => fix.accuracyM > APPROXIMATE_OVER_M;

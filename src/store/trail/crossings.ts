import fords from './fords.json';
import type { Position, StateCode } from './places';
import roads from './roads.json';

/** Its town can be 20 miles off, and the state is the town's. */
export type Road = { name: string; mile: number; town?: string; state?: StateCode };

export interface Ford extends Position {
  name: string;
  mile: number;
  /** Crossed by a ferry, and never on foot. */
  ferry?: boolean;
  /** Its bridge was reported out. */
  lostBridge?: boolean;
}

export const ROADS = roads as Road[];
export const FORDS: Ford[] = fords;

export const fordsBetween = (a: number, b: number) =>
  FORDS.filter(({ mile }) => mile >= Math.min(a, b) && mile <= Math.max(a, b));

export const roadAt = (mile: number) => ROADS.find(road => road.mile === mile);

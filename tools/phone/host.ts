import type { Position } from '../../src/store/trail/places';
import { createEngine } from './engine';
import type { Handset } from './handset';
import { createLoop } from './loop';
import type { Meter } from './meter';

/** What outlasts a launch. A tour may change any of it. */
export interface World {
  disk: Map<string, string>;
  hasSignal: boolean;
  standInPort: number;
  position: Position;
  meter: Meter;
  now(): number;
}

export type Host = ReturnType<typeof createHost>;

/** What all the native parts of one launch share. */
export function createHost(handset: Handset, world: World, complain: (problem: string) => void) {
  const loop = createLoop(complain, world.meter);
  /** What the app has had the phone do. */
  const seen = {
    shared: [] as string[],
    announcements: [] as string[],
    isScreenHeld: false,
    hasExited: false,
  };
  return { handset, world, loop, seen, complain, ...createEngine(loop, complain) };
}

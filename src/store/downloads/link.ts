import { MINUTE_MS } from '../trail/calendar';

// A weak link drops single requests, so the first misses are tried again at once. That also
// needs no timer, which a locked Android phone would not run.
const MISSES_WHEN_DEAD = 4;
const PAUSES_MS = [1000, 3000, 6000, 12_000, 20_000, 33_000, 40_000];
const GIVE_UP_AFTER_MS = 2 * MINUTE_MS;

/** What the requests since the last answer say about the signal. */
export interface Link {
  misses: number;
  firstMissAt: number | null;
  /** Requests sent since the link was found dead. */
  probes: number;
  probeIsDue: boolean;
}

export const LIVE_LINK: Link = { misses: 0, firstMissAt: null, probes: 0, probeIsDue: false };

export const isDead = (link: Link) => link.misses >= MISSES_WHEN_DEAD;

/** How long to wait before trying a dead link again; undefined once it is time to give up. */
export function nextPauseMs({ probes, firstMissAt }: Link, now: number) {
  const pause = PAUSES_MS[probes];
  const isInTime = pause && now + pause - (firstMissAt ?? now) <= GIVE_UP_AFTER_MS;
  return isInTime ? pause : undefined;
}

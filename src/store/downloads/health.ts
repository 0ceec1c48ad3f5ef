import type { SourceId } from '../session/sourceIds';
import type { Failure } from '../sources/source';
import { MINUTE_MS } from '../trail/calendar';

// Phones' connectivity flags are wrong in both directions, so only requests say how the link is.

/** A weak link drops single requests, which are tried again at once: that needs no timer. */
const DROPS_WHEN_DOWN = 4;
export const SILENCE_WHEN_DOWN_MS = 30_000;
const FIRST_PAUSE_MS = 1000;
/** Short enough that a spell of signal which lasts ten seconds is not missed. */
export const LONGEST_PAUSE_MS = 7500;
const GIVE_UP_AFTER_MS = 5 * MINUTE_MS;

export type ServiceId = SourceId | 'alerts' | 'rain' | 'snow';

/** What one service has done since it last answered. */
export interface Health {
  drops: number;
  timeouts: number;
  /** It is then only probed, with pauses. */
  isDown: boolean;
  probes: number;
  lastSentAt: number;
  answeredAt: number | null;
  errorsInARow: number;
  /** A source that keeps answering with errors is asked only if the other is no better. */
  failingBy?: Failure;
  /** A stopped source is not asked at all. */
  stoppedBy?: Failure;
  /** When a stop that is known to be short is over. A source has one such rest in a run. */
  restsUntil?: number;
  hasRested?: boolean;
}

export const SOUND: Health = {
  drops: 0,
  timeouts: 0,
  isDown: false,
  probes: 0,
  lastSentAt: 0,
  answeredAt: null,
  errorsInARow: 0,
};

export const withoutMisses = (health: Health): Health => ({
  ...health,
  drops: 0,
  timeouts: 0,
  isDown: false,
  probes: 0,
});

/** A link that has just carried part of a reply is slow rather than dead, and gets the full time. */
export function hasGoneDown({ drops, timeouts }: Health, sinceHopeMs: number, wasHeard: boolean) {
  const patienceMs = wasHeard ? GIVE_UP_AFTER_MS : SILENCE_WHEN_DOWN_MS;
  return drops >= DROPS_WHEN_DOWN || (timeouts > 0 && sinceHopeMs >= patienceMs);
}

/** When a service that is down is next tried. `hopeAt` is the last answer or tap. */
export function nextProbeAt(health: Health, hopeAt: number, now: number) {
  if (Math.abs(now - hopeAt) > GIVE_UP_AFTER_MS) return undefined;
  const growing = health.timeouts > 0 ? Infinity : FIRST_PAUSE_MS * 2 ** health.probes;
  const dueAt = health.lastSentAt + Math.min(growing, LONGEST_PAUSE_MS);
  // A clock that has been set back must not put the probe off.
  return now < health.lastSentAt ? now : dueAt;
}

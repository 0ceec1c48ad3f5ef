import sortBy from 'lodash/sortBy';
import { SOURCES, type SourceId } from '../sources/catalogue';
import type { Failure, Outcome } from '../sources/source';
import { findPlace } from '../trail/places';
import type { Range } from '../trail/range';
import { LIVE_LINK, type Link } from './link';

const ERRORS_THAT_FAIL = 3;
const MISSES_THAT_FAIL = 5;

/** One place's part in the run. */
interface Job {
  stage: 'waiting' | 'sent' | 'writing' | 'done';
  outcome: Outcome | null;
  misses: number;
  refusedBy: SourceId[];
}

export interface Request {
  id: number;
  sourceId: SourceId;
  placeIds: string[];
  /** Sent when the source may have had another of ours, so a 429 can mean "one at a time". */
  isCrowded: boolean;
}

interface Standing {
  id: SourceId;
  /** A stopped source is not asked again until the next open. */
  stoppedBy?: Failure;
  /** A failing one is asked only if the others are no better. */
  failingBy?: Failure;
  errorsInARow: number;
  missesInARow: number;
}

/** Everything that downloading is doing. An open or an Update starts it afresh. */
export interface Run {
  /** The latest open, and those that have had no answer yet. */
  latest: Range | null;
  awaited: Range[];
  /** The hiker asked for the latest, so its failure is worth a toast. */
  wasAskedFor: boolean;
  /** The place on screen, and the screen that shows it. */
  shown: { placeId: string; screen: string } | null;
  /** Most urgent first. */
  queue: string[];
  jobs: Partial<Record<string, Job>>;
  inFlight: Request[];
  /** The chosen source first. */
  sources: Standing[];
  link: Link;
  timedOut: boolean;
  offline: boolean;
}

export const IDLE_RUN: Run = {
  latest: null,
  awaited: [],
  wasAskedFor: false,
  shown: null,
  queue: [],
  jobs: {},
  inFlight: [],
  sources: [],
  link: LIVE_LINK,
  timedOut: false,
  offline: false,
};

export const newJob = (): Job => ({ stage: 'waiting', outcome: null, misses: 0, refusedBy: [] });

export const newStanding = (id: SourceId): Standing => ({ id, errorsInARow: 0, missesInARow: 0 });

export const isUnderway = (job?: Job) => job?.stage === 'sent' || job?.stage === 'writing';

export const wasCrowdedOut = (request: Request, outcome: Outcome) =>
  outcome.kind === 'limited' && !outcome.isQuota && request.isCrowded;

export const troubleOf = (source: Standing) => source.stoppedBy ?? source.failingBy;

/** The chosen source first, but for a high point the one that gives a chance of thunder. */
export function sourcesInOrder({ sources }: Run, placeId: string) {
  const isHighPoint = findPlace(placeId)?.kind === 'highPoint';
  return sortBy(sources, ({ id }) => isHighPoint && !SOURCES[id].givesThunderChance);
}

/** The source that a waiting place will be asked from, if any is left to ask. */
export function sourceFor(run: Run, placeId: string) {
  const job = run.jobs[placeId];
  if (job?.stage !== 'waiting') return undefined;
  const left = sourcesInOrder(run, placeId).filter(
    ({ id, stoppedBy }) => !stoppedBy && !job.refusedBy.includes(id),
  );
  return (left.find(source => !source.failingBy) ?? left[0])?.id;
}

export const isQueued = (run: Run, placeId: string) =>
  run.queue.includes(placeId) && sourceFor(run, placeId) !== undefined;

/** Books an answer for one place against its job and its source. */
export function bookAnswer(job: Job, source: Standing, outcome: Outcome) {
  source.missesInARow = 0;
  job.outcome = outcome;
  if (outcome.kind === 'ok') {
    job.stage = 'writing';
    source.errorsInARow = 0;
    return;
  }
  job.refusedBy.push(source.id);
  source.errorsInARow += 1;
  const isFailing = source.errorsInARow >= ERRORS_THAT_FAIL;
  if (isFailing) source.failingBy = outcome;
  // With a wrong clock, every further reply would be downloaded only to be refused.
  const isHopeless = isFailing && outcome.kind === 'wrongDate';
  if (outcome.kind === 'limited' || outcome.kind === 'unauthorized' || isHopeless) {
    source.stoppedBy = outcome;
  }
}

/** Books a request that got no answer. */
export function bookMiss(run: Run, source: Standing, failure: Failure, at: number) {
  source.missesInARow += 1;
  // Another source has answered since, so the link is not to blame.
  if (source.missesInARow >= MISSES_THAT_FAIL && run.link.misses === 0) source.failingBy = failure;
  run.link.misses += 1;
  run.link.firstMissAt ??= at;
  run.timedOut ||= failure.kind === 'timeout';
}

/** Why the place's update failed. A single dropped request is not yet a failure. */
export function failureAt(run: Run, placeId: string) {
  const outcome = run.jobs[placeId]?.outcome;
  if (!outcome || outcome.kind === 'ok') return undefined;
  if (outcome.kind === 'timeout' || (outcome.kind === 'dropped' && run.offline)) return outcome;
  return isQueued(run, placeId) || isUnderway(run.jobs[placeId]) ? undefined : outcome;
}

import mapValues from 'lodash/mapValues';
import type { SourceId } from '../session/sourceIds';
import { stopsSource, wasAnswered, type Failure, type Outcome } from '../sources/source';
import { hasGoneDown, SILENCE_WHEN_DOWN_MS, withoutMisses, type Health } from './health';
import { isAnythingPending } from './progress';
import { STRIKES_A_TURN } from './routing';
import {
  hopeOf,
  isForPlaces,
  isSameErrand,
  wasCrowdedOut,
  type Flight,
  type Job,
  type Run,
} from './run';

// How the end of a request changes the run. These edit it in place, inside the slice's reducers.

const ERRORS_THAT_FAIL = 3;
const QUICK_REPLY_MS = 4000;
/** An opened place that takes longer shows a weak link. */
const WEAK_REPLY_MS = 2000;
/** Before an errand's second and third tries. */
const SERVER_ERROR_PAUSES_MS = [2000, 6000];

/** One outcome for each of the flight's places, or one for its errand. */
export type Ending = { flight: Flight; outcomes: Outcome[]; at: number };

export function setStageOf(run: Run, flight: Flight, stage: 'waiting' | 'sent') {
  const parts = isForPlaces(flight)
    ? flight.subjects.map(id => run.jobs[id])
    : run.errands.filter(errand => isSameErrand(errand, flight));
  for (const part of parts) if (part) part.stage = stage;
}

export function takeOutOfFlight(run: Run, flight: Flight) {
  run.inFlight = run.inFlight.filter(({ id }) => id !== flight.id);
  setStageOf(run, flight, 'waiting');
}

/** Forgets the requests that got no answer, since the link may be back. */
export function forgetMisses(run: Run) {
  run.health = mapValues(run.health, withoutMisses);
  for (const job of Object.values(run.jobs)) {
    if (job) job.strikes = {};
    if (job?.failure && !wasAnswered(job.failure)) job.failure = undefined;
  }
}

function bookRefusal(health: Health, failure: Failure) {
  health.errorsInARow += 1;
  const isFailing = health.errorsInARow >= ERRORS_THAT_FAIL;
  if (isFailing) health.failingBy = failure;
  // With a wrong clock, every further reply would be downloaded only to be refused.
  const isHopeless = isFailing && failure.kind === 'wrongDate';
  if (stopsSource(failure) || isHopeless) health.stoppedBy = failure;
}

function bookPlace(job: Job, sourceId: SourceId, health: Health, outcome: Outcome) {
  if (outcome.kind === 'ok') {
    job.stage = 'writing';
    job.failure = undefined;
    job.deliveredBy = sourceId;
    health.errorsInARow = 0;
    return;
  }
  job.failure = outcome;
  if (wasAnswered(outcome)) {
    job.refusals[sourceId] = outcome;
    bookRefusal(health, outcome);
  } else {
    const strikes = outcome.kind === 'timeout' ? STRIKES_A_TURN : 1;
    job.strikes[sourceId] = (job.strikes[sourceId] ?? 0) + strikes;
  }
}

function bookErrand(run: Run, flight: Flight, outcome: Outcome, at: number) {
  const errand = run.errands.find(one => isSameErrand(one, flight));
  if (!errand || !wasAnswered(outcome)) return;
  const isServerError = outcome.kind === 'rejected' && outcome.isServerError;
  const pause = isServerError ? SERVER_ERROR_PAUSES_MS[errand.serverErrors] : undefined;
  if (outcome.kind === 'ok') {
    run.errands = run.errands.filter(one => one !== errand);
  } else if (pause) {
    errand.serverErrors += 1;
    errand.notBefore = at + pause;
  } else {
    errand.stage = 'failed';
  }
}

function bookAnswer(run: Run, flight: Flight, at: number) {
  if (run.offline) forgetMisses(run);
  run.health[flight.serviceId] = { ...withoutMisses(run.health[flight.serviceId]), answeredAt: at };
  run.answeredAt = at;
  run.offline = false;
  if (at - flight.sentAt < QUICK_REPLY_MS) run.isSlow = false;
  if (isForPlaces(flight) && run.awaited.some(({ openedId }) => flight.subjects.includes(openedId)))
    run.isWeak = at - flight.sentAt > WEAK_REPLY_MS;
}

/** A request that vanishes says nothing of the link's speed. One that starves beside another does. */
function bookMiss(run: Run, flight: Flight, failure: Outcome, wasHeard: boolean, at: number) {
  const health = run.health[flight.serviceId];
  if (failure.kind === 'dropped') health.drops += 1;
  else health.timeouts += 1;
  const isSlowReply = (other: Flight) => other.isHeard && at - other.sentAt >= QUICK_REPLY_MS;
  if (failure.kind === 'timeout' && (wasHeard || run.inFlight.some(isSlowReply))) run.isSlow = true;
  for (const one of Object.values(run.health))
    one.isDown ||= hasGoneDown(one, Math.abs(at - hopeOf(run)), wasHeard);
}

/** A service that has never answered is itself to blame, but only while others still do. */
export function judgeSignal(run: Run, at: number) {
  const down = Object.values(run.health).filter(({ isDown }) => isDown);
  const isAllQuiet = run.answeredAt === null || at - run.answeredAt >= SILENCE_WHEN_DOWN_MS;
  const isBlameless = ({ answeredAt }: Health) => isAllQuiet || answeredAt !== null;
  run.offline ||= down.some(isBlameless) && !isAnythingPending(run);
}

export function bookEnding(run: Run, { flight, outcomes, at }: Ending) {
  const wasHeard = run.inFlight.some(({ id, isHeard }) => id === flight.id && isHeard);
  takeOutOfFlight(run, flight);
  const miss = outcomes.find(outcome => !wasAnswered(outcome));
  if (miss) bookMiss(run, flight, miss, wasHeard, at);
  else bookAnswer(run, flight, at);
  if (!miss && outcomes.some(({ kind }) => kind !== 'ok')) run.refusedAt = at;

  outcomes.forEach((outcome, index) => {
    if (!isForPlaces(flight)) return bookErrand(run, flight, outcome, at);
    const job = run.jobs[flight.subjects[index] ?? ''];
    if (job && !wasCrowdedOut(flight, outcome))
      bookPlace(job, flight.serviceId, run.health[flight.serviceId], outcome);
  });
  if (miss) judgeSignal(run, at);
}

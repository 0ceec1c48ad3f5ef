import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import type { SourceId } from '../session/sourceIds';
import { RAIN_SOURCE } from '../sources/catalogue';
import { stopsSource, wasAnswered, type Failure, type Outcome } from '../sources/source';
import {
  hasGoneDown,
  SILENCE_WHEN_DOWN_MS,
  SOUND,
  withoutMisses,
  type Health,
  type ServiceId,
} from './health';
import { bookSpeed, shareOutLink } from './linkSpeed';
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

/** A source whose rest is over is asked again for the places that it turned away. */
export function endRests(run: Run, now: number) {
  for (const sourceId of run.sourceIds) {
    const health = run.health[sourceId];
    if ((health.restsUntil ?? Infinity) > now) continue;
    run.health[sourceId] = { ...SOUND, answeredAt: health.answeredAt, hasRested: true };
    for (const job of Object.values(run.jobs)) {
      if (job?.refusals[sourceId]?.kind === 'limited') delete job.refusals[sourceId];
    }
  }
}

function bookRefusal(health: Health, failure: Failure, at: number) {
  if (failure.kind === 'outranked') return;
  if (failure.kind === 'limited' && failure.restMs && !health.hasRested)
    health.restsUntil = at + failure.restMs;
  health.errorsInARow += 1;
  const isFailing = health.errorsInARow >= ERRORS_THAT_FAIL;
  if (isFailing) health.failingBy = failure;
  // With a wrong clock, every further reply would be downloaded only to be refused.
  const isHopeless = isFailing && failure.kind === 'wrongDate';
  if (stopsSource(failure) || isHopeless) health.stoppedBy = failure;
}

function bookPlace(job: Job, sourceId: SourceId, health: Health, outcome: Outcome, at: number) {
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
    bookRefusal(health, outcome, at);
  } else {
    const strikes = outcome.kind === 'timeout' ? STRIKES_A_TURN : 1;
    job.strikes[sourceId] = (job.strikes[sourceId] ?? 0) + strikes;
  }
}

/** An errand has no backup, so an error that may pass is worth two more tries. */
function pauseAfter(outcome: Outcome, errorsSoFar: number) {
  const pause = SERVER_ERROR_PAUSES_MS[errorsSoFar];
  if (outcome.kind === 'rejected') return outcome.isServerError ? pause : undefined;
  if (outcome.kind !== 'limited' || !pause) return undefined;
  return outcome.isQuota ? outcome.restMs : pause;
}

function bookErrand(run: Run, flight: Flight, outcome: Outcome, at: number) {
  const errand = run.errands.find(one => isSameErrand(one, flight));
  if (!errand || !wasAnswered(outcome)) return;
  const pause = pauseAfter(outcome, errand.serverErrors);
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

/** While just one server is silent and another has answered in this run, it is to blame and not the signal. */
export function judgeSignal(run: Run, at: number) {
  const services = Object.entries(run.health) as [ServiceId, Health][];
  const serversThat = (applies: (health: Health) => boolean) =>
    uniq(
      services
        .filter(([, health]) => applies(health))
        .map(([id]) => (id === 'rain' || id === 'snow' ? RAIN_SOURCE : id)),
    );
  const silent = serversThat(({ isDown, timeouts }) => isDown || timeouts > 0);
  const answered = serversThat(({ answeredAt }) => answeredAt !== null);
  if (silent.length === 1 && difference(answered, silent).length > 0) return;
  // A service that has never answered is itself to blame, but only while others still do.
  const isAllQuiet = run.answeredAt === null || at - run.answeredAt >= SILENCE_WHEN_DOWN_MS;
  const isBlameless = ({ isDown, answeredAt }: Health) =>
    isDown && (isAllQuiet || answeredAt !== null);
  run.offline ||= Object.values(run.health).some(isBlameless) && !isAnythingPending(run);
}

export function bookEnding(run: Run, { flight, outcomes, at }: Ending) {
  shareOutLink(run, at);
  const flown = run.inFlight.find(({ id }) => id === flight.id);
  const wasHeard = !!flown?.isHeard;
  if (flown && outcomes[0]?.kind === 'ok') bookSpeed(run, flown);
  takeOutOfFlight(run, flight);
  const miss = outcomes.find(outcome => !wasAnswered(outcome));
  if (miss) bookMiss(run, flight, miss, wasHeard, at);
  else bookAnswer(run, flight, at);
  if (!miss && outcomes.some(({ kind }) => kind !== 'ok')) run.refusedAt = at;

  outcomes.forEach((outcome, index) => {
    if (!isForPlaces(flight)) return bookErrand(run, flight, outcome, at);
    const job = run.jobs[flight.subjects[index] ?? ''];
    if (job && !wasCrowdedOut(flight, outcome))
      bookPlace(job, flight.serviceId, run.health[flight.serviceId], outcome, at);
  });
  if (miss) judgeSignal(run, at);
}

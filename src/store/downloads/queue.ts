import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import type { SourceId } from '../session/sourceIds';
import { RAIN_SOURCE, SOURCES } from '../sources/catalogue';
import { DAY_MS } from '../trail/calendar';
import { LONGEST_PAUSE_MS, nextProbeAt, type ServiceId } from './health';
import { isInDoubt } from './linkSpeed';
import { sourceFor, sourcesLeft, STRIKES_A_TURN } from './routing';
import { hopeOf, isForPlaces, type Errand, type Flight, type Run } from './run';

const NARROW_FOR_MS = 30 * DAY_MS;
const ERRANDS_AT_ONCE = 3;

export interface Circumstances {
  now: number;
  /** Timers run only then. */
  isInFront: boolean;
  narrowedAt: Partial<Record<SourceId, number>>;
}

type Sending = {
  send: Pick<Flight, 'serviceId' | 'subjects' | 'isCrowded' | 'isProbe'>;
  /** A request that must make way for it. */
  displaced?: Flight;
};

/** Nothing to send now. With `wakeAt`, there will be then. */
type Holding = { wakeAt?: number };

export type Step = Sending | Holding;

const HOLD: Holding = {};

const strikesOn = (run: Run, placeId: string) =>
  sum(Object.values(run.jobs[placeId]?.strikes ?? {}));

/** The opened place, while it is on screen and has hardly been tried. */
function urgentId(run: Run) {
  const placeId = run.shown?.placeId;
  const isAwaited = run.awaited.some(({ openedId }) => openedId === placeId);
  return placeId && isAwaited && strikesOn(run, placeId) < 2 ? placeId : undefined;
}

/** A place that keeps getting no answer falls behind, so that it cannot hold the rest up. */
const waitingIds = (run: Run) =>
  sortBy(
    run.queue.filter(id => run.jobs[id]?.stage === 'waiting'),
    id => Math.floor(strikesOn(run, id) / (2 * STRIKES_A_TURN)),
  );

const flightsTo = (run: Run, serviceId: ServiceId) =>
  run.inFlight.filter(flight => flight.serviceId === serviceId);

const isNarrow = (sourceId: SourceId, { narrowedAt, now }: Circumstances) =>
  now - (narrowedAt[sourceId] ?? -Infinity) < NARROW_FOR_MS;

/**
 * A service that is down gets one request now and then. If there is no room for it, or nothing
 * else to ask for, the one that has been silent the longest is sent again.
 */
function probe(
  run: Run,
  serviceId: ServiceId,
  subjects: string[] | undefined,
  width: number,
  { now, isInFront }: Circumstances,
): Step {
  const pool = flightsTo(run, serviceId);
  const displaced = !subjects || pool.length >= width ? pool[0] : undefined;
  const asked = subjects ?? displaced?.subjects;
  const isReplyArriving = pool.some(({ isHeard }) => isHeard);
  if (!asked || !isInFront || isReplyArriving) return HOLD;
  const dueAt = nextProbeAt(run.health[serviceId], hopeOf(run), now);
  if (dueAt === undefined) return HOLD;
  // A request gets a whole pause in which to be answered.
  const wakeAt = Math.max(
    dueAt,
    displaced ? Math.min(displaced.sentAt, now) + LONGEST_PAUSE_MS : 0,
  );
  if (wakeAt > now) return { wakeAt };
  return { send: { serviceId, subjects: asked, isCrowded: width > 1, isProbe: true }, displaced };
}

function stepForSource(run: Run, sourceId: SourceId, circumstances: Circumstances): Step {
  const waiting = waitingIds(run);
  const isOneAtATime = isNarrow(sourceId, circumstances);
  const isTimingLink = isInDoubt(run) && !SOURCES[sourceId].hasSmallReplies;
  const width = isOneAtATime || run.isSlow || isTimingLink ? 1 : SOURCES[sourceId].width;
  if (run.health[sourceId].isDown) {
    const stranded = waiting.find(
      id => !sourceFor(run, id) && sourcesLeft(run, id).includes(sourceId),
    );
    return probe(run, sourceId, stranded ? [stranded] : undefined, width, circumstances);
  }

  const urgent = urgentId(run);
  const own = waiting.filter(id => sourceFor(run, id) === sourceId);
  const first = own.find(id => id === urgent) ?? own[0];
  if (!first) return HOLD;
  const isUrgentUnderway = run.inFlight.some(
    flight => isForPlaces(flight) && flight.subjects.includes(urgent ?? ''),
  );
  const isUrgentNext =
    urgent !== undefined && waiting.includes(urgent) && sourceFor(run, urgent) !== undefined;
  if (first !== urgent && (isUrgentUnderway || isUrgentNext)) return HOLD;
  const pool = flightsTo(run, sourceId);
  const isFull = pool.length >= width;
  if (isFull && first !== urgent) return HOLD;

  // Batches grow as 1, 3, 9… That is nearly as quick as one request for all, yet a link that is
  // cut at any moment leaves the nearest places saved. Two alike would end together, and leave it idle.
  const elsewhere = run.inFlight.filter(one => isForPlaces(one) && one.serviceId !== sourceId);
  const begun = run.queue.length - waiting.length - elsewhere.flatMap(one => one.subjects).length;
  const size = clamp(2 * begun + 1, 1, SOURCES[sourceId].batchSize);
  const goesAlone = run.awaited.some(({ openedId }) => openedId === first);
  const subjects = goesAlone ? [first] : own.slice(0, size);
  return {
    send: { serviceId: sourceId, subjects, isCrowded: !isOneAtATime || isFull, isProbe: false },
    displaced: isFull ? pool.at(-1) : undefined,
  };
}

function stepForErrands(
  run: Run,
  serviceId: Errand['serviceId'],
  circumstances: Circumstances,
): Step {
  const waiting = run.errands.filter(one => one.serviceId === serviceId && one.stage === 'waiting');
  const ready = waiting.find(({ notBefore }) => notBefore <= circumstances.now);
  if (!ready && waiting.length > 0) {
    return { wakeAt: Math.min(...waiting.map(({ notBefore }) => notBefore)) };
  }
  if (run.health[serviceId].isDown)
    return probe(run, serviceId, ready?.subjects, ERRANDS_AT_ONCE, circumstances);
  if (!ready) return HOLD;
  if (flightsTo(run, serviceId).length >= ERRANDS_AT_ONCE) return HOLD;
  return { send: { serviceId, subjects: ready.subjects, isCrowded: false, isProbe: false } };
}

/** For each service, the request to send now, if any. No service holds up another. */
export const nextSteps = (run: Run, circumstances: Circumstances): Step[] => [
  ...run.sourceIds.map(sourceId => stepForSource(run, sourceId, circumstances)),
  stepForErrands(run, 'alerts', circumstances),
  // These come from NOAA's server, and count against the same limits.
  ...(['rain', 'snow'] as const).map(fall =>
    run.health[RAIN_SOURCE].stoppedBy ? HOLD : stepForErrands(run, fall, circumstances),
  ),
];

import uniq from 'lodash/uniq';
import type { SourceId } from '../session/sourceIds';
import { RAIN_SOURCE } from '../sources/catalogue';
import type { Failure } from '../sources/source';
import {
  isSilent,
  preferredSources,
  sourceFor,
  sourcesLeft,
  turnsTaken,
  usualSources,
} from './routing';
import { isForPlaces, type Errand, type Run } from './run';

// What the run has to say for itself. A probe is not progress, so that the words stay steady.

const isInEarnestFlight = ({ inFlight }: Run, placeId: string) =>
  inFlight.some(
    flight => isForPlaces(flight) && !flight.isProbe && flight.subjects.includes(placeId),
  );

export function isPlacePending(run: Run, placeId: string) {
  const stage = run.jobs[placeId]?.stage;
  if (stage === 'waiting')
    return run.queue.includes(placeId) && sourceFor(run, placeId) !== undefined;
  return stage === 'writing' || (stage === 'sent' && isInEarnestFlight(run, placeId));
}

export const isErrandPending = (run: Run, { serviceId, stage }: Errand) =>
  stage !== 'failed' &&
  !run.health[serviceId].isDown &&
  !(serviceId !== 'alerts' && run.health[RAIN_SOURCE].stoppedBy);

export const isAnythingPending = (run: Run) =>
  run.queue.some(id => isPlacePending(run, id)) ||
  run.errands.some(one => isErrandPending(run, one));

/** Something is still to be fetched, now or when its service answers again. */
export const isUnfinished = (run: Run) =>
  run.queue.some(id => run.jobs[id]?.stage !== 'done' && sourcesLeft(run, id).length > 0) ||
  run.errands.some(({ stage }) => stage !== 'failed');

/** Why a place's update failed. A dropped request is not yet a failure, nor is one with a backup to try. */
export function failureAt(run: Run, placeId: string) {
  const job = run.jobs[placeId];
  if (!job || !isPlacePending(run, placeId)) return job?.failure;
  const hasHope =
    job.failure?.kind !== 'timeout' ||
    (run.answeredAt !== null &&
      sourcesLeft(run, placeId).some(id => turnsTaken(run, placeId, id) === 0));
  return hasHope ? undefined : job.failure;
}

export interface Hindrance {
  isDiskFull: boolean;
  troubles: { sourceId: SourceId; failure: Failure }[];
  /** The source that has delivered in place of the usual one, because the link is weak. */
  lighterId?: SourceId;
  lighterCount: number;
  /** Only one that has delivered, and is not in trouble itself. */
  backupId?: SourceId;
}

/** What has kept these places from being saved as asked, other than the signal. */
export function hindranceAt(run: Run, placeIds: string[]): Hindrance {
  const jobs = placeIds.flatMap(id => {
    const job = run.jobs[id];
    return job ? [{ id, job }] : [];
  });
  const backups = jobs.flatMap(({ id, job: { deliveredBy } }) =>
    deliveredBy && deliveredBy !== preferredSources(run, id)[0] ? [deliveredBy] : [],
  );
  function troubleOf(sourceId: SourceId): Failure | undefined {
    // A source is blamed only for the places that it was passed over for, or that nobody delivered.
    const hindered = jobs.filter(({ id, job }) =>
      job.deliveredBy
        ? job.deliveredBy !== sourceId && preferredSources(run, id)[0] === sourceId
        : true,
    );
    if (hindered.length === 0) return undefined;
    const { stoppedBy, failingBy } = run.health[sourceId];
    const refusal = hindered
      .map(({ job }) => job.refusals[sourceId])
      .find(one => one && one.kind !== 'outranked');
    return (
      stoppedBy ??
      refusal ??
      failingBy ??
      (isSilent(run, sourceId) ? { kind: 'timeout' } : undefined)
    );
  }
  const troubles = run.sourceIds.flatMap(sourceId => {
    const failure = troubleOf(sourceId);
    return failure ? [{ sourceId, failure }] : [];
  });
  const lighter = jobs.filter(
    ({ id, job: { deliveredBy } }) =>
      deliveredBy === preferredSources(run, id)[0] && deliveredBy !== usualSources(run, id)[0],
  );
  return {
    isDiskFull: jobs.some(({ job }) => job.failure?.kind === 'unwritten'),
    troubles,
    lighterId: lighter[0]?.job.deliveredBy,
    lighterCount: lighter.length,
    backupId: uniq(backups).find(id => !troubles.some(({ sourceId }) => sourceId === id)),
  };
}

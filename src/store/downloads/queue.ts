import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { SOURCES, type SourceId } from '../sources/catalogue';
import { DAY_MS } from '../trail/calendar';
import { isDead } from './link';
import { sourceFor, type Run } from './run';

const NARROW_FOR_MS = 30 * DAY_MS;
/** A dead link may be one dead source, so this probe goes to another. */
const BACKUP_PROBE = 1;

/** The opened place, while it is on screen and unanswered. */
function urgentId({ shown, awaited, jobs }: Run) {
  const isAwaited = awaited.some(({ openedId }) => openedId === shown?.placeId);
  return shown && isAwaited && (jobs[shown.placeId]?.misses ?? 0) < 2 ? shown.placeId : undefined;
}

/** A place that keeps getting no answer falls behind, so that it cannot hold the rest up. */
export const waitingIds = (run: Run) =>
  sortBy(
    run.queue.filter(id => sourceFor(run, id)),
    id => Math.floor((run.jobs[id]?.misses ?? 0) / 2),
  );

function probedSource({ link, sources }: Run, usual: SourceId) {
  const other = sources.find(({ id, stoppedBy }) => id !== usual && !stoppedBy);
  return isDead(link) && link.probes === BACKUP_PROBE && other ? other.id : usual;
}

/** The request to send now, if there is one. */
export function nextStep(run: Run, narrowedAt: Partial<Record<SourceId, number>>, now: number) {
  const { link } = run;
  if (isDead(link) && !link.probeIsDue) return undefined;

  const urgent = urgentId(run);
  // The opened place has the link to itself.
  if (urgent && run.jobs[urgent]?.stage === 'sent') return undefined;
  const waiting = waitingIds(run);
  const firsts =
    urgent && waiting.includes(urgent) ? [urgent] : uniqBy(waiting, id => sourceFor(run, id));
  return firsts.map(first => stepFor(run, first, narrowedAt, now)).find(Boolean);
}

function stepFor(
  run: Run,
  first: string,
  narrowedAt: Partial<Record<SourceId, number>>,
  now: number,
) {
  const { link, inFlight } = run;
  const urgent = urgentId(run);
  const waiting = waitingIds(run);
  const usual = sourceFor(run, first);
  if (!usual) return undefined;

  const sourceId = probedSource(run, usual);
  const { width, batchSize } = SOURCES[sourceId];
  const isNarrow = now - (narrowedAt[sourceId] ?? -Infinity) < NARROW_FOR_MS;
  const pool = inFlight.filter(request => request.sourceId === sourceId);
  const isFull = pool.length >= (isNarrow || run.timedOut ? 1 : width);
  if (isFull && first !== urgent) return undefined;

  const goesAlone = isDead(link) || run.awaited.some(({ openedId }) => openedId === first);
  // Batches grow as 1, 3, 9…, so that a link cut at any moment leaves the nearest places saved.
  const size = Math.min(2 * (run.queue.length - waiting.length) + 1, batchSize);
  const batch = waiting.filter(id => sourceFor(run, id) === usual).slice(0, size);
  return {
    request: { sourceId, placeIds: goesAlone ? [first] : batch, isCrowded: !isNarrow || isFull },
    /** A background request that must make way. */
    displaced: isFull ? pool.at(-1) : undefined,
  };
}

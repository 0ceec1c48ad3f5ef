import compact from 'lodash/compact';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { ForecastCache } from '../forecasts/cache';
import { wasAnswered, wasRefused, type Outcome } from '../sources/source';
import {
  missingSiteIds,
  overlaps,
  planSegment,
  rangeAhead,
  type Range,
  type Segment,
} from './segment';
import { findPlace, type Place } from '../trail/places';
import { createRequestQueue } from './queue';
import type { Services } from '../services';
import { runChanged, segmentDeleted, segmentPlanned, segmentsCleared } from './segmentsSlice';
import { requestEnded } from '../session/slice';
import type { StoreAccess } from '../state';

export type Prefetcher = ReturnType<typeof createPrefetcher>;

/** Turns each open into a forecast, a segment and a run that fills it. */
export function createPrefetcher(
  { provider, now }: Services,
  cache: ForecastCache,
  { dispatch, getState }: StoreAccess,
) {
  const queue = createRequestQueue(provider, async reply => {
    dispatch(requestEnded(reply.kind));
    if (reply.kind !== 'ok') return reply.kind;
    return (await cache.save(reply.forecast)) ? 'ok' : 'unwritten';
  });
  /** Ranges whose opened shelter has had no reply yet. */
  const awaitedRanges = new Set<Range>();
  const latestRuns = new Map<number, Promise<unknown>>();
  let lastSegmentId = 0;

  const segments = () => getState().segments.items;
  const missingFrom = (segment: Segment) => missingSiteIds(segment, getState().forecasts);

  async function follow(id: number, attempts: Promise<Outcome>[]) {
    const run = Promise.all(attempts);
    latestRuns.set(id, run);
    dispatch(runChanged({ id, run: 'running' }));
    const outcomes = await run;
    // A later open may have taken this segment's run over.
    if (latestRuns.get(id) !== run) return;
    latestRuns.delete(id);
    const refused = outcomes.length > 0 && outcomes.every(wasRefused);
    dispatch(runChanged({ id, run: refused ? 'refused' : 'ended' }));
  }

  function saveAhead(id: number, range: Range) {
    // Listed before planning, so that a segment about to be replaced is finished too.
    const wanted = segments().filter(segment => missingFrom(segment).length > 0);
    if (range.siteIds.length > 0) {
      const planned = planSegment(id, range, getState().forecasts, now());
      dispatch(segmentPlanned(planned));
      wanted.push(planned);
    }
    const newestFirst = sortBy(wanted, segment => -segment.id);
    const siteIds = uniq(newestFirst.flatMap(missingFrom));
    const attempts = queue.prefetch(compact(siteIds.map(findPlace)));
    for (const segment of newestFirst) {
      const own = missingFrom(segment).map(siteId => attempts.get(siteId));
      follow(segment.id, compact(own));
    }
  }

  return {
    /** Resolves with the shelter's own outcome; the range is saved behind it. */
    async open(shelter: Place) {
      lastSegmentId = Math.max(lastSegmentId, ...segments().map(s => s.id)) + 1;
      const id = lastSegmentId;
      const range = rangeAhead(shelter, getState().settings.direction);
      awaitedRanges.add(range);
      const outcome = await queue.open(shelter);
      const stillWanted = awaitedRanges.delete(range);
      if (stillWanted && wasAnswered(outcome)) saveAhead(id, range);
      return outcome;
    },
    deleteSegment(segment: Segment) {
      dispatch(segmentDeleted(segment.id));
      for (const range of awaitedRanges) {
        if (overlaps(range, segment)) awaitedRanges.delete(range);
      }
      const stillNeeded = segments().flatMap(other => other.siteIds);
      queue.drop(difference(segment.siteIds, stillNeeded));
    },
    async clear() {
      awaitedRanges.clear();
      queue.cancelAll();
      dispatch(segmentsCleared());
      await cache.clear();
    },
  };
}

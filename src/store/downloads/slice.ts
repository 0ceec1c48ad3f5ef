import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import uniqWith from 'lodash/uniqWith';
import { offlineDataCleared } from '../session/events';
import { appLeft } from '../session/slice';
import type { SourceId } from '../session/sourceIds';
import { isSameRange } from '../trail/range';
import {
  bookEnding,
  endRests,
  forgetMisses,
  judgeSignal,
  setStageOf,
  takeOutOfFlight,
  type Ending,
} from './bookkeeping';
import { SOUND, type Health } from './health';
import { hasRested, type Limits } from './limits';
import { discountFlights, shareOutLink } from './linkSpeed';
import {
  IDLE_RUN,
  isSameErrand,
  isUnderway,
  newJob,
  type Errand,
  type Flight,
  type Open,
  type OpenCause,
  type Run,
} from './run';
import type { Segment } from './segments/segment';
import { BACKLOG_LIMIT } from './wanted';

const MOST_ERRANDS = 8;

/** A tap, a launch or a return to the app. `stops` are those that an earlier launch met. */
export interface Waking {
  at: number;
  wasAskedFor: boolean;
  sourceIds: SourceId[];
  stops: Limits['stops'];
}

/** Refusals stand until the hiker asks again, or an hour has passed. */
function wake(run: Run, { at, wasAskedFor, sourceIds, stops }: Waking) {
  forgetMisses(run);
  run.wokenAt = at;
  run.sourceIds = sourceIds;
  if (!wasAskedFor && run.refusedAt !== null && !hasRested(run.refusedAt, at)) return;

  run.health = mapValues(run.health, (_, id): Health => {
    const stop = wasAskedFor ? undefined : stops[id];
    return { ...SOUND, stoppedBy: stop && !hasRested(stop.at, at) ? stop.failure : undefined };
  });
  run.answeredAt = null;
  run.refusedAt = null;
  run.jobs = mapValues(run.jobs, job => job && { ...newJob(), stage: job.stage });
  run.errands = run.errands
    .filter(({ stage }) => stage !== 'failed')
    .map(errand => ({ ...errand, serverErrors: 0, notBefore: 0 }));
}

function setQueue(run: Run, placeIds: string[]) {
  run.queue = placeIds;
  placeIds.forEach(id => (run.jobs[id] ??= newJob()));
  run.awaited = run.awaited.filter(({ openedId }) => placeIds.includes(openedId));
}

const unfinished = ({ queue, jobs }: Run) => queue.filter(id => jobs[id]?.stage !== 'done');

export const runSlice = createSlice({
  name: 'run',
  initialState: IDLE_RUN,
  reducers: {
    rangeOpened(run, { payload }: PayloadAction<Waking & { open: Open; cause: OpenCause }>) {
      const { open, wasAskedFor } = payload;
      // Opens made with no signal are not kept for later.
      const earlier = run.offline ? [] : run.awaited.filter(other => !isSameRange(other, open));
      const kept = run.offline ? [] : unfinished(run).slice(0, BACKLOG_LIMIT);
      if (run.offline) run.errands = run.errands.filter(({ stage }) => stage !== 'waiting');
      wake(run, payload);
      run.latest = open;
      run.untold = wasAskedFor ? payload.cause : null;
      run.slowReplies = 0;
      run.isUpdate = payload.cause === 'update';
      run.awaited = [open, ...earlier];
      run.jobs = pickBy(run.jobs, (job, id) => {
        const isFetchedAgain = id === open.openedId && job?.stage === 'writing';
        return job?.stage !== 'done' && !isFetchedAgain && (isUnderway(job) || !wasAskedFor);
      });
      setQueue(run, union([open.openedId], kept));
    },
    woken(run, { payload }: PayloadAction<Waking>) {
      wake(run, payload);
    },
    opensAnswered(run, { payload: placeIds }: PayloadAction<string[]>) {
      run.awaited = run.awaited.filter(({ openedId }) => !placeIds.includes(openedId));
    },
    queuePlanned(run, { payload: placeIds }: PayloadAction<string[]>) {
      setQueue(run, placeIds);
    },
    saveResumed(run, { payload: placeIds }: PayloadAction<string[]>) {
      run.untold = null;
      setQueue(run, union(unfinished(run), placeIds));
    },
    /** One that is already listed keeps its state, so a refusal is not asked again. */
    errandsPlanned(run, { payload: errands }: PayloadAction<Errand[]>) {
      const fresh = uniqWith(errands, isSameErrand).filter(
        errand => !run.errands.some(other => isSameErrand(other, errand)),
      );
      run.errands = [...fresh, ...run.errands].filter(
        ({ stage }, at) => at < MOST_ERRANDS || stage === 'sent',
      );
    },
    requestSent(run, { payload: flight }: PayloadAction<Flight>) {
      const health = run.health[flight.serviceId];
      run.inFlight.push(flight);
      setStageOf(run, flight, 'sent');
      health.lastSentAt = flight.sentAt;
      if (!flight.isProbe) return;
      health.probes += 1;
      // A request that a probe displaces never ends, so its silence is judged here.
      judgeSignal(run, flight.sentAt);
    },
    requestHeard(run, { payload: { id, at } }: PayloadAction<{ id: number; at: number }>) {
      shareOutLink(run, at);
      const flight = run.inFlight.find(one => one.id === id);
      if (flight) flight.isHeard = true;
    },
    requestDisplaced(run, { payload: flight }: PayloadAction<Flight>) {
      takeOutOfFlight(run, flight);
    },
    requestEnded(run, { payload }: PayloadAction<Ending>) {
      bookEnding(run, payload);
    },
    restsEnded(run, { payload: now }: PayloadAction<number>) {
      endRests(run, now);
    },
    writeEnded(run, { payload }: PayloadAction<{ placeId: string; isSaved: boolean }>) {
      const job = run.jobs[payload.placeId];
      if (job?.stage !== 'writing') return;
      job.stage = 'done';
      if (!payload.isSaved) job.failure = { kind: 'unwritten' };
    },
    failureTold(run) {
      run.untold = null;
    },
    placeShown(run, { payload }: PayloadAction<NonNullable<Run['shown']>>) {
      run.shown = payload;
    },
    screenLeft(run, { payload: screen }: PayloadAction<string>) {
      if (run.shown?.screen === screen) run.shown = null;
    },
    segmentsDeleted(
      run,
      { payload }: PayloadAction<{ segments: Segment[]; ownIds: string[]; ownErrands: Errand[] }>,
    ) {
      // With no signal, a look at one of its places would later bring a row like it back.
      const isKept = (open: Open) =>
        !(run.offline && payload.ownIds.includes(open.openedId)) &&
        !payload.segments.some(gone => isSameRange(gone, open));
      if (run.latest && !isKept(run.latest)) run.latest = null;
      run.awaited = run.awaited.filter(isKept);
      const awaitedIds = run.awaited.map(({ openedId }) => openedId);
      run.queue = difference(run.queue, difference(payload.ownIds, awaitedIds));
      run.errands = run.errands.filter(
        errand =>
          errand.stage === 'sent' || !payload.ownErrands.some(own => isSameErrand(own, errand)),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appLeft, discountFlights)
      .addCase(offlineDataCleared, ({ offline, shown }) => ({ ...IDLE_RUN, offline, shown })),
});

export const runEvents = runSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import type { SourceId } from '../sources/catalogue';
import { wasAnswered, type Failure, type Outcome } from '../sources/source';
import { isSameRange, type Range } from '../trail/range';
import { isDead, LIVE_LINK } from './link';
import {
  bookAnswer,
  bookMiss,
  IDLE_RUN,
  isUnderway,
  newJob,
  newStanding,
  wasCrowdedOut,
  type Request,
  type Run,
} from './run';
import type { Segment } from './segment';
import { BACKLOG_LIMIT } from './wanted';

type Ending = { request: Request; outcomes: Record<string, Outcome>; at: number };

function setQueue(run: Run, placeIds: string[]) {
  run.queue = placeIds;
  placeIds.forEach(id => (run.jobs[id] ??= newJob()));
  run.awaited = run.awaited.filter(({ openedId }) => placeIds.includes(openedId));
}

function setStage(run: Run, { placeIds }: Request, stage: 'waiting' | 'sent') {
  placeIds.forEach(id => (run.jobs[id] = { ...newJob(), ...run.jobs[id], stage }));
}

function land(run: Run, request: Request) {
  run.inFlight = run.inFlight.filter(({ id }) => id !== request.id);
  setStage(run, request, 'waiting');
}

const unfinished = ({ queue, jobs }: Run) => queue.filter(id => jobs[id]?.stage !== 'done');

export const runSlice = createSlice({
  name: 'run',
  initialState: IDLE_RUN,
  reducers: {
    rangeOpened(
      run,
      { payload }: PayloadAction<{ range: Range; sourceIds: SourceId[]; wasAskedFor: boolean }>,
    ) {
      const { range, sourceIds } = payload;
      // Opens made with no signal are not kept for later.
      const earlier = run.offline ? [] : run.awaited.filter(open => !isSameRange(open, range));
      const kept = run.offline ? [] : unfinished(run).slice(0, BACKLOG_LIMIT);
      run.latest = range;
      run.wasAskedFor = payload.wasAskedFor;
      run.awaited = [range, ...earlier];
      run.jobs = pickBy(run.jobs, (job, id) =>
        id === range.openedId ? job?.stage === 'sent' : isUnderway(job),
      );
      run.sources = sourceIds.map(newStanding);
      run.link = { ...LIVE_LINK };
      run.timedOut = false;
      setQueue(run, union([range.openedId], kept));
    },
    opensAnswered(run, { payload: placeIds }: PayloadAction<string[]>) {
      run.awaited = run.awaited.filter(({ openedId }) => !placeIds.includes(openedId));
    },
    queuePlanned(run, { payload: placeIds }: PayloadAction<string[]>) {
      setQueue(run, placeIds);
    },
    resumed(run, { payload }: PayloadAction<{ placeIds: string[]; sourceIds: SourceId[] }>) {
      if (run.sources.length === 0) run.sources = payload.sourceIds.map(newStanding);
      run.link = { ...LIVE_LINK };
      run.timedOut = false;
      setQueue(run, union(unfinished(run), payload.placeIds));
    },
    requestSent(run, { payload: request }: PayloadAction<Request>) {
      run.inFlight.push(request);
      setStage(run, request, 'sent');
      if (isDead(run.link)) run.link.probes += 1;
      run.link.probeIsDue = false;
    },
    requestDisplaced(run, { payload: request }: PayloadAction<Request>) {
      land(run, request);
    },
    requestEnded(run, { payload: { request, outcomes, at } }: PayloadAction<Ending>) {
      land(run, request);
      const source = run.sources.find(({ id }) => id === request.sourceId);
      let miss: Failure | undefined;
      for (const [id, outcome] of Object.entries(outcomes)) {
        const job = run.jobs[id];
        if (!job || !source || wasCrowdedOut(request, outcome)) continue;
        if (outcome.kind === 'ok' || wasAnswered(outcome)) {
          bookAnswer(job, source, outcome);
        } else {
          miss = job.outcome = outcome;
          job.misses += 1;
        }
      }
      // Phones' connectivity flags are wrong in both directions, so only requests count.
      if (miss && source) {
        bookMiss(run, source, miss, at);
        run.offline ||= isDead(run.link) && run.inFlight.length === 0;
      } else {
        run.link = { ...LIVE_LINK };
        run.offline = false;
      }
    },
    writeEnded(run, { payload }: PayloadAction<{ placeId: string; outcome: Outcome }>) {
      const job = run.jobs[payload.placeId];
      if (job?.stage === 'writing') Object.assign(job, { stage: 'done', outcome: payload.outcome });
    },
    pauseEnded(run) {
      run.link.probeIsDue = isDead(run.link);
    },
    placeShown(run, { payload }: PayloadAction<NonNullable<Run['shown']>>) {
      run.shown = payload;
    },
    screenLeft(run, { payload: screen }: PayloadAction<string>) {
      if (run.shown?.screen === screen) run.shown = null;
    },
    segmentsDeleted(run, { payload }: PayloadAction<{ segments: Segment[]; ownIds: string[] }>) {
      const isKept = (open: Range) => !payload.segments.some(gone => isSameRange(gone, open));
      if (run.latest && !isKept(run.latest)) run.latest = null;
      run.awaited = run.awaited.filter(isKept);
      const awaitedIds = run.awaited.map(({ openedId }) => openedId);
      run.queue = difference(run.queue, difference(payload.ownIds, awaitedIds));
    },
    downloadsCleared: ({ offline, shown }) => ({ ...IDLE_RUN, offline, shown }),
  },
});

export const runEvents = runSlice.actions;

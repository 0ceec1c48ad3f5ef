import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import zipObject from 'lodash/zipObject';
import type { ForecastCache } from '../forecasts/cache';
import { packHours } from '../forecasts/hours';
import { checkReplacement } from '../forecasts/replacement';
import { selectForecasts } from '../forecasts/selectors';
import type { Services } from '../services';
import { clockTicked, problemOccurred } from '../session/slice';
import { wasAnswered, wasRefused, type Outcome } from '../sources/source';
import type { StoreAccess } from '../state';
import { findPlace } from '../trail/places';
import { isDead, nextPauseMs } from './link';
import { nextStep, waitingIds } from './queue';
import { failureAt, wasCrowdedOut, type Request, type Run } from './run';
import { segmentOpened } from './segmentsSlice';
import { runEvents } from './slice';
import { wantedIds } from './wanted';

export type Downloader = ReturnType<typeof createDownloader>;

const shownHasFailed = (run: Run) =>
  run.wasAskedFor && run.shown !== null && !!failureAt(run, run.shown.placeId);

/** Sends what the run's rules ask for, and reports back. It keeps only handles. */
export function createDownloader(
  services: Services,
  cache: ForecastCache,
  onSignal: () => void,
  { dispatch, getState }: StoreAccess,
) {
  const { now } = services;
  const sources = keyBy(services.sources, 'id');
  const cancellers = new Map<number, AbortController>();
  let pause: ReturnType<typeof setTimeout> | undefined;
  let lastRequestId = 0;

  function reporting(change: () => void) {
    const before = getState().run;
    change();
    const { run } = getState();
    if (shownHasFailed(run) && !shownHasFailed(before) && !(before.offline && run.offline)) {
      dispatch(problemOccurred('updateFailed'));
    }
  }

  /** An answered open becomes a segment, and the latest one decides what is saved next. */
  function followOpens(request: Request, outcomes: Record<string, Outcome>) {
    const answered = getState().run.awaited.flatMap(range => {
      const outcome = outcomes[range.openedId];
      const isAnswered = outcome && wasAnswered(outcome) && !wasCrowdedOut(request, outcome);
      return isAnswered ? [{ ...range, openedAt: now(), refused: wasRefused(outcome) }] : [];
    });
    if (answered.length === 0) return;
    dispatch(runEvents.opensAnswered(request.placeIds));
    for (const open of answered) if (open.siteIds.length > 0) dispatch(segmentOpened(open));

    const { run, segments, forecasts, session } = getState();
    const { latest, awaited } = run;
    if (!latest || awaited.some(({ openedId }) => openedId === latest.openedId)) return;
    const others = { segments: segments.items, awaited };
    dispatch(runEvents.queuePlanned(wantedIds(latest, others, forecasts.stored, session)));
  }

  async function send(request: Request) {
    const { id, sourceId, placeIds } = request;
    const canceller = new AbortController();
    const sentAt = now();
    cancellers.set(id, canceller);
    dispatch(runEvents.requestSent(request));
    const places = compact(placeIds.map(findPlace));
    const reply = await sources[sourceId]?.fetch(places, canceller.signal);
    if (!cancellers.delete(id) || !reply) return;

    const held = selectForecasts(getState());
    const weather = reply.kind === 'ok' ? reply.weather : [];
    const verdicts = placeIds.map((placeId, at) =>
      reply.kind === 'ok' ? checkReplacement(sentAt, weather[at], held[placeId]) : reply,
    );
    const outcomes = zipObject(placeIds, verdicts);
    // Against the last minute tick, the new forecast would be from the future.
    dispatch(clockTicked(now()));
    reporting(() => {
      dispatch(runEvents.requestEnded({ request, outcomes, at: now() }));
      followOpens(request, outcomes);
    });
    if (wasAnswered(reply)) onSignal();
    advance(); // the link need not wait for the disk

    placeIds.forEach(async (placeId, at) => {
      if (verdicts[at]?.kind !== 'ok' || !weather[at]) return;
      const [days, packedHours] = [weather[at].days, packHours(weather[at].hours)];
      const isSaved = await cache.save({ placeId, fetchedAt: sentAt, sourceId, days, packedHours });
      const outcome = { kind: isSaved ? 'ok' : 'unwritten' } as const;
      reporting(() => dispatch(runEvents.writeEnded({ placeId, outcome })));
    });
  }

  function cancel(requestId: number) {
    cancellers.get(requestId)?.abort();
    cancellers.delete(requestId);
  }

  function probeAfterPause() {
    const { run, session } = getState();
    const isWaiting = isDead(run.link) && run.inFlight.length === 0 && waitingIds(run).length > 0;
    const pauseMs = isWaiting && session.inFront && nextPauseMs(run.link, now());
    if (!pauseMs) return;
    pause = setTimeout(() => {
      if (getState().session.inFront) dispatch(runEvents.pauseEnded());
      advance();
    }, pauseMs);
  }

  function advance() {
    clearTimeout(pause);
    const { run, limits } = getState();
    const step = nextStep(run, limits.narrowedAt, now());
    if (!step) return probeAfterPause();
    if (step.displaced) {
      cancel(step.displaced.id);
      dispatch(runEvents.requestDisplaced(step.displaced));
    }
    send({ ...step.request, id: ++lastRequestId });
    advance();
  }

  return { advance, cancelAll: () => [...cancellers.keys()].forEach(cancel) };
}

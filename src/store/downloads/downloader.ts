import type { Services } from '../services';
import { clockTicked } from '../session/slice';
import type { StoreAccess } from '../state';
import type { Couriers } from './couriers';
import { LONGEST_PAUSE_MS } from './health';
import { isWeak } from './linkSpeed';
import { followAnsweredOpens, planQueue } from './planning';
import { isUnfinished } from './progress';
import { nextSteps } from './queue';
import { isForPlaces, type Flight, type Run } from './run';
import { runEvents } from './slice';

/** Through a gap in the signal that is no longer than this, the screen stays awake. */
const AWAKE_AFTER_ANSWER_MS = 90_000;

const restEndsOf = ({ health }: Run) =>
  Object.values(health).flatMap(({ restsUntil }) => restsUntil ?? []);

export type Downloader = { advance(): void; cancelAll(): void; stop(): void };

/** Sends what the queue asks for, and reports back. It keeps only handles. */
export function createDownloader(
  { now, keepAwake }: Services,
  couriers: Couriers,
  access: StoreAccess,
): Downloader {
  const { dispatch, getState } = access;
  const cancellers = new Map<number, AbortController>();
  let alarm: ReturnType<typeof setTimeout> | undefined;
  let lastFlightId = 0;
  let isAwake = false;
  let isStopped = false;

  async function send(flight: Flight) {
    const canceller = new AbortController();
    cancellers.set(flight.id, canceller);
    dispatch(runEvents.requestSent(flight));
    const onHeard = () => dispatch(runEvents.requestHeard({ id: flight.id, at: now() }));
    const delivery = await couriers[flight.serviceId]?.(flight, {
      cancel: canceller.signal,
      onHeard,
    });
    if (!cancellers.delete(flight.id) || !delivery) return;

    // Against the last minute's tick, what has just arrived would be from the future.
    dispatch(clockTicked(now()));
    const ending = { flight, outcomes: delivery.outcomes, at: now() };
    const wasWeak = isWeak(getState().run);
    dispatch(runEvents.requestEnded(ending));
    if (isForPlaces(flight)) followAnsweredOpens(access, ending);
    if (isWeak(getState().run) !== wasWeak) planQueue(access);
    // The link need not wait for the disk.
    advance();
    await delivery.keep?.();
  }

  function cancel(flightId: number) {
    cancellers.get(flightId)?.abort();
    cancellers.delete(flightId);
  }

  /** A locked phone stops a save. */
  function holdScreen(run: Run, isWaiting: boolean) {
    const hadAnswerLately =
      run.answeredAt !== null && now() - run.answeredAt < AWAKE_AFTER_ANSWER_MS;
    const isBusy = run.inFlight.some(({ isProbe }) => !isProbe) && !run.offline;
    const isNeeded = isBusy || (isWaiting && isUnfinished(run) && hadAnswerLately);
    if (isNeeded !== isAwake) keepAwake(isNeeded);
    isAwake = isNeeded;
  }

  function advance() {
    clearTimeout(alarm);
    if (isStopped) return;
    if (restEndsOf(getState().run).some(at => at <= now())) dispatch(runEvents.restsEnded(now()));
    const { run, limits, session } = getState();
    const steps = nextSteps(run, {
      now: now(),
      isInFront: session.inFront,
      narrowedAt: limits.narrowedAt,
    });
    const step = steps.find(one => 'send' in one);
    if (step) {
      if (step.displaced) {
        cancel(step.displaced.id);
        dispatch(runEvents.requestDisplaced(step.displaced));
      }
      send({
        ...step.send,
        id: ++lastFlightId,
        sentAt: now(),
        isHeard: false,
        linkMs: session.inFront ? 0 : null,
      });
      return advance();
    }
    const wakeTimes = [
      ...steps.flatMap(one => ('wakeAt' in one && one.wakeAt) || []),
      ...restEndsOf(run),
    ];
    if (wakeTimes.length > 0)
      alarm = setTimeout(advance, Math.min(...wakeTimes.map(at => at - now()), LONGEST_PAUSE_MS));
    holdScreen(run, wakeTimes.length > 0);
  }

  const cancelAll = () => [...cancellers.keys()].forEach(cancel);

  function stop() {
    isStopped = true;
    cancelAll();
    if (isAwake) keepAwake(false);
  }

  return { advance, cancelAll, stop };
}

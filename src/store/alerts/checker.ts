import type { Services } from '../services';
import { alertCheckChanged, clockTicked } from '../session/slice';
import { wasAnswered } from '../sources/source';
import type { StoreAccess } from '../state';
import { codesOf } from './alert';
import { alertsChecked } from './slice';

const TRIES = 3;

export type AlertChecker = ReturnType<typeof createAlertChecker>;

/** One check at a time, beside the forecasts' queue, so that neither holds the other up. */
export function createAlertChecker({ fetchAlerts, now }: Services, { dispatch }: StoreAccess) {
  let canceller = new AbortController();
  let awaitingSignal: string[] | undefined;

  function stop() {
    canceller.abort();
    awaitingSignal = undefined;
  }

  async function check(codes: string[], waitsForSignal: boolean) {
    if (!fetchAlerts) return;
    stop();
    const { signal } = (canceller = new AbortController());
    const at = now();
    dispatch(alertCheckChanged('pending'));
    let reply = await fetchAlerts(codes, at, signal);
    for (let tries = 1; tries < TRIES && reply.kind === 'dropped' && !signal.aborted; tries += 1) {
      reply = await fetchAlerts(codes, at, signal);
    }
    if (signal.aborted) return;
    dispatch(clockTicked(now()));
    if (reply.kind === 'ok') dispatch(alertsChecked({ ...reply, at }));
    else if (waitsForSignal && !wasAnswered(reply)) awaitingSignal = codes;
    dispatch(alertCheckChanged(reply.kind === 'ok' ? 'idle' : 'failed'));
  }

  return {
    check: (placeIds: string[]) => check(codesOf(placeIds), true),
    /** A check that found no signal is made once more when a forecast gets through. */
    onSignal: () => awaitingSignal && check(awaitingSignal, false),
    cancel() {
      stop();
      dispatch(alertCheckChanged('idle'));
    },
  };
}

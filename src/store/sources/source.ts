import type { Forecast } from '../forecasts/forecast';

/** Why a request left no new forecast. */
export type Failure =
  | 'offline' // the connection failed or dropped
  | 'timeout'
  | 'intercepted' // something else answered, such as a Wi-Fi login page
  | 'busy' // 429: too many at once
  | 'quota' // any other 429
  | 'unauthorized'
  | 'rejected' // any other error status, or a reply with no usable forecast
  | 'unwritten' // a good reply that the disk would not take
  | 'cancelled';

export type Reply = { kind: 'ok'; forecast: Forecast } | { kind: Failure };
export type Outcome = Reply['kind'];

const UNANSWERED: Outcome[] = ['offline', 'timeout', 'intercepted', 'cancelled'];

export const wasAnswered = (outcome: Outcome) => !UNANSWERED.includes(outcome);

/** An error that waiting or better signal would not cure. */
export const wasRefused = (outcome: Outcome) =>
  outcome === 'rejected' || outcome === 'unauthorized';

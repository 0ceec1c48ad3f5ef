import type { Weather } from '../forecasts/forecast';
import type { Position } from '../trail/places';
import type { SourceId } from '../session/sourceIds';
import type { SourceInfo } from './catalogue';

/** Why a request left no new forecast. */
export type Failure =
  | { kind: 'dropped' } // the connection failed, or a Wi-Fi login page answered
  | { kind: 'timeout' }
  | { kind: 'limited'; isQuota: boolean; restMs?: number } // a 429, and how soon its cause is over
  | { kind: 'unauthorized' }
  | { kind: 'rejected'; isServerError: boolean } // any other error status
  | { kind: 'unusable' } // a reply that may not replace a forecast
  | { kind: 'outranked' } // a good reply, which cannot take back NOAA's thunder
  | { kind: 'thin' } // a reply that is kept, but has no hours or hardly a day
  | { kind: 'wrongDate'; firstDay: string }
  | { kind: 'unwritten' }; // a good reply that the disk would not take

export type Outcome = { kind: 'ok' } | Failure;

/** How a request is called off, and how it tells that its reply has begun to arrive. */
export type Watch = { cancel: AbortSignal; onHeard?(): void };

/** One entry for each place asked for, in order; undefined where its data was unusable. */
type Reply = { kind: 'ok'; weather: (Weather | undefined)[] } | Failure;

export interface Source extends SourceInfo {
  id: SourceId;
  /** Never rejects. */
  fetch(places: Position[], askedAt: number, watch: Watch): Promise<Reply>;
}

/** For any status but 200. A 429 that is not for the quota is for too many requests at once. */
export function refusalOf(status: number, isQuota: boolean): Failure {
  if (status === 429) return { kind: 'limited', isQuota };
  return status === 401 ? { kind: 'unauthorized' } : rejectedWith(status);
}

export const wasAnswered = ({ kind }: Outcome) => kind !== 'dropped' && kind !== 'timeout';

/** An error that neither waiting nor better signal would cure. */
export const wasRefused = ({ kind }: Outcome) =>
  kind === 'rejected' || kind === 'unusable' || kind === 'wrongDate' || kind === 'unauthorized';

export function rejectedWith(status: number): Failure {
  return { kind: 'rejected', isServerError: status >= 500 };
}

export const stopsSource = (outcome: Outcome) =>
  outcome.kind === 'limited' || outcome.kind === 'unauthorized';

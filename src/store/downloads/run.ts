import { SOURCE_IDS, type SourceId } from '../session/sourceIds';
import type { Failure } from '../sources/source';
import type { Range } from '../trail/range';
import { SOUND, type Health, type ServiceId } from './health';

/** A range that was asked for. Its forecasts from before `dueBefore` are to be fetched again. */
export type Open = Range & { openedAt: number; dueBefore: number };

export type OpenCause = 'opening' | 'update' | 'unasked';

/** One place's part in the run. */
export interface Job {
  stage: 'waiting' | 'sent' | 'writing' | 'done';
  /** What went wrong last. */
  failure?: Failure;
  /** A source that has answered with an error is not asked for this place again. */
  refusals: Partial<Record<SourceId, Failure>>;
  /** For each source: its requests that got no answer, a timeout counting as several. */
  strikes: Partial<Record<SourceId, number>>;
  deliveredBy?: SourceId;
}

/** One request for a whole stretch. It has no backup. */
export interface Errand {
  serviceId: Exclude<ServiceId, SourceId>;
  /** What it asks about: zone and county codes, the names of fords, or the ids of places. */
  subjects: string[];
  stage: 'waiting' | 'sent' | 'failed';
  serverErrors: number;
  notBefore: number;
}

/** A request that has been sent. */
export interface Flight {
  id: number;
  serviceId: ServiceId;
  /** The ids of its places, or an errand's subjects. */
  subjects: string[];
  sentAt: number;
  /** Sent when the source may have had another of ours, so a 429 can mean "one at a time". */
  isCrowded: boolean;
  /** Sent to a service that is down. */
  isProbe: boolean;
  /** Its reply has begun to arrive. */
  isHeard: boolean;
  /** Its share of the time since then. Null if the app has been left meanwhile. */
  linkMs: number | null;
}

/** Everything that downloading is doing. An open or an Update starts it afresh. */
export interface Run {
  /** The latest open, and those that have had no answer yet. */
  latest: Open | null;
  awaited: Open[];
  /** How the hiker asked for the latest, until they are told that it failed. */
  untold: OpenCause | null;
  /** The place on screen, and the screen that shows it. */
  shown: { placeId: string; screen: string } | null;
  /** Place ids, most urgent first. */
  queue: string[];
  jobs: Partial<Record<string, Job>>;
  /** Newest first. One that succeeds is removed. */
  errands: Errand[];
  inFlight: Flight[];
  /** The chosen source first. */
  sourceIds: SourceId[];
  health: Record<ServiceId, Health>;
  /** When the hiker last tapped or came back. */
  wokenAt: number;
  /** When any service last answered in this run, and last answered with an error. */
  answeredAt: number | null;
  refusedAt: number | null;
  /** Replies are starving each other, so one runs at a time. */
  isSlow: boolean;
  /** How many large replies in a row were slow to arrive. See linkSpeed.ts. */
  slowReplies: number;
  sharedOutAt: number;
  /** The hiker has tapped Update, so what is held from the backup is due too. */
  isUpdate: boolean;
  offline: boolean;
}

export const IDLE_RUN: Run = {
  latest: null,
  awaited: [],
  untold: null,
  shown: null,
  queue: [],
  jobs: {},
  errands: [],
  inFlight: [],
  sourceIds: [],
  health: { visualcrossing: SOUND, noaa: SOUND, alerts: SOUND, rain: SOUND, snow: SOUND },
  wokenAt: 0,
  answeredAt: null,
  refusedAt: null,
  isSlow: false,
  slowReplies: 0,
  sharedOutAt: 0,
  isUpdate: false,
  offline: false,
};

export const newJob = (): Job => ({ stage: 'waiting', refusals: {}, strikes: {} });

export const newErrand = (serviceId: Errand['serviceId'], subjects: string[]): Errand => ({
  serviceId,
  subjects,
  stage: 'waiting',
  serverErrors: 0,
  notBefore: 0,
});

export const isForPlaces = (flight: Flight): flight is Flight & { serviceId: SourceId } =>
  SOURCE_IDS.some(id => id === flight.serviceId);

export const isSameErrand = (a: Errand, b: Pick<Flight, 'serviceId' | 'subjects'>) =>
  a.serviceId === b.serviceId && a.subjects.join() === b.subjects.join();

export const isUnderway = (job?: Job) => job?.stage === 'sent' || job?.stage === 'writing';

export const wasCrowdedOut = (flight: Flight, outcome: { kind: string; isQuota?: boolean }) =>
  outcome.kind === 'limited' && !outcome.isQuota && flight.isCrowded;

/** The last answer or tap. */
export const hopeOf = ({ wokenAt, answeredAt }: Run) => Math.max(wokenAt, answeredAt ?? 0);

/** After the clock is set back, an open lies in the future, and would make every forecast due. */
export const dueBeforeOf = (open: Open, now: number) => (open.openedAt <= now ? open.dueBefore : 0);

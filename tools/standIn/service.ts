import type { IncomingHttpHeaders } from 'node:http';
import type { Fault } from './faults';
import type { Link } from './link';

export interface Answer {
  status: number;
  body: string;
  type?: string;
}

export interface SeenRequest {
  places: { lat: number; lon: number }[];
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  at: number;
  /** The reply's size on the wire, once it is known. */
  bytes: number;
  /** What became of it, once that is chosen. */
  fault?: Fault;
}

/** May be replaced while the server runs. */
export interface Behaviour<Reply> {
  /** A function chooses for each request, and may hold it by answering late. */
  fault?: Fault | ((request: SeenRequest) => Fault | undefined | Promise<Fault | undefined>);
  oneAtATime?: boolean;
  delayMs?: number;
  link?: Link;
  dayCount?: number;
  edit?(reply: Reply, request: SeenRequest): void;
}

/** How one real service speaks. */
export interface Protocol<Reply> {
  placesIn(url: URL): SeenRequest['places'];
  /** With this many running or waiting, the next is refused. */
  mostAtOnce?: number;
  /** It runs one request at a time, and streams its reply with no length. */
  isSerial?: boolean;
  /** What the service would refuse by itself. */
  refusal(request: SeenRequest, earlier: SeenRequest[]): Answer | undefined;
  reply(request: SeenRequest, now: number, dayCount?: number): Reply;
  /** Its own form of each fault. One that it lacks leaves the reply healthy. */
  faults: Partial<Record<Fault, (reply: Reply, request: SeenRequest) => Answer>>;
}

export const ok = (value: unknown): Answer => ({ status: 200, body: JSON.stringify(value) });

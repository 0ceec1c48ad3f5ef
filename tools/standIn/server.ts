import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { constants, createGzip, gzipSync } from 'node:zlib';
import { ANSWERS, type Answer, type Fault } from './faults';
import { type Link } from './link';
import { timelineFor, type Timeline, type TimelineRequest } from './timeline';

const HEADER_BYTES = 220;

export interface SeenRequest extends TimelineRequest {
  /** The reply's size on the wire, once it is known. */
  bytes: number;
  headers: IncomingMessage['headers'];
}

/** May be replaced while the server runs. */
export interface Behaviour {
  /** A function chooses for each request, and may hold it by answering late. */
  fault?: Fault | ((request: SeenRequest) => Fault | undefined | Promise<Fault | undefined>);
  oneAtATime?: boolean;
  delayMs?: number;
  link?: Link;
  dayCount?: number;
  edit?(timeline: Timeline): void;
}

async function send(
  answer: Answer,
  seen: SeenRequest,
  response: ServerResponse,
  fault: Fault,
  link?: Link,
) {
  const gzip = /\bgzip\b/.test(response.req.headers['accept-encoding'] ?? '');
  const body = gzip ? gzipSync(answer.body) : Buffer.from(answer.body);
  seen.bytes = HEADER_BYTES + body.length;
  response.writeHead(answer.status, {
    'Access-Control-Allow-Origin': '*',
    'Content-Type': answer.type ?? 'application/json',
    'Content-Length': body.length,
    ...(gzip && { 'Content-Encoding': 'gzip' }),
  });
  if (fault === 'dropMidBody') {
    return response.write(body.subarray(0, body.length / 2), () => response.destroy());
  }
  if (!link) return response.end(body);

  await link.carry(HEADER_BYTES);
  for (let at = 0; at < body.length && !response.destroyed; at += link.packetBytes) {
    const packet = body.subarray(at, at + link.packetBytes);
    await link.carry(packet.length);
    response.write(packet);
  }
  response.end();
}

function sendEndlessly(response: ServerResponse) {
  function* spaces() {
    for (;;) yield ' '.repeat(50_000);
  }
  response.writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Content-Encoding': 'gzip' });
  pipeline(spaces, createGzip({ flush: constants.Z_SYNC_FLUSH }), response, () => {});
}

/** A stand-in for the Visual Crossing Timeline API, on loopback. */
export async function startStandIn({ port = 0, now = Date.now } = {}) {
  let active = 0;

  async function handle(request: IncomingMessage, response: ServerResponse) {
    const { fault: choose, oneAtATime, delayMs, link, dayCount, edit } = standIn.behaviour;
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const [, lat, lon] = /(-?[\d.]+),(-?[\d.]+)$/.exec(url.pathname) ?? [];
    const seen = {
      lat: Number(lat),
      lon: Number(lon),
      query: url.searchParams,
      bytes: 0,
      headers: request.headers,
    };
    standIn.requests.push(seen);

    const refused = oneAtATime && active > 0;
    if (!refused) {
      active += 1;
      standIn.mostAtOnce = Math.max(standIn.mostAtOnce, active);
      response.once('close', () => (active -= 1));
    }
    const waits = [delayMs && sleep(delayMs), link?.roundTrip()];
    const chosen = await (typeof choose === 'function' ? choose(seen) : choose);
    const fault = refused ? 'busy' : (chosen ?? 'healthy');
    if (fault === 'hang') return;

    const located = Math.abs(seen.lat) <= 90 && Math.abs(seen.lon) <= 180;
    const timeline = located ? timelineFor(seen, now(), dayCount) : undefined;
    if (timeline) edit?.(timeline);
    await Promise.all(waits);
    if (fault === 'drop') return response.destroy();
    if (fault === 'endless') return sendEndlessly(response);

    const answer = timeline
      ? ANSWERS[fault === 'dropMidBody' ? 'healthy' : fault](timeline, seen.query.get('key') ?? '')
      : ANSWERS.badLocation();
    await send(answer, seen, response, fault, link);
  }

  const server = createServer(handle);
  const listen = (on: number) => once(server.listen(on, '127.0.0.1'), 'listening');
  await listen(port);
  const bound = (server.address() as AddressInfo).port;

  const standIn = {
    url: `http://127.0.0.1:${bound}/timeline`,
    behaviour: {} as Behaviour,
    requests: [] as SeenRequest[],
    mostAtOnce: 0,
    /** Connections are refused until `resume`, as with no signal. */
    async stop() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
    async resume() {
      if (!server.listening) await listen(bound);
    },
  };
  return standIn;
}

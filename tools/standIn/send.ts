import type { ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';
import { constants, createGzip, gzipSync } from 'node:zlib';
import type { Link } from './link';
import type { Answer, SeenRequest } from './service';

const HEADER_BYTES = 220;
const CORS = { 'Access-Control-Allow-Origin': '*' };

interface Manner {
  link?: Link;
  isChunked?: boolean;
  dropsHalfway: boolean;
}

export async function send(
  answer: Answer,
  seen: SeenRequest,
  response: ServerResponse,
  manner: Manner,
) {
  const { link, isChunked, dropsHalfway } = manner;
  const gzip = /\bgzip\b/.test(seen.headers['accept-encoding'] ?? '');
  const body = gzip ? gzipSync(answer.body) : Buffer.from(answer.body);
  seen.bytes = HEADER_BYTES + body.length;
  response.writeHead(answer.status, {
    ...CORS,
    'Content-Type': answer.type ?? 'application/json',
    ...(!isChunked && { 'Content-Length': body.length }),
    ...(gzip && { 'Content-Encoding': 'gzip' }),
  });
  if (dropsHalfway) {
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

export function sendEndlessly(response: ServerResponse) {
  function* spaces() {
    for (;;) yield ' '.repeat(50_000);
  }
  response.writeHead(200, { ...CORS, 'Content-Encoding': 'gzip' });
  pipeline(spaces, createGzip({ flush: constants.Z_SYNC_FLUSH }), response, () => {});
}

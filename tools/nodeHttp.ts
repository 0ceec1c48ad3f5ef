import { get as getPlain, type IncomingMessage } from 'node:http';
import { get as getSecure } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { Http } from '../src/store/sources/http';

const TIMEOUT_MS = 90_000;

export type Exchange = { url: string; body: string; bytes: number; refusal?: string };

/** The app's `Http` for Node, which has no XMLHttpRequest. It notes sizes before unzipping. */
export function createNodeHttp() {
  const exchanges: Exchange[] = [];
  const http: Http = async (url, _watch, headers) => {
    const get = url.startsWith('https:') ? getSecure : getPlain;
    const options = {
      headers: { ...headers, 'Accept-Encoding': 'gzip' },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    };
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) =>
        get(url, options, resolve).on('error', reject),
      );
      const wire = await buffer(response);
      const body = String(
        response.headers['content-encoding'] === 'gzip' ? gunzipSync(wire) : wire,
      );
      const status = response.statusCode ?? 0;
      exchanges.push({
        url,
        body,
        bytes: wire.length,
        refusal: status === 200 ? undefined : `${status} ${body}`,
      });
      return { kind: 'answered', status, body };
    } catch (error) {
      exchanges.push({ url, body: '', bytes: 0, refusal: String(error) });
      return { kind: 'dropped' };
    }
  };
  return { http, exchanges };
}

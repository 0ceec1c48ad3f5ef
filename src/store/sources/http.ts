import type { Failure, Watch } from './source';

const SILENCE_MS = 15_000;
const TOTAL_MS = 90_000;
const MAX_BODY_LENGTH = 2_000_000;
const HEADERS_RECEIVED = 2;

type HeaderFields = Record<string, string>;
type Exchange = { kind: 'answered'; status: number; body: string } | Failure;

/** A GET that never rejects. */
export type Http = (url: string, watch: Watch, headers?: HeaderFields) => Promise<Exchange>;

/**
 * Not `fetch`, which on a phone resolves through a timer, and Android stops timers while the
 * screen is locked. Not axios, which reports progress through one, too late to cut a body off.
 */
export const createHttp =
  (Connection: typeof XMLHttpRequest): Http =>
  (url, { cancel, onHeard }, headers = {}) =>
    new Promise(resolve => {
      const request = new Connection();
      const timeOut = () => abort('timeout');
      const abandon = () => abort('dropped');
      let silence = setTimeout(timeOut, SILENCE_MS);
      // iOS reads `timeout` as a limit on silence, so the total needs a timer too.
      const total = setTimeout(timeOut, TOTAL_MS);

      function end(response: Exchange) {
        clearTimeout(silence);
        clearTimeout(total);
        cancel.removeEventListener('abort', abandon);
        resolve(response);
      }
      function abort(kind: 'dropped' | 'timeout' | 'unusable') {
        request.abort();
        end({ kind });
      }

      request.onreadystatechange = () => {
        if (request.readyState === HEADERS_RECEIVED) onHeard?.();
        clearTimeout(silence);
        silence = setTimeout(timeOut, SILENCE_MS);
      };
      // Not the event's `loaded`, which on Android never moves.
      request.onprogress = () => {
        if (request.responseText.length > MAX_BODY_LENGTH) abort('unusable');
      };
      request.onload = () => {
        const { status, responseText: body } = request;
        const isLoginPage = status === 200 && /^\s*</.test(body);
        end(isLoginPage ? { kind: 'dropped' } : { kind: 'answered', status, body });
      };
      request.onerror = () => end({ kind: 'dropped' });
      request.ontimeout = () => end({ kind: 'timeout' });
      cancel.addEventListener('abort', abandon);

      request.open('GET', url);
      request.timeout = TOTAL_MS;
      request.withCredentials = false;
      Object.entries(headers).forEach(header => request.setRequestHeader(...header));
      request.send();
    });

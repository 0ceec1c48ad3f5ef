import type { Failure, Reply } from '../source';
import type { Place } from '../../trail/places';
import { parseTimeline } from './parser';

const TIMELINE_URL =
  'https://weather.visualcrossing.com/VisualCrossingWebServices/rest/services/timeline';

// `elements` cuts a reply to a third; `icons2` is the only icon set with thunder.
const QUERY =
  'unitGroup=us&include=days,hours&iconSet=icons2' +
  '&elements=datetime,tempmax,tempmin,temp,conditions,icon,windspeed,winddir,windgust';

const TIMEOUT_MS = 15_000;
const MAX_BODY_LENGTH = 2_000_000;

export interface ProviderConfig {
  baseUrl?: string;
  apiKey?: string;
}

export interface Provider {
  /** How many requests may run at once. */
  width: number;
  /** Never rejects. */
  fetchForecast(shelter: Place, cancel: AbortSignal): Promise<Reply>;
}

// An error's body can repeat the key, so none of it leaves this file.
function failureOf(status: number, body: string): Failure | undefined {
  if (status === 429) return /concurren/i.test(body) ? 'busy' : 'quota';
  if (status === 401) return 'unauthorized';
  if (status !== 200 || body.length > MAX_BODY_LENGTH) return 'rejected';
  return /^\s*\{/.test(body) ? undefined : 'intercepted';
}

async function download(
  url: string,
  cancel: AbortSignal,
): Promise<{ body: string } | { failure: Failure }> {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  cancel.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { signal: request.signal });
    if (Number(response.headers.get('content-length')) > MAX_BODY_LENGTH) {
      abort();
      return { failure: 'rejected' };
    }
    const body = await response.text();
    const failure = failureOf(response.status, body);
    return failure ? { failure } : { body };
  } catch {
    if (cancel.aborted) return { failure: 'cancelled' };
    return { failure: request.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
    cancel.removeEventListener('abort', abort);
  }
}

export function createProvider({ baseUrl, apiKey }: ProviderConfig, now: () => number): Provider {
  const base = (baseUrl || TIMELINE_URL).replace(/\/$/, '');
  const query = apiKey ? `${QUERY}&key=${encodeURIComponent(apiKey)}` : QUERY;
  return {
    // The keyless limit is unknown, and the cheaper plans allow one at a time.
    width: apiKey ? 4 : 1,
    async fetchForecast({ id, lat, lon }, cancel) {
      const result = await download(`${base}/${lat},${lon}?${query}`, cancel);
      if ('failure' in result) return { kind: result.failure };
      const weather = parseTimeline(result.body);
      if (!weather) return { kind: 'rejected' };
      return {
        kind: 'ok',
        forecast: {
          ...weather,
          shelterId: id,
          fetchedAt: new Date(now()).toISOString(),
          source: 'visualcrossing',
        },
      };
    },
  };
}

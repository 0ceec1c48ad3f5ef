import type { Host } from '../host';

/** The stand-in's address in the bundle. The phone can reach no other. */
export const BUILT_IN_ORIGIN = 'http://127.0.0.1:8787';

const ROUND_TRIP_MS = 400;
const AIRPLANE_MODE_MS = 10;
const CHUNK_LENGTH = 8192;

type Request = { url: string; headers: Record<string, string>; incrementalUpdates: boolean };

/** The native side of XMLHttpRequest, over real HTTP. Like `adb reverse`, it forwards one port. */
export function createNetworking({ handset, world, loop, emit }: Host) {
  const aborted = new Set<number>();
  let lastId = 0;

  async function exchange({ url, headers }: Request) {
    if (!url.startsWith(`${BUILT_IN_ORIGIN}/`)) throw new Error(`Asked for ${url}`);
    if (!world.hasSignal) return undefined;
    const forwarded = url.replace(BUILT_IN_ORIGIN, `http://127.0.0.1:${world.standInPort}`);
    return fetch(forwarded, { headers })
      .then(async reply => ({ status: reply.status, body: await reply.text() }))
      .catch(() => undefined);
  }

  function send(id: number, request: Request) {
    const delayMs = world.hasSignal ? ROUND_TRIP_MS : AIRPLANE_MODE_MS;
    const tell = (name: string, ...values: unknown[]) =>
      loop.later(() => aborted.has(id) || emit(name, [id, ...values]), delayMs);
    loop.later(async () => {
      const reply = await exchange(request);
      if (!reply) return tell('didCompleteNetworkResponse', 'Unable to resolve host', false);
      const { status, body } = reply;
      tell(
        'didReceiveNetworkResponse',
        status,
        { 'content-type': 'application/json' },
        request.url,
      );
      if (!request.incrementalUpdates) tell('didReceiveNetworkData', body);
      for (let at = 0; request.incrementalUpdates && at < body.length; at += CHUNK_LENGTH) {
        tell('didReceiveNetworkIncrementalData', body.slice(at, at + CHUNK_LENGTH), at, -1);
      }
      tell('didCompleteNetworkResponse', null);
    });
  }

  function sendOnIos(request: Request, giveId: (id: number) => void) {
    const id = ++lastId;
    loop.later(() => giveId(id));
    send(id, request);
  }
  function sendOnAndroid(
    ...values: [string, string, number, string[][], unknown, string, boolean]
  ) {
    const [, url, id, headers, , , incrementalUpdates] = values;
    send(id, { url, headers: Object.fromEntries(headers), incrementalUpdates });
  }
  return {
    sendRequest: handset.os === 'ios' ? sendOnIos : sendOnAndroid,
    abortRequest: (id: number) => aborted.add(id),
  };
}

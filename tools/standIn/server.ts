import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { COMMON_FAULTS } from './commonFaults';
import { openMeteo, openMeteoSnow } from './openMeteo';
import { send, sendEndlessly } from './send';
import { ok, type Behaviour, type Protocol, type SeenRequest } from './service';
import { visualCrossing } from './visualCrossing';
import { weatherService } from './weatherService';

function createService<Reply>(url: string, protocol: Protocol<Reply>, now: () => number) {
  const faults: typeof protocol.faults = { ...COMMON_FAULTS, ...protocol.faults };
  let active = 0;
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function handle(request: IncomingMessage, response: ServerResponse) {
    const { fault: choose, oneAtATime, delayMs, link, dayCount, edit } = service.behaviour;
    const address = new URL(request.url ?? '/', url);
    const places = protocol.placesIn(address);
    const seen: SeenRequest = {
      places,
      query: address.searchParams,
      headers: request.headers,
      at: now(),
      bytes: 0,
    };
    const refusal = protocol.refusal(seen, service.requests);
    service.requests.push(seen);

    const isCrowded = active >= (oneAtATime ? 1 : (protocol.mostAtOnce ?? Infinity));
    if (!isCrowded) {
      active += 1;
      response.once('close', () => (active -= 1));
    }
    const work = () => (delayMs ? sleep(delayMs) : undefined);
    const waits = [
      protocol.isSerial ? (lastInLine = lastInLine.then(work)) : work(),
      link?.roundTrip(),
    ];
    const chosen = await (typeof choose === 'function' ? choose(seen) : choose);
    const fault = isCrowded ? 'busy' : (chosen ?? 'healthy');
    seen.fault = fault;
    if (fault === 'hang') return;

    function makeAnswer() {
      const reply = protocol.reply(seen, now(), dayCount);
      edit?.(reply, seen);
      return (faults[fault] ?? faults.healthy ?? ok)(reply, seen);
    }
    const answer = refusal ?? makeAnswer();
    await Promise.all(waits);
    if (fault === 'drop') return response.destroy();
    if (fault === 'endless') return sendEndlessly(response);
    await send(answer, seen, response, {
      link,
      isChunked: protocol.isSerial,
      dropsHalfway: fault === 'dropMidBody',
    });
  }

  const service = { url, handle, behaviour: {} as Behaviour<Reply>, requests: [] as SeenRequest[] };
  return service;
}

/** A stand-in on loopback for Visual Crossing, with Open-Meteo as `noaa`, `rain` and `snow`, and the alerts as `alerts`. */
export async function startStandIn({ port = 0, now = Date.now } = {}) {
  const server = createServer((request, response) => {
    const named = [standIn.noaa, standIn.alerts].find(({ url }) =>
      request.url?.startsWith(new URL(url).pathname),
    );
    const isForFallen = named === standIn.noaa && request.url?.includes('past_days=');
    const fallen = request.url?.includes('daily=') ? standIn.snow : standIn.rain;
    (isForFallen ? fallen : (named ?? standIn)).handle(request, response);
  });
  const listen = (on: number) => once(server.listen(on, '127.0.0.1'), 'listening');
  await listen(port);
  const bound = (server.address() as AddressInfo).port;
  const origin = `http://127.0.0.1:${bound}`;

  const standIn = Object.assign(createService(`${origin}/timeline`, visualCrossing, now), {
    noaa: createService(`${origin}/open-meteo`, openMeteo, now),
    rain: createService(`${origin}/open-meteo`, openMeteo, now),
    snow: createService(`${origin}/open-meteo`, openMeteoSnow, now),
    alerts: createService(`${origin}/alerts`, weatherService, now),
    /** What points a build at all three. */
    variables: {
      FORECAST_URL: `${origin}/timeline`,
      OPEN_METEO_URL: `${origin}/open-meteo`,
      ALERTS_URL: `${origin}/alerts`,
    },
    /** Forgets the requests so far, and gives all three services this behaviour. */
    reset(behaviour: Omit<Behaviour<unknown>, 'edit'> = {}) {
      for (const service of [standIn, standIn.noaa, standIn.rain, standIn.snow, standIn.alerts]) {
        Object.assign(service, { behaviour: { ...behaviour }, requests: [] });
      }
    },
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
  });
  return standIn;
}

// Sends one real stretch to each service through the app's own clients. It needs a network.
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import pLimit from 'p-limit';
import { codesOf } from '../src/store/alerts/areas';
import { fallsOf } from '../src/store/forecasts/falls';
import { checkReplacement } from '../src/store/forecasts/replacement';
import { createClients } from '../src/store/sources/clients';
import type { Source } from '../src/store/sources/source';
import { FORDS } from '../src/store/trail/crossings';
import { placeWithId, SITES, type Position } from '../src/store/trail/places';
import { idsIn, rangeAhead } from '../src/store/trail/range';
import { describeFields } from './fieldCounts';
import { createNodeHttp } from './nodeHttp';

const { FORECAST_URL, OPEN_METEO_URL, ALERTS_URL, VISUAL_CROSSING_KEY: apiKey } = process.env;
const build = {
  forecastUrl: FORECAST_URL,
  openMeteoUrl: OPEN_METEO_URL,
  alertsUrl: ALERTS_URL,
  apiKey,
};
const { http, exchanges } = createNodeHttp();
const { sources, fetchAlerts, fetchFallen, isSample } = createClients(http, 'node', build);

const densest = SITES.find(({ name }) => name === 'Liberty Springs Campsite')!;
const places = idsIn(rangeAhead(densest, 'NOBO')).map(placeWithId);
const never = { cancel: new AbortController().signal };

function report(service: string, result: string, isGood: boolean) {
  const sent = exchanges.splice(0);
  const kilobytes = sent.reduce((sum, { bytes }) => sum + bytes, 0) / 1000;
  console.log(
    `${service}: ${result}; ${sent.length} requests, ${kilobytes.toFixed(1)} KB of bodies`,
  );
  describeFields(sent).forEach(line => console.log(`  ${line}`));
  const refusals = sent.flatMap(({ refusal }) => refusal ?? []);
  for (const [refusal, count] of Object.entries(countBy(refusals))) {
    // An error's body can repeat the key.
    console.log(
      `  ${count} × ${apiKey ? refusal.replaceAll(apiKey, '[key]') : refusal}`.slice(0, 240),
    );
  }
  if (!isGood) process.exitCode = 1;
}

async function checkSource(source: Source) {
  const verdicts: string[] = [];
  const falls: string[] = [];
  let isStopped = false;
  async function ask(batch: typeof places) {
    // Pressing on after a refusal is against the terms.
    if (isStopped) return;
    const reply = await source.fetch(batch, Date.now(), never);
    isStopped ||= ['limited', 'unauthorized', 'dropped', 'timeout'].includes(reply.kind);
    if (reply.kind !== 'ok') return verdicts.push(...batch.map(() => reply.kind));
    for (const [at, weather] of reply.weather.entries()) {
      const asked = { placeId: batch[at]!.id, sourceId: source.id, fetchedAt: Date.now() };
      const { kind } = checkReplacement(asked, weather);
      verdicts.push(kind === 'ok' ? `accepted with ${weather?.days.length} days` : kind);
      falls.push(...(weather?.hours.flatMap(fallsOf) ?? []));
    }
  }
  await ask(places.slice(0, 1));
  await pLimit(source.width).map(chunk(places.slice(1), source.batchSize), ask);
  const tally = Object.entries(countBy(verdicts)).map(([verdict, count]) => `${count} ${verdict}`);
  const accepted = verdicts.filter(verdict => verdict.startsWith('accepted')).length;
  report(
    source.name,
    `of ${places.length} places, ${tally.join(', ')}`,
    accepted === places.length,
  );
  const wetHours = Object.entries(countBy(falls)).map(([fall, count]) => `${count} ${fall}`);
  console.log(`  hours read as: ${wetHours.join(', ') || 'all dry'}`);
}

async function checkFallen(name: string, fall: 'rain' | 'snow', positions: Position[]) {
  const reply = await fetchFallen?.(fall, positions, Date.now(), never);
  if (!reply) return;
  const result =
    reply.kind === 'ok'
      ? `${reply.rainfall.filter(Boolean).length} of ${positions.length} accepted`
      : reply.kind;
  report(name, result, reply.kind === 'ok');
}

async function main() {
  console.log(
    `${densest.name} and the 100 miles north of it${isSample ? ' (sample weather)' : ''}`,
  );
  for (const source of sources) await checkSource(source);
  await checkFallen('Rain at fords', 'rain', FORDS);
  await checkFallen('Snow that has fallen', 'snow', places);
  if (!fetchAlerts) return;
  const codes = codesOf(places.map(({ id }) => id));
  const reply = await fetchAlerts(codes, Date.now(), never);
  const result =
    reply.kind === 'ok'
      ? `${reply.check.asked.length} of ${codes.length} areas accepted, ${reply.check.alerts.length} alerts`
      : reply.kind;
  report('National Weather Service', result, reply.kind === 'ok' && reply.check.isWhole);
}

main();

import zipObject from 'lodash/zipObject';
import { alertsChecked } from '../alerts/slice';
import type { Forecast } from '../forecasts/forecast';
import { isThin } from '../forecasts/hours';
import { checkReplacement } from '../forecasts/replacement';
import { selectForecasts } from '../forecasts/selectors';
import { pastSnowOf } from '../rainfall/recentSnow';
import { pastSnowKept, rainfallFetched } from '../rainfall/slice';
import type { Services } from '../services';
import type { Outcome, Source, Watch } from '../sources/source';
import type { StoreAccess } from '../state';
import { FORDS } from '../trail/crossings';
import { placeWithId, type Position } from '../trail/places';
import type { ForecastCache } from './cache/cache';
import { FALLEN_TABLES } from './errands';
import type { ServiceId } from './health';
import type { Flight } from './run';
import { runEvents } from './slice';

/** How a request ended, and how to put what it brought on the phone. */
type Delivery = { outcomes: Outcome[]; keep?(): unknown };

/** Makes one service's request. It changes nothing until `keep` is called, and never rejects. */
type Courier = (flight: Flight, watch: Watch) => Promise<Delivery>;

export type Couriers = Partial<Record<ServiceId, Courier>>;

export function createCouriers(
  services: Services,
  cache: ForecastCache,
  { dispatch, getState }: StoreAccess,
): Couriers {
  function keepPastSnow({ placeId, fetchedAt }: Forecast) {
    const held = selectForecasts(getState())[placeId];
    const past = getState().rainfall.pastSnowByPlace[placeId];
    const snow = held && pastSnowOf(held, past, fetchedAt);
    if (snow || past) dispatch(pastSnowKept({ placeId, snow }));
  }

  async function save(forecast: Forecast) {
    keepPastSnow(forecast);
    const isSaved = await cache.save(forecast);
    dispatch(runEvents.writeEnded({ placeId: forecast.placeId, isSaved }));
  }

  const forForecasts =
    (source: Source): Courier =>
    async ({ subjects: placeIds, sentAt }, watch) => {
      const reply = await source.fetch(placeIds.map(placeWithId), sentAt, watch);
      if (reply.kind !== 'ok') return { outcomes: placeIds.map(() => reply) };
      const held = selectForecasts(getState());
      const verdicts = placeIds.map((placeId, at) => {
        const asked = { placeId, sourceId: source.id, fetchedAt: sentAt };
        return checkReplacement(asked, reply.weather[at], held[placeId]);
      });
      const accepted = verdicts.flatMap(verdict => (verdict.kind === 'ok' ? verdict.forecast : []));
      const outcomes = verdicts.map((verdict): Outcome =>
        verdict.kind === 'ok' ? { kind: isThin(verdict.forecast) ? 'thin' : 'ok' } : verdict,
      );
      // Where the reply is refused, the held forecast may still be waiting to be written.
      const refusedIds = placeIds.filter((_, at) => verdicts[at]?.kind !== 'ok');
      const keep = () => Promise.all([...accepted.map(save), ...refusedIds.map(cache.retry)]);
      return { outcomes, keep };
    };

  const { fetchAlerts, fetchFallen, now } = services;
  const alerts: Courier | undefined =
    fetchAlerts &&
    (async ({ subjects: codes, sentAt }, watch) => {
      const reply = await fetchAlerts(codes, sentAt, watch);
      if (reply.kind !== 'ok') return { outcomes: [reply] };
      return {
        outcomes: [{ kind: reply.check.isWhole ? 'ok' : 'unusable' }],
        keep: () => dispatch(alertsChecked({ ...reply.check, now: now() })),
      };
    });

  const forFallen = (
    fall: 'rain' | 'snow',
    locate: (keys: string[]) => Position[],
  ): Courier | undefined =>
    fetchFallen &&
    (async ({ subjects: keys, sentAt }, watch) => {
      const reply = await fetchFallen(fall, locate(keys), sentAt, watch);
      if (reply.kind !== 'ok') return { outcomes: [reply] };
      const fetched = { table: FALLEN_TABLES[fall], replies: zipObject(keys, reply.rainfall) };
      return { outcomes: [{ kind: 'ok' }], keep: () => dispatch(rainfallFetched(fetched)) };
    });

  return {
    alerts,
    rain: forFallen('rain', names => FORDS.filter(({ name }) => names.includes(name))),
    snow: forFallen('snow', ids => ids.map(placeWithId)),
    ...Object.fromEntries(services.sources.map(source => [source.id, forForecasts(source)])),
  };
}

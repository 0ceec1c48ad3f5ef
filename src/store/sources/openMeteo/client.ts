import type { Series } from '../../rainfall/rainfall';
import { MINUTE_MS } from '../../trail/calendar';
import type { Position } from '../../trail/places';
import { SOURCES } from '../catalogue';
import type { Http } from '../http';
import { refusalOf, type Failure, type Source } from '../source';
import { parseForecasts, VARIABLES } from './parser';
import { parseRainfall, readRain, readSnow } from './rainParser';

export const OPEN_METEO_URL = 'https://api.open-meteo.com/v1/forecast';

const MODEL_QUERY = 'models=ncep_nbm_conus&precipitation_unit=inch&timezone=America%2FNew_York';
const COMMON_QUERY = `${MODEL_QUERY}&timeformat=unixtime&forecast_days=10`;
const QUERY = `${COMMON_QUERY}&hourly=${VARIABLES.join()}&temperature_unit=fahrenheit&wind_speed_unit=mph`;

/** The rain of the last three days and the next ten; the snow of the last three and today. */
const FALLS = {
  rain: { query: `${COMMON_QUERY}&hourly=precipitation&past_days=3`, read: readRain },
  snow: { query: `${MODEL_QUERY}&daily=snowfall_sum&past_days=3&forecast_days=1`, read: readSnow },
};

/** `nan` turns off the server's correction for height, which has measured worse on a summit. */
const queryOf = (places: Position[]) =>
  `latitude=${places.map(({ lat }) => lat)}&longitude=${places.map(({ lon }) => lon)}` +
  `&elevation=${places.map(() => 'nan')}`;

/** The minute's count is cleared each minute. */
function refusalIn(status: number, body: string): Failure {
  const refusal = refusalOf(status, !/concurrent/i.test(body));
  return refusal.kind === 'limited' && /minutely/i.test(body)
    ? { ...refusal, restMs: MINUTE_MS }
    : refusal;
}

export const createOpenMeteo = (http: Http, baseUrl: string): Source => ({
  id: 'noaa',
  ...SOURCES.noaa,
  async fetch(places, askedAt, watch) {
    const response = await http(`${baseUrl}?${queryOf(places)}&${QUERY}`, watch);
    if (response.kind !== 'answered') return response;
    const { status, body } = response;
    if (status !== 200) return refusalIn(status, body);
    const weather = parseForecasts(body, askedAt);
    // Places are matched by position, so a reply of the wrong length matches none.
    return weather.length === places.length ? { kind: 'ok', weather } : { kind: 'unusable' };
  },
});

type RainReply = { kind: 'ok'; rainfall: (Series | undefined)[] } | Failure;

/** What has fallen at each of these fords or places. Never rejects. */
export type FallenService = (
  fall: keyof typeof FALLS,
  ...asked: Parameters<Source['fetch']>
) => Promise<RainReply>;

export const createFallenService =
  (http: Http, baseUrl: string): FallenService =>
  async (fall, places, askedAt, watch) => {
    const { query, read } = FALLS[fall];
    const response = await http(`${baseUrl}?${queryOf(places)}&${query}`, watch);
    if (response.kind !== 'answered') return response;
    if (response.status !== 200) return refusalIn(response.status, response.body);
    const rainfall = parseRainfall(response.body, places.length, askedAt, read);
    return rainfall ? { kind: 'ok', rainfall } : { kind: 'unusable' };
  };

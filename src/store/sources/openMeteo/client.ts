import { SOURCES } from '../catalogue';
import type { Http } from '../http';
import { refusalOf, type Source } from '../source';
import { parseForecasts, VARIABLES } from './parser';

export const OPEN_METEO_URL = 'https://api.open-meteo.com/v1/forecast';

const QUERY =
  `models=ncep_nbm_conus&hourly=${VARIABLES.join()}` +
  '&temperature_unit=fahrenheit&wind_speed_unit=mph&precipitation_unit=inch' +
  '&timezone=America%2FNew_York&timeformat=unixtime&forecast_days=10';

export const createOpenMeteo = (http: Http, baseUrl: string): Source => ({
  id: 'noaa',
  ...SOURCES.noaa,
  async fetch(places, watch) {
    const where =
      `latitude=${places.map(({ lat }) => lat)}&longitude=${places.map(({ lon }) => lon)}` +
      // `nan` turns off the server's correction for height, which has measured worse on a summit.
      `&elevation=${places.map(() => 'nan')}`;
    const response = await http(`${baseUrl}?${where}&${QUERY}`, watch);
    if (response.kind !== 'answered') return response;
    const { status, body } = response;
    if (status !== 200) return refusalOf(status, !/concurrent/i.test(body));
    const weather = parseForecasts(body);
    // Places are matched by position, so a reply of the wrong length matches none.
    return weather.length === places.length ? { kind: 'ok', weather } : { kind: 'unusable' };
  },
});

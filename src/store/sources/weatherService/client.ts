import { isCounty } from '../../alerts/areas';
import type { AlertCheck } from '../../alerts/held';
import type { Http } from '../http';
import { rejectedWith, type Failure, type Watch } from '../source';
import { parseAlerts } from './parser';

export const ALERTS_URL = 'https://api.weather.gov/alerts/active';

type AlertsReply = { kind: 'ok'; check: AlertCheck } | Failure;

/** Never rejects. */
export type AlertService = (codes: string[], askedAt: number, watch: Watch) => Promise<AlertsReply>;

export function createAlertService(http: Http, baseUrl: string, os: string): AlertService {
  // The service wants the app named, but in a browser this header fails the preflight.
  const headers = os === 'web' ? undefined : { 'User-Agent': 'TrailWeatherForecast' };
  return async (codes, askedAt, watch) => {
    const ask = (zones: string[]) => http(`${baseUrl}?status=actual&zone=${zones}`, watch, headers);
    let asked = codes;
    let response = await ask(asked);
    // A zone may have been retired; counties are not.
    if (response.kind === 'answered' && response.status === 400 && !watch.cancel.aborted) {
      asked = codes.filter(isCounty);
      response = await ask(asked);
    }
    if (response.kind !== 'answered') return response;
    if (response.status !== 200) return rejectedWith(response.status);
    const report = parseAlerts(response.body, codes, askedAt);
    return report
      ? { kind: 'ok', check: { ...report, codes, asked, at: askedAt } }
      : { kind: 'unusable' };
  };
}

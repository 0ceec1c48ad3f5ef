import type { Http } from '../sources/http';
import type { Failure } from '../sources/source';
import { isCounty, type Alert } from './alert';
import { parseAlerts } from './parser';

export const ALERTS_URL = 'https://api.weather.gov/alerts/active';

type AlertsReply = { kind: 'ok'; asked: string[]; alerts: Alert[] } | Failure;

/** Never rejects. */
export function createAlertService(http: Http, baseUrl: string, os: string) {
  // The service wants the app named, but in a browser this header fails the preflight.
  const headers = os === 'web' ? undefined : { 'User-Agent': 'TrailWeatherForecast' };
  return async (codes: string[], askedAt: number, cancel: AbortSignal): Promise<AlertsReply> => {
    const ask = (zones: string[]) =>
      http(`${baseUrl}?status=actual&zone=${zones}`, cancel, headers);
    let asked = codes;
    let response = await ask(asked);
    // A zone may have been retired; counties are not.
    if (response.kind === 'answered' && response.status === 400 && !cancel.aborted) {
      asked = codes.filter(isCounty);
      response = await ask(asked);
    }
    if (response.kind !== 'answered') return response;
    if (response.status !== 200) return { kind: 'rejected' };
    const alerts = parseAlerts(response.body, codes, askedAt);
    return alerts ? { kind: 'ok', asked, alerts } : { kind: 'unusable' };
  };
}

import compact from 'lodash/compact';
import type { Http } from './http';
import {
  createFallenService,
  createOpenMeteo,
  OPEN_METEO_URL,
  type FallenService,
} from './openMeteo/client';
import type { Source } from './source';
import { createVisualCrossing, VISUAL_CROSSING_URL } from './visualCrossing/client';
import { ALERTS_URL, createAlertService, type AlertService } from './weatherService/client';

/** The build-time variables. An address replaces the service's own, and `off` removes it. */
export type Build = Partial<Record<`${'forecast' | 'openMeteo' | 'alerts'}Url` | 'apiKey', string>>;

/** A service that the build has no address for is left out. */
export interface Clients {
  isSample: boolean;
  sources: Source[];
  fetchFallen?: FallenService;
  fetchAlerts?: AlertService;
}

export function createClients(http: Http, os: string, build: Build): Clients {
  // The real services are only reached over TLS, so plain HTTP is a test server.
  const urls = [build.forecastUrl, build.openMeteoUrl, build.alertsUrl];
  const isSample = urls.some(url => /^\s*http:/i.test(url ?? ''));
  function address(given: string | undefined, real: string) {
    // Sample and real weather never mix.
    const url = given?.trim() || (isSample ? 'off' : real);
    return url.toLowerCase() === 'off' ? undefined : url.replace(/\/$/, '');
  }
  const timeline = address(build.forecastUrl, VISUAL_CROSSING_URL);
  const openMeteo = address(build.openMeteoUrl, OPEN_METEO_URL);
  const alerts = address(build.alertsUrl, ALERTS_URL);
  return {
    isSample,
    sources: compact([
      timeline && createVisualCrossing(http, timeline, build.apiKey),
      openMeteo && createOpenMeteo(http, openMeteo),
    ]),
    fetchFallen: openMeteo ? createFallenService(http, openMeteo) : undefined,
    fetchAlerts: alerts ? createAlertService(http, alerts, os) : undefined,
  };
}

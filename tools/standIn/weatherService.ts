import { ok, type Protocol } from './service';
import { HOUR_MS } from './weather';

const PARAMETERS = ['status', 'zone'];

const problem = (status: number, title: string) => () => ({
  status,
  type: 'application/problem+json',
  body: JSON.stringify({ type: 'about:blank', title, status }),
});

/** An alert in the service's shape. */
export function featureFor(codes: string[], now: number, changes: object = {}) {
  const hoursOn = (hours: number) =>
    new Date((Math.floor(now / HOUR_MS) + hours) * HOUR_MS).toISOString();
  return {
    geometry: null as object | null,
    properties: {
      id: `urn:sample:${codes.join('-')}`,
      event: 'Wind Advisory',
      severity: 'Moderate',
      status: 'Actual',
      messageType: 'Update',
      onset: hoursOn(-1),
      expires: hoursOn(6),
      ends: hoursOn(20),
      senderName: 'a stand-in for the National Weather Service',
      headline: 'This is a sample, not an official alert',
      description:
        '* WHAT...Invented weather, to show how an alert reads when its\nlines are wrapped as the real service wraps them.\n\n* WHERE...Ridges along this part of the trail.',
      instruction: null,
      response: 'Execute',
      references: [] as object[],
      parameters: { VTEC: ['/O.CON.KXXX.WI.Y.0001.000000T0000Z-000000T0000Z/'] },
      affectedZones: codes.map(
        code => `https://api.weather.gov/zones/${code[2] === 'C' ? 'county' : 'forecast'}/${code}`,
      ),
      geocode: { UGC: codes, SAME: [] as string[] },
      ...changes,
    },
  };
}

type Collection = { type: string; features: ReturnType<typeof featureFor>[] };

const zonesIn = (query: URLSearchParams) => query.get('zone')?.split(',') ?? [];

export const weatherService: Protocol<Collection> = {
  placesIn: () => [],
  refusal({ query, headers }) {
    if (!headers['user-agent']) return { status: 403, type: 'text/html', body: 'Access Denied' };
    return [...query.keys()].every(name => PARAMETERS.includes(name))
      ? undefined
      : problem(400, 'Bad Request')();
  },
  /** Every third zone has an advisory and every seventh a warning, so most stretches show one. */
  reply({ query }, now) {
    const every = (nth: number) =>
      zonesIn(query).filter(code => code[2] === 'Z' && Number(code.slice(3)) % nth === 0);
    const features = [
      ...every(3).map(code => featureFor([code], now)),
      ...every(7).map(code =>
        featureFor([code], now, {
          id: `urn:sample:storm:${code}`,
          event: 'Winter Storm Warning',
          severity: 'Severe',
        }),
      ),
    ];
    return { type: 'FeatureCollection', features };
  },
  faults: {
    // As for a retired zone: counties alone are still answered.
    badLocation: (reply, { query }) =>
      zonesIn(query).some(code => code[2] === 'Z') ? problem(400, 'Bad Request')() : ok(reply),
    badKey: () => ({ status: 403, type: 'text/html', body: 'Access Denied' }),
    busy: problem(429, 'Too Many Requests'),
    quota: problem(429, 'Too Many Requests'),
    serverError: problem(500, 'Unexpected ToastKind'),
    noDays: () => ok({}),
  },
};

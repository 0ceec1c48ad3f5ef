import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import flattenDepth from 'lodash/flattenDepth';
import max from 'lodash/max';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { listOfValid, readJson } from '../storage/schema';
import { SEVERITIES, type Alert } from './alert';
import countySame from './countySame.json';

const BOX_MARGIN_DEG = 0.05;
const SAME_CODES: Partial<Record<string, string>> = countySame;

const text = v.fallback(v.string(), '');
const texts = v.fallback(listOfValid(v.string()), []);
const instant = v.fallback(
  v.nullable(v.pipe(v.string(), v.transform(Date.parse), v.number())),
  null,
);

const Feature = v.object({
  geometry: v.fallback(v.nullable(v.object({ coordinates: v.array(v.unknown()) })), null),
  properties: v.object({
    id: v.string(),
    event: v.pipe(v.string(), v.nonEmpty()),
    status: v.literal('Actual'),
    messageType: v.pipe(text, v.notValue('Cancel')),
    severity: v.fallback(v.picklist(SEVERITIES), 'Unknown'),
    onset: instant,
    ends: instant,
    expires: instant,
    senderName: text,
    headline: text,
    description: text,
    instruction: text,
    affectedZones: texts,
    geocode: v.object({ UGC: texts, SAME: texts }),
  }),
});

const Collection = v.object({ features: listOfValid(Feature) });

function boxAround(coordinates: unknown[] = []) {
  const points = chunk(
    flattenDepth(coordinates, 3).filter(value => typeof value === 'number'),
    2,
  );
  const [lons, lats] = [points.map(point => point[0]), points.map(point => point[1])];
  const [west, east, south, north] = [min(lons), max(lons), min(lats), max(lats)];
  if (!west || !east || !south || !north) return null;
  return {
    west: west - BOX_MARGIN_DEG,
    east: east + BOX_MARGIN_DEG,
    south: south - BOX_MARGIN_DEG,
    north: north + BOX_MARGIN_DEG,
  };
}

/** The service wraps its lines at about 66 characters. A list's items keep their own lines. */
const paragraphsOf = (wrapped: string) =>
  compact(wrapped.split(/\n\s*\n/).map(paragraph => paragraph.replace(/\n(?![-*] )/g, ' ').trim()));

/** The alerts that name one of `codes`; undefined unless the body is a whole collection. */
export function parseAlerts(body: string, codes: string[], askedAt: number): Alert[] | undefined {
  const alerts = readJson(Collection, body)?.features.map(({ geometry, properties }) => {
    const { id, event, severity, onset, ends, expires, geocode } = properties;
    // Fire-weather zones share their codes with forecast zones, but not their outlines.
    const isByFireZone = properties.affectedZones.some(zone => zone.includes('/zones/fire/'));
    const names = (code: string) =>
      isByFireZone ? geocode.SAME.includes(SAME_CODES[code] ?? 'none') : geocode.UGC.includes(code);
    return {
      ...{ id, event, severity, onset, ends },
      expires: expires ?? askedAt,
      sender: properties.senderName,
      paragraphs: [properties.headline, properties.description, properties.instruction].flatMap(
        paragraphsOf,
      ),
      codes: codes.filter(names),
      box: boxAround(geometry?.coordinates),
    };
  });
  return alerts && uniqBy(alerts, 'id').filter(alert => alert.codes.length > 0);
}

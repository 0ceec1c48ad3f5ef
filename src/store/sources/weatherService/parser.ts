import compact from 'lodash/compact';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { SEVERITIES, type Alert } from '../../alerts/alert';
import { isTrailCode } from '../../alerts/areas';
import type { AlertReport } from '../../alerts/held';
import { footprintOfPolygons } from '../../alerts/polygon';
import { listOfValid, readJson } from '../../storage/schema';
import countySame from './countySame.json';

/** A VTEC string's action: cancelled, or upgraded to another alert. */
const IS_WITHDRAWN = /^\/?.\.(CAN|UPG)\./;
const SAME_CODES: Partial<Record<string, string>> = countySame;

const text = v.fallback(v.string(), '');
const texts = v.fallback(listOfValid(v.string()), []);
const instant = v.fallback(
  v.nullable(v.pipe(v.string(), v.transform(Date.parse), v.number())),
  null,
);

const degrees = (most: number) => v.pipe(v.number(), v.minValue(-most), v.maxValue(most));
const Ring = v.pipe(v.array(v.tuple([degrees(180), degrees(90)])), v.minLength(3));
const Polygon = v.pipe(v.array(Ring), v.minLength(1));
const Polygons = v.union([
  v.pipe(
    Polygon,
    v.transform(polygon => [polygon]),
  ),
  v.pipe(v.array(Polygon), v.minLength(1)),
]);

const Feature = v.object({
  // An outline that cannot be read leaves the alert covering all of its areas.
  geometry: v.fallback(v.nullable(v.object({ coordinates: Polygons })), null),
  properties: v.object({
    id: v.string(),
    event: v.pipe(v.string(), v.nonEmpty()),
    status: v.literal('Actual'),
    messageType: text,
    response: text,
    severity: v.fallback(v.picklist(SEVERITIES), 'Unknown'),
    onset: instant,
    ends: instant,
    expires: instant,
    senderName: text,
    headline: text,
    description: text,
    instruction: text,
    affectedZones: texts,
    geocode: v.pipe(
      v.object({ UGC: texts, SAME: texts }),
      v.check(({ UGC, SAME }) => UGC.length + SAME.length > 0),
    ),
    references: v.fallback(listOfValid(v.object({ identifier: v.string() })), []),
    parameters: v.fallback(v.object({ VTEC: texts }), { VTEC: [] }),
  }),
});

type Feature = v.InferOutput<typeof Feature>;
type Properties = Feature['properties'];

const Drill = v.object({
  properties: v.object({ status: v.pipe(v.string(), v.notValue('Actual')) }),
});
const Collection = v.object({ features: v.array(v.unknown()) });

/** The service wraps its lines at about 66 characters. A list's items keep their own lines. */
const paragraphsOf = (wrapped: string) =>
  compact(wrapped.split(/\n\s*\n/).map(paragraph => paragraph.replace(/\n(?![-*] )/g, ' ').trim()));

const isByFireZone = ({ affectedZones }: Properties) =>
  affectedZones.some(zone => zone.includes('/zones/fire/'));

/**
 * Fire-weather zones have other outlines, and zones get renumbered: both then go by county. The whole
 * trail's codes decide, so that where an alert shows never depends on which stretch was asked.
 */
const goesByCounty = (properties: Properties) =>
  isByFireZone(properties) || !properties.geocode.UGC.some(isTrailCode);

function codesNamed(properties: Properties, codes: string[]) {
  const { UGC, SAME } = properties.geocode;
  return goesByCounty(properties)
    ? codes.filter(code => SAME.includes(SAME_CODES[code] ?? 'none'))
    : codes.filter(code => UGC.includes(code));
}

function isInForce({ messageType, response, parameters: { VTEC } }: Properties) {
  const isWithdrawn = VTEC.length > 0 && VTEC.every(line => IS_WITHDRAWN.test(line));
  return messageType !== 'Cancel' && response !== 'AllClear' && !isWithdrawn;
}

function toAlert({ geometry, properties }: Feature, codes: string[], askedAt: number): Alert {
  const { id, event, severity, onset, ends, expires, headline, description, instruction } =
    properties;
  const isByCounty = goesByCounty(properties);
  return {
    id,
    isByCounty,
    event,
    severity,
    onset,
    ends,
    expires: expires ?? askedAt,
    isOpenEnded: properties.parameters.VTEC.length > 0 || expires === null,
    sender: properties.senderName,
    paragraphs: [headline, description, instruction].flatMap(paragraphsOf),
    codes,
    polygon: geometry && footprintOfPolygons(geometry.coordinates),
  };
}

/** The alerts in force for `codes`; undefined unless the body is a whole collection. */
export function parseAlerts(
  body: string,
  codes: string[],
  askedAt: number,
): AlertReport | undefined {
  const listed = readJson(Collection, body)?.features.filter(feature => !v.is(Drill, feature));
  if (!listed) return undefined;
  const features = v.parse(listOfValid(Feature), listed);

  // A later message takes an earlier one's place, in the areas that it names.
  const takenOver = new Map<string, string[]>();
  for (const { properties } of features) {
    for (const { identifier } of properties.references.filter(
      one => one.identifier !== properties.id,
    )) {
      takenOver.set(identifier, [
        ...(takenOver.get(identifier) ?? []),
        ...codesNamed(properties, codes),
      ]);
    }
  }
  const [placed, unplaced] = partition(
    features.filter(({ properties }) => isInForce(properties)),
    ({ properties }) => codesNamed(properties, codes).length > 0,
  );
  const alerts = placed.map(feature => {
    const { properties } = feature;
    const left = difference(codesNamed(properties, codes), takenOver.get(properties.id) ?? []);
    return toAlert(feature, left, askedAt);
  });
  return {
    alerts: uniqBy(alerts, 'id').filter(alert => alert.codes.length > 0),
    isWhole: features.length === listed.length,
    unplacedEvents: unplaced.flatMap(({ properties }) =>
      goesByCounty(properties) ? properties.event : [],
    ),
  };
}

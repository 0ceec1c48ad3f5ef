import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { DAY_MS } from '../trail/calendar';
import type { Place } from '../trail/places';
import areas from './areas.json';

/** Worst first. */
export const SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;

const instant = v.nullable(v.number());

export const AlertSchema = v.object({
  id: v.string(),
  event: v.string(),
  severity: v.picklist(SEVERITIES),
  onset: instant,
  ends: instant,
  expires: v.number(),
  sender: v.string(),
  paragraphs: v.array(v.string()),
  /** The trail's zones and counties that it names. */
  codes: v.array(v.string()),
  /** If it has a polygon, only places in this box are covered. */
  box: v.nullable(
    v.object({ west: v.number(), east: v.number(), south: v.number(), north: v.number() }),
  ),
});

export type Alert = v.InferOutput<typeof AlertSchema>;

const AREAS: Partial<Record<string, string[]>> = areas;

/** Both kinds are needed: tornado and flash flood warnings go by county, most others by zone. */
export const codesOf = (placeIds: string[]) => uniq(placeIds.flatMap(id => AREAS[id] ?? []));

export const isCounty = (code: string) => code[2] === 'C';

/** `expires` is only when the message is due to be reissued, so it proves no end. */
export const shownUntil = ({ ends, expires }: Alert) => ends ?? expires + DAY_MS;

export const mayHaveEnded = ({ ends, expires }: Alert, now: number) =>
  ends === null && now > expires;

function covers({ codes, box }: Alert, { id, lat, lon }: Place) {
  const isInBox =
    !box || (lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north);
  return isInBox && codes.some(code => AREAS[id]?.includes(code));
}

/** A message that is issued for each of several areas reads as one. */
const wordingOf = ({ event, onset, ends, paragraphs }: Alert) =>
  [event, onset, ends, ...paragraphs].join();

/** Those in force or to come at any of these places: worst first, and each once. */
export function alertsOver(alerts: Alert[], places: Place[], now: number) {
  const standing = alerts.filter(
    alert => now < shownUntil(alert) && places.some(place => covers(alert, place)),
  );
  const worstFirst = sortBy(standing, [
    alert => mayHaveEnded(alert, now),
    alert => SEVERITIES.indexOf(alert.severity),
    'onset',
  ]);
  return uniqBy(worstFirst, wordingOf).map(alert => {
    const twins = standing.filter(other => wordingOf(other) === wordingOf(alert));
    const covered = places.filter(place => twins.some(twin => covers(twin, place)));
    return { alert, miles: covered.map(({ mile }) => mile) };
  });
}

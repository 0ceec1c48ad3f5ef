import * as v from 'valibot';
import { DAY_MS } from '../trail/calendar';

/** Worst first. */
export const SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;

const IN_DOUBT_FOR_MS = 3 * DAY_MS;

const instant = v.nullable(v.number());

const FootprintSchema = v.object({
  placeIds: v.array(v.string()),
  miles: v.array(v.object({ from: v.number(), to: v.number() })),
});

/** Some places, and some parts of the trail's line. */
export type Footprint = v.InferOutput<typeof FootprintSchema>;

export const AlertSchema = v.object({
  id: v.string(),
  event: v.string(),
  severity: v.picklist(SEVERITIES),
  onset: instant,
  ends: instant,
  /** When the message is due to be reissued, which is often before the hazard ends. */
  expires: v.number(),
  /** With no `ends`, it runs until further notice rather than until it expires. */
  isOpenEnded: v.boolean(),
  sender: v.string(),
  paragraphs: v.array(v.string()),
  /** The trail's zones and counties that it names. */
  codes: v.array(v.string()),
  /** It names none of the trail's zones, only a county that the trail passes through. */
  isByCounty: v.optional(v.boolean(), false),
  /** What lies in or near its polygon, if it has one. */
  polygon: v.nullable(FootprintSchema),
});

export type Alert = v.InferOutput<typeof AlertSchema>;

/** A river's flood can begin days after its warning expires. */
const inDoubtFrom = ({ onset, expires }: Alert) => Math.max(onset ?? 0, expires);

export function shownUntil(alert: Alert) {
  if (alert.ends !== null) return alert.ends;
  return alert.isOpenEnded ? inDoubtFrom(alert) + IN_DOUBT_FOR_MS : alert.expires;
}

/** Null is until further notice. */
export const endOf = (alert: Alert) => alert.ends ?? (alert.isOpenEnded ? null : alert.expires);

export const mayHaveEnded = (alert: Alert, now: number) =>
  endOf(alert) === null && now > inDoubtFrom(alert);

export const isSevere = ({ severity }: Pick<Alert, 'severity'>) =>
  severity === 'Extreme' || severity === 'Severe';

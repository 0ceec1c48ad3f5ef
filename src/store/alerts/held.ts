import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import { listOfValid } from '../storage/schema';
import { AlertSchema, shownUntil, type Alert } from './alert';
import { codesOf } from './areas';
import { footprintOfPolygons, type Corner } from './polygon';

/** Counted rather than dated, so that a wrong clock hides an alert but does not delete it. */
const MOST_ENDED_KEPT = 50;

export const HeldAlertsSchema = v.object({
  items: listOfValid(AlertSchema),
  /** By zone or county code. */
  checkedAt: v.record(v.string(), v.number()),
});

export type HeldAlerts = v.InferOutput<typeof HeldAlertsSchema>;

/** What one reply says. */
export interface AlertReport {
  alerts: Alert[];
  /** False if a feature could not be read: the reply may then add, but is not a check. */
  isWhole: boolean;
  /** Events that it has for the stretch, but under codes that the app cannot place. */
  unplacedEvents: string[];
}

/** `asked` is all of `codes`, or only their counties if the zones were refused. A county's reply has its zones' alerts too. */
export type AlertCheck = AlertReport & { codes: string[]; asked: string[]; at: number };

/** A whole reply replaces what was held for the codes asked, and only those. */
export function withCheck(held: HeldAlerts, check: AlertCheck, now: number): HeldAlerts {
  const { alerts, isWhole, unplacedEvents, at } = check;
  // Replies for two stretches can overtake each other.
  const isNews = (code: string) => {
    const last = held.checkedAt[code] ?? 0;
    return isWhole && (last <= at || last > now);
  };
  const replaced = check.codes.filter(isNews);
  const left = held.items
    .map(alert =>
      unplacedEvents.includes(alert.event)
        ? alert
        : { ...alert, codes: difference(alert.codes, replaced) },
    )
    .filter(alert => alert.codes.length > 0);
  const ended = sortBy(
    left.filter(alert => shownUntil(alert) <= at),
    shownUntil,
  );
  const kept = difference(left, ended.slice(0, -MOST_ENDED_KEPT));
  const keptById = keyBy(kept, 'id');
  const fresh = alerts.map(alert => ({
    ...alert,
    codes: union(alert.codes, keptById[alert.id]?.codes),
  }));
  const checked = Object.fromEntries(replaced.map(code => [code, at]));
  return { items: unionBy(fresh, kept, 'id'), checkedAt: { ...held.checkedAt, ...checked } };
}

/** The oldest check among these places' zones and counties; undefined if one has never had any. */
export function lastCheckOf({ checkedAt }: HeldAlerts, placeIds: string[]) {
  const times = codesOf(placeIds).map(code => checkedAt[code] ?? NaN);
  return times.length === 0 || times.includes(NaN) ? undefined : Math.min(...times);
}

const BoxV1 = v.object({
  west: v.number(),
  east: v.number(),
  south: v.number(),
  north: v.number(),
});
const HeldV1 = v.looseObject({ items: v.array(v.looseObject({ box: v.nullish(BoxV1) })) });

const cornersOf = ({ west, east, south, north }: v.InferOutput<typeof BoxV1>): Corner[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

/** Version 1 kept only a polygon's box, and not whether an alert runs until further notice. */
export function upgradeAlertsV1(older: unknown) {
  const held = v.parse(HeldV1, older);
  const items = held.items.map(({ box, ...alert }) => ({
    ...alert,
    isOpenEnded: true,
    polygon: box ? footprintOfPolygons([[cornersOf(box)]]) : null,
  }));
  return { ...held, items };
}

import * as v from 'valibot';
import { HeldAlertsSchema, upgradeAlertsV1 } from './alerts/held';
import { LimitsSchema } from './downloads/limits';
import {
  SEGMENT_KEYS,
  SegmentSchema,
  upgradeSegmentsV1,
  upgradeSegmentsV2,
} from './downloads/segments/segment';
import { PlanSchema } from './plan/route/plan';
import {
  upgradePlansAsideV1,
  upgradePlanV1,
  upgradePlanV2,
  upgradePlanV3,
} from './plan/route/upgrades';
import { FallenSchema } from './rainfall/rainfall';
import { SettingsSchema } from './settings/settings';
import { StarSchema } from './stars/star';
import type { StoredDocument } from './storage/documentStorage';
import { listOfValid } from './storage/schema';

const itemsOf = (item: v.GenericSchema) => v.object({ items: listOfValid(item) });
const unchanged = (older: unknown) => older;

/** The slices that are stored, by their name in the state. */
export const DOCUMENTS = {
  settings: { key: 'settings', upgrades: [], schema: SettingsSchema },
  stars: { key: 'saved', upgrades: [], schema: itemsOf(StarSchema), keepsCopy: true },
  segments: {
    key: 'segments',
    upgrades: [upgradeSegmentsV1, upgradeSegmentsV2],
    schema: itemsOf(SegmentSchema),
    renames: SEGMENT_KEYS,
  },
  alerts: { key: 'alerts', upgrades: [upgradeAlertsV1], schema: HeldAlertsSchema },
  rainfall: { key: 'rainfall', upgrades: [unchanged], schema: FallenSchema },
  plan: {
    key: 'plan',
    upgrades: [upgradePlanV1, upgradePlanV2, upgradePlanV3],
    schema: PlanSchema,
  },
  // These are plans too, so a new format of the plan needs an upgrade here as well.
  plansAside: { key: 'plansAside', upgrades: [upgradePlansAsideV1], schema: itemsOf(PlanSchema) },
  limits: { key: 'limits', upgrades: [unchanged], schema: LimitsSchema },
} satisfies Record<string, StoredDocument>;

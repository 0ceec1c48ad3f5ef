import * as v from 'valibot';
import { AlertSchema } from '../alerts/alert';
import { SegmentSchema, upgradeSegmentsV1 } from '../downloads/segment';
import { PlanSchema } from '../plan/plan';
import { SettingsSchema } from '../settings/settings';
import { StarSchema } from '../stars/star';
import { listOfValid, type Format } from './schema';

export interface Document extends Format<object> {
  key: string;
  /** For what the user typed, which no download can bring back. */
  keepsCopy?: boolean;
}

/** The slices that are stored, by their name in the state. */
export const DOCUMENTS = {
  settings: { key: 'settings', upgrades: [], schema: SettingsSchema },
  stars: {
    key: 'saved',
    upgrades: [],
    schema: v.object({ items: listOfValid(StarSchema) }),
    keepsCopy: true,
  },
  segments: {
    key: 'segments',
    upgrades: [upgradeSegmentsV1],
    schema: v.object({ items: listOfValid(SegmentSchema) }),
  },
  alerts: {
    key: 'alerts',
    upgrades: [],
    schema: v.object({
      items: listOfValid(AlertSchema),
      checkedAt: v.record(v.string(), v.number()),
    }),
  },
  plan: { key: 'plan', upgrades: [], schema: PlanSchema },
  limits: {
    key: 'limits',
    upgrades: [],
    schema: v.object({ narrowedAt: v.record(v.string(), v.number()) }),
  },
} satisfies Record<string, Document>;

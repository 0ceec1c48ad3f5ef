import * as v from 'valibot';
import { SOURCE_IDS } from '../session/sourceIds';
import { ORIGINS, type Origin } from '../trail/miles';
import { DIRECTIONS } from '../trail/range';

/** Each field falls back to its default alone. */
export const SettingsSchema = v.object({
  tempUnit: v.fallback(v.picklist(['F', 'C']), 'F'),
  /** Null until the user picks one: wind then follows the temperature unit. */
  windUnit: v.fallback(v.nullable(v.picklist(['mph', 'kmh'])), null),
  direction: v.fallback(v.picklist(DIRECTIONS), 'NOBO'),
  theme: v.fallback(v.picklist(['system', 'light', 'night']), 'system'),
  source: v.fallback(v.picklist(SOURCE_IDS), 'visualcrossing'),
  /** Where the miles that are shown or typed count from. */
  origin: v.fallback(v.picklist(ORIGINS), 'springer'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Units = { origin: Origin; temp: 'F' | 'C'; wind: 'mph' | 'kmh' };

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(SettingsSchema);

export const unitsOf = ({ tempUnit, windUnit, origin }: Settings): Units => ({
  origin,
  temp: tempUnit,
  wind: windUnit ?? (tempUnit === 'F' ? 'mph' : 'kmh'),
});

import * as v from 'valibot';
import { DIRECTIONS } from '../trail/range';

/** Each field falls back to its default alone. */
export const SettingsSchema = v.object({
  tempUnit: v.fallback(v.picklist(['F', 'C']), 'F'),
  /** Null until the user picks one: wind then follows the temperature unit. */
  windUnit: v.fallback(v.nullable(v.picklist(['mph', 'kmh'])), null),
  direction: v.fallback(v.picklist(DIRECTIONS), 'NOBO'),
  theme: v.fallback(v.picklist(['system', 'light', 'night']), 'system'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export interface Units {
  temp: Settings['tempUnit'];
  wind: NonNullable<Settings['windUnit']>;
}

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(SettingsSchema);

export const unitsOf = ({ tempUnit, windUnit }: Settings): Units => ({
  temp: tempUnit,
  wind: windUnit ?? (tempUnit === 'F' ? 'mph' : 'kmh'),
});

import * as v from 'valibot';

/** A list in which a bad item costs only that item. */
export function listOfValid<Item>(item: v.GenericSchema<unknown, Item>) {
  const onlyValid = (items: (Item | undefined)[]) => items.filter(one => one !== undefined);
  return v.pipe(v.array(v.fallback(v.optional(item), undefined)), v.transform(onlyValid));
}

/** The text's value, or undefined unless it is JSON of the schema's shape. */
export function readJson<Value>(schema: v.GenericSchema<unknown, Value>, text: string) {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A stored shape. `upgrades[0]` turns version 1 into version 2, and so on. */
export interface Format<Value> {
  upgrades: ((older: unknown) => unknown)[];
  schema: v.GenericSchema<unknown, Value>;
}

export const versionOf = (format: Format<unknown>) => format.upgrades.length + 1;

const Versioned = v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** Stored text brought up to date and checked; undefined if it cannot be understood. */
export function openVersioned<Value>(
  text: string,
  format: Format<Value>,
  contentOf = (stored: object): unknown => stored,
) {
  try {
    const stored = v.parse(Versioned, JSON.parse(text));
    if (stored.version > versionOf(format)) return 'newer';
    const upgrades = format.upgrades.slice(stored.version - 1);
    const upgraded = upgrades.reduce((older, upgrade) => upgrade(older), contentOf(stored));
    return { value: v.parse(format.schema, upgraded), upgraded, wasUpgraded: upgrades.length > 0 };
  } catch {
    return undefined;
  }
}

/** Defaults may have been added, but nothing dropped. lodash's `isMatch` tries every pair of a list's items. */
export function keepsAll(value: unknown, stored: unknown): boolean {
  if (typeof stored !== 'object' || stored === null) return Object.is(value, stored);
  const parts = value as Record<string, unknown> | null | undefined;
  return !!parts && Object.entries(stored).every(([key, part]) => keepsAll(parts[key], part));
}

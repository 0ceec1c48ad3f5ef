import { TRAIL_LENGTH_MI } from './places';

export type MileProblem = 'empty' | 'notANumber' | 'negative' | 'tooPrecise' | 'pastEnd';

// A lone dot is always the decimal point, so it groups thousands only before a comma.
const GROUPED = [
  /^[1-9]\d{0,2}(,)\d{3}(\.\d*)?$/,
  /^[1-9]\d{0,2}(\.)\d{3},\d*$/,
  /^[1-9]\d{0,2}(\s)\d{3}([.,]\d*)?$/,
];
const DECIMAL = /^([-−]?)(\d*)(?:[.,](\d*))?$/;

/** Reads a mile as people type it: "1000.5", "1000,5", "1,000.5", "1.000,5", "1 000.5", ".5", "5.". */
export function parseMile(typed: string): { mile: number } | { problem: MileProblem } {
  const text = typed.normalize('NFKC').trim();
  if (!text) return { problem: 'empty' };

  const separator = GROUPED.map(form => form.exec(text)?.[1]).find(Boolean);
  const ungrouped = separator ? text.replace(separator, '') : text;
  const [, sign, whole = '', fraction = ''] = DECIMAL.exec(ungrouped) ?? [];
  if (!whole && !fraction) return { problem: 'notANumber' };
  if (sign) return { problem: 'negative' };
  if (fraction.length > 1) return { problem: 'tooPrecise' };

  const mile = Number(`${whole}.${fraction}`);
  return mile > TRAIL_LENGTH_MI ? { problem: 'pastEnd' } : { mile };
}

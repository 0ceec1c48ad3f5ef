import { TRAIL_LENGTH_MI } from './places';

export type MileProblem = 'empty' | 'notANumber' | 'negative' | 'tooPrecise' | 'pastEnd';

const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL = /^([-−]?)(\d*)(?:[.,](\d*))?$/;

/** Reads a mile as people type it: "1000.5", "1000,5", "1,000.5", ".5", "5.". */
export function parseMile(typed: string): { mile: number } | { problem: MileProblem } {
  const text = typed.trim();
  if (!text) return { problem: 'empty' };

  const ungrouped = THOUSANDS.test(text) ? text.replace(/,/g, '') : text;
  const [, sign, whole = '', fraction = ''] = DECIMAL.exec(ungrouped) ?? [];
  if (!whole && !fraction) return { problem: 'notANumber' };
  if (sign) return { problem: 'negative' };
  if (fraction.length > 1) return { problem: 'tooPrecise' };

  const mile = Number(`${whole}.${fraction}`);
  return mile > TRAIL_LENGTH_MI ? { problem: 'pastEnd' } : { mile };
}

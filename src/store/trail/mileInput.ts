import { TRAIL_LENGTH_MI } from './places';

export type MileProblem = 'empty' | 'notANumber' | 'negative' | 'tooPrecise' | 'pastEnd';

// A lone dot is always the decimal point, so it groups thousands only before a comma.
const GROUPED = [
  /^[1-9]\d{0,2}(,)\d{3}(\.\d*)?$/,
  /^[1-9]\d{0,2}(\.)\d{3},\d*$/,
  /^[1-9]\d{0,2}(\s)\d{3}([.,]\d*)?$/,
];
const UNIT_WORDS = /^(mile\s*(?:marker|post)|miles?|mi|mm)\.?\s*(?=[.,]?\d)|\s*(miles?|mi)\.?$/gi;
const DECIMAL = /^([-−]?)(\d*)(?:[.,](\d*))?$/;

/** Reads a mile as people type it: "1000.5", "1000,5", "1,000.5", "1.000,5", "1 000.5", ".5", "5.", "500 mi". */
export function parseMile(typed: string): { mile: number } | { problem: MileProblem } {
  const text = typed.normalize('NFKC').trim();
  if (!text) return { problem: 'empty' };

  const figure = text.replace(UNIT_WORDS, '');
  const separator = GROUPED.map(form => form.exec(figure)?.[1]).find(Boolean);
  const ungrouped = separator ? figure.replace(separator, '') : figure;
  const [, sign, whole = '', fraction = ''] = DECIMAL.exec(ungrouped) ?? [];
  if (!whole && !fraction) return { problem: 'notANumber' };
  if (sign) return { problem: 'negative' };
  // A spare zero is harmless, but "1.000" may be a thousand.
  if (!/^(\d0?)?$/.test(fraction)) return { problem: 'tooPrecise' };

  const mile = Number(`${whole}.${fraction}`);
  return mile > TRAIL_LENGTH_MI ? { problem: 'pastEnd' } : { mile };
}

import type { Mark } from '../../downloads/coverage';
import type { Reach } from './reach';
import { lenientFreshnessOf } from '../../forecasts/forecast';

type Hitches = { isPending: boolean; isUnsaved: boolean; lacksAlerts: boolean };

/** The tick needs the near days whole and known, from one update, on the disk and with their alerts. */
export function markOfPlan(reach: Reach, { isPending, isUnsaved, lacksAlerts }: Hitches): Mark {
  if (isPending) return 'pending';
  if (lenientFreshnessOf(reach.age ?? 0) === 'stale') return 'stale';
  const isShort = !reach.through || reach.nearGapOn || reach.hasUnknowns || reach.updatedTo;
  return isShort || isUnsaved || lacksAlerts ? 'partial' : 'tick';
}

import type { RootState } from '../state';
import type { Range } from '../trail/range';
import { coverageOf } from './coverage';
import { hasAlertsAsOf } from './errands';
import { failureAt, isPlacePending } from './progress';

/** The one account of what is saved, for Detail and Saved alike. */
export const selectCoverage = ({ forecasts, alerts, run, session }: RootState, ranges: Range[]) =>
  coverageOf(ranges, {
    stored: forecasts.stored,
    alerts: session.hasAlerts ? alerts : undefined,
    run,
    clock: session,
  });

/** True until the place's latest request has had an outcome worth telling. */
export const selectIsAwaitedAt = ({ run }: RootState, placeId: string) =>
  isPlacePending(run, placeId) && !failureAt(run, placeId);

/** Whether these places' alerts are on the phone, and no older than their forecasts. */
export const selectHasAlertsFor = (
  { alerts, session }: RootState,
  placeIds: string[],
  age: number,
) => !session.hasAlerts || hasAlertsAsOf(session.now - Math.max(age, 0), alerts, placeIds);

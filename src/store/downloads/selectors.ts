import type { RootState } from '../state';
import type { Range } from '../trail/range';
import { coverageOf } from './coverage';
import { failureAt, troubleOf } from './run';

/** The one account of what is saved, for Detail and Saved alike. */
export const selectCoverage = ({ forecasts, run, session }: RootState, ranges: Range[]) =>
  coverageOf(ranges, forecasts.stored, run, session);

/** True until the place's latest request has had an outcome worth telling. */
export const selectIsAwaitedAt = ({ run }: RootState, placeId: string) =>
  run.jobs[placeId]?.stage !== 'done' &&
  !failureAt(run, placeId) &&
  run.sources.some(({ stoppedBy }) => !stoppedBy);

/** What keeps these places from being saved, other than the signal. */
export function selectHindrance({ run }: RootState, placeIds: string[]) {
  if (!placeIds.some(id => run.jobs[id])) return {};
  const chosen = run.sources[0];
  const trouble = chosen && troubleOf(chosen);
  const failures = placeIds.flatMap(id => failureAt(run, id) ?? []);
  return {
    sourceId: chosen?.id,
    failure: failures.find(({ kind }) => kind === 'unwritten') ?? trouble ?? failures[0],
    backupId: trouble ? run.sources.find(source => !troubleOf(source))?.id : undefined,
  };
}

import { markOf } from '../../store/downloads/coverage';
import { selectCoverage, selectHindrance } from '../../store/downloads/selectors';
import { ageOf, isUsable } from '../../store/forecasts/forecast';
import { selectForecastAt, selectIsUnsavedAt } from '../../store/forecasts/selectors';
import type { RootState } from '../../store/state';
import { idsIn, type Range } from '../../store/trail/range';
import { describeCoverage, describeHindrance, describeUpToDate } from './words';

export const selectCause = (state: RootState, placeIds: string[]) =>
  state.session.sourceIds.length === 0
    ? 'This build of the app has no forecast source.'
    : describeHindrance(selectHindrance(state, placeIds), state.session.today);

export type SelectStatus = typeof selectPlaceStatus;

/** Of one place's forecast, and of the 100 miles ahead of it. */
export function selectPlaceStatus(state: RootState, range: Range) {
  const coverage = selectCoverage(state, [range]);
  const forecast = selectForecastAt(state, range.openedId);
  const age = isUsable(forecast, state.session) ? ageOf(forecast, state.session) : null;
  return {
    age,
    isUnsaved: selectIsUnsavedAt(state, range.openedId),
    mark: markOf(coverage),
    summary: describeCoverage(coverage, range),
    // With no forecast, the cause stands in the forecast's place.
    cause: age === null ? undefined : selectCause(state, idsIn(range)),
  };
}

/** Of the whole range, which is as old as its oldest forecast. */
export const selectPlanStatus: SelectStatus = (state, range) => {
  const coverage = selectCoverage(state, [range]);
  const { isCurrent, isPending, isEmpty, oldestOfAll: age } = coverage;
  const { now, alertCheck } = state.session;
  const isDone = isCurrent && !isPending && alertCheck !== 'pending';
  return {
    age: isEmpty ? null : age,
    isUnsaved: idsIn(range).some(id => selectIsUnsavedAt(state, id)),
    mark: markOf(coverage),
    summary: isDone ? describeUpToDate(range, now - age) : describeCoverage(coverage, range),
    cause: selectCause(state, idsIn(range)),
  };
};

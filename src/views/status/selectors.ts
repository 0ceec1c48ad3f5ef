import { markOf } from '../../store/downloads/coverage';
import { hindranceAt } from '../../store/downloads/progress';
import { selectCoverage } from '../../store/downloads/selectors';
import { ageOf, freshnessOf, isUsable } from '../../store/forecasts/forecast';
import { selectForecastAt, selectIsUnsavedAt } from '../../store/forecasts/selectors';
import type { RootState } from '../../store/state';
import { idsIn, type Range } from '../../store/trail/range';
import { formatOldness } from '../formatTime';
import { describeAge, describeCoverage, describeHindrance } from './words';

// Ages are selected as words. As numbers they would change with every reply, and redraw for nothing.

/** The forecast's age, once it is old enough to mention. */
export function selectOldnessAt(state: RootState, placeId: string) {
  const forecast = selectForecastAt(state, placeId);
  const age = forecast ? ageOf(forecast, state.session) : 0;
  return freshnessOf(age) !== 'fresh' && formatOldness(age);
}

export const selectCause = (state: RootState, placeIds: string[]) =>
  state.session.sourceIds.length === 0
    ? 'This build of the app has no forecast source.'
    : describeHindrance(hindranceAt(state.run, placeIds), state.session.today);

export function selectPlaceStatus(state: RootState, range: Range) {
  const coverage = selectCoverage(state, [range]);
  const forecast = selectForecastAt(state, range.openedId);
  const age = isUsable(forecast, state.session) ? ageOf(forecast, state.session) : null;
  return {
    updated: age !== null && describeAge(age),
    freshness: freshnessOf(age ?? 0),
    isUnsaved: selectIsUnsavedAt(state, range.openedId),
    mark: markOf(coverage),
    summary: describeCoverage(coverage, range),
    // With no forecast, the cause stands in the forecast's place.
    cause: age === null ? undefined : selectCause(state, idsIn(range)),
  };
}

import { markOf } from '../../store/downloads/coverage';
import { hindranceAt } from '../../store/downloads/progress';
import { selectCoverage } from '../../store/downloads/selectors';
import { ageOf, isUsable } from '../../store/forecasts/forecast';
import { selectForecastAt, selectIsUnsavedAt } from '../../store/forecasts/selectors';
import type { RootState } from '../../store/state';
import { idsIn, type Range } from '../../store/trail/range';
import { describeCoverage, describeHindrance } from './words';

export const selectCause = (state: RootState, placeIds: string[]) =>
  state.session.sourceIds.length === 0
    ? 'This build of the app has no forecast source.'
    : describeHindrance(hindranceAt(state.run, placeIds), state.session.today);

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

import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { markOf } from '../../store/downloads/coverage';
import { selectCoverage } from '../../store/downloads/selectors';
import { ageOf, freshnessOf, isUsable } from '../../store/forecasts/forecast';
import { selectForecastAt, selectIsUnsavedAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import { idsIn, type Range } from '../../store/trail/range';
import { selectCause } from './selectors';
import { AGE_TONES, StatusLine, type Status } from './StatusLine';
import { describeAge, describeCoverage } from './words';

function selectPlaceStatus(state: RootState, range: Range): Status {
  const coverage = selectCoverage(state, [range]);
  const forecast = selectForecastAt(state, range.openedId);
  const age = isUsable(forecast, state.session) ? ageOf(forecast, state.session) : null;
  return {
    age: age !== null && describeAge(age),
    ageTone: AGE_TONES[freshnessOf(age ?? 0)],
    isUnsaved: selectIsUnsavedAt(state, range.openedId),
    mark: markOf(coverage),
    summary: describeCoverage(coverage, range),
    // With no forecast, the cause stands in the forecast's place.
    cause: age === null ? undefined : selectCause(state, idsIn(range)),
  };
}

/** Of one place's forecast, and of the 100 miles ahead of it. */
export const PlaceStatus = memo(({ range, onUpdate }: { range: Range; onUpdate(): void }) => {
  const status = useAppSelector(state => selectPlaceStatus(state, range), shallowEqual);
  return <StatusLine {...status} onUpdate={onUpdate} />;
});

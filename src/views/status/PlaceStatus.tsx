import { ageOf, isUsable } from '../../store/forecasts/forecast';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Range } from '../../store/trail/range';
import { StatusLine } from './StatusLine';
import { useRangeStatus } from './useRangeStatus';
import { describeCoverage } from './words';

/** The status of one place's forecast and of the 100 miles ahead of it. */
export function PlaceStatus({ range, onUpdate }: { range: Range; onUpdate(): void }) {
  const { coverage, cause } = useRangeStatus(range);
  const isUnsaved = useAppSelector(state => range.openedId in state.forecasts.unsaved);
  const age = useAppSelector(state => {
    const forecast = selectForecastAt(state, range.openedId);
    return isUsable(forecast, state.session) ? ageOf(forecast, state.session) : undefined;
  });
  return (
    <StatusLine
      age={age}
      isUnsaved={isUnsaved}
      coverage={coverage}
      summary={describeCoverage(coverage, range)}
      // With no forecast, the cause stands in the forecast's place.
      cause={age === undefined ? undefined : cause}
      onUpdate={onUpdate}
    />
  );
}

import { hindranceAt } from '../../store/downloads/progress';
import { ageOf, freshnessOf } from '../../store/forecasts/forecast';
import { selectForecastAt } from '../../store/forecasts/selectors';
import type { RootState } from '../../store/state';
import { formatOldness } from '../formatTime';
import { describeHindrance } from './words';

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

import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { markOf } from '../../store/downloads/coverage';
import { selectCoverage, selectHasAlertsFor } from '../../store/downloads/selectors';
import { lenientFreshnessOf } from '../../store/forecasts/forecast';
import { selectIsUnsavedAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { shortName } from '../../store/plan/route/spotName';
import {
  selectDays,
  selectPlanRange,
  selectRangeAhead,
  selectReach,
  selectWhereabouts,
} from '../../store/plan/selectors';
import { markOfPlan } from '../../store/plan/weather/status';
import type { RootState } from '../../store/state';
import { MINUTE_MS } from '../../store/trail/calendar';
import { idsIn } from '../../store/trail/range';
import { describeCheck } from '../alerts/AlertCheckLine';
import { countOf, joined } from '../format';
import { formatAge, formatDate, formatOldness, formatWeekday } from '../formatTime';
import { WhereNowButton } from '../plan/WhereNow';
import { selectCause } from '../status/selectors';
import { AGE_TONES, StatusLine, type Status } from '../status/StatusLine';
import { describeCoverage } from '../status/words';

const nameAge = (age: number) => (age >= 0 && age < MINUTE_MS ? 'just now' : formatOldness(age));

/** The far end of the range may never have been asked for, and nothing is claimed of its alerts. */
export function selectCheckedIds(state: RootState) {
  const ids = idsIn(selectPlanRange(state));
  const { placeIds } = selectReach(state);
  return placeIds.length > 0 ? placeIds.filter(id => ids.includes(id)) : ids;
}

function selectPlanStatus(state: RootState): Status {
  const { today } = state.session;
  const range = selectPlanRange(state);
  const ids = idsIn(range);
  const coverage = selectCoverage(state, [range]);
  const reach = selectReach(state);
  const { through, nearGapOn, age, updatedTo } = reach;
  const isUnsaved = ids.some(id => selectIsUnsavedAt(state, id));
  const cause = selectCause(state, ids);
  // Past the finish there are no days to tell it by, but the next 100 miles are still kept.
  if (selectDays(state).every(({ weather }) => weather.hours.length === 0)) {
    return {
      mark: markOf(coverage),
      reach: describeCoverage(coverage, selectRangeAhead(state)),
      isUnsaved,
      cause,
    };
  }

  const checkedIds = selectCheckedIds(state);
  const lacksAlerts = !selectHasAlertsFor(state, checkedIds, age ?? 0);
  const isPending = coverage.isPending || coverage.awaitsAlerts;
  const freshness = lenientFreshnessOf(age ?? 0);
  const lastDate = through && (through <= today ? 'through today' : `to ${formatDate(through)}`);
  const nothing = age === null && !coverage.isPending && 'Nothing saved';
  const gapDay = nearGapOn && (nearGapOn <= today ? 'today' : formatWeekday(nearGapOn));
  const progress = `Updating ${coverage.current} of ${countOf(coverage.total, 'place')}`;
  const hitches = joined(
    age !== null && gapDay && `Forecast missing ${gapDay}`,
    updatedTo && `Updated as far as ${shortName(updatedTo.place.name)} ${formatAge(updatedTo.age)}`,
  );
  return {
    mark: markOfPlan(reach, { isPending, isUnsaved, lacksAlerts }),
    reach: lastDate ? `${isUnsaved ? 'Forecast' : 'Saved'} ${lastDate}` : nothing,
    age: joined(freshness === 'stale' && 'Stale', age !== null && nameAge(age)),
    ageTone: freshness === 'fresh' ? 'mutedText' : AGE_TONES[freshness],
    summary: joined(
      coverage.isPending ? progress : hitches,
      lacksAlerts && describeCheck(state, checkedIds),
    ),
    isUnsaved,
    cause,
  };
}

/** One line: up to when every day is whole, and how old. A second is for something wrong. */
export const PlanStatus = memo(({ mayAsk, onUpdate }: { mayAsk?: boolean; onUpdate(): void }) => {
  const asks = useAppSelector(state => mayAsk && selectWhereabouts(state)?.isAssumed);
  const status = useAppSelector(selectPlanStatus, shallowEqual);
  return (
    <StatusLine {...status} onUpdate={onUpdate}>
      {asks && <WhereNowButton isInBar />}
    </StatusLine>
  );
});

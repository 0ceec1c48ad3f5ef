import { Fragment, memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Label } from '../../components/Text';
import type { Mark } from '../../store/downloads/coverage';
import { selectCoverage, selectHasAlertsFor } from '../../store/downloads/selectors';
import { selectIsUnsavedAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { planFreshnessOf } from '../../store/plan/reach';
import { shortName } from '../../store/plan/spotName';
import { selectPlanRange, selectReach } from '../../store/plan/selectors';
import type { RootState } from '../../store/state';
import { addDays, MINUTE_MS } from '../../store/trail/calendar';
import { idsIn } from '../../store/trail/range';
import { describeCheck } from '../alerts/AlertCheckLine';
import { DOT, joined } from '../format';
import { formatAge, formatDay, formatOldness, formatWeekday } from '../formatTime';
import { selectCause } from '../status/selectors';
import { AGE_TONES, StatusLine } from '../status/StatusLine';

function nameDate(date: string, today: string) {
  if (date <= today) return 'today';
  return date < addDays(today, 7) ? formatWeekday(date) : formatDay(date);
}

const nameAge = (age: number) => (age >= 0 && age < MINUTE_MS ? 'just now' : formatOldness(age));

function selectPlanStatus(state: RootState) {
  const { today } = state.session;
  const range = selectPlanRange(state);
  const ids = idsIn(range);
  const { isPending, awaitsAlerts, current, total } = selectCoverage(state, [range]);
  const { through, nearGapOn, age, updatedTo, placeIds, hasUnknowns } = selectReach(state);
  const isUnsaved = ids.some(id => selectIsUnsavedAt(state, id));
  const freshness = planFreshnessOf(age ?? 0);
  const isStale = freshness === 'stale';
  const isShort = !through || !!nearGapOn || isUnsaved || hasUnknowns;
  // The far end of the range may never have been asked for, and nothing is claimed of it.
  const checkedIds = placeIds.length > 0 ? placeIds.filter(id => ids.includes(id)) : ids;
  const lacksAlerts = !selectHasAlertsFor(state, checkedIds, age ?? 0);
  const settled: Mark = isStale
    ? 'stale'
    : isShort || lacksAlerts || updatedTo
      ? 'partial'
      : 'tick';
  const reach =
    through && `${isUnsaved ? 'Forecast' : 'Saved'} through ${nameDate(through, today)}`;
  const update =
    updatedTo && `Updated as far as ${shortName(updatedTo.place.name)} ${formatAge(updatedTo.age)}`;
  return {
    mark: isPending || awaitsAlerts ? ('pending' as const) : settled,
    isUnsaved,
    freshness,
    oldness: joined(isStale && 'Stale', age !== null && nameAge(age)),
    reach: reach ?? (age === null && !isPending ? 'Nothing saved' : undefined),
    gap:
      !isPending && age !== null && nearGapOn && `Forecast missing ${nameDate(nearGapOn, today)}`,
    summary: joined(
      isPending ? `Updating ${current} of ${total}` : update,
      describeCheck(state, checkedIds),
    ),
    cause: selectCause(state, ids),
  };
}

/** How many of the days ahead the phone holds, and how old they are. */
export const PlanStatus = memo(({ onUpdate }: { onUpdate(): void }) => {
  const { reach, gap, oldness, freshness, ...status } = useAppSelector(
    selectPlanStatus,
    shallowEqual,
  );
  const parts = [
    { text: reach, tone: 'text' },
    { text: gap, tone: 'warning' },
    { text: oldness, tone: freshness === 'fresh' ? 'mutedText' : AGE_TONES[freshness] },
  ] as const;
  return (
    <StatusLine {...status} onUpdate={onUpdate}>
      <Label tone="mutedText">
        {parts
          .filter(({ text }) => text)
          .map(({ text, tone }, at) => (
            <Fragment key={at}>
              {at > 0 && DOT}
              <Label tone={tone}>{text}</Label>
            </Fragment>
          ))}
      </Label>
    </StatusLine>
  );
});

import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { rangeAhead, segmentProgress } from '../../store/downloads/segment';
import { toTenths, type Place } from '../../store/trail/places';
import { selectSegmentOpenedAt } from '../../store/forecasts/selectors';
import { DIRECTION_NAMES } from '../format';
import { SEGMENT_STATUSES } from '../segmentStatuses';

export function PrefetchChip({ shelter }: { shelter: Place }) {
  const { direction } = useAppSelector(state => state.settings);
  const segment = useAppSelector(state => selectSegmentOpenedAt(state, shelter.id));
  const forecasts = useAppSelector(state => state.forecasts);

  if (!segment) {
    return rangeAhead(shelter, direction).siteIds.length > 0 ? null : (
      <Notice icon="flag-checkered" look="raised">
        No sites lie further {DIRECTION_NAMES[direction]}.
      </Notice>
    );
  }
  const { status, done, total } = segmentProgress(segment, forecasts);
  const { icon, look, verb } = SEGMENT_STATUSES[status];
  const miles = Math.ceil(toTenths(segment.toMile - segment.fromMile) / 10);
  const pause = status === 'pending' || status === 'running' ? '…' : ' ·';
  return (
    <Notice testID="progress-chip" icon={icon} look={look}>
      {`${verb} next ${miles} mi ${DIRECTION_NAMES[direction]}${pause} ${done}/${total}`}
    </Notice>
  );
}

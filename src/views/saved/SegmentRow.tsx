import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Fill } from '../../components/layout';
import { NOTICE_LOOKS } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isStale } from '../../store/forecasts/forecast';
import { oldestAgeMs, segmentProgress, type Segment } from '../../store/downloads/segment';
import { deleteSegment } from '../../store/downloads/thunks';
import { countOf, DIRECTION_NAMES, formatAge, formatMile } from '../format';
import { SEGMENT_STATUSES } from '../segmentStatuses';
import { sentence } from '../speech';

export function SegmentRow({ segment }: { segment: Segment }) {
  const dispatch = useAppDispatch();
  const forecasts = useAppSelector(state => state.forecasts);
  const now = useAppSelector(state => state.session.now);
  const age = oldestAgeMs(segment, forecasts, now);
  const { status, done, total } = segmentProgress(segment, forecasts);
  const { name, icon, look } = SEGMENT_STATUSES[status];
  const { tone } = NOTICE_LOOKS[look];

  const miles = `Mile ${formatMile(segment.fromMile)}–${formatMile(segment.toMile)}`;
  const direction = DIRECTION_NAMES[segment.direction];
  const count = `${done < total ? `${done} of ` : ''}${countOf(total, 'shelter')}`;
  const totals = age === undefined ? count : `${count}, saved ${formatAge(age)}`;
  const stale = age !== undefined && isStale(age);
  return (
    <Row testID="segment-row">
      <Glyph name={icon} tone={tone} />
      <Fill
        accessible
        role="group"
        aria-label={sentence(`${miles} ${direction}`, name, totals, stale && 'stale')}
      >
        <Text variant="titleMedium">{miles}</Text>
        <Text tone={tone}>
          {name} · {direction}
        </Text>
        <Text tone={stale ? 'error' : 'mutedText'}>{stale ? `${totals} · Stale` : totals}</Text>
      </Fill>
      <IconButton
        icon="trash-can-outline"
        label={`Delete segment ${miles}`}
        onPress={() => dispatch(deleteSegment(segment))}
      />
    </Row>
  );
}

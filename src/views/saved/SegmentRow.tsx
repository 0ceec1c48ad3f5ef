import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Coverage } from '../../store/downloads/coverage';
import type { Stretch } from '../../store/downloads/segment';
import { selectCoverage } from '../../store/downloads/selectors';
import { deleteSegments } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countOf, DIRECTION_NAMES, formatMiles, joined } from '../format';
import { formatAge } from '../formatTime';
import { useUnits } from '../useUnits';
import { sentence } from '../speech';
import { markOf } from '../status/StatusLine';

function statusOf({ isPending, isEmpty, saved, total }: Coverage, wasRefused: boolean) {
  if (isPending) return saved < total ? 'Saving' : 'Updating';
  if (saved === total) return 'Complete';
  return isEmpty && wasRefused ? 'Failed' : 'Partial';
}

export function SegmentRow({ stretch: { segments, fromMile, toMile } }: { stretch: Stretch }) {
  const dispatch = useAppDispatch();
  const extent = {
    siteIds: uniq(segments.flatMap(({ siteIds }) => siteIds)),
    openedIds: segments.map(({ openedId }) => openedId),
  };
  const coverage = useAppSelector(state => selectCoverage(state, extent), shallowEqual);
  const { saved, total, oldestAge, hasStale } = coverage;
  const status = statusOf(
    coverage,
    segments.every(({ refused }) => refused),
  );
  const [icon, tone, mark] = markOf(coverage);

  const miles = formatMiles([fromMile, toMile], useUnits());
  const direction = uniq(segments.map(segment => DIRECTION_NAMES[segment.direction])).join(' and ');
  const count = `${saved < total ? `${saved} of ` : ''}${countOf(total, 'place')}`;
  const totals = saved === 0 ? count : `${count}, saved ${formatAge(oldestAge)}`;
  return (
    <Row testID="segment-row">
      <Glyph testID={`mark-${mark}`} name={icon} tone={tone} />
      <Fill
        accessible
        role="group"
        aria-label={sentence(`${miles} ${direction}`, status, totals, hasStale && 'stale')}
      >
        <Text variant="titleMedium">{miles}</Text>
        <Text tone={status === 'Failed' ? 'error' : status === 'Partial' ? 'warning' : 'text'}>
          {joined(status, direction)}
        </Text>
        <Text tone={hasStale ? 'error' : 'mutedText'}>{joined(totals, hasStale && 'Stale')}</Text>
      </Fill>
      <IconButton
        icon="trash-can-outline"
        label={`Delete segment ${miles}`}
        onPress={() => dispatch(deleteSegments(segments))}
      />
    </Row>
  );
}

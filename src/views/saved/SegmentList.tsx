import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { Block, Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Heading, Text, Title } from '../../components/Text';
import { markOf, type Coverage } from '../../store/downloads/coverage';
import { openedWithin, stretchesOf, type Stretch } from '../../store/downloads/segment';
import { selectCoverage } from '../../store/downloads/selectors';
import { deleteSegments } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { inOrderFrom } from '../../store/trail/miles';
import { countOf, DIRECTION_NAMES, formatMiles, joined, sentence } from '../format';
import { formatAge } from '../formatTime';
import { Mark } from '../status/StatusLine';
import { useUnits } from '../useUnits';

function statusOf(
  { isPending, isEmpty, hasAlerts, saved, total }: Coverage,
  { segments }: Stretch,
) {
  if (isPending) return [saved < total ? 'Saving' : 'Updating', 'text'] as const;
  if (saved === total && !hasAlerts) return ['Complete but for alerts', 'warning'] as const;
  if (saved === total) return ['Complete', 'text'] as const;
  const hasFailed = isEmpty && segments.every(({ refused }) => refused);
  return hasFailed ? (['Failed', 'error'] as const) : (['Partial', 'warning'] as const);
}

function SegmentRow({ stretch }: { stretch: Stretch }) {
  const { segments, fromMile, toMile } = stretch;
  const dispatch = useAppDispatch();
  const coverage = useAppSelector(state => selectCoverage(state, segments), shallowEqual);
  const { saved, total, oldestAge, hasStale } = coverage;
  const [status, tone] = statusOf(coverage, stretch);
  const miles = formatMiles([fromMile, toMile], useUnits());
  const direction = uniq(segments.map(segment => DIRECTION_NAMES[segment.direction])).join(' and ');
  const count = `${saved < total ? `${saved} of ` : ''}${countOf(total, 'place')}`;
  const totals = saved === 0 ? count : `${count}, saved ${formatAge(oldestAge)}`;
  const label = sentence(`${miles} ${direction}`, status, totals, hasStale && 'stale');
  const remove = () => dispatch(deleteSegments(segments));
  return (
    <Row testID="segment-row">
      <Mark mark={markOf(coverage)} />
      <Fill accessible role="group" aria-label={label}>
        <Title>{miles}</Title>
        <Text tone={tone}>{joined(status, direction)}</Text>
        <Text tone={hasStale ? 'error' : 'mutedText'}>{joined(totals, hasStale && 'Stale')}</Text>
      </Fill>
      <IconButton icon="trash-can-outline" label={`Delete segment ${miles}`} onPress={remove} />
    </Row>
  );
}

export function SegmentList() {
  const segments = useAppSelector(state => state.segments.items);
  const now = useAppSelector(state => state.session.now);
  return (
    <>
      <Block>
        <Heading>Offline segments</Heading>
        <Caption>Open a shelter with signal to save the next 100 miles.</Caption>
      </Block>
      {inOrderFrom(useUnits().origin, stretchesOf(openedWithin(segments, now))).map(stretch => (
        <SegmentRow key={stretch.fromMile} stretch={stretch} />
      ))}
    </>
  );
}

import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { Block, Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Heading, Text, Title } from '../../components/Text';
import { ToastRoom } from '../../components/Toast';
import { markOf, type Coverage } from '../../store/downloads/coverage';
import { savedRowsOf, type SavedRow } from '../../store/downloads/segments/savedRows';
import { openedWithin } from '../../store/downloads/segments/segment';
import { selectCoverage } from '../../store/downloads/selectors';
import { deleteSavedRow } from '../../store/downloads/thunks';
import { lenientFreshnessOf } from '../../store/forecasts/forecast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import { inOrderFrom } from '../../store/trail/miles';
import { countOf, DIRECTION_NAMES, formatMiles, joined, sentence } from '../format';
import { formatAge } from '../formatTime';
import { AGE_TONES, Mark } from '../status/StatusLine';
import { useUnits } from '../useUnits';

function statusOf(
  { isPending, hasAlerts, onPhoneCount, placeCount }: Coverage,
  { segments }: SavedRow,
) {
  const isWhole = onPhoneCount === placeCount;
  if (isPending) return [isWhole ? 'Updating' : 'Saving', 'text'] as const;
  if (isWhole && !hasAlerts) return ['Complete but for alerts', 'warning'] as const;
  if (isWhole) return ['Complete', 'text'] as const;
  if (onPhoneCount > 0) return ['Partial', 'warning'] as const;
  const hasFailed = segments.every(({ refused }) => refused);
  return hasFailed ? (['Failed', 'error'] as const) : (['Nothing saved', 'warning'] as const);
}

function describeTotals({ onPhoneCount, placeCount, oldestOfAll }: Coverage) {
  const places = countOf(placeCount, 'place');
  if (onPhoneCount === 0) return `No forecast for its ${places}`;
  const share = onPhoneCount < placeCount ? `${onPhoneCount} of ` : '';
  return `${share}${places}, saved ${formatAge(oldestOfAll)}`;
}

function selectAccount(state: RootState, row: SavedRow) {
  const coverage = selectCoverage(state, row.parts);
  const [status, tone] = statusOf(coverage, row);
  const freshness = lenientFreshnessOf(coverage.oldestOfAll);
  const mark = markOf(coverage);
  return {
    status,
    tone,
    freshness,
    mark: mark === 'stale' && freshness === 'aging' ? freshness : mark,
    totals: joined(describeTotals(coverage), freshness === 'stale' && 'Stale'),
  };
}

function SegmentRow({ row }: { row: SavedRow }) {
  const { parts, fromMile, toMile } = row;
  const dispatch = useAppDispatch();
  const { status, tone, freshness, mark, totals } = useAppSelector(
    state => selectAccount(state, row),
    shallowEqual,
  );
  const miles = formatMiles([fromMile, toMile], useUnits());
  const direction = uniq(parts.map(part => DIRECTION_NAMES[part.direction])).join(' and ');
  const label = sentence(`${miles} ${direction}`, status, totals);
  const remove = () => dispatch(deleteSavedRow(row, miles));
  return (
    <Row testID="segment-row">
      <Mark mark={mark} />
      <Fill accessible role="group" aria-label={label}>
        <Title>{miles}</Title>
        <Text tone={tone}>{joined(status, direction)}</Text>
        <Text tone={freshness === 'fresh' ? 'mutedText' : AGE_TONES[freshness]}>{totals}</Text>
      </Fill>
      <IconButton icon="trash-can-outline" label={`Delete segment ${miles}`} onPress={remove} />
    </Row>
  );
}

export function SegmentList() {
  const opened = useAppSelector(
    ({ segments, session }) => openedWithin(segments.items, session.now),
    shallowEqual,
  );
  const { latest, older } = savedRowsOf(opened);
  return (
    <>
      <Block>
        <Heading>Offline segments</Heading>
        <Caption>Open a shelter with signal to save the next 100 miles.</Caption>
      </Block>
      {latest && <SegmentRow row={latest} />}
      {inOrderFrom(useUnits().origin, older).map(row => (
        <SegmentRow key={row.fromMile} row={row} />
      ))}
      <ToastRoom />
    </>
  );
}

import partition from 'lodash/partition';
import { EmptyState } from '../../components/EmptyState';
import { Glyph } from '../../components/Glyph';
import { Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import type { Units } from '../../store/settings/settings';
import { thingsNamed, type Match } from '../../store/trail/names';
import { formatMile, joined, sentence } from '../format';
import { useUnits } from '../useUnits';
import { PlaceList } from './PlaceList';

const MOST_LANDMARKS = 12;
const LANDMARK_NAMES = { road: 'Road', ridge: 'Ridge', ford: 'Ford', place: '' };

export function describeMatch({ kind, name, matchedName, mile, place }: Match, units: Units) {
  const what =
    kind === 'road' && matchedName !== name ? `Road to ${matchedName}` : LANDMARK_NAMES[kind];
  return joined(what, `Mile\u00A0${formatMile(mile, units)}`, place?.state);
}

type Props = { typed: string; onMile(mile: number): void };

/** A road, a town, a ridge or a ford leads to the sites around its mile. */
export function NameMatches({ typed, onMile }: Props) {
  const units = useUnits();
  const matches = thingsNamed(typed);
  const listings = matches.flatMap(({ place, matchedName }) => {
    if (!place) return [];
    return matchedName === place.name
      ? { place }
      : { place, remark: `Also known by: ${matchedName}` };
  });
  const landmarks = matches.filter(({ place }) => !place).slice(0, MOST_LANDMARKS);
  const [leading, following] = partition(
    landmarks,
    ({ closeness }) => closeness === 'exact' && !matches[0]?.place,
  );
  const rowOf = (match: Match) => (
    <Row
      key={`${match.name} ${match.mile}`}
      testID="landmark-row"
      aria-label={sentence(match.name, describeMatch(match, units))}
      onPress={() => onMile(match.mile)}
    >
      <Grow>
        <Title>{match.name}</Title>
        <Muted>{describeMatch(match, units)}</Muted>
      </Grow>
      <Glyph name="chevron-right" />
    </Row>
  );
  if (matches.length === 0) {
    return (
      <EmptyState
        isProblem
        icon="magnify-close"
        title="No place has that name."
        detail="Try a part of it, or search by mileage."
      />
    );
  }
  // Each new search starts at its top.
  return (
    <PlaceList
      key={typed}
      isRanked
      listings={listings}
      header={<>{leading.map(rowOf)}</>}
      footer={<>{following.map(rowOf)}</>}
    />
  );
}

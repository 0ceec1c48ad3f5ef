import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Glyph } from '../../components/Glyph';
import { Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import type { Units } from '../../store/settings/settings';
import { keyOf, statesOf, thingsNamed, type Match } from '../../store/trail/names';
import { formatMile, joined, sentence } from '../format';
import { useUnits } from '../useUnits';
import { PlaceList } from './PlaceList';

const MOST_LANDMARKS = 12;
const LANDMARK_NAMES = { road: 'Road', ridge: 'Ridge', ford: 'Ford', place: '' };

export function describeMatch(match: Match, units: Units) {
  const { kind, name, town, mile } = match;
  const what = town && !name.startsWith(town) ? `Road to ${town}` : LANDMARK_NAMES[kind];
  return joined(what, `Mile\u00A0${formatMile(mile, units)}`, statesOf(match).join('/'));
}

type Props = { typed: string; stateRow?: ReactElement; onMile(mile: number): void };

/** A road, a town, a ridge or a ford leads to the sites around its mile. */
export function NameMatches({ typed, stateRow, onMile }: Props) {
  const units = useUnits();
  const matches = thingsNamed(typed, units.origin);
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
      key={keyOf(match)}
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
  if (matches.length === 0 && !stateRow) {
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
      header={
        <>
          {stateRow}
          {leading.map(rowOf)}
        </>
      }
      footer={<>{following.map(rowOf)}</>}
    />
  );
}

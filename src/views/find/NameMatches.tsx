import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../store/hooks';
import type { Units } from '../../store/settings/settings';
import { parseMile } from '../../store/trail/mileInput';
import { recount } from '../../store/trail/miles';
import { entranceOf } from '../../store/trail/named';
import { keyOf, stateOf, thingsNamed, type Match } from '../../store/trail/names';
import { formatMiles, joined } from '../format';
import { NamedRow } from '../NamedRow';
import { useUnits } from '../useUnits';
import { SitesAround } from './MileageFinder';
import { PlaceList } from './PlaceList';

const MOST_LANDMARKS = 12;
const KIND_NAMES = {
  road: 'Road',
  ridge: 'Ridge',
  ford: 'Ford',
  ferry: 'Ferry',
  landmark: '',
  place: '',
};

const townBeyond = ({ name, town }: Match) => (town && !name.startsWith(town) ? town : undefined);

export function describeMatch(match: Match, units: Units) {
  const { kind, mile, toMile = mile } = match;
  const town = townBeyond(match);
  const miles = formatMiles([mile, toMile], units).replace(' ', '\u00A0');
  return joined(town ? `Road to ${town}` : KIND_NAMES[kind], miles, stateOf(match));
}

const MileRow = (props: { name: string; detail: string; onPress(): void }) => (
  <NamedRow testID="landmark-row" leadsOn {...props} />
);

interface Props {
  typed: string;
  stateRows: ReactElement[];
  onMile(mile: number, name?: string): void;
}

/** Whatever is not a place, a typed mile included, leads to the sites around its mile. */
export function NameMatches({ typed, stateRows, onMile }: Props) {
  const units = useUnits();
  const direction = useAppSelector(state => state.settings.direction);
  const matches = thingsNamed(typed, units.origin);
  const parsed = parseMile(typed);
  const mile = 'mile' in parsed ? recount(parsed.mile, units.origin) : undefined;
  if (mile !== undefined && matches.length === 0) return <SitesAround key={mile} mile={mile} />;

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
  function rowOf(match: Match) {
    const town = townBeyond(match);
    const name = town ? `${match.name}, for ${town}` : match.name;
    return (
      <MileRow
        key={keyOf(match)}
        name={match.name}
        detail={describeMatch(match, units)}
        onPress={() => onMile(entranceOf(match, direction), name)}
      />
    );
  }
  if (matches.length === 0 && stateRows.length === 0) {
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
          {stateRows}
          {mile !== undefined && (
            <MileRow
              name={formatMiles([mile], units)}
              detail="The sites around it"
              onPress={() => onMile(mile)}
            />
          )}
          {leading.map(rowOf)}
        </>
      }
      footer={<>{following.map(rowOf)}</>}
    />
  );
}

import { memo } from 'react';
import { Divider } from 'react-native-paper';
import { RevealList } from '../../components/RevealList';
import { inOrderFrom } from '../../store/trail/miles';
import { sheltersAroundMile } from '../../store/trail/search';
import { formatMile } from '../format';
import { useUnits } from '../useUnits';
import { Credits } from '../forecast/Credits';
import { MileField } from './MileField';
import { PlaceRow, type OpensPlace } from './PlaceRow';

/** `count` tells a repeated search from the one before it. */
export type MileSearch = { mile: number; count: number };

interface Props extends OpensPlace {
  search?: MileSearch;
  onSearch(search: MileSearch): void;
}

const Results = memo(({ mile, onOpen }: OpensPlace & { mile: number }) => {
  const units = useUnits();
  const { shelters: northward, closest } = sheltersAroundMile(mile);
  const shelters = inOrderFrom(units.origin, northward);
  return (
    <RevealList
      data={shelters}
      ListFooterComponent={<Credits places={shelters} />}
      reveal={shelters.findIndex(shelter => shelter === closest)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <PlaceRow
          place={item}
          remark={item === closest ? `Closest to mile ${formatMile(mile, units)}` : undefined}
          onOpen={onOpen}
        />
      )}
    />
  );
});

export const MileageFinder = ({ search, onSearch, onOpen }: Props) => (
  <>
    <MileField
      action="Search"
      mile={search?.mile}
      onSubmit={mile => onSearch({ mile, count: (search?.count ?? 0) + 1 })}
    />
    <Divider />
    {search && <Results key={search.count} mile={search.mile} onOpen={onOpen} />}
  </>
);

import { Divider } from '../../components/layout';
import { sitesAroundMile } from '../../store/trail/search';
import { formatMile } from '../format';
import { useUnits } from '../useUnits';
import { MileField } from './MileField';
import { PlaceList } from './PlaceList';

/** `count` tells a repeated search from the one before it. */
export type MileSearch = { mile: number; name?: string; count: number };

type Props = { search?: MileSearch; onSearch(mile: number): void };

export function SitesAround({ mile, name }: Omit<MileSearch, 'count'>) {
  const units = useUnits();
  const { sites, closest } = sitesAroundMile(mile);
  const remark = `Closest to ${name ?? `mile ${formatMile(mile, units)}`}`;
  const listings = sites.map(place => (place === closest ? { place, remark } : { place }));
  return <PlaceList listings={listings} reveal={closest} />;
}

export function MileageFinder({ search, onSearch }: Props) {
  const { origin } = useUnits();
  return (
    <>
      <MileField mile={search?.mile} onSubmit={onSearch} />
      <Divider />
      {search && <SitesAround key={`${search.count} ${origin}`} {...search} />}
    </>
  );
}

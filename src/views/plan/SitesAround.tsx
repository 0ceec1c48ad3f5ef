import { Box } from '../../components/layout';
import { useAppSelector } from '../../store/hooks';
import { spotOf, type Spot } from '../../store/plan/route/spot';
import { milesAhead } from '../../store/trail/miles';
import { sitesEachSide } from '../../store/trail/search';
import { roundMile, trailMileOf } from '../../store/trail/way';
import { formatTrailMiles } from '../format';
import { SpotRow } from './SpotRow';

const EACH_SIDE = 3;

/** The sites before and after the spot where the plan has the hiker, in walking order. */
export function SitesAround({ here, onPick }: { here: Spot; onPick(spot: Spot): void }) {
  const direction = useAppSelector(state => state.settings.direction);
  const mile = roundMile(trailMileOf(here.mile));
  const sites = sitesEachSide(mile, EACH_SIDE);
  return (
    <Box>
      {(direction === 'NOBO' ? sites : sites.reverse()).map(site => (
        <SpotRow
          key={site.id}
          name={site.name}
          detail={
            site.id === here.siteId
              ? 'as planned'
              : formatTrailMiles(milesAhead(mile, site.mile, direction))
          }
          onPress={() => onPick(spotOf(site))}
        />
      ))}
    </Box>
  );
}

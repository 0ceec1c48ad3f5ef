import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { useAppSelector } from '../../store/hooks';
import { isApproximate, isOnTrail } from '../../store/location/fix';
import { milesAhead } from '../../store/trail/miles';
import { sheltersNear } from '../../store/trail/position';
import { formatDistance, formatTrailMiles } from '../format';
import { FixLine } from './FixLine';
import { NoFix } from './NoFix';
import { PlaceList } from './PlaceList';
import { useLocation } from './useLocation';

type Props = { isVisible: boolean; onUseMileage(): void };

export function NearbyFinder({ isVisible, onUseMileage }: Props) {
  const { fix, status, locate } = useLocation(isVisible);
  const nearest = useMemo(() => (fix ? sheltersNear(fix) : []), [fix]);
  const direction = useAppSelector(state => state.settings.direction);
  if (!fix || status === 'denied') {
    return (
      <ScrollView>
        <NoFix status={status} onRetry={locate}>
          <Button mode="text" label="Use Mileage" onPress={onUseMileage} />
        </NoFix>
      </ScrollView>
    );
  }
  const hedge = isApproximate(fix) ? 'Roughly ' : '';
  const listings = nearest.map(({ place, distanceMi }) => {
    const byTrail = formatTrailMiles(milesAhead(fix.mile, place.mile, direction));
    const straight = `${hedge}${formatDistance(distanceMi)} straight-line`;
    return {
      place,
      remark: isOnTrail(fix) ? `${hedge}${byTrail} by trail\n${straight}` : straight,
    };
  });
  const header = <FixLine fix={fix} status={status} onLocate={locate} />;
  return <PlaceList isRanked listings={listings} header={header} />;
}

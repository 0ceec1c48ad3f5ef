import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { useAppSelector } from '../../store/hooks';
import { isApproximate, isNearTrail, isOnTrail, milesByTrail } from '../../store/location/fix';
import { milesAhead } from '../../store/trail/miles';
import { sitesNear } from '../../store/trail/position';
import { formatDistance, formatTrailMiles, joined } from '../format';
import { FixLine } from './FixLine';
import { NoFix } from './NoFix';
import { PlaceList } from './PlaceList';
import { useLocation } from './useLocation';

type Props = { isVisible: boolean; onUseMileage(): void };

export function NearbyFinder({ isVisible, onUseMileage }: Props) {
  const { fix, status, locate } = useLocation(isVisible);
  const nearest = useMemo(() => (fix ? sitesNear(fix) : []), [fix]);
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
  const listings = nearest.map(measured => {
    const { place, distanceMi } = measured;
    const ahead = milesAhead(fix.mile, place.mile, direction);
    const walked = milesByTrail(fix, measured);
    const byTrail =
      fix.spurId === place.id && !isOnTrail(fix)
        ? `${formatDistance(walked)} by side trail`
        : `${formatTrailMiles(ahead, walked)} by trail`;
    const straight = `${formatDistance(distanceMi)} straight-line`;
    return { place, distance: hedge + joined(isNearTrail(fix) && byTrail, straight) };
  });
  const header = <FixLine fix={fix} status={status} onLocate={locate} />;
  return <PlaceList isRanked listings={listings} header={header} />;
}

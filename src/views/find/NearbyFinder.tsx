import { useMemo } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { useAppSelector } from '../../store/hooks';
import { isApproximate } from '../../store/location/fix';
import { milesAhead } from '../../store/trail/miles';
import type { Place } from '../../store/trail/places';
import { sheltersNear } from '../../store/trail/search';
import { projectOntoTrail } from '../../store/trail/trailLine';
import { formatDistance, formatTrailMiles } from '../format';
import { FixLine } from './FixLine';
import { Credits } from '../forecast/Credits';
import { NoFix } from './NoFix';
import { PlaceRow, type OpensPlace } from './PlaceRow';
import { useLocation } from './useLocation';

const ON_TRAIL_MI = 2;

interface Props extends OpensPlace {
  visible: boolean;
  onUseMileage(): void;
}

export function NearbyFinder({ visible, onUseMileage, onOpen }: Props) {
  const { fix, status, locate } = useLocation(visible);
  const nearest = useMemo(() => (fix ? sheltersNear(fix) : []), [fix]);
  const onTrail = useMemo(() => fix && projectOntoTrail(fix), [fix]);
  const direction = useAppSelector(state => state.settings.direction);
  if (!fix || status === 'denied') {
    return (
      <ScrollView>
        <NoFix status={status} onRetry={locate}>
          <Button mode="text" onPress={onUseMileage}>
            Use Mileage
          </Button>
        </NoFix>
      </ScrollView>
    );
  }
  const hedge = isApproximate(fix) ? 'Roughly ' : '';
  const mile = onTrail && onTrail.offTrailMi <= ON_TRAIL_MI ? onTrail.mile : undefined;
  const byTrail = (site: Place) =>
    mile === undefined
      ? ''
      : `${hedge}${formatTrailMiles(milesAhead(mile, site.mile, direction))} by trail\n`;
  return (
    <FlatList
      data={nearest}
      initialNumToRender={7}
      keyExtractor={({ shelter }) => shelter.id}
      ListHeaderComponent={<FixLine mile={mile} fix={fix} status={status} onLocate={locate} />}
      ListFooterComponent={<Credits places={nearest.map(({ shelter }) => shelter)} />}
      renderItem={({ item: { shelter, distanceMi } }) => (
        <PlaceRow
          place={shelter}
          remark={`${byTrail(shelter)}${hedge}${formatDistance(distanceMi)} straight-line`}
          onOpen={onOpen}
        />
      )}
    />
  );
}

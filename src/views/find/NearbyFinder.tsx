import { useMemo } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { isApproximate } from '../../store/location/fix';
import { sheltersNear } from '../../store/trail/search';
import { formatDistance } from '../format';
import { FixLine } from './FixLine';
import { NoFix } from './NoFix';
import { PlaceRow, type OpensPlace } from './PlaceRow';
import { useLocation } from './useLocation';

interface Props extends OpensPlace {
  visible: boolean;
  onUseMileage(): void;
}

export function NearbyFinder({ visible, onUseMileage, onOpen }: Props) {
  const { fix, status, locate } = useLocation(visible);
  const nearest = useMemo(() => (fix ? sheltersNear(fix) : []), [fix]);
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
  return (
    <FlatList
      data={nearest}
      initialNumToRender={7}
      keyExtractor={({ shelter }) => shelter.id}
      ListHeaderComponent={<FixLine fix={fix} status={status} onLocate={locate} />}
      renderItem={({ item: { shelter, distanceMi } }) => (
        <PlaceRow
          place={shelter}
          remark={`${hedge}${formatDistance(distanceMi)} straight-line`}
          onOpen={onOpen}
        />
      )}
    />
  );
}

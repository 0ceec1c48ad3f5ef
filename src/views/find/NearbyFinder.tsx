import { useMemo } from 'react';
import { Linking, ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block, Caption } from '../../components/layout';
import { List } from '../../components/List';
import { useFix } from '../../store/hooks';
import { sheltersNear } from '../../store/trail/search';
import { formatMile } from '../format';
import { PlaceRow, type OpensPlace } from './PlaceRow';

interface Props extends OpensPlace {
  visible: boolean;
  onUseMileage(): void;
}

export function NearbyFinder({ visible, onUseMileage, onOpen }: Props) {
  const { fix, retry } = useFix(visible);
  const nearest = useMemo(() => (fix?.status === 'found' ? sheltersNear(fix.position) : []), [fix]);
  const mileageButton = (
    <Button mode="text" onPress={onUseMileage}>
      Use Mileage
    </Button>
  );
  return (
    <ScrollView>
      {!fix && (
        <EmptyState
          icon="spinner"
          title="Finding your position…"
          detail="GPS needs no signal, but it does need open sky."
        />
      )}
      {fix?.status === 'denied' && (
        <EmptyState
          icon="map-marker-off-outline"
          title="Location permission is off"
          detail="Nearby needs your position, which never leaves this phone. Allow it in settings, or search by mileage instead."
        >
          <Button onPress={() => Linking.openSettings()}>Open settings</Button>
          {mileageButton}
        </EmptyState>
      )}
      {fix?.status === 'unavailable' && (
        <EmptyState
          icon="crosshairs-question"
          title="Location unavailable"
          detail="Check that location is on, and move under open sky."
        >
          <Button onPress={retry}>Try again</Button>
          {mileageButton}
        </EmptyState>
      )}
      {fix?.status === 'found' && (
        <List>
          <Block>
            <Caption>Distances are straight-line. The trail is longer.</Caption>
          </Block>
          {nearest.map(({ shelter, distanceMi }) => (
            <PlaceRow
              key={shelter.id}
              shelter={shelter}
              remark={`${formatMile(distanceMi)} mi straight-line`}
              onOpen={onOpen}
            />
          ))}
        </List>
      )}
    </ScrollView>
  );
}

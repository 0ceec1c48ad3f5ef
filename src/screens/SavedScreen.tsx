import sortBy from 'lodash/sortBy';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Block, Caption, Heading } from '../components/layout';
import { useAppSelector } from '../store/hooks';
import { inOrderFrom } from '../store/trail/miles';
import { findPlace } from '../store/trail/places';
import { Credits } from '../views/forecast/Credits';
import { SegmentList } from '../views/saved/SegmentList';
import { StarredRow } from '../views/saved/StarredRow';
import { useUnits } from '../views/useUnits';
import { useOpenPlace } from './routes';
import { Screen } from './Screen';

export function SavedScreen() {
  const openPlace = useOpenPlace();
  const { origin } = useUnits();
  const starred = useAppSelector(state => state.stars.items).flatMap(({ shelterId, note }) => {
    const shelter = findPlace(shelterId);
    return shelter ? [{ shelter, note }] : [];
  });
  return (
    <Screen title="Saved">
      <FlatList
        data={inOrderFrom(
          origin,
          sortBy(starred, ({ shelter }) => shelter.mile),
        )}
        initialNumToRender={7}
        // A row's note dialog takes its taps through this list.
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ shelter }) => shelter.id}
        renderItem={({ item }) => <StarredRow {...item} onOpen={openPlace} />}
        ListHeaderComponent={
          <Block>
            <Heading>Starred shelters</Heading>
            {starred.length > 0 && (
              <Caption>Hold one to edit its note. Swipe left to delete.</Caption>
            )}
          </Block>
        }
        ListEmptyComponent={
          <EmptyState icon="star-outline" title="Star a shelter to keep it here." />
        }
        ListFooterComponent={
          <>
            <Credits places={starred.map(({ shelter }) => shelter)} />
            <SegmentList />
          </>
        }
      />
    </Screen>
  );
}

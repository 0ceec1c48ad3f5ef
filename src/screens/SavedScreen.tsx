import sortBy from 'lodash/sortBy';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Block, Caption, Heading } from '../components/layout';
import { List } from '../components/List';
import { Page } from '../components/Page';
import { useAppSelector } from '../store/hooks';
import { findPlace } from '../store/trail/places';
import { StarredRow } from '../views/saved/StarredRow';
import { SegmentRow } from '../views/saved/SegmentRow';
import { useOpenShelter } from './routes';

export function SavedScreen() {
  const openShelter = useOpenShelter();
  const segments = useAppSelector(state => state.segments.items);
  const saved = useAppSelector(state => state.stars.items).flatMap(({ shelterId, note }) => {
    const shelter = findPlace(shelterId);
    return shelter ? [{ shelter, note }] : [];
  });
  return (
    <Page title="Saved">
      <ScrollView>
        <Block>
          <Heading>Starred shelters</Heading>
          {saved.length > 0 && <Caption>Hold one to edit its note. Swipe left to delete.</Caption>}
        </Block>
        {saved.length === 0 && (
          <EmptyState icon="star-outline" title="Star a shelter to keep it here." />
        )}
        <List>
          {sortBy(saved, entry => entry.shelter.mile).map(entry => (
            <StarredRow key={entry.shelter.id} {...entry} onOpen={openShelter} />
          ))}
          <Block>
            <Heading>Offline segments</Heading>
            <Caption>Open a shelter with signal to save the next 100 miles.</Caption>
          </Block>
          {sortBy(segments, 'fromMile').map(segment => (
            <SegmentRow key={segment.id} segment={segment} />
          ))}
        </List>
      </ScrollView>
    </Page>
  );
}

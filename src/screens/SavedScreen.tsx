import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Block } from '../components/layout';
import { Caption, Heading } from '../components/Text';
import { useAppSelector } from '../store/hooks';
import { findPlace, type Place } from '../store/trail/places';
import { PlaceList } from '../views/find/PlaceList';
import { NoteDialog } from '../views/saved/NoteDialog';
import { SegmentList } from '../views/saved/SegmentList';
import { EditNote, StarredRow } from '../views/saved/StarredRow';
import { Screen } from './Screen';

export function SavedScreen() {
  const starred = useAppSelector(state => state.stars.items).flatMap(({ shelterId, note }) => {
    const place = findPlace(shelterId);
    return place ? [{ place, remark: note }] : [];
  });
  const [edited, setEdited] = useState<Place>();
  const hint = starred.length > 0 && 'Hold one to edit its note. Swipe left to delete.';
  return (
    <Screen title="Saved">
      <EditNote value={setEdited}>
        <PlaceList
          listings={sortBy(starred, 'place.mile')}
          Item={StarredRow}
          header={
            <Block>
              <Heading>Starred shelters</Heading>
              <Caption>{hint}</Caption>
            </Block>
          }
          empty={<EmptyState icon="star-outline" title="Star a shelter to keep it here." />}
          footer={<SegmentList />}
        />
      </EditNote>
      {edited && <NoteDialog place={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

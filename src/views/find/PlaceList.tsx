import { useLayoutEffect, useState, type ComponentType, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { RevealList } from '../../components/RevealList';
import { UNDER_KEYBOARD } from '../../components/underKeyboard';
import { inOrderFrom } from '../../store/trail/miles';
import type { Place } from '../../store/trail/places';
import { Credits } from '../forecast/Credits';
import { useUnits } from '../useUnits';
import { PlaceRow, type Listing } from './PlaceRow';

interface Props extends Partial<Record<'header' | 'empty' | 'footer', ReactElement>> {
  /** South to north, to be shown in the order of the user's miles, unless they are ranked. */
  listings: Listing[];
  isRanked?: boolean;
  reveal?: Place;
  Item?: ComponentType<Listing>;
}

/** A list is only as long as the rows drawn so far, so a footer before the last would be a false end. */
function LastRow({ count, onDrawn }: { count: number; onDrawn(count: number): void }) {
  useLayoutEffect(() => onDrawn(count), [count, onDrawn]);
  return null;
}

export function PlaceList({ listings, isRanked, reveal, Item = PlaceRow, ...parts }: Props) {
  const { origin } = useUnits();
  const [drawnCount, setDrawnCount] = useState(0);
  const shown = isRanked ? listings : inOrderFrom(origin, listings);
  const places = shown.map(({ place }) => place);
  return (
    <RevealList
      data={shown}
      reveal={reveal && places.indexOf(reveal)}
      // A tap must wait for the batch that is being drawn.
      maxToRenderPerBatch={5}
      {...UNDER_KEYBOARD}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item, index }) => (
        <>
          <Item {...item} />
          {index === shown.length - 1 && <LastRow count={shown.length} onDrawn={setDrawnCount} />}
        </>
      )}
      ListHeaderComponent={parts.header}
      ListEmptyComponent={parts.empty}
      ListFooterComponent={
        drawnCount < shown.length ? (
          <EmptyState icon="spinner" title="More to come…" />
        ) : (
          <>
            <Credits places={places} />
            {parts.footer}
          </>
        )
      }
    />
  );
}

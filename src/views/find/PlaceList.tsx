import type { ComponentType, ReactElement } from 'react';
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

export function PlaceList({ listings, isRanked, reveal, Item = PlaceRow, ...parts }: Props) {
  const { origin } = useUnits();
  const shown = isRanked ? listings : inOrderFrom(origin, listings);
  const places = shown.map(({ place }) => place);
  return (
    <RevealList
      data={shown}
      reveal={reveal && places.indexOf(reveal)}
      // A tap must wait for the batch that is being drawn.
      maxToRenderPerBatch={5}
      // Leaving the screen takes down every row that has been drawn, and a starred row costs more.
      // A state's long list needs five screens, or a brisk scroll stalls.
      windowSize={Item === PlaceRow ? 5 : 3}
      {...UNDER_KEYBOARD}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => <Item {...item} />}
      ListHeaderComponent={parts.header}
      ListEmptyComponent={parts.empty}
      ListFooterComponent={
        <>
          <Credits places={places} />
          {parts.footer}
        </>
      }
    />
  );
}

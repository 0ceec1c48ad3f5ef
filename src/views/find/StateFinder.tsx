import { memo, useState } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { TextInput } from 'react-native-paper';
import { EmptyState } from '../../components/EmptyState';
import { Inset } from '../../components/layout';
import { inOrderFrom } from '../../store/trail/miles';
import { placesNamed } from '../../store/trail/names';
import { STATES, type StateCode } from '../../store/trail/places';
import { useUnits } from '../useUnits';
import { Credits } from '../forecast/Credits';
import { PlaceRow, type OpensPlace } from './PlaceRow';
import { StateRow } from './StateRow';

const LONGEST_NAME = 80;

function Matches({ typed, onOpen }: OpensPlace & { typed: string }) {
  const matches = inOrderFrom(useUnits().origin, placesNamed(typed));
  return (
    <FlatList
      // Each new search starts at its top.
      key={typed}
      data={matches}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, matchedName } }) => (
        <PlaceRow
          place={place}
          remark={matchedName === place.name ? undefined : `Also known by: ${matchedName}`}
          onOpen={onOpen}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          isProblem
          icon="magnify-close"
          title="No place has that name."
          detail="Try a part of it, or search by mileage."
        />
      }
      ListFooterComponent={<Credits places={matches.map(({ place }) => place)} />}
    />
  );
}

/** The states, or the places that match a typed name. */
export const StateFinder = memo(
  ({ onOpen, onOpenState }: OpensPlace & { onOpenState(state: StateCode): void }) => {
    const { origin } = useUnits();
    const [typed, setTyped] = useState('');
    return (
      <>
        <Inset>
          <TextInput
            mode="outlined"
            label="Shelter name"
            aria-label="Shelter name"
            returnKeyType="search"
            autoCorrect={false}
            maxLength={LONGEST_NAME}
            value={typed}
            onChangeText={setTyped}
          />
        </Inset>
        {typed.trim() ? (
          <Matches typed={typed} onOpen={onOpen} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            {inOrderFrom(origin, STATES).map(state => (
              <StateRow key={state} state={state} onOpen={onOpenState} />
            ))}
          </ScrollView>
        )}
      </>
    );
  },
);

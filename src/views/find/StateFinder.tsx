import { useState } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Inset, Stretch } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import { inOrderFrom } from '../../store/trail/miles';
import { LONGEST_NAME, placesNamed } from '../../store/trail/names';
import { STATE_NAMES, STATES, type StateCode } from '../../store/trail/places';
import { sheltersInState } from '../../store/trail/search';
import { countOf, sentence } from '../format';
import { useUnits } from '../useUnits';
import { PlaceList } from './PlaceList';

const NO_MATCH = {
  title: 'No place has that name.',
  detail: 'Try a part of it, or search by mileage.',
};

function Matches({ typed }: { typed: string }) {
  const listings = placesNamed(typed).map(({ place, matchedName }) =>
    matchedName === place.name ? { place } : { place, remark: `Also known by: ${matchedName}` },
  );
  const empty = <EmptyState isProblem icon="magnify-close" {...NO_MATCH} />;
  // Each new search starts at its top.
  return <PlaceList key={typed} listings={listings} empty={empty} />;
}

function StateRow({ state, onPress }: { state: StateCode; onPress(): void }) {
  const count = sheltersInState(state).length;
  const [name, sites] = [STATE_NAMES[state], count === 0 ? 'No sites' : countOf(count, 'site')];
  return (
    <Row testID="state-row" aria-label={sentence(name, sites)} onPress={onPress}>
      <Stretch>
        <Title>{name}</Title>
      </Stretch>
      <Muted>{sites}</Muted>
      <Glyph name="chevron-right" />
    </Row>
  );
}

/** The states, or the places that match a typed name. */
export function StateFinder({ onOpen }: { onOpen(state: StateCode): void }) {
  const { origin } = useUnits();
  const [typed, setTyped] = useState('');
  return (
    <>
      <Inset>
        <Field
          label="Shelter name"
          returnKeyType="search"
          autoCorrect={false}
          maxLength={LONGEST_NAME}
          value={typed}
          onChangeText={setTyped}
        />
      </Inset>
      {typed.trim() ? (
        <Matches typed={typed} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {inOrderFrom(origin, STATES).map(state => (
            <StateRow key={state} state={state} onPress={() => onOpen(state)} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

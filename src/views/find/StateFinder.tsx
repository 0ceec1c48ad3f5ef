import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Block, Stretch, Wrap } from '../../components/layout';
import { List } from '../../components/List';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { sheltersBesideState, sheltersInState } from '../../store/trail/search';
import { STATE_NAMES, STATES, type StateCode } from '../../store/trail/places';
import { countOf } from '../format';
import { PlaceRow, type OpensPlace } from './PlaceRow';
import { sentence } from '../speech';

interface Props extends OpensPlace {
  state: StateCode | null;
  onChoose(state: StateCode | null): void;
}

function StateRow({ state, onPress }: { state: StateCode; onPress(): void }) {
  const count = sheltersInState(state).length;
  const sites = count === 0 ? 'No sites' : countOf(count, 'site');
  return (
    <PressableRow
      testID="state-row"
      aria-label={sentence(STATE_NAMES[state], sites)}
      onPress={onPress}
    >
      <Wrap>
        <Stretch $least={140}>
          <Text variant="titleMedium">{STATE_NAMES[state]}</Text>
        </Stretch>
        <Text tone="mutedText">{sites}</Text>
      </Wrap>
      <Glyph name="chevron-right" />
    </PressableRow>
  );
}

export const StateFinder = memo(({ state, onChoose, onOpen }: Props) => {
  if (!state) {
    return (
      <ScrollView>
        {STATES.map(code => (
          <StateRow key={code} state={code} onPress={() => onChoose(code)} />
        ))}
      </ScrollView>
    );
  }
  const shelters = sheltersInState(state);
  const isEmpty = shelters.length === 0;
  return (
    <>
      <PressableRow
        testID="all-states"
        aria-label={`${STATE_NAMES[state]}. Back to all states`}
        onPress={() => onChoose(null)}
      >
        <Glyph name="arrow-left" tone="accent" />
        <Text variant="titleMedium" tone="accent" heavy>
          {STATE_NAMES[state]}
        </Text>
      </PressableRow>
      <ScrollView>
        {isEmpty && (
          <Block>
            <Text tone="mutedText">
              {STATE_NAMES[state]} has no shelter or campsite. These are the nearest on each side.
            </Text>
          </Block>
        )}
        <List>
          {(isEmpty ? sheltersBesideState(state) : shelters).map(shelter => (
            <PlaceRow key={shelter.id} shelter={shelter} onOpen={onOpen} />
          ))}
        </List>
      </ScrollView>
    </>
  );
});

import isEmpty from 'lodash/isEmpty';
import { ScrollView } from 'react-native';
import { Field } from '../../components/Field';
import { Block, Inset } from '../../components/layout';
import { Muted } from '../../components/Text';
import { UNDER_KEYBOARD } from '../../components/underKeyboard';
import { useAppSelector } from '../../store/hooks';
import { inOrderFrom } from '../../store/trail/miles';
import { LONGEST_NAME, statesMatching } from '../../store/trail/names';
import { STATE_NAMES, STATES, type StateCode } from '../../store/trail/places';
import { sitesInState } from '../../store/trail/search';
import { countOf } from '../format';
import { NamedRow } from '../NamedRow';
import { useUnits } from '../useUnits';
import { NameMatches } from './NameMatches';

function describeSites(state: StateCode) {
  const count = sitesInState(state).length;
  return count === 0 ? 'No sites' : countOf(count, 'site');
}

interface Props {
  typed: string;
  onType(typed: string): void;
  onOpen(state: StateCode): void;
  onMile(mile: number, name?: string): void;
}

/** The states, or the places that match a typed name. */
export function StateFinder({ typed, onType, onOpen, onMile }: Props) {
  const { origin } = useUnits();
  const isNewcomer = useAppSelector(({ forecasts }) => isEmpty(forecasts.stored));
  const rowOf = (state: StateCode) => (
    <NamedRow
      key={state}
      testID="state-row"
      name={STATE_NAMES[state]}
      aside={describeSites(state)}
      leadsOn
      onPress={() => onOpen(state)}
    />
  );
  return (
    <>
      <Inset>
        <Field
          label="Shelter name"
          returnKeyType="search"
          autoCorrect={false}
          maxLength={LONGEST_NAME}
          value={typed}
          onChangeText={onType}
          onClear={() => onType('')}
        />
      </Inset>
      {typed.trim() ? (
        <NameMatches typed={typed} stateRows={statesMatching(typed).map(rowOf)} onMile={onMile} />
      ) : (
        <ScrollView {...UNDER_KEYBOARD}>
          {isNewcomer && (
            <Block>
              <Muted>Open a shelter with signal to save the next 100 miles.</Muted>
            </Block>
          )}
          {inOrderFrom(origin, STATES).map(rowOf)}
        </ScrollView>
      )}
    </>
  );
}

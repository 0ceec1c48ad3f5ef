import isEmpty from 'lodash/isEmpty';
import { ScrollView } from 'react-native';
import { Field } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Block, Grow, Inset } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import { UNDER_KEYBOARD } from '../../components/underKeyboard';
import { useAppSelector } from '../../store/hooks';
import { inOrderFrom } from '../../store/trail/miles';
import { LONGEST_NAME, statesMatching } from '../../store/trail/names';
import { STATE_NAMES, STATES, type StateCode } from '../../store/trail/places';
import { sitesInState } from '../../store/trail/search';
import { countOf, sentence } from '../format';
import { useUnits } from '../useUnits';
import { NameMatches } from './NameMatches';

function StateRow({ state, onPress }: { state: StateCode; onPress(): void }) {
  const count = sitesInState(state).length;
  const name = STATE_NAMES[state];
  const sites = count === 0 ? 'No sites' : countOf(count, 'site');
  return (
    <Row testID="state-row" aria-label={sentence(name, sites)} onPress={onPress}>
      <Grow>
        <Title>{name}</Title>
      </Grow>
      <Muted>{sites}</Muted>
      <Glyph name="chevron-right" />
    </Row>
  );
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
    <StateRow key={state} state={state} onPress={() => onOpen(state)} />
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

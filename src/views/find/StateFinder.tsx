import { ScrollView } from 'react-native';
import { Field } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Inset, Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import { UNDER_KEYBOARD } from '../../components/underKeyboard';
import { inOrderFrom } from '../../store/trail/miles';
import { LONGEST_NAME } from '../../store/trail/names';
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
  onMile(mile: number): void;
}

/** The states, or the places that match a typed name. */
export function StateFinder({ typed, onType, onOpen, onMile }: Props) {
  const { origin } = useUnits();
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
        <NameMatches typed={typed} onMile={onMile} />
      ) : (
        <ScrollView {...UNDER_KEYBOARD}>
          {inOrderFrom(origin, STATES).map(state => (
            <StateRow key={state} state={state} onPress={() => onOpen(state)} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

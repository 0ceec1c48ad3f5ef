import { memo } from 'react';
import { Glyph } from '../../components/Glyph';
import { Stretch, Wrap } from '../../components/layout';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { STATE_NAMES, type StateCode } from '../../store/trail/places';
import { sheltersInState } from '../../store/trail/search';
import { countOf } from '../format';
import { sentence } from '../speech';

interface Props {
  state: StateCode;
  onOpen(state: StateCode): void;
}

export const StateRow = memo(({ state, onOpen }: Props) => {
  const count = sheltersInState(state).length;
  const sites = count === 0 ? 'No sites' : countOf(count, 'site');
  return (
    <PressableRow
      testID="state-row"
      aria-label={sentence(STATE_NAMES[state], sites)}
      onPress={() => onOpen(state)}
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
});

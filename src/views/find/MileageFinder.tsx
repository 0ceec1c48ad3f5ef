import { memo, useRef, useState, type ComponentRef } from 'react';
import { Keyboard, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Divider, TextInput } from 'react-native-paper';
import { Button } from '../../components/buttons';
import { Block, Caption, Fill, Line } from '../../components/layout';
import { Text } from '../../components/Text';
import { parseMile, type MileProblem } from '../../store/trail/mileInput';
import { sheltersAroundMile } from '../../store/trail/search';
import { TRAIL_LENGTH_MI } from '../../store/trail/places';
import { formatMile } from '../format';
import { PlaceRow, type OpensPlace } from './PlaceRow';

/** How much of the list stays in view above the closest site. */
const PEEK = 65;
const LEVEL_WITH_FIELD = { marginTop: 6 };

const PROBLEMS: Record<MileProblem, string> = {
  empty: 'Enter a mile, such as 1000.5.',
  notANumber: 'That is not a number. Use digits, such as 1000.5.',
  negative: 'A mile cannot be negative. The trail starts at 0.',
  tooPrecise: 'Use at most one decimal place.',
  pastEnd: `That is past the end. The trail ends at mile ${TRAIL_LENGTH_MI}.`,
};

interface Props extends OpensPlace {
  mile: number | null;
  onSearch(mile: number): void;
}

const Results = memo(({ mile, onOpen }: OpensPlace & { mile: number }) => {
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const { shelters, closest } = sheltersAroundMile(mile);
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    list.current?.scrollTo({ y: Math.max(layout.y - PEEK, 0), animated: false });
  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {shelters.map(shelter =>
        shelter === closest ? (
          <View key={shelter.id} onLayout={bringIntoView}>
            <PlaceRow
              shelter={shelter}
              remark={`Closest to mile ${formatMile(mile)}`}
              onOpen={onOpen}
            />
          </View>
        ) : (
          <PlaceRow key={shelter.id} shelter={shelter} onOpen={onOpen} />
        ),
      )}
    </ScrollView>
  );
});

export function MileageFinder({ mile, onSearch, onOpen }: Props) {
  const [typed, setTyped] = useState(mile === null ? '' : String(mile));
  const [problem, setProblem] = useState<MileProblem>();

  function submit() {
    const parsed = parseMile(typed);
    if ('problem' in parsed) return setProblem(parsed.problem);
    setProblem(undefined);
    Keyboard.dismiss();
    onSearch(parsed.mile);
  }

  return (
    <>
      <Block>
        <Line>
          <Fill>
            <TextInput
              mode="outlined"
              label="Trail mile"
              aria-label="Trail mile"
              inputMode="decimal"
              value={typed}
              error={problem !== undefined}
              onChangeText={setTyped}
              onSubmitEditing={submit}
            />
          </Fill>
          {/* iOS's decimal pad has no return key. */}
          <Button style={LEVEL_WITH_FIELD} onPress={submit}>
            Search
          </Button>
        </Line>
        {problem ? (
          <Text role="alert" aria-live="polite" tone="error">
            {PROBLEMS[problem]}
          </Text>
        ) : (
          <Caption>Miles count north from Springer Mountain.</Caption>
        )}
      </Block>
      <Divider />
      {mile !== null && <Results key={mile} mile={mile} onOpen={onOpen} />}
    </>
  );
}

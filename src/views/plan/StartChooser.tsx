import { ScrollView } from 'react-native';
import { Block } from '../../components/layout';
import { Headline, Muted } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import type { Spot } from '../../store/plan/route/spot';
import { startAt } from '../../store/plan/thunks';
import { BringBackPlan } from './BringBackPlan';
import { Locator } from './Locator';
import { SpotField } from './SpotField';
import { useSayHere } from './useSayHere';

/** Ahead, until there is a plan. The field comes first, where no keyboard covers it. */
export function StartChooser({ isVisible }: { isVisible: boolean }) {
  const dispatch = useAppDispatch();
  const start = (spot: Spot) => dispatch(startAt(spot));
  const { say, question } = useSayHere();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Block>
        <Headline role="heading">Where do you start?</Headline>
        <SpotField action="Start" onPick={start} />
      </Block>
      <Block>
        {/* Otherwise a fix found later for Nearby would become the start. */}
        {question ?? (isVisible && <Locator onFound={say} onPickRoad={start} />)}
        <BringBackPlan />
      </Block>
      <Block>
        <Muted>
          Or open a place in Find, and tap “I'm here”. You will see the weather for each day's walk,
          each ridge and each night, at your pace. Once saved, it needs no signal.
        </Muted>
      </Block>
    </ScrollView>
  );
}

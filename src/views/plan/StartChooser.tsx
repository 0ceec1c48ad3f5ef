import { ScrollView } from 'react-native';
import { Block } from '../../components/layout';
import { Headline, Muted } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import type { Spot } from '../../store/plan/route/spot';
import { sayHere, startAt } from '../../store/plan/thunks';
import { BringBackPlan } from './BringBackPlan';
import { SpotField } from './SpotField';
import { StartByLocation } from './StartByLocation';

/** Ahead, until there is a plan. The field comes first, where no keyboard covers it. */
export function StartChooser({ isVisible }: { isVisible: boolean }) {
  const dispatch = useAppDispatch();
  const start = (spot: Spot) => dispatch(startAt(spot));
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Block>
        <Headline role="heading">Where do you start?</Headline>
        <SpotField action="Start" onPick={start} />
      </Block>
      <Block>
        {/* Otherwise a fix found later for Nearby would become the start. */}
        {isVisible && <StartByLocation onStart={spot => dispatch(sayHere(spot))} />}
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

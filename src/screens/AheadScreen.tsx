import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Chip } from '../components/buttons';
import { useAppSelector } from '../store/hooks';
import { selectItinerary } from '../store/plan/selectors';
import { BAR_TEXT, space } from '../styles/theme';
import { PlanList } from '../views/ahead/PlanList';
import { StartChooser } from '../views/ahead/StartChooser';
import { useStack } from './routes';
import { Screen } from './Screen';

const ON_BAR = { style: { marginRight: space.md }, textLimit: BAR_TEXT.maxFontSizeMultiplier };

export function AheadScreen() {
  const stack = useStack();
  const isVisible = useIsFocused();
  const itinerary = useAppSelector(selectItinerary);
  // The start that the user wants to change: once any other is set, the plan shows again.
  const [doubted, setDoubted] = useState<object>();

  if (!itinerary || itinerary.start === doubted) {
    const find = () => stack.navigate('Tabs', { screen: 'Find' });
    const cancel = itinerary ? () => setDoubted(undefined) : undefined;
    return (
      <Screen title="Ahead">
        <StartChooser isVisible={isVisible} onFind={find} onCancel={cancel} />
      </Screen>
    );
  }
  const changeStart = () => setDoubted(itinerary.start);
  const action = <Chip label="Change start" icon="map-marker" onPress={changeStart} {...ON_BAR} />;
  return (
    <Screen title="Ahead" action={action}>
      <PlanList {...itinerary} isVisible={isVisible} onChangeStart={changeStart} />
    </Screen>
  );
}

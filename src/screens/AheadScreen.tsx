import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Chip } from '../components/Chip';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLegs } from '../store/plan/selectors';
import { startAt } from '../store/plan/thunks';
import { BAR_TEXT, space } from '../styles/theme';
import { PlanList } from '../views/ahead/PlanList';
import { StartChooser } from '../views/ahead/StartChooser';
import { useOpenPlace, useStack } from './routes';
import { Screen } from './Screen';

const AT_EDGE = { marginRight: space.md };

export function AheadScreen() {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const openPlace = useOpenPlace();
  const isVisible = useIsFocused();
  const start = useAppSelector(state => state.plan.start);
  const walked = useAppSelector(selectLegs);
  // The start that the user wants to change: once any other is set, the plan shows again.
  const [doubted, setDoubted] = useState<typeof start>(null);
  const setStart = useCallback((mile: number) => dispatch(startAt(mile)), [dispatch]);

  if (!start || !walked || start === doubted) {
    return (
      <Screen title="Ahead">
        <StartChooser
          isVisible={isVisible}
          onStart={setStart}
          onFind={() => stack.navigate('Tabs', { screen: 'Find' })}
          onCancel={start ? () => setDoubted(null) : undefined}
        />
      </Screen>
    );
  }
  const changeStart = () => setDoubted(start);
  return (
    <Screen
      title="Ahead"
      action={
        <Chip
          label="Change start"
          icon="map-marker"
          style={AT_EDGE}
          {...BAR_TEXT}
          onPress={changeStart}
        />
      }
    >
      <PlanList
        start={start}
        {...walked}
        isVisible={isVisible}
        onChangeStart={changeStart}
        onOpen={openPlace}
      />
    </Screen>
  );
}

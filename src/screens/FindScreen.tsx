import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Choice } from '../components/Choice';
import { Block } from '../components/layout';
import { Page } from '../components/Page';
import type { StateCode } from '../store/trail/places';
import { MileageFinder } from '../views/find/MileageFinder';
import { NearbyFinder } from '../views/find/NearbyFinder';
import { StateFinder } from '../views/find/StateFinder';
import { useOpenShelter } from './routes';

const MODES = { state: 'State', mileage: 'Mileage', nearby: 'Nearby' };

export function FindScreen() {
  const openShelter = useOpenShelter();
  const focused = useIsFocused();
  const [mode, setMode] = useState<keyof typeof MODES>('state');
  // Held here so that each search outlasts a look at another mode.
  const [state, setState] = useState<StateCode | null>(null);
  const [mile, setMile] = useState<number | null>(null);

  const inState = focused && mode === 'state' && state !== null;
  useEffect(() => {
    if (!inState || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setState(null);
      return true;
    });
    return () => back.remove();
  }, [inState]);

  return (
    <Page title="Find a shelter">
      <Block>
        <Choice label="Find by" options={MODES} value={mode} onChange={setMode} />
      </Block>
      {mode === 'state' && <StateFinder state={state} onChoose={setState} onOpen={openShelter} />}
      {mode === 'mileage' && <MileageFinder mile={mile} onSearch={setMile} onOpen={openShelter} />}
      {mode === 'nearby' && (
        <NearbyFinder
          visible={focused}
          onUseMileage={() => setMode('mileage')}
          onOpen={openShelter}
        />
      )}
    </Page>
  );
}

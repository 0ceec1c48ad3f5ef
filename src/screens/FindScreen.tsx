import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Choice } from '../components/Choice';
import { Block } from '../components/layout';
import type { StateCode } from '../store/trail/places';
import { MileageFinder, type MileSearch } from '../views/find/MileageFinder';
import { NearbyFinder } from '../views/find/NearbyFinder';
import { StateFinder } from '../views/find/StateFinder';
import { useOpenPlace, useStack } from './routes';
import { Screen } from './Screen';

const MODES = { state: 'State', mileage: 'Mileage', nearby: 'Nearby' };

export function FindScreen() {
  const stack = useStack();
  const openPlace = useOpenPlace();
  const openState = useCallback((state: StateCode) => stack.navigate('State', { state }), [stack]);
  const focused = useIsFocused();
  const [mode, setMode] = useState<keyof typeof MODES>('state');
  // Held here so that it outlasts a look at another mode.
  const [search, setSearch] = useState<MileSearch>();

  return (
    <Screen title="Find a shelter">
      <Block>
        <Choice label="Find by" options={MODES} value={mode} onChange={setMode} />
      </Block>
      {mode === 'state' && <StateFinder onOpen={openPlace} onOpenState={openState} />}
      {mode === 'mileage' && (
        <MileageFinder search={search} onSearch={setSearch} onOpen={openPlace} />
      )}
      {mode === 'nearby' && (
        <NearbyFinder
          visible={focused}
          onUseMileage={() => setMode('mileage')}
          onOpen={openPlace}
        />
      )}
    </Screen>
  );
}

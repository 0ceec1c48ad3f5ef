import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Choice } from '../components/Choice';
import { Block } from '../components/layout';
import { MileageFinder, type MileSearch } from '../views/find/MileageFinder';
import { NearbyFinder } from '../views/find/NearbyFinder';
import { StateFinder } from '../views/find/StateFinder';
import { useStack } from './routes';
import { Screen } from './Screen';

const MODES = { state: 'State', mileage: 'Mileage', nearby: 'Nearby' };

// Apart, so that the other modes are not redrawn whenever the screen is covered.
const Nearby = (props: { onUseMileage(): void }) => (
  <NearbyFinder isVisible={useIsFocused()} {...props} />
);

export function FindScreen() {
  const stack = useStack();
  const [mode, setMode] = useState<keyof typeof MODES>('state');
  // Held here so that they outlast a look at another mode.
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState<MileSearch>();
  function searchMile(mile: number, name?: string) {
    setSearch({ mile, name, count: (search?.count ?? 0) + 1 });
    setMode('mileage');
  }
  return (
    <Screen title="Find a shelter">
      <Block>
        <Choice label="Find by" options={MODES} value={mode} onChange={setMode} />
      </Block>
      {mode === 'state' && (
        <StateFinder
          typed={typed}
          onType={setTyped}
          onMile={searchMile}
          onOpen={state => stack.navigate('State', { state })}
        />
      )}
      {mode === 'mileage' && <MileageFinder search={search} onSearch={searchMile} />}
      {mode === 'nearby' && <Nearby onUseMileage={() => setMode('mileage')} />}
    </Screen>
  );
}

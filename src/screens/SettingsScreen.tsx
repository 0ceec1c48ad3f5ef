import mapValues from 'lodash/mapValues';
import { ScrollView } from 'react-native';
import { Choice } from '../components/Choice';
import { Block } from '../components/layout';
import { Caption, Heading } from '../components/Text';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeDirection } from '../store/plan/thunks';
import { unitsOf, type Settings } from '../store/settings/settings';
import { settingsChanged } from '../store/settings/slice';
import { SOURCES } from '../store/sources/catalogue';
import { DIRECTION_CHOICES, WIND_UNIT_NAMES } from '../views/format';
import { About } from '../views/settings/About';
import { ClearOfflineData } from '../views/settings/ClearOfflineData';
import { SouthboundOffer } from '../views/settings/SouthboundOffer';
import { Screen } from './Screen';

const OPTIONS: { [Key in keyof Settings]: [string, Record<NonNullable<Settings[Key]>, string>] } = {
  tempUnit: ['Temperature', { F: '°F', C: '°C' }],
  windUnit: ['Wind', WIND_UNIT_NAMES],
  direction: ['Hiking direction', DIRECTION_CHOICES],
  origin: ['Count miles from', { springer: 'Springer', katahdin: 'Katahdin' }],
  source: ['Forecast source', mapValues(SOURCES, ({ name }) => name)],
  theme: ['Theme', { system: 'System', light: 'Light', night: 'Night' }],
};

const OFFERS = Object.values(SOURCES).map(({ name, offers }) => `${name}: ${offers}.`);
const SOURCE_NOTE = `${OFFERS.join(' ')} If one refuses, the other is used. High points come from NOAA first, for its chance of thunder.`;

function Setting({ name, note }: { name: keyof Settings; note?: string }) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(
    ({ settings }) => ({ ...settings, windUnit: unitsOf(settings).wind })[name],
  );
  const [label, options]: [string, Record<string, string>] = OPTIONS[name];
  function change(chosen: string) {
    // The plan must first note where the hiker is.
    if (name === 'direction') dispatch(changeDirection(chosen as Settings['direction']));
    else dispatch(settingsChanged({ [name]: chosen }));
  }
  return (
    <Block>
      <Heading>{label}</Heading>
      <Choice label={label} options={options} value={value} onChange={change} />
      <Caption>{note}</Caption>
    </Block>
  );
}

export function SettingsScreen() {
  const hasSeveralSources = useAppSelector(state => state.session.sourceIds.length > 1);
  return (
    <Screen title="Settings">
      <ScrollView>
        <Setting name="tempUnit" />
        <Setting name="windUnit" />
        <Setting name="direction" />
        <Setting name="origin" />
        <SouthboundOffer />
        {hasSeveralSources && <Setting name="source" note={SOURCE_NOTE} />}
        <Setting name="theme" />
        <ClearOfflineData />
        <About />
      </ScrollView>
    </Screen>
  );
}

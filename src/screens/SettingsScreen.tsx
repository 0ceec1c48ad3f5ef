import mapValues from 'lodash/mapValues';
import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { Choice } from '../components/Choice';
import { Block, Caption, Heading } from '../components/layout';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Settings } from '../store/settings/settings';
import { settingsChanged } from '../store/settings/slice';
import { SOURCES } from '../store/sources/catalogue';
import { About } from '../views/settings/About';
import { ClearOfflineData } from '../views/settings/ClearOfflineData';
import { WIND_UNIT_NAMES } from '../views/format';
import { useUnits } from '../views/useUnits';
import { Screen } from './Screen';

type SettingProps<Value extends string> = ComponentProps<typeof Choice<Value>> & { note?: string };

const Setting = <Value extends string>({ note, ...choice }: SettingProps<Value>) => (
  <Block>
    <Heading>{choice.label}</Heading>
    <Choice {...choice} />
    {note && <Caption>{note}</Caption>}
  </Block>
);

const SOURCE_NAMES = mapValues(SOURCES, ({ name }) => name);
const SOURCE_NOTE = `${Object.values(SOURCES)
  .map(({ name, offers }) => `${name}: ${offers}.`)
  .join(' ')} If one refuses, the other is used.`;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const hasSeveralSources = useAppSelector(state => state.session.sourceIds.length > 1);
  const units = useUnits();
  const change = (changes: Partial<Settings>) => dispatch(settingsChanged(changes));
  return (
    <Screen title="Settings">
      <ScrollView>
        <Setting
          label="Temperature"
          options={{ F: '°F', C: '°C' }}
          value={units.temp}
          onChange={tempUnit => change({ tempUnit })}
        />
        <Setting
          label="Wind"
          options={WIND_UNIT_NAMES}
          value={units.wind}
          onChange={windUnit => change({ windUnit })}
        />
        <Setting
          label="Hiking direction"
          options={{ NOBO: 'Northbound', SOBO: 'Southbound' }}
          value={settings.direction}
          onChange={direction => change({ direction })}
        />
        <Setting
          label="Count miles from"
          options={{ springer: 'Springer', katahdin: 'Katahdin' }}
          value={settings.origin}
          onChange={origin => change({ origin })}
        />
        {hasSeveralSources && (
          <Setting
            label="Forecast source"
            options={SOURCE_NAMES}
            note={SOURCE_NOTE}
            value={settings.source}
            onChange={source => change({ source })}
          />
        )}
        <Setting
          label="Theme"
          options={{ system: 'System', light: 'Light', night: 'Night' }}
          value={settings.theme}
          onChange={theme => change({ theme })}
        />
        <ClearOfflineData />
        <About />
      </ScrollView>
    </Screen>
  );
}

import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { Choice } from '../components/Choice';
import { Block, Caption, Heading } from '../components/layout';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Settings } from '../store/settings/settings';
import { settingsChanged } from '../store/settings/slice';
import { ClearOfflineData } from '../views/settings/ClearOfflineData';
import { WIND_UNIT_NAMES } from '../views/format';
import { WeatherCredit } from '../views/forecast/WeatherCredit';
import { useUnits } from '../views/useUnits';
import { Screen } from './Screen';

const Setting = <Value extends string>(props: ComponentProps<typeof Choice<Value>>) => (
  <Block>
    <Heading>{props.label}</Heading>
    <Choice {...props} />
  </Block>
);

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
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
          label="Theme"
          options={{ system: 'System', light: 'Light', night: 'Night' }}
          value={settings.theme}
          onChange={theme => change({ theme })}
        />
        <ClearOfflineData />
        <Block>
          <Heading>Credits</Heading>
          <Caption>
            Sites and mileage: National Park Service and Appalachian Trail Conservancy. States: US
            Census Bureau. One location © OpenStreetMap contributors. For general reference, not
            navigation.
          </Caption>
          <WeatherCredit />
        </Block>
      </ScrollView>
    </Screen>
  );
}

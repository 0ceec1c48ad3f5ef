import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Block, Caption } from '../components/layout';
import { List } from '../components/List';
import { Page } from '../components/Page';
import { useAppSelector } from '../store/hooks';
import { hoursOn } from '../store/forecasts/hours';
import { formatDay } from '../views/format';
import { FreshnessLine } from '../views/forecast/FreshnessLine';
import { HourRow } from '../views/forecast/HourRow';
import { ShelterSign } from '../views/forecast/ShelterSign';
import { WeatherCredit } from '../views/forecast/WeatherCredit';
import type { ScreenProps } from './routes';

export function HourlyScreen({ route, navigation }: ScreenProps<'Hourly'>) {
  const { shelter, date } = route.params;
  const forecast = useAppSelector(state => state.forecasts[shelter.id]);
  const hours = useMemo(() => (forecast ? hoursOn(forecast, date) : []), [forecast, date]);
  return (
    <Page title={formatDay(date)} onBack={navigation.goBack}>
      <ScrollView>
        <ShelterSign shelter={shelter} />
        <Block>{forecast && <FreshnessLine forecast={forecast} />}</Block>
        <List>
          {hours.map((hour, index) => (
            <HourRow key={index} hour={hour} />
          ))}
          {hours.length === 0 && (
            <EmptyState
              icon="clock-remove-outline"
              title="No hourly forecast for this day."
              detail="Go back for the day's high, low and wind."
            />
          )}
          <Block>
            <Caption>Times are US Eastern.</Caption>
            <WeatherCredit />
          </Block>
        </List>
      </ScrollView>
    </Page>
  );
}

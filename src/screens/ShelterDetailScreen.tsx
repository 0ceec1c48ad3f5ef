import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../components/buttons';
import { EmptyState } from '../components/EmptyState';
import { Block, Caption } from '../components/layout';
import { List } from '../components/List';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { useAppSelector, useShelterUpdate } from '../store/hooks';
import { daysFrom } from '../store/forecasts/forecast';
import { DayRow } from '../views/forecast/DayRow';
import { formatMile } from '../views/format';
import { FreshnessLine } from '../views/forecast/FreshnessLine';
import { PrefetchChip } from '../views/forecast/PrefetchChip';
import { ShelterSign } from '../views/forecast/ShelterSign';
import { StarButton } from '../views/saved/StarButton';
import { WeatherCredit } from '../views/forecast/WeatherCredit';
import type { ScreenProps } from './routes';

export function ShelterDetailScreen({ route, navigation }: ScreenProps<'ShelterDetail'>) {
  const { shelter } = route.params;
  const { updating, retry } = useShelterUpdate(shelter);
  const forecast = useAppSelector(state => state.forecasts[shelter.id]);
  const offline = useAppSelector(state => state.session.offline);
  const today = useAppSelector(state => state.session.today);
  const days = daysFrom(forecast, today);
  const hasForecast = forecast !== undefined && days.length > 0;
  const openDay = useCallback(
    (date: string) => navigation.navigate('Hourly', { shelter, date }),
    [navigation, shelter],
  );

  return (
    <Page
      title={`Mile ${formatMile(shelter.mile)}`}
      onBack={navigation.goBack}
      action={<StarButton shelterId={shelter.id} />}
    >
      <ScrollView>
        <ShelterSign shelter={shelter} />
        <Block>
          {offline && (
            <Notice role="alert" icon="signal-off" look="band">
              Offline
            </Notice>
          )}
          {hasForecast && <FreshnessLine forecast={forecast} />}
          <PrefetchChip shelter={shelter} />
        </Block>
        {hasForecast ? (
          <List>
            {days.map(day => (
              <DayRow key={day.date} day={day} isToday={day.date === today} onOpen={openDay} />
            ))}
            <Block>
              <Caption>
                Highs and lows run midnight to midnight. High ground can be colder and windier. This
                does not replace official warnings.
              </Caption>
              <WeatherCredit />
            </Block>
          </List>
        ) : updating ? (
          <EmptyState icon="spinner" title="Getting the forecast…" />
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            title="No saved forecast for this shelter. Open it once with signal."
          >
            <Button onPress={retry}>Try again</Button>
          </EmptyState>
        )}
      </ScrollView>
    </Page>
  );
}

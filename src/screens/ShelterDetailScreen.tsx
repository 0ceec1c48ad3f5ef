import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { FlatList } from 'react-native';
import { Block, Caption } from '../components/layout';
import { usePullToUpdate } from '../components/usePullToUpdate';
import { daysFrom } from '../store/forecasts/forecast';
import { selectForecastAt } from '../store/forecasts/selectors';
import { useAppSelector } from '../store/hooks';
import { placeWithId } from '../store/trail/places';
import { DayRow } from '../views/forecast/DayRow';
import { NoForecast } from '../views/forecast/NoForecast';
import { ShelterSign } from '../views/forecast/ShelterSign';
import { WeatherCredit } from '../views/forecast/WeatherCredit';
import { formatMile } from '../views/format';
import { StarButton } from '../views/saved/StarButton';
import { PlaceStatus } from '../views/status/PlaceStatus';
import { useRangeAhead, useUpdates } from '../views/status/useUpdates';
import type { ScreenProps } from './routes';
import { Screen } from './Screen';

export function ShelterDetailScreen({ route, navigation }: ScreenProps<'ShelterDetail'>) {
  const { placeId } = route.params;
  const place = placeWithId(placeId);
  const range = useRangeAhead(place);
  const update = useUpdates(range, useIsFocused());
  useEffect(update, [update]);
  const forecast = useAppSelector(state => selectForecastAt(state, placeId));
  const today = useAppSelector(state => state.session.today);
  const days = daysFrom(forecast, today);
  const openDay = useCallback(
    (date: string) => navigation.navigate('Hourly', { placeId, date }),
    [navigation, placeId],
  );

  return (
    <Screen
      title={`Mile ${formatMile(place.mile)}`}
      onBack={navigation.goBack}
      action={<StarButton shelterId={placeId} />}
    >
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        refreshControl={usePullToUpdate(update)}
        renderItem={({ item }) => (
          <DayRow day={item} isToday={item.date === today} onOpen={openDay} />
        )}
        ListHeaderComponent={
          <>
            <ShelterSign shelter={place} />
            <PlaceStatus range={range} onUpdate={update} />
          </>
        }
        ListEmptyComponent={<NoForecast placeId={placeId} onRetry={update} />}
        ListFooterComponent={
          days.length === 0 ? undefined : (
            <Block>
              <Caption>
                Highs and lows run midnight to midnight. High ground can be colder and windier. This
                does not replace official warnings.
              </Caption>
              <WeatherCredit />
            </Block>
          )
        }
      />
    </Screen>
  );
}

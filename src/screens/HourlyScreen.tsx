import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Block, Caption } from '../components/layout';
import { usePullToUpdate } from '../components/usePullToUpdate';
import { hoursOn } from '../store/forecasts/hours';
import { selectForecastAt } from '../store/forecasts/selectors';
import { useAppSelector } from '../store/hooks';
import { placeWithId } from '../store/trail/places';
import { HourRow } from '../views/forecast/HourRow';
import { ShelterSign } from '../views/forecast/ShelterSign';
import { WeatherCredit } from '../views/forecast/WeatherCredit';
import { formatDay } from '../views/format';
import { PlaceStatus } from '../views/status/PlaceStatus';
import { useRangeAhead, useUpdates } from '../views/status/useUpdates';
import type { ScreenProps } from './routes';
import { Screen } from './Screen';

export function HourlyScreen({ route, navigation }: ScreenProps<'Hourly'>) {
  const { placeId, date } = route.params;
  const place = placeWithId(placeId);
  const range = useRangeAhead(place);
  const update = useUpdates(range, useIsFocused());
  const forecast = useAppSelector(state => selectForecastAt(state, placeId));
  const hours = useMemo(() => (forecast ? hoursOn(forecast, date) : []), [forecast, date]);
  return (
    <Screen title={formatDay(date)} onBack={navigation.goBack}>
      <FlatList
        data={hours}
        refreshControl={usePullToUpdate(update)}
        renderItem={({ item }) => <HourRow hour={item} />}
        ListHeaderComponent={
          <>
            <ShelterSign shelter={place} />
            <PlaceStatus range={range} onUpdate={update} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clock-remove-outline"
            title="No hourly forecast for this day."
            detail="Go back for the day's high, low and wind."
          />
        }
        ListFooterComponent={
          <Block>
            <Caption>Times are US Eastern.</Caption>
            <WeatherCredit />
          </Block>
        }
      />
    </Screen>
  );
}

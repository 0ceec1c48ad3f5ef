import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Block, Caption, Heading } from '../../components/layout';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { summaryOf } from '../../store/forecasts/daySummary';
import { daysFrom } from '../../store/forecasts/forecast';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { addDays, trailDate } from '../../store/trail/calendar';
import type { Place } from '../../store/trail/places';
import { Credits } from './Credits';
import { DayRow } from './DayRow';
import { NoForecast } from './NoForecast';

const CERTAIN_DAYS = 7;

interface Props {
  place: Place;
  header: ReactElement;
  onOpen(date: string): void;
  onUpdate(): void;
}

export function DayList({ place, header, onOpen, onUpdate }: Props) {
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const today = useAppSelector(state => state.session.today);
  const days = useMemo(
    () => (forecast ? daysFrom(forecast, today).map(day => summaryOf(forecast, day)) : []),
    [forecast, today],
  );
  const temps = days.flatMap(({ lowF, highF }) => [lowF, highF]).filter(temp => temp !== null);
  const scale = { leastF: Math.min(...temps), mostF: Math.max(...temps) };
  // Counted from when the forecast was made: its second week gets no surer by being read later.
  const unsureFrom = forecast && addDays(trailDate(forecast.fetchedAt), CERTAIN_DAYS);
  const firstUnsure = days.find(({ date }) => date >= (unsureFrom ?? ''));

  return (
    <FlatList
      data={days}
      initialNumToRender={6}
      keyExtractor={({ date }) => date}
      refreshControl={usePullToUpdate(onUpdate)}
      ListHeaderComponent={header}
      renderItem={({ item: day }) => (
        <>
          {day === firstUnsure && (
            <Block>
              <Heading>Less certain</Heading>
            </Block>
          )}
          <DayRow day={day} isToday={day.date === today} onOpen={onOpen} {...scale} />
        </>
      )}
      ListEmptyComponent={<NoForecast placeId={place.id} onRetry={onUpdate} />}
      ListFooterComponent={
        days.length === 0 ? undefined : (
          <>
            <Block>
              <Caption>
                A night runs from 6 PM to 9 AM, and the mark on a bar is freezing. High ground can
                be colder and windier. This does not replace official warnings.
              </Caption>
            </Block>
            <Credits places={[place]} />
          </>
        )
      }
    />
  );
}

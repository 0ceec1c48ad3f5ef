import { useIsFocused } from '@react-navigation/native';
import { Pager } from '../components/Pager';
import { daysFrom } from '../store/forecasts/forecast';
import { selectForecastAt, selectOldAgeAt } from '../store/forecasts/selectors';
import { useAppSelector } from '../store/hooks';
import { placeWithId } from '../store/trail/places';
import { joined } from '../views/format';
import { formatDay, formatOldness } from '../views/formatTime';
import { HourList } from '../views/hourly/HourList';
import { PlaceStatus } from '../views/status/PlaceStatus';
import { useRangeAhead, useUpdates } from '../views/status/useUpdates';
import type { ScreenProps } from './routes';
import { Screen } from './Screen';

export function HourlyScreen({ route: { params }, navigation }: ScreenProps<'Hourly'>) {
  const place = placeWithId(params.placeId);
  const range = useRangeAhead(place);
  const update = useUpdates(range, useIsFocused());
  const today = useAppSelector(state => state.session.today);
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const age = useAppSelector(state => selectOldAgeAt(state, place.id));
  // A day that has passed gives way to today.
  const date = params.date < today ? today : params.date;
  const dates = daysFrom(forecast, today).map(day => day.date);
  const leadTo = (other?: string) =>
    other
      ? { title: formatDay(other), onPress: () => navigation.setParams({ date: other }) }
      : undefined;

  return (
    <Screen
      title={formatDay(date)}
      // On a small screen, the status line has scrolled away by the time that Now is in view.
      subtitle={joined(place.name, age !== undefined && formatOldness(age))}
      onBack={navigation.goBack}
      footer={
        <Pager
          previous={leadTo(dates.filter(other => other < date).at(-1))}
          next={leadTo(dates.find(other => other > date))}
        />
      }
    >
      <HourList
        place={place}
        date={date}
        status={<PlaceStatus range={range} onUpdate={update} />}
        onUpdate={update}
      />
    </Screen>
  );
}

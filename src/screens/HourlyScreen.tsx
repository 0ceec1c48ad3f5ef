import { useIsFocused } from '@react-navigation/native';
import { Pager } from '../components/Pager';
import { daysFrom } from '../store/forecasts/forecast';
import { selectForecastAt } from '../store/forecasts/selectors';
import { useAppSelector } from '../store/hooks';
import { joined } from '../views/format';
import { formatDay } from '../views/formatTime';
import { HourList } from '../views/hourly/HourList';
import { selectOldnessAt } from '../views/status/selectors';
import { usePlaceUpdates } from '../views/status/useUpdates';
import type { RouteProps } from './routes';
import { Screen } from './Screen';

export function HourlyScreen({ route: { params }, navigation }: RouteProps<'Hourly'>) {
  const shown = usePlaceUpdates(params.placeId, useIsFocused());
  const today = useAppSelector(state => state.session.today);
  const forecast = useAppSelector(state => selectForecastAt(state, params.placeId));
  const oldness = useAppSelector(state => selectOldnessAt(state, params.placeId));
  // A day that has passed gives way to today.
  const date = params.date < today ? today : params.date;
  const days = daysFrom(forecast, today).map(day => ({
    date: day.date,
    title: formatDay(day.date),
    onPress: () => navigation.setParams({ date: day.date }),
  }));
  const previous = days.filter(day => day.date < date).at(-1);
  const footer = <Pager previous={previous} next={days.find(day => day.date > date)} />;
  // On a small screen, the status line has scrolled away by the time that Now is in view.
  const subtitle = joined(shown.place.name, oldness);
  return (
    <Screen title={formatDay(date)} subtitle={subtitle} onBack={navigation.goBack} footer={footer}>
      <HourList {...shown} date={date} />
    </Screen>
  );
}

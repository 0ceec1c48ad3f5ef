import { useIsFocused } from '@react-navigation/native';
import { EmptyState } from '../components/EmptyState';
import { Pager } from '../components/Pager';
import { useAppSelector } from '../store/hooks';
import { selectDays } from '../store/plan/selectors';
import type { PlanDay } from '../store/plan/weather/days';
import { describeLeg } from '../views/ahead/words';
import { DayView } from '../views/day/DayView';
import { joined } from '../views/format';
import { formatDay } from '../views/formatTime';
import { useUnits } from '../views/useUnits';
import type { RouteProps } from './routes';
import { Screen } from './Screen';

export function DayScreen({ route: { params }, navigation }: RouteProps<'Day'>) {
  const units = useUnits();
  const isVisible = useIsFocused();
  const days = useAppSelector(selectDays);
  // A day that has passed gives way to today.
  const at = days.findIndex(({ leg }) => leg.date >= params.date);
  const day = days[at];
  if (!day) {
    return (
      <Screen title={formatDay(params.date)} onBack={navigation.goBack}>
        <EmptyState icon="flag-checkered" title="This day is not in your plan." />
      </Screen>
    );
  }

  const { leg } = day;
  const { title, detail } = describeLeg(leg, units);
  const leadTo = (other?: PlanDay) =>
    other && {
      title: formatDay(other.leg.date),
      onPress: () => navigation.setParams({ date: other.leg.date }),
    };
  return (
    <Screen
      title={day.isToday ? 'Today' : formatDay(leg.date)}
      subtitle={joined(title, detail)}
      onBack={navigation.goBack}
      footer={<Pager previous={leadTo(days[at - 1])} next={leadTo(days[at + 1])} />}
    >
      <DayView key={leg.date} day={day} isVisible={isVisible} />
    </Screen>
  );
}

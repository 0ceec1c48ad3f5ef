import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useAfterDrawing } from '../../components/useAfterDrawing';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { useAppDispatch } from '../../store/hooks';
import { readNewsOn } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { PlanStatus } from '../ahead/PlanStatus';
import { DayAlerts } from '../alerts/AlertList';
import { usePlanUpdates } from '../status/useUpdates';
import { DayControls } from './DayControls';
import { DayPicture } from './DayPicture';
import { DayWeather } from './DayWeather';
import { RidgeAdvice } from './RidgeAdvice';
import { WaypointList } from './WaypointList';

export function DayView({ day, isVisible }: { day: PlanDay; isVisible: boolean }) {
  const { date } = day.leg;
  // The weather and the options fill the first screen, so the list below need not hold it up.
  const hasList = useAfterDrawing(true);
  const update = usePlanUpdates(isVisible);
  const dispatch = useAppDispatch();
  // Also for an update that arrives while the day is open.
  useEffect(() => {
    if (isVisible) dispatch(readNewsOn(date));
  }, [dispatch, date, day, isVisible]);
  return (
    // While the keyboard is up, a list takes the first tap, even from a dialog that it holds.
    <ScrollView
      testID="day"
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToUpdate(update)}
    >
      <PlanStatus onUpdate={update} />
      <DayAlerts date={date} />
      <DayPicture day={day} />
      <DayWeather day={day} />
      <RidgeAdvice day={day} />
      <DayControls day={day} />
      {hasList && <WaypointList day={day} />}
    </ScrollView>
  );
}

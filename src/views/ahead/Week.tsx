import { useEffect, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { ShortList } from '../../components/ShortList';
import { useAfterDrawing } from '../../components/useAfterDrawing';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { updateIfDue } from '../../store/downloads/thunks';
import { useAppSelector } from '../../store/hooks';
import { selectDays, selectPlanRange } from '../../store/plan/selectors';
import { WeekAlerts } from '../alerts/AlertList';
import { UpdateOnceShown } from '../status/UpdateOnceShown';
import { usePlanUpdates } from '../status/useUpdates';
import { usesFallen } from './fordWords';
import { PlanEnd } from './PlanEnd';
import { PlanLine } from './PlanLine';
import { PlanStatus } from './PlanStatus';
import { ColumnHeads } from './WeekCells';
import { WeekFooter } from './WeekFooter';
import { WeekRow } from './WeekRow';

interface Props {
  isVisible: boolean;
  /** Counts the taps on the tab. */
  visit: number;
  onOpenDay(date: string): void;
}

/** A list that has been hidden cannot be scrolled, so it waits until it is in view. */
function useTopOnChange(subject: string, isVisible: boolean) {
  const list = useRef<ScrollViewInstance>(null);
  const shown = useRef(subject);
  useEffect(() => {
    if (!isVisible || shown.current === subject) return;
    shown.current = subject;
    list.current?.scrollTo({ y: 0, animated: false });
  }, [subject, isVisible]);
  return list;
}

export function Week({ isVisible, visit, onOpenDay }: Props) {
  const latest = useAppSelector(selectDays);
  // An edit on a day's screen need not wait for the week that lies under it.
  const drawn = useAfterDrawing(latest);
  const days = isVisible || !drawn ? latest : drawn;
  const today = useAppSelector(state => state.session.today);
  const toldAt = useAppSelector(state => state.plan.told?.at);
  const range = useAppSelector(selectPlanRange);
  const update = usePlanUpdates(isVisible);
  const list = useTopOnChange(`${toldAt} ${range.openedId} ${today} ${visit}`, isVisible);
  const header = (
    <>
      {isVisible && <UpdateOnceShown range={range} update={updateIfDue} />}
      <PlanLine isVisible={isVisible} />
      <PlanStatus mayAsk={isVisible} onUpdate={update} />
      <WeekAlerts />
      {days.length > 0 && <ColumnHeads />}
    </>
  );
  return (
    <ShortList
      ref={list}
      refreshControl={usePullToUpdate(update)}
      header={header}
      rows={days.map(day => (
        <WeekRow key={day.leg.date} day={day} onOpen={onOpenDay} />
      ))}
      screenful={6}
      footer={
        <>
          <PlanEnd hasDays={days.length > 0} />
          <WeekFooter range={range} hasFallen={days.some(usesFallen)} />
        </>
      }
    />
  );
}

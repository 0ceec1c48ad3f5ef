import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Wrap } from '../../components/layout';
import { OptionGrid } from '../../components/OptionGrid';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseLeaving, takeZero } from '../../store/plan/route/edits';
import { hasLeft } from '../../store/plan/route/legs';
import type { Edit } from '../../store/plan/route/settling';
import { isInTheOpen } from '../../store/plan/route/spot';
import { isWalk } from '../../store/plan/route/walk';
import { selectOptionsOn } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { selectMinute } from '../../store/session/selectors';
import { instantOf } from '../../store/trail/calendar';
import { callSpot, nameZero } from '../ahead/words';
import { formatShortClock } from '../formatTime';
import { LEAVING_OPTIONS } from '../plan/options';
import { WhereNowButton } from '../plan/WhereNow';
import { useUnits } from '../useUnits';
import { ActionRow } from './ActionRow';

type DialogProps = { day: PlanDay; title: string; onClose(): void };

/** Times that have gone are not offered. */
function LeavingDialog({ day, title, onClose }: DialogProps) {
  const now = useAppSelector(selectMinute);
  const dispatch = useAppDispatch();
  const { leg, open } = day;
  const usualHour = useAppSelector(state => state.plan.leavingHour);
  const options = LEAVING_OPTIONS.map(({ value, label }) => ({
    value: instantOf(leg.date, value),
    label,
  })).filter(({ value }) => value >= now);
  function pick(edit: Edit) {
    dispatch(editPlan(edit));
    onClose();
  }
  return (
    <Dialog title={title} onCancel={onClose}>
      <Wrap>
        {open && <Button label="Now" onPress={() => pick(chooseLeaving(leg.date, now))} />}
        {!hasLeft(leg) && instantOf(leg.date, usualHour) >= now && (
          <Button
            mode="text"
            label="The usual time"
            onPress={() => pick(chooseLeaving(leg.date))}
          />
        )}
      </Wrap>
      <OptionGrid
        label="Time of leaving"
        options={options}
        value={leg.departsAt}
        onPick={time => pick(chooseLeaving(leg.date, time))}
      />
    </Dialog>
  );
}

/** The time of leaving and a zero, or on the way, the question in their place. Today's name their spot. */
export function DayControls({ day }: { day: PlanDay }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [isPicking, setPicking] = useState(false);
  const { leg, open } = day;
  const offersZero = useAppSelector(state => selectOptionsOn(state, leg.date).length > 0);
  if (open && isWalk(leg) && (open.isOnTheWay || isInTheOpen(leg.from))) {
    return <WhereNowButton />;
  }
  const setZero = (isZero: boolean) => dispatch(editPlan(takeZero(leg.date, isZero)));
  if (leg.rest === 'zero')
    return <ActionRow title="Walk this day" action="Choose" onPress={() => setZero(false)} />;
  const hasArrived = hasLeft(leg) && !isWalk(leg) && !leg.isCutShort;
  if (hasArrived || leg.rest === 'stillWalking' || (day.endsHike && !isWalk(leg))) return null;

  const leaving = `Leave ${open ? `${callSpot(leg.from, units)} ` : ''}at`;
  const time = isWalk(leg) ? ` ${formatShortClock(leg.departsAt)}` : '…';
  return (
    <>
      <ActionRow title={leaving + time} action="Change" onPress={() => setPicking(true)} />
      {isWalk(leg) && !offersZero && !isInTheOpen(leg.from) && (
        <ActionRow
          title={nameZero(leg, !!open, units)}
          action="Choose"
          onPress={() => setZero(true)}
        />
      )}
      {isPicking && (
        <LeavingDialog day={day} title={`${leaving}…`} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

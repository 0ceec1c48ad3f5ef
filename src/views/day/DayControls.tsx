import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Wrap } from '../../components/layout';
import { OptionGrid } from '../../components/OptionGrid';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseLeaving, takeZero } from '../../store/plan/route/edits';
import { hasLeft } from '../../store/plan/route/legs';
import type { Edit } from '../../store/plan/route/settling';
import { isWalk } from '../../store/plan/route/walk';
import { editPlan } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { instantOf } from '../../store/trail/calendar';
import { isOnKatahdin } from '../../store/trail/way';
import { callSpot } from '../ahead/words';
import { formatShortClock } from '../formatTime';
import { LEAVING_OPTIONS } from '../plan/options';
import { WhereNowButton } from '../plan/WhereNow';
import { useUnits } from '../useUnits';

type Props = { day: PlanDay; now: number };

function LeavingDialog({ day, now, title, onClose }: Props & { title: string; onClose(): void }) {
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

/** Today's name the place that they mean, since the hiker may be far from it by now. */
export function DayControls({ day, now }: Props) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [isPicking, setPicking] = useState(false);
  const { leg, isToday } = day;
  const isZero = leg.rest === 'zero';
  if (day.open?.isOnTheWay)
    return (
      <Wrap>
        <WhereNowButton />
      </Wrap>
    );
  const hasArrived = hasLeft(leg) && !isWalk(leg) && !isZero;
  if (hasArrived || leg.rest === 'stillWalking' || isOnKatahdin(leg.from.mile)) return null;

  const from = callSpot(leg.from, units);
  const leaving = `Leave ${isToday ? `${from} ` : ''}at`;
  const time = isWalk(leg) ? ` ${formatShortClock(leg.departsAt)}` : '…';
  const staying = isToday ? `Take a zero at ${from}` : 'Take a zero';
  return (
    <Wrap>
      {!isZero && (
        <Button icon="clock-outline" label={leaving + time} onPress={() => setPicking(true)} />
      )}
      {(isZero || isWalk(leg)) && (
        <Button
          mode="text"
          label={isZero ? 'Walk this day' : staying}
          onPress={() => dispatch(editPlan(takeZero(leg.date, !isZero)))}
        />
      )}
      {isPicking && (
        <LeavingDialog
          day={day}
          now={now}
          title={`${leaving}…`}
          onClose={() => setPicking(false)}
        />
      )}
    </Wrap>
  );
}

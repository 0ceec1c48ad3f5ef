import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Choice } from '../../components/Choice';
import { Dialog } from '../../components/Dialog';
import { Box } from '../../components/layout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeFirstDay } from '../../store/plan/route/edits';
import { speedOf } from '../../store/plan/route/plan';
import type { Spot } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import { selectFinish, selectWhereabouts } from '../../store/plan/selectors';
import {
  changeDirection,
  editPlan,
  editPlanFurther,
  startAt,
  undoPlanEdit,
} from '../../store/plan/thunks';
import type { Thunk } from '../../store/thunk';
import { laterDate } from '../../store/trail/calendar';
import { DIRECTION_CHOICES, WIND_UNIT_NAMES, withUnit } from '../format';
import { formatTimeOfDay } from '../formatTime';
import { InnerRow } from '../NamedRow';
import { useUnits } from '../useUnits';
import { BringBackPlan } from './BringBackPlan';
import { FinishPage } from './FinishPage';
import { FirstDays } from './FirstDays';
import { figureOfSpeed, nameFirstDay } from './options';
import { SpotField } from './SpotField';
import { UsualDayPage } from './UsualDayPage';
import { WhereNow } from './WhereNow';
import { WHERE_NOW } from './words';

const TITLES = {
  menu: 'Your plan',
  where: WHERE_NOW,
  start: 'Start',
  finish: 'Finish',
  firstDay: 'First day',
  pace: 'Miles a day',
  mph: 'Speed',
  leavingHour: 'Time of leaving',
};

type Page = keyof typeof TITLES;

/** Each change applies at once. Saying where you are also closes the dialog. */
export function PlanDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const plan = useAppSelector(state => state.plan);
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const whereabouts = useAppSelector(selectWhereabouts);
  const finish = useAppSelector(selectFinish);
  const canUndo = useAppSelector(state => state.lastEdit !== null);
  const [page, setPage] = useState<Page>('menu');
  // The first day depends on where the hiker is, so it may have to ask that first.
  const [asking, setAsking] = useState<'asked' | 'answered'>();

  function turnTo(next: Page) {
    const mustAsk = next === 'firstDay' && !whereabouts?.isJustTold && !whereabouts?.isWaiting;
    setAsking(mustAsk ? 'asked' : undefined);
    setPage(next);
  }
  function apply(change: Thunk) {
    dispatch(change);
    turnTo('menu');
  }
  const pickFirstDay = (date: string) =>
    apply((asking ? editPlanFurther : editPlan)(changeFirstDay(date)));
  function start(spot: Spot) {
    dispatch(startAt(spot));
    onClose();
  }

  const firstDay = laterDate(plan.wait?.firstDay ?? today, today);
  const values = {
    start: whereabouts ? nameSpot(whereabouts.spot, units) : 'None',
    finish: finish ? nameSpot(finish, units) : 'None',
    firstDay: nameFirstDay(firstDay, today),
    pace: withUnit(plan.pace, 'mi'),
    mph: withUnit(figureOfSpeed(speedOf(plan), units), WIND_UNIT_NAMES[units.wind]),
    leavingHour: formatTimeOfDay(plan.leavingHour),
  };
  const shown = asking === 'asked' ? 'where' : page;
  const isMenu = page === 'menu';
  const undo = { label: 'Undo change', onPress: () => dispatch(undoPlanEdit()) };
  return (
    <Dialog
      title={TITLES[shown]}
      cancelLabel={isMenu ? 'Done' : 'Cancel'}
      aside={isMenu && canUndo ? undo : undefined}
      onCancel={isMenu ? onClose : () => turnTo('menu')}
    >
      {isMenu && (
        <>
          <Button icon="map-marker" label={WHERE_NOW} onPress={() => turnTo('where')} />
          <Box>
            {(Object.keys(values) as (keyof typeof values)[]).map(key => (
              <InnerRow
                key={key}
                name={TITLES[key]}
                detail={values[key]}
                aria-label={`${TITLES[key]}: ${values[key]}`}
                leadsOn
                onPress={() => turnTo(key)}
              />
            ))}
          </Box>
          <Choice
            label="Direction"
            options={DIRECTION_CHOICES}
            value={direction}
            onChange={chosen => dispatch(changeDirection(chosen))}
          />
          <BringBackPlan />
        </>
      )}
      {shown === 'where' && (
        <WhereNow onAnswered={asking ? () => setAsking('answered') : onClose} />
      )}
      {page === 'start' && <SpotField action="Start" onPick={start} />}
      {page === 'finish' && <FinishPage onApply={apply} />}
      {shown === 'firstDay' && <FirstDays value={firstDay} onPick={pickFirstDay} />}
      {(page === 'pace' || page === 'mph' || page === 'leavingHour') && (
        <UsualDayPage field={page} label={TITLES[page]} onApply={apply} />
      )}
    </Dialog>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../components/Choice';
import { Dialog } from '../../components/Dialog';
import { Glyph } from '../../components/Glyph';
import { Box, Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Heading, Title } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeFirstDay } from '../../store/plan/route/edits';
import { speedOf } from '../../store/plan/route/plan';
import { selectIsAssumed, selectLastStay } from '../../store/plan/selectors';
import type { Spot } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import { changeDirection, editPlan, startAt, undoPlanEdit } from '../../store/plan/thunks';
import type { Thunk } from '../../store/thunk';
import { laterDate } from '../../store/trail/calendar';
import { DIRECTION_CHOICES, withUnit } from '../format';
import { formatTimeOfDay } from '../formatTime';
import { useUnits } from '../useUnits';
import { BringBackPlan } from './BringBackPlan';
import { FinishPage } from './FinishPage';
import { FirstDays } from './FirstDays';
import { nameFirstDay } from './options';
import { SpotField } from './SpotField';
import { UsualDayPage } from './UsualDayPage';
import { WhereNow } from './WhereNow';

const TITLES = {
  menu: 'Your plan',
  start: 'Start',
  finish: 'Finish',
  firstDay: 'First day',
  pace: 'Miles a day',
  mph: 'Speed',
  leavingHour: 'Time of leaving',
};

type Page = keyof typeof TITLES;

function Setting({ name, value, onPress }: { name: string; value: string; onPress(): void }) {
  return (
    <Row aria-label={`${name}: ${value}`} style={styles.setting} onPress={onPress}>
      <Fill>
        <Caption>{name}</Caption>
        <Title>{value}</Title>
      </Fill>
      <Glyph name="chevron-right" />
    </Row>
  );
}

/** Each change applies at once. Saying where you are also closes the dialog. */
export function PlanDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const plan = useAppSelector(state => state.plan);
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const here = useAppSelector(selectLastStay);
  // The toast lies under the dialog, out of reach.
  const canUndo = useAppSelector(state => state.session.toast?.kind === 'planEdited');
  // As it was on opening, so that a change of direction does not move the rows under the finger.
  const [isAssumed] = useState(useAppSelector(selectIsAssumed));
  const [page, setPage] = useState<Page>('menu');

  function apply(change: Thunk) {
    dispatch(change);
    setPage('menu');
  }
  function start(spot: Spot) {
    dispatch(startAt(spot));
    onClose();
  }

  const firstDay = laterDate(plan.wait?.firstDay ?? today, today);
  const values = {
    start: here ? nameSpot(here, units) : 'None',
    finish: plan.finish ? nameSpot(plan.finish, units) : 'None',
    firstDay: nameFirstDay(firstDay, today),
    pace: withUnit(plan.pace, 'mi'),
    mph: withUnit(Number(speedOf(plan).toFixed(2)), 'mph'),
    leavingHour: formatTimeOfDay(plan.leavingHour),
  };
  const isMenu = page === 'menu';
  const undo = { label: 'Undo change', onPress: () => dispatch(undoPlanEdit()) };
  return (
    <Dialog
      title={TITLES[page]}
      cancelLabel={isMenu ? 'Done' : 'Cancel'}
      aside={isMenu && canUndo ? undo : undefined}
      onCancel={isMenu ? onClose : () => setPage('menu')}
    >
      {isMenu && (
        <>
          {isAssumed && <Heading>Where are you now?</Heading>}
          {isAssumed && <WhereNow onDone={onClose} />}
          <Box>
            {(Object.keys(values) as (keyof typeof values)[]).map(key => (
              <Setting
                key={key}
                name={TITLES[key]}
                value={values[key]}
                onPress={() => setPage(key)}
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
      {page === 'start' && (
        <>
          <SpotField action="Start" onPick={start} />
          <Heading>Or say where you are now</Heading>
          <WhereNow onDone={onClose} />
        </>
      )}
      {page === 'finish' && <FinishPage onApply={apply} />}
      {page === 'firstDay' && (
        <FirstDays value={firstDay} onPick={date => apply(editPlan(changeFirstDay(date)))} />
      )}
      {(page === 'pace' || page === 'mph' || page === 'leavingHour') && (
        <UsualDayPage field={page} label={TITLES[page]} onApply={apply} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  setting: { paddingHorizontal: 0, paddingVertical: 6 },
});

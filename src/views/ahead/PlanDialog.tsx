import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Glyph } from '../../components/Glyph';
import { Box, Fill } from '../../components/layout';
import { OptionGrid } from '../../components/OptionGrid';
import { Row } from '../../components/Row';
import { Caption, Heading, Muted, Title } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { speedOf } from '../../store/plan/plan';
import { nameSpot } from '../../store/plan/spotName';
import { selectIsAssumed } from '../../store/plan/selectors';
import type { Spot } from '../../store/plan/spot';
import { changeFinish, changeFirstDay, changeUsualDay, startAt } from '../../store/plan/thunks';
import type { Thunk } from '../../store/thunk';
import { laterDate } from '../../store/trail/calendar';
import { milesAhead } from '../../store/trail/miles';
import { DIRECTION_NAMES, withUnit } from '../format';
import { useUnits } from '../useUnits';
import { BringBackPlan } from './BringBackPlan';
import { firstDayOptions, LEAVING_OPTIONS, MILE_OPTIONS, SPEED_OPTIONS } from './options';
import { SitesAround } from './SitesAround';
import { SpotField } from './SpotField';
import { StartByLocation } from './StartByLocation';
import { formatTimeOfDay } from './words';

const TITLES = {
  menu: 'Your plan',
  start: 'Start',
  finish: 'Finish',
  miles: 'Miles a day',
  speed: 'Speed',
  leaving: 'Time of leaving',
  firstDay: 'First day',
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

/** Each change applies at once. A new start also closes the dialog. */
export function PlanDialog({ here, onClose }: { here: Spot; onClose(): void }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const plan = useAppSelector(state => state.plan);
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const isAssumed = useAppSelector(selectIsAssumed);
  const [page, setPage] = useState<Page>('menu');

  function apply(change: Thunk) {
    dispatch(change);
    setPage('menu');
  }
  function start(spot: Spot) {
    dispatch(startAt(spot));
    onClose();
  }

  const problemWithFinish = ({ mile }: Spot) =>
    milesAhead(here.mile, mile, direction) <= 0 &&
    `That is not ahead of you, going ${DIRECTION_NAMES[direction]}. The direction is in Settings.`;

  const firstDays = firstDayOptions(today);
  const firstDay = laterDate(plan.start?.leaveOn ?? today, today);
  const values = {
    start: nameSpot(here, units),
    finish: plan.finish ? nameSpot(plan.finish, units) : 'None',
    miles: withUnit(plan.pace, 'mi'),
    speed: withUnit(Number(speedOf(plan).toFixed(2)), 'mph'),
    leaving: formatTimeOfDay(plan.leavingHour),
    firstDay: firstDays.find(({ value }) => value === firstDay)?.label ?? firstDay,
  };
  const nearby = (
    <>
      <SitesAround here={here} onPick={start} />
      <StartByLocation onStart={start} />
    </>
  );
  const isMenu = page === 'menu';
  const label = TITLES[page];
  return (
    <Dialog
      title={label}
      cancelLabel={isMenu ? 'Done' : 'Cancel'}
      onCancel={isMenu ? onClose : () => setPage('menu')}
    >
      {isMenu && isAssumed && <Heading>Where are you now?</Heading>}
      {isMenu && isAssumed && nearby}
      {isMenu && (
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
      )}
      {isMenu && <BringBackPlan />}
      {page === 'start' && <SpotField action="Start" readsAhead onPick={start} />}
      {page === 'start' && nearby}
      {page === 'finish' && (
        <SpotField
          action="Finish"
          problemWith={problemWithFinish}
          onPick={finish => apply(changeFinish(finish))}
        />
      )}
      {page === 'finish' && plan.finish && (
        <Button mode="text" label="No finish" onPress={() => apply(changeFinish(null))} />
      )}
      {page === 'miles' && (
        <OptionGrid
          label={label}
          options={MILE_OPTIONS}
          value={plan.pace}
          cellWidth={48}
          onPick={pace => apply(changeUsualDay({ pace }))}
        />
      )}
      {page === 'speed' && (
        <>
          <Muted>Miles an hour on the level, breaks included. Climbs and descents add to it.</Muted>
          <OptionGrid
            label={label}
            options={SPEED_OPTIONS}
            value={speedOf(plan)}
            cellWidth={56}
            onPick={mph => apply(changeUsualDay({ mph }))}
          />
        </>
      )}
      {page === 'leaving' && (
        <OptionGrid
          label={label}
          options={LEAVING_OPTIONS}
          value={plan.leavingHour}
          onPick={leavingHour => apply(changeUsualDay({ leavingHour }))}
        />
      )}
      {page === 'firstDay' && (
        <OptionGrid
          label={label}
          options={firstDays}
          value={firstDay}
          cellWidth={110}
          onPick={date => apply(changeFirstDay(date))}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  setting: { paddingHorizontal: 0, paddingVertical: 6 },
});

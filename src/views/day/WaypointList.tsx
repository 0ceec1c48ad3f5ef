import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseStop } from '../../store/plan/route/edits';
import type { Spot } from '../../store/plan/route/spot';
import { selectWaypointsOn } from '../../store/plan/selectors';
import { editPlan, editPlanFurther } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { forecastsOf } from '../../store/plan/weather/reach';
import type { Waypoint } from '../../store/plan/weather/waypoints';
import { placeWithId } from '../../store/trail/places';
import { TOUCH_TARGET } from '../../styles/theme';
import { usesFallen } from '../ahead/fordWords';
import { Credits, HigherSummits } from '../forecast/Credits';
import { WhereNowDialog } from '../plan/WhereNow';
import { useUnits } from '../useUnits';
import { FordRow, FordsNote, sharedRainOf } from './FordRow';
import { MarkRow } from './MarkRow';
import { RidgeRow } from './RidgeRow';
import { StopRow } from './StopRow';

function keyOf(waypoint: Waypoint, at: number) {
  return waypoint.kind === 'stop' ? `${waypoint.walk.to.siteId} ${waypoint.walk.to.mile}` : at;
}

/** The sites, roads, ridges and fords of a day, in walking order. */
export function WaypointList({ day }: { day: PlanDay }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const { date } = day.leg;
  const [goesFurther, setGoesFurther] = useState(false);
  // Today's stop depends on where the hiker is, so on the way that is asked first.
  const [wanted, setWanted] = useState<Spot>();
  const { waypoints = [], hasFurtherOn } =
    useAppSelector(state => selectWaypointsOn(state, date, goesFurther)) ?? {};
  const fords = waypoints.filter(one => one.kind === 'ford');
  const sharedRain = sharedRainOf(fords, units);

  function choose(stop: Spot) {
    if (day.open?.isOnTheWay) setWanted(stop);
    else dispatch(editPlan(chooseStop(date, stop)));
  }
  function chooseOnceAnswered() {
    setWanted(undefined);
    if (wanted) dispatch(editPlanFurther(chooseStop(date, wanted)));
  }
  function rowOf(waypoint: Waypoint) {
    switch (waypoint.kind) {
      case 'stop':
        return <StopRow waypoint={waypoint} day={day} onChoose={choose} />;
      case 'ridge':
        return <RidgeRow waypoint={waypoint} date={date} />;
      case 'ford':
        return <FordRow waypoint={waypoint} date={date} isRainShared={!!sharedRain} />;
      case 'mark':
        return <MarkRow mark={waypoint} />;
    }
  }
  return (
    <>
      {waypoints.map((waypoint, at) => (
        <Fragment key={keyOf(waypoint, at)}>{rowOf(waypoint)}</Fragment>
      ))}
      {hasFurtherOn && (
        <Button
          mode="text"
          label="Further on"
          style={styles.further}
          onPress={() => setGoesFurther(true)}
        />
      )}
      <FordsNote fords={fords} sharedRain={sharedRain} />
      <HigherSummits
        places={waypoints.flatMap(one =>
          one.kind === 'ridge' ? one.crossing.ridge.highPointIds.map(placeWithId) : [],
        )}
      />
      <Credits
        places={forecastsOf([day]).map(({ placeId }) => placeWithId(placeId))}
        note="Times are estimates, in US Eastern."
        hasFallen={usesFallen(day) || fords.some(({ rain }) => rain)}
      />
      {wanted && (
        <WhereNowDialog onClose={() => setWanted(undefined)} onAnswered={chooseOnceAnswered} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  further: { alignSelf: 'flex-start', paddingLeft: TOUCH_TARGET },
});

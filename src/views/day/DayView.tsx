import { useEffect } from 'react';
import { Divider } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { useAfterDrawing } from '../../components/useAfterDrawing';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWaypointsOn } from '../../store/plan/selectors';
import { readNewsOn } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import { forecastsOf } from '../../store/plan/weather/reach';
import type { Waypoint } from '../../store/plan/weather/waypoints';
import { placeWithId } from '../../store/trail/places';
import { PlanStatus } from '../ahead/PlanStatus';
import { DayAlerts } from '../alerts/AlertList';
import { Credits } from '../forecast/Credits';
import { usePlanUpdates } from '../status/useUpdates';
import { DayFacts } from './DayFacts';
import { DayPicture } from './DayPicture';
import { FordRow } from './FordRow';
import { RidgeAdvice } from './RidgeAdvice';
import { RidgeRow } from './RidgeRow';
import { StopRow } from './StopRow';

const NOTE =
  'Times are estimates from the terrain, in US Eastern. A low is of the night at that site. ' +
  "The thresholds for ridges and fords are this app's own.";

function keyOf(waypoint: Waypoint) {
  if (waypoint.kind === 'ridge') return `ridge ${waypoint.crossing.onMile}`;
  if (waypoint.kind === 'ford') return waypoint.ford.name;
  return `${waypoint.walk.to.siteId} ${waypoint.walk.to.mile}`;
}

type RowProps = { waypoint: Waypoint; day: PlanDay; isFirstRidge: boolean };

function WaypointRow({ waypoint, day, isFirstRidge }: RowProps) {
  const { date } = day.leg;
  switch (waypoint.kind) {
    case 'stop':
      return <StopRow waypoint={waypoint} day={day} />;
    case 'ridge':
      return <RidgeRow waypoint={waypoint} date={date} isFirst={isFirstRidge} />;
    case 'ford':
      return <FordRow waypoint={waypoint} date={date} />;
  }
}

export function DayView({ day, isVisible }: { day: PlanDay; isVisible: boolean }) {
  const { date } = day.leg;
  // The ridges' hours and options fill the first screen, so the list below need not hold it up.
  const hasList = useAfterDrawing(true) ?? day.ridges.length === 0;
  const waypoints = useAppSelector(state => hasList && selectWaypointsOn(state, date)) || [];
  const update = usePlanUpdates(isVisible);
  const dispatch = useAppDispatch();
  // Also for an update that arrives while the day is open.
  useEffect(() => {
    if (isVisible) dispatch(readNewsOn(date));
  }, [dispatch, date, day, isVisible]);
  const firstRidge = waypoints.find(({ kind }) => kind === 'ridge');
  const places = forecastsOf([day]).map(({ placeId }) => placeWithId(placeId));
  return (
    <ShortList
      refreshControl={usePullToUpdate(update)}
      header={
        <>
          <PlanStatus onUpdate={update} />
          <DayPicture day={day} />
          <DayAlerts date={date} />
          {day.ridges.length > 0 && <RidgeAdvice day={day} />}
          <DayFacts day={day} />
          <Divider />
        </>
      }
      rows={waypoints.map(one => (
        <WaypointRow key={keyOf(one)} waypoint={one} day={day} isFirstRidge={one === firstRidge} />
      ))}
      screenful={4}
      footer={
        <Credits
          places={places}
          note={NOTE}
          hasRain={waypoints.some(one => one.kind === 'ford' && one.rain)}
        />
      }
    />
  );
}

import { Divider } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { useAppSelector } from '../../store/hooks';
import type { PlanDay } from '../../store/plan/days';
import type { Leg } from '../../store/plan/legs';
import { forecastsOf } from '../../store/plan/reach';
import { selectWaypointsOn } from '../../store/plan/selectors';
import type { Waypoint } from '../../store/plan/waypoints';
import { placeWithId } from '../../store/trail/places';
import { trailMileOf } from '../../store/trail/way';
import { PlanStatus } from '../ahead/PlanStatus';
import { AlertList } from '../alerts/AlertList';
import { Credits } from '../forecast/Credits';
import { usePlanUpdates } from '../status/useUpdates';
import { DayFacts } from './DayFacts';
import { DayPicture } from './DayPicture';
import { FordRow } from './FordRow';
import { RidgeAdvice } from './RidgeAdvice';
import { RidgeRow } from './RidgeRow';
import { RoadRow } from './RoadRow';
import { SiteRow } from './SiteRow';

const NOTE =
  'Times are estimates from the terrain, in US Eastern. A low is of the night at that site. ' +
  "The thresholds for ridges and fords are this app's own.";

function keyOf(waypoint: Waypoint) {
  if (waypoint.kind === 'ridge') return waypoint.crossing.ridge.name;
  if (waypoint.kind === 'ford') return waypoint.ford.name;
  return `${waypoint.kind} ${waypoint.walk.to.siteId} ${waypoint.walk.to.mile}`;
}

function WaypointRow({ waypoint, day }: { waypoint: Waypoint; day: PlanDay }) {
  const { date } = day.leg;
  switch (waypoint.kind) {
    case 'site':
      return <SiteRow waypoint={waypoint} day={day} />;
    case 'ridge':
      return <RidgeRow waypoint={waypoint} date={date} />;
    case 'ford':
      return <FordRow waypoint={waypoint} date={date} />;
    case 'road':
      return <RoadRow waypoint={waypoint} date={date} />;
  }
}

/** A day with no walk still has a little of the trail. */
function areaOf({ from, to }: Leg) {
  const south = Math.min(trailMileOf(from.mile), trailMileOf(to.mile));
  const north = Math.max(from.mile, to.mile);
  const placeIds = [from.siteId ?? [], to.siteId ?? []].flat();
  return { placeIds, miles: [{ from: south, to: Math.max(north, south + 0.1) }] };
}

export function DayView({ day, isVisible }: { day: PlanDay; isVisible: boolean }) {
  const { date } = day.leg;
  const waypoints = useAppSelector(state => selectWaypointsOn(state, date));
  const update = usePlanUpdates(isVisible);
  const places = forecastsOf([day]).map(({ placeId }) => placeWithId(placeId));
  return (
    <ShortList
      refreshControl={usePullToUpdate(update)}
      header={
        <>
          <DayPicture day={day} />
          <PlanStatus onUpdate={update} />
          <AlertList
            area={areaOf(day.leg)}
            during={{ from: day.before ? 0 : day.leg.departsAt, to: day.leg.endsAt }}
          />
          {day.advice && <RidgeAdvice advice={day.advice} date={date} />}
          <DayFacts day={day} />
          <Divider />
        </>
      }
      rows={waypoints.map(one => (
        <WaypointRow key={keyOf(one)} waypoint={one} day={day} />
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

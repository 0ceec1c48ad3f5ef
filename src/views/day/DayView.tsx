import { FlatList } from 'react-native';
import { Divider } from '../../components/layout';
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
import { Credits, HigherSummits } from '../forecast/Credits';
import { usePlanUpdates } from '../status/useUpdates';
import { DayFacts } from './DayFacts';
import { DayPicture } from './DayPicture';
import { RidgeRow } from './RidgeRow';
import { SiteRow } from './SiteRow';

const NOTE =
  'Times are estimates from the terrain, in US Eastern. A low is of the night at that site.';

const keyOf = (waypoint: Waypoint) =>
  waypoint.kind === 'site'
    ? `${waypoint.walk.to.siteId} ${waypoint.walk.to.mile}`
    : waypoint.crossing.ridge.name;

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
    <FlatList
      data={waypoints}
      initialNumToRender={4}
      keyExtractor={keyOf}
      refreshControl={usePullToUpdate(update)}
      renderItem={({ item }) =>
        item.kind === 'site' ? (
          <SiteRow waypoint={item} day={day} />
        ) : (
          <RidgeRow waypoint={item} date={date} />
        )
      }
      ListHeaderComponent={
        <>
          <DayPicture day={day} />
          <PlanStatus onUpdate={update} />
          <AlertList
            area={areaOf(day.leg)}
            during={{ from: day.before ? 0 : day.leg.departsAt, to: day.leg.endsAt }}
          />
          <DayFacts day={day} />
          <Divider />
        </>
      }
      ListFooterComponent={
        <>
          <HigherSummits places={places} />
          <Credits places={places} note={NOTE} />
        </>
      }
    />
  );
}

import { Muted, Text } from '../../components/Text';
import type { RoadWaypoint } from '../../store/plan/waypoints';
import { formatClockOn } from '../ahead/words';
import { formatDistance, joined, sentence } from '../format';
import { WaypointFrame } from './WaypointFrame';

/** A way off the trail. */
export function RoadRow({
  waypoint: { road, walk },
  date,
}: {
  waypoint: RoadWaypoint;
  date: string;
}) {
  const detail = joined(
    formatDistance(walk.miles),
    formatClockOn(date, walk.arrivesAt),
    road.town && `to ${road.town}`,
  );
  return (
    <WaypointFrame testID="plan-road" label={sentence(road.name, 'road', detail)} icon="car">
      <Text>{road.name}</Text>
      <Muted>{detail}</Muted>
    </WaypointFrame>
  );
}

import { Caption, Muted, Title } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { isRainUnknown } from '../../store/plan/weather/fordings';
import type { FordWaypoint } from '../../store/plan/weather/waypoints';
import { selectMinute } from '../../store/session/selectors';
import { HOUR_MS, startOfHour } from '../../store/trail/calendar';
import { describeRain } from '../ahead/fordWords';
import type { PillWords } from '../forecast/words';
import { formatDistance, joined, sentence } from '../format';
import { formatAge, formatHourOn } from '../formatTime';
import { useUnits } from '../useUnits';
import { WaypointFrame } from './WaypointFrame';

function warningsOf(waypoint: FordWaypoint) {
  const { ford, rain } = waypoint;
  const pills: PillWords[] = [];
  // Dams raise it without any rain.
  if (ford.ferry) pills.push({ text: 'Take the ferry. Never wade', tone: 'error' });
  if (rain?.mayBeHigh) pills.push({ text: 'May be high', tone: 'error' });
  if (isRainUnknown(waypoint)) pills.push({ text: 'Recent rain is unknown', tone: 'warning' });
  if (ford.lostBridge) pills.push({ text: 'Its bridge was reported out', tone: 'warning' });
  return pills;
}

export function FordRow({ waypoint, date }: { waypoint: FordWaypoint; date: string }) {
  const units = useUnits();
  const { ford, at, miles, rain } = waypoint;
  const age = useAppSelector(({ session }) => rain && formatAge(session.now - rain.fetchedAt));
  const now = useAppSelector(selectMinute);
  const when = joined(
    formatDistance(miles),
    `about ${formatHourOn(date, startOfHour(at + HOUR_MS / 2))}`,
  );
  const fallen = rain && describeRain(rain, date, now, units);
  const basis = rain && `A model's estimate, without snowmelt, updated ${age}`;
  const pills = warningsOf(waypoint);
  return (
    <WaypointFrame
      testID="plan-ford"
      label={sentence(
        ford.name,
        'ford',
        when,
        pills.map(({ text }) => text),
        fallen,
        basis,
      )}
      icon="waves"
      tone="rain"
      pills={pills}
    >
      <Title>{ford.name}</Title>
      <Muted>{when}</Muted>
      <Muted tone="text">{fallen}</Muted>
      <Caption>{basis}</Caption>
    </WaypointFrame>
  );
}

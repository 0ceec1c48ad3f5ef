import { Caption, Muted, Title } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { FordWaypoint } from '../../store/plan/waypoints';
import { selectMinute } from '../../store/session/selectors';
import { HOUR_MS, startOfHour } from '../../store/trail/calendar';
import { describeRain } from '../ahead/fordWords';
import { textsOf, type TonedPhrase } from '../ahead/words';
import { formatDistance, joined, sentence } from '../format';
import { formatAge, formatHourOn } from '../formatTime';
import { useUnits } from '../useUnits';
import { WaypointFrame } from './WaypointFrame';

function warningsOf({ ford, rain }: FordWaypoint): TonedPhrase[] {
  // Dams raise it without any rain.
  if (ford.ferry) return [{ text: 'Take the ferry. Never wade', tone: 'error', isHeavy: true }];
  const phrases: TonedPhrase[] = [];
  if (rain?.mayBeHigh) phrases.push({ text: 'May be high', tone: 'error', isHeavy: true });
  if (!rain) phrases.push({ text: 'Recent rain is unknown', tone: 'warning' });
  if (ford.lostBridge) phrases.push({ text: 'Its bridge was reported out', tone: 'warning' });
  return phrases;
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
  const phrases = warningsOf(waypoint);
  return (
    <WaypointFrame
      testID="plan-ford"
      label={sentence(ford.name, 'ford', when, textsOf(phrases), fallen, basis)}
      icon="waves"
      tone="rain"
      phrases={phrases}
    >
      <Title>{ford.name}</Title>
      <Muted>{when}</Muted>
      <Muted tone="text">{fallen}</Muted>
      <Caption>{basis}</Caption>
    </WaypointFrame>
  );
}

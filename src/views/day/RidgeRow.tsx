import { use } from 'react';
import { Muted, Title } from '../../components/Text';
import type { RidgeWaypoint } from '../../store/plan/waypoints';
import { milesBetween } from '../../store/trail/miles';
import { highPointNear } from '../../store/trail/ridges';
import { describeMet, formatClockOn, textsOf } from '../ahead/words';
import { HigherSummits } from '../forecast/Credits';
import { isWet, SKY_NAMES } from '../forecast/words';
import { formatDistance, formatTemp, joined, sentence } from '../format';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';
import { RidgeStrip } from './RidgeStrip';
import { WaypointFrame } from './WaypointFrame';

export function RidgeRow({ waypoint, date }: { waypoint: RidgeWaypoint; date: string }) {
  const units = useUnits();
  const open = use(OpenPlace);
  const { crossing, weather, allDay } = waypoint;
  const { ridge, onAt, offAt, onMile, offMile } = crossing;
  const times = `On ${formatClockOn(date, onAt)}, off ${formatClockOn(date, offAt)}`;
  const length =
    ridge.isPublished && `${formatDistance(milesBetween(onMile, offMile))} in the open`;
  const air = joined(
    weather.lowestF !== null && formatTemp(weather.lowestF, units),
    !isWet(weather) && weather.sky && SKY_NAMES[weather.sky],
    length,
  );
  const thunderChance = allDay.hazards.find(({ kind }) => kind === 'thunder')?.figure;
  const phrases = describeMet(allDay, date, units).map((phrase, at) =>
    at === 0 && thunderChance
      ? { ...phrase, text: `${phrase.text}, about ${thunderChance}%` }
      : phrase,
  );
  const highPoint = highPointNear(ridge, (onMile + offMile) / 2);
  return (
    <WaypointFrame
      testID="plan-ridge"
      label={sentence(
        ridge.name,
        times,
        air,
        phrases.length > 0 && 'On the ridge that day',
        textsOf(phrases),
      )}
      icon="image-filter-hdr"
      tone="accent"
      phrases={phrases}
      footer={
        <>
          <RidgeStrip waypoint={waypoint} date={date} />
          <HigherSummits places={[highPoint]} />
        </>
      }
      onPress={() => open(highPoint.id)}
    >
      <Title>{ridge.name}</Title>
      <Muted>{times}</Muted>
      <Muted>{air}</Muted>
    </WaypointFrame>
  );
}

import { use } from 'react';
import { Glyph } from '../../components/Glyph';
import { Line } from '../../components/layout';
import { Caption, Muted, Title } from '../../components/Text';
import type { RidgeWaypoint } from '../../store/plan/weather/waypoints';
import type { Units } from '../../store/settings/settings';
import { milesBetween } from '../../store/trail/miles';
import { highPointNear } from '../../store/trail/ridges';
import { describeMissing, pillsOf } from '../ahead/pillWords';
import { HigherSummits } from '../forecast/Credits';
import { formatDistance, formatSpeed, formatTemp, formatWind, joined, sentence } from '../format';
import { formatClockOn } from '../formatTime';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';
import { RidgeStrip } from './RidgeStrip';
import { WaypointFrame } from './WaypointFrame';

function describeAir({ air, isOfNow }: RidgeWaypoint, units: Units) {
  return joined(
    `${isOfNow ? 'Now ' : ''}${formatTemp(air.tempF, units)}, feels\u00A0${formatTemp(air.feelsF, units)}`,
    `${formatWind(air, units)}, gusts\u00A0${formatSpeed(air.gustMph, units)}`,
    air.isFoggy && 'in\u00A0fog',
  );
}

type Props = { waypoint: RidgeWaypoint; date: string; isFirst: boolean };

export function RidgeRow({ waypoint, date, isFirst }: Props) {
  const units = useUnits();
  const open = use(OpenPlace);
  const { crossing, allDay } = waypoint;
  const { ridge, onAt, offAt, onMile, offMile } = crossing;
  const times = joined(
    `On ${formatClockOn(date, onAt)}, off ${formatClockOn(date, offAt)}`,
    ridge.isPublished && `${formatDistance(milesBetween(onMile, offMile))} in the open`,
  );
  const air = describeAir(waypoint, units);
  const pills = pillsOf(allDay.hazards, date, units).map((pill, at) => {
    const { kind, figure } = allDay.hazards[at] ?? {};
    return kind === 'thunder' && figure
      ? { ...pill, text: `${pill.text}, about ${figure}%` }
      : pill;
  });
  const missing = describeMissing(allDay, date);
  const highPoint = highPointNear(ridge, (onMile + offMile) / 2);
  return (
    <WaypointFrame
      testID="plan-ridge"
      label={sentence([ridge.name, times, air], pills.length > 0 && 'On the ridge that day', [
        ...pills.map(({ text }) => text),
        missing,
      ])}
      icon="image-filter-hdr"
      tone="accent"
      pills={pills}
      footer={
        <>
          {pills.length > 0 && <RidgeStrip waypoint={waypoint} date={date} />}
          {isFirst && <HigherSummits places={[highPoint]} />}
        </>
      }
      onPress={() => open(highPoint.id)}
    >
      <Line>
        <Title>{ridge.name}</Title>
        <Glyph name="chevron-right" size={20} tone="accent" />
      </Line>
      <Muted>{times}</Muted>
      <Muted>{air}</Muted>
      <Caption tone="warning" heavy>
        {missing}
      </Caption>
    </WaypointFrame>
  );
}

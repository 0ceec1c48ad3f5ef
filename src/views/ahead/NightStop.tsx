import { Line } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { nightWeather } from '../../store/plan/legWeather';
import type { OpensPlace } from '../find/PlaceRow';
import { HazardTags, Tag } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, describeHazard, describeSky } from '../forecast/words';
import { formatDistance, formatMile, formatTemp, joined } from '../format';
import { sentence, spoken } from '../speech';
import { useUnits } from '../useUnits';
import { NO_FORECAST } from './PassedPlace';
import { Waypoint } from './Waypoint';

export function NightStop({
  leg,
  isColdest,
  onOpen,
}: OpensPlace & { leg: Leg; isColdest: boolean }) {
  const units = useUnits();
  const { stop, miles, endsTrail } = leg;
  const forecast = useAppSelector(state => stop && state.forecasts.stored[stop.id]);
  if (!stop) {
    const name = endsTrail
      ? 'End of the trail'
      : `Mile ${formatMile(leg.toMile, units)}, where you start`;
    return (
      <Waypoint
        testID="plan-stop"
        label={sentence(name)}
        miles={miles}
        icon={endsTrail ? 'flag-checkered' : 'tent'}
        name={name}
      />
    );
  }
  const night = nightWeather(leg, forecast);
  const hazards = night?.hazards ?? [];
  const low = night && formatTemp(night.lowF, units);
  const words = night
    ? joined(
        night.lowOf === 'night' ? 'Night' : "Day's low",
        describeSky(night, hazards),
        describeChance(night),
      )
    : NO_FORECAST;
  return (
    <Waypoint
      testID="plan-stop"
      label={sentence(
        stop.name,
        `stop after ${formatDistance(miles)}`,
        words,
        low && `low ${spoken(low)}`,
        isColdest && 'coldest night',
        ...hazards.map(hazard => describeHazard(hazard, units)),
      )}
      miles={miles}
      icon={stop.kind === 'shelter' ? 'home-variant' : 'tent'}
      name={stop.name}
      detail={words}
      figure={
        night && (
          <Line>
            <SkyGlyph sky={night.sky} isNight size={26} />
            <Text variant="titleLarge" tone={isColdest ? 'rain' : 'text'} heavy>
              {low}
            </Text>
          </Line>
        )
      }
      onPress={() => onOpen(stop.id)}
    >
      {isColdest && <Tag tone="rain">Coldest night</Tag>}
      <HazardTags hazards={hazards} units={units} />
    </Waypoint>
  );
}

import { Line } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { passingWeather } from '../../store/plan/legWeather';
import type { Place } from '../../store/trail/places';
import type { OpensPlace } from '../find/PlaceRow';
import { HazardTags } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, describeGusts, describeHazard, SKY_NAMES } from '../forecast/words';
import { formatDistance, formatFeet, formatTemp, formatWind, joined } from '../format';
import { formatHour } from '../formatTime';
import { sentence } from '../speech';
import { useUnits } from '../useUnits';
import { Waypoint } from './Waypoint';

export const NO_FORECAST = 'No forecast for this day';

/** A high point gives the hour of crossing, the weather then, and all that day's hazards there. */
export function PassedPlace({ leg, place, onOpen }: OpensPlace & { leg: Leg; place: Place }) {
  const units = useUnits();
  const forecast = useAppSelector(state => state.forecasts.stored[place.id]);
  const { miles, time, hour, day, isNight } = passingWeather(leg, place, forecast);
  const when = time === null ? 'after midnight' : `about ${formatHour(time)}`;
  const temp = hour && formatTemp(hour.tempF, units);
  const sky = hour?.sky && SKY_NAMES[hour.sky];
  const common = { miles, name: place.name, onPress: () => onOpen(place.id) };

  if (place.kind !== 'highPoint') {
    const figure = day ? joined(time !== null && formatHour(time), temp) : 'No forecast';
    return (
      <Waypoint
        {...common}
        testID="plan-place"
        label={sentence(
          place.name,
          `${formatDistance(miles)} in`,
          when,
          day ? temp : NO_FORECAST,
          sky,
        )}
        icon="circle"
        isQuiet
        figure={
          <Text variant="bodySmall" tone="mutedText">
            {figure}
          </Text>
        }
      />
    );
  }
  const hazards = day?.hazards ?? [];
  const crossing = joined(`Crossing ${when}`, formatFeet(place.elevationFt));
  const weather = hour
    ? joined(sky, describeChance(hour), formatWind(hour, units), describeGusts(hour, units))
    : day
      ? 'No forecast for that hour'
      : NO_FORECAST;
  return (
    <Waypoint
      {...common}
      testID="plan-high-point"
      label={sentence(
        place.name,
        `high point ${formatDistance(miles)} in`,
        crossing,
        temp,
        weather,
        ...hazards.map(hazard => describeHazard(hazard, units)),
      )}
      icon="image-filter-hdr"
      detail={crossing}
      figure={
        hour && (
          <Line>
            <SkyGlyph sky={hour.sky} isNight={isNight} size={26} />
            <Text variant="titleMedium" heavy>
              {temp}
            </Text>
          </Line>
        )
      }
    >
      <Text variant="bodySmall" tone="mutedText">
        {weather}
      </Text>
      <HazardTags hazards={hazards} units={units} />
    </Waypoint>
  );
}

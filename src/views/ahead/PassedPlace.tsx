import { Caption } from '../../components/Text';
import { fallsOf, skyOf } from '../../store/forecasts/falls';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { passingWeather } from '../../store/plan/legWeather';
import type { Place } from '../../store/trail/places';
import { describeChance, describeGusts, NO_FORECAST, SKY_NAMES } from '../forecast/words';
import { formatDistance, formatFeet, formatTemp, formatWind, joined } from '../format';
import { formatHour } from '../formatTime';
import { useUnits } from '../useUnits';
import { Waypoint } from './Waypoint';

/** A high point gives the hour of crossing, the weather then, and all that day's hazards there. */
export function PassedPlace({ leg, place }: { leg: Leg; place: Place }) {
  const units = useUnits();
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const { miles, time, hour, day, isNight } = passingWeather(leg, place, forecast);
  const when = time === null ? 'after midnight' : `about ${formatHour(time)}`;
  const temp = hour && formatTemp(hour.tempF, units);
  const look = hour ? skyOf(fallsOf(hour), hour.cover) : null;
  const sky = look && SKY_NAMES[look];

  if (place.kind !== 'highPoint') {
    const aside = day ? joined(time !== null && formatHour(time), temp) : 'No forecast';
    const speech = [`${formatDistance(miles)} in`, when, day ? temp : NO_FORECAST, sky];
    return <Waypoint testID="plan-place" {...{ place, miles, aside, speech }} />;
  }
  const crossing = joined(`Crossing ${when}`, formatFeet(place.elevationFt));
  const missing = day ? 'No forecast for that hour' : NO_FORECAST;
  const weather = hour ? joined(sky, describeChance(hour)) : missing;
  const wind = hour && joined(formatWind(hour, units), describeGusts(hour, units));
  return (
    <Waypoint
      testID="plan-high-point"
      place={place}
      miles={miles}
      icon="image-filter-hdr"
      speech={[`high point ${formatDistance(miles)} in`, crossing, temp, weather, wind]}
      detail={crossing}
      reading={hour && { ...hour, sky: look, isNight }}
      date={leg.date}
      hazards={day?.hazards}
    >
      <Caption>{weather}</Caption>
      <Caption>{wind}</Caption>
    </Waypoint>
  );
}

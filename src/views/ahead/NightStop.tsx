import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { nightWeather } from '../../store/plan/legWeather';
import { Tag, Tags } from '../forecast/HazardTags';
import { describeChance, describeSky, NO_FORECAST } from '../forecast/words';
import { formatDistance, formatMile, formatTemp, joined, spoken } from '../format';
import { useUnits } from '../useUnits';
import { Waypoint } from './Waypoint';

export function NightStop({ leg, isColdest }: { leg: Leg; isColdest: boolean }) {
  const units = useUnits();
  const { stop, miles, endsTrail } = leg;
  const forecast = useAppSelector(state => stop && selectForecastAt(state, stop.id));
  if (!stop) {
    const start = `Mile ${formatMile(leg.toMile, units)}, where you start`;
    const place = { name: endsTrail ? 'End of the trail' : start };
    const icon = endsTrail ? 'flag-checkered' : 'tent';
    return <Waypoint testID="plan-stop" place={place} miles={miles} icon={icon} />;
  }
  const night = nightWeather(leg, forecast);
  const period = night?.lowOf === 'night' ? 'Night' : "Day's low";
  const words = night
    ? joined(period, describeSky(night, leg.date), describeChance(night))
    : NO_FORECAST;
  const low = night && `low ${spoken(formatTemp(night.lowF, units))}`;
  return (
    <Waypoint
      testID="plan-stop"
      place={stop}
      miles={miles}
      icon={stop.kind === 'shelter' ? 'home-variant' : 'tent'}
      speech={[`stop after ${formatDistance(miles)}`, words, low, isColdest && 'coldest night']}
      detail={words}
      reading={night && { sky: night.sky, isNight: true, tempF: night.lowF }}
      date={leg.date}
      hazards={night?.hazards}
    >
      {isColdest && (
        <Tags>
          <Tag tone="rain" text="Coldest night" />
        </Tags>
      )}
    </Waypoint>
  );
}

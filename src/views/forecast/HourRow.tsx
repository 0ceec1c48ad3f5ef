import { memo } from 'react';
import { Row } from '../../components/Row';
import { useUnits } from '../useUnits';
import type { HourForecast } from '../../store/forecasts/forecast';
import { formatHour, formatTemp } from '../format';
import { sentence, speakSky, speakWind, spoken } from '../speech';
import { WeatherLine } from './WeatherLine';

export const HourRow = memo(({ hour }: { hour: HourForecast }) => {
  const units = useUnits();
  const time = formatHour(hour.hour);
  const temp = formatTemp(hour.tempF, units);
  const label = sentence(time, spoken(temp), speakSky(hour), speakWind(hour, units));
  return (
    <Row testID="hour-row" accessible role="group" aria-label={label}>
      <WeatherLine weather={hour} units={units} title={time} temp={temp} />
    </Row>
  );
});

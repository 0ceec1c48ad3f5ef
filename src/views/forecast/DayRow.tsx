import { memo } from 'react';
import { PressableRow } from '../../components/Row';
import { useUnits } from '../useUnits';
import type { DayForecast } from '../../store/forecasts/forecast';
import { formatDate, formatDay, formatSpeed, formatTemp, weekdayOf } from '../format';
import { sentence, speakHighLow, speakSky, speakWind, spoken } from '../speech';
import { WeatherLine } from './WeatherLine';

interface Props {
  day: DayForecast;
  isToday: boolean;
  onOpen(date: string): void;
}

export const DayRow = memo(({ day, isToday, onOpen }: Props) => {
  const units = useUnits();
  const gusts = formatSpeed(day.gustMph, units);
  const label = sentence(
    isToday && 'Today',
    `${weekdayOf(day.date)} ${formatDate(day.date)}`,
    speakSky(day),
    speakHighLow(day, units),
    speakWind(day, units),
    `gusts ${spoken(gusts)}`,
  );
  return (
    <PressableRow testID="day-row" aria-label={label} onPress={() => onOpen(day.date)}>
      <WeatherLine
        weather={day}
        units={units}
        title={`${isToday ? 'Today · ' : ''}${formatDay(day.date)}`}
        titleTone={isToday ? 'accent' : 'text'}
        temp={formatTemp(day.highF, units)}
        low={formatTemp(day.lowF, units)}
        gusts={gusts}
      />
    </PressableRow>
  );
});

import { memo } from 'react';
import { Column, Stretch, Wrap } from '../components/layout';
import { RowFrame } from '../components/Row';
import { Text } from '../components/Text';
import { useUnits } from '../store/hooks';
import type { HourForecast } from '../store/model/forecast';
import { DASH, formatCompass, formatHour, formatTemp } from './format';
import { sentence, speakSky, speakWind, spoken } from './speech';
import { WeatherGlyph } from './WeatherGlyph';
import { Wind } from './Wind';

export const HourRow = memo(({ hour }: { hour: HourForecast }) => {
  const units = useUnits();
  const time = formatHour(hour.hour);
  const temp = formatTemp(hour.tempF, units);
  const label = sentence(time, spoken(temp), speakSky(hour), speakWind(hour, units));
  return (
    <RowFrame testID="hour-row" accessible role="group" aria-label={label}>
      <Wrap>
        <Column $width={44}>
          <Text tone="mutedText">{time}</Text>
        </Column>
        <WeatherGlyph icon={hour.icon} size={28} />
        <Column $width={40}>
          <Text variant="titleLarge" heavy>
            {temp}
          </Text>
        </Column>

        <Stretch $least={96}>
          <Text tone="mutedText">{hour.conditions ?? DASH}</Text>
        </Stretch>
        <Wind lead={formatCompass(hour.windDirDeg)} mph={hour.windMph} units={units} />
      </Wrap>
    </RowFrame>
  );
});

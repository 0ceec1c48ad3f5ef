import { memo } from 'react';
import styled from 'styled-components/native';
import { Column, Stretch, Wrap } from '../components/layout';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useUnits } from '../store/hooks';
import type { DayForecast } from '../store/model/forecast';
import { space } from '../styles/theme';
import {
  DASH,
  formatCompass,
  formatDate,
  formatDay,
  formatSpeed,
  formatTemp,
  weekdayOf,
} from './format';
import { sentence, speakHighLow, speakSky, speakWind, spoken } from './speech';
import { WeatherGlyph } from './WeatherGlyph';
import { Wind } from './Wind';

interface Props {
  day: DayForecast;
  isToday: boolean;
  onOpen(date: string): void;
}

export const DayRow = memo(({ day, isToday, onOpen }: Props) => {
  const units = useUnits();
  const label = sentence(
    isToday && 'Today',
    `${weekdayOf(day.date)} ${formatDate(day.date)}`,
    speakSky(day),
    speakHighLow(day, units),
    speakWind(day, units),
    `gusts ${spoken(formatSpeed(day.gustMph, units))}`,
  );
  return (
    <Row testID="day-row" label={label} onPress={() => onOpen(day.date)}>
      <WeatherGlyph icon={day.icon} size={32} />
      <Wrap>
        <Stretch $least={84}>
          <Text variant="titleMedium" tone={isToday ? 'accent' : 'text'}>
            {isToday && 'Today · '}
            {formatDay(day.date)}
          </Text>
          <Text tone="mutedText">{day.conditions ?? DASH}</Text>
        </Stretch>
        <Column $width={40}>
          <Text variant="titleLarge" heavy>
            {formatTemp(day.highF, units)}
          </Text>
          <Text variant="titleMedium" tone="mutedText">
            {formatTemp(day.lowF, units)}
          </Text>
        </Column>
        <WindColumn>
          <Wind lead={formatCompass(day.windDirDeg)} mph={day.windMph} units={units} />
          <Wind lead="Gusts" mph={day.gustMph} units={units} tone="mutedText" />
        </WindColumn>
      </Wrap>
    </Row>
  );
});

const WindColumn = styled.View`
  gap: 6px;
  margin-left: ${space.sm}px;
`;

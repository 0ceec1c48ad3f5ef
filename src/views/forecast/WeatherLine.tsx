import styled from 'styled-components/native';
import { Column, Line, Stretch, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Air } from '../../store/forecasts/forecast';
import type { Units } from '../../store/settings/settings';
import type { Tone } from '../../styles/theme';
import { DASH, formatWind } from '../format';
import { WeatherGlyph } from './WeatherGlyph';

interface Props {
  weather: Air;
  units: Units;
  title: string;
  titleTone?: Tone;
  temp: string;
  /** A day's second line of figures. */
  low?: string;
  gusts?: string;
}

/** The columns that a day and an hour share. */
export const WeatherLine = ({ weather, units, title, titleTone, temp, low, gusts }: Props) => (
  <>
    <WeatherGlyph icon={weather.icon} size={32} />
    <Wrap>
      <Stretch $least={72}>
        <Text variant="titleMedium" tone={titleTone}>
          {title}
        </Text>
        <Text tone="mutedText">{weather.conditions?.replaceAll('/', ' / ') ?? DASH}</Text>
      </Stretch>
      <Figures>
        <Column $width={36}>
          <Text variant="titleLarge" heavy>
            {temp}
          </Text>
          {low && (
            <Text variant="titleMedium" tone="mutedText">
              {low}
            </Text>
          )}
        </Column>
        <Column $width={104}>
          <Text style={LEVEL_WITH_TEMP}>{formatWind(weather, units)}</Text>
          {gusts && <Text tone="mutedText">Gusts {gusts}</Text>}
        </Column>
      </Figures>
    </Wrap>
  </>
);

const LEVEL_WITH_TEMP = { paddingVertical: 3 };

const Figures = styled(Line)`
  flex-wrap: wrap;
`;

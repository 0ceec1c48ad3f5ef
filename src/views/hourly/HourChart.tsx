import { Fragment, memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text, type TextProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../../styles/theme';
import { describeChance, HAZARDS } from '../forecast/words';
import { formatTemp } from '../format';
import { formatHour } from '../formatTime';
import { useUnits } from '../useUnits';
import { chartGeometry, type Charted } from './chartGeometry';

function Note({ text, tone = 'mutedText', ...rest }: TextProps & { text: string; tone?: Tone }) {
  const { colors, fonts } = useTheme();
  const face = { fill: colors[tone], fontSize: 12, fontFamily: fonts.default.fontFamily };
  return (
    <Text textAnchor="middle" {...face} {...rest}>
      {text}
    </Text>
  );
}

/** Hidden from screen readers: the rows are its text alternative. */
export const HourChart = memo((charted: Charted) => {
  const { colors } = useTheme();
  const units = useUnits();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const { height, paths, wettest, freezing, extremes, ticks, lanes } = chartGeometry(
    charted,
    width,
  );
  return (
    <View
      aria-hidden
      testID="hour-chart"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Svg width={width} height={height} fill="none">
        <Path d={paths.night} fill={colors.nightShade} />
        <Path d={paths.bars} fill={colors.rain} opacity={0.45} />
        {wettest && <Note {...wettest.at} tone="rain" text={describeChance(wettest.hour)} />}
        {freezing && <Path d={freezing.path} stroke={colors.snow} strokeDasharray="3 4" />}
        {freezing && <Note {...freezing.at} tone="snow" text="Freezing" />}
        <Path d={paths.axes} stroke={colors.outline} />
        <Path d={paths.line} stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
        {extremes.map(({ tempF, dot, at }) => (
          <Fragment key={dot.cx}>
            <Circle {...dot} r={3.5} fill={colors.accent} />
            <Note {...at} {...BOLD} tone="text" fontSize={14} text={formatTemp(tempF, units)} />
          </Fragment>
        ))}
        {ticks.map(({ time, at }) => (
          <Note key={time} {...at} fontSize={11} text={formatHour(time)} />
        ))}
        {lanes.map(({ kind, path, at }) => {
          const { name, tone } = HAZARDS[kind];
          return (
            <Fragment key={kind}>
              <Path d={path} stroke={colors[tone]} strokeWidth={4} />
              <Note {...at} {...BOLD} textAnchor="start" tone={tone} text={name} />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
});

const BOLD = { fontWeight: 'bold' };

import { Fragment, memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Lanes, Note, useChartWidth } from '../forecast/chartParts';
import { describeChance } from '../forecast/words';
import { formatTemp } from '../format';
import { formatHour } from '../formatTime';
import { useUnits } from '../useUnits';
import { chartGeometry, type Charted } from './chartGeometry';

/** Hidden from screen readers: the rows are its text alternative. */
export const HourChart = memo((charted: Charted) => {
  const { colors } = useTheme();
  const units = useUnits();
  const { width, onLayout } = useChartWidth();
  const { height, paths, wettest, freezing, extremes, ticks, lanes } = chartGeometry(
    charted,
    width,
  );
  return (
    <View aria-hidden testID="hour-chart" onLayout={onLayout}>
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
            <Note {...at} heavy tone="text" fontSize={14} text={formatTemp(tempF, units)} />
          </Fragment>
        ))}
        {ticks.map(({ time, at }) => (
          <Note key={time} {...at} fontSize={11} text={formatHour(time)} />
        ))}
        <Lanes lanes={lanes} />
      </Svg>
    </View>
  );
});

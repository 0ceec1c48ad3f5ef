import { Fragment, memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { PlanDay } from '../../store/plan/weather/days';
import { Lanes, Note, useChartWidth } from '../forecast/chartParts';
import { SkyMark } from '../forecast/SkyGlyph';
import { formatFeet, formatTemp } from '../format';
import { formatHour, formatShortClock } from '../formatTime';
import { useUnits } from '../useUnits';
import { pictureGeometry } from './pictureGeometry';

const TEMP_HEIGHT = 14;

type ShowerProps = Record<'columns' | 'streaks' | 'ground' | 'ink', string>;

const Shower = ({ columns, streaks, ground, ink }: ShowerProps) =>
  columns !== '' && (
    <>
      <Path d={columns} fill={ground} />
      <Path d={streaks} stroke={ink} opacity={0.25} />
    </>
  );

/** The day's profile with its weather. Hidden from screen readers: the rows are its text alternative. */
export const DayPicture = memo(({ day }: { day: PlanDay }) => {
  const { colors } = useTheme();
  const units = useUnits();
  const { width, onLayout } = useChartWidth();
  const { height, paths, wet, severe, heights, ridges, leaving, ticks, glyphs, lanes } =
    pictureGeometry(day, width);
  const top = formatFeet(heights.topFt);
  return (
    <View aria-hidden testID="day-picture" onLayout={onLayout}>
      <Svg width={width} height={height} fill="none" strokeLinejoin="round">
        <Path d={paths.night} fill={colors.nightShade} />
        <Shower {...wet} ground={colors.rainGround} ink={colors.rain} />
        <Shower {...severe} ground={colors.errorGround} ink={colors.error} />
        <Path d={paths.ground} fill={colors.terrain} />
        <Path d={paths.trail} stroke={colors.mutedText} strokeWidth={1.5} />
        {ridges.map(({ name, path, at }) => (
          <Fragment key={name}>
            <Path d={path} stroke={colors.blaze} strokeWidth={5} strokeLinecap="round" />
            <Note {...at} heavy tone="text" text={name} />
          </Fragment>
        ))}
        <Path d={paths.tent} fill={colors.accent} />
        <Note {...heights.at} textAnchor="end" fontSize={11} text={`top ${top}`} />
        {glyphs.map(({ from, x, y, sky, isNight, tempF }) => (
          <Fragment key={from}>
            {sky && <SkyMark x={x} y={y - TEMP_HEIGHT} sky={sky} isNight={isNight} />}
            <Note x={x} y={y} heavy tone="text" fontSize={13} text={formatTemp(tempF, units)} />
          </Fragment>
        ))}
        <Note
          {...leaving}
          textAnchor="start"
          fontSize={11}
          text={formatShortClock(day.leg.departsAt)}
        />
        {ticks.map(({ time, at }) => (
          <Note key={time} {...at} fontSize={11} text={formatHour(time)} />
        ))}
        <Lanes lanes={lanes} />
      </Svg>
    </View>
  );
});

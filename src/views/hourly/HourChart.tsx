import { Fragment, memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { FREEZING_F, type Hour } from '../../store/forecasts/forecast';
import type { Hazard } from '../../store/forecasts/hazards';
import type { Sun } from '../../store/forecasts/sun';
import { addDays, HOUR_MS, instantOf } from '../../store/trail/calendar';
import { space, type Tone } from '../../styles/theme';
import { HAZARD_TONES } from '../forecast/HazardTags';
import { describeChance, HAZARD_NAMES } from '../forecast/words';
import { formatTemp } from '../format';
import { formatHour } from '../formatTime';
import { useUnits } from '../useUnits';
import { chartGeometry } from './chartGeometry';

const LANE_HEIGHT = 20;
const MOST_LANES = 3;
const AXIS_HEIGHT = 20;

interface Props {
  date: string;
  /** Without the observed ones. */
  hours: Hour[];
  hazards: Hazard[];
  sun: Sun;
  now?: number;
}

function Label({ tone = 'mutedText', ...rest }: TextProps & { tone?: Tone }) {
  const { colors, fonts } = useTheme();
  return (
    <Text
      fill={colors[tone]}
      fontSize={12}
      fontFamily={fonts.default.fontFamily}
      textAnchor="middle"
      {...rest}
    />
  );
}

/** Hidden from screen readers: the rows are its text alternative. */
export const HourChart = memo(({ date, hours, hazards, sun, now }: Props) => {
  const { colors } = useTheme();
  const units = useUnits();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [from, to] = [instantOf(date, 0), instantOf(addDays(date, 1), 0)];
  const { x, y, barTop, floor, line, extremes, wettest, showsFreezing } = chartGeometry(
    hours,
    from,
    to,
    width,
  );
  const lanes = hazards.filter(({ spans }) => spans.length > 0).slice(0, MOST_LANES);
  const inside = (at: number, margin: number) => Math.min(Math.max(at, margin), width - margin);
  return (
    <View
      aria-hidden
      testID="hour-chart"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Svg width={width} height={floor + AXIS_HEIGHT + lanes.length * LANE_HEIGHT + space.xs}>
        <Path
          d={`M0 0H${x(sun.rise)}V${floor}H0zM${x(sun.set)} 0H${width}V${floor}H${x(sun.set)}z`}
          fill={colors.nightShade}
        />
        <Path
          d={hours
            .map(
              ({ time, chance }) =>
                `M${x(time) + 1} ${floor}V${barTop(chance)}H${x(time + HOUR_MS) - 1}V${floor}z`,
            )
            .join('')}
          fill={colors.rain}
          opacity={0.45}
        />
        {wettest && describeChance(wettest) && (
          <Label
            x={inside(x(wettest.time + HOUR_MS / 2), 44)}
            y={barTop(wettest.chance) - 4}
            tone="rain"
          >
            {describeChance(wettest)}
          </Label>
        )}
        {showsFreezing && (
          <>
            <Line
              x2={width}
              y1={y(FREEZING_F)}
              y2={y(FREEZING_F)}
              stroke={colors.snow}
              strokeDasharray="3 4"
            />
            <Label x={width - space.sm} y={y(FREEZING_F) + 13} textAnchor="end" tone="snow">
              Freezing
            </Label>
          </>
        )}
        {now !== undefined && <Line x1={x(now)} x2={x(now)} y2={floor} stroke={colors.outline} />}
        <Path
          d={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {extremes.map(({ time, tempF }, at) => (
          <Fragment key={time}>
            <Circle cx={x(time)} cy={y(tempF)} r={3.5} fill={colors.accent} />
            <Label
              x={inside(x(time), 18)}
              y={y(tempF) + (at === 0 ? 18 : -8)}
              tone="text"
              fontSize={14}
              fontWeight="bold"
            >
              {formatTemp(tempF, units)}
            </Label>
          </Fragment>
        ))}
        <Line x2={width} y1={floor} y2={floor} stroke={colors.outline} />
        {[3, 6, 9, 12, 15, 18, 21].map(hour => (
          <Label key={hour} x={x(instantOf(date, hour))} y={floor + 15} fontSize={11}>
            {formatHour(instantOf(date, hour))}
          </Label>
        ))}
        {lanes.map(({ kind, spans }, lane) => {
          const top = floor + AXIS_HEIGHT + lane * LANE_HEIGHT;
          return (
            <Fragment key={kind}>
              {spans.map(span => (
                <Rect
                  key={span.from}
                  x={x(span.from)}
                  y={top}
                  width={x(span.to) - x(span.from)}
                  height={4}
                  rx={2}
                  fill={colors[HAZARD_TONES[kind]]}
                />
              ))}
              <Label
                x={Math.min(x(spans[0]?.from ?? from), width - 92)}
                y={top + 16}
                textAnchor="start"
                tone={HAZARD_TONES[kind]}
                fontWeight="bold"
              >
                {HAZARD_NAMES[kind]}
              </Label>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
});

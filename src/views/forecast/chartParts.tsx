import { Fragment, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Path, Text, type TextProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../../styles/theme';
import { FONT_FAMILY } from '../../styles/type';
import type { Lane } from './lanes';
import { HAZARD_TONES, nameHazard } from './words';

/** The window's, until the chart has been laid out. */
export function useChartWidth() {
  const [width, setWidth] = useState(useWindowDimensions().width);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return { width, onLayout };
}

type NoteProps = TextProps & { text: string; tone?: Tone; heavy?: boolean };

export function Note({ text, tone = 'mutedText', heavy, ...rest }: NoteProps) {
  const { colors } = useTheme();
  const face = { fill: colors[tone], fontSize: 12, fontFamily: FONT_FAMILY };
  return (
    <Text textAnchor="middle" fontWeight={heavy ? 'bold' : 'normal'} {...face} {...rest}>
      {text}
    </Text>
  );
}

export function Lanes({ lanes }: { lanes: Lane[] }) {
  const { colors } = useTheme();
  return lanes.map(({ kind, path, at }) => {
    const tone = HAZARD_TONES[kind];
    return (
      <Fragment key={kind}>
        <Path d={path} stroke={colors[tone]} strokeWidth={4} />
        <Note {...at} heavy textAnchor="start" tone={tone} text={nameHazard(kind)} />
      </Fragment>
    );
  });
}

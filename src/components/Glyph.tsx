import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, type SvgProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';
import outlines from './glyphs.json';

export type GlyphName = keyof typeof outlines;

type Props = Pick<SvgProps, 'testID'> & { name: GlyphName; size?: number; tone?: Tone };

/** A decorative icon from Material Design Icons: the text beside it carries its meaning. */
export const Glyph = memo(({ name, size = 24, tone = 'mutedText', testID }: Props) => (
  <Svg
    aria-hidden
    testID={testID}
    width={size}
    height={size}
    viewBox="0 0 24 24"
    style={styles.rigid}
  >
    <Path d={outlines[name]} fill={useTheme().colors[tone]} />
  </Svg>
));

const styles = StyleSheet.create({
  rigid: { flexShrink: 0 },
});

import memoize from 'lodash/memoize';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MD3LightTheme, type MD3TypescaleKey } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';

interface Props extends TextProps {
  variant?: `${MD3TypescaleKey}`;
  tone?: Tone;
  heavy?: boolean;
}

// Made once for each look: Paper's Text rebuilds its style on every row.
const styleOf = memoize(
  (variant: `${MD3TypescaleKey}`, color: string, heavy: boolean) =>
    StyleSheet.create({
      text: {
        ...MD3LightTheme.fonts[variant],
        ...(heavy && { fontWeight: '700' }),
        color,
        fontVariant: ['tabular-nums'],
        flexShrink: 1,
      },
    }).text,
  (...look) => look.join(),
);

/** Material type in a palette colour, with figures of equal width. */
export function Text({
  variant = 'bodyMedium',
  tone = 'text',
  heavy = false,
  style,
  ...rest
}: Props) {
  return <NativeText style={[styleOf(variant, useTheme().colors[tone], heavy), style]} {...rest} />;
}

import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';

type Props = ComponentProps<typeof PaperText> & { tone?: Tone; heavy?: boolean };

/** Material type in a palette colour, with figures of equal width. */
export function Text({ variant = 'bodyMedium', tone = 'text', heavy, style, ...rest }: Props) {
  const color = useTheme().colors[tone];
  return (
    <PaperText
      variant={variant}
      style={[styles.text, heavy && styles.heavy, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  heavy: { fontWeight: '700' },
});

import { createContext, use, useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';
import { FONT_FAMILY, TYPE_SCALE } from '../styles/type';
import { Box, Fill } from './layout';

type Props = TextProps & { tone?: Tone; heavy?: boolean };

type BarProps = ComponentProps<typeof Box> & { as?: typeof Box };

const MostGrowth = createContext<number | undefined>(undefined);

/** The words of a bar, which limit their growth to leave room for the page. */
export const BarWords = ({ as: Frame = Fill, ...props }: BarProps) => (
  <MostGrowth value={1.2}>
    <Frame testID="fixed-bar" {...props} />
  </MostGrowth>
);

/** Material type in a palette colour, with figures of equal width. Empty text takes no room. */
function textIn(variant: keyof typeof TYPE_SCALE, usual: Props = {}) {
  const { face, bold } = StyleSheet.create({
    face: {
      ...TYPE_SCALE[variant],
      fontFamily: FONT_FAMILY,
      fontVariant: ['tabular-nums'],
      flexShrink: 1,
    },
    bold: { fontWeight: '700' },
  });
  return function Type({ tone = usual.tone, heavy = usual.heavy, style, ...rest }: Props) {
    const look = [face, useTheme().inks[tone ?? 'text'], heavy && bold, style];
    const props = { role: usual.role, maxFontSizeMultiplier: use(MostGrowth), ...rest };
    return rest.children ? <NativeText style={look} {...props} /> : null;
  };
}

export const Headline = textIn('titleLarge', { heavy: true });
export const Heading = textIn('labelLarge', { tone: 'accent', heavy: true, role: 'heading' });
export const Title = textIn('titleMedium');
export const Figure = textIn('titleMedium', { heavy: true });
export const Label = textIn('labelLarge');
export const Strong = textIn('labelLarge', { heavy: true });
export const Text = textIn('bodyMedium');
export const Muted = textIn('bodyMedium', { tone: 'mutedText' });
export const Caption = textIn('bodySmall', { tone: 'mutedText' });

type AnnouncedProps = Props & { as?: typeof Text; children?: string | false };

/** Spoken as soon as it appears. Live regions do nothing on iOS, so phones are told outright. */
export function Announced({ as: Face = Text, ...props }: AnnouncedProps) {
  useEffect(() => {
    if (props.children) AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Face role="alert" {...props} />;
}

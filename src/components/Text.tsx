import { useEffect } from 'react';
import { AccessibilityInfo, Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';
import { FONT_FAMILY, TYPE_SCALE } from '../styles/type';

type Props = TextProps & { tone?: Tone; heavy?: boolean };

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
    return rest.children ? <NativeText role={usual.role} style={look} {...rest} /> : null;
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

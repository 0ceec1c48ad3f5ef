import type { ComponentProps } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { TOUCH_TARGET, type Tone } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { useSingleTap } from './singleTap';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tonal by default: a filled button would be a light surface at night. */
export const Button = ({ onPress, ...rest }: ComponentProps<typeof PaperButton>) => (
  <PaperButton
    mode="contained-tonal"
    contentStyle={styles.target}
    accessibilityLabel={typeof rest.children === 'string' ? rest.children : undefined}
    onPress={useSingleTap(onPress)}
    {...rest}
  />
);

interface IconButtonProps {
  icon: GlyphName;
  label: string;
  tone?: Tone;
  repeats?: boolean;
  onPress(): void;
}

export const IconButton = ({ icon, label, tone, ...rest }: IconButtonProps) => (
  <Touchable aria-label={label} style={styles.icon} {...rest}>
    <Glyph name={icon} tone={tone} />
  </Touchable>
);

export const Link = ({ url, children }: { url: string; children: string }) => (
  <Touchable role="link" style={styles.link} onPress={() => Linking.openURL(url)}>
    <Text variant="bodySmall" tone="accent" style={styles.underlined}>
      {children}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

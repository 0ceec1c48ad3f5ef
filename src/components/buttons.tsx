import type { ComponentProps } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
  TouchableRipple,
} from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { TOUCH_TARGET, type Tone } from '../styles/theme';
import type { GlyphName } from './Glyph';
import { Text } from './Text';

/** Tonal by default: a filled button would be a light surface at night. */
export const Button = (props: ComponentProps<typeof PaperButton>) => (
  <PaperButton mode="contained-tonal" contentStyle={styles.target} {...props} />
);

interface IconButtonProps {
  icon: GlyphName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

export const IconButton = ({ icon, label, tone = 'mutedText', onPress }: IconButtonProps) => (
  <PaperIconButton
    icon={icon}
    iconColor={useTheme().colors[tone]}
    accessibilityLabel={label}
    style={styles.icon}
    onPress={onPress}
  />
);

export const Link = ({ url, children }: { url: string; children: string }) => (
  <TouchableRipple role="link" style={styles.link} onPress={() => Linking.openURL(url)}>
    <Text tone="accent" style={styles.underlined}>
      {children}
    </Text>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

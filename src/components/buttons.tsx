import type { ComponentProps } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { space, TOUCH_TARGET, type Tone } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Line } from './layout';
import { useSingleTap } from './singleTap';
import { Caption, Label } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonProps = Omit<ComponentProps<typeof PaperButton>, 'children'> & { label: string };
type IconButtonProps = TouchableProps & { label: string; icon: GlyphName; tone?: Tone };
type ChipProps = TouchableProps & { label: string; icon?: GlyphName; textLimit?: number };

/** Tonal by default: a filled button would be a light surface at night. */
export const Button = ({ label, onPress, ...rest }: ButtonProps) => (
  <PaperButton
    mode="contained-tonal"
    contentStyle={styles.target}
    accessibilityLabel={label}
    onPress={useSingleTap(onPress)}
    {...rest}
  >
    {label}
  </PaperButton>
);

export const IconButton = ({ icon, label, tone, ...rest }: IconButtonProps) => (
  <Touchable aria-label={label} style={styles.icon} {...rest}>
    <Glyph name={icon} tone={tone} />
  </Touchable>
);

/** A small button on the top band, within a target of full size. */
export function Chip({ label, icon, textLimit, ...rest }: ChipProps) {
  const borderColor = useTheme().colors.outline;
  return (
    <Touchable aria-label={label} {...rest}>
      <Line style={[styles.chip, { borderColor }]}>
        {icon && <Glyph name={icon} tone="blaze" size={18} />}
        <Label tone="onBand" maxFontSizeMultiplier={textLimit}>
          {label}
        </Label>
      </Line>
    </Touchable>
  );
}

export const Link = ({ url, text }: { url: string; text: string }) => (
  <Touchable role="link" onPress={() => Linking.openURL(url)}>
    <Caption tone="accent" style={styles.underlined}>
      {text}
    </Caption>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  icon: { borderRadius: 10, alignItems: 'center' },
  chip: { gap: space.xs, padding: 10, paddingVertical: 6, borderWidth: 1, borderRadius: 8 },
  underlined: { textDecorationLine: 'underline' },
});

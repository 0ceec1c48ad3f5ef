import { Linking, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space, type Tone } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Line } from './layout';
import { Caption, Label } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonProps = TouchableProps & {
  label: string;
  icon?: GlyphName;
  mode?: 'tonal' | 'outlined' | 'text';
};
type IconButtonProps = TouchableProps & { label: string; icon: GlyphName; tone?: Tone };
type ChipProps = TouchableProps & { label: string; icon?: GlyphName };

/** Material's button. Tonal by default: a filled one would be light at night. */
export function Button({ label, icon, mode = 'tonal', style, ...rest }: ButtonProps) {
  const { colors, grounds } = useTheme();
  const looks = {
    tonal: grounds.accentGround,
    outlined: [styles.outlined, { borderColor: colors.outline }],
    text: null,
  };
  const tone = mode === 'tonal' ? 'onAccentGround' : 'accent';
  return (
    <Touchable aria-label={label} style={[styles.button, looks[mode], style]} {...rest}>
      {icon && <Glyph name={icon} tone={tone} size={18} />}
      <Label tone={tone}>{label}</Label>
    </Touchable>
  );
}

export const IconButton = ({ icon, label, tone, ...rest }: IconButtonProps) => (
  <Touchable aria-label={label} style={styles.icon} {...rest}>
    <Glyph name={icon} tone={tone} />
  </Touchable>
);

/** A small button on the top band, within a target of full size. */
export function Chip({ label, icon, ...rest }: ChipProps) {
  const borderColor = useTheme().colors.outline;
  return (
    <Touchable aria-label={label} {...rest}>
      <Line style={[styles.chip, { borderColor }]}>
        {icon && <Glyph name={icon} tone="blaze" size={18} />}
        <Label tone="onBand">{label}</Label>
      </Line>
    </Touchable>
  );
}

export const WebLink = ({ url, text }: { url: string; text: string }) => (
  <Touchable role="link" onPress={() => Linking.openURL(url)}>
    <Caption tone="accent" style={styles.underlined}>
      {text}
    </Caption>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: 10,
  },
  outlined: { borderWidth: 1 },
  icon: { borderRadius: 10, alignItems: 'center' },
  chip: { gap: space.xs, padding: 10, paddingVertical: 6, borderWidth: 1, borderRadius: 8 },
  underlined: { textDecorationLine: 'underline' },
});

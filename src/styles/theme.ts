import { DarkTheme, DefaultTheme as LightTheme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { dayPalette, nightPalette, type Palette } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TOUCH_TARGET = 48;
/** Bars that do not scroll limit their text's growth, to leave room for the page. */
export const BAR_TEXT = { maxFontSizeMultiplier: 1.2 };

/** Fills the Material roles that the app's Paper controls use. A new control may need more. */
function createTheme(base: MD3Theme, navigation: typeof LightTheme, palette: Palette) {
  const { background, raised, text, accent, accentGround, onAccentGround } = palette;
  return {
    ...base,
    mode: 'exact' as const,
    roundness: 2,
    /** The size of the user's text, which can change while the app runs. */
    fontScale: 1,
    navigation: { ...navigation, colors: { ...navigation.colors, background } },
    inks: StyleSheet.create(mapValues(palette, color => ({ color }))),
    grounds: StyleSheet.create(mapValues(palette, backgroundColor => ({ backgroundColor }))),
    colors: {
      ...base.colors,
      ...palette,
      primary: accent,
      secondaryContainer: accentGround,
      onSecondaryContainer: onAccentGround,
      surface: background,
      surfaceVariant: raised,
      onBackground: text,
      onSurface: text,
      onSurfaceVariant: palette.mutedText,
      outlineVariant: palette.rule,
      // Toasts stay dark at night, where Material would invert them.
      inverseSurface: base.dark ? palette.rule : palette.band,
      elevation: { ...mapValues(base.colors.elevation, () => raised), level0: 'transparent' },
    },
  };
}

export type Tone = keyof Palette;

export const dayTheme = createTheme(MD3LightTheme, LightTheme, dayPalette);
export const nightTheme = createTheme(MD3DarkTheme, DarkTheme, nightPalette);

declare module 'styled-components/native' {
  export interface DefaultTheme extends ReturnType<typeof createTheme> {}
}

import { DarkTheme, DefaultTheme as LightTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { dayPalette, nightPalette, type Palette } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TOUCH_TARGET = 48;
/** Bars that do not scroll limit their text's growth, to leave room for the page. */
export const BAR_TEXT = { maxFontSizeMultiplier: 1.2 };

/** Fills the Material roles that the app's Paper controls use. A new control may need more. */
function createTheme(base: MD3Theme, palette: Palette) {
  const { background, raised, text, accent, accentGround, onAccentGround } = palette;
  return {
    ...base,
    mode: 'exact' as const,
    roundness: 2,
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
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

type AppTheme = ReturnType<typeof createTheme>;
export type Tone = keyof Palette;

export const dayTheme = createTheme(MD3LightTheme, dayPalette);
export const nightTheme = createTheme(MD3DarkTheme, nightPalette);

export function navigationThemeOf({ dark, colors }: AppTheme) {
  const base = dark ? DarkTheme : LightTheme;
  return { ...base, colors: { ...base.colors, background: colors.background } };
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends AppTheme {}
}

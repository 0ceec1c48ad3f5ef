import { DarkTheme, DefaultTheme as LightTheme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { dayPalette, nightPalette, type Palette } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const TOUCH_TARGET = 48;

/**
 * For a part of a wrapping row that takes the spare width, and needs at least this much. It must
 * not shrink: Yoga drops the basis of a row's only flexible child if that both grows and shrinks.
 */
export const growingFrom = (flexBasis: number) =>
  ({ flexGrow: 1, flexShrink: 0, flexBasis, maxWidth: '100%' }) as const;

function createTheme(navigation: typeof LightTheme, colors: Palette) {
  return {
    colors,
    /** Each colour as a style: for text, and for what lies behind it. */
    inks: StyleSheet.create(mapValues(colors, color => ({ color }))),
    grounds: StyleSheet.create(mapValues(colors, backgroundColor => ({ backgroundColor }))),
    lines: StyleSheet.create({ under: { borderBottomColor: colors.rule } }),
    navigation: { ...navigation, colors: { ...navigation.colors, background: colors.background } },
    /** The size of the user's text, which can change while the app runs. */
    fontScale: 1,
  };
}

export type Tone = keyof Palette;

export const dayTheme = createTheme(LightTheme, dayPalette);
export const nightTheme = createTheme(DarkTheme, nightPalette);

declare module 'styled-components/native' {
  export interface DefaultTheme extends ReturnType<typeof createTheme> {}
}

import memoize from 'lodash/memoize';
import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Turns a width into one that grows with the user's text. */
type ForText = (width: number) => number;

/** A hook for a style sheet that has such widths. */
export function stylesForText<Sheet extends Record<string, TextStyle>>(
  create: (forText: ForText) => Sheet,
) {
  const sheetAt = memoize((fontScale: number) =>
    StyleSheet.create(create(width => width * fontScale)),
  );
  // Made at load, like any other sheet, rather than during the tap that first needs it.
  sheetAt(PixelRatio.getFontScale());
  return function useStyles() {
    return sheetAt(useTheme().fontScale);
  };
}

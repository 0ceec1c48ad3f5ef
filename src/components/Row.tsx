import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { Touchable } from './Touchable';

// Plain styles, since rows are drawn by the dozen.
const useRowStyle = () => [styles.row, { borderBottomColor: useTheme().colors.rule }];

export const Row = ({ style, ...rest }: ViewProps) => (
  <View style={[useRowStyle(), style]} {...rest} />
);

export const PressableRow = ({ style, ...rest }: ComponentProps<typeof Touchable>) => (
  <Touchable style={[useRowStyle(), style]} {...rest} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: TOUCH_TARGET + space.sm,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
  },
});

import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A list's row, which is a button if it has something to do. */
export function Row({ style, ...rest }: TouchableProps & ViewProps) {
  const look = [styles.row, useTheme().lines.under, style];
  return rest.onPress ? <Touchable style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    minHeight: TOUCH_TARGET + space.sm,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
  },
});

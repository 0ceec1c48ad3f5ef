import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { pressedVeil } from '../styles/palettes';
import { TOUCH_TARGET } from '../styles/theme';
import { useSingleTap } from './singleTap';

const RIPPLE = { color: pressedVeil };

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A target for a thumb that shows its press. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const singleTap = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={singleTap}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: Platform.OS === 'android' ? {} : { backgroundColor: pressedVeil },
});

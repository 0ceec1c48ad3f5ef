import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { pressedVeil } from '../styles/palettes';
import { TOUCH_TARGET } from '../styles/theme';
import { useSingleTap } from './singleTap';

const RIPPLE = { color: pressedVeil };

export interface TouchableProps extends Omit<PressableProps, 'style'>, Pick<ViewProps, 'style'> {
  /** For a control that is meant to be tapped quickly, such as a stepper. */
  repeats?: boolean;
}

/** A target for a thumb that shows its press. Paper's costs too much to put on every row. */
export function Touchable({ style, onPress, repeats, ...rest }: TouchableProps) {
  const singleTap = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={repeats ? onPress : singleTap}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: Platform.OS === 'android' ? {} : { backgroundColor: pressedVeil },
});

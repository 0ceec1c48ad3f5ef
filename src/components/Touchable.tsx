import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { pressedVeil } from '../styles/palettes';
import { useSingleTap } from './singleTap';

const RIPPLE = { color: pressedVeil };
const PRESSED = Platform.OS === 'android' ? null : { backgroundColor: pressedVeil };

interface Props extends Omit<PressableProps, 'style'>, Pick<ViewProps, 'style'> {
  /** For a control that is meant to be tapped quickly, such as a stepper. */
  repeats?: boolean;
}

/** A pressable that shows its press. Paper's costs too much to put on every row. */
export function Touchable({ style, onPress, repeats, ...rest }: Props) {
  const singleTap = useSingleTap(onPress);
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      style={({ pressed }) => [style, pressed && PRESSED]}
      onPress={repeats ? onPress : singleTap}
      {...rest}
    />
  );
}

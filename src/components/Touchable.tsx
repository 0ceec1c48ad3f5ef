import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { pressedVeil } from '../styles/palettes';

const RIPPLE = { color: pressedVeil };
const PRESSED = Platform.OS === 'android' ? null : { backgroundColor: pressedVeil };

/** A pressable that shows its press. Paper's costs too much to put on every row. */
export const Touchable = ({ style, ...rest }: PressableProps & Pick<ViewProps, 'style'>) => (
  <Pressable
    role="button"
    android_ripple={RIPPLE}
    style={({ pressed }) => [style, pressed && PRESSED]}
    {...rest}
  />
);

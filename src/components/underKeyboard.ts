import { Keyboard, Platform, type ScrollViewProps } from 'react-native';

type KeyboardProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'onTouchMove'
>;

/** For a list below a field: a row takes the first tap, and a drag puts the keyboard away. */
export const UNDER_KEYBOARD: KeyboardProps = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select<KeyboardProps>({
    // In a browser, "on-drag" also answers the scrolls that a list makes to hold its place.
    web: { onTouchMove: Keyboard.dismiss },
    default: { keyboardDismissMode: 'on-drag' },
  }),
};

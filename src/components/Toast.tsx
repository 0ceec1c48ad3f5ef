import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../styles/theme';
import { Line } from './layout';
import { Announced, Strong } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 5000;
const SHOWN_WITH_UNDO_MS = 10_000;

type Props = { message: string; onUndo?(): void; onDismiss(): void };

/** Lies over the bottom of its parent. */
export function Toast({ message, onUndo, onDismiss }: Props) {
  const shownMs = onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS;
  useEffect(() => {
    const timer = setTimeout(onDismiss, shownMs);
    return () => clearTimeout(timer);
  }, [message, shownMs, onDismiss]);
  return (
    <Line testID="toast" ground="toast" style={styles.frame}>
      <Announced tone="onBand" style={styles.message}>
        {message}
      </Announced>
      {onUndo && (
        <Touchable onPress={onUndo}>
          <Strong tone="blaze">Undo</Strong>
        </Touchable>
      )}
    </Line>
  );
}

const TWO_LINES = 48;

/** For the foot of a list, so that Undo lies on no row's button. */
export const ToastRoom = () => (
  <View style={{ height: TWO_LINES * useWindowDimensions().fontScale + 2 * space.lg + space.sm }} />
);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    left: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: 8,
  },
  message: { flex: 1, paddingVertical: 14 },
});

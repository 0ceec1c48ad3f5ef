import { useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';
import { Strong } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;
const SWIPE_SLOP = 10;
const SLIDE = { duration: 150, useNativeDriver: Platform.OS !== 'web' };

export type SwipeAction = { label: string; tone: Tone; ground: Tone; onPress(): void };

interface Props {
  actions: SwipeAction[];
  /** A row that is being swiped must ignore presses, or the end of the swipe would open it. */
  children(isSwiped: boolean): ReactNode;
}

/** A swipe, or a keyboard's focus, uncovers the actions: a slip of the thumb loses nothing. */
export function SwipeRow({ actions, children }: Props) {
  const { grounds, fontScale } = useTheme();
  const actionWidth = ACTION_WIDTH * Math.min(fontScale, 1.5);
  const width = actions.length * actionWidth;
  const [shift] = useState(() => new Animated.Value(0));
  const [unshift] = useState(() => Animated.multiply(shift, -1));
  const [isOpen, setOpen] = useState(false);
  const [isDragged, setDragged] = useState(false);
  const shiftBy = (drag: number) => Math.min(Math.max((isOpen ? -width : 0) + drag, -width), 0);

  function settle(open: boolean) {
    setOpen(open);
    Animated.timing(shift, { toValue: open ? -width : 0, ...SLIDE }).start(() => setDragged(false));
  }
  const pan = usePanGesture({
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onActivate: () => setDragged(true),
    onUpdate: ({ translationX }) => shift.setValue(shiftBy(translationX)),
    onDeactivate: ({ translationX, canceled }) =>
      settle(canceled || Math.abs(translationX) < actionWidth / 2 ? isOpen : translationX < 0),
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={[styles.front, grounds.background, { transform: [{ translateX: shift }] }]}
        >
          {/* Only its edge slides, so that the row's name stays in view. */}
          <Animated.View style={{ transform: [{ translateX: unshift }] }}>
            {children(isDragged)}
          </Animated.View>
          {isOpen && !isDragged && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="swiped-row"
              style={StyleSheet.absoluteFill}
              onPress={() => settle(false)}
            />
          )}
        </Animated.View>
      </GestureDetector>
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, tone, ground, onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, grounds[ground], { width: actionWidth }]}
            onFocus={() => settle(true)}
            onBlur={() => settle(false)}
            onPress={() => {
              settle(false);
              onPress();
            }}
          >
            <Strong tone={tone} maxFontSizeMultiplier={1.5}>
              {label}
            </Strong>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  front: { zIndex: 1, overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row', zIndex: 0 },
  action: { alignItems: 'center' },
});

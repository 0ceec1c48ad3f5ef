import { createContext, use, useRef, type PropsWithChildren } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_SLOP = 32;

type Press = (event: GestureResponderEvent) => void;
type Tap = { x: number; y: number; at: number };

const LastTap = createContext<{ current: Tap | null }>({ current: null });

export const SingleTapProvider = ({ children }: PropsWithChildren) => (
  <LastTap value={useRef<Tap>(null)}>{children}</LastTap>
);

/** Ignores the second half of a double tap, whatever has come to lie under the finger. */
export function useSingleTap(onPress?: Press | null): Press {
  const lastTap = use(LastTap);
  return event => {
    // A keyboard or a screen reader presses with no position, and in a browser with no native event.
    const { pageX: x, pageY: y } = event.nativeEvent ?? {};
    const last = lastTap.current;
    const isSecondHalf =
      last !== null &&
      Math.abs(event.timeStamp - last.at) < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_SLOP;
    if (isSecondHalf) return;
    lastTap.current = x || y ? { x, y, at: event.timeStamp } : null;
    onPress?.(event);
  };
}

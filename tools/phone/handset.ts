import type { Platform } from '../releaseBundle';

/** A phone's make and its owner's settings. Lengths are in dp. */
export interface Handset {
  os: Platform;
  width: number;
  height: number;
  fontScale: number;
  scheme: 'light' | 'dark';
  /** The status bar and the home bar. */
  insets: { top: number; bottom: number };
}

export const PIXELS_PER_DP = 3;
export const KEYBOARD_HEIGHT = 290;

export const USUAL_HANDSET: Handset = {
  os: 'android',
  width: 390,
  height: 844,
  fontScale: 1,
  scheme: 'light',
  insets: { top: 24, bottom: 16 },
};

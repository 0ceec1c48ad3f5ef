import { memo } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Sky } from '../../store/forecasts/falls';
import type { Tone } from '../../styles/theme';

// Drawn on a 32-unit square, in solid shapes: outlines all look alike at a glance.
const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const cloud = (x: number, y: number) =>
  `M${x} ${y}a5.2 5.2 0 0 1 -.6 -10.4a7.4 7.4 0 0 1 14.2 -1.2a5.8 5.8 0 0 1 1 11.6z`;
const flake = (x: number, y: number) =>
  `M${x} ${y - 3.4}v6.8M${x - 3} ${y - 1.7}l6 3.4M${x - 3} ${y + 1.7}l6 -3.4`;

type Shape = [path: string, tone: Tone, strokeWidth?: number];

const SQUARE = 32;
const USUAL_SIZE = 28;
const HIGH_CLOUD: Shape = [cloud(8.5, 19), 'cloud'];
const LOW_CLOUD: Shape = [cloud(11, 27), 'cloud'];
const RAYS =
  'M16 2v3M16 27v3M2 16h3M27 16h3M6.1 6.1l2.1 2.1M23.8 23.8l2.1 2.1M6.1 25.9l2.1 -2.1M23.8 8.2l2.1 -2.1';

const SHAPES: Record<Sky | 'moon' | 'cloudedMoon' | 'unknown', Shape[]> = {
  clear: [
    [disc(16, 16, 7.5), 'sun'],
    [RAYS, 'sun', 2.4],
  ],
  moon: [['M14 5a11 11 0 1 0 13 13a9 9 0 0 1 -13 -13z', 'mutedText']],
  partlyCloudy: [[disc(10.5, 12.5, 8), 'sun'], LOW_CLOUD],
  cloudedMoon: [['M9 4a8 8 0 1 0 9 9a6.5 6.5 0 0 1 -9 -9z', 'mutedText'], LOW_CLOUD],
  cloudy: [[cloud(8.5, 24), 'cloud']],
  fog: [['M7 9h20M4 14h20M8 19h20M5 24h18', 'cloud', 2.6]],
  rain: [HIGH_CLOUD, ['M11 23l-2 6M17 23l-2 6M23 23l-2 6', 'rain', 2.4]],
  snow: [HIGH_CLOUD, [flake(10.5, 26) + flake(21, 26), 'snow', 1.6]],
  rainAndSnow: [HIGH_CLOUD, ['M12 23l-2 6', 'rain', 2.4], [flake(20, 26), 'snow', 1.6]],
  ice: [HIGH_CLOUD, ['M7.5 21h5l-2.5 7zM13.5 21h5l-2.5 10zM19.5 21h5l-2.5 7z', 'error']],
  thunder: [
    [cloud(8.5, 18), 'mutedText'],
    ['M18 9l-8 13h5.5l-2 10l10 -15h-6l3.5 -8z', 'error'],
  ],
  unknown: [[disc(16, 16, 8), 'outline', 1.6]],
};

const BY_NIGHT: Partial<Record<Sky, keyof typeof SHAPES>> = {
  clear: 'moon',
  partlyCloudy: 'cloudedMoon',
};

type Look = keyof typeof SHAPES;
type Props = { sky: Sky | null; isNight?: boolean };
type GlyphProps = Props & { size?: number; style?: ViewStyle };

const lookOf = ({ sky, isNight }: Props) => (sky && isNight && BY_NIGHT[sky]) || sky || 'unknown';

function usePaths(look: Look) {
  const { colors } = useTheme();
  const paint = (color: string, strokeWidth?: number) =>
    strokeWidth ? { fill: 'none', stroke: color, strokeWidth } : { fill: color };
  return SHAPES[look].map(([d, tone, strokeWidth]) => (
    <Path key={d} d={d} {...paint(colors[tone], strokeWidth)} />
  ));
}

/** Decorative: words beside it, or the row's sentence, carry its meaning. */
export const SkyGlyph = memo(({ size = USUAL_SIZE, style, ...weather }: GlyphProps) => {
  const look = lookOf(weather);
  return (
    <Svg
      aria-hidden
      testID={`sky-${look}`}
      width={size}
      height={size}
      viewBox={`0 0 ${SQUARE} ${SQUARE}`}
      strokeLinecap="round"
      style={[styles.rigid, style]}
    >
      {usePaths(look)}
    </Svg>
  );
});

/** The same within a larger picture, standing on a point. */
export function SkyMark({ x, y, ...weather }: Props & { x: number; y: number }) {
  const look = lookOf(weather);
  const scale = USUAL_SIZE / SQUARE;
  return (
    <G
      testID={`sky-${look}`}
      transform={[scale, 0, 0, scale, x - USUAL_SIZE / 2, y - USUAL_SIZE]}
      strokeLinecap="round"
    >
      {usePaths(look)}
    </G>
  );
}

const styles = StyleSheet.create({
  rigid: { flexShrink: 0 },
});

import { StyleSheet } from 'react-native';
import { Box } from '../../components/layout';
import { FREEZING_F } from '../../store/forecasts/forecast';
import type { Tone } from '../../styles/theme';

/** The ends of the scale that all rows share. */
export type Scale = { leastF: number; mostF: number };

/** Blue below the mark at freezing, and warm above it. */
export function TempBar({ temps, leastF, mostF }: Scale & { temps: number[] }) {
  const share = (degrees: number) => `${(100 * degrees) / (mostF - leastF || 1)}%` as const;
  const low = Math.max(Math.min(...temps), leastF);
  const high = Math.min(Math.max(...temps), mostF);
  function part(from: number, to: number, ground: Tone) {
    const extent = { left: share(from - leastF), width: share(to - from) };
    return from <= to && <Box ground={ground} style={[styles.part, extent]} />;
  }
  const atFreezing = { left: share(FREEZING_F - leastF) };
  return (
    <Box ground="rule" style={styles.track}>
      {part(low, Math.min(high, FREEZING_F), 'rain')}
      {part(Math.max(low, FREEZING_F), high, 'blaze')}
      {leastF <= FREEZING_F && mostF >= FREEZING_F && (
        <Box testID="freezing-mark" ground="mutedText" style={[styles.mark, atFreezing]} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 24, height: 6, borderRadius: 3 },
  part: { position: 'absolute', height: 6, minWidth: 4, borderRadius: 3 },
  mark: { position: 'absolute', top: -3, width: 2, height: 12, marginLeft: -1 },
});

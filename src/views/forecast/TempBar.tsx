import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FREEZING_F } from '../../store/forecasts/forecast';

/** The ends of the scale that all rows share. */
export interface Scale {
  leastF: number;
  mostF: number;
}

/** Blue below the mark at freezing, and warm above it. */
export function TempBar({ temps, leastF, mostF }: Scale & { temps: number[] }) {
  const { colors } = useTheme();
  const percent = (tempF: number) => (100 * (tempF - leastF)) / (mostF - leastF || 1);
  const [low, high] = [Math.min(...temps), Math.max(...temps)];
  const part = (from: number, to: number, backgroundColor: string) =>
    from <= to && (
      <View
        style={[
          styles.part,
          { left: `${percent(from)}%`, width: `${percent(to) - percent(from)}%`, backgroundColor },
        ]}
      />
    );
  return (
    <View style={[styles.track, { backgroundColor: colors.rule }]}>
      {part(low, Math.min(high, FREEZING_F), colors.rain)}
      {part(Math.max(low, FREEZING_F), high, colors.blaze)}
      {leastF <= FREEZING_F && mostF >= FREEZING_F && (
        <View
          testID="freezing-mark"
          style={[
            styles.mark,
            { left: `${percent(FREEZING_F)}%`, backgroundColor: colors.mutedText },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 24, height: 6, borderRadius: 3 },
  part: { position: 'absolute', height: 6, minWidth: 4, borderRadius: 3 },
  mark: { position: 'absolute', top: -3, width: 2, height: 12, marginLeft: -1 },
});

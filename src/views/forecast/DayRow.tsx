import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import type { DaySummary } from '../../store/forecasts/daySummary';
import { space } from '../../styles/theme';
import { DASH, formatTemp, formatWind, joined } from '../format';
import { formatDate, formatWeekday, weekdayOf } from '../formatTime';
import { sentence, speakHighLow, speakWind } from '../speech';
import { useUnits } from '../useUnits';
import { HazardTags } from './HazardTags';
import { SkyGlyph } from './SkyGlyph';
import { TempBar, type Scale } from './TempBar';
import { describeGusts, describeHazard, describeSky, describeWetness, hasHazard } from './words';

interface Props extends Scale {
  day: DaySummary;
  isToday: boolean;
  onOpen(date: string): void;
}

export const DayRow = memo(({ day, isToday, onOpen, ...scale }: Props) => {
  const units = useUnits();
  const { date, hazards, lowF, highF } = day;
  const words = joined(describeSky(day, hazards), describeWetness(day, units, hazards));
  const gusts = !hasHazard(hazards, 'gusts') && describeGusts(day, units);
  const label = sentence(
    isToday && 'Today',
    `${weekdayOf(date)} ${formatDate(date)}`,
    ...hazards.map(hazard => describeHazard(hazard, units)),
    words,
    speakHighLow(day, units),
    speakWind(day, units),
    gusts && gusts.toLowerCase(),
  );
  return (
    <PressableRow
      testID="day-row"
      aria-label={label}
      style={styles.row}
      onPress={() => onOpen(date)}
    >
      <SkyGlyph sky={day.sky} size={36} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="titleMedium" tone={isToday ? 'accent' : 'text'} heavy style={styles.day}>
            {isToday ? 'Today' : formatWeekday(date)}
            <Text tone="mutedText"> {formatDate(date)}</Text>
          </Text>
          <View style={styles.temps}>
            <Text variant="titleMedium" style={styles.low}>
              <Text variant="bodySmall" tone="mutedText">
                {day.lowOf === 'night' ? 'night ' : 'low '}
              </Text>
              {formatTemp(lowF, units)}
            </Text>
            <TempBar temps={[lowF, highF].filter(temp => temp !== null)} {...scale} />
            <Text variant="titleMedium" heavy style={styles.high}>
              {formatTemp(highF, units)}
            </Text>
          </View>
        </View>
        <HazardTags hazards={hazards} units={units} />
        <View style={styles.line}>
          <Text tone={day.spans.length > 0 ? 'text' : 'mutedText'} style={styles.words}>
            {words || (hazards.length === 0 && DASH)}
          </Text>
          <Text variant="bodySmall" tone="mutedText">
            {joined(formatWind(day, units), gusts)}
          </Text>
        </View>
      </View>
    </PressableRow>
  );
});

const textScale = PixelRatio.getFontScale();

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  day: { flexBasis: 98 * textScale },
  words: { flexGrow: 1 },
  temps: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 134 * textScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  low: { minWidth: 66 * textScale, textAlign: 'right' },
  high: { minWidth: 34 * textScale, flexShrink: 0, textAlign: 'right' },
});

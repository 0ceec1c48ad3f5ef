import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Hour } from '../../store/forecasts/forecast';
import { hazardsOf, notableChillF } from '../../store/forecasts/hazards';
import { space } from '../../styles/theme';
import { HAZARD_TONES } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import {
  describeGusts,
  describeWetness,
  hasHazard,
  HAZARD_NAMES,
  describeSky,
} from '../forecast/words';
import { DASH, formatTemp, formatWind, joined } from '../format';
import { formatRowHour } from '../formatTime';
import { sentence, speakWind, spoken } from '../speech';
import { useUnits } from '../useUnits';

export const HourRow = memo(
  ({ hour, isNow, isNight }: { hour: Hour; isNow: boolean; isNight: boolean }) => {
    const units = useUnits();
    const { blaze } = useTheme().colors;
    const hazards = hour.isObserved ? [] : hazardsOf([hour]);
    const [worst] = hazards.filter(({ kind }) => kind !== 'gusts');
    const isGale = hasHazard(hazards, 'gusts');
    const tone = hour.isObserved ? 'mutedText' : 'text';

    const time = formatRowHour(hour.time);
    const temp = formatTemp(hour.tempF, units);
    const sky = joined(
      describeSky({ sky: hour.sky, spans: [] }, worst ? [{ ...worst, spans: [] }] : []),
      worst && HAZARD_NAMES[worst.kind],
    );
    const chillF = notableChillF(hour);
    const detail = joined(
      hour.isObserved && 'Observed nearby',
      describeWetness(hour, units),
      chillF !== null && `Feels ${formatTemp(chillF, units)}`,
    );
    const gusts = describeGusts(hour, units);
    const label = sentence(
      isNow && 'Now',
      time,
      spoken(temp),
      sky || 'conditions unknown',
      detail,
      speakWind(hour, units),
      gusts && `${isGale ? 'strong ' : ''}${gusts.toLowerCase()}`,
    );
    return (
      <Row
        testID="hour-row"
        accessible
        role="group"
        aria-label={label}
        style={[styles.row, isNow && { borderLeftColor: blaze, ...styles.now }]}
      >
        <View style={styles.lead}>
          <Text
            variant="labelLarge"
            tone={isNow ? 'accent' : tone}
            heavy={isNow}
            style={styles.time}
          >
            {isNow ? `Now\n${time}` : time}
          </Text>
          <SkyGlyph sky={hour.sky} isNight={isNight} size={28} />
          <Text variant="titleMedium" tone={tone} heavy={!hour.isObserved} style={styles.temp}>
            {temp}
          </Text>
        </View>
        <View style={styles.words}>
          <Text tone={worst ? HAZARD_TONES[worst.kind] : tone} heavy={!!worst}>
            {sky || DASH}
          </Text>
          {detail !== '' && (
            <Text variant="bodySmall" tone="mutedText">
              {detail.replaceAll(' · ', detail.length > 24 ? '\n' : ' · ')}
            </Text>
          )}
        </View>
        <View style={styles.wind}>
          <Text variant="bodySmall" tone="mutedText">
            {formatWind(hour, units)}
          </Text>
          {gusts && (
            <Text variant="bodySmall" tone={isGale ? 'warning' : 'mutedText'} heavy={isGale}>
              {gusts}
            </Text>
          )}
        </View>
      </Row>
    );
  },
);

const textScale = PixelRatio.getFontScale();

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: 0,
    alignContent: 'center',
    paddingVertical: 6,
  },
  now: { borderLeftWidth: 4, paddingLeft: space.lg - 4 },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  time: { flexBasis: 44 * textScale, width: 44 * textScale, flexShrink: 0 },
  temp: { minWidth: 36 * textScale, textAlign: 'right' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 * textScale },
  wind: { alignItems: 'flex-end', marginLeft: 'auto' },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Stretch, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Text, Title } from '../../components/Text';
import type { Hour } from '../../store/forecasts/forecast';
import { hazardsOf, notableChillF } from '../../store/forecasts/hazards';
import { isDaylight, type Sun } from '../../store/forecasts/sun';
import { MINUTE_MS, startOfHour } from '../../store/trail/calendar';
import { forText, space } from '../../styles/theme';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeGusts, describeWet, HAZARDS, SKY_NAMES } from '../forecast/words';
import { DASH, formatTemp, formatWind, joined, sentence, speakWind, spoken } from '../format';
import { formatClock, formatRowHour } from '../formatTime';
import { useUnits } from '../useUnits';

const toMinute = (time: number) => formatClock(time + MINUTE_MS / 2);

function sunEventIn({ time }: Hour, { rise, set, dark }: Sun) {
  if (startOfHour(rise) === time) return `Sunrise ${toMinute(rise)}`;
  return startOfHour(set) === time && `Sunset ${toMinute(set)} · Dark ${toMinute(dark)}`;
}

/** An hour, and under it a sunrise or sunset that falls in it. */
export const HourRow = memo(({ hour, isNow, sun }: { hour: Hour; isNow: boolean; sun: Sun }) => {
  const units = useUnits();
  const hazards = hour.isObserved ? [] : hazardsOf([hour]).map(({ kind }) => HAZARDS[kind]);
  const isGale = hazards.includes(HAZARDS.gusts);
  const worst = hazards.find(hazard => hazard !== HAZARDS.gusts);
  const tone = hour.isObserved ? 'mutedText' : 'text';

  const [time, temp] = [formatRowHour(hour.time), formatTemp(hour.tempF, units)];
  const skyName = hour.sky ? SKY_NAMES[hour.sky] : '';
  // "Cold rain" says "Rain" already.
  const isSaid = worst?.name.toLowerCase().endsWith(skyName.toLowerCase());
  const sky = joined(!isSaid && skyName, worst?.name);
  const chillF = notableChillF(hour);
  const chill = chillF !== null && `Feels ${formatTemp(chillF, units)}`;
  const detail = joined(hour.isObserved && 'Observed nearby', describeWet(hour, units));
  const gusts = describeGusts(hour, units);
  const label = sentence(
    [isNow && 'Now', time, spoken(temp), sky || 'conditions unknown', detail, chill],
    [speakWind(hour, units), `${isGale ? 'strong ' : ''}${gusts.toLowerCase()}`],
  );
  const sunEvent = sunEventIn(hour, sun);
  return (
    <>
      <Row testID="hour-row" accessible role="group" aria-label={label} style={styles.row}>
        {isNow && <Box ground="blaze" style={styles.now} />}
        <Label tone={isNow ? 'accent' : tone} heavy={isNow} style={styles.time}>
          {isNow ? `Now\n${time}` : time}
        </Label>
        <SkyGlyph sky={hour.sky} isNight={!isDaylight(hour.time, sun)} size={24} />
        <Title tone={tone} heavy={!hour.isObserved} style={styles.temp}>
          {temp}
        </Title>
        <Stretch>
          <Wrap style={styles.sky}>
            <Text tone={worst?.tone ?? tone} heavy={!!worst}>
              {sky || DASH}
            </Text>
            <Caption style={styles.wind}>{formatWind(hour, units)}</Caption>
          </Wrap>
          <Wrap>
            <Caption>{detail}</Caption>
            <Caption>{chill}</Caption>
            <Caption tone={isGale ? 'warning' : 'mutedText'} heavy={isGale} style={styles.wind}>
              {gusts}
            </Caption>
          </Wrap>
        </Stretch>
      </Row>
      {sunEvent && (
        <Box ground="raised" style={styles.sunEvent}>
          <Caption tone="text">{sunEvent}</Caption>
        </Box>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: space.xs, paddingVertical: space.sm },
  sky: { paddingTop: 2 },
  now: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  time: { flexBasis: forText(44), flexShrink: 0, paddingTop: 2 },
  temp: { minWidth: forText(36), marginRight: space.xs, textAlign: 'right' },
  wind: { marginLeft: 'auto' },
  sunEvent: { alignItems: 'center', padding: space.xs },
});

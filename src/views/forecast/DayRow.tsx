import { memo } from 'react';
import { Fill, Line, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Figure, Muted, Text, Title } from '../../components/Text';
import { summaryAsOf } from '../../store/forecasts/daySummary';
import type { Forecast } from '../../store/forecasts/forecast';
import { isWet } from '../../store/forecasts/outlook';
import { useAppSelector } from '../../store/hooks';
import { startOfHour, weekdayOf } from '../../store/trail/calendar';
import { stylesForText } from '../../styles/forText';
import { growingFrom, space } from '../../styles/theme';
import { DASH, formatTemp, formatWind, joined, sentence, speakWind } from '../format';
import { formatDate, formatWeekday } from '../formatTime';
import { useUnits } from '../useUnits';
import { Pills } from './Pills';
import { SkyGlyph } from './SkyGlyph';
import { TempBar, type Scale } from './TempBar';
import {
  describeGusts,
  describeSky,
  describeUnknown,
  describeWet,
  hazardPillsOf,
  HIGH_NAMES,
  isTagged,
  speakHighLow,
} from './words';

type Props = Scale & {
  forecast: Forecast;
  date: string;
  isToday: boolean;
  onOpen(date: string): void;
};

export const DayRow = memo(({ forecast, date, isToday, onOpen, ...scale }: Props) => {
  const units = useUnits();
  const styles = useStyles();
  const thisHour = useAppSelector(state => startOfHour(state.session.now));
  const day = summaryAsOf(forecast, date, thisHour);
  if (!day) return null;
  const { hazards, lowF, highF } = day;
  const words = joined(
    describeSky(day, date),
    describeWet(day, hazards, units),
    day.hasGaps && 'Some hours have no forecast',
  );
  const pills = hazardPillsOf(hazards, date, units);
  const unknown = describeUnknown(day);
  const gusts = isTagged(day, 'gusts') ? '' : describeGusts(day, units);
  const label = sentence(
    [isToday && 'Today', `${weekdayOf(date)} ${formatDate(date)}`],
    pills.map(({ text }) => text),
    [words, speakHighLow(day, units), speakWind(day, units), gusts.toLowerCase(), unknown],
  );
  return (
    <Row testID="day-row" aria-label={label} style={styles.row} onPress={() => onOpen(date)}>
      <SkyGlyph sky={day.sky} size={36} />
      <Fill style={styles.body}>
        <Wrap>
          <Figure tone={isToday ? 'accent' : 'text'} style={styles.day}>
            {isToday ? 'Today' : formatWeekday(date)}
            <Muted> {formatDate(date)}</Muted>
          </Figure>
          <Line style={styles.temps}>
            {day.highOf === 'day' ? (
              <TempBar temps={[lowF, highF].filter(temp => temp !== null)} {...scale} />
            ) : (
              <Caption style={styles.evening}>{HIGH_NAMES.evening}</Caption>
            )}
            <Figure style={styles.high}>{formatTemp(highF, units)}</Figure>
            <Title style={styles.low}>
              <Caption>{day.lowOf === 'night' ? 'night ' : 'low '}</Caption>
              {formatTemp(lowF, units)}
            </Title>
          </Line>
        </Wrap>
        <Pills pills={pills} />
        <Wrap>
          <Text tone={isWet(day) ? 'text' : 'mutedText'} style={styles.words}>
            {words || (hazards.length === 0 && DASH)}
          </Text>
          <Caption>{joined(formatWind(day, units), gusts)}</Caption>
        </Wrap>
        <Text tone="warning">{unknown}</Text>
      </Fill>
    </Row>
  );
});

const useStyles = stylesForText(forText => ({
  row: { alignItems: 'flex-start', columnGap: space.md },
  body: { gap: 2 },
  day: { flexBasis: forText(98) },
  words: { flexGrow: 1 },
  temps: { ...growingFrom(forText(134)), gap: 6 },
  evening: { marginLeft: 'auto' },
  low: { minWidth: forText(66), textAlign: 'right' },
  high: { minWidth: forText(34), flexShrink: 0, textAlign: 'right' },
}));

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Line } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Figure, Headline, Label, Muted, Text } from '../../components/Text';
import type { PlanDay } from '../../store/plan/days';
import { stylesForText } from '../../styles/forText';
import { growingFrom, space } from '../../styles/theme';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { formatWeekday } from '../formatTime';
import { useUnits } from '../useUnits';
import { Phrases } from './Phrases';
import { rowWordsOf } from './rowWords';

export function ColumnHeads() {
  const styles = useStyles();
  return (
    <Line aria-hidden style={styles.heads}>
      <Caption style={styles.temp}>High</Caption>
      <Caption style={styles.temp}>Night</Caption>
    </Line>
  );
}

function ColdestLow({ low }: { low: string }) {
  const styles = useStyles();
  return (
    <Box>
      <Headline tone="cold" style={styles.temp}>
        {low}
      </Headline>
      <Caption tone="cold" style={styles.temp}>
        coldest
      </Caption>
    </Box>
  );
}

type Props = { day: PlanDay; onOpen(date: string): void };

export const WeekRow = memo(({ day, onOpen }: Props) => {
  const styles = useStyles();
  const { stop, walk, caution, high, low, early, phrases, label } = rowWordsOf(day, useUnits());
  const { leg, weather, isToday, isColdest } = day;
  return (
    <Row testID="plan-day" aria-label={label} style={styles.row} onPress={() => onOpen(leg.date)}>
      <Phrases phrases={early} style={styles.early} />
      <Figure tone={isToday ? 'accent' : 'text'} style={styles.day}>
        {isToday ? 'Today' : formatWeekday(leg.date)}
      </Figure>
      <Label style={styles.stop}>
        {`${stop}\n`}
        <Muted>
          {walk}
          <Text tone="warning">{day.arrivesAfterDark && ', after\u00A0dark'}</Text>
        </Muted>
      </Label>
      <Line style={styles.figures}>
        <SkyGlyph sky={weather.sky} size={38} style={styles.glyph} />
        <Headline style={styles.temp}>{high}</Headline>
        {isColdest ? (
          <ColdestLow low={low} />
        ) : (
          <Headline tone="mutedText" heavy={false} style={styles.temp}>
            {low}
          </Headline>
        )}
      </Line>
      <Caption style={styles.under}>{caution}</Caption>
      <Phrases phrases={phrases} style={styles.under} />
    </Row>
  );
});

const DAY_WIDTH = 46;

const useStyles = stylesForText(forText =>
  StyleSheet.create({
    heads: {
      justifyContent: 'flex-end',
      gap: 0,
      paddingTop: space.xs,
      paddingHorizontal: space.lg,
    },
    row: { alignItems: 'flex-start', rowGap: 2 },
    early: { width: '100%', paddingBottom: space.sm },
    day: { flexBasis: forText(DAY_WIDTH), flexShrink: 0, paddingTop: forText(8) },
    stop: growingFrom(forText(80)),
    figures: { alignItems: 'flex-start', flexShrink: 0, gap: 0, marginLeft: 'auto', paddingTop: 6 },
    glyph: { marginVertical: -5 },
    temp: { minWidth: forText(46), textAlign: 'right' },
    // In large text the words need the whole width.
    under: { width: '100%', paddingLeft: forText(1) > 1.3 ? 0 : forText(DAY_WIDTH) + space.sm },
  }),
);

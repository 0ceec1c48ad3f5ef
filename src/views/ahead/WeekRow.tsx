import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Line } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Figure, Headline, Label, Muted, Text } from '../../components/Text';
import type { PlanDay } from '../../store/plan/days';
import { nameSpot, shortName } from '../../store/plan/spotName';
import { weekdayOf } from '../../store/trail/calendar';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { isWet, SKY_NAMES } from '../forecast/words';
import { formatTemp, joined, sentence, spoken } from '../format';
import { formatDate, formatShortClock } from '../formatTime';
import { useUnits } from '../useUnits';
import { summarizeAdvice } from './adviceWords';
import { summarizeFords } from './fordWords';
import { Phrases } from './Phrases';
import {
  describeMet,
  describeWalk,
  isAtNoSite,
  nameDay,
  NO_SITE,
  textsOf,
  type TonedPhrase,
} from './words';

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

type Props = { day: PlanDay; today: string; onOpen(date: string): void };

export const WeekRow = memo(({ day, today, onOpen }: Props) => {
  const units = useUnits();
  const styles = useStyles();
  const { leg, weather, before, isColdest } = day;
  const { date } = leg;
  const stop = nameSpot(leg.to, units);
  const walk = joined(describeWalk(day), day.endsHike && 'the end');
  const high = formatTemp(weather.highF, units);
  const low = formatTemp(day.lowF, units);
  const advice: TonedPhrase[] = day.advice
    ? [{ text: summarizeAdvice(day.advice), tone: 'accent', isHeavy: true }]
    : [];
  const phrases = [
    ...describeMet(weather, date, units),
    ...summarizeFords(day.fordings),
    ...advice,
  ];
  const early: TonedPhrase[] = before
    ? [
        {
          text: `Until ${formatShortClock(leg.departsAt)}: low\u00A0${formatTemp(before.lowestF, units)}`,
          tone: 'mutedText',
        },
        ...describeMet(before, date, units),
      ]
    : [];
  const label = sentence(
    [date === today && 'Today', `${weekdayOf(date)} ${formatDate(date)}`],
    [stop, walk, day.arrivesAfterDark && 'after dark', isAtNoSite(day) && NO_SITE],
    textsOf(phrases),
    !isWet(weather) && weather.sky && SKY_NAMES[weather.sky],
    [`high ${spoken(high)}`, `low ${spoken(low)}`, isColdest && 'coldest night'],
    textsOf(early),
  );
  return (
    <Row testID="plan-day" aria-label={label} style={styles.row} onPress={() => onOpen(date)}>
      <Phrases phrases={early} style={styles.early} />
      <Figure tone={date === today ? 'accent' : 'text'} style={styles.day}>
        {nameDay(date, today)}
      </Figure>
      <Label style={styles.stop}>
        {`${shortName(stop)}\n`}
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
      {isAtNoSite(day) && <Caption style={styles.under}>{NO_SITE}</Caption>}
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
    stop: { flexGrow: 1, flexBasis: forText(80) },
    figures: { alignItems: 'flex-start', flexShrink: 0, gap: 0, marginLeft: 'auto', paddingTop: 6 },
    glyph: { marginVertical: -5 },
    temp: { minWidth: forText(46), textAlign: 'right' },
    // In large text the words need the whole width.
    under: { width: '100%', paddingLeft: forText(1) > 1.3 ? 0 : forText(DAY_WIDTH) + space.sm },
  }),
);

import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Strong } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectAlertsMet, selectNews } from '../../store/plan/selectors';
import { meetsOn } from '../../store/plan/weather/alertsMet';
import type { PlanDay } from '../../store/plan/weather/days';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { Pills } from '../forecast/Pills';
import { formatDate, formatWeekday } from '../formatTime';
import { useUnits } from '../useUnits';
import { rowWordsOf } from './rowWords';
import { WeekCells } from './WeekCells';

/** In text widths. With less, the cells have a line of their own. */
const ROOM_FOR_ONE_LINE = 340;

type Props = { day: PlanDay; onOpen(date: string): void };

export const WeekRow = memo(({ day, onOpen }: Props) => {
  const styles = useStyles();
  const { leg, isToday } = day;
  const { date } = leg;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < ROOM_FOR_ONE_LINE;
  const news = useAppSelector(state => selectNews(state)[date], shallowEqual);
  const alerts = useAppSelector(
    state => selectAlertsMet(state).filter(alert => meetsOn(date, alert)),
    shallowEqual,
  );
  const words = rowWordsOf(day, alerts, news, useUnits());
  const { walk, camp, early } = words;
  const under = [styles.line, !isStacked && styles.indented];
  const cells = (
    <WeekCells walk={walk} camp={camp} isColdest={day.coldest === 'camp'} isWide={isStacked} />
  );
  return (
    <Row testID="plan-day" aria-label={words.label} style={styles.row} onPress={() => onOpen(date)}>
      {early && (
        <Wrap style={styles.early}>
          <Caption tone={day.coldest === 'before' ? 'cold' : 'mutedText'}>{early.text}</Caption>
          <Pills pills={early.pills} />
        </Wrap>
      )}
      <View style={isStacked ? styles.dateLine : styles.date}>
        <Strong tone={isToday ? 'accent' : 'text'}>
          {isToday ? 'Today' : formatWeekday(date)}
        </Strong>
        <Caption>{formatDate(date)}</Caption>
      </View>
      {isStacked && cells}
      <View style={isStacked ? styles.line : styles.stop}>
        <Label>{words.title}</Label>
        <Caption>
          {words.detail}
          <Caption tone="warning">{day.arrivesAfterDark && ', after\u00A0dark'}</Caption>
        </Caption>
      </View>
      {!isStacked && cells}
      <Pills pills={words.pills} style={under} />
      <Caption tone="warning" heavy style={under}>
        {words.missing}
      </Caption>
      <Caption tone="accent" heavy style={under}>
        {words.ridges}
      </Caption>
      <Caption style={under}>{words.notes}</Caption>
    </Row>
  );
});

const DATE_WIDTH = 44;
const GAP = 6;

const useStyles = stylesForText(forText => ({
  row: { alignItems: 'flex-start', columnGap: GAP, rowGap: 2, paddingVertical: space.sm },
  early: { width: '100%', paddingBottom: space.xs },
  date: { width: forText(DATE_WIDTH), gap: 2 },
  dateLine: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  stop: { flex: 1 },
  line: { width: '100%' },
  indented: { paddingLeft: forText(DATE_WIDTH) + GAP },
}));

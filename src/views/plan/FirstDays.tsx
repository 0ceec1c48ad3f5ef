import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Box, Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Muted, Title } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectFirstDayOutlooks } from '../../store/plan/selectors';
import type { FirstDayOutlook } from '../../store/plan/weather/firstDays';
import { space } from '../../styles/theme';
import { Pills } from '../forecast/Pills';
import { sentence } from '../format';
import { useUnits } from '../useUnits';
import { firstDayOptions } from './options';
import { firstDayWordsOf } from './words';

const WAITING = { pills: [], facts: '', note: 'Working it out…' };

type DateProps = { name: string; isChosen: boolean; outlook?: FirstDayOutlook; onPress(): void };

function FirstDay({ name, isChosen, outlook, onPress }: DateProps) {
  const units = useUnits();
  const { grounds } = useTheme();
  const { pills, facts, note } = outlook ? firstDayWordsOf(outlook, units) : WAITING;
  return (
    <Row
      testID="first-day"
      role="radio"
      aria-checked={isChosen}
      aria-label={sentence(
        name,
        pills.map(({ text }) => text),
        facts,
        note,
      )}
      style={[styles.row, isChosen && grounds.background]}
      onPress={onPress}
    >
      <Grow>
        <Title tone={isChosen ? 'accent' : 'text'} heavy={isChosen}>
          {name}
        </Title>
      </Grow>
      <Label>{facts}</Label>
      <Pills pills={pills} style={styles.under} />
      <Caption style={styles.under}>{note}</Caption>
    </Row>
  );
}

/** Each date with what it would lead to. They fill in one at a time, so that no tap has to wait. */
export function FirstDays({ value, onPick }: { value: string; onPick(date: string): void }) {
  const today = useAppSelector(state => state.session.today);
  const outlookFrom = useAppSelector(selectFirstDayOutlooks);
  const options = firstDayOptions(today);
  const [readyCount, setReadyCount] = useState(0);
  useEffect(() => {
    if (readyCount === options.length) return;
    const timer = setTimeout(() => setReadyCount(readyCount + 1));
    return () => clearTimeout(timer);
  }, [readyCount, options.length]);
  return (
    <>
      <Muted>The first five days from each date.</Muted>
      <Box role="radiogroup" aria-label="First day">
        {options.map((option, at) => (
          <FirstDay
            key={option.value}
            name={option.label}
            isChosen={option.value === value}
            outlook={at < readyCount ? outlookFrom(option.value) : undefined}
            onPress={() => onPick(option.value)}
          />
        ))}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: 6 },
  under: { width: '100%' },
});

import range from 'lodash/range';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconButton } from '../../components/buttons';
import { Band, Line, Stretch, Wrap } from '../../components/layout';
import { Caption, Figure, Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LONGEST_WAIT_DAYS, type Start } from '../../store/plan/plan';
import { paceStepped } from '../../store/plan/slice';
import { leaveOn } from '../../store/plan/thunks';
import { addDays } from '../../store/trail/calendar';
import { PLACES } from '../../store/trail/places';
import { space } from '../../styles/theme';
import { DIRECTION_NAMES, formatMile, joined } from '../format';
import { formatDay, formatWeekday } from '../formatTime';
import { useUnits } from '../useUnits';

function Pace() {
  const dispatch = useAppDispatch();
  const pace = useAppSelector(state => state.plan.pace);
  const stepBy = (miles: number) => ({
    repeats: true,
    onPress: () => dispatch(paceStepped(miles)),
  });
  const label = `Pace, ${pace} miles a day`;
  return (
    <Line style={styles.stepper}>
      <IconButton icon="minus-circle-outline" label="Slower" tone="blaze" {...stepBy(-1)} />
      <Figure aria-label={label} aria-live="polite" tone="onBand" style={styles.pace}>
        {pace}
        <Caption tone="mutedOnBand">{'\nmi a day'}</Caption>
      </Figure>
      <IconButton icon="plus-circle-outline" label="Faster" tone="blaze" {...stepBy(1)} />
    </Line>
  );
}

const Leaving = memo(({ chosen, today }: { chosen: string; today: string }) => {
  const dispatch = useAppDispatch();
  const dates = range(LONGEST_WAIT_DAYS + 1).map(wait => addDays(today, wait));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.toTheEdges}>
      <Line role="radiogroup" aria-label="Leaving" style={styles.chips}>
        <Text tone="mutedOnBand">Leaving</Text>
        {dates.map((date, wait) => (
          <Chip
            key={date}
            role="radio"
            aria-checked={date === chosen}
            label={['Today', 'Tomorrow'][wait] ?? `${formatWeekday(date)} ${Number(date.slice(8))}`}
            onPress={() => dispatch(leaveOn(date))}
          />
        ))}
      </Line>
    </ScrollView>
  );
});

/** Where today begins, the pace and the day of leaving. */
export const PlanControls = memo(({ start, todayMile }: { start: Start; todayMile: number }) => {
  const units = useUnits();
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const isUnderway = start.leaveOn < today;
  const mile = formatMile(todayMile, units);
  const place = PLACES.find(candidate => candidate.mile === todayMile);
  const since = `${formatDay(start.leaveOn)}, at mile ${formatMile(start.mile, units)}`;
  const where = joined(place && `Mile ${mile}`, DIRECTION_NAMES[direction]);
  return (
    <Band>
      <Wrap>
        <Stretch>
          <Figure tone="onBand">From {place?.name ?? `mile ${mile}`}</Figure>
          <Text tone="mutedOnBand">{where}</Text>
        </Stretch>
        <Pace />
      </Wrap>
      {isUnderway && <Text tone="mutedOnBand">This assumes you kept the pace since {since}.</Text>}
      <Leaving chosen={isUnderway ? today : start.leaveOn} today={today} />
    </Band>
  );
});

const styles = StyleSheet.create({
  stepper: { gap: 0, marginLeft: -space.sm, marginRight: -space.md },
  pace: { textAlign: 'center', lineHeight: 18 },
  toTheEdges: { marginHorizontal: -space.lg },
  chips: { flexShrink: 0, gap: 6, paddingHorizontal: space.lg },
});

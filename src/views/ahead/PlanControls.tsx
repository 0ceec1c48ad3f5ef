import range from 'lodash/range';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Chip } from '../../components/Chip';
import { Band, Line, Stretch, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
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

const CHIPS = { alignItems: 'center', gap: 6, paddingHorizontal: space.lg } as const;
const TO_THE_EDGES = { marginHorizontal: -space.lg };

function Pace() {
  const dispatch = useAppDispatch();
  const pace = useAppSelector(state => state.plan.pace);
  return (
    <Line style={TIGHT}>
      <IconButton
        icon="minus-circle-outline"
        label="Slower"
        tone="blaze"
        repeats
        onPress={() => dispatch(paceStepped(-1))}
      />
      <Text
        aria-label={`Pace, ${pace} miles a day`}
        aria-live="polite"
        variant="titleMedium"
        tone="onBand"
        heavy
        style={CENTRED}
      >
        {pace}
        <Text variant="bodySmall" tone="mutedOnBand">
          {'\nmi a day'}
        </Text>
      </Text>
      <IconButton
        icon="plus-circle-outline"
        label="Faster"
        tone="blaze"
        repeats
        onPress={() => dispatch(paceStepped(1))}
      />
    </Line>
  );
}

const TIGHT = { gap: 0, marginRight: -12 };
const CENTRED = { textAlign: 'center', lineHeight: 18 } as const;

const Leaving = memo(({ chosen, today }: { chosen: string; today: string }) => {
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Leaving"
      showsHorizontalScrollIndicator={false}
      style={TO_THE_EDGES}
      contentContainerStyle={CHIPS}
    >
      <Text tone="mutedOnBand">Leaving</Text>
      {range(LONGEST_WAIT_DAYS + 1).map(wait => {
        const date = addDays(today, wait);
        return (
          <Chip
            key={date}
            role="radio"
            aria-checked={date === chosen}
            isChosen={date === chosen}
            label={['Today', 'Tomorrow'][wait] ?? `${formatWeekday(date)} ${Number(date.slice(8))}`}
            onPress={() => dispatch(leaveOn(date))}
          />
        );
      })}
    </ScrollView>
  );
});

/** Where today begins, the pace and the day of leaving. */
export const PlanControls = memo(({ start, todayMile }: { start: Start; todayMile: number }) => {
  const units = useUnits();
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const isUnderway = start.leaveOn < today;
  const mile = `Mile ${formatMile(todayMile, units)}`;
  const place = PLACES.find(candidate => candidate.mile === todayMile);
  return (
    <Band>
      <Wrap>
        <Stretch $least={140}>
          <Text variant="titleMedium" tone="onBand" heavy>
            From {place?.name ?? mile.toLowerCase()}
          </Text>
          <Text tone="mutedOnBand">{joined(place && mile, DIRECTION_NAMES[direction])}</Text>
        </Stretch>
        <Pace />
      </Wrap>
      {isUnderway && (
        <Text tone="mutedOnBand">
          This assumes you kept the pace since {formatDay(start.leaveOn)}, at mile{' '}
          {formatMile(start.mile, units)}.
        </Text>
      )}
      <Leaving chosen={isUnderway ? today : start.leaveOn} today={today} />
    </Band>
  );
});

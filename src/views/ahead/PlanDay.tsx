import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { walkingWeather } from '../../store/plan/legWeather';
import { space } from '../../styles/theme';
import type { OpensPlace } from '../find/PlaceRow';
import { HazardTags } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import {
  describeChance,
  describeGusts,
  describeHazard,
  describeSky,
  hasHazard,
} from '../forecast/words';
import { formatDistance, formatTemp, joined } from '../format';
import { formatDate, formatDay, weekdayOf } from '../formatTime';
import { sentence } from '../speech';
import { useUnits } from '../useUnits';
import { NightStop } from './NightStop';
import { PassedPlace } from './PassedPlace';

interface Props extends OpensPlace {
  leg: Leg;
  isToday: boolean;
  isColdest: boolean;
}

/** The day's date and miles, and the weather while walking. */
function Walk({ leg, isToday }: Pick<Props, 'leg' | 'isToday'>) {
  const units = useUnits();
  const walk = walkingWeather(
    leg,
    useAppSelector(state => state.forecasts.stored),
  );
  const hazards = walk?.hazards ?? [];
  const words = walk
    ? joined(
        [...new Set([walk.lowF, walk.highF].map(tempF => formatTemp(tempF, units)))].join(' to '),
        describeSky(walk, hazards),
        describeChance(walk),
        !hasHazard(hazards, 'gusts') && describeGusts(walk, units),
        walk.hasGaps && 'Part of this walk has no forecast',
      )
    : leg.miles === 0
      ? 'No more walking today'
      : 'No forecast for this walk';
  const [day, date] = isToday
    ? ['Today', formatDay(leg.date)]
    : [weekdayOf(leg.date), formatDate(leg.date)];
  const miles = formatDistance(leg.miles);
  return (
    <View
      accessible
      role="heading"
      aria-label={sentence(
        `${day} ${date}`,
        miles,
        ...hazards.map(hazard => describeHazard(hazard, units)),
        words,
      )}
      style={styles.walk}
    >
      <View style={styles.title}>
        <Text variant="titleLarge" tone={isToday ? 'accent' : 'text'} heavy>
          {day}
          <Text tone="mutedText">{`  ${date}`}</Text>
        </Text>
        <Text variant="titleMedium">{miles}</Text>
      </View>
      <HazardTags hazards={hazards} units={units} />
      <View style={styles.weather}>
        {walk && <SkyGlyph sky={walk.sky} size={26} />}
        <Text tone={walk ? 'text' : 'mutedText'}>{words}</Text>
      </View>
    </View>
  );
}

export const PlanDay = memo(({ leg, isToday, isColdest, onOpen }: Props) => (
  <View testID="plan-day" style={[styles.day, { borderTopColor: useTheme().colors.rule }]}>
    <Walk leg={leg} isToday={isToday} />
    {leg.passed.map(place => (
      <PassedPlace key={place.id} leg={leg} place={place} onOpen={onOpen} />
    ))}
    <NightStop leg={leg} isColdest={isColdest} onOpen={onOpen} />
  </View>
));

const styles = StyleSheet.create({
  day: { paddingBottom: space.sm, borderTopWidth: 1 },
  walk: { gap: 2, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  weather: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

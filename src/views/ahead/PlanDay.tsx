import uniq from 'lodash/uniq';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Box, Line, Wrap } from '../../components/layout';
import { Headline, Muted, Text, Title } from '../../components/Text';
import { selectForecasts } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { walkingWeather } from '../../store/plan/legWeather';
import { space } from '../../styles/theme';
import { HazardTags } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, describeHazards, describeSky } from '../forecast/words';
import { formatDistance, formatTemp, joined, sentence } from '../format';
import { formatDate, formatDay, weekdayOf } from '../formatTime';
import { useUnits } from '../useUnits';
import { NightStop } from './NightStop';
import { PassedPlace } from './PassedPlace';

type Props = { leg: Leg; isToday: boolean };

/** The day's date and miles, and the weather while walking. */
function Walk({ leg, isToday }: Props) {
  const units = useUnits();
  const forecasts = useAppSelector(selectForecasts);
  const walk = walkingWeather(leg, forecasts);
  const hazards = walk?.hazards ?? [];
  const missing = leg.miles === 0 ? 'No more walking today' : 'No forecast for this walk';
  const words = walk
    ? joined(
        uniq([walk.lowF, walk.highF].map(tempF => formatTemp(tempF, units))).join(' to '),
        describeSky(walk, leg.date),
        describeChance(walk),
        walk.hasGaps && 'Part of this walk has no forecast',
      )
    : missing;
  const day = isToday ? 'Today' : weekdayOf(leg.date);
  const date = isToday ? formatDay(leg.date) : formatDate(leg.date);
  const miles = formatDistance(leg.miles);
  const label = sentence(`${day} ${date}`, miles, describeHazards(hazards, leg.date, units), words);
  return (
    <Box accessible role="heading" aria-label={label} style={styles.walk}>
      <Wrap style={styles.title}>
        <Headline tone={isToday ? 'accent' : 'text'}>
          {day}
          <Muted>{`  ${date}`}</Muted>
        </Headline>
        <Title>{miles}</Title>
      </Wrap>
      <HazardTags hazards={hazards} date={leg.date} />
      <Line>
        {walk && <SkyGlyph sky={walk.sky} />}
        <Text tone={walk ? 'text' : 'mutedText'}>{words}</Text>
      </Line>
    </Box>
  );
}

export const PlanDay = memo(({ leg, isToday, isColdest }: Props & { isColdest: boolean }) => (
  <Box testID="plan-day" style={styles.day}>
    <Divider />
    <Walk leg={leg} isToday={isToday} />
    {leg.passed.map(place => (
      <PassedPlace key={place.id} leg={leg} place={place} />
    ))}
    <NightStop leg={leg} isColdest={isColdest} />
  </Box>
));

const styles = StyleSheet.create({
  day: { paddingBottom: space.sm },
  walk: { gap: 2, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  title: { alignItems: 'baseline', justifyContent: 'space-between' },
});

import { StyleSheet } from 'react-native';
import { Block, Box, Wrap } from '../../components/layout';
import { Caption, Headline, Text } from '../../components/Text';
import { sunAt } from '../../store/plan/route/stops';
import { isWalk } from '../../store/plan/route/walk';
import type { PlanDay } from '../../store/plan/weather/days';
import type { Units } from '../../store/settings/settings';
import { space } from '../../styles/theme';
import { describeMissing, nameBriefly, underfootPillsOf } from '../ahead/pillWords';
import { cellOf, earlyWordsOf, type CellWords } from '../ahead/rowWords';
import { toneOfTemp } from '../ahead/WeekCells';
import { Pills } from '../forecast/Pills';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeSpells, pillOf } from '../forecast/words';
import { joined, sentence } from '../format';
import { formatClock, formatSpans } from '../formatTime';
import { useUnits } from '../useUnits';

function Cell({ name, words, isNight }: { name: string; words: CellWords; isNight?: boolean }) {
  if (words.isOver) return <Box />;
  return (
    <Wrap
      accessible
      aria-label={sentence(name, words.spoken(isNight ? 'low' : 'high'))}
      style={styles.cell}
    >
      <Caption>{name}</Caption>
      {words.sky && <SkyGlyph sky={words.sky} isNight={isNight} />}
      <Headline tone={toneOfTemp(words.tempF, isNight)} heavy={!isNight} style={styles.temp}>
        {words.temp}
      </Headline>
      <Caption tone="rain">{joined(...words.wet.split('\n'))}</Caption>
    </Wrap>
  );
}

/** With their hours. Where a ridge's line gives others for the same kind, these are said to be the hiker's. */
function pillsOn({ leg: { date }, weather, ridges }: PlanDay, units: Units) {
  const onRidges = ridges.flatMap(({ hazards }) => hazards);
  return weather.hazards.map(hazard => {
    const hours = formatSpans(hazard.spans, date);
    const differs = onRidges.some(
      ({ kind, spans }) => kind === hazard.kind && formatSpans(spans, date) !== hours,
    );
    const text = `${nameBriefly(hazard, units)}${differs && hours ? ', for you' : ''} ${hours}`;
    return pillOf(hazard, text.trim());
  });
}

/** The week's two cells, the day's weather with its hours, and dark. */
export function DayWeather({ day }: { day: PlanDay }) {
  const units = useUnits();
  const { leg, weather } = day;
  const { date } = leg;
  const dark = formatClock(sunAt(leg.to, date).dark);
  const early = earlyWordsOf(day, units);
  const warnings = joined(
    day.arrivesAfterDark && 'You arrive after dark',
    describeMissing(weather, date),
    day.isLessCertain && 'Less certain',
  );
  return (
    <Block style={styles.block}>
      {early && (
        <Wrap>
          <Caption>{early.text}</Caption>
          <Pills pills={early.pills} />
        </Wrap>
      )}
      <Wrap style={styles.apart}>
        <Cell name={isWalk(leg) ? 'Walk' : 'Day'} words={cellOf(day.walk, day.walk.highF, units)} />
        <Cell name="Camp" words={cellOf(day.camp, day.camp.lowF, units)} isNight />
      </Wrap>
      <Wrap>
        <Pills pills={[...pillsOn(day, units), ...underfootPillsOf(day, units)]} />
        <Text>{joined(...describeSpells(weather, date))}</Text>
        <Caption style={styles.last}>{`Dark\u00A0${dark}`}</Caption>
      </Wrap>
      <Caption>
        {day.recentSnowIn !== null &&
          'Recent snow is an estimate of what fell. These times do not allow for it.'}
      </Caption>
      <Text tone="warning">{warnings}</Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
  apart: { justifyContent: 'space-between' },
  cell: { columnGap: space.xs },
  temp: { fontSize: 20 },
  last: { marginLeft: 'auto' },
});

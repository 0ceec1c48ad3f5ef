import { Block } from '../../components/layout';
import { Muted, Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { PlanDay } from '../../store/plan/weather/days';
import { sunAt } from '../../store/plan/route/stops';
import { selectMinute } from '../../store/session/selectors';
import { fordPillsOf } from '../ahead/fordWords';
import { describeMissing } from '../ahead/pillWords';
import { Pills } from '../forecast/Pills';
import { describeSpells, hazardPillsOf } from '../forecast/words';
import { joined } from '../format';
import { formatClock } from '../formatTime';
import { useUnits } from '../useUnits';
import { DayControls } from './DayControls';

/** The day's weather with its hours, its light, and what may be changed about it. */
export function DayFacts({ day }: { day: PlanDay }) {
  const units = useUnits();
  const now = useAppSelector(selectMinute);
  const { leg, weather, before } = day;
  const { date } = leg;
  const sun = sunAt(leg.to, date);
  const early = (text: string) => text && `Before leaving: ${text}`;
  const pills = [
    ...hazardPillsOf(before?.hazards ?? [], date, units).map(pill => ({
      ...pill,
      text: early(pill.text),
    })),
    ...hazardPillsOf(weather.hazards, date, units),
    ...fordPillsOf(day.fordings),
  ];
  return (
    <Block>
      <Pills pills={pills} />
      <Text>
        {joined(
          before && early(joined(...describeSpells(before, date))),
          ...describeSpells(weather, date),
        )}
      </Text>
      <Text tone="warning">
        {joined(
          day.arrivesAfterDark && 'You arrive after dark',
          describeMissing(weather, date),
          day.isLessCertain && 'Less certain',
        )}
      </Text>
      <Muted>
        {joined(`Sunset\u00A0${formatClock(sun.set)}`, `Dark\u00A0${formatClock(sun.dark)}`)}
      </Muted>
      <DayControls day={day} now={now} />
    </Block>
  );
}

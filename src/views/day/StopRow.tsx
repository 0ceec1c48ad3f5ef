import without from 'lodash/without';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Box } from '../../components/layout';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { mayBeClosed, roadOf, siteAt, type Spot } from '../../store/plan/route/spot';
import { nameSpot, shortName } from '../../store/plan/route/spotName';
import type { PlanDay } from '../../store/plan/weather/days';
import type { StopWaypoint } from '../../store/plan/weather/waypoints';
import type { Units } from '../../store/settings/settings';
import { briefPillOf, describeMissing } from '../ahead/pillWords';
import { toneOfTemp } from '../ahead/WeekCells';
import { isAtNoSite, MAY_BE_CLOSED, NO_SITE } from '../ahead/words';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { SKY_NAMES, type PillWords } from '../forecast/words';
import { formatDistance, formatTemp, joined, sentence, spoken } from '../format';
import { formatClockOn } from '../formatTime';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';
import { Columns, ListLine } from './ListLine';

/** The worst that its glyph does not say, with its own figure. */
function nightPillsOf({ hazards, night }: StopWaypoint, date: string, units: Units): PillWords[] {
  const worst = hazards.find(({ kind }) => kind !== night.sky);
  const pills = worst ? [briefPillOf(worst, units)] : [];
  const unknown = without(night.unknown, 'farThunder');
  const missing = describeMissing({ ...night, unknown }, date);
  return missing ? [...pills, { text: missing, tone: 'warning' }] : pills;
}

type Props = { waypoint: StopWaypoint; day: PlanDay; onChoose(stop: Spot): void };

/** A site or a road in one line, so that two lines answer "push on or stay?" */
export function StopRow({ waypoint, day, onChoose }: Props) {
  const units = useUnits();
  const { colors } = useTheme();
  const open = use(OpenPlace);
  const { date } = day.leg;
  const { walk, isPlanned, isAfterDark, night } = waypoint;
  const site = siteAt(walk.to);
  const road = roadOf(walk.to);
  const name = nameSpot(walk.to, units);
  const miles = walk.miles > 0 ? formatDistance(walk.miles) : '';
  const time = miles && formatClockOn(date, walk.arrivesAt);
  const low = night.hours.length > 0 && formatTemp(waypoint.lowF, units);
  const pills = nightPillsOf(waypoint, date, units);
  const notes = joined(
    road?.town && `to ${road.town}`,
    // A town can lie far below its road.
    road && isPlanned && low && "the trail's night",
    !!site?.spurMi && `${formatDistance(site.spurMi)} off the trail`,
    mayBeClosed(walk.to, date) && MAY_BE_CLOSED,
    isPlanned && isAtNoSite(day) && NO_SITE,
    isAfterDark && 'after dark',
  );
  const otherID = road ? 'plan-road' : 'plan-place';
  const ring = (
    <Touchable
      role="radio"
      aria-checked={isPlanned}
      aria-label={`Stop at ${name}`}
      style={styles.target}
      onPress={() => isPlanned || onChoose(walk.to)}
    >
      <Box
        style={[
          styles.ring,
          isPlanned && styles.chosen,
          { borderColor: colors[isPlanned ? 'blaze' : 'outline'] },
        ]}
      />
    </Touchable>
  );
  return (
    <ListLine
      testID={isPlanned ? 'plan-stop' : otherID}
      label={sentence(
        [name, road && 'road', miles, time, notes],
        low && ['night', night.sky && SKY_NAMES[night.sky], spoken(low)],
        pills.map(({ text }) => text),
      )}
      lead={ring}
      figures={
        <Columns miles={miles} time={time} isLate={isAfterDark} heavy={isPlanned}>
          {night.sky && <SkyGlyph sky={night.sky} size={24} isNight />}
          <Text tone={toneOfTemp(waypoint.lowF)} heavy={isPlanned}>
            {low}
          </Text>
        </Columns>
      }
      pills={pills}
      isPlanned={isPlanned}
      onPress={site && (() => open(site.id))}
    >
      <Text heavy={isPlanned}>{shortName(name)}</Text>
      <Caption>{notes}</Caption>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  ring: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
  chosen: { borderWidth: 7 },
});

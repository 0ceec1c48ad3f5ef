import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Line } from '../../components/layout';
import { Caption, Figure, Label, Muted, Text, Title } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../store/hooks';
import type { PlanDay } from '../../store/plan/days';
import { nameSpot } from '../../store/plan/spotName';
import { roadOf, siteAt, type Spot } from '../../store/plan/spot';
import { chooseStop, giveStopBack } from '../../store/plan/thunks';
import type { SiteWaypoint } from '../../store/plan/waypoints';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { describeBriefly, formatClockOn, isAtNoSite, NO_SITE, textsOf } from '../ahead/words';
import { formatDistance, formatTemp, joined, sentence, spoken } from '../format';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';
import { WaypointFrame } from './WaypointFrame';

function iconOf(spot: Spot) {
  if (roadOf(spot)) return 'car';
  return siteAt(spot)?.kind === 'shelter' ? 'home-variant' : 'tent';
}

function Action({ text, subject, onPress }: { text: string; subject: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${text}: ${subject}`} style={styles.action} onPress={onPress}>
      <Label tone="accent">{text}</Label>
    </Touchable>
  );
}

/** A spot's night beside what it takes to get there, so that two rows answer "push on or stay?" */
export function SiteRow({ waypoint, day }: { waypoint: SiteWaypoint; day: PlanDay }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const styles = useStyles();
  const open = use(OpenPlace);
  const { date, isChosen } = day.leg;
  const { walk, role, isAfterDark } = waypoint;
  const site = siteAt(walk.to);
  const name = nameSpot(walk.to, units);
  const isStop = role === 'stop';
  const getting =
    walk.miles === 0
      ? role === 'start' && 'Start'
      : joined(formatDistance(walk.miles), formatClockOn(date, walk.arrivesAt));
  const notes = joined(
    isStop && (isChosen ? 'Your stop' : 'Planned stop'),
    !!site?.spurMi && `${formatDistance(site.spurMi)} off the trail`,
    isStop && isAtNoSite(day) && NO_SITE,
  );
  const low = formatTemp(waypoint.lowF, units);
  const phrases = describeBriefly(waypoint.stay, date, units);
  const aside = (
    <Line style={styles.aside}>
      <Figure style={styles.low}>
        <Caption>low </Caption>
        {low}
      </Figure>
      {!isStop && site && (
        <Action
          text="Sleep here"
          subject={name}
          onPress={() => dispatch(chooseStop(date, walk.to))}
        />
      )}
      {isStop && isChosen && (
        <Action text="Give back" subject={name} onPress={() => dispatch(giveStopBack(date))} />
      )}
      {(isStop ? !isChosen : !site) && <Box style={styles.action} />}
    </Line>
  );
  return (
    <WaypointFrame
      testID={isStop ? 'plan-stop' : 'plan-place'}
      label={sentence(
        name,
        getting,
        isAfterDark && 'after dark',
        notes,
        `low ${spoken(low)}`,
        textsOf(phrases),
      )}
      icon={iconOf(walk.to)}
      tone={isStop ? 'accent' : 'mutedText'}
      isStop={isStop}
      aside={aside}
      phrases={phrases}
      onPress={site && (() => open(site.id))}
    >
      <Title heavy={isStop}>{name}</Title>
      <Muted>
        {getting}
        <Text tone="warning">{isAfterDark && ', after\u00A0dark'}</Text>
      </Muted>
      <Caption>{notes}</Caption>
    </WaypointFrame>
  );
}

const useStyles = stylesForText(forText =>
  StyleSheet.create({
    aside: { gap: space.xs, marginLeft: 'auto' },
    low: { flexShrink: 0 },
    action: { alignItems: 'center', minHeight: 48, width: forText(76), borderRadius: 8 },
  }),
);

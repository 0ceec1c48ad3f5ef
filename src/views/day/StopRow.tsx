import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Label, Muted, Text, Title } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseStop, takeUsualStop } from '../../store/plan/route/edits';
import type { Edit } from '../../store/plan/route/settling';
import { roadOf, siteAt, type Spot } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import { isWalk } from '../../store/plan/route/walk';
import { editPlan, editPlanFurther } from '../../store/plan/thunks';
import type { PlanDay } from '../../store/plan/weather/days';
import type { Outcome } from '../../store/plan/weather/outcome';
import type { StopWaypoint } from '../../store/plan/weather/waypoints';
import type { Units } from '../../store/settings/settings';
import { space } from '../../styles/theme';
import { listFords } from '../ahead/fordWords';
import { onePillOf } from '../ahead/pillWords';
import { isAtNoSite, NO_SITE } from '../ahead/words';
import { DOT, formatDistance, formatTemp, joined, sentence, spoken } from '../format';
import { formatClockOn } from '../formatTime';
import { OpenPlace } from '../OpenPlace';
import { WhereNowDialog } from '../plan/WhereNow';
import { useUnits } from '../useUnits';
import { WaypointFrame } from './WaypointFrame';

export const wayPillOf = ({ onTheWay, fordings }: Outcome, units: Units) =>
  onePillOf('On the way: ', onTheWay, units, listFords(fordings));

function iconOf(spot: Spot) {
  if (roadOf(spot)) return 'car';
  return siteAt(spot)?.kind === 'shelter' ? 'home-variant' : 'tent';
}

type ActionProps = { text: string; subject: string; edit: Edit; mustAsk?: boolean };

/** Today's stop depends on where the hiker is, so on the way it asks that first. */
function Action({ text, subject, edit, mustAsk }: ActionProps) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  function answered() {
    setAsking(false);
    dispatch(editPlanFurther(edit));
  }
  return (
    <>
      <Touchable
        aria-label={`${text}: ${subject}`}
        style={styles.action}
        onPress={() => (mustAsk ? setAsking(true) : dispatch(editPlan(edit)))}
      >
        <Label tone="accent">{text}</Label>
      </Touchable>
      {isAsking && <WhereNowDialog onClose={() => setAsking(false)} onAnswered={answered} />}
    </>
  );
}

/** A site or a road: what it takes to get there and what its night is, so that two rows answer "push on or stay?" */
export function StopRow({ waypoint, day }: { waypoint: StopWaypoint; day: PlanDay }) {
  const units = useUnits();
  const open = use(OpenPlace);
  const { date } = day.leg;
  const isChosen =
    useAppSelector(({ plan }) => !!plan.choices[date]?.stop) &&
    isWalk(day.leg) &&
    !day.leg.setAside.stop;
  const mustAsk = day.open?.isOnTheWay;
  const { walk, role, isAfterDark, stay, isStayAsAbove } = waypoint;
  const site = siteAt(walk.to);
  const road = roadOf(walk.to);
  const name = nameSpot(walk.to, units);
  const isPlanned = role === 'planned';
  const getting =
    walk.miles > 0
      ? joined(formatDistance(walk.miles), formatClockOn(date, walk.arrivesAt))
      : role === 'start' && 'Start';
  const low = formatTemp(waypoint.lowF, units);
  const nightName = stay.hours.length > 0 && (road ? "trail's night" : 'night');
  const night = nightName && `${nightName}\u00A0${low}`;
  const wayPills = wayPillOf(waypoint, units);
  const stayPills = onePillOf('There: ', stay, units);
  const notes = joined(
    isPlanned && (isChosen ? 'Your stop' : 'Planned stop'),
    road?.town && `To ${road.town}`,
    !!site?.spurMi && `${formatDistance(site.spurMi)} off the trail`,
    isPlanned && isAtNoSite(day) && NO_SITE,
  );
  const action = isPlanned
    ? isChosen && (
        <Action
          text="Usual stop"
          subject={`instead of ${name}`}
          edit={takeUsualStop(date)}
          mustAsk={mustAsk}
        />
      )
    : (site || road) && (
        <Action
          text={road ? 'Stop here' : 'Sleep here'}
          subject={name}
          edit={chooseStop(date, walk.to)}
          mustAsk={mustAsk}
        />
      );
  const otherID = road ? 'plan-road' : 'plan-place';
  return (
    <WaypointFrame
      testID={isPlanned ? 'plan-stop' : otherID}
      label={sentence(
        [name, road && 'road', getting, isAfterDark && 'after dark', notes],
        nightName && `${nightName} ${spoken(low)}`,
        [...wayPills, ...stayPills].map(({ text }) => text),
      )}
      icon={iconOf(walk.to)}
      tone={isPlanned ? 'accent' : 'mutedText'}
      isStop={isPlanned}
      aside={action}
      pills={isStayAsAbove ? wayPills : [...wayPills, ...stayPills]}
      onPress={site && (() => open(site.id))}
    >
      <Title heavy={isPlanned}>{name}</Title>
      <Muted>
        {getting}
        <Text tone="warning">{isAfterDark && ', after\u00A0dark'}</Text>
        {getting && night ? DOT : ''}
        {night}
      </Muted>
      <Caption>{joined(notes, isStayAsAbove && stayPills.length > 0 && 'There: as above')}</Caption>
    </WaypointFrame>
  );
}

const styles = StyleSheet.create({
  action: { marginLeft: 'auto', paddingHorizontal: space.sm, borderRadius: 8 },
});

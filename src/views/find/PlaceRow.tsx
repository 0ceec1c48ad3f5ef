import { memo, use } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Box, Line, Stretch } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Figure, Muted, Text, Title } from '../../components/Text';
import { selectWorstAlertAt } from '../../store/alerts/selectors';
import { summaryOn } from '../../store/forecasts/daySummary';
import { selectOldAgeAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/state';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { space } from '../../styles/theme';
import { alertTone } from '../alerts/AlertRow';
import { Tag, Tags } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, HAZARDS, SKY_NAMES, speakHighLow } from '../forecast/words';
import { DASH, formatMile, formatTemp, joined, KIND_NAMES, sentence } from '../format';
import { formatOldness } from '../formatTime';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';

/** The remark says why the row is here: its distance, or the user's note. */
export type Listing = { place: Place; remark?: string };

// Each is a lasting object or a primitive, so a row redraws only when its own weather changes.
const selectGlance = (state: RootState, place: Place) => ({
  today: summaryOn(state.forecasts.stored[place.id], state.session.today),
  age: selectOldAgeAt(state, place.id),
  alert: selectWorstAlertAt(state, place),
});

type Props = Listing & Omit<PressableProps, 'style' | 'children'>;

export const PlaceRow = memo(({ place, remark, ...actions }: Props) => {
  const units = useUnits();
  const open = use(OpenPlace);
  const { today, age, alert } = useAppSelector(state => selectGlance(state, place), shallowEqual);
  const hazard = today?.hazards[0] && HAZARDS[today.hazards[0].kind];
  const sky = today?.sky ? SKY_NAMES[today.sky] : 'conditions unknown';
  const aside = today && joined(describeChance(today), age !== undefined && formatOldness(age));
  const [kind, mile] = [KIND_NAMES[place.kind], formatMile(place.mile, units)];
  const label = sentence(
    place.name,
    `${kind.toLowerCase()} at mile ${mile} in ${STATE_NAMES[place.state]}`,
    remark,
    alert && `official alert: ${alert.event}`,
    today
      ? [`today ${sky}`, hazard?.name !== sky && hazard?.name, speakHighLow(today, units), aside]
      : 'no forecast saved for today',
  );
  const press = () => open(place.id);
  return (
    <Row testID="shelter-row" aria-label={label} onPress={press} {...actions}>
      <Stretch>
        <Title>{place.name}</Title>
        <Muted>{joined(kind, `Mile ${mile}`, place.state)}</Muted>
        <Text tone="accent">{remark}</Text>
        {(alert || hazard) && (
          <Tags>
            {alert && <Tag tone={alertTone(alert)} text={`Alert: ${alert.event}`} />}
            {hazard && <Tag tone={hazard.tone} text={hazard.name} />}
          </Tags>
        )}
      </Stretch>
      {today ? (
        <Line style={styles.weather}>
          <SkyGlyph sky={today.sky} />
          <Box style={styles.figures}>
            <Figure>{`${formatTemp(today.highF, units)} / ${formatTemp(today.lowF, units)}`}</Figure>
            <Caption>{aside}</Caption>
          </Box>
        </Line>
      ) : (
        <Muted>{DASH}</Muted>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  weather: { gap: space.xs },
  figures: { alignItems: 'flex-end', flexShrink: 1, minWidth: 78 },
});

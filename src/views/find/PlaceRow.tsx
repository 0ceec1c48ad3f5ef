import compact from 'lodash/compact';
import { memo, use } from 'react';
import type { PressableProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Box, Grow, Line } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Figure, Muted, Text, Title } from '../../components/Text';
import { selectNoticesAt } from '../../store/alerts/selectors';
import { glanceAt } from '../../store/forecasts/glance';
import { selectForecastAt, selectIsUnsavedAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectMinute } from '../../store/session/selectors';
import type { RootState } from '../../store/state';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { nameNight } from '../forecast/headlineWords';
import { Pills } from '../forecast/Pills';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, describeUnknown, HIGH_NAMES, SKY_NAMES } from '../forecast/words';
import { DASH, formatMile, formatTemp, joined, KIND_NAMES, sentence, spoken } from '../format';
import { OpenPlace } from '../OpenPlace';
import { selectOldnessAt } from '../status/selectors';
import { useUnits } from '../useUnits';
import { alertPillOf, glancePillsOf } from './glanceWords';

/** The remark says why the row is here, or is the user's note. */
export type Listing = { place: Place; remark?: string; distance?: string };

const selectAlertPillAt = (state: RootState, place: Place) =>
  alertPillOf(selectNoticesAt(state, place), selectMinute(state));

// Each is a lasting object or a primitive, so a row redraws only when its own weather changes.
const selectRowFacts = (state: RootState, place: Place) => ({
  glance: glanceAt(selectForecastAt(state, place.id), state.session),
  isUnsaved: selectIsUnsavedAt(state, place.id),
  oldness: selectOldnessAt(state, place.id),
  alert: selectAlertPillAt(state, place),
});

type Props = Listing & Omit<PressableProps, 'style' | 'children'>;

export const PlaceRow = memo(({ place, remark, distance, ...actions }: Props) => {
  const units = useUnits();
  const styles = useStyles();
  const open = use(OpenPlace);
  const { glance, isUnsaved, oldness, alert } = useAppSelector(
    state => selectRowFacts(state, place),
    shallowEqual,
  );
  const today = glance?.today;
  const night = nameNight(!!glance?.isNightEnding);
  const hazards = glance ? glancePillsOf(glance, units) : [];
  const official = compact([alert]);
  const unknown = glance && describeUnknown(glance);
  const sky = glance?.sky ? SKY_NAMES[glance.sky] : 'conditions unknown';
  const aside = today && joined(describeChance(today), oldness);
  const high = formatTemp(today?.highF ?? null, units);
  const low = formatTemp(glance?.tonightF ?? today?.lowF ?? null, units);
  const lowName = glance?.tonightF === null ? 'low' : night;
  const kind = KIND_NAMES[place.kind];
  const mile = formatMile(place.mile, units);
  const label = sentence(
    place.name,
    `${kind.toLowerCase()} at mile ${mile} in ${STATE_NAMES[place.state]}`,
    [remark, distance],
    alert && `official alert: ${alert.text}`,
    today
      ? [
          `today ${sky}`,
          ...hazards.map(({ text }) => text !== sky && text),
          `${HIGH_NAMES[today.highOf]} ${spoken(high)}, ${lowName} ${spoken(low)}`,
          aside,
          unknown,
        ]
      : 'no forecast saved for today',
    isUnsaved && 'not saved',
  );
  const press = () => open(place.id);
  return (
    <Row testID="shelter-row" aria-label={label} onPress={press} {...actions}>
      <Grow>
        <Title>{place.name}</Title>
        <Muted>{joined(kind, `Mile ${mile}`, place.state)}</Muted>
        <Text tone="accent">{remark}</Text>
        <Pills pills={[...official, ...hazards]} />
        <Text tone="warning">{unknown}</Text>
      </Grow>
      {today ? (
        <Line style={styles.weather}>
          <SkyGlyph sky={glance.sky} isNight={glance.isNight} />
          <Box style={styles.figures}>
            <Figure>
              <Caption>{HIGH_NAMES[today.highOf]} </Caption>
              {high}
            </Figure>
            <Title>
              <Caption>{lowName} </Caption>
              {low}
            </Title>
            <Caption>{describeChance(today)}</Caption>
            <Caption>{oldness}</Caption>
            <Caption tone="error">{isUnsaved && 'Not saved'}</Caption>
          </Box>
        </Line>
      ) : (
        <Muted>{DASH}</Muted>
      )}
      <Caption tone="accent" style={styles.distance}>
        {distance}
      </Caption>
    </Row>
  );
});

const useStyles = stylesForText(forText => ({
  distance: { flexBasis: '100%' },
  weather: { gap: space.xs },
  figures: { alignItems: 'flex-end', flexShrink: 0, minWidth: forText(80) },
}));

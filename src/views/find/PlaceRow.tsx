import { memo } from 'react';
import { PixelRatio, StyleSheet, View, type PressableProps } from 'react-native';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { selectWorstAlertAt } from '../../store/alerts/selectors';
import { selectOldAgeAt, selectTodayAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { space } from '../../styles/theme';
import { alertTone } from '../alerts/AlertRow';
import { HAZARD_TONES, Tag } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeChance, HAZARD_NAMES, SKY_NAMES } from '../forecast/words';
import { DASH, formatMile, formatTemp, joined, KIND_NAMES } from '../format';
import { formatOldness } from '../formatTime';
import { sentence, speakHighLow } from '../speech';
import { useUnits } from '../useUnits';

export interface OpensPlace {
  onOpen(placeId: string): void;
}

interface Props extends OpensPlace, Omit<PressableProps, 'style'> {
  place: Place;
  /** Why the row is here: its distance, or the user's note. */
  remark?: string;
}

export const PlaceRow = memo(({ place, remark, onOpen, ...actions }: Props) => {
  const units = useUnits();
  const today = useAppSelector(state => selectTodayAt(state, place.id));
  const age = useAppSelector(state => selectOldAgeAt(state, place.id));
  const alert = useAppSelector(state => selectWorstAlertAt(state, place));
  const hazard = today?.hazards[0]?.kind;
  const aside = today && joined(describeChance(today), age !== undefined && formatOldness(age));
  const [kind, mile] = [KIND_NAMES[place.kind], formatMile(place.mile, units)];
  const label = sentence(
    place.name,
    `${kind.toLowerCase()} at mile ${mile} in ${STATE_NAMES[place.state]}`,
    remark,
    alert && `official alert: ${alert.event}`,
    today
      ? `today ${today.sky ? SKY_NAMES[today.sky] : 'conditions unknown'}`
      : 'no forecast saved for today',
    hazard && hazard !== today?.sky && HAZARD_NAMES[hazard],
    today && speakHighLow(today, units),
    aside,
  );
  return (
    <PressableRow
      testID="shelter-row"
      aria-label={label}
      style={styles.row}
      onPress={() => onOpen(place.id)}
      {...actions}
    >
      <View style={styles.name}>
        <Text variant="titleMedium">{place.name}</Text>
        <Text tone="mutedText">{joined(kind, `Mile ${mile}`, place.state)}</Text>
        {remark ? <Text tone="accent">{remark}</Text> : null}
        {(alert || hazard) && (
          <View style={styles.tags}>
            {alert && <Tag tone={alertTone(alert)}>{`Alert: ${alert.event}`}</Tag>}
            {hazard && <Tag tone={HAZARD_TONES[hazard]}>{HAZARD_NAMES[hazard]}</Tag>}
          </View>
        )}
      </View>
      {today ? (
        <View style={styles.weather}>
          <SkyGlyph sky={today.sky} size={28} />
          <View style={styles.figures}>
            <Text variant="titleMedium" heavy>
              {formatTemp(today.highF, units)} / {formatTemp(today.lowF, units)}
            </Text>
            {aside ? (
              <Text variant="bodySmall" tone="mutedText">
                {aside}
              </Text>
            ) : null}
          </View>
        </View>
      ) : (
        <Text tone="mutedText">{DASH}</Text>
      )}
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: space.xs, columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * PixelRatio.getFontScale() },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: 2 },
  weather: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.xs },
  figures: { alignItems: 'flex-end', flexShrink: 1, minWidth: 78 },
});

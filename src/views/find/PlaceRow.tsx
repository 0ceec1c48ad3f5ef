import { memo } from 'react';
import type { PressableProps } from 'react-native';
import { Caption, Column, Line, Stretch, Wrap } from '../../components/layout';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { selectOldAgeAt, selectTodayAt } from '../../store/forecasts/selectors';
import { DASH, formatMile, formatOldness, formatTemp, KIND_NAMES } from '../format';
import { useUnits } from '../useUnits';
import { sentence, speakHighLow, speakSky } from '../speech';
import { WeatherGlyph } from '../forecast/WeatherGlyph';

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
  const oldness = age !== undefined && formatOldness(age);
  const mile = formatMile(place.mile);
  const label = sentence(
    place.name,
    `${place.kind} at mile ${mile} in ${STATE_NAMES[place.state]}`,
    remark,
    today
      ? `today ${speakSky(today)}, ${speakHighLow(today, units)}`
      : 'no forecast saved for today',
    today && oldness,
  );
  return (
    <PressableRow
      testID="shelter-row"
      aria-label={label}
      onPress={() => onOpen(place.id)}
      {...actions}
    >
      <Wrap>
        <Stretch $least={160}>
          <Text variant="titleMedium">{place.name}</Text>
          <Text tone="mutedText">
            {KIND_NAMES[place.kind]} · Mile {mile} · {place.state}
          </Text>
          {remark ? <Text tone="accent">{remark}</Text> : null}
        </Stretch>
        {today ? (
          <Line>
            <WeatherGlyph icon={today.icon} size={24} />
            <Column $width={72}>
              <Text variant="titleMedium" heavy>
                {formatTemp(today.highF, units)} / {formatTemp(today.lowF, units)}
              </Text>
              {oldness && <Caption>{oldness}</Caption>}
            </Column>
          </Line>
        ) : (
          <Text tone="mutedText">{DASH}</Text>
        )}
      </Wrap>
    </PressableRow>
  );
});

import { memo } from 'react';
import type { PressableProps } from 'react-native';
import { Column, Line, Stretch, Wrap } from '../../components/layout';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAppSelector, useUnits } from '../../store/hooks';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { selectIsStaleAt, selectTodayAt } from '../../store/forecasts/selectors';
import { DASH, formatMile, formatTemp, KIND_NAMES } from '../format';
import { sentence, speakHighLow, speakSky } from '../speech';
import { WeatherGlyph } from '../forecast/WeatherGlyph';

export interface OpensPlace {
  onOpen(shelter: Place): void;
}

interface Props extends OpensPlace, Omit<PressableProps, 'style'> {
  shelter: Place;
  /** Why the row is here: its distance, or the user's note. */
  remark?: string;
}

export const PlaceRow = memo(({ shelter, remark, onOpen, ...actions }: Props) => {
  const units = useUnits();
  const today = useAppSelector(state => selectTodayAt(state, shelter.id));
  const isStale = useAppSelector(state => selectIsStaleAt(state, shelter.id));
  const mile = formatMile(shelter.mile);
  const label = sentence(
    shelter.name,
    `${shelter.kind} at mile ${mile} in ${STATE_NAMES[shelter.state]}`,
    remark,
    today
      ? `today ${speakSky(today)}, ${speakHighLow(today, units)}`
      : 'no forecast saved for today',
    today && isStale && 'stale',
  );
  return (
    <PressableRow
      testID="shelter-row"
      aria-label={label}
      onPress={() => onOpen(shelter)}
      {...actions}
    >
      <Wrap>
        <Stretch $least={160}>
          <Text variant="titleMedium">{shelter.name}</Text>
          <Text tone="mutedText">
            {KIND_NAMES[shelter.kind]} · Mile {mile} · {shelter.state}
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
              {isStale && (
                <Text variant="labelMedium" tone="error" heavy>
                  Stale
                </Text>
              )}
            </Column>
          </Line>
        ) : (
          <Text tone="mutedText">{DASH}</Text>
        )}
      </Wrap>
    </PressableRow>
  );
});

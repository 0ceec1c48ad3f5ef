import type { PropsWithChildren } from 'react';
import { Band, Stretch, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { isUsable, type Forecast } from '../../store/forecasts/forecast';
import { headlineOf } from '../../store/forecasts/headline';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Units } from '../../store/settings/settings';
import type { RootState } from '../../store/state';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { formatFeet, formatMile, formatTemp, joined, KIND_NAMES } from '../format';
import { formatHour } from '../formatTime';
import { useUnits } from '../useUnits';
import { SKY_NAMES } from './words';

function describeHeadline(forecast: Forecast, { session }: RootState, units: Units) {
  const { nowF, tonightF, wet } = headlineOf(forecast, session);
  const when =
    wet &&
    (!wet.hasBegun
      ? `from ${formatHour(wet.from)}`
      : wet.hasEnd
        ? `until ${formatHour(wet.to)}`
        : 'all day');
  return joined(
    nowF !== null && `Now ${formatTemp(nowF, units)}`,
    tonightF !== null && `Tonight ${formatTemp(tonightF, units)}`,
    wet && `${SKY_NAMES[wet.sky]} ${when}`,
  );
}

/** Continues the top bar with the answer, and scrolls away. Its children stand beside the facts. */
export function PlaceSign({ place, children }: PropsWithChildren<{ place: Place }>) {
  const units = useUnits();
  const headline = useAppSelector(state => {
    const forecast = selectForecastAt(state, place.id);
    return isUsable(forecast, state.session) ? describeHeadline(forecast, state, units) : '';
  });
  return (
    <Band>
      {headline !== '' && (
        <Text testID="headline" variant="titleMedium" tone="onBand" heavy style={ONE_LINE}>
          {headline}
        </Text>
      )}
      <Wrap>
        <Stretch $least={150}>
          <Text tone="mutedOnBand">
            {joined(KIND_NAMES[place.kind], `Mile ${formatMile(place.mile, units)}`)}
          </Text>
          <Text tone="mutedOnBand">
            {joined(STATE_NAMES[place.state], formatFeet(place.elevationFt))}
          </Text>
        </Stretch>
        {children}
      </Wrap>
    </Band>
  );
}

const ONE_LINE = { letterSpacing: -0.1 };

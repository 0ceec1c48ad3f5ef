import { Chip } from '../../components/buttons';
import { Band, Grow, Wrap } from '../../components/layout';
import { Figure, Text } from '../../components/Text';
import { isUsable } from '../../store/forecasts/forecast';
import { headlineOf } from '../../store/forecasts/headline';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectMinute } from '../../store/session/selectors';
import { trailDate } from '../../store/trail/calendar';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { formatFeet, formatMile, joined, KIND_NAMES } from '../format';
import { useUnits } from '../useUnits';
import { describeHeadline } from './headlineWords';

/** Continues the top bar with the answer, and scrolls away. */
export function PlaceSign({ place, onStartHere }: { place: Place; onStartHere(): void }) {
  const units = useUnits();
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const now = useAppSelector(selectMinute);
  const clock = { now, today: trailDate(now) };
  const what = joined(KIND_NAMES[place.kind], `Mile ${formatMile(place.mile, units)}`);
  const where = joined(STATE_NAMES[place.state], formatFeet(place.elevationFt));
  return (
    <Band>
      <Figure testID="headline" tone="onBand">
        {isUsable(forecast, clock) &&
          describeHeadline(headlineOf(forecast, clock), clock.today, units)}
      </Figure>
      <Wrap>
        <Grow>
          <Text tone="mutedOnBand">{what}</Text>
          <Text tone="mutedOnBand">{where}</Text>
        </Grow>
        <Chip label="I'm here" icon="map-marker" onPress={onStartHere} />
      </Wrap>
    </Band>
  );
}

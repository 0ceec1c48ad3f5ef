import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';
import styled from 'styled-components/native';
import { EmptyState } from '../../components/EmptyState';
import { Block, Caption } from '../../components/layout';
import { RevealList } from '../../components/RevealList';
import { Text } from '../../components/Text';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { summaryOn } from '../../store/forecasts/daySummary';
import { hoursOn, withoutObserved } from '../../store/forecasts/hours';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { isDaylight, sunOn, type Sun } from '../../store/forecasts/sun';
import { useAppSelector } from '../../store/hooks';
import { MINUTE_MS, startOfHour } from '../../store/trail/calendar';
import type { Place } from '../../store/trail/places';
import { space } from '../../styles/theme';
import { Credits } from '../forecast/Credits';
import { formatClock } from '../formatTime';
import { HourChart } from './HourChart';
import { HourRow } from './HourRow';

/** In text heights. With less, the chart scrolls with the rows to leave them room. */
const ROOM_TO_PIN_CHART = 700;

interface Props {
  place: Place;
  date: string;
  status: ReactElement;
  onUpdate(): void;
}

const toMinute = (time: number) => formatClock(time + MINUTE_MS / 2);

function sunEventIn(hourStart: number, sun: Sun) {
  if (startOfHour(sun.rise) === hourStart) return `Sunrise ${toMinute(sun.rise)}`;
  return (
    startOfHour(sun.set) === hourStart && `Sunset ${toMinute(sun.set)} · Dark ${toMinute(sun.dark)}`
  );
}

export function HourList({ place, date, status, onUpdate }: Props) {
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const now = useAppSelector(state => state.session.now);
  const { height, fontScale } = useWindowDimensions();
  const sun = useMemo(() => sunOn(place, date), [place, date]);
  const hours = useMemo(() => (forecast ? hoursOn(forecast, date) : []), [forecast, date]);
  const charted = useMemo(() => withoutObserved(hours), [hours]);
  const nowAt = hours.findIndex(({ time }) => time === startOfHour(now));
  const hazards = summaryOn(forecast, date)?.hazards;

  const isPinned = height / fontScale >= ROOM_TO_PIN_CHART;
  const head = (
    <>
      {status}
      {hazards && charted.length > 0 && (
        <HourChart
          date={date}
          hours={charted}
          hazards={hazards}
          sun={sun}
          now={nowAt < 0 ? undefined : now}
        />
      )}
      <Divider />
    </>
  );
  return (
    <>
      {isPinned && head}
      <RevealList
        key={date}
        data={hours}
        reveal={nowAt}
        keyExtractor={({ time }) => String(time)}
        refreshControl={usePullToUpdate(onUpdate)}
        ListHeaderComponent={isPinned ? undefined : head}
        renderItem={({ item: hour, index }) => {
          const sunEvent = sunEventIn(hour.time, sun);
          return (
            <>
              <HourRow hour={hour} isNow={index === nowAt} isNight={!isDaylight(hour.time, sun)} />
              {sunEvent && <SunEvent variant="labelMedium">{sunEvent}</SunEvent>}
            </>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="clock-remove-outline"
            title="No hourly forecast for this day."
            detail="Go back for the day's high, low and wind."
          />
        }
        ListFooterComponent={
          <>
            <Block>
              <Caption>Times are US Eastern.</Caption>
            </Block>
            <Credits places={[place]} />
          </>
        }
      />
    </>
  );
}

const SunEvent = styled(Text)`
  padding: ${space.xs}px ${space.lg}px;
  text-align: center;
  background-color: ${({ theme }) => theme.colors.raised};
`;

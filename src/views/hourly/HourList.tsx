import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Divider, Inset } from '../../components/layout';
import { RevealList } from '../../components/RevealList';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { summaryOn } from '../../store/forecasts/daySummary';
import { mergeHazards } from '../../store/forecasts/hazards';
import { hoursOn, withoutObserved } from '../../store/forecasts/hours';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { sunOn } from '../../store/forecasts/sun';
import { useAppSelector } from '../../store/hooks';
import { selectMinute } from '../../store/session/selectors';
import { startOfHour } from '../../store/trail/calendar';
import { spanOfDate } from '../../store/trail/spans';
import { PlaceAlerts } from '../alerts/AlertList';
import { Credits } from '../forecast/Credits';
import { Pills } from '../forecast/Pills';
import { hazardPillsOf } from '../forecast/words';
import { PlaceStatus } from '../status/PlaceStatus';
import type { ShownPlace } from '../status/useUpdates';
import { useUnits } from '../useUnits';
import { HourChart } from './HourChart';
import { HourRow } from './HourRow';

/** In text heights. With less, the chart scrolls with the rows to leave them room. */
const ROOM_TO_PIN_CHART = 700;

export function HourList({ place, range, date, onUpdate }: ShownPlace & { date: string }) {
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const now = useAppSelector(selectMinute);
  const units = useUnits();
  const { height, fontScale } = useWindowDimensions();
  const { hours, ...day } = useMemo(() => {
    const all = forecast ? hoursOn(forecast, date) : [];
    return { hours: all, charted: withoutObserved(all), sun: sunOn(place, date) };
  }, [forecast, place, date]);
  const nowAt = hours.findIndex(({ time }) => time === startOfHour(now));
  const hazards = mergeHazards(summaryOn(forecast, date)?.hazards ?? []);
  // The chart has a lane for each of the others.
  const untimed = hazards.filter(({ spans }) => spans.length === 0 || day.charted.length === 0);

  const isPinned = height / fontScale >= ROOM_TO_PIN_CHART;
  const chart = { date, hours: day.charted, sun: day.sun, now: nowAt < 0 ? undefined : now };
  const head = (
    <>
      <PlaceStatus range={range} onUpdate={onUpdate} />
      {chart.hours.length > 0 && <HourChart {...chart} hazards={hazards} />}
      <Inset>
        <Pills pills={hazardPillsOf(untimed, date, units)} />
      </Inset>
      <Divider />
    </>
  );
  return (
    <>
      {isPinned && head}
      <RevealList
        // Afresh for each day, and for hours that arrive after the screen has opened.
        key={hours.length > 0 ? date : 'none'}
        data={hours}
        reveal={nowAt}
        keyExtractor={({ time }) => String(time)}
        refreshControl={usePullToUpdate(onUpdate)}
        header={
          <>
            {!isPinned && head}
            <PlaceAlerts place={place} during={spanOfDate(date)} />
          </>
        }
        renderItem={({ item, index }) =>
          forecast ? (
            <HourRow
              place={place}
              forecast={forecast}
              hour={item}
              isNow={index === nowAt}
              sun={day.sun}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="clock-remove-outline"
            title="No hourly forecast for this day."
            detail="Go back for the day's high, low and wind."
          />
        }
        ListFooterComponent={<Credits places={[place]} note="Times are US Eastern." />}
      />
    </>
  );
}

import { Fragment, useState } from 'react';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block } from '../../components/layout';
import { ShortList } from '../../components/ShortList';
import { Heading } from '../../components/Text';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { selectIsAwaitedAt } from '../../store/downloads/selectors';
import { daysFrom, isLessCertain } from '../../store/forecasts/forecast';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Place } from '../../store/trail/places';
import { AlertCheckLine } from '../alerts/AlertCheckLine';
import { PlaceAlerts } from '../alerts/AlertList';
import { nounOf } from '../format';
import { formatDate } from '../formatTime';
import { DirectionOffer } from '../status/DirectionOffer';
import { PlaceStatus } from '../status/PlaceStatus';
import { selectCause } from '../status/selectors';
import type { ShownPlace } from '../status/useUpdates';
import { Credits, HigherSummits } from './Credits';
import { DayRow } from './DayRow';
import { PlaceSign } from './PlaceSign';
import { RecentSnow, selectRecentSnowAt } from './RecentSnow';

const NOTE =
  'A night runs from 6 PM to 9 AM, and the mark on a bar is freezing. High ground can be colder ' +
  'and windier. This does not replace official warnings.';

type EmptyProps = { place: Place; isEmpty: boolean; onRetry(): void };

function NoForecast({ place, isEmpty, onRetry }: EmptyProps) {
  const placeId = place.id;
  const lastDate = useAppSelector(state => selectForecastAt(state, placeId)?.days.at(-1)?.date);
  const isAwaited = useAppSelector(state => selectIsAwaitedAt(state, placeId));
  const cause = useAppSelector(state => selectCause(state, [placeId]));
  // The place is asked for only once its screen has been drawn.
  const [wasAsked, setAsked] = useState(false);
  if (isAwaited && !wasAsked) setAsked(true);
  if (!isEmpty) return null;
  if (isAwaited || !(wasAsked || cause))
    return <EmptyState icon="spinner" title="Getting the forecast…" />;
  const absence = lastDate
    ? `The saved forecast ended on ${formatDate(lastDate)}. Update it with signal.`
    : `No saved forecast for this ${nounOf(place)}. Open it once with signal.`;
  const title = cause ?? absence;
  return (
    <EmptyState isProblem icon="cloud-off-outline" title={title}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

type Props = ShownPlace & { onOpen(date: string): void; onStartHere(): void };

export function DayList({ place, range, onOpen, onUpdate, onStartHere }: Props) {
  const forecast = useAppSelector(state => selectForecastAt(state, place.id));
  const today = useAppSelector(state => state.session.today);
  const recentSnowIn = useAppSelector(state => selectRecentSnowAt(state, place.id));
  const days = daysFrom(forecast, today);
  const temps = days.flatMap(({ lowF, highF }) => [lowF, highF]).filter(temp => temp !== null);
  const scale = { leastF: Math.min(...temps), mostF: Math.max(...temps) };
  const firstUnsure = forecast && days.find(({ date }) => isLessCertain(forecast, date));

  return (
    <ShortList
      refreshControl={usePullToUpdate(onUpdate)}
      header={
        <>
          <PlaceSign place={place} onStartHere={onStartHere} />
          <PlaceStatus range={range} onUpdate={onUpdate} />
          <DirectionOffer range={range} />
          <PlaceAlerts place={place} />
          <AlertCheckLine placeId={place.id} />
          <RecentSnow inches={recentSnowIn} />
          <HigherSummits places={[place]} />
          <NoForecast place={place} isEmpty={days.length === 0} onRetry={onUpdate} />
        </>
      }
      rows={days.map(day => (
        <Fragment key={day.date}>
          {day === firstUnsure && (
            <Block>
              <Heading>Less certain</Heading>
            </Block>
          )}
          {forecast && (
            <DayRow
              forecast={forecast}
              date={day.date}
              isToday={day.date === today}
              onOpen={onOpen}
              {...scale}
            />
          )}
        </Fragment>
      ))}
      screenful={6}
      footer={
        days.length > 0 && (
          <Credits places={[place]} note={NOTE} hasFallen={recentSnowIn !== null} />
        )
      }
    />
  );
}

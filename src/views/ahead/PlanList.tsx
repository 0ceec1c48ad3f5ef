import { useEffect, useMemo } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block, Wrap } from '../../components/layout';
import { Title } from '../../components/Text';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { updateIfDue } from '../../store/downloads/thunks';
import { selectForecasts } from '../../store/forecasts/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Itinerary } from '../../store/plan/legs';
import { coldestNight } from '../../store/plan/legWeather';
import { needsConfirming } from '../../store/plan/plan';
import { confirmStart } from '../../store/plan/thunks';
import { placeWithId } from '../../store/trail/places';
import { idsIn, rangeAhead } from '../../store/trail/range';
import { placeNearestMile } from '../../store/trail/search';
import { AlertList } from '../alerts/AlertList';
import { Credits, HigherSummits } from '../forecast/Credits';
import { selectPlanStatus } from '../status/selectors';
import { StatusLine } from '../status/StatusLine';
import { useUpdates } from '../status/useUpdates';
import { PlanControls } from './PlanControls';
import { PlanDay } from './PlanDay';

const NOTE =
  "A day's walk begins at 8 AM, at a tenth of your pace each hour. Hazards are named by this " +
  "app's own thresholds, and do not replace official warnings.";

type Props = Itinerary & { isVisible: boolean; onChangeStart(): void };

export function PlanList({ start, legs, todayMile, isVisible, onChangeStart }: Props) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const coldest = useAppSelector(state => coldestNight(legs, selectForecasts(state)));
  const range = useMemo(
    () => rangeAhead(placeNearestMile(todayMile), direction, todayMile),
    [todayMile, direction],
  );
  const places = idsIn(range).map(placeWithId);
  const update = useUpdates(range, isVisible, idsIn(range));
  useEffect(() => {
    if (isVisible) dispatch(updateIfDue(range, idsIn(range)));
  }, [dispatch, isVisible, range]);

  const setNewStart = <Button label="Set a new start" onPress={onChangeStart} />;
  return (
    <FlatList
      data={legs}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      // Every day on hand is redrawn when the plan changes, so only a screenful each way is kept.
      windowSize={3}
      // By the miles, so that waiting a day redraws the weather and keeps the places.
      keyExtractor={({ fromMile, toMile }) => `${fromMile}-${toMile}`}
      refreshControl={usePullToUpdate(update)}
      renderItem={({ item: leg }) => (
        <PlanDay leg={leg} isToday={leg.date === today} isColdest={leg.date === coldest} />
      )}
      ListHeaderComponent={
        <>
          <PlanControls start={start} todayMile={todayMile} />
          <StatusLine range={range} select={selectPlanStatus} onUpdate={update} />
          <AlertList places={places} />
          {needsConfirming(start, today) && legs.length > 0 && (
            <Block>
              <Title>Is this still where you are?</Title>
              <Wrap>
                {setNewStart}
                <Button mode="text" label="Yes" onPress={() => dispatch(confirmStart())} />
              </Wrap>
            </Block>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="flag-checkered"
          title="This plan has reached the end of the trail."
          detail="Set a new start, or change direction in Settings."
        >
          {setNewStart}
        </EmptyState>
      }
      ListFooterComponent={
        <>
          <HigherSummits places={places} />
          <Credits places={places} note={NOTE} />
        </>
      }
    />
  );
}

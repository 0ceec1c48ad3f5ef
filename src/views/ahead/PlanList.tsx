import { useEffect, useMemo } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block, Caption, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { usePullToUpdate } from '../../components/usePullToUpdate';
import { updateIfDue } from '../../store/downloads/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Leg } from '../../store/plan/legs';
import { coldestNight } from '../../store/plan/legWeather';
import { needsConfirming, type Start } from '../../store/plan/plan';
import { confirmStart } from '../../store/plan/thunks';
import { placeWithId } from '../../store/trail/places';
import { idsIn, rangeAhead } from '../../store/trail/range';
import { isInWhites, placeNearestMile } from '../../store/trail/search';
import { AlertList } from '../alerts/AlertList';
import type { OpensPlace } from '../find/PlaceRow';
import { Credits } from '../forecast/Credits';
import { HigherSummits } from '../forecast/HigherSummits';
import { useUpdates } from '../status/useUpdates';
import { AheadStatus } from './AheadStatus';
import { PlanControls } from './PlanControls';
import { PlanDay } from './PlanDay';

interface Props extends OpensPlace {
  start: Start;
  legs: Leg[];
  todayMile: number;
  isVisible: boolean;
  onChangeStart(): void;
}

export function PlanList({ start, legs, todayMile, isVisible, onChangeStart, onOpen }: Props) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(state => state.session.today);
  const direction = useAppSelector(state => state.settings.direction);
  const coldest = useAppSelector(state => coldestNight(legs, state.forecasts.stored));
  const range = useMemo(
    () => rangeAhead(placeNearestMile(todayMile), direction, todayMile),
    [todayMile, direction],
  );
  const places = useMemo(() => idsIn(range).map(placeWithId), [range]);
  const update = useUpdates(range, isVisible, idsIn(range));
  useEffect(() => {
    if (isVisible) dispatch(updateIfDue(range, idsIn(range)));
  }, [dispatch, isVisible, range]);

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
        <PlanDay
          leg={leg}
          isToday={leg.date === today}
          isColdest={leg.date === coldest}
          onOpen={onOpen}
        />
      )}
      ListHeaderComponent={
        <>
          <PlanControls start={start} todayMile={todayMile} />
          <AheadStatus range={range} onUpdate={update} />
          <AlertList places={places} />
          {needsConfirming(start, today) && legs.length > 0 && (
            <Block>
              <Text variant="titleMedium">Is this still where you are?</Text>
              <Wrap>
                <Button onPress={onChangeStart}>Set a new start</Button>
                <Button mode="text" onPress={() => dispatch(confirmStart())}>
                  Yes
                </Button>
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
          <Button onPress={onChangeStart}>Set a new start</Button>
        </EmptyState>
      }
      ListFooterComponent={
        <>
          {places.some(isInWhites) && <HigherSummits />}
          <Block>
            <Caption>
              A day's walk begins at 8 AM, at a tenth of your pace each hour. Hazards are named by
              this app's own thresholds, and do not replace official warnings.
            </Caption>
          </Block>
          <Credits places={places} />
        </>
      }
    />
  );
}

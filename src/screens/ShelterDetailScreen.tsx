import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Chip } from '../components/Chip';
import { Pager } from '../components/Pager';
import { useAppDispatch } from '../store/hooks';
import { startAt } from '../store/plan/thunks';
import { milesAhead } from '../store/trail/miles';
import { placeWithId, type Place } from '../store/trail/places';
import { isInWhites, neighboursOf } from '../store/trail/search';
import { AlertList } from '../views/alerts/AlertList';
import { DayList } from '../views/forecast/DayList';
import { HigherSummits } from '../views/forecast/HigherSummits';
import { PlaceSign } from '../views/forecast/PlaceSign';
import { formatTrailMiles } from '../views/format';
import { StarButton } from '../views/saved/StarButton';
import { PlaceStatus } from '../views/status/PlaceStatus';
import { useRangeAhead, useUpdates } from '../views/status/useUpdates';
import type { ScreenProps } from './routes';
import { Screen } from './Screen';

export function ShelterDetailScreen({ route, navigation }: ScreenProps<'ShelterDetail'>) {
  const { placeId } = route.params;
  const dispatch = useAppDispatch();
  const place = placeWithId(placeId);
  const range = useRangeAhead(place);
  const update = useUpdates(range, useIsFocused());
  useEffect(update, [update]);
  const openDay = useCallback(
    (date: string) => navigation.navigate('Hourly', { placeId, date }),
    [navigation, placeId],
  );

  function startHere() {
    dispatch(startAt(place.mile));
    navigation.popTo('Tabs', { screen: 'Ahead' });
  }

  const leadTo = (site?: Place) =>
    site && {
      title: site.name,
      detail: formatTrailMiles(milesAhead(place.mile, site.mile, range.direction)),
      onPress: () => navigation.setParams({ placeId: site.id }),
    };
  const [south, north] = neighboursOf(place).map(leadTo);
  const [previous, next] = range.direction === 'NOBO' ? [south, north] : [north, south];

  return (
    <Screen
      title={place.name}
      onBack={navigation.goBack}
      action={<StarButton shelterId={placeId} />}
      footer={<Pager previous={previous} next={next} />}
    >
      <DayList
        key={placeId}
        place={place}
        onOpen={openDay}
        onUpdate={update}
        header={
          <>
            <PlaceSign place={place}>
              <Chip label="I'm here" icon="map-marker" onPress={startHere} />
            </PlaceSign>
            <PlaceStatus range={range} onUpdate={update} />
            <AlertList places={[place]} />
            {isInWhites(place) && <HigherSummits />}
          </>
        }
      />
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { Pager } from '../components/Pager';
import { openRange } from '../store/downloads/thunks';
import { useAppDispatch } from '../store/hooks';
import { spotOf } from '../store/plan/route/spot';
import { sayHere } from '../store/plan/thunks';
import { milesAhead, milesOnFoot } from '../store/trail/miles';
import type { Place } from '../store/trail/places';
import { neighboursOf } from '../store/trail/search';
import { DayList } from '../views/forecast/DayList';
import { formatTrailMiles } from '../views/format';
import { StarButton } from '../views/saved/StarButton';
import { UpdateOnceShown } from '../views/status/UpdateOnceShown';
import { usePlaceUpdates } from '../views/status/useUpdates';
import { useReturnToTab, type RouteProps } from './routes';
import { Screen } from './Screen';

export function ShelterDetailScreen({ route, navigation }: RouteProps<'ShelterDetail'>) {
  const { placeId } = route.params;
  const dispatch = useAppDispatch();
  const returnToTab = useReturnToTab();
  const isVisible = useIsFocused();
  const shown = usePlaceUpdates(placeId, isVisible);
  const { place, range } = shown;
  const openDay = useCallback(
    (date: string) => navigation.navigate('Hourly', { placeId, date }),
    [navigation, placeId],
  );

  function startHere() {
    dispatch(sayHere(spotOf(place)));
    returnToTab('Ahead');
  }

  const leadTo = (site?: Place) =>
    site && {
      title: site.name,
      detail: formatTrailMiles(
        milesAhead(place.mile, site.mile, range.direction),
        milesOnFoot(place, site),
      ),
      onPress: () => navigation.setParams({ placeId: site.id }),
    };
  const [south, north] = neighboursOf(place).map(leadTo);
  const [previous, next] = range.direction === 'NOBO' ? [south, north] : [north, south];
  const footer = <Pager previous={previous} next={next} />;
  const star = <StarButton place={place} />;
  return (
    <Screen title={place.name} onBack={navigation.goBack} action={star} footer={footer}>
      <UpdateOnceShown range={range} update={openRange} />
      <DayList key={placeId} {...shown} onOpen={openDay} onStartHere={startHere} />
    </Screen>
  );
}

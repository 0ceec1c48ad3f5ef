import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { Dialog } from '../components/Dialog';
import { Pager } from '../components/Pager';
import { openRange } from '../store/downloads/thunks';
import { spotOf } from '../store/plan/route/spot';
import { milesAhead, milesOnFoot } from '../store/trail/miles';
import type { Place } from '../store/trail/places';
import { neighboursOf } from '../store/trail/search';
import { DayList } from '../views/forecast/DayList';
import { formatTrailMiles } from '../views/format';
import { useSayHere } from '../views/plan/useSayHere';
import { WHERE_NOW } from '../views/plan/words';
import { StarButton } from '../views/saved/StarButton';
import { UpdateOnceShown } from '../views/status/UpdateOnceShown';
import { usePlaceUpdates } from '../views/status/useUpdates';
import { useReturnToTab, type RouteProps } from './routes';
import { Screen } from './Screen';

export function ShelterDetailScreen({ route, navigation }: RouteProps<'ShelterDetail'>) {
  const { placeId } = route.params;
  const returnToTab = useReturnToTab();
  const isVisible = useIsFocused();
  const shown = usePlaceUpdates(placeId, isVisible);
  const { place, range } = shown;
  const openDay = useCallback(
    (date: string) => navigation.navigate('Hourly', { placeId, date }),
    [navigation, placeId],
  );

  const { say, question, dismiss } = useSayHere(() => returnToTab('Ahead'));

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
      <DayList key={placeId} {...shown} onOpen={openDay} onStartHere={() => say(spotOf(place))} />
      {question && isVisible && (
        <Dialog title={WHERE_NOW} onCancel={dismiss}>
          {question}
        </Dialog>
      )}
    </Screen>
  );
}

import { Block } from '../components/layout';
import { Muted } from '../components/Text';
import { STATE_NAMES } from '../store/trail/places';
import { sitesBesideState, sitesInState } from '../store/trail/search';
import { PlaceList } from '../views/find/PlaceList';
import type { RouteProps } from './routes';
import { Screen } from './Screen';

export function StateScreen({ route: { params }, navigation }: RouteProps<'State'>) {
  const name = STATE_NAMES[params.state];
  const own = sitesInState(params.state);
  const listed = own.length > 0 ? own : sitesBesideState(params.state);
  return (
    <Screen title={name} onBack={navigation.goBack}>
      {listed !== own && (
        <Block>
          <Muted>{name} has no shelter or campsite. These are the nearest on each side.</Muted>
        </Block>
      )}
      <PlaceList listings={listed.map(place => ({ place }))} />
    </Screen>
  );
}

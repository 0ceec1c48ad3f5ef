import { FlatList } from 'react-native';
import { Block } from '../components/layout';
import { Text } from '../components/Text';
import { inOrderFrom } from '../store/trail/miles';
import { STATE_NAMES } from '../store/trail/places';
import { sheltersBesideState, sheltersInState } from '../store/trail/search';
import { Credits } from '../views/forecast/Credits';
import { PlaceRow } from '../views/find/PlaceRow';
import { useUnits } from '../views/useUnits';
import { useOpenPlace, type ScreenProps } from './routes';
import { Screen } from './Screen';

export function StateScreen({ route, navigation }: ScreenProps<'State'>) {
  const { state } = route.params;
  const openPlace = useOpenPlace();
  const shelters = sheltersInState(state);
  const isEmpty = shelters.length === 0;
  const listed = inOrderFrom(useUnits().origin, isEmpty ? sheltersBesideState(state) : shelters);
  return (
    <Screen title={STATE_NAMES[state]} onBack={navigation.goBack}>
      {isEmpty && (
        <Block>
          <Text tone="mutedText">
            {STATE_NAMES[state]} has no shelter or campsite. These are the nearest on each side.
          </Text>
        </Block>
      )}
      <FlatList
        data={listed}
        initialNumToRender={8}
        ListFooterComponent={<Credits places={listed} />}
        renderItem={({ item }) => <PlaceRow place={item} onOpen={openPlace} />}
      />
    </Screen>
  );
}

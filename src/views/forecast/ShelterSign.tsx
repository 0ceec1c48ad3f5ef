import { Band } from '../../components/layout';
import { Text } from '../../components/Text';
import { STATE_NAMES, type Place } from '../../store/trail/places';
import { formatFeet, KIND_NAMES } from '../format';

/** Continues the top bar, but scrolls away: a long name in large text needs the room. */
export const ShelterSign = ({ shelter }: { shelter: Place }) => (
  <Band>
    <Text role="heading" variant="headlineSmall" tone="onBand" heavy>
      {shelter.name}
    </Text>
    <Text variant="bodyLarge" tone="mutedOnBand">
      {KIND_NAMES[shelter.kind]} · {STATE_NAMES[shelter.state]} · {formatFeet(shelter.elevationFt)}
    </Text>
  </Band>
);

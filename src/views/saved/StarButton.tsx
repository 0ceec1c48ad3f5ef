import { IconButton } from '../../components/buttons';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shelterUnstarred, starFor } from '../../store/stars/slice';
import { starShelter } from '../../store/stars/thunks';
import type { Place } from '../../store/trail/places';
import { nounOf } from '../format';

export function StarButton({ place }: { place: Place }) {
  const shelterId = place.id;
  const noun = nounOf(place);
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => starFor(state.stars, shelterId));
  const star = () => dispatch(starShelter(shelterId));
  const unstar = () => dispatch(shelterUnstarred(shelterId));
  const warning = `Your note will be deleted: “${entry?.note}”`;
  const { ask, dialog } = useConfirmation(`Unsave this ${noun}?`, warning, 'Unsave', unstar);
  if (!entry) {
    return <IconButton icon="star-outline" label={`Save ${noun}`} tone="onBand" onPress={star} />;
  }
  const press = entry.note ? ask : unstar;
  return (
    <>
      <IconButton icon="star" label={`Unsave ${noun}`} tone="blaze" onPress={press} />
      {dialog}
    </>
  );
}

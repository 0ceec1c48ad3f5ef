import { IconButton } from '../../components/buttons';
import { useConfirmation } from '../../components/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shelterUnstarred, starFor } from '../../store/stars/slice';
import { starShelter } from '../../store/stars/thunks';

export function StarButton({ shelterId }: { shelterId: string }) {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => starFor(state.stars, shelterId));
  const star = () => dispatch(starShelter(shelterId));
  const unstar = () => dispatch(shelterUnstarred(shelterId));
  const warning = `Your note will be deleted: “${entry?.note}”`;
  const { ask, dialog } = useConfirmation('Unsave this shelter?', warning, 'Unsave', unstar);
  if (!entry) {
    return <IconButton icon="star-outline" label="Save shelter" tone="onBand" onPress={star} />;
  }
  const press = entry.note ? ask : unstar;
  return (
    <>
      <IconButton icon="star" label="Unsave shelter" tone="blaze" onPress={press} />
      {dialog}
    </>
  );
}

import { useState } from 'react';
import { IconButton } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { starFor, shelterUnstarred } from '../../store/stars/slice';
import { starShelter } from '../../store/stars/thunks';

export function StarButton({ shelterId }: { shelterId: string }) {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => starFor(state.stars, shelterId));
  const [asking, setAsking] = useState(false);

  function unstar() {
    setAsking(false);
    dispatch(shelterUnstarred(shelterId));
  }

  function toggle() {
    if (!entry) dispatch(starShelter(shelterId));
    else if (entry.note) setAsking(true);
    else unstar();
  }

  return (
    <>
      <IconButton
        icon={entry ? 'star' : 'star-outline'}
        label={entry ? 'Unsave shelter' : 'Save shelter'}
        tone={entry ? 'blaze' : 'onBand'}
        onPress={toggle}
      />
      {asking && (
        <Dialog
          title="Unsave this shelter?"
          confirmLabel="Unsave"
          onConfirm={unstar}
          onCancel={() => setAsking(false)}
        >
          <Text>Your note will be deleted: “{entry?.note}”</Text>
        </Dialog>
      )}
    </>
  );
}

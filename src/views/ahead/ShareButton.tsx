import { Share } from 'react-native';
import { useStore } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { useAppSelector } from '../../store/hooks';
import { selectHasPlan, selectMessage } from '../../store/plan/selectors';
import { toastRaised } from '../../store/session/slice';
import type { RootState } from '../../store/state';

/** The week as one text message. */
export function ShareButton() {
  const store = useStore<RootState>();
  const hasPlan = useAppSelector(selectHasPlan);
  const share = () =>
    Share.share({ message: selectMessage(store.getState()) }).catch((error: Error) => {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError') store.dispatch(toastRaised('shareFailed'));
    });
  return hasPlan && <IconButton icon="share-variant" label="Share" tone="onBand" onPress={share} />;
}

import { Share } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { toastRaised } from '../../store/session/slice';

/** Hands a text to the share sheet. */
export function useShare() {
  const dispatch = useAppDispatch();
  return (message: string) =>
    Share.share({ message }).catch((error: Error) => {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError') dispatch(toastRaised('shareFailed'));
    });
}

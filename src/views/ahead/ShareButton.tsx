import { useStore } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { useAppSelector } from '../../store/hooks';
import { selectHasPlan, selectMessage } from '../../store/plan/selectors';
import type { RootState } from '../../store/state';
import { useShare } from '../shell/useShare';

/** The week as one text message. */
export function ShareButton() {
  const store = useStore<RootState>();
  const hasPlan = useAppSelector(selectHasPlan);
  const share = useShare();
  const press = () => share(selectMessage(store.getState()));
  return hasPlan && <IconButton icon="share-variant" label="Share" tone="onBand" onPress={press} />;
}

import { Button } from '../../components/buttons';
import { Block } from '../../components/layout';
import { Heading, Muted } from '../../components/Text';
import { useConfirmation } from '../../components/useConfirmation';
import { clearOfflineData } from '../../store/downloads/thunks';
import { isUsable } from '../../store/forecasts/forecast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasPlan } from '../../store/plan/selectors';
import { countOf } from '../format';

const WARNING =
  'You will need signal to get the forecasts back. Starred shelters, notes and settings stay.';
const WITH_PLAN = " With signal, your plan's next 100 miles are saved again at once.";

export function ClearOfflineData() {
  const dispatch = useAppDispatch();
  const count = useAppSelector(
    ({ forecasts, session }) =>
      Object.values(forecasts.stored).filter(forecast => isUsable(forecast, session)).length,
  );
  const warning = WARNING + (useAppSelector(selectHasPlan) ? WITH_PLAN : '');
  const clear = () => dispatch(clearOfflineData());
  const { ask, dialog } = useConfirmation('Clear offline data?', warning, 'Clear', clear);
  return (
    <Block>
      <Heading>Offline data</Heading>
      <Muted>{countOf(count, 'forecast')} on this phone.</Muted>
      <Button mode="outlined" label="Clear offline data" onPress={ask} />
      {dialog}
    </Block>
  );
}

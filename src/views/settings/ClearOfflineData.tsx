import { Button } from '../../components/buttons';
import { Block } from '../../components/layout';
import { Heading, Muted } from '../../components/Text';
import { useConfirmation } from '../../components/useConfirmation';
import { clearOfflineData } from '../../store/downloads/thunks';
import { isUsable } from '../../store/forecasts/forecast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countOf } from '../format';

const WARNING =
  'You will need signal to get the forecasts back. Starred shelters, notes and settings stay.';

export function ClearOfflineData() {
  const dispatch = useAppDispatch();
  const count = useAppSelector(
    ({ forecasts, session }) =>
      Object.values(forecasts.stored).filter(forecast => isUsable(forecast, session)).length,
  );
  const clear = () => dispatch(clearOfflineData());
  const { ask, dialog } = useConfirmation('Clear offline data?', WARNING, 'Clear', clear);
  return (
    <Block>
      <Heading>Offline data</Heading>
      <Muted>{countOf(count, 'forecast')} on this phone.</Muted>
      <Button mode="outlined" label="Clear offline data" onPress={ask} />
      {dialog}
    </Block>
  );
}

import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Block, Heading } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearOfflineData } from '../../store/downloads/thunks';
import { countOf } from '../format';

export function ClearOfflineData() {
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => Object.keys(state.forecasts.stored).length);
  const [asking, setAsking] = useState(false);
  return (
    <Block>
      <Heading>Offline data</Heading>
      <Text tone="mutedText">{countOf(count, 'forecast')} on this phone.</Text>
      <Button mode="outlined" compact onPress={() => setAsking(true)}>
        Clear offline data
      </Button>
      {asking && (
        <Dialog
          title="Clear offline data?"
          confirmLabel="Clear"
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            dispatch(clearOfflineData());
          }}
        >
          <Text>
            You will need signal to get the forecasts back. Starred shelters, notes and settings
            stay.
          </Text>
        </Dialog>
      )}
    </Block>
  );
}

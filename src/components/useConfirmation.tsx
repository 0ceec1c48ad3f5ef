import { useState } from 'react';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** `ask` brings `dialog` up, and only its `verb` button leads to `act`. */
export function useConfirmation(question: string, warning: string, verb: string, act: () => void) {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  function confirm() {
    close();
    act();
  }
  const dialog = isAsking && (
    <Dialog title={question} confirm={{ label: verb, onPress: confirm }} onCancel={close}>
      <Text>{warning}</Text>
    </Dialog>
  );
  return { ask: () => setAsking(true), dialog };
}

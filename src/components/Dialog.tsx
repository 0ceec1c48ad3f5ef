import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { Button } from './buttons';
import { Fill } from './layout';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  confirmLabel: string;
  /** Stops Back and a screen reader's escape from discarding typed text. */
  hasChanges?: boolean;
  onConfirm(): void;
  onCancel(): void;
}>;

const CONTENT = { gap: space.md, padding: space.xl, paddingBottom: space.sm };

/** The platform's modal, which a screen reader cannot leave. Paper's also cuts text off on iOS. */
export function Dialog({ title, confirmLabel, hasChanges, onConfirm, onCancel, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  function escape() {
    if (!hasChanges) onCancel();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={escape}
    >
      <Backdrop behavior="padding">
        <Centre style={{ marginTop: top, marginBottom: bottom }}>
          <Card testID="dialog" accessibilityViewIsModal onAccessibilityEscape={escape}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
              <Text role="heading" variant="titleLarge" heavy>
                {title}
              </Text>
              {children}
            </ScrollView>
            <Actions>
              <Button mode="text" onPress={onCancel}>
                Cancel
              </Button>
              <Button mode="text" onPress={onConfirm}>
                {confirmLabel}
              </Button>
            </Actions>
          </Card>
        </Centre>
      </Backdrop>
    </Modal>
  );
}

const Backdrop = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Centre = styled(Fill)`
  align-items: center;
  justify-content: center;
  padding: ${space.lg}px;
`;

const Card = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: 448px;
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Actions = styled.View`
  flex-flow: row wrap;
  justify-content: flex-end;
  gap: ${space.sm}px;
  padding: ${space.sm}px ${space.lg}px;
`;

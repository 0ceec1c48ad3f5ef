import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { Button } from './buttons';
import { Box, Fill, Wrap } from './layout';
import { Headline } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** With none, the dialog only closes. */
  confirm?: { label: string; onPress(): void };
  cancelLabel?: string;
  /** What Back and a screen reader's escape do, if to cancel would discard typed text. */
  onBack?(): void;
  onCancel(): void;
}

/** The platform's modal, which a screen reader cannot leave. Paper's also cuts text off on iOS. */
export function Dialog({
  title,
  confirm,
  cancelLabel = 'Cancel',
  onBack,
  onCancel,
  children,
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const escape = onBack ?? onCancel;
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
        <Fill style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <Card testID="dialog" accessibilityViewIsModal onAccessibilityEscape={escape}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Headline role="heading">{title}</Headline>
              {children}
            </ScrollView>
            <Wrap style={styles.actions}>
              <Button mode="text" label={cancelLabel} onPress={onCancel} />
              {confirm && <Button mode="text" {...confirm} />}
            </Wrap>
          </Card>
        </Fill>
      </Backdrop>
    </Modal>
  );
}

const Backdrop = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Card = styled(Box).attrs({ ground: 'raised' })`
  flex-shrink: 1;
  width: 100%;
  max-width: 448px;
  border-radius: 14px;
`;

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
  actions: { flexShrink: 0, justifyContent: 'flex-end', margin: space.sm, marginRight: space.lg },
});

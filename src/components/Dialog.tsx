import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { space } from '../styles/theme';
import { Button } from './buttons';
import { Box, Fill, Wrap } from './layout';
import { Headline } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** With none, the dialog only closes. */
  confirm?: { label: string; onPress(): void };
  cancelLabel?: string;
  /** A further action, at the other end of the bar. */
  aside?: { label: string; onPress(): void };
  /** What Back and a screen reader's escape do, if to cancel would discard typed text. */
  onBack?(): void;
  onCancel(): void;
}

function Backdrop({ children }: PropsWithChildren) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, useTheme().grounds.backdrop]}>
      <Fill style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>{children}</Fill>
    </KeyboardAvoidingView>
  );
}

/** The platform's modal, which a screen reader cannot leave. */
export function Dialog({
  title,
  confirm,
  cancelLabel = 'Cancel',
  aside,
  onBack,
  onCancel,
  children,
}: Props) {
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
      {/* A modal covers the whole window, so its insets are not those of the screen under it. */}
      <SafeAreaProvider>
        <Backdrop>
          <Box
            ground="raised"
            style={styles.card}
            testID="dialog"
            accessibilityViewIsModal
            onAccessibilityEscape={escape}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Headline role="heading">{title}</Headline>
              {children}
            </ScrollView>
            <Wrap style={styles.actions}>
              {aside && <Button mode="text" style={styles.aside} {...aside} />}
              <Button mode="text" label={cancelLabel} onPress={onCancel} />
              {confirm && <Button mode="text" {...confirm} />}
            </Wrap>
          </Box>
        </Backdrop>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  card: { flexShrink: 1, width: '100%', maxWidth: 448, borderRadius: 14 },
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
  aside: { marginRight: 'auto' },
  actions: { flexShrink: 0, justifyContent: 'flex-end', margin: space.sm, marginRight: space.lg },
});

import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { space } from '../styles/theme';
import { Button } from './buttons';
import { Fill } from './layout';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  confirmLabel: string;
  /** Stops Android's back button from discarding typed text. */
  hasChanges?: boolean;
  onConfirm(): void;
  onCancel(): void;
}>;

export function Dialog({ title, confirmLabel, hasChanges, onConfirm, onCancel, children }: Props) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Fill role="dialog" aria-modal aria-label={title}>
          {/* Not dismissable: lifting the long press that opened it would close it. */}
          <PaperDialog
            visible
            dismissable={false}
            dismissableBackButton={!hasChanges}
            onDismiss={onCancel}
            style={styles.dialog}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" variant="titleLarge" heavy>
                {title}
              </Text>
              {children}
            </ScrollView>
            <PaperDialog.Actions style={styles.actions}>
              <Button mode="text" onPress={onCancel}>
                Cancel
              </Button>
              <Button mode="text" onPress={onConfirm}>
                {confirmLabel}
              </Button>
            </PaperDialog.Actions>
          </PaperDialog>
        </Fill>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '92%', marginVertical: 0, marginHorizontal: space.lg },
  content: { gap: space.md, paddingHorizontal: space.xl },
  actions: { flexWrap: 'wrap', paddingTop: space.sm, paddingBottom: space.sm },
});

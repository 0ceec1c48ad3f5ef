import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../styles/theme';
import { IconButton } from './buttons';
import { Box, Fill, Line } from './layout';
import { BarWords, Headline, Text } from './Text';

export interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?(): void;
  action?: ReactNode;
}

/** A screen and its top bar. Edge to edge, Android no longer makes room for the keyboard. */
export function Page({ title, subtitle, onBack, action, children }: PageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A page with a way back covers the tab bar, which otherwise clears the home bar.
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: onBack ? bottom : 0 };
  const barInsets = { paddingTop: top, minHeight: top + 56 };
  // The keyboard is measured from the top of the window, and something can stand above the page.
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      testID="page"
      keyboardVerticalOffset={y}
      behavior="padding"
      style={styles.page}
    >
      <Fill ground="background" style={insets}>
        <Line ground="band" style={[styles.bar, barInsets]}>
          {onBack && <IconButton icon="arrow-left" label="Back" tone="onBand" onPress={onBack} />}
          {!onBack && <Box ground="blaze" style={styles.blaze} />}
          <BarWords>
            <Headline role="heading" tone="onBand">
              {title}
            </Headline>
            <Text tone="mutedOnBand">{subtitle}</Text>
          </BarWords>
          {action}
        </Line>
        {children}
      </Fill>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: { flexShrink: 0, paddingHorizontal: space.xs },
  blaze: { width: 8, height: 24, marginLeft: space.md, marginRight: space.xs },
});

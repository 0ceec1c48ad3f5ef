import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { IconButton } from './buttons';
import { Fill, Ground, Line } from './layout';
import { Text } from './Text';

export type PageProps = PropsWithChildren<{ title: string; onBack?(): void; action?: ReactNode }>;

/** A screen and its top bar. Paper's app bar would cut large text off. */
export function Page({ title, onBack, action, children }: PageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A page with a way back covers the tab bar, which otherwise clears the home bar.
  const paddingBottom = onBack ? bottom : 0;
  return (
    <Ground style={{ paddingLeft: left, paddingRight: right, paddingBottom }}>
      <TopBar $top={top}>
        {onBack ? (
          <IconButton icon="arrow-left" label="Back" tone="onBand" onPress={onBack} />
        ) : (
          <Blaze />
        )}
        <Fill>
          {/* The bar does not scroll, so a long name must leave room for the page. */}
          <Text
            role="heading"
            testID="page-title"
            variant="titleLarge"
            tone="onBand"
            heavy
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        </Fill>
        {action}
      </TopBar>
      {children}
    </Ground>
  );
}

const TopBar = styled(Line)<{ $top: number }>`
  flex-shrink: 0;
  min-height: ${({ $top }) => $top + 56}px;
  padding: ${({ $top }) => $top}px ${space.xs}px 0;
  background-color: ${({ theme }) => theme.colors.band};
`;

const Blaze = styled.View`
  width: 8px;
  height: 24px;
  margin: 0 ${space.xs}px 0 ${space.md}px;
  background-color: ${({ theme }) => theme.colors.blaze};
`;

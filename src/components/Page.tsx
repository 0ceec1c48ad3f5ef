import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { BAR_TEXT, space } from '../styles/theme';
import { IconButton } from './buttons';
import { Fill, Ground, Line } from './layout';
import { Text } from './Text';

export type PageProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onBack?(): void;
  action?: ReactNode;
}>;

/** A screen and its top bar. Paper's app bar would cut large text off. */
export function Page({ title, subtitle, onBack, action, children }: PageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A page with a way back covers the tab bar, which otherwise clears the home bar.
  const paddingBottom = onBack ? bottom : 0;
  return (
    <Ground style={{ paddingLeft: left, paddingRight: right, paddingBottom }}>
      <TopBar testID="fixed-bar" $top={top}>
        {onBack ? (
          <IconButton icon="arrow-left" label="Back" tone="onBand" onPress={onBack} />
        ) : (
          <Blaze />
        )}
        <Fill>
          <Text
            role="heading"

            variant="titleLarge"
            tone="onBand"
            heavy
            {...BAR_TEXT}
          >
            {title}
          </Text>
          {subtitle && (
            <Text tone="mutedOnBand" {...BAR_TEXT}>
              {subtitle}
            </Text>
          )}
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

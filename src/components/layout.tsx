import type { PropsWithChildren } from 'react';
import { PixelRatio } from 'react-native';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { Text } from './Text';

export const Fill = styled.View`
  flex: 1;
`;

export const Ground = styled(Fill)`
  background-color: ${({ theme }) => theme.colors.background};
`;

export const Block = styled.View`
  gap: ${space.sm}px;
  padding: ${space.md}px ${space.lg}px;
`;

export const Inset = styled.View`
  padding: 0 ${space.lg}px;
`;

export const Line = styled.View`
  flex-direction: row;
  align-items: center;
  flex-shrink: 1;
  gap: ${space.sm}px;
`;

/** A line whose parts drop below each other when large text needs the room. */
export const Wrap = styled(Line)`
  flex-grow: 1;
  flex-wrap: wrap;
  row-gap: ${space.xs}px;
`;

/** The part of a `Wrap` that takes the spare width, and at least `$least` of it. */
export const Stretch = styled.View<{ $least: number }>`
  flex: 1 1 ${({ $least }) => $least * PixelRatio.getFontScale()}px;
`;

export const Band = styled(Block)`
  gap: 0;
  padding-top: 0;
  padding-bottom: ${space.xs}px;
  background-color: ${({ theme }) => theme.colors.band};
`;

export const Heading = ({ children }: PropsWithChildren) => (
  <Text role="heading" variant="titleSmall" tone="accent" heavy>
    {children}
  </Text>
);

export const Caption = ({ children }: PropsWithChildren) => (
  <Text variant="bodySmall" tone="mutedText">
    {children}
  </Text>
);

import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { space } from '../styles/theme';
import { useAnnouncement } from './Announced';
import { Glyph, type GlyphName } from './Glyph';
import { Text } from './Text';

type Props = PropsWithChildren<{
  icon: GlyphName | 'spinner';
  title: string;
  detail?: string;
  isProblem?: boolean;
}>;

/** Stands in for a list; its children are the ways forward. */
export function EmptyState({ icon, title, detail, isProblem, children }: Props) {
  const { colors } = useTheme();
  useAnnouncement(isProblem && title);
  return (
    <Frame>
      {icon === 'spinner' ? (
        <ActivityIndicator size="large" color={colors.accent} aria-label={title} />
      ) : (
        <Glyph name={icon} size={44} tone="outline" />
      )}
      <Centred variant="titleMedium" role={isProblem ? 'alert' : undefined}>
        {title}
      </Centred>
      {detail && <Centred tone="mutedText">{detail}</Centred>}
      {children}
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  gap: ${space.md}px;
  padding: ${space.xl}px ${space.lg}px;
`;

const Centred = styled(Text)`
  max-width: 100%;
  text-align: center;
`;

import type { PropsWithChildren } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { space, type Tone } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Line } from './layout';
import { Text } from './Text';

export const NOTICE_LOOKS = {
  raised: { tone: 'text', ground: 'raised' },
  band: { tone: 'blaze', ground: 'band' },
  warning: { tone: 'warning', ground: 'warningGround' },
  error: { tone: 'error', ground: 'errorGround' },
} as const;

type NoticeLook = keyof typeof NOTICE_LOOKS;

type Props = PropsWithChildren<ViewProps & { icon: GlyphName; look: NoticeLook }>;

/** A chip that reports a state. Paper's holds one line only. */
export function Notice({ icon, look, children, ...rest }: Props) {
  const { tone, ground } = NOTICE_LOOKS[look];
  return (
    <Frame $ground={ground} {...rest}>
      <Glyph name={icon} tone={tone} size={20} />
      <Text variant="labelLarge" tone={tone}>
        {children}
      </Text>
    </Frame>
  );
}

const Frame = styled(Line)<{ $ground: Tone }>`
  padding: ${space.sm}px ${space.md}px;
  border-radius: 8px;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
`;

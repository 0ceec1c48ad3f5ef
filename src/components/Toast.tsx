import { useEffect } from 'react';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { Line } from './layout';
import { Announced, Strong } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 5000;
const SHOWN_WITH_UNDO_MS = 10_000;
const MESSAGE = { flex: 1, paddingVertical: 14 };

type Props = { message: string; onUndo?(): void; onDismiss(): void };

/** Lies over the bottom of its parent. */
export function Toast({ message, onUndo, onDismiss }: Props) {
  const shownMs = onUndo ? SHOWN_WITH_UNDO_MS : SHOWN_MS;
  useEffect(() => {
    const timer = setTimeout(onDismiss, shownMs);
    return () => clearTimeout(timer);
  }, [message, shownMs, onDismiss]);
  return (
    <Frame testID="toast">
      <Announced tone="onBand" style={MESSAGE}>
        {message}
      </Announced>
      {onUndo && (
        <Touchable onPress={onUndo}>
          <Strong tone="blaze">Undo</Strong>
        </Touchable>
      )}
    </Frame>
  );
}

const Frame = styled(Line)`
  position: absolute;
  right: ${space.sm}px;
  bottom: ${space.sm}px;
  left: ${space.sm}px;
  padding: 0 ${space.sm}px 0 ${space.lg}px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.inverseSurface};
`;

import { useEffect } from 'react';
import styled from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { Announced } from './Announced';
import { Fill, Line } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;

interface Props {
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

/** Lies over the bottom of its parent. */
export function Toast({ message, action, onDismiss }: Props) {
  const shownMs = action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
  useEffect(() => {
    const timer = setTimeout(onDismiss, shownMs);
    return () => clearTimeout(timer);
  }, [message, shownMs, onDismiss]);
  return (
    <Frame testID="toast">
      <Message>
        <Announced tone="onBand">{message}</Announced>
      </Message>
      {action && (
        <Action onPress={action.onPress}>
          <Text variant="labelLarge" tone="blaze" heavy>
            {action.label}
          </Text>
        </Action>
      )}
    </Frame>
  );
}

const Frame = styled(Line)`
  position: absolute;
  right: ${space.sm}px;
  bottom: ${space.sm}px;
  left: ${space.sm}px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.inverseSurface};
`;

const Message = styled(Fill)`
  padding: 14px ${space.lg}px;
`;

const Action = styled(Touchable)`
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 0 ${space.lg}px;
`;

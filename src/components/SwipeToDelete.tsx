import { useState, type ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { space } from '../styles/theme';
import { Box } from './layout';
import { Strong } from './Text';
import { Touchable } from './Touchable';

interface Props {
  onDelete(): void;
  /** A swiped row must ignore presses, or the end of the swipe would open it. */
  children(swiped: boolean): ReactNode;
}

/** A swipe uncovers a Delete button, so that a slip of the thumb loses nothing. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const [swiped, setSwiped] = useState(false);
  const renderButton = () => (
    <DeleteButton aria-hidden={!swiped} onPress={onDelete}>
      <Strong tone="error">Delete</Strong>
    </DeleteButton>
  );
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderButton}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      {/* Only a closed row is touched, and a cancelled swipe closes with no event. */}
      <Box ground="background" onTouchStart={() => setSwiped(false)}>
        {children(swiped)}
      </Box>
    </ReanimatedSwipeable>
  );
}

const DeleteButton = styled(Touchable)`
  padding: 0 ${space.xl}px;
  background-color: ${({ theme }) => theme.colors.errorGround};
`;

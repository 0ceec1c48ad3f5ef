import type { PropsWithChildren } from 'react';
import type { PressableProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import styled from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';

export type RowActions = Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  disabled?: boolean;
  onLongPress?(): void;
};

type Props = PropsWithChildren<
  RowActions & {
    /** The whole row as one sentence, for screen readers. */
    label: string;
    testID: string;
    onPress(): void;
  }
>;

export const RowFrame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${TOUCH_TARGET + space.sm}px;
  padding: 10px ${space.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.rule};
`;

export const Row = ({ label, children, ...rest }: Props) => (
  <TouchableRipple role="button" aria-label={label} {...rest}>
    <RowFrame>{children}</RowFrame>
  </TouchableRipple>
);

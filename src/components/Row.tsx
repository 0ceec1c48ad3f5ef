import styled, { css } from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { Touchable } from './Touchable';

const row = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${TOUCH_TARGET + space.sm}px;
  padding: 10px ${space.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.rule};
`;

export const Row = styled.View`
  ${row}
`;

export const PressableRow = styled(Touchable)`
  ${row}
`;

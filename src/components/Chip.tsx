import type { ComponentProps } from 'react';
import styled from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  label: string;
  icon?: GlyphName;
  isChosen?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A small button on the top band, within a target of full size. */
export const Chip = ({ label, icon, isChosen, maxFontSizeMultiplier, ...rest }: Props) => (
  <Target aria-label={label} {...rest}>
    <Face $isChosen={isChosen}>
      {icon && <Glyph name={icon} tone="blaze" size={18} />}
      <Text
        variant="labelLarge"
        tone={isChosen ? 'blaze' : 'onBand'}
        heavy={isChosen}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Face>
  </Target>
);

const Target = styled(Touchable)`
  justify-content: center;
  min-width: ${TOUCH_TARGET}px;
  min-height: ${TOUCH_TARGET}px;
  border-radius: 8px;
`;

const Face = styled.View<{ $isChosen?: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.xs}px;
  padding: 6px 10px;
  border: ${({ theme, $isChosen }) => ($isChosen ? `2px solid ${theme.colors.blaze}` : `1px solid ${theme.colors.outline}`)};
  border-radius: 8px;
`;

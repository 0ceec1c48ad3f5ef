import styled from 'styled-components/native';
import { BAR_TEXT, space, TOUCH_TARGET } from '../styles/theme';
import { Glyph } from './Glyph';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Neighbour {
  title: string;
  detail?: string;
  onPress(): void;
}

function Side({ to, isNext }: { to?: Neighbour; isNext?: boolean }) {
  if (!to) return <Fill />;
  const align = { textAlign: isNext ? 'right' : 'left' } as const;
  return (
    <Target
      $isNext={isNext}
      aria-label={`${isNext ? 'Next' : 'Previous'}: ${[to.title, to.detail].filter(Boolean).join(', ')}`}
      onPress={to.onPress}
    >
      <Glyph name={isNext ? 'chevron-right' : 'chevron-left'} tone="accent" />
      {/* The bar does not scroll, so it keeps to its two lines. */}
      <Fill testID="fixed-bar">
        <Text variant="labelLarge" numberOfLines={1} {...BAR_TEXT} style={align}>
          {to.title}
        </Text>
        {to.detail && (
          <Text variant="bodySmall" tone="mutedText" numberOfLines={1} {...BAR_TEXT} style={align}>
            {to.detail}
          </Text>
        )}
      </Fill>
    </Target>
  );
}

/** A bar at the foot of a page that leads to the pages on either side. */
export const Pager = ({ previous, next }: { previous?: Neighbour; next?: Neighbour }) => (
  <Bar>
    <Side to={previous} />
    <Side to={next} isNext />
  </Bar>
);

const Bar = styled.View`
  flex-direction: row;
  gap: ${space.sm}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Target = styled(Touchable)<{ $isNext?: boolean }>`
  flex: 1;
  flex-direction: ${({ $isNext }) => ($isNext ? 'row-reverse' : 'row')};
  align-items: center;
  min-height: ${TOUCH_TARGET + space.xs}px;
  padding: 0 ${space.xs}px;
`;

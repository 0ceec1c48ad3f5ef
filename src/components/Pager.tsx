import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Glyph } from './Glyph';
import { Fill, Line } from './layout';
import { BarWords, Caption, Label } from './Text';
import { Touchable } from './Touchable';

type Neighbour = { title: string; detail?: string; onPress(): void };

function Side({ to, isNext }: { to?: Neighbour; isNext?: boolean }) {
  if (!to) return <Fill />;
  const name = [to.title, to.detail].filter(Boolean).join(', ');
  // The bar does not scroll, so it keeps to its two lines.
  const oneLine = { numberOfLines: 1, style: isNext && styles.right };
  return (
    <Touchable
      aria-label={`${isNext ? 'Next' : 'Previous'}: ${name}`}
      style={[styles.side, isNext && styles.reversed]}
      onPress={to.onPress}
    >
      <Glyph name={isNext ? 'chevron-right' : 'chevron-left'} tone="accent" />
      <BarWords>
        <Label {...oneLine}>{to.title}</Label>
        <Caption {...oneLine}>{to.detail}</Caption>
      </BarWords>
    </Touchable>
  );
}

/** A bar at the foot of a page that leads to the pages on either side. */
export const Pager = ({ previous, next }: { previous?: Neighbour; next?: Neighbour }) => (
  <Line ground="raised">
    <Side to={previous} />
    <Side to={next} isNext />
  </Line>
);

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: space.xs },
  reversed: { flexDirection: 'row-reverse' },
  right: { textAlign: 'right' },
});

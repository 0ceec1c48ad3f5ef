import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Glyph } from '../../components/Glyph';
import { Line, Wrap } from '../../components/layout';
import { Strong, Text } from '../../components/Text';
import { space } from '../../styles/theme';
import type { PillWords } from './words';

function Pill({ text, tone, isNew, isOfficial }: PillWords) {
  const ground = useTheme().grounds[`${tone}Ground`];
  const words = (
    <Strong testID="pill" tone={tone} style={[styles.words, !isOfficial && [styles.pill, ground]]}>
      {text}
      <Text tone={tone} style={[styles.words, styles.news]}>
        {isNew && ' new'}
      </Text>
    </Strong>
  );
  if (!isOfficial) return words;
  return (
    <Line style={[styles.pill, styles.official, ground]}>
      <Glyph name="alert" tone={tone} size={14} />
      {words}
    </Line>
  );
}

type Props = Pick<ViewProps, 'style' | 'aria-hidden'> & { pills: PillWords[] };

export const Pills = ({ pills, style, ...rest }: Props) =>
  pills.length > 0 && (
    <Wrap style={[styles.pills, style]} {...rest}>
      {pills.map(pill => (
        <Pill key={pill.text} {...pill} />
      ))}
    </Wrap>
  );

const styles = StyleSheet.create({
  pills: { columnGap: space.xs, rowGap: space.xs, paddingVertical: 2 },
  pill: { overflow: 'hidden', padding: 1, paddingHorizontal: 6, borderRadius: 5 },
  words: { fontSize: 13, lineHeight: 18 },
  news: { fontStyle: 'italic' },
  official: { gap: 3 },
});

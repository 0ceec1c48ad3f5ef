import { StyleSheet, type ViewProps } from 'react-native';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
import type { TonedPhrase } from './words';

type Props = Pick<ViewProps, 'style' | 'aria-hidden'> & { phrases: TonedPhrase[] };

/** Weather in words, each in its colour. A line breaks between phrases before it breaks within one. */
export const Phrases = ({ phrases, style, ...rest }: Props) =>
  phrases.length > 0 && (
    <Wrap style={[styles.phrases, style]} {...rest}>
      {phrases.map(({ text, tone, isHeavy }) => (
        <Text key={text} tone={tone} heavy={isHeavy}>
          {text}
        </Text>
      ))}
    </Wrap>
  );

const styles = StyleSheet.create({
  phrases: { columnGap: space.md },
});

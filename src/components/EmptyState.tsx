import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Announced, Muted, Title } from './Text';

interface Props extends PropsWithChildren {
  icon: GlyphName | 'spinner';
  title: string;
  detail?: string;
  isProblem?: boolean;
}

/** Stands in for a list; its children are the ways forward. */
export function EmptyState({ icon, title, detail, isProblem, children }: Props) {
  const { accent } = useTheme().colors;
  const words = { style: styles.centred, children: title };
  return (
    <View style={styles.frame}>
      {icon === 'spinner' ? (
        <ActivityIndicator size="large" color={accent} aria-label={title} />
      ) : (
        <Glyph name={icon} size={44} tone="outline" />
      )}
      {isProblem ? <Announced as={Title} {...words} /> : <Title {...words} />}
      <Muted style={styles.centred}>{detail}</Muted>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: space.md, padding: space.lg, paddingVertical: space.xl },
  centred: { maxWidth: '100%', textAlign: 'center' },
});

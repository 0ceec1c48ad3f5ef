import type { PropsWithChildren, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, TOUCH_TARGET } from '../../styles/theme';

type Props = PropsWithChildren<{
  testID: string;
  label: string;
  miles: number;
  icon: GlyphName;
  name: string;
  /** A site that is only passed recedes. */
  isQuiet?: boolean;
  detail?: string;
  figure?: ReactNode;
  onPress?(): void;
}>;

/** One place on a day's line of trail, with the miles from the day's start. */
export function Waypoint({
  testID,
  label,
  miles,
  icon,
  name,
  isQuiet,
  detail,
  figure,
  onPress,
  children,
}: Props) {
  const { rule, background } = useTheme().colors;
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={!onPress}
      style={styles.row}
      onPress={onPress}
    >
      <Text variant="bodySmall" tone="mutedText" style={styles.miles}>
        {miles.toFixed(1)}
      </Text>
      <View style={styles.rail}>
        <View style={[styles.trail, { backgroundColor: rule }]} />
        <View style={[isQuiet ? styles.dot : styles.mark, { backgroundColor: background }]}>
          <Glyph name={icon} size={isQuiet ? 12 : 22} tone={isQuiet ? 'outline' : 'accent'} />
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.name}>
            <Text
              variant={isQuiet ? 'bodyMedium' : 'titleMedium'}
              tone={isQuiet ? 'mutedText' : 'text'}
            >
              {name}
            </Text>
            {detail ? <Text tone="mutedText">{detail}</Text> : null}
          </View>
          {figure}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  miles: {
    minWidth: 26 * PixelRatio.getFontScale(),
    flexShrink: 0,
    paddingTop: 16,
    textAlign: 'right',
  },
  rail: { alignItems: 'center', width: 24 },
  trail: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  dot: { marginTop: 18 },
  mark: { marginTop: 12 },
  body: { flex: 1, justifyContent: 'center', paddingTop: 11, paddingBottom: 9 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * PixelRatio.getFontScale() },
});

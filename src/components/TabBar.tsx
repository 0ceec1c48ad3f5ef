import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../styles/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Box } from './layout';
import { BarWords, Caption } from './Text';

export type Tab = { name: string; icon: GlyphName; chosenIcon?: GlyphName };

type Props = { tabs: Tab[]; chosen?: string; onChoose(name: string): void };

type ButtonProps = Tab & Pick<Props, 'onChoose'> & { isChosen: boolean };

const TabButton = memo(({ name, icon, chosenIcon = icon, isChosen, onChoose }: ButtonProps) => (
  <Pressable
    role="tab"
    aria-label={name}
    aria-selected={isChosen}
    style={styles.tab}
    onPress={() => onChoose(name)}
  >
    {({ pressed }) => (
      <>
        <Box ground={isChosen ? 'accentGround' : pressed ? 'rule' : 'raised'} style={styles.pill}>
          <Glyph
            name={isChosen ? chosenIcon : icon}
            tone={isChosen ? 'onAccentGround' : 'mutedText'}
          />
        </Box>
        <Caption tone={isChosen ? 'text' : 'mutedText'} heavy={isChosen}>
          {name}
        </Caption>
      </>
    )}
  </Pressable>
));

/** Material's navigation bar. */
export function TabBar({ tabs, chosen, onChoose }: Props) {
  const { bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <BarWords
      as={Box}
      testID="bottom-navigation-bar"
      role="tablist"
      ground="raised"
      style={[styles.bar, insets]}
    >
      {tabs.map(tab => (
        <TabButton key={tab.name} {...tab} isChosen={tab.name === chosen} onChoose={onChoose} />
      ))}
    </BarWords>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: { alignItems: 'center', justifyContent: 'center', width: 64, height: 32, borderRadius: 16 },
});

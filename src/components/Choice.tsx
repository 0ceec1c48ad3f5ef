import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Strong } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's name, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A segmented control, whose options wrap in large text. */
export function Choice<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { colors, grounds } = useTheme();
  const chosen = [grounds.accentGround, { borderBottomColor: colors.blaze }];
  const other = [grounds.raised, { borderBottomColor: colors.raised }];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map(key => (
        <Touchable
          key={key}
          role="radio"
          aria-checked={key === value}
          style={[styles.option, key === value ? chosen : other]}
          onPress={() => onChange(key)}
        >
          <Strong tone={key === value ? 'onAccentGround' : 'mutedText'}>{options[key]}</Strong>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, overflow: 'hidden', borderRadius: 10 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '26%',
    paddingTop: 3,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
  },
});

import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { FONT_FAMILY, TYPE_SCALE } from '../styles/type';
import { Button, IconButton } from './buttons';
import { Fill, Line } from './layout';
import { Announced, Caption } from './Text';

type Props = TextInputProps & { label: string; error?: boolean; onClear?(): void };

/** Material's outlined field, with its label above. */
export function Field({ label, error, onClear, ...input }: Props) {
  const { colors, inks, grounds } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const calmTone = isFocused ? 'accent' : 'mutedText';
  const tone = error ? 'error' : calmTone;
  return (
    <View style={styles.field}>
      <Caption aria-hidden tone={tone}>
        {label}
      </Caption>
      <View style={[styles.outline, grounds.background, { borderColor: colors[tone] }]}>
        <TextInput
          aria-label={label}
          cursorColor={colors.accent}
          style={[styles.input, inks.text, input.multiline && styles.tall]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {onClear && !!input.value && <IconButton icon="close" label="Clear" onPress={onClear} />}
      </View>
    </View>
  );
}

/** With a button beside it, since iOS's decimal pad has no return key. */
export const FieldWithAction = ({
  action,
  onSubmit,
  ...field
}: Props & { action: string; onSubmit(): void }) => (
  <Line style={styles.withAction}>
    <Fill>
      <Field {...field} onSubmitEditing={onSubmit} />
    </Fill>
    <Button label={action} style={styles.action} onPress={onSubmit} />
  </Line>
);

/** What stands under a field: its problem if it has one, or else its hint. */
export const FieldNote = ({ problem, hint }: { problem?: string | false; hint: string }) =>
  problem ? <Announced tone="error">{problem}</Announced> : <Caption>{hint}</Caption>;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: FONT_FAMILY,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    // The outline's colour shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
  withAction: { alignItems: 'flex-end' },
  action: { flexShrink: 0, minHeight: TOUCH_TARGET + 2 },
});

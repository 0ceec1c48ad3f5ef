import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { space, TOUCH_TARGET } from '../styles/theme';
import { FONT_FAMILY, TYPE_SCALE } from '../styles/type';
import { Button, IconButton } from './buttons';
import { Line } from './layout';
import { Announced, Caption } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** What stands under it: its problem if it has one, or else its hint. */
  problem?: string | false;
  hint?: string;
  /** A button beside it that submits, since iOS's decimal pad has no return key. */
  action?: string;
  onSubmit?(): void;
  onClear?(): void;
}

/** Material's outlined field, with its label above. */
export function Field({ label, problem, hint, action, onSubmit, onClear, ...input }: Props) {
  const { colors, inks, grounds } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const calmTone = isFocused ? 'accent' : 'mutedText';
  const tone = problem ? 'error' : calmTone;
  return (
    <View style={styles.field}>
      <Caption aria-hidden tone={tone}>
        {label}
      </Caption>
      <Line>
        <Line style={[styles.outline, grounds.background, { borderColor: colors[tone] }]}>
          <TextInput
            aria-label={label}
            cursorColor={colors.accent}
            style={[styles.input, inks.text, input.multiline && styles.tall]}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onSubmitEditing={onSubmit}
            {...input}
          />
          {onClear && !!input.value && <IconButton icon="close" label="Clear" onPress={onClear} />}
        </Line>
        {action && <Button label={action} style={styles.action} onPress={onSubmit} />}
      </Line>
      {problem ? <Announced tone="error">{problem}</Announced> : <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { flex: 1, gap: 0, borderWidth: 1, borderRadius: 10 },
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
  action: { flexShrink: 0, alignSelf: 'stretch' },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { growingFrom, space } from '../styles/theme';
import { Label } from './Text';
import { Touchable } from './Touchable';

type Option<Value> = { value: Value; label: string };

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value?: Value;
  cellWidth?: number;
  onPick(value: Value): void;
}

/** Many short options, each one tap away. */
export function OptionGrid<Value>({ label, options, value, cellWidth = 72, onPick }: Props<Value>) {
  const { grounds, fontScale } = useTheme();
  const width = growingFrom(cellWidth * fontScale);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            style={[styles.cell, width, isChosen ? grounds.accentGround : grounds.background]}
            onPress={() => onPick(option.value)}
          >
            <Label tone={isChosen ? 'onAccentGround' : 'text'} heavy={isChosen}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { alignItems: 'center', borderRadius: 8 },
});

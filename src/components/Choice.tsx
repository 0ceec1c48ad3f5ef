import styled from 'styled-components/native';
import { TOUCH_TARGET } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's name, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A segmented control. Paper's is under 48 dp and cuts large text off. */
export function Choice<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <Group role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => {
        const chosen = option === value;
        return (
          <Option
            key={option}
            role="radio"
            aria-checked={chosen}
            $chosen={chosen}
            onPress={() => onChange(option)}
          >
            <Text variant="labelLarge" tone={chosen ? 'onAccentGround' : 'mutedText'} heavy>
              {options[option]}
            </Text>
          </Option>
        );
      })}
    </Group>
  );
}

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 2px;
  overflow: hidden;
  border-radius: 10px;
`;

const Option = styled(Touchable)<{ $chosen: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-width: 26%;
  min-height: ${TOUCH_TARGET}px;
  padding: 3px 2px 0;
  border-bottom-width: 3px;
  border-bottom-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'blaze' : 'raised']};
  background-color: ${({ theme, $chosen }) => theme.colors[$chosen ? 'accentGround' : 'raised']};
`;

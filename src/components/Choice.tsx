import styled from 'styled-components/native';
import { Strong } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's name, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A segmented control. Paper's is under 48 dp and cuts large text off. */
export const Choice = <Value extends string>({ label, options, value, onChange }: Props<Value>) => (
  <Group role="radiogroup" aria-label={label}>
    {(Object.keys(options) as Value[]).map(key => (
      <Option key={key} role="radio" aria-checked={key === value} onPress={() => onChange(key)}>
        <Strong tone={key === value ? 'onAccentGround' : 'mutedText'}>{options[key]}</Strong>
      </Option>
    ))}
  </Group>
);

const Group = styled.View`
  flex-flow: row wrap;
  gap: 2px;
  overflow: hidden;
  border-radius: 10px;
`;

const Option = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  min-width: 26%;
  padding: 3px 2px 0;
  border-bottom-width: 3px;
  border-bottom-color: ${props => props.theme.colors[props['aria-checked'] ? 'blaze' : 'raised']};
  background-color: ${props => props.theme.colors[props['aria-checked'] ? 'accentGround' : 'raised']};
`;

import { StyleSheet } from 'react-native';
import { Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Label, Strong } from '../../components/Text';
import { TOUCH_TARGET } from '../../styles/theme';
import { sentence } from '../format';

interface Props {
  testID?: string;
  title: string;
  lines?: string[];
  action: string;
  onPress(): void;
}

/** One thing that can be done about a day, with what it would lead to. */
export function ActionRow({ testID, title, lines = [], action, onPress }: Props) {
  return (
    <Row testID={testID} aria-label={sentence(title, lines)} style={styles.row} onPress={onPress}>
      <Grow>
        <Label>{title}</Label>
        {lines.map(line => (
          <Caption key={line}>{line}</Caption>
        ))}
      </Grow>
      <Strong tone="accent">{action}</Strong>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingVertical: 6 },
});

import { StyleSheet } from 'react-native';
import { Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Muted, Title } from '../../components/Text';
import { TOUCH_TARGET } from '../../styles/theme';
import { sentence } from '../format';

/** One of the spots that the hiker may pick. */
export const SpotRow = ({
  name,
  detail,
  onPress,
}: {
  name: string;
  detail: string;
  onPress(): void;
}) => (
  <Row testID="spot-row" aria-label={sentence(name, detail)} style={styles.row} onPress={onPress}>
    <Grow>
      <Title>{name}</Title>
    </Grow>
    <Muted>{detail}</Muted>
  </Row>
);

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 6 },
});

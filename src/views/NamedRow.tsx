import { StyleSheet } from 'react-native';
import { Glyph } from '../components/Glyph';
import { Grow } from '../components/layout';
import { Row } from '../components/Row';
import { Muted, Title } from '../components/Text';
import type { TouchableProps } from '../components/Touchable';
import { TOUCH_TARGET } from '../styles/theme';
import { sentence } from './format';

/** `detail` stands under the name, and `aside` at the other end. */
type Props = Omit<TouchableProps, 'children'> & {
  name: string;
  detail?: string;
  aside?: string;
  leadsOn?: boolean;
};

export const NamedRow = ({ name, detail, aside, leadsOn, ...row }: Props) => (
  <Row aria-label={sentence(name, detail, aside)} {...row}>
    <Grow>
      <Title>{name}</Title>
      <Muted>{detail}</Muted>
    </Grow>
    <Muted>{aside}</Muted>
    {leadsOn && <Glyph name="chevron-right" />}
  </Row>
);

/** The same within a dialog or a block, which has its own margins. */
export const InnerRow = (props: Props) => <NamedRow style={styles.inner} {...props} />;

const styles = StyleSheet.create({
  inner: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 6 },
});

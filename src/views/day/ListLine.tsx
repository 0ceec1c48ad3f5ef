import type { PropsWithChildren, ReactNode } from 'react';
import { Box, Line, Wrap } from '../../components/layout';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { stylesForText } from '../../styles/forText';
import { growingFrom, space, TOUCH_TARGET } from '../../styles/theme';
import { Pills } from '../forecast/Pills';
import type { PillWords } from '../forecast/words';
import type { Phrase } from '../format';

interface Props extends PropsWithChildren {
  testID: string;
  /** What a screen reader says for all but `lead`. */
  label: string;
  /** A glyph or a control, in the margin. */
  lead: ReactNode;
  /** What stands in the columns on the right. */
  figures?: ReactNode;
  /** A line under the name and the figures. */
  detail?: Phrase;
  pills?: PillWords[];
  isPlanned?: boolean;
  onPress?(): void;
}

/** One thing on a day's walk. */
export function ListLine({
  testID,
  label,
  lead,
  figures,
  detail,
  pills = [],
  isPlanned,
  onPress,
  children,
}: Props) {
  const styles = useStyles();
  const body = (
    <>
      <Wrap style={styles.parts}>
        <Box style={styles.name}>{children}</Box>
        {figures}
      </Wrap>
      <Caption>{detail}</Caption>
      <Pills pills={pills} />
    </>
  );
  return (
    <Box testID={testID} ground={isPlanned ? 'raised' : undefined} style={styles.line}>
      <Box style={styles.lead}>{lead}</Box>
      {onPress ? (
        <Touchable aria-label={label} style={styles.body} onPress={onPress}>
          {body}
        </Touchable>
      ) : (
        <Box accessible role="group" aria-label={label} style={styles.body}>
          {body}
        </Box>
      )}
    </Box>
  );
}

type ColumnsProps = PropsWithChildren & {
  miles: string;
  time: string;
  isLate?: boolean;
  heavy?: boolean;
};

/** Miles and time in their columns. The children are the night's. */
export function Columns({ miles, time, isLate, heavy, children }: ColumnsProps) {
  const styles = useStyles();
  return (
    <Line style={styles.figures}>
      <Caption heavy={heavy} style={styles.miles}>
        {miles}
      </Caption>
      <Caption heavy={heavy} tone={isLate ? 'warning' : 'mutedText'} style={styles.time}>
        {time}
      </Caption>
      <Line style={styles.night}>{children}</Line>
    </Line>
  );
}

const useStyles = stylesForText(forText => ({
  line: { flexDirection: 'row', paddingRight: space.lg },
  lead: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: space.xs },
  parts: { columnGap: 0 },
  name: growingFrom(forText(120)),
  figures: { gap: space.xs, flexWrap: 'wrap' },
  miles: { minWidth: forText(44), textAlign: 'right' },
  time: { minWidth: forText(58), textAlign: 'right' },
  night: { minWidth: forText(38) + 28, justifyContent: 'flex-end', gap: 2 },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Box, Fill, Wrap } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { stylesForText } from '../../styles/forText';
import { growingFrom, space, TOUCH_TARGET, type Tone } from '../../styles/theme';
import { Pills } from '../forecast/Pills';
import type { PillWords } from '../forecast/words';

interface Props extends PropsWithChildren {
  testID: string;
  /** What a screen reader says for all but `aside`. */
  label: string;
  icon: GlyphName;
  tone?: Tone;
  isStop?: boolean;
  /** A control at the row's end. */
  aside?: ReactNode;
  /** Its weather, across the whole width. `label` must say it too. */
  pills?: PillWords[];
  footer?: ReactNode;
  onPress?(): void;
}

/** One thing on a day's line of trail. */
export function WaypointFrame({
  testID,
  label,
  icon,
  tone,
  isStop,
  aside,
  pills = [],
  footer,
  onPress,
  children,
}: Props) {
  const styles = useStyles();
  const ground = isStop ? 'raised' : 'background';
  return (
    <Box testID={testID} ground={ground} style={styles.row}>
      <Box ground="rule" style={styles.trail} />
      <Box ground={ground} style={styles.mark}>
        <Glyph name={icon} size={20} tone={tone} />
      </Box>
      <Fill>
        <Wrap style={styles.parts}>
          {onPress ? (
            <Touchable aria-label={label} style={styles.body} onPress={onPress}>
              {children}
            </Touchable>
          ) : (
            <Box accessible role="group" aria-label={label} style={styles.body}>
              {children}
            </Box>
          )}
          {aside}
        </Wrap>
        <Pills aria-hidden pills={pills} style={styles.pills} />
        {footer}
      </Fill>
    </Box>
  );
}

const MARK_WIDTH = 24;

const useStyles = stylesForText(forText =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
    trail: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: space.lg + MARK_WIDTH / 2 - 1,
      width: 2,
    },
    mark: { alignSelf: 'flex-start', width: MARK_WIDTH, marginTop: space.sm, padding: 2 },
    pills: { marginTop: -6, paddingBottom: space.sm },
    parts: { alignItems: 'flex-start', columnGap: 0 },
    body: {
      ...growingFrom(forText(150)),
      minHeight: TOUCH_TARGET,
      paddingVertical: space.sm,
    },
  }),
);

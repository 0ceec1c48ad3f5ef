import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Fill, Line, Wrap } from '../../components/layout';
import { Announced, Caption, Label, Muted, Strong } from '../../components/Text';
import { freshnessOf } from '../../store/forecasts/forecast';
import { useAppSelector } from '../../store/hooks';
import type { Range } from '../../store/trail/range';
import { space } from '../../styles/theme';
import type { SelectStatus } from './selectors';
import { describeAge } from './words';

const AGE_TONES = { fresh: 'text', aging: 'warning', stale: 'error' } as const;

const MARKS = {
  pending: { name: 'progress-download' },
  partial: { name: 'circle-half-full', tone: 'warning' },
  stale: { name: 'clock-alert-outline', tone: 'error' },
  tick: { name: 'check-circle-outline' },
} as const;

export const Mark = ({ mark }: { mark: keyof typeof MARKS }) => (
  <Glyph testID={`mark-${mark}`} size={22} style={styles.mark} {...MARKS[mark]} />
);

type Props = { range: Range; select: SelectStatus; onUpdate(): void };

/** Signal, age and the save's progress, with the Update control. */
export const StatusLine = memo(({ range, select, onUpdate }: Props) => {
  const offline = useAppSelector(state => state.run.offline);
  const { age, mark, ...status } = useAppSelector(state => select(state, range), shallowEqual);
  return (
    <Line testID="status-line" ground="raised" style={styles.frame}>
      <Mark mark={mark} />
      <Fill style={styles.words}>
        <Wrap>
          <Announced as={Strong} tone="accent">
            {offline && 'Offline'}
          </Announced>
          {age !== null && <Label tone={AGE_TONES[freshnessOf(age)]}>{describeAge(age)}</Label>}
          {status.isUnsaved && <Strong tone="error">Not saved</Strong>}
          {mark === 'pending' && <Muted>Keep the app open</Muted>}
        </Wrap>
        <Caption>{status.summary}</Caption>
        <Announced as={Caption} tone="warning">
          {status.cause}
        </Announced>
      </Fill>
      <IconButton icon="refresh" label="Update" tone="accent" onPress={onUpdate} />
    </Line>
  );
});

const styles = StyleSheet.create({
  frame: { flexShrink: 0, paddingLeft: space.lg, paddingRight: space.xs },
  mark: { marginRight: 6 },
  words: { paddingVertical: space.sm },
});

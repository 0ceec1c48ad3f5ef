import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Fill, Line, Wrap } from '../../components/layout';
import { Announced, Caption, Muted, Strong } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { BAR_TEXT, space } from '../../styles/theme';

export const AGE_TONES = { fresh: 'text', aging: 'warning', stale: 'error' } as const;

const MARKS = {
  pending: { name: 'progress-download' },
  partial: { name: 'circle-half-full', tone: 'warning' },
  aging: { name: 'clock-alert-outline', tone: 'warning' },
  stale: { name: 'clock-alert-outline', tone: 'error' },
  tick: { name: 'check-circle-outline' },
} as const;

export const Mark = ({ mark }: { mark: keyof typeof MARKS }) => (
  <Glyph testID={`mark-${mark}`} size={22} {...MARKS[mark]} />
);

interface Props extends PropsWithChildren {
  mark: keyof typeof MARKS;
  isUnsaved: boolean;
  summary?: ReactNode;
  cause?: string;
  /** A further control, before Update. */
  action?: ReactNode;
  onUpdate(): void;
}

/** Signal, age and the save's progress, with the Update control. Its children lead. */
export function StatusLine({ mark, isUnsaved, summary, cause, action, onUpdate, children }: Props) {
  const offline = useAppSelector(state => state.run.offline);
  return (
    <Line testID="status-line" ground="raised" style={styles.frame}>
      <Mark mark={mark} />
      <Fill testID="fixed-bar" style={styles.words}>
        <Wrap>
          {children}
          <Announced as={Strong} tone="accent" {...BAR_TEXT}>
            {offline && 'Offline'}
          </Announced>
          <Strong tone="error" {...BAR_TEXT}>
            {isUnsaved && 'Not saved'}
          </Strong>
          <Muted {...BAR_TEXT}>{mark === 'pending' && 'Keep the app open'}</Muted>
        </Wrap>
        <Caption {...BAR_TEXT}>{summary}</Caption>
        <Announced as={Caption} tone="warning" {...BAR_TEXT}>
          {cause}
        </Announced>
      </Fill>
      {action}
      <IconButton icon="refresh" label="Update" tone="accent" onPress={onUpdate} />
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 0, gap: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  words: { paddingVertical: space.sm },
});

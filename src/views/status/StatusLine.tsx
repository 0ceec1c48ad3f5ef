import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Line, Wrap } from '../../components/layout';
import { Announced, BarWords, Caption, Muted, Strong } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../styles/theme';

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
      <BarWords style={styles.words}>
        <Wrap>
          {children}
          <Announced as={Strong} tone="accent">
            {offline && 'Offline'}
          </Announced>
          <Strong tone="error">{isUnsaved && 'Not saved'}</Strong>
          <Muted>{mark === 'pending' && 'Keep the app open'}</Muted>
        </Wrap>
        <Caption>{summary}</Caption>
        <Announced as={Caption} tone="warning">
          {cause}
        </Announced>
      </BarWords>
      {action}
      <IconButton icon="refresh" label="Update" tone="accent" onPress={onUpdate} />
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 0, gap: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  words: { paddingVertical: space.sm },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Glyph } from '../../components/Glyph';
import { Line, Wrap } from '../../components/layout';
import { Announced, BarWords, Caption, Label, Muted, Strong } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { space, type Tone } from '../../styles/theme';
import { DOT, type Phrase } from '../format';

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

export interface Status {
  mark: keyof typeof MARKS;
  /** How far what is saved reaches, and how old it is. */
  reach?: Phrase;
  age?: Phrase;
  ageTone?: Tone;
  isUnsaved: boolean;
  summary?: string;
  cause?: string;
}

/** Its children are further controls, before Update. */
type Props = Status & PropsWithChildren<{ onUpdate(): void }>;

/** Signal, age and the save's progress, with the Update control. */
export function StatusLine({ onUpdate, children, ...status }: Props) {
  const { mark, reach, age, ageTone, isUnsaved, summary, cause } = status;
  const offline = useAppSelector(state => state.run.offline);
  return (
    <Line testID="status-line" ground="raised" style={styles.frame}>
      <Mark mark={mark} />
      <BarWords style={styles.words}>
        <Wrap>
          {!!(reach || age) && (
            <Label>
              {reach}
              <Label tone="mutedText">{reach && age && DOT}</Label>
              <Label tone={ageTone}>{age}</Label>
            </Label>
          )}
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
      {children}
      <IconButton icon="refresh" label="Update" tone="accent" onPress={onUpdate} />
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 0, gap: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  words: { paddingVertical: space.sm },
});

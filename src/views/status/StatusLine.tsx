import styled from 'styled-components/native';
import { Announced } from '../../components/Announced';
import { IconButton } from '../../components/buttons';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Fill, Line, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import type { Coverage } from '../../store/downloads/coverage';
import { freshnessOf } from '../../store/forecasts/forecast';
import { useAppSelector } from '../../store/hooks';
import { space, type Tone } from '../../styles/theme';
import { joined } from '../format';
import { formatAge } from '../formatTime';

const AGE_TONES = { fresh: 'text', aging: 'warning', stale: 'error' } as const;

interface Props {
  /** Of the forecast on screen, if there is one. */
  age?: number;
  isUnsaved?: boolean;
  coverage: Coverage;
  summary: string;
  cause?: string;
  onUpdate(): void;
}

/** The tick is only for a range that is whole, settled and not stale. */
export function markOf({ isPending, saved, total, hasStale }: Coverage): [GlyphName, Tone, string] {
  if (isPending) return ['progress-download', 'mutedText', 'pending'];
  if (saved < total) return ['circle-half-full', 'warning', 'partial'];
  if (hasStale) return ['clock-alert-outline', 'error', 'stale'];
  return ['check-circle-outline', 'mutedText', 'tick'];
}

function Age({ age }: { age: number }) {
  const freshness = freshnessOf(age);
  const advice = age < 0 ? ". Check this phone's clock." : '';
  return (
    <Text variant="labelLarge" tone={AGE_TONES[freshness]}>
      {joined(freshness === 'stale' && 'Stale', `Updated ${formatAge(age)}${advice}`)}
    </Text>
  );
}

/** Signal, age and the save's progress, with the Update control. */
export function StatusLine({ age, isUnsaved, coverage, summary, cause, onUpdate }: Props) {
  const offline = useAppSelector(state => state.run.offline);
  const [icon, tone, mark] = markOf(coverage);
  return (
    <Frame testID="status-line">
      <Glyph testID={`mark-${mark}`} name={icon} tone={tone} size={20} />
      <Words>
        <Headline>
          {offline && (
            <Announced variant="labelLarge" tone="accent" heavy>
              Offline
            </Announced>
          )}
          {age !== undefined && <Age age={age} />}
          {isUnsaved && (
            <Text variant="labelLarge" tone="error" heavy>
              Not saved
            </Text>
          )}
          {coverage.isPending && <Text tone="mutedText">Keep the app open</Text>}
        </Headline>
        <Text variant="bodySmall" tone="mutedText">
          {summary}
        </Text>
        {cause && (
          <Announced variant="bodySmall" tone="warning">
            {cause}
          </Announced>
        )}
      </Words>
      <IconButton icon="refresh" label="Update" tone="accent" onPress={onUpdate} />
    </Frame>
  );
}

const Frame = styled(Line)`
  flex-shrink: 0;
  gap: ${space.md}px;
  padding: 2px ${space.xs}px 2px ${space.lg}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Words = styled(Fill)`
  padding: 6px 0;
`;

const Headline = styled(Wrap)`
  row-gap: 0;
`;

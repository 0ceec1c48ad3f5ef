import { useEffect, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block, Caption, Heading } from '../../components/layout';
import { Text } from '../../components/Text';
import { isApproximate } from '../../store/location/fix';
import { FURTHEST_OFF_TRAIL_MI } from '../../store/plan/plan';
import { projectOntoTrail } from '../../store/trail/trailLine';
import { MileField } from '../find/MileField';
import { NoFix, OpenSettings } from '../find/NoFix';
import { useLocation } from '../find/useLocation';
import { formatMile } from '../format';
import { useUnits } from '../useUnits';

interface Props {
  isVisible: boolean;
  onStart(mile: number): void;
  onFind(): void;
  /** Given if there is a start to go back to. */
  onCancel?(): void;
}

function StartByLocation({ onStart }: Pick<Props, 'onStart'>) {
  const units = useUnits();
  const { fix, status, locate } = useLocation(true);
  // A fix from before this search may be miles behind.
  const found = status === 'found' ? fix : null;
  const onTrail = useMemo(() => found && projectOntoTrail(found), [found]);
  const isNear = onTrail && onTrail.offTrailMi <= FURTHEST_OFF_TRAIL_MI;
  const exactMile = found && isNear && !isApproximate(found) ? onTrail.mile : null;
  useEffect(() => {
    if (exactMile !== null) onStart(exactMile);
  }, [exactMile, onStart]);

  if (!onTrail) return <NoFix status={status} onRetry={locate} />;
  if (!isNear) {
    return (
      <EmptyState
        isProblem
        icon="map-marker-distance"
        title={`You are about ${Math.round(onTrail.offTrailMi)} mi from the trail.`}
        detail="Type a mile or pick a place instead."
      />
    );
  }
  return (
    exactMile === null && (
      <EmptyState isProblem icon="crosshairs-question" title="Your position is approximate.">
        <Button onPress={() => onStart(onTrail.mile)}>
          Start at mile {formatMile(onTrail.mile, units)}
        </Button>
        <OpenSettings />
      </EmptyState>
    )
  );
}

/** The three ways to set a start. */
export function StartChooser({ isVisible, onStart, onFind, onCancel }: Props) {
  const [isLocating, setLocating] = useState(false);
  // Otherwise a fix found later for Nearby would move the start.
  if (isLocating && !isVisible) setLocating(false);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Block>
        <Text role="heading" variant="headlineSmall" heavy>
          Where do you start?
        </Text>
        <Text variant="bodyLarge" tone="mutedText">
          See the weather for each day's walk, each summit and each night, at your pace. Once saved,
          it needs no signal.
        </Text>
      </Block>
      {isLocating ? (
        <StartByLocation onStart={onStart} />
      ) : (
        <Block>
          <Button icon="crosshairs-gps" onPress={() => setLocating(true)}>
            Use my location
          </Button>
          <Caption>Only the trail mile is kept, and only on this phone.</Caption>
        </Block>
      )}
      <MileField action="Start" onSubmit={onStart} />
      <Block>
        <Heading>Or from a place</Heading>
        <Button mode="outlined" icon="magnify" onPress={onFind}>
          Find a place
        </Button>
        <Caption>Open it, and tap “I'm here”.</Caption>
        {onCancel && (
          <Button mode="text" onPress={onCancel}>
            Cancel
          </Button>
        )}
      </Block>
    </ScrollView>
  );
}

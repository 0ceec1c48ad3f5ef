import { useCallback, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Block } from '../../components/layout';
import { Caption, Heading, Headline, Muted } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { isApproximate } from '../../store/location/fix';
import { FURTHEST_OFF_TRAIL_MI } from '../../store/plan/plan';
import { startAt } from '../../store/plan/thunks';
import { MileField } from '../find/MileField';
import { NoFix, OpenSettings } from '../find/NoFix';
import { useLocation } from '../find/useLocation';
import { formatMile } from '../format';
import { useUnits } from '../useUnits';

function StartByLocation({ onStart }: { onStart(mile: number): void }) {
  const units = useUnits();
  const { fix, status, locate } = useLocation(true);
  // A fix from before this search may be miles behind.
  const found = status === 'found' ? fix : null;
  const isNear = found && found.offTrailMi <= FURTHEST_OFF_TRAIL_MI;
  const exactMile = isNear && !isApproximate(found) ? found.mile : null;
  useEffect(() => {
    if (exactMile !== null) onStart(exactMile);
  }, [exactMile, onStart]);

  if (!found) return <NoFix status={status} onRetry={locate} />;
  if (exactMile !== null) return null;
  if (!isNear) {
    const title = `You are about ${Math.round(found.offTrailMi)} mi from the trail.`;
    const detail = 'Type a mile or pick a place instead.';
    return <EmptyState isProblem icon="map-marker-distance" title={title} detail={detail} />;
  }
  const offer = `Start at mile ${formatMile(found.mile, units)}`;
  return (
    <EmptyState isProblem icon="crosshairs-question" title="Your position is approximate.">
      <Button label={offer} onPress={() => onStart(found.mile)} />
      <OpenSettings />
    </EmptyState>
  );
}

type Props = { isVisible: boolean; onFind(): void; onCancel?(): void };

/** The three ways to set a start. */
export function StartChooser({ isVisible, onFind, onCancel }: Props) {
  const dispatch = useAppDispatch();
  const start = useCallback((mile: number) => dispatch(startAt(mile)), [dispatch]);
  const [isLocating, setLocating] = useState(false);
  // Otherwise a fix found later for Nearby would move the start.
  if (isLocating && !isVisible) setLocating(false);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Block>
        <Headline role="heading">Where do you start?</Headline>
        <Muted>
          See the weather for each day's walk, each summit and each night, at your pace. Once saved,
          it needs no signal.
        </Muted>
      </Block>
      {isLocating ? (
        <StartByLocation onStart={start} />
      ) : (
        <Block>
          <Button icon="crosshairs-gps" label="Use my location" onPress={() => setLocating(true)} />
          <Caption>Only the trail mile is kept, and only on this phone.</Caption>
        </Block>
      )}
      <MileField action="Start" onSubmit={start} />
      <Block>
        <Heading>Or from a place</Heading>
        <Button mode="outlined" icon="magnify" label="Find a place" onPress={onFind} />
        <Caption>Open it, and tap “I'm here”.</Caption>
        {onCancel && <Button mode="text" label="Cancel" onPress={onCancel} />}
      </Block>
    </ScrollView>
  );
}

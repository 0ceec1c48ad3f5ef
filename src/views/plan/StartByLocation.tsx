import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Caption } from '../../components/Text';
import { isApproximate, type Fix } from '../../store/location/fix';
import { FURTHEST_OFF_TRAIL_MI } from '../../store/plan/route/plan';
import { spotAtFix, spotAtMile, type Spot } from '../../store/plan/route/spot';
import { NoFix, OpenSettings } from '../find/NoFix';
import { useLocation } from '../find/useLocation';
import { formatMile } from '../format';
import { useUnits } from '../useUnits';

type Props = { onStart(spot: Spot): void };

function Locating({ onStart }: Props) {
  const units = useUnits();
  const { fix, status, locate } = useLocation(true);
  // A fix from before this search may be miles behind.
  const found = status === 'found' ? fix : null;
  const isNear = found && found.offTrailMi <= FURTHEST_OFF_TRAIL_MI;
  const exact = isNear && !isApproximate(found) ? found : null;
  const startFrom = useEffectEvent((here: Fix) => onStart(spotAtFix(here)));
  useEffect(() => {
    if (exact) startFrom(exact);
  }, [exact]);

  if (!found) return <NoFix status={status} onRetry={locate} />;
  if (exact) return null;
  if (!isNear) {
    const title = `You are about ${Math.round(found.offTrailMi)} mi from the trail.`;
    return (
      <EmptyState
        isProblem
        icon="map-marker-distance"
        title={title}
        detail="Type a name or a mile instead."
      />
    );
  }
  const offer = `Start at mile ${formatMile(found.mile, units)}`;
  return (
    <EmptyState isProblem icon="crosshairs-question" title="Your position is approximate.">
      <Button label={offer} onPress={() => onStart(spotAtMile(found.mile))} />
      <OpenSettings />
    </EmptyState>
  );
}

export function StartByLocation({ onStart }: Props) {
  const [isLocating, setLocating] = useState(false);
  if (isLocating) return <Locating onStart={onStart} />;
  return (
    <>
      <Button icon="crosshairs-gps" label="Use my location" onPress={() => setLocating(true)} />
      <Caption>Only the trail mile is kept, and only on this phone.</Caption>
    </>
  );
}

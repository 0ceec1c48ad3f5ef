import { useEffect, useEffectEvent, useMemo, useState, type PropsWithChildren } from 'react';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Box } from '../../components/layout';
import { Announced, Caption } from '../../components/Text';
import { isApproximate } from '../../store/location/fix';
import { FURTHEST_OFF_TRAIL_MI } from '../../store/plan/route/plan';
import { spotAtFix, type Spot } from '../../store/plan/route/spot';
import { roadsNear } from '../../store/trail/position';
import { callSpot } from '../ahead/words';
import { NoFix, OpenSettings } from '../find/NoFix';
import { useLocation } from '../find/useLocation';
import { InnerRow } from '../NamedRow';
import { useUnits } from '../useUnits';

/** The children stand above the roads that are offered to a hiker who is off the trail. */
interface Props extends PropsWithChildren {
  onFound(spot: Spot): void;
  onPickRoad(spot: Spot): void;
}

function Locating({ onFound, onPickRoad, children }: Props) {
  const units = useUnits();
  const { fix, status, locate } = useLocation(true);
  // A fix from before this search may be miles behind.
  const found = status === 'found' ? fix : null;
  const spot = useMemo(() => found && spotAtFix(found), [found]);
  const exact = found && !isApproximate(found) && spot;
  const take = useEffectEvent(onFound);
  useEffect(() => {
    if (exact) take(exact);
  }, [exact]);

  if (!found) return <NoFix status={status} onRetry={locate} />;
  if (exact) return null;
  if (spot) {
    return (
      <EmptyState isProblem icon="crosshairs-question" title="Your position is approximate.">
        <Button label={`I'm at ${callSpot(spot, units)}`} onPress={() => onFound(spot)} />
        <OpenSettings />
      </EmptyState>
    );
  }
  const roads = found.offTrailMi <= FURTHEST_OFF_TRAIL_MI ? roadsNear(found) : [];
  const miles = Math.max(Math.round(found.offTrailMi), 1);
  const next = roads.length > 0 ? 'Where will you join it?' : 'Type a name or a mile instead.';
  return (
    <Box>
      <Announced>{`You are about ${miles} mi from the trail. ${next}`}</Announced>
      {children}
      {roads.map(({ road: { name, mile, town } }) => (
        <InnerRow
          testID="spot-row"
          key={mile}
          name={name}
          aside={town && `to ${town}`}
          onPress={() => onPickRoad({ mile })}
        />
      ))}
    </Box>
  );
}

export function Locator({ onBegin, ...props }: Props & { onBegin?(): void }) {
  const [isLocating, setLocating] = useState(false);
  function begin() {
    setLocating(true);
    onBegin?.();
  }
  if (isLocating) return <Locating {...props} />;
  return (
    <>
      <Button icon="crosshairs-gps" label="Use my location" onPress={begin} />
      <Caption>Only the trail mile is kept, and only on this phone.</Caption>
    </>
  );
}

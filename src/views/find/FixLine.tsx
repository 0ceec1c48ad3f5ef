import { Announced } from '../../components/Announced';
import { IconButton } from '../../components/buttons';
import { Block, Caption, Fill, Line } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { isApproximate, type Fix } from '../../store/location/fix';
import type { RootState } from '../../store/state';
import { formatDistance, formatMile, joined } from '../format';
import { formatAge } from '../formatTime';
import { useUnits } from '../useUnits';
import { OpenSettings } from './NoFix';

const METRES_PER_MILE = 1609.344;

interface Props {
  fix: Fix;
  /** The hiker's trail mile, if the trail is near. */
  mile?: number;
  status: RootState['location']['status'];
  onLocate(): void;
}

/** How old and how good the position behind Nearby's list is. */
export function FixLine({ fix, mile, status, onLocate }: Props) {
  const units = useUnits();
  const now = useAppSelector(state => state.session.now);
  return (
    <Block>
      <Line>
        <Fill>
          {mile !== undefined && (
            <Text variant="titleMedium" heavy>
              You are {isApproximate(fix) ? 'roughly at' : 'at'} mile {formatMile(mile, units)}
            </Text>
          )}
          <Text variant="labelLarge">
            {joined(
              `Located ${formatAge(now - fix.at)}`,
              status === 'seeking' && 'Locating again…',
            )}
          </Text>
          {status === 'unavailable' && <Announced tone="warning">Location unavailable</Announced>}
          {mile === undefined && (
            <Caption>Distances are straight-line. The trail is longer.</Caption>
          )}
        </Fill>
        <IconButton icon="crosshairs-gps" label="Locate again" tone="accent" onPress={onLocate} />
      </Line>
      {isApproximate(fix) && (
        <>
          <Announced tone="warning">
            {`Your position is approximate, to within ${formatDistance(fix.accuracyM / METRES_PER_MILE)}. Turn on precise location for better distances.`}
          </Announced>
          <OpenSettings />
        </>
      )}
    </Block>
  );
}

import { Announced } from '../../components/Announced';
import { IconButton } from '../../components/buttons';
import { Block, Caption, Fill, Line } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { isApproximate, type Fix } from '../../store/location/fix';
import type { RootState } from '../../store/state';
import { formatAge, formatDistance, joined } from '../format';
import { OpenSettings } from './NoFix';

const METRES_PER_MILE = 1609.344;

interface Props {
  fix: Fix;
  status: RootState['location']['status'];
  onLocate(): void;
}

/** How old and how good the position behind Nearby's list is. */
export function FixLine({ fix, status, onLocate }: Props) {
  const now = useAppSelector(state => state.session.now);
  return (
    <Block>
      <Line>
        <Fill>
          <Text variant="labelLarge">
            {joined(
              `Located ${formatAge(now - fix.at)}`,
              status === 'seeking' && 'Locating again…',
            )}
          </Text>
          {status === 'unavailable' && <Announced tone="warning">Location unavailable</Announced>}
          <Caption>Distances are straight-line. The trail is longer.</Caption>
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
